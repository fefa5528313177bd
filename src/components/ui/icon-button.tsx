import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { RADII } from '@/constants/layout';

import { AppPressable } from './app-pressable';
import { Icon, type IconName } from './icon';

interface Props extends ComponentProps<typeof AppPressable> {
  icon: IconName;
  iconColor?: ColorName;
  label: string;
}

export function IconButton({ icon, iconColor, label, style, ...pressableProps }: Props): ReactNode {
  return (
    <AppPressable
      aria-label={label}
      pressedColor="primaryContainer"
      style={[styles.button, style]}
      {...pressableProps}
    >
      <Icon name={icon} color={iconColor} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.card },
});
