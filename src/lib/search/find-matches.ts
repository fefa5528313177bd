import type { TextRange } from '@/lib/text/text-change';

import { foldText, TOKEN_PATTERN } from './normalize-search-text';
import type { SearchTerm } from './search-query';

const ASCII_TEXT_PATTERN = /^[ -~\t]*$/;
const CHARACTER_WITH_MARKS_PATTERN = /[^]\p{M}*/gu;
// Stored text never contains NUL.
const CHARACTER_SEPARATOR = '\0';

/** Applies the matching rule of the search index to folded text. Ranges are ordered by start offset. */
export function findFoldedMatches(foldedText: string, terms: SearchTerm[]): TextRange[] {
  if (!terms.some((term) => term.every((token) => foldedText.includes(token)))) return [];
  const tokenMatches = [...foldedText.matchAll(TOKEN_PATTERN)];
  const ranges: TextRange[] = [];

  tokenMatches.forEach((firstMatch, firstIndex) => {
    for (const term of terms) {
      const lastOffset = term.length - 1;
      const lastMatch = tokenMatches.at(firstIndex + lastOffset);
      if (!lastMatch?.[0].startsWith(term[lastOffset])) continue;
      if (term.slice(0, -1).every((token, offset) => tokenMatches[firstIndex + offset][0] === token)) {
        ranges.push({ start: firstMatch.index, end: lastMatch.index + term[lastOffset].length });
      }
    }
  });
  return ranges;
}

/** Returns the matching ranges as offsets in `text`, whose length can differ from that of its folded form. */
export function findMatches(text: string, terms: SearchTerm[]): TextRange[] {
  if (ASCII_TEXT_PATTERN.test(text)) return findFoldedMatches(foldText(text), terms);

  const characters = text.match(CHARACTER_WITH_MARKS_PATTERN) ?? [];
  const foldedCharacters = foldText(characters.join(CHARACTER_SEPARATOR)).split(CHARACTER_SEPARATOR);
  const sourceRangeByFoldedOffset: TextRange[] = [];
  let sourceOffset = 0;
  characters.forEach((character, characterIndex) => {
    const sourceRange = { start: sourceOffset, end: sourceOffset + character.length };
    for (let count = 0; count < foldedCharacters[characterIndex].length; count += 1) {
      sourceRangeByFoldedOffset.push(sourceRange);
    }
    sourceOffset = sourceRange.end;
  });

  return findFoldedMatches(foldedCharacters.join(''), terms).map(({ start, end }) => ({
    start: sourceRangeByFoldedOffset[start].start,
    end: sourceRangeByFoldedOffset[end - 1].end,
  }));
}
