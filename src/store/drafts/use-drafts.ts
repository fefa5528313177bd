import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAppStore } from '../app-store';
import type { Draft, DraftsById } from './draft-store';

/** Renders again only when this field changes, so a keystroke renders the input alone. */
export function useDraftField<Key extends keyof Draft>(noteId: string, key: Key): Draft[Key] | undefined {
  return useStore(useAppStore().drafts.state, (drafts) => drafts.get(noteId)?.[key]);
}

function selectFailedIds(drafts: DraftsById): string[] {
  return [...drafts].filter(([, draft]) => draft.status === 'failed').map(([noteId]) => noteId);
}

export function useFailedDraftIds(): string[] {
  return useStore(useAppStore().drafts.state, useShallow(selectFailedIds));
}
