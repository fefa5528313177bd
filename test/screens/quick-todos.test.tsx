import { fireEvent, screen } from '@testing-library/react-native';

import { failWrites } from '../sqlite-connection';
import { advanceTime, device, emitAppStateEvent, launchInbox, repository } from './support/app-harness';
import {
  addQuickTodo,
  getButton,
  listCheckboxLabels,
  pressButtons,
  selectOption,
  selectTab,
  submitText,
  toggleInboxItem,
} from './support/user-actions';

async function listStoredTodos() {
  return (await repository.exportBackup()).quickTodos;
}

async function swipeRow() {
  fireEvent(getButton(/^Call plumber/), 'swipeableWillOpen');
  await advanceTime();
}

beforeEach(async () => {
  await repository.addQuickTodo('Call plumber');
  await launchInbox();
});

describe('quick add', () => {
  it('puts the new to-do first and clears the field', async () => {
    await addQuickTodo('Buy paper');

    expect(listCheckboxLabels()).toEqual(['Buy paper', 'Call plumber']);
    expect(screen.getByLabelText('Add a quick to-do')).toHaveDisplayValue('');
  });

  it('ignores blank text', async () => {
    await addQuickTodo('   ');

    expect(await listStoredTodos()).toHaveLength(1);
  });

  it('warns about more than 500 characters', async () => {
    await addQuickTodo('a'.repeat(501));

    expect(screen.getByRole('alert')).toHaveTextContent(/500 characters/);
  });

  it('leaves the Done filter to show the new to-do', async () => {
    await selectOption('Done');

    await addQuickTodo('Buy paper');

    expect(listCheckboxLabels()).toContain('Buy paper');
  });

  it('expands the group to show the new to-do', async () => {
    await pressButtons('Quick to-dos group');

    await addQuickTodo('Buy paper');

    expect(listCheckboxLabels()).toContain('Buy paper');
  });

  it('keeps the text in the field if it cannot be written', async () => {
    device.onStatement = failWrites;

    await addQuickTodo('Buy paper');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
    expect(screen.getByLabelText('Add a quick to-do')).toHaveDisplayValue('Buy paper');
  });
});

describe('inline edit', () => {
  beforeEach(() => pressButtons(/^Call plumber/));

  it('saves on Enter', async () => {
    await submitText('Edit quick to-do', 'Call landlord');

    expect(listCheckboxLabels()).toEqual(['Call landlord']);
  });

  it('keeps the typed text in the field if it cannot be written', async () => {
    device.onStatement = failWrites;

    await submitText('Edit quick to-do', 'Call landlord');

    expect(screen.getByLabelText('Edit quick to-do')).toHaveDisplayValue('Call landlord');
  });

  it('keeps the stored text if the field is emptied', async () => {
    await submitText('Edit quick to-do', '');

    expect(listCheckboxLabels()).toEqual(['Call plumber']);
  });

  it.each([
    ['the app goes to the background', () => emitAppStateEvent('change', 'background')],
    ['the filter changes', () => selectOption('Done')],
    ['the tab changes', () => selectTab('Notes')],
    ['the to-do is ticked', () => toggleInboxItem('Call plumber')],
  ])('saves when %s', async (_name, endEditing) => {
    fireEvent.changeText(screen.getByLabelText('Edit quick to-do'), 'Call landlord');

    await endEditing();

    expect(await listStoredTodos()).toMatchObject([{ text: 'Call landlord' }]);
  });
});

describe('a swipe', () => {
  it('deletes the to-do at once', async () => {
    await swipeRow();

    expect(listCheckboxLabels()).toEqual([]);
    expect(await listStoredTodos()).toEqual([]);
  });

  it('can be undone', async () => {
    await swipeRow();

    await pressButtons('Undo');

    expect(listCheckboxLabels()).toEqual(['Call plumber']);
  });

  it('keeps the row, with an error, if it cannot be written', async () => {
    device.onStatement = failWrites;

    await swipeRow();

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
    expect(listCheckboxLabels()).toEqual(['Call plumber']);
  });
});
