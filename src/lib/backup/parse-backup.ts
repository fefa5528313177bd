import { decodeUtf8, MAX_IMPORT_BYTES, type InputFile } from '@/lib/files/file';
import { UserFacingError } from '@/lib/user-facing-error';

import type { Backup } from './backup';
import { backupSchema } from './backup-schema';
import { describeIssue } from './describe-issue';

const MAX_JSON_DEPTH = 64;
const TOO_DEEP_MESSAGE = 'This file is nested too deeply to be a Jotick backup.';

function assertByteLength(byteLength: number, maxByteLength: number): void {
  if (byteLength > maxByteLength) {
    throw new UserFacingError(
      `byteLength ${byteLength} exceeds maxByteLength ${maxByteLength}`,
      'This file is larger than 100 MB, the most that Jotick can import.',
    );
  }
}

function decodeBackupText(bytes: Uint8Array): string {
  try {
    return decodeUtf8(bytes);
  } catch (cause) {
    throw new UserFacingError(
      'bytes is not valid UTF-8',
      'This file isn’t UTF-8 text. Choose a backup saved as UTF-8 JSON.',
      { cause },
    );
  }
}

function describeJsonError(text: string, error: unknown): string {
  if (text.trim() === '') return 'This file is empty.';
  // Hermes parses JSON recursively, and reports a stack overflow as a RangeError.
  if (error instanceof RangeError) return TOO_DEEP_MESSAGE;
  return /^\s*\{\s*("|$)/.test(text)
    ? 'This file is incomplete or damaged: it isn’t valid JSON.'
    : 'This file isn’t JSON. Choose a backup that Jotick exported.';
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new UserFacingError(
      `text of length ${text.length} is not valid JSON`,
      describeJsonError(text, cause),
      { cause },
    );
  }
}

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

/** Validates and normalizes a backup file. Throws a `UserFacingError` for the first problem in it. */
export function parseBackup(bytes: Uint8Array, maxByteLength = MAX_IMPORT_BYTES): Backup {
  assertByteLength(bytes.byteLength, maxByteLength);
  const value = parseJson(decodeBackupText(bytes));
  if (exceedsDepth(value, MAX_JSON_DEPTH)) {
    throw new UserFacingError(`JSON depth exceeds MAX_JSON_DEPTH ${MAX_JSON_DEPTH}`, TOO_DEEP_MESSAGE);
  }
  const result = backupSchema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new UserFacingError(`${['backup', ...issue.path].join('.')}: ${issue.message}`, describeIssue(issue));
}

/** Refuses an oversized file before reading it. */
export async function readBackupFile(file: InputFile, maxByteLength = MAX_IMPORT_BYTES): Promise<Backup> {
  assertByteLength(file.byteLength ?? 0, maxByteLength);
  return parseBackup(await file.readBytes(), maxByteLength);
}
