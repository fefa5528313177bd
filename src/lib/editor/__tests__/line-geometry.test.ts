import { expect, it } from 'vitest';

import { findLineIndexAtOffset, positionChunks, splitIntoLineChunks } from '../line-geometry';

it('measures the last line as a chunk of its own', () => {
  expect(splitIntoLineChunks(`${'line\n'.repeat(5000)}target`, 150).at(-1)).toEqual({
    firstLineIndex: 5000,
    lineCount: 1,
    text: 'target',
  });
});

it('bounds the number of chunks', () => {
  expect(splitIntoLineChunks('\n'.repeat(100_000), 150).length).toBeLessThan(160);
});

it.each([
  [0, 0],
  [24, 1],
  [95, 1],
  [96, 2],
  [5000, 2],
])('finds the line at offset %i below a wrapped line', (offset, expectedLineIndex) => {
  const chunks = positionChunks(splitIntoLineChunks('a\nwrapped\nc', 150), [24, 72, 24]);
  expect(findLineIndexAtOffset(chunks, offset)).toBe(expectedLineIndex);
});
