import { render, screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { AppRegistry } from 'react-native';

import { createSqliteConnection } from '../sqlite-connection';
import { advanceTime, device, launchApp, seedNotes, services } from './support/app-harness';
import { getNoteInput, listNoteTitles, pressButtons } from './support/user-actions';

jest.mock('expo-sqlite', () => ({ defaultDatabaseDirectory: '/SQLite', openDatabaseAsync: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(async () => true), hide: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// `require.context` is a feature of Metro.
jest.mock('@/route-context', () => ({
  routeContext: jest.requireActual('expo-router/testing-library').getMockContext('./src/app'),
}));

function failStatements(sqlFragment: string) {
  device.onStatement = (sql) => {
    if (sql.includes(sqlFragment)) throw new Error('disk I/O error');
  };
}

it('launches from the production entry', async () => {
  await seedNotes('Physics');
  const { executeScript, runStatement, selectRows } = createSqliteConnection(device.database);
  const database = { execAsync: executeScript, runAsync: runStatement, getAllAsync: selectRows };
  jest.mocked(openDatabaseAsync).mockResolvedValue(database as unknown as SQLiteDatabase);
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  jest.requireActual('../../index');
  const App = registerComponent.mock.calls[0][1]();
  render(<App />);
  await advanceTime();

  expect(listNoteTitles()).toEqual(['Physics']);
  expect(hideSplashScreen).toHaveBeenCalled();
});

it('keeps the splash screen up while the database opens', async () => {
  jest.mocked(hideSplashScreen).mockClear();
  services.openDatabase = () => new Promise(() => undefined);

  await launchApp();

  expect(hideSplashScreen).not.toHaveBeenCalled();
});

it.each([
  ['/', 'FROM notes', 'No notes yet.'],
  ['/inbox', 'FROM actions', 'Nothing to do.'],
])('shows no empty state at %s while the list loads', async (url, sqlFragment, emptyTitle) => {
  const connection = await services.openDatabase();
  services.openDatabase = async () => ({
    ...connection,
    selectRows: (sql, parameters) =>
      sql.includes(sqlFragment) ? new Promise(() => undefined) : connection.selectRows(sql, parameters),
  });

  await launchApp(url);
  await advanceTime(300);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText(emptyTitle)).toBeNull();
});

it.each([
  ['user_version', 'Couldn’t open your notes.'],
  ['FROM notes', 'Couldn’t load your notes.'],
])('recovers with Retry from a failure of %s', async (sqlFragment, errorTitle) => {
  await seedNotes('Physics');
  failStatements(sqlFragment);
  await launchApp();
  expect(screen.getByText(errorTitle)).toBeOnTheScreen();

  device.onStatement = undefined;
  await pressButtons('Retry');

  expect(listNoteTitles()).toEqual(['Physics']);
});

it('offers Retry for a note that cannot be read', async () => {
  await seedNotes('Physics');
  failStatements('body');
  await launchApp('/editor?noteId=note-1');

  device.onStatement = undefined;
  await pressButtons('Retry');

  expect(getNoteInput()).toHaveDisplayValue('Physics');
});

it('uses the default filter if the preferences cannot be read', async () => {
  services.keyValueStorage.getItem = () => Promise.reject(new Error('EIO'));

  await launchApp('/inbox');

  expect(screen.getByRole('radio', { name: 'Active' })).toBeChecked();
});

it.each([
  ['/editor?noteId=missing', 'Go back'],
  ['/version?versionId=abc', 'Back'],
  ['/unknown', 'Go to Notes'],
])('has a way back from %s', async (url, buttonName) => {
  await launchApp(url);

  await pressButtons(buttonName);

  expect(screen.getByText('No notes yet.')).toBeOnTheScreen();
});
