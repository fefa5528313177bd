import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useBottomMargin } from '@/hooks/use-bottom-margin';
import { useToast } from '@/hooks/use-toast';
import type { ExtractedAction } from '@/lib/actions/extract-actions';
import { findBlockIndex, parsePreview } from '@/lib/markdown/parse-preview';
import type { PreviewBlock } from '@/lib/markdown/preview-block';
import { useServices } from '@/store/services-context';

import { BlockCell } from './block-cell';
import { BlockRow } from './block-row';
import { PreviewContext } from './preview-context';
import { EmptyState } from '../ui/empty-state';
import { SHARED_LIST_PROPS } from '../ui/row-list';
import { ScrollGradient } from '../ui/scroll-gradient';

export interface PreviewHandle {
  /** The source line at the top, or `undefined` if the initial block is still there. */
  getScrolledLineIndex(): number | undefined;
}

interface Props {
  ref?: Ref<PreviewHandle>;
  body: string;
  initialLineIndex?: number;
  /** Without it, the checkboxes are read-only. */
  onToggleAction?: (action: ExtractedAction) => void;
}

export function MarkdownPreview({ ref, body, initialLineIndex = 0, onToggleAction }: Props): ReactNode {
  const { openUrl } = useServices();
  const { reportFailure } = useToast();
  const bottomMargin = useBottomMargin();
  const listRef = useRef<FlashListRef<PreviewBlock>>(null);
  const { blocks, references } = parsePreview(body);
  const [initialBlockIndex] = useState(() => findBlockIndex(blocks, initialLineIndex));

  useImperativeHandle(ref, () => ({
    getScrolledLineIndex: () => {
      const blockIndex = listRef.current?.getFirstVisibleIndex() ?? initialBlockIndex;
      return blockIndex === initialBlockIndex ? undefined : blocks[blockIndex]?.lineIndex;
    },
  }));

  function handleOpenUrl(url: string): void {
    void reportFailure(openUrl(url), 'No app on this phone can open that link.');
  }

  if (blocks.length === 0)
    return <EmptyState icon="eye" title="Nothing to preview." message="What you write will appear here." />;
  return (
    <View style={styles.container}>
      <PreviewContext value={{ references, onOpenUrl: handleOpenUrl, onToggleAction }}>
        <FlashList
          {...SHARED_LIST_PROPS}
          ref={listRef}
          data={blocks}
          // An index of 0 would scroll past the top padding.
          initialScrollIndex={initialBlockIndex > 0 ? initialBlockIndex : undefined}
          getItemType={(block) => block.content.type}
          CellRendererComponent={BlockCell}
          renderItem={({ item }) => <BlockRow block={item} />}
          contentContainerStyle={[styles.content, { paddingBottom: bottomMargin + SPACING.xxl }]}
        />
      </PreviewContext>
      <ScrollGradient edge="top" />
      <ScrollGradient edge="bottom" height={bottomMargin} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingTop: SPACING.sm },
});
