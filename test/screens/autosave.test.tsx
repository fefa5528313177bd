import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { failWrites } from '../sqlite-connection';
import {
  advanceTime,
  device,
  emitAppStateEvent,
  getStoredBody,
  launchApp,
  launchEditor,
  repository,
  setSystemColorScheme,
} from './support/app-harness';
import {
  appendNoteText,
  getButton,
  getNoteInput,
  listNoteTitles,
  pressButtons,
  setNoteText,
} from './support/user-actions';

describe('autosave', () => {
  beforeEach(() => launchEditor('Lecture'));

  it('shows "Saving…" and then "Saved"', async () => {
    await appendNoteText('s');
    expect(screen.getByText('Saving…')).toBeOnTheScreen();

    await advanceTime(500);

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  it('is never more than a second behind during a minute of typing without a pause', async () => {
    const keystrokesPerSecond = 4;
    for (let keystroke = 0; keystroke < 60 * keystrokesPerSecond; keystroke += 1) {
      await appendNoteText('a');
      await advanceTime(1000 / keystrokesPerSecond);

      expect(await getStoredBody()).toContain(getNoteInput().props.value.slice(0, -keystrokesPerSecond));
    }
  });

  it('saves on Back straight after a keystroke', async () => {
    await appendNoteText('s');

    await pressButtons('Back');

    expect(listNoteTitles()).toEqual(['Lectures']);
  });

  it('saves when the app goes to the background', async () => {
    await appendNoteText('s');

    await emitAppStateEvent('change', 'background');

    expect(await getStoredBody()).toBe('Lectures');
  });

  it('saves when the app switcher opens', async () => {
    await appendNoteText('s');

    await emitAppStateEvent(Platform.OS === 'android' ? 'blur' : 'change', 'inactive');

    expect(await getStoredBody()).toBe('Lectures');
  });

  it('keeps unsaved text through a theme change', async () => {
    await appendNoteText('s');

    await setSystemColorScheme('dark');

    expect(getNoteInput()).toHaveProp('keyboardAppearance', 'dark');
    expect(getNoteInput()).toHaveDisplayValue('Lectures');
  });

  it('writes nothing for a note that is only opened', async () => {
    const note = await repository.findNoteById('note-1');

    await pressButtons('Back');

    expect(await repository.findNoteById('note-1')).toEqual(note);
  });
});

describe('a new note', () => {
  beforeEach(() => launchApp('/editor'));

  it('is not stored if it is left untouched', async () => {
    await pressButtons('Back');

    expect(await repository.countNotes()).toBe(0);
  });

  it('stays reachable if even its first save fails', async () => {
    device.onStatement = failWrites;
    await setNoteText('Idea');

    await pressButtons('Back', 'Not saved: Idea');

    expect(getNoteInput()).toHaveDisplayValue('Idea');
  });
});

describe('a failed save', () => {
  beforeEach(async () => {
    await launchEditor('Lecture');
    device.onStatement = failWrites;
    await setNoteText('Lecture notes');
    await advanceTime(500);
  });

  it('shows in the editor', () => {
    expect(screen.getByText('Not saved — retrying')).toBeOnTheScreen();
  });

  it('stays visible on the Notes screen', async () => {
    await pressButtons('Back');

    expect(getButton('Not saved: Lecture notes')).toBeOnTheScreen();
  });

  it('keeps its text for the next visit', async () => {
    await pressButtons('Back', /^Lecture,/);

    expect(getNoteInput()).toHaveDisplayValue('Lecture notes');
  });

  it('can be shared without writing a file', async () => {
    await pressButtons('Back', 'Share unsaved text');

    expect(device.sharedTexts).toEqual(['Lecture notes']);
  });

  it('is retried on the next edit', async () => {
    device.onStatement = undefined;

    await appendNoteText('!');
    await advanceTime(500);

    expect(await getStoredBody()).toBe('Lecture notes!');
  });

  it('is retried on leaving', async () => {
    device.onStatement = undefined;

    await pressButtons('Back');

    expect(listNoteTitles()).toEqual(['Lecture notes']);
  });

  it('stops an export, which would lack the text', async () => {
    await pressButtons('Back', 'Notes menu', 'Settings', 'Export backup');

    expect(screen.getByText(/A note isn’t saved yet/)).toBeOnTheScreen();
    expect(device.sharedFiles).toEqual([]);
  });
});
