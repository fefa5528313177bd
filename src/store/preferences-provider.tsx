import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { DEFAULT_PREFERENCES, INBOX_FILTERS, THEME_PREFERENCES, type Preferences } from '@/lib/preferences';
import type { AppServices } from '@/services/app-services';

import { useServices } from './services-context';
import { useRequiredContext } from './use-required-context';

interface PreferencesState {
  preferences: Preferences;
  /** Applies the value at once. If it cannot be stored, rejects and returns to the stored value. */
  setPreference: <Key extends keyof Preferences>(key: Key, value: Preferences[Key]) => Promise<void>;
}

const PreferencesContext = createContext<PreferencesState | null>(null);

async function readPreferences({ keyValueStorage, logError }: AppServices): Promise<Preferences> {
  try {
    const [theme, inboxFilter] = await Promise.all([
      keyValueStorage.getItem('theme'),
      keyValueStorage.getItem('inboxFilter'),
    ]);
    return {
      theme: THEME_PREFERENCES.find((value) => value === theme) ?? DEFAULT_PREFERENCES.theme,
      inboxFilter: INBOX_FILTERS.find((value) => value === inboxFilter) ?? DEFAULT_PREFERENCES.inboxFilter,
    };
  } catch (error) {
    logError(error);
    return DEFAULT_PREFERENCES;
  }
}

/** Renders nothing until the preferences are read, so the first frame has the right theme. */
export function PreferencesProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [preferences, setPreferences] = useState<Preferences | null>(null);

  useEffect(() => {
    void readPreferences(services).then(setPreferences);
  }, [services]);

  async function setPreference<Key extends keyof Preferences>(
    key: Key,
    value: Preferences[Key],
  ): Promise<void> {
    setPreferences((current) => current && { ...current, [key]: value });
    await services.keyValueStorage.setItem(key, value).catch(async (error: unknown) => {
      setPreferences(await readPreferences(services));
      throw error;
    });
  }

  return (
    preferences && <PreferencesContext value={{ preferences, setPreference }}>{children}</PreferencesContext>
  );
}

export function usePreferences(): PreferencesState {
  return useRequiredContext(PreferencesContext, 'PreferencesContext');
}
