import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { navigateBack, openNoteHistory } from '@/hooks/navigation';
import { usePalette } from '@/hooks/use-palette';
import { useAppStore } from '@/store/app-store';
import { useDraftField } from '@/store/drafts/use-drafts';

import { useNoteActions } from '../notes/use-note-actions';
import { useDialogs } from '../overlays/use-dialogs';
import { BackButton } from '../ui/back-button';
import { IconButton } from '../ui/icon-button';

type Props = PropsWithChildren<{ noteId: string }>;

export function EditorHeader({ noteId, children }: Props): ReactNode {
  const palette = usePalette();
  const { drafts } = useAppStore();
  const { showOptionSheet } = useDialogs();
  const { togglePinned, deleteNote, shareNote } = useNoteActions();
  const note = useDraftField(noteId, 'storedNote');
  const hasUnsavedText = useDraftField(noteId, 'status') === 'failed';

  function showMenu(): void {
    void drafts.flushDrafts();
    void showOptionSheet({
      options: [
        { label: 'Share', icon: 'share', onSelect: () => shareNote(noteId) },
        { label: 'History', icon: 'clock', onSelect: () => openNoteHistory(noteId) },
      ],
    });
  }

  return (
    <View style={styles.header}>
      <BackButton />
      {children}
      <View style={[styles.actions, { backgroundColor: palette.surface }]}>
        <IconButton
          icon="pin"
          iconColor={note?.pinned ? 'primary' : 'textPrimary'}
          color={note?.pinned ? 'primaryContainer' : undefined}
          label={note?.pinned ? 'Unpin note' : 'Pin note'}
          disabled={!note}
          onPress={() => note && togglePinned(note)}
        />
        <IconButton
          icon="trash-2"
          label="Delete note"
          disabled={!note}
          onPress={() => note && deleteNote(note, navigateBack)}
        />
        <IconButton
          icon="more-horizontal"
          label="Note menu"
          disabled={!note && !hasUnsavedText}
          onPress={showMenu}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  actions: { flexDirection: 'row', marginLeft: 'auto', borderRadius: RADII.card, borderCurve: 'continuous' },
});
