import { describe, expect, it } from 'vitest';

import { applyTextChange } from '@/lib/text/text-change';

import { applyTypedText } from '../typing';
import { runCommand } from './state-notation';

function insertText(markedText: string, text: string) {
  return runCommand(
    (state) => applyTypedText(state, applyTextChange(state.text, { ...state.selection, text })),
    markedText,
  );
}

describe('applyTypedText', () => {
  it.each([
    ['- [ ] a|', '- [ ] a\n- [ ] |'],
    ['  * [x] a|', '  * [x] a\n  * [ ] |'],
    ['- a|\n\nEnd', '- a\n- |\n\nEnd'],
    ['9) a|', '9) a\n10) |'],
    ['1. [ ] a|', '1. [ ] a\n2. [ ] |'],
    ['- a|b', '- a\n- |b'],
  ])('continues the list on Enter in %j', (markedText, expected) => {
    expect(insertText(markedText, '\n')).toBe(expected);
  });

  it.each(['- a\n- |', '- a\n  - [ ] |', '- a\n2. |'])('ends the list on Enter in %j', (markedText) => {
    expect(insertText(markedText, '\n')).toBe('- a\n|');
  });

  it.each([
    ['Text|', 'Text\n|'],
    ['TODO: a|', 'TODO: a\n|'],
    ['|- a', '\n|- a'],
    ['- a\n|', '- a\n\n|'],
    ['- a\n|- b', '- a\n\n|- b'],
    ['```\n- a|', '```\n- a\n|'],
    ['- - -|', '- - -\n|'],
  ])('inserts a plain newline in %j', (markedText, expected) => {
    expect(insertText(markedText, '\n')).toBe(expected);
  });

  it('leaves pasted lines unchanged', () => {
    expect(insertText('- a|', '\nb\n')).toBe('- a\nb\n|');
  });

  it('continues the list even if the tracked selection is outdated', () => {
    expect(runCommand((state) => applyTypedText(state, '- a\n'), '|- a')).toBe('- a\n- |');
  });

  it('follows a deletion with the caret', () => {
    expect(runCommand((state) => applyTypedText(state, 'aab'), 'aaa|b')).toBe('aa|b');
  });
});
