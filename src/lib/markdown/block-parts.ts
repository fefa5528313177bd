import { chunk } from 'es-toolkit/array/chunk';
import type { Token } from 'markdown-it';

import type { BlockContent, TableColumn } from './preview-block';

interface BlockPart {
  /** The number of source lines between the start of the block and the start of this part. */
  lineOffset: number;
  content: BlockContent;
}

const MAX_LINES_PER_PART = 30;
const MAX_SEGMENT_LENGTH = 4000;
// A segment is extended to the next space, if there is one nearby.
const SEGMENT_PATTERN = new RegExp(String.raw`[^]{1,${MAX_SEGMENT_LENGTH}}\S{0,100}\s?`, 'gu');

function splitLongText(text: string): string[] {
  return text.length <= MAX_SEGMENT_LENGTH ? [text] : (text.match(SEGMENT_PATTERN) ?? []);
}

function splitLines(text: string, createContent: (segment: string) => BlockContent): BlockPart[] {
  return chunk(text.split('\n'), MAX_LINES_PER_PART).flatMap((lines, chunkIndex) =>
    splitLongText(lines.join('\n')).map((segment) => ({
      lineOffset: chunkIndex * MAX_LINES_PER_PART,
      content: createContent(segment),
    })),
  );
}

function getCellAlignment(cellToken: Token): TableColumn['alignment'] {
  const style = cellToken.attrGet('style');
  if (style === 'text-align:center') return 'center';
  return style === 'text-align:right' ? 'right' : 'left';
}

function splitTable(tokens: Token[], openTokenIndex: number): BlockPart[] {
  const alignments: TableColumn['alignment'][] = [];
  const allRows: string[][] = [];
  for (let index = openTokenIndex; tokens[index].type !== 'table_close'; index += 1) {
    const token = tokens[index];
    if (token.type === 'tr_open') allRows.push([]);
    if (token.type === 'th_open') alignments.push(getCellAlignment(token));
    if (token.type === 'inline') allRows[allRows.length - 1].push(token.content);
  }

  const [headerRow, ...bodyRows] = allRows;
  const columns = headerRow.map((header, columnIndex) => ({
    header,
    alignment: alignments[columnIndex],
    maxCellLength: allRows.reduce((length, row) => Math.max(length, row[columnIndex].length), 0),
  }));
  const rowChunks = bodyRows.length > 0 ? chunk(bodyRows, MAX_LINES_PER_PART) : [[]];
  return rowChunks.map((rows, chunkIndex) => ({
    lineOffset: chunkIndex * MAX_LINES_PER_PART,
    content: { type: 'table', columns, rows },
  }));
}

/** Returns the leaf block that starts at `tokenIndex` in parts of bounded size, or none for other tokens. */
export function readBlockParts(tokens: Token[], tokenIndex: number): BlockPart[] {
  const token = tokens[tokenIndex];
  switch (token.type) {
    case 'action':
      return [{ lineOffset: 0, content: { type: 'action', action: token.meta } }];
    case 'heading_open': {
      const level = Number(token.tag.slice(1));
      return [{ lineOffset: 0, content: { type: 'heading', level, source: tokens[tokenIndex + 1].content } }];
    }
    case 'hr':
      return [{ lineOffset: 0, content: { type: 'rule' } }];
    case 'paragraph_open':
      return splitLines(tokens[tokenIndex + 1].content, (source) => ({ type: 'paragraph', source }));
    case 'list_item_open': {
      const isEmptyItem = tokens[tokenIndex + 1].type === 'list_item_close';
      return isEmptyItem ? [{ lineOffset: 0, content: { type: 'paragraph', source: '' } }] : [];
    }
    case 'fence':
    case 'front_matter': {
      const isFrontMatter = token.type === 'front_matter';
      return splitLines(token.content.trimEnd(), (code) => ({ type: 'code', code, isFrontMatter }));
    }
    case 'table_open':
      return splitTable(tokens, tokenIndex);
    default:
      return [];
  }
}
