import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, Dimensions, useColorScheme, type AppStateEvent, type AppStateStatus } from 'react-native';
import { create as createStoreHook } from 'zustand';

import type { NotesRepository } from '@/lib/database/notes-repository';
import type { AppServices } from '@/services/app-services';
import { systemDatePicker } from '@/services/expo/system-date-picker';
import { ServicesContext } from '@/store/services-context';
import { createTestRepository } from '@test/create-test-repository';
import { createTestDevice, createTestServices, type TestDevice } from '@test/create-test-services';
import { MINUTE_MS } from '@test/test-clock';

/** Each test gets a new phone, on Saturday 9 January 2027. */
export let device: TestDevice;
export let services: AppServices;
/** Arranges and inspects the app's database directly. */
export let repository: NotesRepository;

const appStateListeners = new Set<{ event: AppStateEvent; listener: (state: AppStateStatus) => void }>();

const useSystemColorScheme = createStoreHook<'light' | 'dark'>(() => 'light');

beforeEach(async () => {
  useSystemColorScheme.setState('light');
  jest.mocked(useColorScheme).mockImplementation(useSystemColorScheme);
  jest.useFakeTimers({ now: new Date(2027, 0, 9, 10) });
  setWindowSize({ width: 390 });
  jest.mocked(AppState.addEventListener).mockImplementation((event, listener) => {
    const entry = { event, listener };
    appStateListeners.add(entry);
    return { remove: () => appStateListeners.delete(entry) };
  });
  device = createTestDevice();
  services = { ...createTestServices(device), datePicker: systemDatePicker };
  repository = await createTestRepository(undefined, { database: device.database });
});

export function setWindowSize({ width, fontScale = 1 }: { width: number; fontScale?: number }) {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale } });
}

/** Advances the clock, then lets the queries and renders that this started finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let round = 0; round < 4; round += 1) await act(() => jest.advanceTimersByTimeAsync(1));
}

export async function launchApp(initialUrl = '/') {
  const launchServices = { ...services };
  renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={launchServices}>{children}</ServicesContext>,
  });
  await advanceTime();
}

/** Ends the app as a force-quit does, without letting it write anything more, and launches it again. */
export async function relaunchApp(initialUrl = '/') {
  device.onStatement = () => {
    throw new Error('the process has ended');
  };
  screen.unmount();
  await advanceTime();
  // A new clock has none of the old process's timers.
  jest.useFakeTimers({ now: Date.now() });
  device.onStatement = undefined;
  await launchApp(initialUrl);
}

export function setSystemColorScheme(colorScheme: 'light' | 'dark') {
  return act(async () => useSystemColorScheme.setState(colorScheme));
}

export async function emitAppStateEvent(event: AppStateEvent, state: AppStateStatus = 'active') {
  await act(async () => {
    for (const entry of [...appStateListeners]) if (entry.event === event) entry.listener(state);
  });
  await advanceTime();
}

/** Stores notes a minute apart, with the ids `note-1`, `note-2` and so on. */
export async function seedNotes(...bodies: string[]) {
  for (const [index, body] of bodies.entries()) {
    await repository.saveNote({ id: `note-${index + 1}`, body });
    jest.setSystemTime(Date.now() + MINUTE_MS);
  }
}

export async function launchEditor(body: string) {
  await seedNotes(body);
  await launchApp('/editor?noteId=note-1');
}

export async function launchInbox(...bodies: string[]) {
  await seedNotes(...bodies);
  await launchApp('/inbox');
}

export async function getStoredBody(noteId = 'note-1') {
  return (await repository.findNoteById(noteId))?.body;
}
