import type { ComponentProps, ReactNode } from 'react';

import { useDraftSession } from '@/hooks/editor/use-draft-session';
import { navigateBack } from '@/hooks/navigation';

import { NoteEditor } from './note-editor';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { QueryContent } from '../ui/query-content';
import { ScreenHeader } from '../ui/screen-header';

export function EditorSession(props: ComponentProps<typeof NoteEditor>): ReactNode {
  const session = useDraftSession(props.noteId, props.isNew);
  if (session.data?.noteExists) return <NoteEditor {...props} />;

  return (
    <>
      <ScreenHeader title="" hasBackButton />
      <QueryContent query={session} errorTitle="Couldn’t open this note.">
        {() => (
          <EmptyState
            icon="file"
            title="This note isn’t here."
            message="If you deleted it recently, you can restore it from Trash."
          >
            <Button label="Go back" onPress={navigateBack} />
          </EmptyState>
        )}
      </QueryContent>
    </>
  );
}
