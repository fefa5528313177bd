import { isValidCalendarDate, type CalendarDate } from '@/lib/dates/calendar-date';

// `due:2027-03-14`, or `📅 2027-03-14` as Obsidian Tasks writes it.
const DUE_DATE_PATTERN = /((?<![^\s(])due:|📅\uFE0F? ?)(\d{4}-\d{2}-\d{2})(?![\w-])/g;
// Removing a date also removes the space before it, and parentheses that hold nothing else.
const REMOVAL_PATTERNS = [
  String.raw`\s?\(${DUE_DATE_PATTERN.source}\)`,
  String.raw`\s?${DUE_DATE_PATTERN.source}`,
].map((source) => new RegExp(source, 'g'));

function replaceValidDates(
  text: string,
  pattern: RegExp,
  getReplacement: (prefix: string) => string,
): string {
  return text.replace(pattern, (match, prefix: string, date: string) =>
    isValidCalendarDate(date) ? getReplacement(prefix) : match,
  );
}

/** Returns the first valid due date in the text of an action or quick to-do. */
export function parseDueDate(text: string): CalendarDate | null {
  for (const [, , date] of text.matchAll(DUE_DATE_PATTERN)) {
    if (isValidCalendarDate(date)) return date;
  }
  return null;
}

/** Text that consists only of a due date is returned unchanged, because an empty action would disappear. */
export function removeDueDate(text: string): string {
  let remainder = text;
  for (const pattern of REMOVAL_PATTERNS) remainder = replaceValidDates(remainder, pattern, () => '');
  return remainder.trim() || text;
}

/** Sets, changes or removes the due date. An existing date keeps its position and notation. */
export function setDueDate(text: string, dueDate: CalendarDate | null): string {
  if (dueDate === null) return removeDueDate(text);
  if (parseDueDate(text) === null) return `${text} due:${dueDate}`.trimStart();
  return replaceValidDates(text, DUE_DATE_PATTERN, (prefix) => prefix + dueDate);
}
