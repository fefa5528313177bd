import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { BREAKPOINTS, SPACING } from '@/constants/layout';
import { useTextEditing } from '@/hooks/editor/use-text-editing';
import { useIsHeaderHidden } from '@/hooks/use-is-header-hidden';
import { usePalette } from '@/hooks/use-palette';

import { EditPane, type EditPaneHandle } from './edit-pane';
import { EditorHeader } from './editor-header';
import { ModeSwitch, type EditorMode } from './mode-switch';
import { PreviewPane } from './preview-pane';
import { SaveStatusBar } from './save-status-bar';
import type { PreviewHandle } from '../preview/markdown-preview';

interface Props {
  noteId: string;
  isNew: boolean;
  targetLineIndex?: number;
}

export function NoteEditor({ noteId, isNew, targetLineIndex }: Props): ReactNode {
  const palette = usePalette();
  const { width } = useWindowDimensions();
  const isHeaderHidden = useIsHeaderHidden();
  const editing = useTextEditing(noteId, targetLineIndex);
  const editPaneRef = useRef<EditPaneHandle>(null);
  const previewRef = useRef<PreviewHandle>(null);
  const [mode, setMode] = useState<EditorMode>('edit');
  const [previewLineIndex, setPreviewLineIndex] = useState(targetLineIndex ?? 0);

  const isSplit = width >= BREAKPOINTS.splitEditor;
  const isEditPaneHidden = !isSplit && mode === 'preview';

  async function switchMode(nextMode: EditorMode): Promise<void> {
    if (nextMode === mode) return;
    if (nextMode === 'preview') {
      Keyboard.dismiss();
      setPreviewLineIndex((await editPaneRef.current?.findTopLineIndex()) ?? 0);
    } else {
      const lineIndex = previewRef.current?.getScrolledLineIndex();
      if (lineIndex !== undefined) await editPaneRef.current?.scrollToLine(lineIndex);
    }
    setMode(nextMode);
  }

  return (
    <View style={[styles.editor, isSplit && styles.splitEditor]}>
      {!isHeaderHidden && (
        <EditorHeader noteId={noteId}>
          {!isSplit && <ModeSwitch selectedMode={mode} onSelect={switchMode} />}
        </EditorHeader>
      )}
      <SaveStatusBar noteId={noteId} />
      <View style={styles.panes}>
        <View aria-hidden={isEditPaneHidden} collapsable={false} style={styles.pane}>
          <EditPane
            ref={editPaneRef}
            noteId={noteId}
            editing={editing}
            isNew={isNew}
            targetLineIndex={targetLineIndex}
          />
        </View>
        {isSplit && <View style={[styles.divider, { backgroundColor: palette.separator }]} />}
        {(isSplit || mode === 'preview') && (
          <View
            style={[isSplit ? styles.pane : styles.coveringPane, { backgroundColor: palette.background }]}
          >
            <PreviewPane
              ref={previewRef}
              noteId={noteId}
              initialLineIndex={previewLineIndex}
              onReplaceText={editing.replaceText}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1 },
  splitEditor: { paddingHorizontal: SPACING.sm },
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  // Preview covers the input, which keeps its layout, scroll position and caret.
  coveringPane: StyleSheet.absoluteFill,
  divider: { width: 1, marginHorizontal: SPACING.md },
});
