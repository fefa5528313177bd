import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';

import { AppPressable } from '../ui/app-pressable';
import { AppText } from '../ui/app-text';
import { Icon, type IconName } from '../ui/icon';

export interface SheetOption {
  label: string;
  icon: IconName;
  detail?: string;
  isDestructive?: boolean;
  /** Makes the option one of a set of alternatives. */
  isSelected?: boolean;
  onSelect: () => void;
}

interface Props {
  option: SheetOption;
  onPress: () => void;
}

export function OptionRow({ option, onPress }: Props): ReactNode {
  const { label, icon, detail, isDestructive, isSelected } = option;
  const color = isDestructive ? 'danger' : 'textPrimary';
  return (
    <AppPressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={detail}
      pressedColor="separator"
      style={styles.row}
      onPress={onPress}
    >
      <Icon name={icon} color={color} />
      <AppText variant="rowLabel" color={color} style={styles.label}>
        {label}
      </AppText>
      {detail !== undefined && (
        <AppText variant="secondary" color="textMuted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {detail}
        </AppText>
      )}
      {isSelected && <Icon name="check" color="primary" />}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    minHeight: SIZES.sheetRow,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
  },
  label: { flex: 1 },
});
