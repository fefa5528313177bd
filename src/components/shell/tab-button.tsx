import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { usePalette } from '@/hooks/use-palette';

import { AppPressable } from '../ui/app-pressable';
import { AppText } from '../ui/app-text';
import { Icon, type IconName } from '../ui/icon';

const MAX_BADGE_COUNT = 99;

interface Props {
  label: string;
  /** Omitted where the bar is too narrow for it. */
  icon?: IconName;
  activeCount?: number;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({ label, icon, activeCount = 0, isSelected, onPress }: Props): ReactNode {
  const palette = usePalette();
  const color = isSelected ? 'primary' : 'textMuted';
  return (
    <AppPressable
      role="tab"
      aria-label={activeCount > 0 ? `${label}, ${activeCount} active` : label}
      aria-selected={isSelected}
      color={isSelected ? 'primaryContainer' : undefined}
      style={styles.tab}
      onPress={onPress}
    >
      {icon && <Icon name={icon} color={color} />}
      <AppText variant="button" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </AppText>
      {activeCount > 0 && (
        <View style={[styles.badge, { backgroundColor: palette.primary }]}>
          <AppText variant="badge" color="onPrimary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {activeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : activeCount}
          </AppText>
        </View>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.segment,
  },
  badge: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.chip,
    borderCurve: 'continuous',
  },
});
