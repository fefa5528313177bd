import { parseDueDate, setDueDate } from '@/lib/actions/due-date';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { parseLine } from '@/lib/markdown/line-syntax';
import { findTextChange } from '@/lib/text/text-change';

import { applyChanges, createCaret, getLineAt, type EditorState } from './editor-state';
import { toggleLineMarker } from './line-markers';

export function getLineDueDate({ text, selection }: EditorState): CalendarDate | null {
  return parseDueDate(parseLine(getLineAt(text, selection.start).text).content);
}

/** Sets the due date of the caret's line, and makes that line a checkbox if it is not an action yet. */
export function setLineDueDate({ text, selection }: EditorState, dueDate: CalendarDate | null): EditorState {
  const caretState = { text, selection: createCaret(selection.start) };
  const { listMarker, checkboxMarker, todoMarker } = parseLine(getLineAt(text, selection.start).text);
  const hasActionMarker = Boolean((listMarker && checkboxMarker) || todoMarker);
  const state = hasActionMarker || dueDate === null ? caretState : toggleLineMarker(caretState, 'checkbox');

  const line = getLineAt(state.text, state.selection.start);
  const { content } = parseLine(line.text);
  const prefix = line.text.slice(0, line.text.length - content.length);
  const datedLine =
    (content.trim() === '' ? `${prefix.trimEnd()} ` : prefix) + setDueDate(content.trim(), dueDate);
  // Text that is typed directly after a date would invalidate it.
  const needsSeparator = dueDate !== null && state.selection.start >= line.start + line.text.trimEnd().length;
  const change = findTextChange(line.text, needsSeparator ? `${datedLine} ` : datedLine);
  return applyChanges(state, [{ ...change, start: line.start + change.start, end: line.start + change.end }]);
}
