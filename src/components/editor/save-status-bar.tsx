import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@/constants/layout';
import { formatOpenActionCount } from '@/lib/notes/note';
import type { SaveStatus } from '@/store/drafts/draft-store';
import { useDraftField } from '@/store/drafts/use-drafts';

import { AppText } from '../ui/app-text';
import { IconLabel } from '../ui/icon-label';

const STATUS_LABELS: Record<SaveStatus | 'untouched', ComponentProps<typeof IconLabel>> = {
  untouched: { icon: 'edit-3', text: 'New note' },
  saving: { icon: 'loader', text: 'Saving…' },
  saved: { icon: 'check', text: 'Saved' },
  failed: { icon: 'alert-circle', text: 'Not saved — retrying', color: 'danger' },
};

interface Props {
  noteId: string;
}

export function SaveStatusBar({ noteId }: Props): ReactNode {
  const status = useDraftField(noteId, 'status') ?? 'saved';
  const note = useDraftField(noteId, 'storedNote');

  useEffect(() => {
    if (status === 'failed') AccessibilityInfo.announceForAccessibility(STATUS_LABELS.failed.text);
  }, [status]);

  return (
    <View style={styles.bar}>
      <IconLabel {...STATUS_LABELS[!note && status === 'saved' ? 'untouched' : status]} />
      {note && note.totalActionCount > 0 && (
        <AppText variant="caption" color="textMuted">
          {formatOpenActionCount(note)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: SIZES.textMargin,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
});
