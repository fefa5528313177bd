import type { EditorState } from './editor-state';

const MAX_UNDO_STEPS = 100;
const TYPING_PAUSE_MS = 1000;

export interface UndoHistory {
  undoStack: EditorState[];
  redoStack: EditorState[];
  /** The latest edit, if it was a single typed or deleted character. */
  lastKeystroke?: { timeMs: number; lengthDelta: number };
}

export interface HistoryStep {
  history: UndoHistory;
  state: EditorState;
}

export const EMPTY_UNDO_HISTORY: UndoHistory = { undoStack: [], redoStack: [] };

/** Uninterrupted typing, or deleting, within one line is one step. Every other edit is its own step. */
export function recordEdit(
  history: UndoHistory,
  previous: EditorState,
  next: EditorState,
  timeMs: number,
): UndoHistory {
  const lengthDelta = next.text.length - previous.text.length;
  const isNewline = lengthDelta === 1 && next.text[next.selection.start - 1] === '\n';
  const isKeystroke =
    Math.abs(lengthDelta) === 1 && previous.selection.start === previous.selection.end && !isNewline;
  const { lastKeystroke, undoStack } = history;
  const continuesStep =
    isKeystroke &&
    lastKeystroke?.lengthDelta === lengthDelta &&
    timeMs - lastKeystroke.timeMs < TYPING_PAUSE_MS;

  return {
    undoStack: continuesStep ? undoStack : [...undoStack, previous].slice(-MAX_UNDO_STEPS),
    redoStack: [],
    lastKeystroke: isKeystroke ? { timeMs, lengthDelta } : undefined,
  };
}

export function undoEdit(
  { undoStack, redoStack }: UndoHistory,
  current: EditorState,
): HistoryStep | undefined {
  const state = undoStack.at(-1);
  return (
    state && { state, history: { undoStack: undoStack.slice(0, -1), redoStack: [...redoStack, current] } }
  );
}

export function redoEdit(
  { undoStack, redoStack }: UndoHistory,
  current: EditorState,
): HistoryStep | undefined {
  const state = redoStack.at(-1);
  return (
    state && { state, history: { undoStack: [...undoStack, current], redoStack: redoStack.slice(0, -1) } }
  );
}
