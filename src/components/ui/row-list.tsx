import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { LayoutAnimationConfig } from 'react-native-reanimated';

import { SIZES, SPACING } from '@/constants/layout';
import { useBottomMargin } from '@/hooks/use-bottom-margin';
import { useKeyboardShownListener } from '@/hooks/use-keyboard-shown-listener';

import { ListCell, ListRowsContext } from './list-cell';
import { ScrollGradient } from './scroll-gradient';

const LAYOUT_SETTLE_MS = 50;

export const SHARED_LIST_PROPS = {
  // By default FlashList keeps the visible row anchored, which hides a row that is inserted at the top.
  maintainVisibleContentPosition: { disabled: true },
  keyboardDismissMode: Platform.OS === 'android' ? 'on-drag' : 'interactive',
  keyboardShouldPersistTaps: 'handled',
  showsVerticalScrollIndicator: false,
} as const;

interface ListRow {
  key: string;
  type?: string;
}

interface Props<Row> {
  /** The list returns to its top when this changes. */
  contentKey?: string;
  /** The row to keep above the keyboard. */
  editingRowKey?: string;
  rows: Row[];
  renderRow: (row: Row) => ReactElement;
  header?: ReactElement;
  onEndReached?: () => void;
}

/** The virtualized list of every screen, with edge fades, row transitions and room for the floating bars. */
export function RowList<Row extends ListRow>(props: Props<Row>): ReactNode {
  const { contentKey, editingRowKey, rows, renderRow, header, onEndReached } = props;
  const bottomInset = useBottomMargin() + SIZES.tabBar + SPACING.xxl;
  const listRef = useRef<FlashListRef<Row>>(null);
  const settledRowsRef = useRef(rows);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [contentKey]);

  useKeyboardShownListener(() => {
    const index = rows.findIndex((row) => row.key === editingRowKey);
    if (index !== -1) void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
  });

  useEffect(() => {
    const timer = setTimeout(() => {
      settledRowsRef.current = rows;
    }, LAYOUT_SETTLE_MS);
    return () => clearTimeout(timer);
  }, [rows]);

  return (
    <LayoutAnimationConfig skipExiting>
      <View collapsable={false} style={styles.container}>
        <ListRowsContext value={{ rows, settledRowsRef }}>
          <FlashList
            {...SHARED_LIST_PROPS}
            ref={listRef}
            data={rows}
            keyExtractor={(row) => row.key}
            getItemType={(row) => row.type}
            renderItem={({ item }) => renderRow(item)}
            CellRendererComponent={ListCell}
            ListHeaderComponent={header}
            onEndReached={onEndReached}
            onEndReachedThreshold={1}
            contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
          />
        </ListRowsContext>
        <ScrollGradient edge="top" />
        <ScrollGradient edge="bottom" height={bottomInset} />
      </View>
    </LayoutAnimationConfig>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
