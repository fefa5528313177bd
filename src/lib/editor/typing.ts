import { splitLinesWithoutCode } from '@/lib/markdown/code-fences';
import { parseLine } from '@/lib/markdown/line-syntax';
import { applyTextChange, findTextChange, type TextChange } from '@/lib/text/text-change';

import { applyChanges, createCaret, getLineAt, getLineEnd, type EditorState } from './editor-state';

const HORIZONTAL_RULE_PATTERN = /^([-*])(?: \1){2,}\s*$/;

/** Among repeated characters, several offsets explain the same edit. The previous selection decides. */
function findTypedChange({ text, selection }: EditorState, nextText: string): TextChange {
  const nextCaret = selection.end + nextText.length - text.length;
  const start = Math.min(selection.start, nextCaret);
  const changeAtSelection = { start, end: selection.end, text: nextText.slice(start, nextCaret) };
  const isAtSelection = start >= 0 && applyTextChange(text, changeAtSelection) === nextText;
  return isAtSelection ? changeAtSelection : findTextChange(text, nextText);
}

/** Returns the result of Enter at `offset` inside a list item, or `undefined` elsewhere. */
function continueList(text: string, offset: number): EditorState | undefined {
  const line = getLineAt(text, offset);
  const { indentation, listMarker, checkboxMarker, content } = parseLine(line.text);
  if (!listMarker || offset < getLineEnd(line) - content.length) return undefined;
  const isInsideCode = splitLinesWithoutCode(text.slice(0, offset)).at(-1) === '';
  if (isInsideCode || HORIZONTAL_RULE_PATTERN.test(line.text)) return undefined;

  const state = { text, selection: createCaret(offset) };
  if (content.trim() === '')
    return applyChanges(state, [{ start: line.start, end: getLineEnd(line), text: '' }]);

  const nextListMarker = listMarker.replace(/\d+/, (itemNumber) => String(Number(itemNumber) + 1));
  const nextPrefix = `\n${indentation}${nextListMarker}${checkboxMarker ? '[ ] ' : ''}`;
  return applyChanges(state, [{ ...createCaret(offset), text: nextPrefix }]);
}

/**
 * Returns the state after the input reported `nextText`. Only a single inserted newline alters the text:
 * key events cannot cancel Enter, and altering anything else would interrupt IME composition.
 */
export function applyTypedText(state: EditorState, nextText: string): EditorState {
  const change = findTypedChange(state, nextText);
  const isEnter = change.text === '\n' && change.start === change.end;
  const listState = isEnter ? continueList(state.text, change.start) : undefined;
  return listState ?? { text: nextText, selection: createCaret(change.start + change.text.length) };
}
