import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';
import { INBOX_FILTERS, type InboxFilter } from '@/lib/preferences';
import { formatNumber } from '@/lib/text/format-count';
import { useInboxCounts } from '@/store/inbox/inbox-queries';

import { AppPressable } from '../ui/app-pressable';
import { AppText } from '../ui/app-text';

const FILTER_LABELS: Record<InboxFilter, string> = { all: 'All', active: 'Active', done: 'Done' };

interface Props {
  selectedFilter: InboxFilter;
  onSelect: (filter: InboxFilter) => void;
}

export function FilterChips({ selectedFilter, onSelect }: Props): ReactNode {
  const palette = usePalette();
  const counts = useInboxCounts();
  const selectedColors = { backgroundColor: palette.primaryContainer, borderColor: palette.primary };

  return (
    <View role="radiogroup" aria-label="Filter">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {INBOX_FILTERS.map((filter) => {
          const isSelected = filter === selectedFilter;
          const color = isSelected ? 'primary' : 'textMuted';
          const label = FILTER_LABELS[filter];
          const count = counts?.[filter] ?? 0;
          return (
            <AppPressable
              key={filter}
              role="radio"
              aria-label={count > 0 ? `${label}, ${count}` : label}
              aria-checked={isSelected}
              style={styles.target}
              onPress={() => onSelect(filter)}
            >
              <View style={[styles.chip, isSelected ? selectedColors : { borderColor: palette.separator }]}>
                <AppText variant="control" color={color}>
                  {label}
                </AppText>
                {count > 0 && (
                  <AppText variant="secondary" color={color}>
                    {formatNumber(count)}
                  </AppText>
                )}
              </View>
            </AppPressable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  target: { justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 34,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.chip,
    borderCurve: 'continuous',
  },
});
