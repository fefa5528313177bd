import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { NoteList } from '@/components/notes/note-list';
import { SearchField } from '@/components/notes/search-field';
import { UnsavedNoteBanner } from '@/components/notes/unsaved-note-banner';
import { MenuButton } from '@/components/shell/menu-button';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { openTrash } from '@/hooks/navigation';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useFailedDraftIds } from '@/store/drafts/use-drafts';
import { useNoteList } from '@/store/notes/note-queries';

const SEARCH_DEBOUNCE_MS = 150;

export default function NotesScreen(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const notesQuery = useNoteList(useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS));
  const failedDraftIds = useFailedDraftIds();
  const isFocused = useIsFocused();

  return (
    <Screen>
      <ScreenHeader title="Notes">
        <MenuButton label="Notes menu" options={[{ label: 'Trash', icon: 'trash-2', onSelect: openTrash }]} />
      </ScreenHeader>
      <SearchField value={searchText} onChangeText={setSearchText} />
      {isFocused && failedDraftIds.map((noteId) => <UnsavedNoteBanner key={noteId} noteId={noteId} />)}
      <QueryContent query={notesQuery} errorTitle="Couldn’t load your notes.">
        {({ items, request }) => (
          <NoteList notes={items} searchQuery={request} onEndReached={notesQuery.loadNextPage} />
        )}
      </QueryContent>
    </Screen>
  );
}
