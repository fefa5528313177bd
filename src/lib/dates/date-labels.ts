import { countDaysBetween, toCalendarDate, type CalendarDate } from './calendar-date';
import type { Timestamp } from './timestamp';

function createDateFormatter(options: Intl.DateTimeFormatOptions): (date: CalendarDate) => string {
  let formatter: Intl.DateTimeFormat | undefined;
  return (date) => {
    // UTC on both sides keeps the cached formatter correct after the phone changes time zone.
    formatter ??= new Intl.DateTimeFormat('en-GB', { ...options, timeZone: 'UTC' });
    return formatter.format(Date.parse(date));
  };
}

const formatWeekday = createDateFormatter({ weekday: 'short' });
const formatDayAndMonth = createDateFormatter({ day: 'numeric', month: 'short' });

/** "14 Mar", with the year if it is not the current one. */
export function formatShortDate(date: CalendarDate, today: CalendarDate): string {
  const year = date.slice(0, 4);
  return today.startsWith(year) ? formatDayAndMonth(date) : `${formatDayAndMonth(date)} ${year}`;
}

export function formatWeekdayAndDate(date: CalendarDate, today: CalendarDate): string {
  return `${formatWeekday(date)} ${formatShortDate(date, today)}`;
}

function formatTime(timestamp: Timestamp): string {
  return new Date(timestamp).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

export function formatDueDate(dueDate: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount === -1) return 'Yesterday';
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  return dayCount > 1 && dayCount < 7 ? formatWeekday(dueDate) : formatShortDate(dueDate, today);
}

/** The shortest clear label for a past instant: "9:41", "Yesterday", "Thu" or "2 Jan". */
export function formatListTime(timestamp: Timestamp, today: CalendarDate): string {
  const date = toCalendarDate(new Date(timestamp));
  const dayCount = countDaysBetween(date, today);
  if (dayCount === 0) return formatTime(timestamp);
  if (dayCount === 1) return 'Yesterday';
  return dayCount > 1 && dayCount < 7 ? formatWeekday(date) : formatShortDate(date, today);
}

/** "Today, 9:41" or "2 Jan, 9:41". */
export function formatDateAndTime(timestamp: Timestamp, today: CalendarDate): string {
  return `${formatDueDate(toCalendarDate(new Date(timestamp)), today)}, ${formatTime(timestamp)}`;
}

/** "today", "yesterday" or "3 days ago". */
export function formatDaysAgo(timestamp: Timestamp, today: CalendarDate): string {
  const dayCount = countDaysBetween(toCalendarDate(new Date(timestamp)), today);
  if (dayCount <= 0) return 'today';
  return dayCount === 1 ? 'yesterday' : `${dayCount} days ago`;
}
