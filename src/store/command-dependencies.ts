import type { QueryClient } from '@tanstack/react-query';

import type { NotesRepository } from '@/lib/database/notes-repository';
import type { AppServices } from '@/services/app-services';

import type { DraftStore } from './drafts/draft-store';

export interface CommandDependencies {
  repository: NotesRepository;
  queryClient: QueryClient;
  drafts: DraftStore;
  services: AppServices;
}
