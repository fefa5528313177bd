import { str as computeCrc32 } from 'crc-32';

import { processInBatches, type ProgressListener } from '@/lib/batches';
import type { MarkdownNote } from '@/lib/markdown-files/markdown-note';
import { summarizeBody } from '@/lib/notes/summarize-body';

import type { DatabaseContext } from '../database-context';
import { writeNotes, type NoteRecord } from '../notes/write-notes';

type Candidate = Required<NoteRecord> & { title: string };

function createCandidate({ now, createId }: DatabaseContext, { body, modifiedAt }: MarkdownNote): Candidate {
  const { title } = summarizeBody(body);
  const timestamp = modifiedAt !== undefined && modifiedAt < now ? modifiedAt : now;
  return {
    id: createId(),
    title,
    body,
    pinned: false,
    createdAt: timestamp,
    updatedAt: timestamp,
    deletedAt: null,
    // Recognizes the same file in a later import, even after its note has been edited.
    importChecksum: `${computeCrc32(body)} ${body.length} ${title}`,
  };
}

async function findDuplicateIndexes(
  { connection }: DatabaseContext,
  candidates: Candidate[],
  maxRowId: number,
): Promise<Set<number>> {
  const rows = await connection.selectRows<{ candidateIndex: number }>(
    `SELECT key AS candidateIndex
     FROM json_each(?)
     WHERE EXISTS (
       SELECT 1
       FROM notes
       WHERE deleted_at IS NULL AND +row_id <= ? AND (
         import_checksum = value ->> 'importChecksum' OR (
           title = value ->> 'title'
           AND octet_length(body) = octet_length(value ->> 'body')
           AND body = value ->> 'body'
         )
       )
     )`,
    [JSON.stringify(candidates), maxRowId],
  );
  return new Set(rows.map((row) => row.candidateIndex));
}

/** Adds the notes that the app does not have yet, and returns the others. */
export async function importMarkdownNotes(
  context: DatabaseContext,
  notes: MarkdownNote[],
  onProgress?: ProgressListener,
): Promise<MarkdownNote[]> {
  // Only notes from before this import count as duplicates: an export can hold two identical notes.
  const [{ maxRowId }] = await context.connection.selectRows<{ maxRowId: number }>(
    'SELECT ifnull(max(row_id), 0) AS maxRowId FROM notes',
  );
  const duplicates: MarkdownNote[] = [];

  async function importBatch(batch: MarkdownNote[]): Promise<void> {
    const candidates = batch.map((note) => createCandidate(context, note));
    const duplicateIndexes = await findDuplicateIndexes(context, candidates, maxRowId);
    duplicates.push(...batch.filter((_note, index) => duplicateIndexes.has(index)));
    await writeNotes(
      context,
      candidates.filter((_candidate, index) => !duplicateIndexes.has(index)),
    );
  }

  await processInBatches(notes, importBatch, onProgress);
  return duplicates;
}
