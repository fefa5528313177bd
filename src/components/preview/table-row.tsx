import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';
import type { TableColumn } from '@/lib/markdown/preview-block';

import { InlineMarkdown } from './inline-markdown';
import { AppText } from '../ui/app-text';

const AVERAGE_CHARACTER_WIDTH = 9;
const MAX_TEXT_WIDTH = 220;

/** Rows are laid out independently, so a column's width is estimated from its longest cell. */
function estimateColumnWidth({ maxCellLength }: TableColumn, fontScale: number): number {
  return Math.min((maxCellLength + 1) * AVERAGE_CHARACTER_WIDTH, MAX_TEXT_WIDTH) * fontScale + 2 * SPACING.md;
}

interface Props {
  columns: TableColumn[];
  /** Omitted for the header row. */
  cells?: string[];
}

export function TableRow({ columns, cells }: Props): ReactNode {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  return (
    <View
      style={[
        styles.row,
        cells ? [styles.bodyRow, { borderColor: palette.separator }] : { backgroundColor: palette.surface },
      ]}
    >
      {columns.map((column, columnIndex) => (
        <AppText
          key={columnIndex}
          variant={cells ? 'body' : 'button'}
          style={[
            styles.cell,
            { width: estimateColumnWidth(column, fontScale), textAlign: column.alignment },
          ]}
        >
          <InlineMarkdown source={cells ? cells[columnIndex] : column.header} />
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  bodyRow: { borderTopWidth: 1 },
  cell: { flexGrow: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
