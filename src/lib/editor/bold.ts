import { parseLine } from '@/lib/markdown/line-syntax';
import type { TextRange } from '@/lib/text/text-change';

import {
  applyChanges,
  createCaret,
  getLineAt,
  getLineEnd,
  getSelectedLines,
  type EditorState,
} from './editor-state';

const BOLD_MARK = '**';
const BOLD_SPAN_PATTERN = /\*\*.*?\*\*/g;
const WORD_PATTERN = /[\p{L}\p{N}\p{M}'’]+/gu;

/** Finds the match of `pattern` that contains or touches `range`, on the line where the range starts. */
function findEnclosingMatch(text: string, range: TextRange, pattern: RegExp): TextRange | undefined {
  const line = getLineAt(text, range.start);
  return [...line.text.matchAll(pattern)]
    .map((match) => ({ start: line.start + match.index, end: line.start + match.index + match[0].length }))
    .find(({ start, end }) => start <= range.start && range.end <= end);
}

/** The selected part of each line, without line markers and outer spaces, around which bold is invalid. */
function getSelectedContentRanges(state: EditorState): TextRange[] {
  return getSelectedLines(state).flatMap((line) => {
    const start = Math.max(state.selection.start, getLineEnd(line) - parseLine(line.text).content.length);
    const end = Math.min(state.selection.end, getLineEnd(line));
    const content = state.text.slice(start, end);
    if (content.trim() === '') return [];
    return [{ start: end - content.trimStart().length, end: start + content.trimEnd().length }];
  });
}

function addBoldMarks(state: EditorState, ranges: TextRange[]): EditorState {
  const offsets = ranges.flatMap(({ start, end }) => [start, end]);
  return applyChanges(
    state,
    offsets.map((offset) => ({ ...createCaret(offset), text: BOLD_MARK })),
  );
}

function removeBoldMarks(state: EditorState, spans: TextRange[]): EditorState {
  const offsets = spans.flatMap(({ start, end }) => [start, end - BOLD_MARK.length]);
  return applyChanges(
    state,
    offsets.map((start) => ({ start, end: start + BOLD_MARK.length, text: '' })),
  );
}

function toggleBoldAtCaret(state: EditorState): EditorState {
  const { text, selection } = state;
  const span = findEnclosingMatch(text, selection, BOLD_SPAN_PATTERN);
  if (span) {
    // After typing between the marks, the button ends the bold text instead of removing it.
    const isAfterTypedText =
      selection.start === span.end - BOLD_MARK.length && selection.start > span.start + BOLD_MARK.length;
    return isAfterTypedText ? { text, selection: createCaret(span.end) } : removeBoldMarks(state, [span]);
  }

  const word = findEnclosingMatch(text, selection, WORD_PATTERN);
  if (word) return addBoldMarks(state, [word]);
  return { ...addBoldMarks(state, [selection]), selection: createCaret(selection.start + BOLD_MARK.length) };
}

/** Adds or removes bold on the selection, or on the word at the caret. */
export function toggleBold(state: EditorState): EditorState {
  if (state.selection.start === state.selection.end) return toggleBoldAtCaret(state);

  const ranges = getSelectedContentRanges(state);
  const spans = ranges.map((range) => findEnclosingMatch(state.text, range, BOLD_SPAN_PATTERN));
  if (spans.every((span) => span !== undefined)) return removeBoldMarks(state, spans);
  return addBoldMarks(
    state,
    ranges.filter((_range, index) => spans[index] === undefined),
  );
}
