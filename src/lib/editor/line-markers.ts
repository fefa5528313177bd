import { parseActionLine, replaceActionMarker } from '@/lib/actions/action-line';
import { parseLine, type LineParts } from '@/lib/markdown/line-syntax';

import {
  applyChanges,
  getLineEnd,
  getSelectedLines,
  type EditorState,
  type SourceLine,
} from './editor-state';

export type LineMarker = 'checkbox' | 'todo' | 'heading' | 'bullet';

const MARKER_TEXTS: Record<LineMarker, string> = {
  checkbox: '- [ ] ',
  todo: 'TODO: ',
  heading: '## ',
  bullet: '- ',
};
const TITLE_MARKER_TEXT = '# ';

function getLineMarker(parts: LineParts): LineMarker | undefined {
  if (parts.listMarker && parts.checkboxMarker) return 'checkbox';
  if (parts.todoMarker) return 'todo';
  if (parts.headingMarker) return 'heading';
  return /^[-*+]/.test(parts.listMarker) ? 'bullet' : undefined;
}

function getMarkerText(marker: LineMarker, line: SourceLine): string {
  if (marker === 'checkbox' || marker === 'todo') {
    return replaceActionMarker(MARKER_TEXTS[marker], marker, parseActionLine(line.text)?.done ?? false);
  }
  return marker === 'heading' && line.start === 0 ? TITLE_MARKER_TEXT : MARKER_TEXTS[marker];
}

/** Gives the selected lines `marker` instead of their current one, or removes it if they all have it. */
export function toggleLineMarker(state: EditorState, marker: LineMarker): EditorState {
  const selectedLines = getSelectedLines(state);
  const lines = selectedLines.filter((line) => selectedLines.length === 1 || line.text.trim() !== '');
  const shouldRemove = lines.every((line) => getLineMarker(parseLine(line.text)) === marker);

  const changes = lines.map((line) => {
    const { indentation, content } = parseLine(line.text);
    return {
      start: line.start + indentation.length,
      end: getLineEnd(line) - content.length,
      text: shouldRemove ? '' : getMarkerText(marker, line),
    };
  });
  return applyChanges(state, changes);
}
