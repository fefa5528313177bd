import type { ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { RADII, SIZES, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useBottomMargin } from '@/hooks/use-bottom-margin';
import { usePalette } from '@/hooks/use-palette';
import { toggleBold } from '@/lib/editor/bold';
import type { EditorCommand } from '@/lib/editor/editor-state';
import { indentLines, outdentLines } from '@/lib/editor/indentation';
import { toggleLineMarker, type LineMarker } from '@/lib/editor/line-markers';

import { AppPressable } from '../ui/app-pressable';
import { AppText } from '../ui/app-text';
import { BlurPanel } from '../ui/blur-panel';
import { IconButton } from '../ui/icon-button';

interface Props {
  canUndo: boolean;
  canRedo: boolean;
  onCommand: (command: EditorCommand) => void;
  onDueDate: () => void;
  onUndo: () => void;
  onRedo: () => void;
}

export function EditorToolbar({ canUndo, canRedo, onCommand, onDueDate, onUndo, onRedo }: Props): ReactNode {
  const palette = usePalette();
  const bottomMargin = useBottomMargin();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  function toggleMarker(marker: LineMarker): void {
    onCommand((state) => toggleLineMarker(state, marker));
  }

  return (
    <View style={[styles.container, { paddingBottom: isKeyboardVisible ? SPACING.sm : bottomMargin }]}>
      <BlurPanel role="toolbar" aria-label="Formatting" style={styles.toolbar}>
        <ScrollView horizontal keyboardShouldPersistTaps="always" showsHorizontalScrollIndicator={false}>
          <IconButton icon="check-square" label="Checkbox" onPress={() => toggleMarker('checkbox')} />
          <AppPressable
            pressedColor="primaryContainer"
            style={styles.textButton}
            onPress={() => toggleMarker('todo')}
          >
            <AppText variant="badge" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              TODO
            </AppText>
          </AppPressable>
          <IconButton icon="heading" label="Heading" onPress={() => toggleMarker('heading')} />
          <IconButton icon="bold" label="Bold" onPress={() => onCommand(toggleBold)} />
          <IconButton icon="list" label="List" onPress={() => toggleMarker('bullet')} />
          <IconButton icon="calendar" label="Due date" onPress={onDueDate} />
          <IconButton icon="corner-up-left" label="Undo edit" disabled={!canUndo} onPress={onUndo} />
          <IconButton icon="corner-up-right" label="Redo edit" disabled={!canRedo} onPress={onRedo} />
          <IconButton icon="move-to-end" label="Indent" onPress={() => onCommand(indentLines)} />
          <IconButton icon="move-to-start" label="Outdent" onPress={() => onCommand(outdentLines)} />
        </ScrollView>
        <View style={[styles.divider, { backgroundColor: palette.separator }]} />
        <IconButton
          icon="chevron-down"
          iconColor="primary"
          label="Hide keyboard"
          onPress={() => Keyboard.dismiss()}
        />
      </BlurPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: SPACING.lg },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    height: SIZES.toolbar,
    paddingHorizontal: SPACING.xxs,
  },
  textButton: { justifyContent: 'center', paddingHorizontal: SPACING.md, borderRadius: RADII.card },
  divider: { width: 1, height: SPACING.xl },
});
