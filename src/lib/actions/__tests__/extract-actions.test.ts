import { describe, expect, it } from 'vitest';

import { extractActions } from '../extract-actions';

function createCheckbox(lineIndex: number, text: string, done = false) {
  return { lineIndex, kind: 'checkbox', text, done };
}

function createTodo(lineIndex: number, text: string, done = false) {
  return { lineIndex, kind: 'todo', text, done };
}

describe('extractActions', () => {
  it.each([
    ['- [ ] c', createCheckbox(0, 'c')],
    ['* [X] a', createCheckbox(0, 'a', true)],
    ['+ [x] b', createCheckbox(0, 'b', true)],
    ['1. [ ] Outline', createCheckbox(0, 'Outline')],
    ['2) [x] Topic', createCheckbox(0, 'Topic', true)],
    ['-   [ ] Renew domain', createCheckbox(0, 'Renew domain')],
    ['- [ ] TODO: x', createCheckbox(0, 'TODO: x')],
    ['- [ ] a\u2028b  ', createCheckbox(0, 'a\u2028b')],
    ['TODO:c', createTodo(0, 'c')],
    ['  DONE: d', createTodo(0, 'd', true)],
    ['- TODO: Send quote', createTodo(0, 'Send quote')],
    ['2. DONE: Book room', createTodo(0, 'Book room', true)],
  ])('reads %j as one action', (body, expected) => {
    expect(extractActions(body)).toEqual([expected]);
  });

  it.each([
    '- [] Ink',
    '- [ ]Paper',
    '- [ ]   ',
    '[ ] Stamps',
    '-     [ ] Code',
    'TODO:  ',
    'todo: a',
    'See TODO: b',
    '> - [ ] Resize logo',
    '> TODO: Confirm',
  ])('ignores %j', (line) => {
    expect(extractActions(`${line}\n- [ ] Reply`)).toEqual([createCheckbox(1, 'Reply')]);
  });

  it('counts each nested checkbox as its own action', () => {
    expect(extractActions('- [ ] Pack\n    - [ ] Charger\n\t- [x] Ticket')).toEqual([
      createCheckbox(0, 'Pack'),
      createCheckbox(1, 'Charger'),
      createCheckbox(2, 'Ticket', true),
    ]);
  });

  it.each([
    ['blank lines', '# Lab\n\n\n- [ ] Plot', 3],
    ['front matter', '---\ncourse: chem\n---\n# Titration\n- [ ] Plot', 4],
  ])('counts %s toward lineIndex', (_name, body, expectedLineIndex) => {
    expect(extractActions(body)).toEqual([createCheckbox(expectedLineIndex, 'Plot')]);
  });

  it('reads CRLF line endings', () => {
    expect(extractActions('# Call\r\n- [ ] Draft brief\r\nTODO: Send rates\r\n')).toEqual([
      createCheckbox(1, 'Draft brief'),
      createTodo(2, 'Send rates'),
    ]);
  });

  it.each([
    ['backticks', '```md\n- [ ] sample\nTODO: sample\n```'],
    ['tildes', '~~~\n- [ ] sample\n~~~'],
    ['CRLF line endings', '```\r\n- [ ] sample\r\n```\r'],
    ['a shorter fence inside', '````\n```\n- [ ] sample\n```\n````'],
    ['the other character inside', '```\n~~~\n- [ ] sample\n```'],
    ['an info string inside', '```\n```js\n- [ ] sample\n```'],
    ['a deeply indented fence inside', '```\n    ```\n- [ ] sample\n```'],
    ['indentation inside a list', '- Steps\n    ```\n    - [ ] sample\n    ```'],
    ['a list marker before it', '1. ```\n   TODO: sample\n   ```'],
  ])('skips a fence with %s', (_name, fence) => {
    expect(extractActions(`${fence}\n- [ ] Submit`).map((action) => action.text)).toEqual(['Submit']);
  });

  it.each(['```npm ci``` first', '    ```'])('opens no fence at %j', (line) => {
    expect(extractActions(`${line}\n- [ ] Submit`)).toEqual([createCheckbox(1, 'Submit')]);
  });

  it('keeps an unclosed fence open to the end', () => {
    expect(extractActions('- [ ] Before\n```\n- [ ] sample')).toEqual([createCheckbox(0, 'Before')]);
  });
});
