import { notifyManager, QueryClient } from '@tanstack/react-query';
import { createContext } from 'react';

import type { NotesRepository } from '@/lib/database/notes-repository';
import { openRepository } from '@/lib/database/open-repository';
import type { AppServices } from '@/services/app-services';

import { createDraftStore, type DraftStore } from './drafts/draft-store';
import { createInboxCommands, type InboxCommands } from './inbox/inbox-commands';
import { createNoteCommands, type NoteCommands } from './notes/note-commands';
import { createTransferCommands, type TransferCommands } from './transfer/transfer-commands';
import { useRequiredContext } from './use-required-context';

// By default, observers are notified from a timer, which would show a toggle one frame late.
notifyManager.setScheduler((notifyObservers) => void Promise.resolve().then(notifyObservers));

/** Query hooks read through `repository`. Screens write through the commands. */
export interface AppStore {
  repository: NotesRepository;
  queryClient: QueryClient;
  drafts: DraftStore;
  noteCommands: NoteCommands;
  inboxCommands: InboxCommands;
  transferCommands: TransferCommands;
}

export async function openAppStore(services: AppServices): Promise<AppStore> {
  const repository = await openRepository(services);
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false, gcTime: Infinity },
    },
  });
  const drafts = createDraftStore(repository, {
    onSaved: () => void queryClient.invalidateQueries(),
    onAutosaveError: services.logError,
  });
  const dependencies = { repository, queryClient, drafts, services };

  return {
    repository,
    queryClient,
    drafts,
    noteCommands: createNoteCommands(dependencies),
    inboxCommands: createInboxCommands(dependencies),
    transferCommands: createTransferCommands(dependencies),
  };
}

export const AppStoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  return useRequiredContext(AppStoreContext, 'AppStoreContext');
}
