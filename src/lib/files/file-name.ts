import { formatISO } from 'date-fns/formatISO';

import { truncateText } from '@/lib/text/stored-text';

// 60 code units take at most 180 bytes, which leaves room for a suffix within the usual limit of 255.
const MAX_STEM_LENGTH = 60;
// Characters that a file system rejects, direction overrides, and U+FFFD, which marks an undecodable name.
const UNSAFE_CHARACTER_PATTERN = /[\p{Cc}\uFFFD\u202A-\u202E\u2066-\u2069\\/:*?"<>|\s]+/gu;
const WINDOWS_DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** Converts a title to a file name without extension that is valid on Android, iOS, macOS and Windows. */
export function createFileStem(title: string): string {
  const safeText = title
    .normalize('NFC')
    .replace(UNSAFE_CHARACTER_PATTERN, ' ')
    .replace(/^[. ]+/, '');
  const stem = truncateText(safeText, MAX_STEM_LENGTH).replace(/[. ]+$/, '');
  return stem.replace(WINDOWS_DEVICE_NAME_PATTERN, '$1_') || 'Untitled';
}

/** Local time as `2027-01-09-094107`. With the seconds, a name does not collide with an earlier export. */
export function formatFileTimestamp(time: Date): string {
  return formatISO(time).slice(0, 19).replace('T', '-').replaceAll(':', '');
}
