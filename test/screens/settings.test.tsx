import { screen } from '@testing-library/react-native';
import { unzipSync } from 'fflate';

import { PALETTES } from '@/constants/colors';

import { createInputFile } from '../fixtures';
import {
  device,
  launchApp,
  relaunchApp,
  repository,
  seedNotes,
  services,
  setSystemColorScheme,
} from './support/app-harness';
import { listNoteTitles, pressButtons, selectOption } from './support/user-actions';

function getTitle() {
  return screen.getByRole('heading', { name: 'Settings' });
}

beforeEach(() => launchApp('/settings'));

it('shows the app version', () => {
  expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
});

describe('the theme', () => {
  it('follows the system live by default', async () => {
    await setSystemColorScheme('dark');

    expect(getTitle()).toHaveStyle({ color: PALETTES.dark.textPrimary });
  });

  it('ignores the system once Light is chosen', async () => {
    await selectOption('Light');

    await setSystemColorScheme('dark');

    expect(getTitle()).toHaveStyle({ color: PALETTES.light.textPrimary });
  });

  it('is applied again after a restart', async () => {
    await selectOption('Dark');

    await relaunchApp('/settings');

    expect(getTitle()).toHaveStyle({ color: PALETTES.dark.textPrimary });
    expect(device.systemThemes).toEqual(['system', 'dark', 'dark']);
  });

  it('is reverted with an error if it cannot be stored', async () => {
    services.keyValueStorage.setItem = () => Promise.reject(new Error('ENOSPC'));

    await selectOption('Dark');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  });
});

describe('Markdown import', () => {
  beforeEach(async () => {
    device.pickedFiles = [createInputFile('Lab.md', '- [ ] Plot'), createInputFile('photo.jpg', '')];
    await pressButtons('Import Markdown files');
  });

  it.each(['Imported 1 note', 'photo.jpg', 'Not a Markdown or text file'])(
    'shows "%s" in its summary',
    (text) => {
      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  it('adds no duplicate the second time', async () => {
    await pressButtons('Done', 'Import Markdown files', 'Done', 'Back');

    expect(listNoteTitles()).toEqual(['Lab']);
  });
});

describe('Markdown export', () => {
  it('shares a ZIP of the notes and quick to-dos', async () => {
    await seedNotes('Physics');
    await repository.addQuickTodo('Call plumber');

    await pressButtons('Export as Markdown');

    expect(Object.keys(unzipSync(device.sharedFiles[0].bytes))).toEqual(['Physics.md', 'Quick to-dos.md']);
  });

  it('says so if there is nothing to export', async () => {
    await pressButtons('Export as Markdown');

    expect(screen.getByText('There are no notes to export yet.')).toBeOnTheScreen();
  });
});
