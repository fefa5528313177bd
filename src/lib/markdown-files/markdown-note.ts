import type { Timestamp } from '@/lib/dates/timestamp';
import { createFileStem } from '@/lib/files/file-name';
import { countFrontMatterLines } from '@/lib/markdown/front-matter';
import { isHeadingLine } from '@/lib/markdown/headings';
import { convertLineToPlainText } from '@/lib/markdown/plain-text';
import { summarizeBody } from '@/lib/notes/summarize-body';

export interface MarkdownNote {
  path: string;
  body: string;
  modifiedAt?: Timestamp;
}

export const NOTE_EXTENSION_PATTERN = /\.(?:md|markdown|txt)$/i;
// Bear exports a note with attachments as "Title.textbundle/text.md".
const TEXT_BUNDLE_SUFFIX_PATTERN = /\.textbundle\/text$/i;
const COPY_NUMBER_PATTERN = / \(\d+\)$/;
const MARKDOWN_PUNCTUATION_PATTERN = /[\\*_~`[\]<&#]/g;

export function getNoteName(path: string): string {
  const stemPath = path.replace(NOTE_EXTENSION_PATTERN, '').replace(TEXT_BUNDLE_SUFFIX_PATTERN, '');
  // macOS stores file names decomposed.
  return stemPath
    .slice(stemPath.lastIndexOf('/') + 1)
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();
}

function isNamedAfterFirstLine(name: string, text: string): boolean {
  const titleStem = createFileStem(summarizeBody(text).title);
  return [name, name.replace(COPY_NUMBER_PATTERN, '')].map(createFileStem).includes(titleStem);
}

function createHeading(name: string): string {
  const heading = `# ${name}`;
  return convertLineToPlainText(heading) === name
    ? heading
    : `# ${name.replace(MARKDOWN_PUNCTUATION_PATTERN, '\\$&')}`;
}

/** Other apps keep a note's title in its file name. Adds it as a heading unless the text already has it. */
export function addTitleHeading(text: string, name: string): string {
  const lines = text.split('\n');
  const frontMatterLineCount = countFrontMatterLines(lines);
  const firstLineIndex = lines.findIndex(
    (line, index) => index >= frontMatterLineCount && line.trim() !== '',
  );
  const hasLeadingHeading = firstLineIndex !== -1 && isHeadingLine(lines, firstLineIndex);
  if (hasLeadingHeading || isNamedAfterFirstLine(name, text)) return text;
  lines.splice(frontMatterLineCount, 0, createHeading(name), '');
  return lines.join('\n');
}
