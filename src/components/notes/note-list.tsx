import type { ReactElement, ReactNode } from 'react';

import type { ListedNote } from '@/store/notes/note-queries';

import { NoteListItem } from './note-list-item';
import { SearchResultCount } from './search-result-count';
import { useNoteActions } from './use-note-actions';
import { EmptyState } from '../ui/empty-state';
import { RowList } from '../ui/row-list';
import { SectionLabel } from '../ui/section-label';

type NoteRow =
  | { type: 'note'; key: string; note: ListedNote }
  | { type: 'section'; key: string; title: string }
  | { type: 'resultCount'; key: string };

function createNoteRow(note: ListedNote): NoteRow {
  return { type: 'note', key: `note:${note.id}`, note };
}

function buildSection(title: string, notes: ListedNote[]): NoteRow[] {
  return notes.length === 0 ? [] : [{ type: 'section', key: title, title }, ...notes.map(createNoteRow)];
}

function buildRows(notes: ListedNote[], searchQuery: string): NoteRow[] {
  if (searchQuery !== '') return [{ type: 'resultCount', key: 'resultCount' }, ...notes.map(createNoteRow)];
  const pinnedNotes = notes.filter((note) => note.pinned);
  const otherNotes = notes.filter((note) => !note.pinned);
  return [...buildSection('Pinned', pinnedNotes), ...buildSection('Recent', otherNotes)];
}

interface Props {
  notes: ListedNote[];
  searchQuery: string;
  onEndReached: () => void;
}

export function NoteList({ notes, searchQuery, onEndReached }: Props): ReactNode {
  const { showNoteOptions } = useNoteActions();

  function renderRow(row: NoteRow): ReactElement {
    if (row.type === 'section') return <SectionLabel title={row.title} />;
    if (row.type === 'resultCount') return <SearchResultCount searchQuery={searchQuery} />;
    return <NoteListItem note={row.note} onShowOptions={showNoteOptions} />;
  }

  if (notes.length > 0) {
    return (
      <RowList
        contentKey={searchQuery}
        rows={buildRows(notes, searchQuery)}
        renderRow={renderRow}
        onEndReached={onEndReached}
      />
    );
  }
  return searchQuery === '' ? (
    <EmptyState icon="edit-3" title="No notes yet." message="Tap + to write your first note." />
  ) : (
    <EmptyState
      icon="search"
      title={`No notes match '${searchQuery}'.`}
      message="Try fewer or shorter words."
    />
  );
}
