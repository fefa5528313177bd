import { useEffect, useState } from 'react';

import { useAppStore } from '@/store/app-store';
import { useDraftField } from '@/store/drafts/use-drafts';
import type { ScreenQuery } from '@/store/screen-queries';
import { useServices } from '@/store/services-context';

/** Keeps the note's draft open while mounted, and saves it on unmount. */
export function useDraftSession(noteId: string, isNew: boolean): ScreenQuery<{ noteExists: boolean }> {
  const { drafts } = useAppStore();
  const { logError } = useServices();
  const noteExists = useDraftField(noteId, 'storedNote') !== undefined;
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    drafts.openDraft(noteId, { isNew }).then(
      () => setStatus('loaded'),
      (error: unknown) => {
        logError(error);
        setStatus('failed');
      },
    );
    return () => void drafts.closeDraft(noteId);
  }, [drafts, logError, noteId, isNew, attemptCount]);

  return {
    data: status === 'loaded' ? { noteExists } : undefined,
    isError: status === 'failed',
    refetchData: () => setAttemptCount(attemptCount + 1),
  };
}
