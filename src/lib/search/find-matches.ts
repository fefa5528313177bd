import type { TextRange } from '@/lib/text/text-change';

import { foldText, splitTokens } from './normalize-search-text';
import type { SearchTerm } from './search-query';

// ASCII, basic Cyrillic, Han and their usual punctuation fold to one character each. Others might not.
const LENGTH_CHANGING_PATTERN = /[^\t -~\u0400-\u045F\u2018-\u201D\u3001\u3002\u4E00-\u9FFF\uFF01-\uFF5E]/;
const CHARACTER_WITH_MARKS_PATTERN = /[^]\p{M}*/gu;
// Stored text never contains NUL.
const CHARACTER_SEPARATOR = '\0';

function listTokenOffsets(foldedText: string, tokens: string[]): number[] {
  let end = 0;
  return tokens.map((token) => {
    const start = foldedText.indexOf(token, end);
    end = start + token.length;
    return start;
  });
}

function isTermAt(tokens: string[], tokenIndex: number, term: SearchTerm): boolean {
  return term.every((termToken, position) => {
    const token = tokens[tokenIndex + position] ?? '';
    return position === term.length - 1 ? token.startsWith(termToken) : token === termToken;
  });
}

/** Applies the matching rule of the search index to folded text. Ranges are ordered by start offset. */
export function findFoldedMatches(foldedText: string, terms: SearchTerm[]): TextRange[] {
  if (!terms.some((term) => term.every((token) => foldedText.includes(token)))) return [];
  const tokens = splitTokens(foldedText);
  const tokenOffsets = listTokenOffsets(foldedText, tokens);
  const ranges: TextRange[] = [];

  tokenOffsets.forEach((start, tokenIndex) => {
    for (const term of terms) {
      if (!isTermAt(tokens, tokenIndex, term)) continue;
      const lastPosition = term.length - 1;
      ranges.push({ start, end: tokenOffsets[tokenIndex + lastPosition] + term[lastPosition].length });
    }
  });
  return ranges;
}

/** Returns the matching ranges as offsets in `text`, whose length can differ from that of its folded form. */
export function findMatches(text: string, terms: SearchTerm[]): TextRange[] {
  if (!LENGTH_CHANGING_PATTERN.test(text)) return findFoldedMatches(foldText(text), terms);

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
