import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { advanceTime, launchApp, launchEditor, repository, seedNotes } from './support/app-harness';
import {
  appendNoteText,
  getButton,
  getNoteInput,
  layOutMeasuredLines,
  pressButtons,
  selectText,
  setNoteText,
} from './support/user-actions';

describe('the editor', () => {
  it.each([
    ['/editor', true],
    ['/editor?noteId=note-1', false],
  ])('opens %s with autoFocus %s', async (url, autoFocus) => {
    await seedNotes('Lecture');

    await launchApp(url);

    expect(getNoteInput()).toHaveProp('autoFocus', autoFocus);
  });

  it('rejects a paste past 200,000 characters whole, with a warning', async () => {
    await launchEditor('Lecture');

    await appendNoteText('a'.repeat(200_000));

    expect(getNoteInput()).toHaveDisplayValue('Lecture');
    expect(screen.getByRole('alert')).toHaveTextContent(/200,000 characters/);
  });

  it('highlights the target line for two seconds', async () => {
    await seedNotes('One\nTwo');
    await launchApp('/editor?noteId=note-1&line=1');
    await layOutMeasuredLines();

    await advanceTime(1900);
    expect(screen.getByTestId('line-highlight')).toBeOnTheScreen();
    await advanceTime(100);
    expect(screen.queryByTestId('line-highlight')).toBeNull();
  });

  it('pins the note from its header', async () => {
    await launchEditor('Lecture');

    await pressButtons('Pin note');

    expect(getButton('Unpin note')).toBeOnTheScreen();
    expect(await repository.findNoteById('note-1')).toMatchObject({ pinned: true });
  });

  it('moves the note to Trash with its latest text', async () => {
    await launchEditor('Lecture');
    await appendNoteText(' notes');

    await pressButtons('Delete note', 'Delete');
    await advanceTime(2000);

    expect(screen.getByText('No notes yet.')).toBeOnTheScreen();
    expect(await repository.listTrashedNotes()).toMatchObject([{ title: 'Lecture notes' }]);
  });
});

describe('the toolbar', () => {
  it.each([
    ['Checkbox', 'List\n  - [ ] milk'],
    ['TODO', 'List\n  TODO: milk'],
    ['Heading', 'List\n  ## milk'],
    ['Bold', 'List\n  **milk**'],
    ['List', 'List\n  - milk'],
    ['Indent', 'List\n    milk'],
    ['Outdent', 'List\nmilk'],
  ])('applies %s at the caret', async (buttonName, expectedText) => {
    await launchEditor('List\n  milk');
    selectText(9);

    await pressButtons(buttonName);

    expect(getNoteInput()).toHaveProp('value', expectedText);
  });

  it('keeps the caret on the same character', async () => {
    await launchEditor('milk');
    selectText(2);

    await pressButtons('Checkbox');

    expect(getNoteInput()).toHaveProp('selection', { start: 8, end: 8 });
  });

  it('leaves the caret to the input once typing resumes', async () => {
    await launchEditor('milk');
    await pressButtons('Checkbox');

    await appendNoteText('a');

    expect(getNoteInput().props.selection).toBeUndefined();
  });

  it('starts a new line at the end if the caret has not been placed', async () => {
    await launchEditor('# Title');

    await pressButtons('Checkbox');

    expect(getNoteInput()).toHaveProp('value', '# Title\n- [ ] ');
  });

  it('makes a five-item checklist with one tap', async () => {
    await launchApp('/editor');

    await pressButtons('Checkbox');
    for (const character of 'a\nb\nc\nd\ne\n\n') await appendNoteText(character);

    expect(getNoteInput()).toHaveProp('value', '- [ ] a\n- [ ] b\n- [ ] c\n- [ ] d\n- [ ] e\n');
  });

  it('acts after a continued list marker, although the input last reported the caret before it', async () => {
    await launchEditor('- a');
    await appendNoteText('\n');
    selectText(4);

    await pressButtons('Bold');

    expect(getNoteInput()).toHaveProp('value', '- a\n- ****');
  });

  it('undoes select-all and a keystroke', async () => {
    await launchEditor('Lecture');
    selectText(0, 7);
    await setNoteText('x');

    await pressButtons('Undo edit');

    expect(getNoteInput()).toHaveDisplayValue('Lecture');
  });

  it('redoes an undone edit', async () => {
    await launchEditor('Lecture');
    await appendNoteText('s');

    await pressButtons('Undo edit', 'Redo edit');

    expect(getNoteInput()).toHaveDisplayValue('Lectures');
  });

  it('hides the keyboard', async () => {
    await launchApp('/editor');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await pressButtons('Hide keyboard');

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });
});
