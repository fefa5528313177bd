import type { ReactNode, Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { TEXT_STYLES } from '@/constants/typography';
import { useAppColorScheme, usePalette } from '@/hooks/use-palette';

interface Props extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
}

export function AppTextInput({ label, style, ...inputProps }: Props): ReactNode {
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      importantForAutofill="no"
      disableFullscreenUI
      keyboardAppearance={useAppColorScheme()}
      placeholderTextColor={palette.textMuted}
      cursorColor={palette.primary}
      selectionHandleColor={palette.primary}
      // Android draws this color opaque behind the selected text; iOS uses it for the caret too.
      selectionColor={Platform.OS === 'android' ? palette.primaryContainer : palette.primary}
      style={[styles.input, { color: palette.textPrimary }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // No line height: on iOS it pushes the text of a single-line input off center.
  input: { padding: 0, fontFamily: TEXT_STYLES.body.fontFamily, fontSize: TEXT_STYLES.body.fontSize },
});
