import { fireEvent, screen } from '@testing-library/react-native';

import { decodeUtf8 } from '@/lib/files/file';

import { advanceTime, device, launchApp, repository, seedNotes } from './support/app-harness';
import {
  getButton,
  getNoteInput,
  layOutMeasuredLines,
  listNoteTitles,
  longPressButton,
  pressButtons,
  searchNotes,
} from './support/user-actions';

describe('the notes list', () => {
  it.each(['Physics', 'Momentum', /^10.00/, '1/2'])('shows %s in the row of a note', async (text) => {
    await seedNotes('# Physics\n**Momentum**\n- [x] Read\n- [ ] Solve');

    await launchApp();

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('unpins a note from its sheet', async () => {
    await seedNotes('Older', 'Newer');
    await repository.setNotePinned('note-1', true);
    await launchApp();

    await longPressButton(/^Older/);
    await pressButtons('Unpin');

    expect(listNoteTitles()).toEqual(['Newer', 'Older']);
  });

  it('shares a note as a Markdown file', async () => {
    await seedNotes('# Physics 4: Momentum');
    await launchApp();

    await longPressButton(/^Physics/);
    await pressButtons('Share');

    expect(device.sharedFiles.map((file) => [file.name, decodeUtf8(file.bytes)])).toEqual([
      ['Physics 4 Momentum.md', '# Physics 4: Momentum'],
    ]);
  });

  it('opens one editor on a double tap of the create button', async () => {
    await launchApp();
    const createButton = getButton('New note');

    fireEvent.press(createButton);
    fireEvent.press(createButton);
    await advanceTime();
    await pressButtons('Back');

    expect(screen.getByText('No notes yet.')).toBeOnTheScreen();
  });

  it.each(['a/b?c=d&e#f', '100%', '%41 + 物理'])('opens an imported note with the id %s', async (id) => {
    await repository.saveNote({ id, body: 'Physics' });
    await launchApp();

    await pressButtons(/^Physics/);

    expect(getNoteInput()).toHaveDisplayValue('Physics');
  });
});

describe('search', () => {
  beforeEach(async () => {
    await seedNotes('Budget\nRent\nBuy the physics book', 'Soup');
    await launchApp();
  });

  it('waits for a pause in typing', async () => {
    fireEvent.changeText(screen.getByLabelText('Search notes'), 'p');

    await advanceTime(100);

    expect(listNoteTitles()).toEqual(['Soup', 'Budget']);
  });

  it('starts at the first character', async () => {
    await searchNotes('p');

    expect(listNoteTitles()).toEqual(['Budget']);
  });

  it('counts the results', async () => {
    await searchNotes('phys');

    expect(screen.getByText('1 note')).toBeOnTheScreen();
  });

  it('highlights the term in the passage that matched', async () => {
    await searchNotes('phys');

    expect(screen.getByText('Buy the physics book')).toBeOnTheScreen();
    expect(screen.getByText('phys')).toHaveStyle({ backgroundColor: '#E4E8F8' });
  });

  it('opens a result at the line that matched', async () => {
    await searchNotes('phys');

    await pressButtons(/^Budget/);
    await layOutMeasuredLines();

    expect(screen.getByTestId('line-highlight')).toHaveStyle({ top: 48 });
  });

  it('names a query without results', async () => {
    await searchNotes('zebra');

    expect(screen.getByText("No notes match 'zebra'.")).toBeOnTheScreen();
  });

  it('lists every note again when cleared', async () => {
    await searchNotes('zebra');

    await pressButtons('Clear search');
    await advanceTime(150);

    expect(listNoteTitles()).toEqual(['Soup', 'Budget']);
  });
});
