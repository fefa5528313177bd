import {
  DarkTheme,
  DefaultTheme,
  ThemeProvider as NavigationThemeProvider,
} from 'expo-router/react-navigation';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { PALETTES } from '@/constants/colors';
import { ColorSchemeContext } from '@/hooks/use-palette';
import { usePreferences } from '@/store/preferences-provider';
import { useServices } from '@/store/services-context';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { setSystemTheme, logError } = useServices();
  const { theme } = usePreferences().preferences;
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemColorScheme : theme;
  const { background } = PALETTES[colorScheme];
  const navigationTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;

  // This also runs on mount, because Android resets the override whenever it creates the activity.
  useEffect(() => {
    setSystemTheme(theme);
  }, [setSystemTheme, theme]);

  useEffect(() => {
    setBackgroundColorAsync(background).catch(logError);
  }, [background, logError]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <NavigationThemeProvider
        value={{ ...navigationTheme, colors: { ...navigationTheme.colors, background } }}
      >
        {children}
      </NavigationThemeProvider>
    </ColorSchemeContext>
  );
}
