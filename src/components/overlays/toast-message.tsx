import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SIZES, SPACING } from '@/constants/layout';
import { useBottomMargin } from '@/hooks/use-bottom-margin';
import { hideToast, type ToastContent } from '@/hooks/use-toast';

import { AppPressable } from '../ui/app-pressable';
import { AppText } from '../ui/app-text';
import { BlurPanel } from '../ui/blur-panel';
import { Icon } from '../ui/icon';

interface Props {
  content: ToastContent;
  /** A hidden toast stays mounted. */
  isVisible: boolean;
}

export function ToastMessage({ content, isVisible }: Props): ReactNode {
  const { message, tone, onUndo } = content;
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const paddingBottom = Math.max(useBottomMargin(), keyboardHeight) + SIZES.tabBar + SPACING.md;
  const isError = tone === 'error';

  function handleUndo(): void {
    hideToast();
    onUndo?.();
  }

  return (
    <View aria-hidden={!isVisible} style={[styles.container, !isVisible && styles.hidden, { paddingBottom }]}>
      <BlurPanel hasFadingAncestor style={styles.panel}>
        <Icon name={isError ? 'alert-circle' : 'check'} size="field" color={isError ? 'danger' : 'primary'} />
        <AppText
          role="alert"
          variant="rowLabel"
          numberOfLines={isError ? undefined : 3}
          style={styles.message}
        >
          {message}
        </AppText>
        {onUndo && (
          <AppPressable style={styles.undoButton} onPress={handleUndo}>
            <AppText variant="button" color="primary">
              Undo
            </AppText>
          </AppPressable>
        )}
      </BlurPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: SIZES.maxSheetWidth,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  hidden: { pointerEvents: 'none' },
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  message: { flex: 1, marginVertical: SPACING.md },
  undoButton: { alignItems: 'flex-end', justifyContent: 'center' },
});
