import { buf as computeCrc32 } from 'crc-32';
import { unzipSync, type UnzipFileInfo } from 'fflate';

import { MAX_IMPORT_BYTES, type InputFile } from '@/lib/files/file';
import { UserFacingError } from '@/lib/user-facing-error';

const CENTRAL_HEADER = { signature: 0x02014b50, checksumOffset: 16, length: 46 };
const DAMAGED_ARCHIVE_REASON = 'Damaged or password-protected ZIP';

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
    throw new UserFacingError('bytes is not a readable ZIP archive', DAMAGED_ARCHIVE_REASON, {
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
  return entries;
}

/** Reads each entry's CRC-32 from the central directory at the end of the archive. fflate does not check them. */
function readChecksums(bytes: Uint8Array, entryCount: number): number[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const checksums: number[] = [];
  for (
    let offset = bytes.length - CENTRAL_HEADER.length;
    offset >= 0 && checksums.length < entryCount;
    offset -= 1
  ) {
    if (view.getUint32(offset, true) === CENTRAL_HEADER.signature) {
      checksums.push(view.getInt32(offset + CENTRAL_HEADER.checksumOffset, true));
    }
  }
  return checksums.reverse();
}

function verifyChecksum(content: Uint8Array, expectedChecksum: number): Uint8Array {
  if (computeCrc32(content) === expectedChecksum) return content;
  throw new UserFacingError(
    `content does not match expectedChecksum ${expectedChecksum}`,
    DAMAGED_ARCHIVE_REASON,
  );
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
  const checksums = readChecksums(bytes, entries.length);
  const files = entries.map((entry, entryIndex) => ({
    name: getEntryPath(entry),
    byteLength: getExpandedSize(entry),
    modifiedAt: entry.mtime.toISOString(),
    readBytes: async () => verifyChecksum(contents[entry.name], checksums[entryIndex]),
  }));
  return files.filter((file) => !file.name.endsWith('/'));
}
