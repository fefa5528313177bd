import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { VersionPreview } from '@/components/history/version-preview';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useNoteVersionBody } from '@/store/notes/note-queries';

export { RouteErrorScreen as ErrorBoundary } from '@/components/shell/route-error-screen';

export default function VersionScreen(): ReactNode {
  const parameters = useLocalSearchParams<{ noteId?: string; versionId?: string }>();
  const noteId = parameters.noteId ?? '';
  const versionId = Number(parameters.versionId);
  const bodyQuery = useNoteVersionBody(noteId, versionId);

  return (
    <Screen>
      <ScreenHeader title="Earlier version" hasBackButton />
      <QueryContent query={bodyQuery} errorTitle="Couldn’t load this version.">
        {(body) =>
          body === null ? (
            <EmptyState
              icon="clock"
              title="This version isn’t here."
              message="Go back to see the versions that are still kept."
            />
          ) : (
            <VersionPreview noteId={noteId} versionId={versionId} body={body} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
