import { debounce } from 'es-toolkit/function/debounce';
import { useEffect, useState } from 'react';

import { useAppStore } from '@/store/app-store';

const PREVIEW_DEBOUNCE_MS = 150;

/** The draft's text, debounced by `PREVIEW_DEBOUNCE_MS`. `refreshBody` updates it immediately. */
export function usePreviewBody(noteId: string): { body: string; refreshBody: () => void } {
  const { drafts } = useAppStore();
  const [body, setBody] = useState(() => drafts.getDraftBody(noteId));

  useEffect(() => {
    const scheduleRefresh = debounce(() => setBody(drafts.getDraftBody(noteId)), PREVIEW_DEBOUNCE_MS);
    const unsubscribe = drafts.state.subscribe(scheduleRefresh);
    return () => {
      unsubscribe();
      scheduleRefresh.cancel();
    };
  }, [drafts, noteId]);

  return { body, refreshBody: () => setBody(drafts.getDraftBody(noteId)) };
}
