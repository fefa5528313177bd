import { describe, expect, it } from 'vitest';

import { createList } from '@test/fixtures';

import { createCaret } from '../editor-state';
import { EMPTY_UNDO_HISTORY, recordEdit } from '../undo-history';

function createState(text: string) {
  return { text, selection: createCaret(text.length) };
}

function listUndoTexts(texts: string[], intervalMs = 100) {
  let history = EMPTY_UNDO_HISTORY;
  for (let index = 1; index < texts.length; index += 1) {
    history = recordEdit(
      history,
      createState(texts[index - 1]),
      createState(texts[index]),
      index * intervalMs,
    );
  }
  return history.undoStack.map((state) => state.text);
}

describe('recordEdit', () => {
  it('joins uninterrupted typing into one step', () => {
    expect(listUndoTexts(['', 'a', 'ab', 'abc'])).toEqual(['']);
  });

  it('starts a step after a pause', () => {
    expect(listUndoTexts(['', 'a', 'ab'], 2000)).toEqual(['', 'a']);
  });

  it.each([
    ['a newline', 'ab\n'],
    ['a deletion', 'a'],
    ['a paste', 'ab pasted'],
  ])('starts a step at %s', (_name, nextText) => {
    expect(listUndoTexts(['', 'a', 'ab', nextText])).toEqual(['', 'ab']);
  });

  it('keeps the latest 100 steps', () => {
    expect(listUndoTexts(createList(150, (index) => 'ab'.repeat(index)))).toHaveLength(100);
  });

  it('discards the steps that could be redone', () => {
    const history = { undoStack: [], redoStack: [createState('undone')] };
    expect(recordEdit(history, createState(''), createState('a'), 0).redoStack).toEqual([]);
  });
});
