import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { navigateBack } from '@/hooks/navigation';

import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';

/** Replaces a screen that threw while rendering. The drafts are outside it, and are still saved. */
export function RouteErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen>
      <EmptyState
        isError
        icon="alert-triangle"
        title="Couldn’t show this screen."
        message="Your notes are safe."
      >
        <Button label="Retry" onPress={retry} />
        <Button label="Go back" variant="plain" onPress={navigateBack} />
      </EmptyState>
    </Screen>
  );
}
