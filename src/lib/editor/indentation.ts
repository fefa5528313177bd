import { parseLine, type LineParts } from '@/lib/markdown/line-syntax';

import { applyChanges, getSelectedLines, type EditorState, type SourceLine } from './editor-state';

const DEFAULT_INDENT_WIDTH = 2;

/** Finds the nearest item of the list above `line` whose indentation is at most `maxIndentationLength`. */
function findItemAbove(text: string, line: SourceLine, maxIndentationLength: number): LineParts | undefined {
  const lineAbove = text
    .slice(0, line.start)
    .split('\n')
    .findLast(
      (lineText) => lineText.trim() !== '' && parseLine(lineText).indentation.length <= maxIndentationLength,
    );
  const parts = parseLine(lineAbove ?? '');
  return parts.listMarker ? parts : undefined;
}

/** Nests the selected lines under the item above, which in Markdown takes the width of that item's marker. */
export function indentLines(state: EditorState): EditorState {
  const lines = getSelectedLines(state);
  const { indentation, listMarker } = parseLine(lines[0].text);
  const width =
    findItemAbove(state.text, lines[0], indentation.length)?.listMarker.length ?? DEFAULT_INDENT_WIDTH;
  const changes = lines.map((line) => {
    const offset = line.start + parseLine(line.text).indentation.length;
    return { start: offset, end: offset, text: ' '.repeat(width) };
  });

  // Markdown recognizes a nested numbered list only if it starts at 1.
  const itemNumber = /^\d+/.exec(listMarker)?.[0];
  const nestedLength = indentation.length + width;
  const hasSibling = findItemAbove(state.text, lines[0], nestedLength)?.indentation.length === nestedLength;
  if (itemNumber && !hasSibling) {
    changes[0] = { ...changes[0], end: changes[0].end + itemNumber.length, text: `${changes[0].text}1` };
  }
  return applyChanges(state, changes);
}

/** Moves the selected lines out to the indentation of their parent item. */
export function outdentLines(state: EditorState): EditorState {
  const lines = getSelectedLines(state);
  const { indentation } = parseLine(lines[0].text);
  const parent = findItemAbove(state.text, lines[0], indentation.length - 1);
  const width = parent ? indentation.length - parent.indentation.length : DEFAULT_INDENT_WIDTH;
  const changes = lines.map((line) => {
    const end = line.start + parseLine(line.text).indentation.length;
    return { start: Math.max(line.start, end - width), end, text: '' };
  });
  return applyChanges(state, changes);
}
