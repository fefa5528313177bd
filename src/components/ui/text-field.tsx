import type { ReactNode } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';

import { AppTextInput } from './app-text-input';
import { Icon, type IconName } from './icon';

interface Props extends TextInputProps {
  label: string;
  icon: IconName;
  iconColor: ColorName;
  /** Shown while the field has text. */
  trailingButton: ReactNode;
}

export function TextField({ label, icon, iconColor, trailingButton, ...inputProps }: Props): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.field, { backgroundColor: palette.surface }]}>
      <Icon name={icon} size="field" color={iconColor} />
      <AppTextInput label={label} placeholder={label} style={styles.input} {...inputProps} />
      {inputProps.value !== '' && trailingButton}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: SPACING.sm,
    marginHorizontal: SPACING.lg,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.card,
    borderCurve: 'continuous',
  },
  input: { flex: 1, minWidth: 0, minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.sm },
});
