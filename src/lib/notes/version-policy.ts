import { addMilliseconds, type Timestamp } from '@/lib/dates/timestamp';
import { findTextChange } from '@/lib/text/text-change';

export const MAX_VERSIONS_PER_NOTE = 50;
export const MAX_VERSION_CHARACTERS_PER_NOTE = 2_000_000;
export const MAX_VERSION_CHARACTERS = 20_000_000;

const VERSION_INTERVAL_MS = 10 * 60_000;
const LARGE_REMOVAL_LENGTH = 200;
const MIN_REMOVAL_LENGTH = 8;

interface PendingSave {
  previousBody: string;
  nextBody: string;
  isFirstChangeSinceOpen: boolean;
  /** When the latest version was kept or, if there is none, when the note was created. */
  lastVersionAt: Timestamp;
  now: Timestamp;
}

function isLargeRemoval(previousBody: string, nextBody: string): boolean {
  const { start, end } = findTextChange(previousBody, nextBody);
  const threshold = Math.min(LARGE_REMOVAL_LENGTH, Math.max(MIN_REMOVAL_LENGTH, previousBody.length / 2));
  return end - start >= threshold;
}

export function shouldKeepVersion(save: PendingSave): boolean {
  return (
    save.isFirstChangeSinceOpen ||
    save.now >= addMilliseconds(save.lastVersionAt, VERSION_INTERVAL_MS) ||
    isLargeRemoval(save.previousBody, save.nextBody)
  );
}
