import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { openNote } from '@/hooks/navigation';
import { usePalette } from '@/hooks/use-palette';
import { summarizeBody } from '@/lib/notes/summarize-body';
import { useDraftField } from '@/store/drafts/use-drafts';

import { useNoteActions } from './use-note-actions';
import { AppPressable } from '../ui/app-pressable';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';

interface Props {
  noteId: string;
}

export function UnsavedNoteBanner({ noteId }: Props): ReactNode {
  const palette = usePalette();
  const { shareNote } = useNoteActions();
  const { title } = summarizeBody(useDraftField(noteId, 'body') ?? '');

  return (
    <View style={[styles.banner, { backgroundColor: palette.dangerContainer }]}>
      <AppPressable
        aria-label={`Not saved: ${title}`}
        style={styles.summary}
        onPress={() => openNote(noteId)}
      >
        <Icon name="alert-circle" color="danger" />
        <View style={styles.text}>
          <AppText variant="button" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption" color="danger">
            Not saved — retrying
          </AppText>
        </View>
      </AppPressable>
      <IconButton
        icon="share"
        iconColor="danger"
        label="Share unsaved text"
        onPress={() => shareNote(noteId)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: SPACING.sm,
    marginHorizontal: SPACING.lg,
    padding: SPACING.sm,
    borderRadius: RADII.card,
    borderCurve: 'continuous',
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingLeft: SPACING.sm },
  text: { flex: 1 },
});
