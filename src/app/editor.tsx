import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { EditorSession } from '@/components/editor/editor-session';
import { Screen } from '@/components/ui/screen';
import { useNoteIdParameter } from '@/hooks/editor/use-note-id-parameter';
import { useServices } from '@/store/services-context';

export { RouteErrorScreen as ErrorBoundary } from '@/components/shell/route-error-screen';

/** Without `noteId`, the editor starts a new note. `line` is a zero-based line index. */
export default function EditorScreen(): ReactNode {
  const [newNoteId] = useState(useServices().createId);
  const { noteId = newNoteId, line } = useLocalSearchParams<{ noteId?: string; line?: string }>();
  const targetLineIndex = line !== undefined && /^\d+$/.test(line) ? Number(line) : undefined;
  useNoteIdParameter(newNoteId);

  return (
    <Screen isFullWidth>
      <EditorSession
        key={noteId}
        noteId={noteId}
        isNew={noteId === newNoteId}
        targetLineIndex={targetLineIndex}
      />
    </Screen>
  );
}
