import { act, fireEvent, screen } from '@testing-library/react-native';

import { parseBackup } from '@/lib/backup/parse-backup';
import { MILLISECONDS_PER_DAY } from '@/lib/dates/calendar-date';

import { createBackup, createBackupNote, createList, createQuickTodo } from '../fixtures';
import { failWrites } from '../sqlite-connection';
import {
  advanceTime,
  device,
  launchApp,
  relaunchApp,
  repository,
  seedNotes,
  services,
} from './support/app-harness';
import { getButton, listNoteTitles, pickBackup, pressButtons, selectOption } from './support/user-actions';

const BACKUP = createBackup({
  notes: [createBackupNote({ id: 'imported', body: 'Imported' })],
  quickTodos: createList(3, (index) => createQuickTodo({ id: `todo-${index}` })),
  settings: { theme: 'dark', inboxFilter: 'all' },
});

function rejectWrite() {
  return Promise.reject(new Error('ENOSPC'));
}

beforeEach(async () => {
  await seedNotes('Local');
  await launchApp('/settings');
});

describe('export', () => {
  it('shares the notes and the current settings', async () => {
    await selectOption('Light');

    await pressButtons('Export backup');

    expect(parseBackup(device.sharedFiles[0].bytes)).toMatchObject({
      notes: [{ body: 'Local' }],
      settings: { theme: 'light' },
    });
  });

  it('does not record a share as saved', async () => {
    await pressButtons('Export backup');

    expect(screen.queryByText(/saved/)).toBeNull();
  });

  it('saves to a folder, with the time in the file name', async () => {
    await pressButtons('Save to a folder');

    expect(device.savedFiles).toMatchObject([{ name: 'jotick-backup-2027-01-09-100100.json' }]);
  });

  it('remembers when it last saved to a folder', async () => {
    await pressButtons('Save to a folder');
    jest.setSystemTime(Date.now() + 3 * MILLISECONDS_PER_DAY);

    await relaunchApp('/settings');

    expect(screen.getByText('Last saved 3 days ago')).toBeOnTheScreen();
  });

  it('does nothing if the folder picker is cancelled', async () => {
    services.files.pickDirectory = async () => null;

    await pressButtons('Save to a folder');

    expect(screen.queryByText(/saved|Couldn’t/)).toBeNull();
  });

  it('reports a failed write and does not record it', async () => {
    services.files.pickDirectory = async () => ({ writeFile: rejectWrite });

    await pressButtons('Save to a folder');

    expect(screen.getByText('Couldn’t save the backup')).toBeOnTheScreen();
    expect(await repository.getLastDirectoryBackupTime()).toBeNull();
  });

  it('starts once on a double tap', async () => {
    const exportButton = getButton('Export backup');

    await act(async () => {
      fireEvent.press(exportButton);
      fireEvent.press(exportButton);
    });
    await advanceTime();

    expect(device.sharedFiles).toHaveLength(1);
  });
});

describe('import', () => {
  it('does nothing if the file picker is cancelled', async () => {
    await pressButtons('Import backup');

    expect(getButton('Import backup')).toBeEnabled();
  });

  it('summarizes the file and what Replace removes', async () => {
    await pickBackup(BACKUP);

    expect(screen.getByText('1 note, 3 quick to-dos')).toBeOnTheScreen();
    expect(screen.getByText(/removes your 1 note, quick to-dos, Trash and history/)).toBeOnTheScreen();
  });

  it.each([
    ['Cancel', ['Local']],
    ['Merge', ['Local', 'Imported']],
    ['Replace all', ['Imported']],
  ])('lists, after %s, the notes %j', async (buttonName, expectedTitles) => {
    await pickBackup(BACKUP);

    await pressButtons(buttonName, 'Back');

    expect(listNoteTitles()).toEqual(expectedTitles);
  });

  it.each([
    ['Merge', {}],
    ['Replace all', BACKUP.settings],
  ])('stores, after %s, the settings %j', async (buttonName, expectedSettings) => {
    await pickBackup(BACKUP);

    await pressButtons(buttonName);

    expect(Object.fromEntries(device.keyValues)).toEqual(expectedSettings);
  });

  it('keeps the settings if Replace fails', async () => {
    await pickBackup(BACKUP);
    device.onStatement = failWrites;

    await pressButtons('Replace all', 'OK');

    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  });

  it('shows progress while it takes long', async () => {
    services.files.safetyCopyDirectory.writeFile = () => new Promise(() => undefined);
    await pickBackup(BACKUP);

    await pressButtons('Replace all');
    await advanceTime(300);

    expect(screen.getByRole('progressbar', { name: 'Importing…' })).toBeOnTheScreen();
  });
});

describe('the copy from before Replace', () => {
  it('brings the replaced notes back', async () => {
    await pickBackup(BACKUP);
    await pressButtons('Replace all');

    await pressButtons(/^Today, /, 'Replace all', 'Back');

    expect(listNoteTitles()).toEqual(['Local']);
  });

  it('is deleted after 7 days', async () => {
    await pickBackup(BACKUP);
    await pressButtons('Replace all');
    expect(device.safetyCopies.size).toBe(1);
    jest.setSystemTime(Date.now() + 7 * MILLISECONDS_PER_DAY);

    await relaunchApp();

    expect(device.safetyCopies.size).toBe(0);
  });

  it('stops the import if it cannot be written', async () => {
    services.files.safetyCopyDirectory.writeFile = rejectWrite;
    await pickBackup(BACKUP);

    await pressButtons('Replace all');

    expect(screen.getByText(/couldn’t save a copy/)).toBeOnTheScreen();
    expect(await repository.listNotes()).toMatchObject([{ title: 'Local' }]);
  });
});
