import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { useDraftField } from '@/store/drafts/use-drafts';

/** Adds the id of a new note to its route once it is stored, so that remounting the route reopens that note. */
export function useNoteIdParameter(newNoteId: string): void {
  const navigation = useNavigation<{ setParams(parameters: { noteId: string }): void }>();
  const isStored = Boolean(useDraftField(newNoteId, 'storedNote'));

  useEffect(() => {
    if (isStored) navigation.setParams({ noteId: newNoteId });
  }, [navigation, newNoteId, isStored]);
}
