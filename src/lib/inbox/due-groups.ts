import { parseDueDate } from '@/lib/actions/due-date';
import { addCalendarDays, type CalendarDate } from '@/lib/dates/calendar-date';
import type { Timestamp } from '@/lib/dates/timestamp';

import type { DueFields } from './inbox-item';

// Both sort after every date, and the second after the first.
const NO_DATE_KEY = 'none';
const END_KEY = 'z';
const MAX_EPOCH_MS = Date.UTC(10_000, 0);

/** A group holds the items with `startKey < dueSortKey < endKey`. */
interface DueGroup {
  key: string;
  title: string;
  startKey: string;
  endKey: string;
}

/**
 * Items sort by due date, then by newest source, then by line. The key uses `createdAt` because a toggle changes
 * `updatedAt`, which would move the note's other actions across a page boundary.
 */
export function deriveDueFields(
  text: string,
  source: { id: string; createdAt: Timestamp },
  lineIndex = 0,
): DueFields {
  const dueDate = parseDueDate(text);
  const descendingCreationKey = (MAX_EPOCH_MS - Date.parse(source.createdAt)).toString(36).padStart(10, '0');
  const lineKey = String(lineIndex).padStart(6, '0');
  return {
    dueDate,
    dueSortKey: `${dueDate ?? NO_DATE_KEY} ${descendingCreationKey} ${source.id} ${lineKey}`,
  };
}

export function compareDueSortKeys(first: DueFields, second: DueFields): number {
  return first.dueSortKey < second.dueSortKey ? -1 : 1;
}

export function listDueGroups(today: CalendarDate): DueGroup[] {
  const tomorrow = addCalendarDays(today, 1);
  const dayAfterTomorrow = addCalendarDays(today, 2);
  return [
    { key: 'due:overdue', title: 'Overdue', startKey: '', endKey: today },
    { key: 'due:today', title: 'Today', startKey: today, endKey: tomorrow },
    { key: 'due:tomorrow', title: 'Tomorrow', startKey: tomorrow, endKey: dayAfterTomorrow },
    { key: 'due:later', title: 'Later', startKey: dayAfterTomorrow, endKey: NO_DATE_KEY },
    { key: 'due:none', title: 'No date', startKey: NO_DATE_KEY, endKey: END_KEY },
  ];
}

export function findDueGroupIndex(groups: DueGroup[], item: DueFields): number {
  return groups.findIndex((group) => item.dueSortKey < group.endKey);
}
