import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { TEST_SEED } from '@test/markdown-arbitraries';

import { applyTextChange, findTextChange } from '../text-change';

describe('findTextChange', () => {
  it('finds one replaced character in a long text', () => {
    const padding = 'abc'.repeat(10_000);
    expect(findTextChange(`${padding}1${padding}`, `${padding}2${padding}`)).toEqual({
      start: 30_000,
      end: 30_001,
      text: '2',
    });
  });

  it('returns a change that produces the next text', () => {
    const text = fc.string({ unit: fc.constantFrom('a', 'b', '\n') });
    const property = fc.property(text, text, (previous, next) => {
      expect(applyTextChange(previous, findTextChange(previous, next))).toBe(next);
    });
    fc.assert(property, { seed: TEST_SEED, numRuns: 2000 });
  });
});
