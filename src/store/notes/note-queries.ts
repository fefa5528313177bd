import type { NoteVersion } from '@/lib/database/notes/note-versions';
import { NOTE_PAGE_SIZE } from '@/lib/database/notes/read-notes';
import type { NoteSummary } from '@/lib/notes/note';
import type { SearchSnippet } from '@/lib/search/snippet';

import { useAppStore } from '../app-store';
import { QUERY_NAMES } from '../query-names';
import { usePagedQuery, useScreenQuery, type PagedQuery, type ScreenQuery } from '../screen-queries';

export interface ListedNote extends NoteSummary {
  snippet?: SearchSnippet;
}

/** Lists every note if `searchQuery` is empty. */
export function useNoteList(searchQuery: string): PagedQuery<ListedNote, string> {
  const { repository } = useAppStore();
  return usePagedQuery<ListedNote, string>({
    name: QUERY_NAMES.notes,
    request: searchQuery,
    pageSize: NOTE_PAGE_SIZE,
    loadItems: (after) =>
      searchQuery === '' ? repository.listNotes(after) : repository.search(searchQuery, after),
  });
}

export function useSearchResultCount(searchQuery: string): number | undefined {
  const { repository } = useAppStore();
  return useScreenQuery([QUERY_NAMES.searchResultCount, searchQuery], () =>
    repository.countSearchResults(searchQuery),
  ).data;
}

export function useTrashedNotes(): PagedQuery<NoteSummary, null> {
  const { repository } = useAppStore();
  return usePagedQuery<NoteSummary, null>({
    name: QUERY_NAMES.trash,
    request: null,
    pageSize: NOTE_PAGE_SIZE,
    loadItems: (after) => repository.listTrashedNotes(after),
  });
}

export function useNoteVersions(noteId: string): ScreenQuery<NoteVersion[]> {
  const { repository } = useAppStore();
  return useScreenQuery([QUERY_NAMES.versions, noteId], () => repository.listNoteVersions(noteId));
}

export function useNoteVersionBody(noteId: string, versionId: number): ScreenQuery<string | null> {
  const { repository } = useAppStore();
  return useScreenQuery([QUERY_NAMES.versionBody, noteId, versionId], () =>
    repository.findNoteVersionBody(noteId, versionId),
  );
}
