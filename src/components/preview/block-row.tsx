import { isEqual } from 'es-toolkit/predicate/isEqual';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@/constants/layout';
import type { BlockContainer, PreviewBlock } from '@/lib/markdown/preview-block';
import { isRightToLeft } from '@/lib/text/text-direction';

import { ACTION_TEXT_MARGIN } from './action-block';
import { BlockBody } from './block-body';
import { ContainerGutter } from './container-gutter';

/** Deeper levels would leave no room for text on a phone. */
const MAX_GUTTER_COUNT = 5;

function listGutters({ containers, content }: PreviewBlock): BlockContainer[] {
  const parent = containers.at(-1);
  const isBulletReplaced =
    content.type === 'action' && parent?.type === 'listItem' && parent.marker === 'bullet';
  const gutters = containers.slice(-MAX_GUTTER_COUNT);
  return isBulletReplaced ? gutters.slice(0, -1) : gutters;
}

function isRightToLeftBlock({ content }: PreviewBlock): boolean {
  if (content.type === 'action') return isRightToLeft(content.action.text);
  return 'source' in content && isRightToLeft(content.source);
}

interface Props {
  block: PreviewBlock;
}

/** Memoized on content, because each parse creates new blocks. */
export const BlockRow = memo(function BlockRow({ block }: Props): ReactNode {
  const textMarginTop = block.content.type === 'action' ? ACTION_TEXT_MARGIN : SPACING.xs;
  return (
    <View style={[styles.row, isRightToLeftBlock(block) && styles.reversedRow]}>
      {listGutters(block).map((container, index) => (
        <ContainerGutter key={index} container={container} textMarginTop={textMarginTop} />
      ))}
      <View style={styles.body}>
        <BlockBody block={block} />
      </View>
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SIZES.textMargin },
  reversedRow: { flexDirection: 'row-reverse' },
  body: { flex: 1 },
});
