import { isValidCalendarDate, type CalendarDate } from '@/lib/dates/calendar-date';

// `due:2027-03-14`, or `📅 2027-03-14` as Obsidian Tasks writes it, with the space before it.
const DUE_PREFIX = String.raw`(?<![^\s(])due:|📅\uFE0F? ?`;
const DUE_DATE_PATTERN = new RegExp(String.raw`(\s?(?:${DUE_PREFIX}))(\d{4}-\d{2}-\d{2})(?![\w-])`, 'g');

/** Returns the first valid due date in the text of an action or quick to-do. */
export function parseDueDate(text: string): CalendarDate | null {
  for (const [, , date] of text.matchAll(DUE_DATE_PATTERN)) {
    if (isValidCalendarDate(date)) return date;
  }
  return null;
}

/** Text that consists only of a due date is returned unchanged, because an empty action would disappear. */
export function removeDueDate(text: string): string {
  const remainder = text.replace(DUE_DATE_PATTERN, (match, _prefix: string, date: string) =>
    isValidCalendarDate(date) ? '' : match,
  );
  return remainder.trim() || text;
}

/** Sets, changes or removes the due date. An existing date keeps its position and notation. */
export function setDueDate(text: string, dueDate: CalendarDate | null): string {
  if (dueDate === null) return removeDueDate(text);
  if (parseDueDate(text) === null) return `${text} due:${dueDate}`.trimStart();
  return text.replace(DUE_DATE_PATTERN, (match, prefix: string, date: string) =>
    isValidCalendarDate(date) ? prefix + dueDate : match,
  );
}
