import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';

type Props = PropsWithChildren<{ isFullWidth?: boolean }>;

/** Keeps content clear of the status bar, display cutouts and the keyboard. */
export function Screen({ isFullWidth = false, children }: Props): ReactNode {
  const { background } = usePalette();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        { backgroundColor: background, paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={[styles.content, !isFullWidth && styles.limitedContent]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flex: 1, width: '100%', alignSelf: 'center' },
  limitedContent: { maxWidth: SIZES.maxContentWidth },
});
