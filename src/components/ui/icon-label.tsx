import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

interface Props {
  icon: IconName;
  text: string;
  color?: ColorName;
  variant?: 'caption' | 'badge';
  canShrink?: boolean;
}

export function IconLabel({
  icon,
  text,
  color = 'textMuted',
  variant = 'caption',
  canShrink = false,
}: Props): ReactNode {
  return (
    <View style={[styles.label, canShrink && styles.shrinkable]}>
      <Icon name={icon} size="label" color={color} />
      <AppText variant={variant} color={color} numberOfLines={1} style={styles.shrinkable}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  shrinkable: { flexShrink: 1 },
});
