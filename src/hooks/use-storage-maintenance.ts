import { useEffect } from 'react';

import { useAppStore } from '@/store/app-store';
import { useServices } from '@/store/services-context';
import { deleteExpiredSafetyCopies } from '@/store/transfer/safety-copies';

import { useToday } from './use-today';

/** Deletes expired data at launch and on each new day. A failure only postpones the deletion. */
export function useStorageMaintenance(): void {
  const services = useServices();
  const { noteCommands } = useAppStore();
  const today = useToday();

  useEffect(() => {
    services.files.deleteSharedFiles().catch(services.logError);
  }, [services]);

  useEffect(() => {
    noteCommands.purgeExpiredNotes().catch(services.logError);
    deleteExpiredSafetyCopies(services).catch(services.logError);
  }, [services, noteCommands, today]);
}
