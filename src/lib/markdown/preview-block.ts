import type { ExtractedAction } from '@/lib/actions/extract-actions';

export interface TableColumn {
  header: string;
  alignment: 'left' | 'center' | 'right';
  /** The length of the longest cell in the whole table, so that all parts of a long table align. */
  maxCellLength: number;
}

/** Inline text stays Markdown source here; it is parsed when the block becomes visible. */
export type BlockContent =
  | { type: 'paragraph'; source: string }
  | { type: 'heading'; level: number; source: string }
  | { type: 'action'; action: ExtractedAction }
  | { type: 'code'; code: string; isFrontMatter: boolean }
  | { type: 'table'; columns: TableColumn[]; rows: string[][] }
  | { type: 'rule' };

/** An ancestor of a block. Only the first block of a list item has a `marker`. */
export type BlockContainer = { type: 'quote' } | { type: 'listItem'; marker?: 'bullet' | number };

/** One row of the virtualized Preview: a leaf block, or one part of a long one. */
export interface PreviewBlock {
  lineIndex: number;
  containers: BlockContainer[];
  content: BlockContent;
  isFirstPart: boolean;
  isLastPart: boolean;
}
