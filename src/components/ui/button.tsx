import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';

import { AppPressable } from './app-pressable';
import { AppText } from './app-text';

type ButtonVariant = 'primary' | 'destructive' | 'plain';

const VARIANT_COLORS: Record<ButtonVariant, { fill?: ColorName; pressedFill?: ColorName; label: ColorName }> =
  {
    primary: { fill: 'primary', pressedFill: 'primaryPressed', label: 'onPrimary' },
    destructive: { fill: 'surface', pressedFill: 'dangerContainer', label: 'danger' },
    plain: { pressedFill: 'separator', label: 'textMuted' },
  };

interface Props {
  label: string;
  variant?: ButtonVariant;
  /** Fits the button into a header. */
  isCompact?: boolean;
  onPress: () => void;
}

export function Button({ label, variant = 'primary', isCompact = false, onPress }: Props): ReactNode {
  const colors = VARIANT_COLORS[variant];
  return (
    <AppPressable
      color={colors.fill}
      pressedColor={colors.pressedFill}
      style={[styles.button, isCompact && styles.compactButton]}
      onPress={() => onPress()}
    >
      <AppText
        variant="button"
        color={colors.label}
        maxFontSizeMultiplier={isCompact ? MAX_BAR_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
  },
  compactButton: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.lg, paddingVertical: 0 },
  label: { textAlign: 'center' },
});
