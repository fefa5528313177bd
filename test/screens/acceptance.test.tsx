import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { createInputFile } from '../fixtures';
import {
  advanceTime,
  device,
  getStoredBody,
  launchApp,
  launchEditor,
  launchInbox,
  relaunchApp,
  repository,
  seedNotes,
} from './support/app-harness';
import {
  addQuickTodo,
  getButton,
  getNoteInput,
  layOutMeasuredLines,
  listCheckboxLabels,
  listGroupTitles,
  listNoteTitles,
  longPressButton,
  pressButtons,
  searchNotes,
  selectOption,
  selectTab,
  setNoteText,
  toggleInboxItem,
} from './support/user-actions';

it('1. shows both empty states on a fresh install', async () => {
  await launchApp();
  expect(screen.getByText('No notes yet.')).toBeOnTheScreen();
  expect(screen.getByText('Tap + to write your first note.')).toBeOnTheScreen();

  await selectTab('Inbox');

  expect(screen.getByRole('radio', { name: 'Active' })).toBeChecked();
  expect(screen.getByText('Nothing to do.')).toBeOnTheScreen();
  expect(screen.getByText('Add - [ ] or TODO: lines in a note, or quick-add above.')).toBeOnTheScreen();
});

it('2. lists the actions of a new note under its title', async () => {
  await launchApp();
  await pressButtons('New note');
  await setNoteText('Errands');
  await setNoteText('Errands\n- [ ] Buy milk\nTODO: Email tutor');

  await pressButtons('Back');
  await selectTab('Inbox');

  expect(listGroupTitles()).toEqual(['Errands']);
  expect(listCheckboxLabels()).toEqual(['Buy milk', 'Email tutor']);
});

it('3. rewrites a ticked checkbox in its note and moves it to Done', async () => {
  await launchInbox('- [ ] Buy milk');

  await toggleInboxItem('Buy milk');

  expect(await getStoredBody()).toBe('- [x] Buy milk');
  expect(listCheckboxLabels()).toEqual([]);
  await selectOption('Done');
  expect(screen.getByRole('checkbox', { name: 'Buy milk' })).toBeChecked();
});

it('4. rewrites a ticked TODO line as DONE', async () => {
  await launchInbox('TODO: Email tutor');

  await toggleInboxItem('Email tutor');

  expect(await getStoredBody()).toBe('DONE: Email tutor');
});

it('5. reopens an action that is unticked in the note text', async () => {
  await launchEditor('- [x] Read ch.3');

  await setNoteText('- [ ] Read ch.3');
  await pressButtons('Back');
  await selectTab('Inbox');

  expect(screen.getByRole('checkbox', { name: 'Read ch.3' })).not.toBeChecked();
});

it('6. opens the editor at the line of an action, highlighted, below a long wrapped paragraph', async () => {
  await launchInbox(`Lab\n${'word '.repeat(400)}\n- [ ] Plot curve\nEnd`);
  const expectedTop = (1 + 50) * 24;

  await pressButtons(/^Plot curve/);
  await layOutMeasuredLines();

  expect(screen.getByTestId('line-highlight')).toHaveStyle({ top: expectedTop, height: 24 });
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: expectedTop - 96, animated: false });
});

it('7. keeps typed text through a force-quit within a second', async () => {
  await launchEditor('Lecture');
  await setNoteText('Lecture notes');
  await advanceTime(600);

  await relaunchApp();
  await pressButtons(/^Lecture/);

  expect(getNoteInput()).toHaveDisplayValue('Lecture notes');
});

it('8. lists a pinned note first, also after a restart', async () => {
  await seedNotes('Oldest', 'Middle', 'Newest');
  await launchApp();

  await longPressButton(/^Oldest/);
  await pressButtons('Pin');

  expect(listNoteTitles()).toEqual(['Oldest', 'Newest', 'Middle']);
  await relaunchApp();
  expect(listNoteTitles()).toEqual(['Oldest', 'Newest', 'Middle']);
  expect(getButton(/^Oldest, pinned/).findAllByProps({ name: 'pin' })).not.toHaveLength(0);
});

it('9. lists only the notes that match a search', async () => {
  await seedNotes('Physics', 'Budget');
  await launchApp();

  await searchNotes('phys');

  expect(listNoteTitles()).toEqual(['Physics']);
});

it('10. adds a quick to-do that belongs to no note', async () => {
  await launchInbox();

  await addQuickTodo('Call plumber');

  expect(listGroupTitles()).toEqual(['Quick to-dos']);
  expect(screen.getByRole('checkbox', { name: 'Call plumber' })).not.toBeChecked();
  expect(await repository.countNotes()).toBe(0);
});

it('11. restores an exported backup with Replace', async () => {
  await seedNotes('Physics\n- [x] Read ch.3', 'Budget\nTODO: Pay rent');
  await repository.setNotePinned('note-1', true);
  await repository.updateQuickTodo((await repository.addQuickTodo('Call plumber')).id, { done: true });
  const { notes, quickTodos } = await repository.exportBackup();
  await launchApp();
  await pressButtons('Notes menu', 'Settings', 'Export backup', 'Back');
  for (const name of [/^Physics/, /^Budget/]) {
    await longPressButton(name);
    await pressButtons('Delete', 'Delete');
  }
  device.pickedFiles = device.sharedFiles.map((file) => createInputFile(file.name, file.bytes));

  await pressButtons('Notes menu', 'Settings', 'Import backup', 'Replace all', 'Back');

  expect(listNoteTitles()).toEqual(['Physics', 'Budget']);
  expect(await repository.exportBackup()).toMatchObject({ notes, quickTodos });
});

it('12. rejects a file that is not JSON and changes nothing', async () => {
  await seedNotes('Physics');
  device.pickedFiles = [createInputFile('essay.txt', 'Not a backup')];
  await launchApp('/settings');

  await pressButtons('Import backup');

  expect(screen.getByText(/This file isn’t JSON/)).toBeOnTheScreen();
  expect(await repository.listNotes()).toMatchObject([{ title: 'Physics' }]);
});
