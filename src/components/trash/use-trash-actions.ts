import { hideToast, useToast } from '@/hooks/use-toast';
import type { NoteSummary } from '@/lib/notes/note';
import { useAppStore } from '@/store/app-store';

import type { Confirmation } from '../overlays/confirmation-modal';
import { useDialogs } from '../overlays/use-dialogs';

interface TrashActions {
  showTrashedNoteOptions: (note: NoteSummary, remainingTime: string) => void;
  emptyTrash: () => void;
}

export function useTrashActions(): TrashActions {
  const { noteCommands } = useAppStore();
  const { showOptionSheet, requestConfirmation } = useDialogs();
  const { showToast, reportFailure } = useToast();

  async function restoreNote(note: NoteSummary): Promise<void> {
    if (await reportFailure(noteCommands.restoreNote(note.id)))
      showToast({ message: `Restored: ${note.title}` });
  }

  async function deletePermanently(
    confirmation: Confirmation,
    deleteNotes: () => Promise<void>,
  ): Promise<void> {
    if (!(await requestConfirmation(confirmation))) return;
    hideToast();
    await reportFailure(deleteNotes());
  }

  function deleteNote(note: NoteSummary): void {
    void deletePermanently(
      {
        title: 'Delete this note forever?',
        message: `“${note.title}” and its history will be deleted. This can’t be undone.`,
        confirmLabel: 'Delete forever',
      },
      () => noteCommands.deleteTrashedNote(note.id),
    );
  }

  function emptyTrash(): void {
    void deletePermanently(
      {
        title: 'Empty Trash?',
        message: 'Every note in Trash will be deleted, with its history. This can’t be undone.',
        confirmLabel: 'Empty trash',
      },
      noteCommands.emptyTrash,
    );
  }

  function showTrashedNoteOptions(note: NoteSummary, remainingTime: string): void {
    void showOptionSheet({
      title: note.title,
      subtitle: remainingTime,
      options: [
        { label: 'Restore', icon: 'rotate-ccw', onSelect: () => restoreNote(note) },
        { label: 'Delete forever', icon: 'trash-2', isDestructive: true, onSelect: () => deleteNote(note) },
      ],
    });
  }

  return { showTrashedNoteOptions, emptyTrash };
}
