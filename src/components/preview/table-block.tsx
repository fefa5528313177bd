import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';
import type { TableColumn } from '@/lib/markdown/preview-block';

import { TableRow } from './table-row';

interface Props {
  columns: TableColumn[];
  rows: string[][];
}

export function TableBlock({ columns, rows }: Props): ReactNode {
  const palette = usePalette();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.frame, { borderColor: palette.separator }]}
      contentContainerStyle={styles.content}
    >
      <View style={styles.content}>
        <TableRow columns={columns} />
        {rows.map((cells, rowIndex) => (
          <TableRow key={rowIndex} columns={columns} cells={cells} />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: {
    marginVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.segment,
    borderCurve: 'continuous',
  },
  content: { flexGrow: 1 },
});
