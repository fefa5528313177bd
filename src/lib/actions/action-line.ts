import { CHECKBOX_MARKER, LIST_MARKER, TODO_MARKER } from '@/lib/markdown/line-syntax';

export type ActionKind = 'checkbox' | 'todo';

export interface ActionLine {
  kind: ActionKind;
  text: string;
  done: boolean;
}

// Only the prefix is matched. A trailing `\s+(.+)$` is quadratic on some lines and fails on CR and U+2028.
const ACTION_PREFIX_PATTERN = new RegExp(
  String.raw`^\s*(?:${LIST_MARKER}(${CHECKBOX_MARKER})\s|(?:${LIST_MARKER})?(${TODO_MARKER}))`,
);
const ACTION_MARKER_PATTERN = new RegExp(`${CHECKBOX_MARKER}|${TODO_MARKER}`);

const MARKERS: Record<ActionKind, { active: string; done: string }> = {
  checkbox: { active: '[ ]', done: '[x]' },
  todo: { active: 'TODO:', done: 'DONE:' },
};

export function parseActionLine(line: string): ActionLine | undefined {
  const match = ACTION_PREFIX_PATTERN.exec(line);
  if (!match) return undefined;
  const [prefix, checkboxMarker, todoMarker] = match;
  const text = line.slice(prefix.length).trim();
  if (text === '') return undefined;
  const kind = checkboxMarker ? 'checkbox' : 'todo';
  return { kind, text, done: (checkboxMarker ?? todoMarker) !== MARKERS[kind].active };
}

/** Replaces the first marker of an action line, which precedes any marker inside its text. */
export function replaceActionMarker(line: string, kind: ActionKind, done: boolean): string {
  return line.replace(ACTION_MARKER_PATTERN, done ? MARKERS[kind].done : MARKERS[kind].active);
}
