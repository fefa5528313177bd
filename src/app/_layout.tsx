import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { OverlayProvider } from '@/components/overlays/overlay-provider';
import { DatabaseGate } from '@/components/shell/database-gate';
import { RootStack } from '@/components/shell/root-stack';
import { ThemeProvider } from '@/components/shell/theme-provider';
import { TodayProvider } from '@/components/shell/today-provider';
import { PreferencesProvider } from '@/store/preferences-provider';

/** Puts the tabs under a screen that a deep link opens, so that Back has somewhere to go. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <PreferencesProvider>
          <ThemeProvider>
            <TodayProvider>
              <DatabaseGate>
                <OverlayProvider>
                  <RootStack />
                </OverlayProvider>
              </DatabaseGate>
            </TodayProvider>
          </ThemeProvider>
        </PreferencesProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
