import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { AppServices } from '@/services/app-services';
import { ServicesContext } from '@/store/services-context';

import { routeContext } from './route-context';

export function registerApp(services: AppServices): void {
  function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} />
      </ServicesContext>
    );
  }

  // DatabaseGate hides the splash screen.
  preventAutoHideAsync().catch(services.logError);
  registerRootComponent(App);
}
