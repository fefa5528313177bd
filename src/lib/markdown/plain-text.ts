import type { Token } from 'markdown-it';

import { parseInlineTokens } from './inline-tokens';
import { parseLine } from './line-syntax';

const INLINE_SYNTAX_PATTERN = /[*_~`[<&\\]/;
const BLOCKQUOTE_PREFIX_PATTERN = /^\s*>[\s>]*/;
const CLOSING_HASHES_PATTERN = /\s#+$/;
// A horizontal rule, a heading underline, a table's delimiter row, an empty list item or a code fence.
const SYNTAX_ONLY_LINE_PATTERN = /^[\s|:=*_-]*$|^\s*(?:`{3,}[^`]*$|~{3,})/;

function getTokenText(token: Token): string {
  return token.children ? token.children.map(getTokenText).join('') : token.content;
}

export function removeInlineMarks(source: string): string {
  if (!INLINE_SYNTAX_PATTERN.test(source)) return source;
  return parseInlineTokens(source)?.map(getTokenText).join('') ?? source;
}

function joinTableCells(row: string): string {
  return row
    .split('|')
    .map((cell) => cell.trim())
    .filter(Boolean)
    .join(' · ');
}

/** The words of one Markdown line, without its block markers and inline marks. `TODO:` is a word. */
export function convertLineToPlainText(line: string): string {
  if (SYNTAX_ONLY_LINE_PATTERN.test(line)) return '';
  const { todoMarker, headingMarker, content } = parseLine(line.replace(BLOCKQUOTE_PREFIX_PATTERN, ''));
  let text = (todoMarker + content).trim();
  if (headingMarker) text = text.replace(CLOSING_HASHES_PATTERN, '');
  else if (text.startsWith('|') && text.endsWith('|')) text = joinTableCells(text);
  return removeInlineMarks(text).trim();
}
