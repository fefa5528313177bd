import { fireEvent, screen } from '@testing-library/react-native';

import type { Backup } from '@/lib/backup/backup';
import { createInputFile } from '@test/fixtures';

import { advanceTime, device } from './app-harness';

type Name = string | RegExp;

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export function getNoteInput() {
  return screen.getByLabelText('Note text');
}

function listLabels(role: 'button' | 'checkbox', name?: Name): string[] {
  return screen
    .queryAllByRole(role, { name })
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map((element) => element.props.accessibilityLabel);
}

/** A recycling list mounts its rows in any order, so they are sorted by the index of their cell. */
function getCellIndex(element: ReturnType<typeof getButton> | null): number {
  return element ? (element.props.index ?? getCellIndex(element.parent)) : 0;
}

export function listCheckboxLabels() {
  return listLabels('checkbox');
}

export function listGroupTitles() {
  return listLabels('button', / group$/).map((label) => label.replace(/ group$/, ''));
}

export function listNoteTitles() {
  return listLabels('button', /, /).map((label) => label.split(', ')[0]);
}

async function pressControl(role: 'button' | 'tab' | 'radio' | 'checkbox', name: Name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function pressButtons(...names: Name[]) {
  for (const name of names) await pressControl('button', name);
}

export function selectTab(name: string) {
  return pressControl('tab', name);
}

export function selectOption(name: string) {
  return pressControl('radio', name);
}

export function pressCheckbox(name: string) {
  return pressControl('checkbox', name);
}

/** Also waits for the row to move. */
export async function toggleInboxItem(name: string) {
  await pressCheckbox(name);
  await advanceTime(400);
}

export async function longPressButton(name: Name) {
  fireEvent(getButton(name), 'longPress');
  await advanceTime();
}

export async function setNoteText(text: string) {
  fireEvent.changeText(getNoteInput(), text);
  await advanceTime();
}

export function appendNoteText(text: string) {
  return setNoteText(getNoteInput().props.value + text);
}

export function selectText(start: number, end = start) {
  fireEvent(getNoteInput(), 'focus');
  fireEvent(getNoteInput(), 'selectionChange', { nativeEvent: { selection: { start, end } } });
}

export async function searchNotes(query: string) {
  fireEvent.changeText(screen.getByLabelText('Search notes'), query);
  await advanceTime(150);
}

export async function submitText(fieldLabel: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(fieldLabel), text);
  fireEvent(screen.getByLabelText(fieldLabel), 'submitEditing');
  await advanceTime();
}

export function addQuickTodo(text: string) {
  return submitText('Add a quick to-do', text);
}

export function pickBackup(backup: Backup) {
  device.pickedFiles = [createInputFile('backup.json', JSON.stringify(backup))];
  return pressButtons('Import backup');
}

/** Stands in for the native layout of the editor's hidden text: 40 characters to a row of height 24. */
export async function layOutMeasuredLines() {
  for (const chunk of screen.getAllByTestId('measured-lines', { includeHiddenElements: true })) {
    const lines: string[] = chunk.props.children.split('\n');
    const height = lines.reduce((total, line) => total + 24 * Math.ceil(line.length / 40), 0);
    fireEvent(chunk, 'layout', { nativeEvent: { layout: { height } } });
  }
  await advanceTime();
}
