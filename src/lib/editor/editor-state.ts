import type { TextChange, TextRange } from '@/lib/text/text-change';

export interface EditorState {
  text: string;
  selection: TextRange;
}

export type EditorCommand = (state: EditorState) => EditorState;

export interface SourceLine {
  start: number;
  text: string;
}

export function createCaret(offset: number): TextRange {
  return { start: offset, end: offset };
}

export function getLineAt(text: string, offset: number): SourceLine {
  const start = offset === 0 ? 0 : text.lastIndexOf('\n', offset - 1) + 1;
  const newlineOffset = text.indexOf('\n', offset);
  return { start, text: text.slice(start, newlineOffset === -1 ? text.length : newlineOffset) };
}

export function getLineEnd(line: SourceLine): number {
  return line.start + line.text.length;
}

/** A selection that ends at the start of a line does not include that line. */
export function getSelectedLines({ text, selection }: EditorState): SourceLine[] {
  let line = getLineAt(text, selection.start);
  const lines = [line];
  while (getLineEnd(line) + 1 < selection.end) {
    line = getLineAt(text, getLineEnd(line) + 1);
    lines.push(line);
  }
  return lines;
}

/** An offset inside a replaced range, or at an insertion, moves to the end of the new text. */
function mapOffset(offset: number, changes: TextChange[]): number {
  return changes
    .filter((change) => change.start <= offset)
    .reduce(
      (mapped, change) => mapped + change.text.length - (Math.min(offset, change.end) - change.start),
      offset,
    );
}

/** Applies ordered, non-overlapping changes, and keeps the selection on the same characters. */
export function applyChanges({ text, selection }: EditorState, changes: TextChange[]): EditorState {
  let nextText = '';
  let offset = 0;
  for (const change of changes) {
    nextText += text.slice(offset, change.start) + change.text;
    offset = change.end;
  }
  return {
    text: nextText + text.slice(offset),
    selection: { start: mapOffset(selection.start, changes), end: mapOffset(selection.end, changes) },
  };
}

/** The state for a command that runs before the user has placed the caret. */
export function startLineAtEnd(text: string): EditorState {
  const nextText = text === '' || text.endsWith('\n') ? text : `${text}\n`;
  return { text: nextText, selection: createCaret(nextText.length) };
}
