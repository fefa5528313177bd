import { readBlockParts } from './block-parts';
import { parseBlockTokens } from './block-tokens';
import type { LinkReferences } from './inline-tokens';
import type { BlockContainer, PreviewBlock } from './preview-block';

interface PreviewDocument {
  blocks: PreviewBlock[];
  references?: LinkReferences;
}

/** Flattens a note to its leaf blocks, so that no list, quote or table has to be rendered whole. */
export function parsePreview(body: string): PreviewDocument {
  const { tokens, references } = parseBlockTokens(body);
  const blocks: PreviewBlock[] = [];
  const openLists: { nextMarker: 'bullet' | number }[] = [];
  let containers: BlockContainer[] = [];

  tokens.forEach((token, tokenIndex) => {
    switch (token.type) {
      case 'bullet_list_open':
        openLists.push({ nextMarker: 'bullet' });
        break;
      case 'ordered_list_open':
        openLists.push({ nextMarker: Number(token.attrGet('start') ?? 1) });
        break;
      case 'bullet_list_close':
      case 'ordered_list_close':
        openLists.pop();
        break;
      case 'list_item_open': {
        const list = openLists[openLists.length - 1];
        containers.push({ type: 'listItem', marker: list.nextMarker });
        if (list.nextMarker !== 'bullet') list.nextMarker += 1;
        break;
      }
      case 'blockquote_open':
        containers.push({ type: 'quote' });
        break;
      case 'list_item_close':
      case 'blockquote_close':
        containers.pop();
        break;
    }

    readBlockParts(tokens, tokenIndex).forEach(({ lineOffset, content }, partIndex, parts) => {
      blocks.push({
        lineIndex: (token.map?.[0] ?? 0) + lineOffset,
        containers,
        content,
        isFirstPart: partIndex === 0,
        isLastPart: partIndex === parts.length - 1,
      });
      // The following blocks of the same list item are indented, without its marker.
      containers = containers.map(({ type }) => ({ type }));
    });
  });

  return { blocks, references };
}

/** Returns the index of the block that contains the source line. */
export function findBlockIndex(blocks: PreviewBlock[], lineIndex: number): number {
  return Math.max(
    0,
    blocks.findLastIndex((block) => block.lineIndex <= lineIndex),
  );
}
