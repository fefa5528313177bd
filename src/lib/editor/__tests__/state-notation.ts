import type { EditorCommand } from '../editor-state';

/** Runs `command` on text in which one `|` marks the caret, or two mark the selection, and marks the result alike. */
export function runCommand(command: EditorCommand, markedText: string) {
  const start = markedText.indexOf('|');
  const end = Math.max(start, markedText.lastIndexOf('|') - 1);
  const { text, selection } = command({ text: markedText.replaceAll('|', ''), selection: { start, end } });
  const selectedText = text.slice(selection.start, selection.end);
  return `${text.slice(0, selection.start)}|${selectedText && `${selectedText}|`}${text.slice(selection.end)}`;
}
