import { countFrontMatterLines } from '@/lib/markdown/front-matter';
import { convertLineToPlainText } from '@/lib/markdown/plain-text';
import { truncateText } from '@/lib/text/stored-text';

const UNTITLED = 'Untitled';
const MAX_LABEL_LENGTH = 120;
// Bounds the parsing work, and leaves room for link targets, which are not part of the label.
const MAX_LABEL_SOURCE_LENGTH = 2000;
const UNSPACED_HEADING_MARKER_PATTERN = /^#+(?=[^\s#])/;

interface BodySummary {
  title: string;
  excerpt: string;
  /** -1 if the body has no text. */
  titleLineIndex: number;
}

/** The plain text of a line, short enough for a title, an excerpt or a heading in a source label. */
export function createLineLabel(line: string): string {
  const source = truncateText(line.trimStart(), MAX_LABEL_SOURCE_LENGTH);
  const plainText = convertLineToPlainText(source.replace(UNSPACED_HEADING_MARKER_PATTERN, ''));
  return truncateText(plainText, MAX_LABEL_LENGTH).trimEnd();
}

function findLabel(lines: string[], startIndex: number): { text: string; lineIndex: number } | undefined {
  for (let lineIndex = startIndex; lineIndex < lines.length; lineIndex += 1) {
    const text = createLineLabel(lines[lineIndex]);
    if (text !== '') return { text, lineIndex };
  }
  return undefined;
}

export function summarizeBody(body: string): BodySummary {
  const lines = body.split('\n');
  const title = findLabel(lines, countFrontMatterLines(lines));
  if (!title) return { title: UNTITLED, excerpt: '', titleLineIndex: -1 };
  const excerpt = findLabel(lines, title.lineIndex + 1);
  return { title: title.text, excerpt: excerpt?.text ?? '', titleLineIndex: title.lineIndex };
}
