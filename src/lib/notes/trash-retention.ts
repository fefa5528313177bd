import { MILLISECONDS_PER_DAY } from '@/lib/dates/calendar-date';
import { addMilliseconds, type Timestamp } from '@/lib/dates/timestamp';

export const TRASH_RETENTION_DAYS = 30;

/** Notes that were moved to Trash at or before this instant have expired. */
export function getTrashCutoff(now: Timestamp): Timestamp {
  return addMilliseconds(now, -TRASH_RETENTION_DAYS * MILLISECONDS_PER_DAY);
}

export function countRemainingTrashDays(deletedAt: Timestamp, now: Timestamp): number {
  return Math.ceil((Date.parse(deletedAt) - Date.parse(getTrashCutoff(now))) / MILLISECONDS_PER_DAY);
}
