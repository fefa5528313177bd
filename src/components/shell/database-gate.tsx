import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';

import { useAppFonts } from '@/hooks/use-app-fonts';
import { getUserMessage } from '@/lib/user-facing-error';
import { AppStoreContext } from '@/store/app-store';
import { useStoreConnection } from '@/store/use-store-connection';

import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';

const OPEN_FAILED_MESSAGE = 'Nothing was deleted. Check that your phone has free storage, then try again.';

/** Keeps the splash screen up until the fonts are loaded and the database has opened or failed to. */
export function DatabaseGate({ children }: PropsWithChildren): ReactNode {
  const areFontsReady = useAppFonts();
  const { connection, retryConnection } = useStoreConnection();
  const isReady = areFontsReady && connection.status !== 'opening';

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (connection.status === 'failed') {
    return (
      <Screen>
        <EmptyState
          isError
          icon="database"
          title="Couldn’t open your notes."
          message={getUserMessage(connection.error, OPEN_FAILED_MESSAGE)}
        >
          <Button label="Retry" onPress={retryConnection} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <AppStoreContext value={connection.store}>
      <QueryClientProvider client={connection.store.queryClient}>{children}</QueryClientProvider>
    </AppStoreContext>
  );
}
