import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

export default function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="compass"
        title="There’s nothing here."
        message="That link doesn’t lead anywhere in Jotick."
      >
        <Button label="Go to Notes" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
