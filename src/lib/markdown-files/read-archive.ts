import { unzipSync, type UnzipFileInfo } from 'fflate';

import { MAX_IMPORT_BYTES, type InputFile } from '@/lib/files/file';
import { UserFacingError } from '@/lib/user-facing-error';

type EntryFilter = (path: string, byteLength: number) => boolean;

function getEntryPath(entry: UnzipFileInfo): string {
  return entry.name.replaceAll('\\', '/').replace(/^\.?\//, '');
}

function getExpandedSize(entry: UnzipFileInfo): number {
  return Math.max(entry.originalSize, entry.size);
}

function extractEntries(
  bytes: Uint8Array,
  filter: (entry: UnzipFileInfo) => boolean,
): Record<string, Uint8Array> {
  // macOS writes UTF-8 names without setting the archive's UTF-8 flag.
  const nameDecoder = new TextDecoder();
  try {
    return unzipSync(bytes, { filter, filenameDecoder: (nameBytes) => nameDecoder.decode(nameBytes) });
  } catch (cause) {
    throw new UserFacingError('bytes is not a readable ZIP archive', 'Damaged or password-protected ZIP', {
      cause,
    });
  }
}

function listEntries(bytes: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  extractEntries(bytes, (entry) => {
    entries.push(entry);
    return false;
  });
  return entries.filter((entry) => !getEntryPath(entry).endsWith('/'));
}

/** Lists the files of a ZIP archive. Only those that pass `shouldExtract` can be read. */
export function readArchive(bytes: Uint8Array, shouldExtract: EntryFilter): InputFile[] {
  const entries = listEntries(bytes);
  const expandedByteLength = entries.reduce((total, entry) => total + getExpandedSize(entry), 0);
  if (expandedByteLength > MAX_IMPORT_BYTES) {
    throw new UserFacingError(
      `expandedByteLength ${expandedByteLength} exceeds MAX_IMPORT_BYTES ${MAX_IMPORT_BYTES}`,
      'Expands to more than 100 MB',
    );
  }
  if (new Set(entries.map((entry) => entry.name)).size < entries.length) {
    throw new UserFacingError('archive entry names are not unique', 'Its file names repeat or aren’t UTF-8');
  }

  const contents = extractEntries(bytes, (entry) =>
    shouldExtract(getEntryPath(entry), getExpandedSize(entry)),
  );
  return entries.map((entry) => ({
    name: getEntryPath(entry),
    byteLength: getExpandedSize(entry),
    modifiedAt: entry.mtime.toISOString(),
    readBytes: async () => contents[entry.name],
  }));
}
