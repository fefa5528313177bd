import { screen } from '@testing-library/react-native';

import { MILLISECONDS_PER_DAY } from '@/lib/dates/calendar-date';

import { failWrites } from '../sqlite-connection';
import { device, getStoredBody, launchApp, launchEditor, repository, seedNotes } from './support/app-harness';
import {
  getButton,
  getNoteInput,
  listNoteTitles,
  longPressButton,
  pressButtons,
  setNoteText,
} from './support/user-actions';

function countNoteRows() {
  return device.database.prepare('SELECT count(*) FROM notes').pluck().get();
}

describe('the sheet of a note', () => {
  beforeEach(async () => {
    await seedNotes('Physics', 'Budget');
    await launchApp();
    await longPressButton(/^Physics/);
  });

  it('deletes the note after a confirmation', async () => {
    await pressButtons('Delete', 'Delete');

    expect(listNoteTitles()).toEqual(['Budget']);
  });

  it('keeps the note if the confirmation is cancelled', async () => {
    await pressButtons('Delete', 'Cancel');

    expect(listNoteTitles()).toEqual(['Budget', 'Physics']);
  });

  it('offers to undo a delete', async () => {
    await pressButtons('Delete', 'Delete', 'Undo');

    expect(listNoteTitles()).toEqual(['Budget', 'Physics']);
  });

  it.each([[['Pin']], [['Delete', 'Delete']]])(
    'reports a failure of %j and keeps the list',
    async (buttonNames) => {
      device.onStatement = failWrites;

      await pressButtons(...buttonNames);

      expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
      expect(listNoteTitles()).toEqual(['Budget', 'Physics']);
    },
  );
});

describe('Trash', () => {
  beforeEach(async () => {
    await seedNotes('Physics', 'Budget');
    await repository.trashNote('note-1');
    await repository.trashNote('note-2');
  });

  it('shows the days that are left', async () => {
    jest.setSystemTime(Date.now() + 3 * MILLISECONDS_PER_DAY);

    await launchApp('/trash');

    expect(getButton('Physics, 27 days left')).toBeOnTheScreen();
  });

  it('restores a note to the list', async () => {
    await launchApp('/trash');

    await pressButtons(/^Physics/, 'Restore', 'Back');

    expect(listNoteTitles()).toEqual(['Physics']);
  });

  it('deletes one note forever', async () => {
    await launchApp('/trash');

    await pressButtons(/^Physics/, 'Delete forever', 'Delete forever');

    expect(listNoteTitles()).toEqual(['Budget']);
  });

  it('can be emptied', async () => {
    await launchApp('/trash');

    await pressButtons('Empty trash', 'Empty trash');

    expect(screen.getByText('Trash is empty.')).toBeOnTheScreen();
  });

  it('is purged at launch after 30 days', async () => {
    jest.setSystemTime(Date.now() + 30 * MILLISECONDS_PER_DAY);

    await launchApp();

    expect(countNoteRows()).toBe(0);
  });
});

describe('History', () => {
  beforeEach(async () => {
    await launchEditor('Physics\nMomentum is conserved.');
    await setNoteText('Overwritten');
    await pressButtons('Note menu', 'History', /^Today, .*Physics/);
  });

  it('previews an earlier version', () => {
    expect(screen.getByText(/Momentum is conserved/)).toBeOnTheScreen();
  });

  it('restores a version into the editor', async () => {
    await pressButtons('Restore this version');

    expect(getNoteInput()).toHaveProp('value', 'Physics\nMomentum is conserved.');
  });

  it('can reverse a restore', async () => {
    await pressButtons('Restore this version');

    await pressButtons('Note menu', 'History', /Overwritten/, 'Restore this version');

    expect(await getStoredBody()).toBe('Overwritten');
  });
});
