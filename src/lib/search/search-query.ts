import { tokenizeText } from './normalize-search-text';

/** Adjacent tokens, of which the last matches as a prefix: "inv-20" is `['inv', '20']`. */
export type SearchTerm = string[];

const TERM_SEPARATOR_PATTERN = /[\s,;，、；。]+/;

export function parseSearchTerms(query: string): SearchTerm[] {
  const distinctWords = [...new Set(query.split(TERM_SEPARATOR_PATTERN))];
  return distinctWords.map(tokenizeText).filter((tokens) => tokens.length > 0);
}

/** Tokens contain no quotation marks, so quoting each term prevents any FTS5 operator from taking effect. */
export function buildMatchExpression(terms: SearchTerm[]): string {
  return terms.map((tokens) => `"${tokens.join(' ')}"*`).join(' ');
}
