import type { ReactElement, ReactNode } from 'react';

import { openNoteVersion } from '@/hooks/navigation';
import { useToday } from '@/hooks/use-today';
import type { NoteVersion } from '@/lib/database/notes/note-versions';
import { formatDateAndTime } from '@/lib/dates/date-labels';
import { formatCount } from '@/lib/text/format-count';

import { EmptyState } from '../ui/empty-state';
import { HelpText } from '../ui/help-text';
import { RowList } from '../ui/row-list';
import { SummaryCard } from '../ui/summary-card';

interface Props {
  noteId: string;
  versions: NoteVersion[];
}

export function VersionList({ noteId, versions }: Props): ReactNode {
  const today = useToday();

  function renderRow({ version }: { version: NoteVersion }): ReactElement {
    const time = formatDateAndTime(version.editedAt, today);
    const length = formatCount(version.characterCount, 'character');
    return (
      <SummaryCard
        aria-label={`${time}, ${version.title}, ${length}`}
        title={time}
        caption={length}
        description={version.title}
        onPress={() => openNoteVersion(noteId, version.id)}
      />
    );
  }

  if (versions.length === 0) {
    return (
      <EmptyState
        icon="clock"
        title="No earlier versions."
        message="When you come back and change this note, its previous text is kept here."
      />
    );
  }
  return (
    <RowList
      header={<HelpText>Tap a version to read or restore it.</HelpText>}
      rows={versions.map((version) => ({ key: String(version.id), version }))}
      renderRow={renderRow}
    />
  );
}
