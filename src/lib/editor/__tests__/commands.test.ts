import { describe, expect, it } from 'vitest';

import { toggleBold } from '../bold';
import { indentLines, outdentLines } from '../indentation';
import { setLineDueDate } from '../line-due-date';
import { toggleLineMarker, type LineMarker } from '../line-markers';
import { runCommand } from './state-notation';

function toggleMarker(marker: LineMarker, markedText: string) {
  return runCommand((state) => toggleLineMarker(state, marker), markedText);
}

describe('toggleLineMarker', () => {
  it.each<[LineMarker, string, string]>([
    ['checkbox', '|', '- [ ] |'],
    ['checkbox', 'a\n  Buy m|ilk', 'a\n  - [ ] Buy m|ilk'],
    ['todo', 'Call|', 'TODO: Call|'],
    ['bullet', '|\nb', '- |\nb'],
    ['heading', 'Title|', '# Title|'],
    ['heading', 'Title\nFees|', 'Title\n## Fees|'],
  ])('adds the %s marker to the line of the caret in %j', (marker, markedText, expected) => {
    expect(toggleMarker(marker, markedText)).toBe(expected);
  });

  it.each<[LineMarker, string, string]>([
    ['checkbox', '- TODO: a|', '- [ ] a|'],
    ['todo', '- [ ] a|', 'TODO: a|'],
    ['bullet', '1. a|', '- a|'],
    ['bullet', '## a|', '- a|'],
    ['todo', '- [x] a|', 'DONE: a|'],
    ['checkbox', 'DONE: a|', '- [x] a|'],
  ])('switches to the %s marker in %j', (marker, markedText, expected) => {
    expect(toggleMarker(marker, markedText)).toBe(expected);
  });

  it.each<LineMarker>(['checkbox', 'todo', 'heading', 'bullet'])(
    'removes the %s marker on a second tap',
    (marker) => {
      expect(toggleMarker(marker, toggleMarker(marker, '  a|b'))).toBe('  a|b');
    },
  );

  it('marks each selected line that has text', () => {
    expect(toggleMarker('checkbox', '|a\n\n- b\n|c')).toBe('- [ ] |a\n\n- [ ] b\n|c');
  });

  it('keeps a selected checkbox done', () => {
    expect(toggleMarker('checkbox', '|a\n- [x] b|')).toBe('- [ ] |a\n- [x] b|');
  });
});

describe('toggleBold', () => {
  it.each([
    ['a |', 'a **|**'],
    ['a wo|rd', 'a **wo|rd**'],
    ['a word|', 'a **word**|'],
    ['a| b |c', 'a| **b** |c'],
    ['|- [ ] a\n- b|', '|- [ ] **a**\n- **b**|'],
  ])('makes %j bold', (markedText, expected) => {
    expect(runCommand(toggleBold, markedText)).toBe(expected);
  });

  it.each(['a |', 'a wo|rd', 'a word|', 'a |b c| d', '|- a\n- b|', '**a** |b| **c**'])(
    'restores %j on a second tap',
    (markedText) => {
      expect(runCommand(toggleBold, runCommand(toggleBold, markedText))).toBe(markedText);
    },
  );

  it('moves past the closing marks after bold text was typed', () => {
    expect(runCommand(toggleBold, '**word|**')).toBe('**word**|');
  });
});

describe('indentLines', () => {
  it.each([
    ['a|', '  a|'],
    ['- a\n- [ ] b|', '- a\n  - [ ] b|'],
    ['1. a\n2. b|', '1. a\n   1. b|'],
    ['- a\n- |b\n  - c|', '- a\n  - |b\n    - c|'],
  ])('nests %j', (markedText, expected) => {
    expect(runCommand(indentLines, markedText)).toBe(expected);
  });
});

describe('outdentLines', () => {
  it.each([
    ['- a|', '- a|'],
    ['\t- a|', '- a|'],
    ['- a\n    - b|', '- a\n- b|'],
    ['- a\n  - b\n    - c|', '- a\n  - b\n  - c|'],
  ])('moves %j to the level of its parent', (markedText, expected) => {
    expect(runCommand(outdentLines, markedText)).toBe(expected);
  });
});

describe('setLineDueDate', () => {
  it.each([
    ['- [ ] P|ay\nEnd', '2027-03-14', '- [ ] P|ay due:2027-03-14\nEnd'],
    ['TODO: Pay due:2027-01-01|', '2027-03-14', 'TODO: Pay due:2027-03-14 |'],
    ['Pay |', '2027-03-14', '- [ ] Pay due:2027-03-14 |'],
    ['|', '2027-03-14', '- [ ] due:2027-03-14 |'],
    ['- [ ] Pay due:2027-03-14|', null, '- [ ] Pay|'],
  ])('sets the date of %j to %s', (markedText, dueDate, expected) => {
    expect(runCommand((state) => setLineDueDate(state, dueDate), markedText)).toBe(expected);
  });
});
