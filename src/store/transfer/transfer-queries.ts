import type { Timestamp } from '@/lib/dates/timestamp';

import { useAppStore } from '../app-store';
import { QUERY_NAMES } from '../query-names';
import { useScreenQuery, type ScreenQuery } from '../screen-queries';
import { useServices } from '../services-context';
import { listSafetyCopies, type SafetyCopy } from './safety-copies';

export function useSafetyCopies(): ScreenQuery<SafetyCopy[]> {
  const services = useServices();
  return useScreenQuery([QUERY_NAMES.safetyCopies], () => listSafetyCopies(services));
}

export function useLastDirectoryBackupTime(): ScreenQuery<Timestamp | null> {
  const { repository } = useAppStore();
  return useScreenQuery([QUERY_NAMES.lastDirectoryBackup], () => repository.getLastDirectoryBackupTime());
}
