import { delay } from 'es-toolkit/promise/delay';

import { processInBatches, type ProgressListener } from '@/lib/batches';
import { decodeUtf8, MAX_IMPORT_BYTES, type InputFile } from '@/lib/files/file';
import { assertBodyLength, MAX_BODY_LENGTH } from '@/lib/notes/note';
import { normalizeStoredText } from '@/lib/text/stored-text';
import { getUserMessage, UserFacingError } from '@/lib/user-facing-error';

import { addTitleHeading, getNoteName, NOTE_EXTENSION_PATTERN, type MarkdownNote } from './markdown-note';
import { readArchive } from './read-archive';

export interface SkippedFile {
  path: string;
  reason: string;
}

interface ReadResult {
  notes: MarkdownNote[];
  skippedFiles: SkippedFile[];
}

const ARCHIVE_EXTENSION_PATTERN = /\.(?:zip|textpack|bear2bk)$/i;
const HIDDEN_PATH_PATTERN = /(?:^|\/)(?:\.[^./]|__MACOSX\/)/;
// A UTF-16 code unit takes at most three UTF-8 bytes, and so does the byte order mark.
const MAX_NOTE_BYTES = 3 * (MAX_BODY_LENGTH + 1);
const TOO_LONG_REASON = 'Longer than 200,000 characters';
const NOT_UTF8_REASON = 'Not UTF-8 text';

/** Returns why a file is not a note, as far as its path and size tell. */
function getSkipReason(path: string, byteLength = 0): string | undefined {
  if (HIDDEN_PATH_PATTERN.test(path)) return 'Hidden or system file';
  if (!NOTE_EXTENSION_PATTERN.test(path)) return 'Not a Markdown or text file';
  if (path.includes('\uFFFD')) return 'Its name isn’t UTF-8';
  return byteLength > MAX_NOTE_BYTES ? TOO_LONG_REASON : undefined;
}

function decodeNoteText(bytes: Uint8Array): string {
  // Stored text cannot hold NUL, and removing it would garble a binary or UTF-16 file.
  if (bytes.includes(0)) throw new UserFacingError('bytes contains NUL', NOT_UTF8_REASON);
  try {
    return normalizeStoredText(decodeUtf8(bytes));
  } catch (cause) {
    throw new UserFacingError('bytes is not valid UTF-8', NOT_UTF8_REASON, { cause });
  }
}

async function readNote(file: InputFile): Promise<MarkdownNote> {
  const skipReason = getSkipReason(file.name, file.byteLength);
  if (skipReason)
    throw new UserFacingError(`file ${file.name} of byteLength ${file.byteLength} is not a note`, skipReason);
  const body = addTitleHeading(decodeNoteText(await file.readBytes()), getNoteName(file.name));
  assertBodyLength(body, TOO_LONG_REASON);
  return { path: file.name, body, modifiedAt: file.modifiedAt };
}

async function expandFile(file: InputFile): Promise<InputFile[]> {
  if (!ARCHIVE_EXTENSION_PATTERN.test(file.name)) return [file];
  if ((file.byteLength ?? 0) > MAX_IMPORT_BYTES) {
    throw new UserFacingError(
      `byteLength ${file.byteLength} exceeds MAX_IMPORT_BYTES ${MAX_IMPORT_BYTES}`,
      'Larger than 100 MB',
    );
  }
  return readArchive(
    await file.readBytes(),
    (path, byteLength) => getSkipReason(path, byteLength) === undefined,
  );
}

/** Reads note files and ZIP archives of them. A file that cannot be imported whole is skipped, with the reason. */
export async function readMarkdownFiles(
  pickedFiles: InputFile[],
  onProgress?: ProgressListener,
): Promise<ReadResult> {
  const expandedFiles: InputFile[][] = [];
  const notes: MarkdownNote[] = [];
  const skippedFiles: SkippedFile[] = [];

  function skipFile(file: InputFile, error: unknown): void {
    skippedFiles.push({ path: file.name, reason: getUserMessage(error, 'Couldn’t be read') });
  }

  async function readBatch(files: InputFile[]): Promise<void> {
    for (const file of files) {
      try {
        notes.push(await readNote(file));
      } catch (error) {
        skipFile(file, error);
      }
    }
    // Archive entries are already in memory, so nothing else yields to rendering.
    await delay(0);
  }

  for (const file of pickedFiles) {
    try {
      expandedFiles.push(await expandFile(file));
    } catch (error) {
      skipFile(file, error);
    }
  }
  await processInBatches(expandedFiles.flat(), readBatch, onProgress);
  return { notes, skippedFiles };
}
