import { delay } from 'es-toolkit/promise/delay';
import { Zip, ZipDeflate } from 'fflate';

import type { Backup, BackupNote } from '@/lib/backup/backup';
import { processInBatches, type ProgressListener } from '@/lib/batches';
import { encodeUtf8, type OutputFile } from '@/lib/files/file';
import { createFileStem, formatFileTimestamp } from '@/lib/files/file-name';

type ExportedNote = Pick<BackupNote, 'title' | 'body' | 'updatedAt'>;

const QUICK_TODOS_TITLE = 'Quick to-dos';
// fflate rejects a modification time outside this range.
const MIN_ZIP_TIME_MS = Date.UTC(1980, 0, 2);
const MAX_ZIP_TIME_MS = Date.UTC(2099, 0, 1);

export function createNoteFile({ title, body }: ExportedNote): OutputFile {
  // An empty file counts as a failed write, so an empty note is one empty line.
  return { name: `${createFileStem(title)}.md`, mimeType: 'text/markdown', bytes: encodeUtf8(body || '\n') };
}

function createQuickTodoChecklist({ quickTodos, exportedAt }: Backup): ExportedNote {
  const lines = quickTodos.map(({ text, done }) => `- [${done ? 'x' : ' '}] ${text.replaceAll('\n', ' ')}`);
  return {
    title: QUICK_TODOS_TITLE,
    body: `# ${QUICK_TODOS_TITLE}\n\n${lines.join('\n')}\n`,
    updatedAt: exportedAt,
  };
}

/** Returns a function that gives each title a name that is unique even on a case-insensitive file system. */
function createNameAllocator(): (title: string) => string {
  const usedStems = new Set<string>();
  const lastCopyNumbers = new Map<string, number>();
  return (title) => {
    const baseStem = createFileStem(title);
    let copyNumber = lastCopyNumbers.get(baseStem) ?? 1;
    let stem = baseStem;
    while (usedStems.has(stem.toLowerCase())) {
      copyNumber += 1;
      stem = `${baseStem} (${copyNumber})`;
    }
    usedStems.add(stem.toLowerCase());
    lastCopyNumbers.set(baseStem, copyNumber);
    return `${stem}.md`;
  };
}

function concatenateBytes(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** One `.md` file per note, and the quick to-dos as one checklist. */
export async function createMarkdownArchive(
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<OutputFile> {
  const allocateName = createNameAllocator();
  const chunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });

  async function compressBatch(notes: ExportedNote[]): Promise<void> {
    for (const note of notes) {
      const entry = new ZipDeflate(allocateName(note.title), { level: 1, mem: 2 });
      entry.mtime = Math.min(Math.max(Date.parse(note.updatedAt), MIN_ZIP_TIME_MS), MAX_ZIP_TIME_MS);
      archive.add(entry);
      entry.push(encodeUtf8(note.body), true);
    }
    // Compression is synchronous, so nothing else yields to rendering.
    await delay(0);
  }

  const checklists = backup.quickTodos.length > 0 ? [createQuickTodoChecklist(backup)] : [];
  await processInBatches([...backup.notes, ...checklists], compressBatch, onProgress);
  archive.end();
  return {
    name: `jotick-notes-${formatFileTimestamp(new Date(backup.exportedAt))}.zip`,
    mimeType: 'application/zip',
    bytes: concatenateBytes(chunks),
  };
}
