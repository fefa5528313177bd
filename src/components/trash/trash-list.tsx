import type { ReactElement, ReactNode } from 'react';

import { formatExcerpt, type NoteSummary } from '@/lib/notes/note';
import { countRemainingTrashDays, TRASH_RETENTION_DAYS } from '@/lib/notes/trash-retention';
import { formatCount } from '@/lib/text/format-count';
import { useServices } from '@/store/services-context';

import { useTrashActions } from './use-trash-actions';
import { EmptyState } from '../ui/empty-state';
import { HelpText } from '../ui/help-text';
import { RowList } from '../ui/row-list';
import { SummaryCard } from '../ui/summary-card';

const RETENTION_MESSAGE = `Deleted notes stay here for ${TRASH_RETENTION_DAYS} days.`;

interface Props {
  notes: NoteSummary[];
  onEndReached: () => void;
}

export function TrashList({ notes, onEndReached }: Props): ReactNode {
  const { getCurrentTime } = useServices();
  const { showTrashedNoteOptions } = useTrashActions();

  function renderRow({ note }: { note: NoteSummary }): ReactElement {
    const now = getCurrentTime().toISOString();
    const remainingTime = `${formatCount(countRemainingTrashDays(note.deletedAt ?? now, now), 'day')} left`;
    return (
      <SummaryCard
        aria-label={`${note.title}, ${remainingTime}`}
        title={note.title}
        caption={remainingTime}
        description={formatExcerpt(note)}
        onPress={() => showTrashedNoteOptions(note, remainingTime)}
      />
    );
  }

  if (notes.length === 0)
    return <EmptyState icon="trash-2" title="Trash is empty." message={RETENTION_MESSAGE} />;
  return (
    <RowList
      header={<HelpText>{RETENTION_MESSAGE}</HelpText>}
      rows={notes.map((note) => ({ key: note.id, note }))}
      renderRow={renderRow}
      onEndReached={onEndReached}
    />
  );
}
