import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { extractActions } from '@/lib/actions/extract-actions';
import { createList } from '@test/fixtures';
import { noteBodyArbitrary, TEST_SEED } from '@test/markdown-arbitraries';

import { findBlockIndex, parsePreview } from '../parse-preview';

function listContents(body: string) {
  return parsePreview(body).blocks.map((block) => block.content);
}

function listPreviewActions(body: string) {
  return listContents(body).flatMap((content) => (content.type === 'action' ? [content.action] : []));
}

describe('parsePreview', () => {
  it('has a checkbox for exactly the extracted actions, in any note', () => {
    const property = fc.property(noteBodyArbitrary, (body) => {
      expect(listPreviewActions(body)).toEqual(extractActions(body));
    });
    fc.assert(property, { seed: TEST_SEED, numRuns: 10_000 });
  });

  it.each([
    ['paragraph', 'Text'],
    ['paragraph', '> Quote'],
    ['paragraph', '- Item'],
    ['table', 'a | b\n--|--\n1 | 2'],
  ])('ends the %s of %j before a TODO line', (expectedType, precedingText) => {
    expect(listContents(`${precedingText}\nTODO: Call`).map((content) => content.type)).toEqual([
      expectedType,
      'action',
    ]);
  });

  it('keeps single line breaks', () => {
    expect(listContents('One\nTwo')).toEqual([{ type: 'paragraph', source: 'One\nTwo' }]);
  });

  it('shows front matter as a code block', () => {
    expect(listContents('---\ncourse: chem\n---')).toEqual([
      { type: 'code', code: 'course: chem', isFrontMatter: true },
    ]);
  });

  it('numbers nested lists separately', () => {
    const { blocks } = parsePreview('3. a\n   1. b\n   1. c\n3. d');
    expect(blocks.map((block) => block.containers.at(-1))).toMatchObject([
      { marker: 3 },
      { marker: 1 },
      { marker: 2 },
      { marker: 4 },
    ]);
  });

  it('gives only the first block of a list item its marker', () => {
    const { blocks } = parsePreview('- a\n\n  b');
    expect(blocks.map((block) => block.containers)).toEqual([
      [{ type: 'listItem', marker: 'bullet' }],
      [{ type: 'listItem' }],
    ]);
  });

  it('reads the alignment of table columns', () => {
    expect(listContents('a | b | c\n:-- | :-: | --:')).toMatchObject([
      { columns: [{ alignment: 'left' }, { alignment: 'center' }, { alignment: 'right' }] },
    ]);
  });

  it('keeps every action of a list that is 200 levels deep', () => {
    const body = createList(200, (depth) => `${'  '.repeat(depth)}- [ ] Level ${depth}`).join('\n');
    expect(listPreviewActions(body)).toHaveLength(200);
  });

  it('keeps the text after 5,000 nested quote markers', () => {
    expect(listContents(`${'>'.repeat(5000)} deep\n\nEnd`).at(-1)).toEqual({
      type: 'paragraph',
      source: 'End',
    });
  });

  it.each([
    ['paragraph', 'line\n'.repeat(3000)],
    ['line', '**word** '.repeat(3000)],
    ['nested list', `- parent\n${'  - child\n'.repeat(3000)}`],
    ['code block', `~~~\n${'code\n'.repeat(3000)}`],
    ['table', `a | b\n--|--\n${'1 | 2\n'.repeat(3000)}`],
  ])('splits a long %s into blocks of bounded size', (_name, body) => {
    const blockSizes = listContents(body).map((content) => JSON.stringify(content).length);
    expect(Math.max(...blockSizes)).toBeLessThan(5000);
  });
});

describe('findBlockIndex', () => {
  it('finds the block that contains a line', () => {
    expect(findBlockIndex(parsePreview('# Title\n\nOne\nTwo\n\nEnd').blocks, 3)).toBe(1);
  });
});
