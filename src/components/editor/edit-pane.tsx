import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, StyleSheet, View, type TextInput } from 'react-native';

import { SIZES, SPACING } from '@/constants/layout';
import { useLineScrolling, type LineScrolling } from '@/hooks/editor/use-line-scrolling';
import type { TextEditing } from '@/hooks/editor/use-text-editing';
import { useKeyboardShownListener } from '@/hooks/use-keyboard-shown-listener';
import type { EditorCommand } from '@/lib/editor/editor-state';
import { getLineDueDate, setLineDueDate } from '@/lib/editor/line-due-date';
import type { MeasuredChunk } from '@/lib/editor/line-geometry';

import { EditorToolbar } from './editor-toolbar';
import { LineHighlight } from './line-highlight';
import { LineMeasurer } from './line-measurer';
import { MarkdownInput } from './markdown-input';
import { useDueDateOptions } from '../due-dates/use-due-date-options';
import { useDialogs } from '../overlays/use-dialogs';
import { ScrollGradient } from '../ui/scroll-gradient';

/** Leaves four lines of context above the target line. */
const TARGET_LINE_TOP_MARGIN = 96;

export type EditPaneHandle = Pick<LineScrolling, 'scrollToLine' | 'findTopLineIndex'>;

interface Props {
  ref: Ref<EditPaneHandle>;
  noteId: string;
  editing: TextEditing;
  isNew: boolean;
  targetLineIndex?: number;
}

export function EditPane({ ref, noteId, editing, isNew, targetLineIndex }: Props): ReactNode {
  const { showOptionSheet } = useDialogs();
  const createDueDateOptions = useDueDateOptions();
  const inputRef = useRef<TextInput>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const scrolling = useLineScrolling(noteId, scrollViewRef);
  const [highlightedLine, setHighlightedLine] = useState<MeasuredChunk>();

  useImperativeHandle(ref, () => scrolling);

  const revealLine = useEffectEvent((lineIndex: number) => {
    void scrolling.scrollToLine(lineIndex, TARGET_LINE_TOP_MARGIN).then(setHighlightedLine);
  });
  useEffect(() => {
    if (targetLineIndex !== undefined) revealLine(targetLineIndex);
  }, [targetLineIndex]);

  function revealCaret(): void {
    if (inputRef.current?.isFocused()) {
      void scrolling.scrollCaretIntoView(editing.getCommandState().selection.end);
    }
  }

  // The system follows the caret during typing, but not when the viewport shrinks or the app moves the caret.
  useKeyboardShownListener(revealCaret);
  const handleSelectionRequest = useEffectEvent(revealCaret);
  useEffect(() => {
    if (editing.requestedSelection) handleSelectionRequest();
  }, [editing.requestedSelection]);

  function editAndFocus(applyEdit: () => void): void {
    applyEdit();
    inputRef.current?.focus();
  }

  function runCommand(command: EditorCommand): void {
    editAndFocus(() => editing.runCommand(command));
  }

  function showDueDateOptions(): void {
    const options = createDueDateOptions(getLineDueDate(editing.getCommandState()), (dueDate) =>
      runCommand((state) => setLineDueDate(state, dueDate)),
    );
    void showOptionSheet({ title: 'When is it due?', options });
  }

  return (
    <>
      <View style={styles.viewport}>
        <ScrollView
          ref={scrollViewRef}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          scrollEventThrottle={16}
          contentContainerStyle={styles.content}
          onScroll={scrolling.handleScroll}
          onLayout={scrolling.handleViewportLayout}
        >
          <View style={styles.textArea}>
            {highlightedLine && <LineHighlight top={highlightedLine.top} height={highlightedLine.height} />}
            {scrolling.measurementRequests.map((request) => (
              <LineMeasurer key={request.id} request={request} />
            ))}
            <MarkdownInput
              ref={inputRef}
              noteId={noteId}
              autoFocus={isNew}
              selection={editing.requestedSelection}
              onChangeText={editing.handleTextChange}
              onSelectionChange={(event) => editing.handleSelectionChange(event.nativeEvent.selection)}
              onFocus={editing.handleFocus}
            />
          </View>
        </ScrollView>
        <ScrollGradient edge="top" />
        <ScrollGradient edge="bottom" />
      </View>
      <EditorToolbar
        canUndo={editing.canUndo}
        canRedo={editing.canRedo}
        onCommand={runCommand}
        onDueDate={showDueDateOptions}
        onUndo={() => editAndFocus(editing.undoChange)}
        onRedo={() => editAndFocus(editing.redoChange)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  // The padding is here, not on the input, so that measured text and the input share an origin.
  content: {
    flexGrow: 1,
    paddingHorizontal: SIZES.textMargin,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
  textArea: { flexGrow: 1 },
});
