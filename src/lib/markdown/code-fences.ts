import { countColumns, LIST_MARKER } from './line-syntax';

const LIST_ITEM_PATTERN = new RegExp(String.raw`^\s*${LIST_MARKER}`);
const UNINDENTED_LINE_PATTERN = /^\S/;
const FENCE_PATTERN = new RegExp(`^([ \\t]*(?:${LIST_MARKER}){0,8})(\`{3,}|~{3,})`);
const MAX_FENCE_INDENTATION = 3;

interface OpenFence {
  delimiter: string;
  maxClosingColumn: number;
}

function parseOpeningFence(line: string, isInsideList: boolean): OpenFence | undefined {
  const match = FENCE_PATTERN.exec(line);
  if (!match) return undefined;
  const [opening, prefix, delimiter] = match;
  const column = countColumns(prefix);
  const isInlineCode = delimiter.startsWith('`') && line.includes('`', opening.length);
  if (isInlineCode || (!isInsideList && column > MAX_FENCE_INDENTATION)) return undefined;
  return { delimiter, maxClosingColumn: (isInsideList ? column : 0) + MAX_FENCE_INDENTATION };
}

function isClosingFence(line: string, fence: OpenFence): boolean {
  const match = FENCE_PATTERN.exec(line);
  if (!match) return false;
  const [, prefix, delimiter] = match;
  return (
    line.trim() === delimiter &&
    delimiter.startsWith(fence.delimiter) &&
    countColumns(prefix) <= fence.maxClosingColumn
  );
}

/** Splits `body` into lines. Each line of a fenced code block is returned empty, so indexes are preserved. */
export function splitLinesWithoutCode(body: string): string[] {
  let openFence: OpenFence | undefined;
  let isInsideList = false;

  return body.split('\n').map((line) => {
    if (openFence) {
      if (isClosingFence(line, openFence)) openFence = undefined;
      return '';
    }
    isInsideList = LIST_ITEM_PATTERN.test(line) || (isInsideList && !UNINDENTED_LINE_PATTERN.test(line));
    openFence = parseOpeningFence(line, isInsideList);
    return openFence ? '' : line;
  });
}
