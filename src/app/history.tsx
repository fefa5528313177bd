import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { VersionList } from '@/components/history/version-list';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useNoteVersions } from '@/store/notes/note-queries';

export default function HistoryScreen(): ReactNode {
  const { noteId = '' } = useLocalSearchParams<{ noteId?: string }>();
  const versionsQuery = useNoteVersions(noteId);
  return (
    <Screen>
      <ScreenHeader title="History" hasBackButton />
      <QueryContent query={versionsQuery} errorTitle="Couldn’t load the history.">
        {(versions) => <VersionList noteId={noteId} versions={versions} />}
      </QueryContent>
    </Screen>
  );
}
