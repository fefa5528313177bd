import { useRef, useState } from 'react';

import { createCaret, startLineAtEnd, type EditorCommand, type EditorState } from '@/lib/editor/editor-state';
import { sliceThroughLine } from '@/lib/editor/line-geometry';
import { applyTypedText } from '@/lib/editor/typing';
import {
  EMPTY_UNDO_HISTORY,
  recordEdit,
  redoEdit,
  undoEdit,
  type HistoryStep,
} from '@/lib/editor/undo-history';
import { MAX_BODY_LENGTH, NOTE_FULL_MESSAGE } from '@/lib/notes/note';
import { normalizeStoredText } from '@/lib/text/stored-text';
import type { TextRange } from '@/lib/text/text-change';
import { useAppStore } from '@/store/app-store';
import { useServices } from '@/store/services-context';

import { useToast } from '../use-toast';

export interface TextEditing {
  /** A selection for the input to adopt once, together with the text. Otherwise the input owns its caret. */
  requestedSelection: TextRange | undefined;
  canUndo: boolean;
  canRedo: boolean;
  /** Until the user places the caret, commands act on a new line at the end. */
  getCommandState: () => EditorState;
  handleTextChange: (text: string) => void;
  handleFocus: () => void;
  handleSelectionChange: (selection: TextRange) => void;
  runCommand: (command: EditorCommand) => void;
  /** Applies an edit from outside the input that keeps the text's length. */
  replaceText: (text: string) => void;
  undoChange: () => void;
  redoChange: () => void;
}

/** Applies typing, toolbar commands and undo to a draft. An ordinary keystroke sets no React state here. */
export function useTextEditing(noteId: string, targetLineIndex: number | undefined): TextEditing {
  const { drafts } = useAppStore();
  const { getCurrentTime } = useServices();
  const { showToast } = useToast();
  // Without an initial selection, Android opens long text at its end.
  const [requestedSelection, setRequestedSelection] = useState<TextRange | undefined>(() =>
    createCaret(
      targetLineIndex === undefined
        ? 0
        : sliceThroughLine(drafts.getDraftBody(noteId), targetLineIndex).length,
    ),
  );
  const selectionRef = useRef(targetLineIndex === undefined ? undefined : requestedSelection);
  const outdatedCaretRef = useRef<number>(undefined);
  const historyRef = useRef(EMPTY_UNDO_HISTORY);
  const [canUndo, setCanUndo] = useState(false);
  const [canRedo, setCanRedo] = useState(false);

  function getState(): EditorState {
    const text = drafts.getDraftBody(noteId);
    const { start, end } = selectionRef.current ?? createCaret(text.length);
    // Restoring a version can shorten the text without a selection event.
    return { text, selection: { start: Math.min(start, text.length), end: Math.min(end, text.length) } };
  }

  function getCommandState(): EditorState {
    return selectionRef.current ? getState() : startLineAtEnd(drafts.getDraftBody(noteId));
  }

  /** An edit that would pass the length limit is rejected whole. */
  function createEditStep(next: EditorState): HistoryStep {
    const current = getState();
    const history = historyRef.current;
    if (next.text.length > MAX_BODY_LENGTH) {
      showToast({ tone: 'error', message: NOTE_FULL_MESSAGE });
      return { state: current, history };
    }
    if (next.text === current.text) return { state: next, history };
    return { state: next, history: recordEdit(history, current, next, getCurrentTime().getTime()) };
  }

  function commitText({ state, history }: HistoryStep): void {
    historyRef.current = history;
    setCanUndo(history.undoStack.length > 0);
    setCanRedo(history.redoStack.length > 0);
    drafts.editDraft(noteId, state.text);
  }

  function commitStep(step: HistoryStep | undefined, inputText?: string): void {
    if (!step) return;
    selectionRef.current = step.state.selection;
    setRequestedSelection(step.state.text === inputText ? undefined : step.state.selection);
    commitText(step);
  }

  function handleTextChange(inputText: string): void {
    const step = createEditStep(applyTypedText(getState(), normalizeStoredText(inputText)));
    const { text, selection } = step.state;
    // The input is about to report its caret in `inputText`, which must not override the requested one.
    outdatedCaretRef.current =
      text === inputText ? undefined : selection.end + inputText.length - text.length;
    commitStep(step, inputText);
  }

  function handleFocus(): void {
    selectionRef.current = selectionRef.current ?? createCaret(0);
  }

  function handleSelectionChange(selection: TextRange): void {
    const isOutdated = selection.end === outdatedCaretRef.current;
    outdatedCaretRef.current = undefined;
    // Android reports the initial selection too, although the user has not placed the caret.
    const isInitial = !selectionRef.current && selection.end === 0;
    if (isOutdated || isInitial) return;
    selectionRef.current = selection;
    setRequestedSelection(undefined);
  }

  return {
    requestedSelection,
    canUndo,
    canRedo,
    getCommandState,
    handleTextChange,
    handleFocus,
    handleSelectionChange,
    runCommand: (command) => commitStep(createEditStep(command(getCommandState()))),
    replaceText: (text) => commitText(createEditStep({ ...getState(), text })),
    undoChange: () => commitStep(undoEdit(historyRef.current, getState())),
    redoChange: () => commitStep(redoEdit(historyRef.current, getState())),
  };
}
