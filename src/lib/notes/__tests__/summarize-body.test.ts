import { describe, expect, it } from 'vitest';

import { summarizeBody } from '../summarize-body';

describe('summarizeBody', () => {
  it.each([
    ['', 'Untitled'],
    [' \n#\n- [ ] ', 'Untitled'],
    ['\n\n  Physics  ', 'Physics'],
    ['# C# basics', 'C# basics'],
    ['#Physics', 'Physics'],
    ['## Learn C# ##', 'Learn C#'],
    ['- [x] Read **ch.3** of [the book](https://example.com)', 'Read ch.3 of the book'],
    ['> `npm ci` &amp; ~~more~~', 'npm ci & more'],
    ['snake_case_name 2 * 3 <b>', 'snake_case_name 2 * 3 <b>'],
    ['---\ncourse: chem\n---\n# Titration', 'Titration'],
    ['---\nBetween two rules\n---', 'Between two rules'],
  ])('titles %j as %j', (body, expectedTitle) => {
    expect(summarizeBody(body).title).toBe(expectedTitle);
  });

  it('cuts the title to 120 characters', () => {
    expect(summarizeBody('a'.repeat(500)).title).toHaveLength(120);
  });

  it('never cuts inside a surrogate pair', () => {
    expect(summarizeBody(`${'a'.repeat(119)}🎓`).title).toBe('a'.repeat(119));
  });

  it.each([
    ['Title', ''],
    ['Title\n=====\n\n- [ ] *First* step\nSecond', 'First step'],
    ['Title\n```js\nrunTests()', 'runTests()'],
    ['Title\n| Stage | Days |', 'Stage · Days'],
  ])('takes the excerpt of %j from the next line with text', (body, expectedExcerpt) => {
    expect(summarizeBody(body).excerpt).toBe(expectedExcerpt);
  });
});
