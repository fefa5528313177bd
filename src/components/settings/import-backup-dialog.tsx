import type { ReactNode } from 'react';

import { useToday } from '@/hooks/use-today';
import { formatBackupSummary, type Backup, type ImportMode } from '@/lib/backup/backup';
import { toCalendarDate } from '@/lib/dates/calendar-date';
import { formatShortDate } from '@/lib/dates/date-labels';
import { formatCount } from '@/lib/text/format-count';

import { Dialog } from '../overlays/dialog';
import { Button } from '../ui/button';

interface Props {
  backup: Backup;
  currentNoteCount: number;
  onClose: (mode?: ImportMode) => void;
}

export function ImportBackupDialog({ backup, currentNoteCount, onClose }: Props): ReactNode {
  const exportDate = formatShortDate(toCalendarDate(new Date(backup.exportedAt)), useToday());
  const currentNotes = currentNoteCount > 0 ? `${formatCount(currentNoteCount, 'note')}, ` : '';
  return (
    <Dialog
      title="Import this backup?"
      subtitle={formatBackupSummary(backup)}
      message={
        `Exported ${exportDate}. Merge keeps the newer copy of each note. ` +
        `Replace all first removes your ${currentNotes}quick to-dos, Trash and history.`
      }
      onDismiss={onClose}
      buttons={
        <>
          <Button label="Merge" onPress={() => onClose('merge')} />
          <Button label="Replace all" variant="destructive" onPress={() => onClose('replace')} />
          <Button label="Cancel" variant="plain" onPress={onClose} />
        </>
      }
    />
  );
}
