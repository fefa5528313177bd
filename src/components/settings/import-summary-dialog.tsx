import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';
import { formatCount } from '@/lib/text/format-count';
import type { MarkdownImportSummary } from '@/store/transfer/transfer-commands';

import { Dialog } from '../overlays/dialog';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';

const FILES_PER_PAGE = 100;

interface Props {
  summary: MarkdownImportSummary;
  onClose: () => void;
}

export function ImportSummaryDialog({ summary: { importedCount, skippedFiles }, onClose }: Props): ReactNode {
  const palette = usePalette();
  const [visibleCount, setVisibleCount] = useState(FILES_PER_PAGE);
  const hasSkippedFiles = skippedFiles.length > 0;

  return (
    <Dialog
      title={importedCount > 0 ? `Imported ${formatCount(importedCount, 'note')}` : 'No notes imported'}
      message={
        hasSkippedFiles ? `Skipped ${formatCount(skippedFiles.length, 'file')}:` : 'No files were skipped.'
      }
      onDismiss={onClose}
      buttons={<Button label="Done" onPress={onClose} />}
    >
      {hasSkippedFiles && (
        <ScrollView
          nestedScrollEnabled
          showsVerticalScrollIndicator={false}
          style={[styles.list, { backgroundColor: palette.surface }]}
          contentContainerStyle={styles.listContent}
        >
          {skippedFiles.slice(0, visibleCount).map(({ path, reason }, index) => (
            <View key={index} accessible>
              <AppText variant="control">{path}</AppText>
              <AppText variant="secondary" color="textMuted">
                {reason}
              </AppText>
            </View>
          ))}
          {visibleCount < skippedFiles.length && (
            <Button
              label="Show more"
              variant="plain"
              onPress={() => setVisibleCount(visibleCount + FILES_PER_PAGE)}
            />
          )}
        </ScrollView>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: { maxHeight: 250, borderRadius: RADII.card, borderCurve: 'continuous' },
  listContent: { gap: SPACING.md, padding: SPACING.lg },
});
