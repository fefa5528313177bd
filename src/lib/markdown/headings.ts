import { parseLine } from './line-syntax';

const ATX_HEADING_PATTERN = /^\s*#{1,6}\s+\S/;
const SETEXT_UNDERLINE_PATTERN = /^ {0,3}(?:=+|-{2,})\s*$/;

/** Whether `lines[lineIndex]` is the text of a heading, in either of Markdown's two forms. */
export function isHeadingLine(lines: string[], lineIndex: number): boolean {
  const line = lines[lineIndex];
  if (ATX_HEADING_PATTERN.test(line)) return true;
  if (!SETEXT_UNDERLINE_PATTERN.test(lines[lineIndex + 1] ?? '')) return false;
  return line !== '' && !line.startsWith('>') && parseLine(line).content === line;
}
