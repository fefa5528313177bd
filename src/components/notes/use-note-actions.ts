import { useToast } from '@/hooks/use-toast';
import { useToday } from '@/hooks/use-today';
import { formatListTime } from '@/lib/dates/date-labels';
import { formatOpenActionCount, type NoteSummary } from '@/lib/notes/note';
import { TRASH_RETENTION_DAYS } from '@/lib/notes/trash-retention';
import { useAppStore } from '@/store/app-store';

import { useDialogs } from '../overlays/use-dialogs';

interface NoteActions {
  togglePinned: (note: NoteSummary) => void;
  shareNote: (noteId: string) => void;
  /** Asks first. `onConfirmed` runs just before the note moves to Trash. */
  deleteNote: (note: NoteSummary, onConfirmed?: () => void) => Promise<void>;
  showNoteOptions: (note: NoteSummary) => void;
}

export function useNoteActions(): NoteActions {
  const { noteCommands } = useAppStore();
  const { showOptionSheet, requestConfirmation } = useDialogs();
  const { showToast, reportFailure } = useToast();
  const today = useToday();

  function togglePinned(note: NoteSummary): void {
    void reportFailure(noteCommands.setNotePinned(note.id, !note.pinned));
  }

  function shareNote(noteId: string): void {
    void reportFailure(noteCommands.shareNote(noteId), 'Couldn’t share this note.');
  }

  async function deleteNote(note: NoteSummary, onConfirmed?: () => void): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this note?',
      message: `“${note.title}” will stay in Trash for ${TRASH_RETENTION_DAYS} days.`,
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) return;
    onConfirmed?.();
    if (await reportFailure(noteCommands.trashNote(note.id))) {
      showToast({
        message: 'Moved to Trash',
        onUndo: () => void reportFailure(noteCommands.restoreNote(note.id)),
      });
    }
  }

  function showNoteOptions(note: NoteSummary): void {
    const editedLabel = `Edited ${formatListTime(note.updatedAt, today)}`;
    void showOptionSheet({
      title: note.title,
      subtitle: note.totalActionCount > 0 ? `${editedLabel} · ${formatOpenActionCount(note)}` : editedLabel,
      options: [
        {
          label: note.pinned ? 'Unpin' : 'Pin',
          icon: note.pinned ? 'pin-slash' : 'pin',
          onSelect: () => togglePinned(note),
        },
        { label: 'Share', icon: 'share', onSelect: () => shareNote(note.id) },
        { label: 'Delete', icon: 'trash-2', isDestructive: true, onSelect: () => deleteNote(note) },
      ],
    });
  }

  return { togglePinned, shareNote, deleteNote, showNoteOptions };
}
