import { memo, type ReactNode } from 'react';

import { openNote } from '@/hooks/navigation';
import { useToday } from '@/hooks/use-today';
import { formatListTime } from '@/lib/dates/date-labels';
import { formatExcerpt, formatOpenActionCount, type NoteSummary } from '@/lib/notes/note';
import type { ListedNote } from '@/store/notes/note-queries';

import { ActionCountBadge } from './action-count-badge';
import { HighlightedText } from './highlighted-text';
import { Icon } from '../ui/icon';
import { SummaryCard } from '../ui/summary-card';

interface Props {
  note: ListedNote;
  onShowOptions: (note: NoteSummary) => void;
}

export const NoteListItem = memo(function NoteListItem({ note, onShowOptions }: Props): ReactNode {
  const { snippet } = note;
  const time = formatListTime(note.updatedAt, useToday());
  const hasActions = note.totalActionCount > 0;
  const passage = snippet?.passageSegments.map((segment) => segment.text).join('');
  const labelParts = [
    note.title,
    note.pinned && 'pinned',
    passage ?? note.excerpt,
    time,
    hasActions && formatOpenActionCount(note),
  ];

  return (
    <SummaryCard
      aria-label={labelParts.filter(Boolean).join(', ')}
      titleIcon={note.pinned && <Icon name="pin" size="small" color="primary" />}
      title={snippet ? <HighlightedText segments={snippet.titleSegments} /> : note.title}
      caption={time}
      description={
        snippet && passage ? <HighlightedText segments={snippet.passageSegments} /> : formatExcerpt(note)
      }
      badge={
        hasActions && <ActionCountBadge openCount={note.openActionCount} totalCount={note.totalActionCount} />
      }
      gestureActions={[{ name: 'longpress', label: 'Show options', onActivate: () => onShowOptions(note) }]}
      onPress={() => openNote(note.id, snippet?.lineIndex)}
    />
  );
});
