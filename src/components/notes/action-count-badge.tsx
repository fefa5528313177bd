import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { usePalette } from '@/hooks/use-palette';

import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';

interface Props {
  openCount: number;
  totalCount: number;
}

export function ActionCountBadge({ openCount, totalCount }: Props): ReactNode {
  const palette = usePalette();
  const isComplete = openCount === 0;
  const color = isComplete ? 'textMuted' : 'primary';
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: isComplete ? palette.surfacePressed : palette.primaryContainer },
      ]}
    >
      <Icon name={isComplete ? 'check' : 'square'} size="label" color={color} />
      <AppText variant="badge" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {`${openCount}/${totalCount}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.chip,
    borderCurve: 'continuous',
  },
});
