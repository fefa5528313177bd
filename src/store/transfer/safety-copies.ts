import { createBackupFile, type Backup } from '@/lib/backup/backup';
import { MILLISECONDS_PER_DAY } from '@/lib/dates/calendar-date';
import type { Timestamp } from '@/lib/dates/timestamp';
import type { InputFile } from '@/lib/files/file';
import type { AppServices } from '@/services/app-services';

export const SAFETY_COPY_RETENTION_DAYS = 7;

const FILE_NAME_PATTERN = /^before-replace-(\d+)-(\d+)-notes\.json$/;

/** An ordinary backup of the data as it was just before a Replace. */
export interface SafetyCopy {
  file: InputFile;
  createdAt: Timestamp;
  noteCount: number;
}

export function writeSafetyCopy({ files }: AppServices, backup: Backup): Promise<void> {
  const name = `before-replace-${Date.parse(backup.exportedAt)}-${backup.notes.length}-notes.json`;
  return files.safetyCopyDirectory.writeFile({ ...createBackupFile(backup), name });
}

async function listAllCopies({ files }: AppServices): Promise<SafetyCopy[]> {
  return (await files.safetyCopyDirectory.listFiles()).flatMap((file) => {
    const match = FILE_NAME_PATTERN.exec(file.name);
    if (!match) return [];
    const [, createdAtMs, noteCount] = match.map(Number);
    return [{ file, createdAt: new Date(createdAtMs).toISOString(), noteCount }];
  });
}

function isExpired(copy: SafetyCopy, now: Date): boolean {
  return now.getTime() - Date.parse(copy.createdAt) >= SAFETY_COPY_RETENTION_DAYS * MILLISECONDS_PER_DAY;
}

/** Newest first. */
export async function listSafetyCopies(services: AppServices): Promise<SafetyCopy[]> {
  return (await listAllCopies(services))
    .filter((copy) => !isExpired(copy, services.getCurrentTime()))
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}

export async function deleteExpiredSafetyCopies(services: AppServices): Promise<void> {
  for (const copy of await listAllCopies(services)) {
    if (isExpired(copy, services.getCurrentTime()))
      await services.files.safetyCopyDirectory.deleteFile(copy.file.name);
  }
}
