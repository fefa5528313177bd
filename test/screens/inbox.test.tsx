import { screen } from '@testing-library/react-native';

import { failWrites } from '../sqlite-connection';
import { device, getStoredBody, launchInbox, relaunchApp, repository } from './support/app-harness';
import {
  listCheckboxLabels,
  listGroupTitles,
  pressButtons,
  pressCheckbox,
  selectOption,
  selectTab,
  toggleInboxItem,
} from './support/user-actions';

describe('the Inbox', () => {
  it('lists quick to-dos first, then the newest note', async () => {
    await repository.addQuickTodo('Call plumber');

    await launchInbox('Older\nTODO: a', 'Newer\nTODO: b');

    expect(listGroupTitles()).toEqual(['Quick to-dos', 'Newer', 'Older']);
  });

  it('labels an action with its note and nearest heading', async () => {
    await launchInbox('# Website kickoff\n## Next steps\n- [ ] Send the quote');

    expect(screen.getByText('Website kickoff › Next steps')).toBeOnTheScreen();
  });

  it('renders the inline Markdown of an action', async () => {
    await launchInbox('Kickoff\n- [ ] Send **the** `final` [deck](https://example.com)');

    expect(screen.getByText('Send the final deck')).toBeOnTheScreen();
  });

  it('sorts done items last in the All view', async () => {
    await launchInbox('- [x] First\n- [ ] Second');

    await selectOption('All');

    expect(listCheckboxLabels()).toEqual(['Second', 'First']);
  });

  it('returns a reopened item to its line order in the All view', async () => {
    await launchInbox('- [x] First\n- [ ] Second');
    await selectOption('All');

    await toggleInboxItem('First');

    expect(listCheckboxLabels()).toEqual(['First', 'Second']);
  });

  it('remembers its filter', async () => {
    await launchInbox();
    await selectOption('Done');

    await relaunchApp('/inbox');

    expect(screen.getByRole('radio', { name: 'Done' })).toBeChecked();
  });

  it('remembers a collapsed group', async () => {
    await launchInbox('Older\nTODO: a', 'Newer\nTODO: b');
    await pressButtons('Newer group');

    await relaunchApp('/inbox');

    expect(listCheckboxLabels()).toEqual(['a']);
  });

  it('loads the rest of a group when it is expanded', async () => {
    await Promise.all(['a', 'b'].map((text) => repository.addQuickTodo(text)));
    await repository.setGroupCollapsed('quick', true);
    await launchInbox();

    await pressButtons('Quick to-dos group');

    expect(listCheckboxLabels()).toHaveLength(2);
  });
});

describe('a tick', () => {
  beforeEach(() => launchInbox('Older\n- [ ] Quote\n- [ ] Room', 'Newer\nTODO: Call'));

  it('updates the counts on the chips and the tab', async () => {
    await toggleInboxItem('Quote');

    for (const label of ['All, 3', 'Active, 2', 'Done, 1', 'Inbox, 2 active'])
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it('fills the checkbox before the row leaves', async () => {
    await pressCheckbox('Quote');

    expect(screen.getByRole('checkbox', { name: 'Quote' })).toBeChecked();
  });

  it('plays a haptic', async () => {
    await pressCheckbox('Quote');

    expect(device.hapticCount).toBe(1);
  });

  it('leaves the groups in their order', async () => {
    await toggleInboxItem('Quote');

    expect(listGroupTitles()).toEqual(['Newer', 'Older']);
  });

  it('moves its group to the top once the Inbox regains focus', async () => {
    await toggleInboxItem('Quote');

    await selectTab('Notes');
    await selectTab('Inbox');

    expect(listGroupTitles()).toEqual(['Older', 'Newer']);
  });

  it('moves its group to the top on a filter change', async () => {
    await toggleInboxItem('Quote');

    await selectOption('All');

    expect(listGroupTitles()).toEqual(['Older', 'Newer']);
  });

  it('can be undone', async () => {
    await toggleInboxItem('Quote');

    await pressButtons('Undo');

    expect(listCheckboxLabels()).toEqual(['Call', 'Quote', 'Room']);
    expect(await getStoredBody()).toBe('Older\n- [ ] Quote\n- [ ] Room');
  });

  it('can be undone after the list was loaded again', async () => {
    await toggleInboxItem('Quote');
    await selectTab('Notes');
    await selectTab('Inbox');

    await pressButtons('Undo');

    expect(listCheckboxLabels()).toContain('Quote');
  });

  it('can be undone from the Notes tab, which updates its badge', async () => {
    await toggleInboxItem('Quote');
    await selectTab('Notes');

    await pressButtons('Undo');

    expect(screen.getByText('2/2')).toBeOnTheScreen();
  });

  it('is refused if the line has changed, and the list refreshes', async () => {
    await repository.saveNote({ id: 'note-1', body: 'Older\n- [ ] Quote\n- [ ] Taxi' });

    await toggleInboxItem('Room');

    expect(screen.getByRole('alert')).toHaveTextContent('This item changed in its note');
    expect(listCheckboxLabels()).toEqual(['Quote', 'Taxi', 'Call']);
  });

  it('is reverted with an error if it cannot be written', async () => {
    device.onStatement = failWrites;

    await toggleInboxItem('Quote');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save that change/);
    expect(screen.getByRole('checkbox', { name: 'Quote' })).not.toBeChecked();
  });
});
