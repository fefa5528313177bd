import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { PALETTES } from '@/constants/colors';

import {
  advanceTime,
  emitAppStateEvent,
  getStoredBody,
  launchEditor,
  launchInbox,
  relaunchApp,
  repository,
} from './support/app-harness';
import {
  getNoteInput,
  listGroupTitles,
  longPressButton,
  pressButtons,
  selectOption,
  selectTab,
  selectText,
} from './support/user-actions';

async function emitPickerEvent(eventName: string, date?: Date) {
  fireEvent(screen.UNSAFE_getByProps({ mode: 'date' }), eventName, {}, date);
  await advanceTime();
}

describe('a due date label', () => {
  it.each([
    ['due:2027-01-08', 'Yesterday', 'danger'],
    ['due:2027-01-09', 'Today', 'warning'],
    ['due:2027-01-15', 'Fri', 'textMuted'],
    ['📅 2027-03-14', '14 Mar', 'textMuted'],
  ] as const)('shows %s as %s in the color %s', async (dueText, label, colorName) => {
    await launchInbox(`Bills\n- [ ] Pay ${dueText}`);

    expect(screen.getByText(label)).toHaveStyle({ color: PALETTES.light[colorName] });
  });

  it('leaves an invalid date as text', async () => {
    await launchInbox('Bills\n- [ ] Pay due:2027-02-30');

    expect(screen.getByText('Pay due:2027-02-30')).toBeOnTheScreen();
  });

  it('appears in Preview', async () => {
    await launchEditor('- [ ] Pay due:2027-01-10');

    await selectTab('Preview');

    expect(screen.getByText('Tomorrow')).toBeOnTheScreen();
  });

  it('changes at midnight', async () => {
    jest.setSystemTime(new Date(2027, 0, 9, 23, 58, 59));
    await launchInbox('- [ ] Pay due:2027-01-10');
    expect(screen.getByText('Tomorrow')).toBeOnTheScreen();

    await advanceTime(1000);

    expect(screen.getByText('Today')).toBeOnTheScreen();
  });

  it('changes when the app returns on a later day', async () => {
    await launchInbox('- [ ] Pay due:2027-01-12');
    jest.setSystemTime(new Date(2027, 0, 12, 8));

    await emitAppStateEvent('change', 'active');

    expect(screen.getByText('Today')).toBeOnTheScreen();
  });
});

describe('a long press in the Inbox', () => {
  beforeEach(async () => {
    await launchInbox('Bills\n- [ ] Pay due:2027-02-01');
    await longPressButton(/^Pay/);
  });

  it.each([
    ['Today', '- [ ] Pay due:2027-01-09'],
    ['Tomorrow', '- [ ] Pay due:2027-01-10'],
    ['Next week', '- [ ] Pay due:2027-01-16'],
    ['Remove date', '- [ ] Pay'],
  ])('applies %s with one tap', async (buttonName, expectedLine) => {
    await pressButtons(buttonName);

    expect(await getStoredBody()).toBe(`Bills\n${expectedLine}`);
  });

  it('applies a date from the picker', async () => {
    await pressButtons('Pick a date');

    await emitPickerEvent('valueChange', new Date(2027, 2, 14));
    if (Platform.OS === 'ios') await pressButtons('Set date');

    expect(await getStoredBody()).toBe('Bills\n- [ ] Pay due:2027-03-14');
  });

  it('changes nothing if the picker is cancelled', async () => {
    await pressButtons('Pick a date');

    await (Platform.OS === 'ios' ? pressButtons('Cancel') : emitPickerEvent('dismiss'));

    expect(screen.getByText('1 Feb')).toBeOnTheScreen();
  });

  it('refuses if the line has changed', async () => {
    await repository.saveNote({ id: 'note-1', body: 'Bills\n- [ ] Dispute' });

    await pressButtons('Today');

    expect(screen.getByRole('alert')).toHaveTextContent('This item changed in its note');
  });
});

it('gives a quick to-do a date', async () => {
  await repository.addQuickTodo('Call plumber');
  await launchInbox();

  await longPressButton(/^Call plumber/);
  await pressButtons('Tomorrow');

  expect(screen.getByLabelText('Call plumber, Quick to-do, due Tomorrow')).toBeOnTheScreen();
});

it('gives the line of the caret a date from the toolbar', async () => {
  await launchEditor('- [ ] Pay\n- [ ] File');
  selectText(7);

  await pressButtons('Due date', 'Tomorrow');

  expect(getNoteInput()).toHaveProp('value', '- [ ] Pay due:2027-01-10\n- [ ] File');
});

it('remembers the grouping by due date', async () => {
  await launchInbox('TODO: a\nTODO: b due:2027-01-10\nTODO: c due:2026-12-01');

  await pressButtons('Inbox menu');
  await selectOption('Group by due date');
  await relaunchApp('/inbox');

  expect(listGroupTitles()).toEqual(['Overdue', 'Tomorrow', 'No date']);
});
