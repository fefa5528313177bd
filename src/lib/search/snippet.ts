import { convertLineToPlainText } from '@/lib/markdown/plain-text';
import { summarizeBody } from '@/lib/notes/summarize-body';
import { truncateText } from '@/lib/text/stored-text';

import { findFoldedMatches, findMatches } from './find-matches';
import { foldText } from './normalize-search-text';
import type { SearchTerm } from './search-query';

const MAX_LEADING_CONTEXT_LENGTH = 24;
const MAX_SNIPPET_LENGTH = 120;
const DOUBLE_WIDTH_PATTERN = /[\u3000-\u9FFF\uAC00-\uD7A3]/;
const PARTIAL_WORD_PATTERN = /^\S*\s|^[\uDC00-\uDFFF]/;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

export interface SearchSnippet {
  titleSegments: TextSegment[];
  passageSegments: TextSegment[];
  /** The line of the passage, or `null` if only the title matches. */
  lineIndex: number | null;
}

function splitAtMatches(text: string, terms: SearchTerm[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end } of findMatches(text, terms)) {
    segments.push({ text: text.slice(offset, start), isMatch: false });
    segments.push({ text: text.slice(Math.max(offset, start), end), isMatch: true });
    offset = Math.max(offset, end);
  }
  segments.push({ text: text.slice(offset), isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}

/** Returns the first line that matches the most terms. */
function findPassageLineIndex(body: string, terms: SearchTerm[], excludedLineIndex?: number): number | null {
  const foldedLines = foldText(body).split('\n');
  let bestLineIndex: number | null = null;
  let bestTermCount = 0;
  for (let lineIndex = 0; lineIndex < foldedLines.length && bestTermCount < terms.length; lineIndex += 1) {
    if (lineIndex === excludedLineIndex) continue;
    const termCount = terms.filter(
      (term) => findFoldedMatches(foldedLines[lineIndex], [term]).length > 0,
    ).length;
    if (termCount > bestTermCount) {
      bestLineIndex = lineIndex;
      bestTermCount = termCount;
    }
  }
  return bestLineIndex;
}

/** Cuts `text` so that its first match is near the start. Returns `undefined` if nothing matches. */
function truncatePassage(text: string, terms: SearchTerm[]): string | undefined {
  const start = findMatches(text, terms).at(0)?.start;
  if (start === undefined) return undefined;
  const contextLength = MAX_LEADING_CONTEXT_LENGTH / (DOUBLE_WIDTH_PATTERN.test(text) ? 2 : 1);
  if (start <= contextLength) return truncateText(text, MAX_SNIPPET_LENGTH);
  const leadingContext = text.slice(start - contextLength, start).replace(PARTIAL_WORD_PATTERN, '');
  return truncateText(`…${leadingContext}${text.slice(start)}`, MAX_SNIPPET_LENGTH);
}

export function createSnippet(body: string, terms: SearchTerm[]): SearchSnippet {
  const { title, excerpt, titleLineIndex } = summarizeBody(body);
  // A match near the start of the title is already visible there, so the passage comes from another line.
  const isTitleMatchVisible = findMatches(title, terms).some(
    ({ start }) => start <= MAX_LEADING_CONTEXT_LENGTH,
  );
  const lineIndex = findPassageLineIndex(body, terms, isTitleMatchVisible ? titleLineIndex : undefined);
  const line = lineIndex === null ? '' : body.split('\n', lineIndex + 1)[lineIndex];
  // A match inside a link target is not part of the plain text, so that line is shown as written.
  const passage =
    truncatePassage(convertLineToPlainText(line), terms) ?? truncatePassage(line.trim(), terms) ?? excerpt;
  return {
    titleSegments: splitAtMatches(title, terms),
    passageSegments: splitAtMatches(passage, terms),
    lineIndex,
  };
}
