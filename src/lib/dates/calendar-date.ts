import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

/** A day on the phone's calendar, as `YYYY-MM-DD`. String order is chronological order. */
export type CalendarDate = string;

export const MILLISECONDS_PER_DAY = 86_400_000;

export function toCalendarDate(date: Date): CalendarDate {
  return formatISO(date, { representation: 'date' });
}

/** Returns the local midnight at which `date` starts. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function isValidCalendarDate(date: CalendarDate): boolean {
  return isValid(parseCalendarDate(date));
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  // Date.parse reads a date without a time as UTC, where every day has the same length.
  return (Date.parse(to) - Date.parse(from)) / MILLISECONDS_PER_DAY;
}
