import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useBackgroundListener } from '@/hooks/use-background-listener';
import { useStorageMaintenance } from '@/hooks/use-storage-maintenance';
import { useAppStore } from '@/store/app-store';

export function RootStack(): ReactNode {
  useBackgroundListener(useAppStore().drafts.flushDrafts);
  useStorageMaintenance();
  return <Stack screenOptions={{ headerShown: false }} />;
}
