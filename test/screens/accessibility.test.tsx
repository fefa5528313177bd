import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform, StyleSheet } from 'react-native';

import { advanceTime, launchApp, repository, seedNotes, setWindowSize } from './support/app-harness';
import { getButton, listCheckboxLabels, pressButtons, pressCheckbox } from './support/user-actions';

function listControls() {
  return screen.getAllByRole(/^(button|tab|radio|checkbox)$/);
}

async function performAccessibilityAction(buttonName: RegExp, actionName: string) {
  fireEvent(getButton(buttonName), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

/** Android's Back, or VoiceOver's escape gesture. */
async function performSystemBack(overlayLabel: string) {
  if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  else fireEvent(screen.getByLabelText(overlayLabel), 'accessibilityEscape');
  await advanceTime();
}

beforeEach(async () => {
  await seedNotes('Physics\n- [ ] Read', 'Budget');
  await repository.trashNote('note-2');
  await repository.addQuickTodo('Call plumber');
});

describe.each(['/', '/inbox', '/editor?noteId=note-1', '/settings', '/trash'])(
  'every control at %s',
  (url) => {
    beforeEach(() => launchApp(url));

    it('has a name', () => {
      for (const control of listControls()) expect(control).toHaveAccessibleName();
    });

    it('has a 44-point target', () => {
      for (const control of listControls()) {
        const { minWidth, minHeight } = StyleSheet.flatten(control.props.style);
        expect(Math.min(minWidth, minHeight)).toBeGreaterThanOrEqual(44);
      }
    });
  },
);

it.each([
  ['/', /^Physics/, 'Pin'],
  ['/inbox', /^Read/, 'Tomorrow'],
])('offers the long press at %s as an accessibility action', async (url, buttonName, expectedOption) => {
  await launchApp(url);

  await performAccessibilityAction(buttonName, 'longpress');

  expect(getButton(expectedOption)).toBeOnTheScreen();
});

it('offers the swipe as an accessibility action', async () => {
  await launchApp('/inbox');

  await performAccessibilityAction(/^Call plumber/, 'delete');

  expect(listCheckboxLabels()).toEqual(['Read']);
});

it('announces a toast', async () => {
  await launchApp('/inbox');

  await pressCheckbox('Read');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Done: Read. Undo is available.',
  );
});

it.each([
  ['Note menu', 'Menu'],
  ['Delete note', 'Delete this note?'],
])('closes the overlay of %s, and not the screen, on the system’s Back', async (buttonName, overlayLabel) => {
  await launchApp('/editor?noteId=note-1');
  await pressButtons(buttonName);

  await performSystemBack(overlayLabel);

  expect(screen.getByLabelText('Note text')).toBeOnTheScreen();
});

it('hides the screen behind a sheet from screen readers', async () => {
  await launchApp();

  await pressButtons('Notes menu');

  expect(screen.queryByLabelText('Search notes')).toBeNull();
});

it.each([{ width: 320 }, { width: 390, fontScale: 2 }])(
  'shows icons in the mode switch at %j',
  async (windowSize) => {
    setWindowSize(windowSize);

    await launchApp('/editor?noteId=note-1');

    expect(screen.getByRole('tab', { name: 'Preview' })).not.toHaveTextContent('Preview');
  },
);
