import { useEffect, useState } from 'react';

import type { AppServices } from '@/services/app-services';

import { openAppStore, type AppStore } from './app-store';
import { useServices } from './services-context';

type StoreConnection =
  { status: 'opening' } | { status: 'open'; store: AppStore } | { status: 'failed'; error: unknown };

// Android remounts the app when it recreates the activity. The connection and unsaved drafts must outlive that.
const storesByServices = new WeakMap<AppServices, Promise<AppStore>>();

async function connectStore(services: AppServices): Promise<StoreConnection> {
  const pendingStore = storesByServices.get(services) ?? openAppStore(services);
  storesByServices.set(services, pendingStore);
  try {
    return { status: 'open', store: await pendingStore };
  } catch (error) {
    storesByServices.delete(services);
    services.logError(error);
    return { status: 'failed', error };
  }
}

export function useStoreConnection(): { connection: StoreConnection; retryConnection: () => void } {
  const services = useServices();
  const [connection, setConnection] = useState<StoreConnection>({ status: 'opening' });

  useEffect(() => {
    void connectStore(services).then(setConnection);
  }, [services]);

  return { connection, retryConnection: () => void connectStore(services).then(setConnection) };
}
