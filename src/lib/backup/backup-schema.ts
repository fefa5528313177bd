import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod/v3';

import { MAX_QUICK_TODO_LENGTH } from '@/lib/inbox/inbox-item';
import { MAX_BODY_LENGTH } from '@/lib/notes/note';
import { summarizeBody } from '@/lib/notes/summarize-body';
import { INBOX_FILTERS, THEME_PREFERENCES } from '@/lib/preferences';
import { normalizeStoredText } from '@/lib/text/stored-text';

import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from './backup';

const textSchema = z.string().transform(normalizeStoredText);
const idSchema = textSchema.pipe(z.string().min(1));

// Timestamps are compared as strings, which requires UTC and a four-digit year.
const timestampSchema = z
  .string()
  .transform((text) => text.replace(' ', 'T'))
  .pipe(z.string().datetime({ offset: true, local: true }))
  .transform((text) => parseISO(text))
  .refine((date) => date.getUTCFullYear() >= 0 && date.getUTCFullYear() < 9999)
  .transform((date) => date.toISOString());

const noteSchema = z
  .object({
    id: idSchema,
    body: textSchema.pipe(z.string().max(MAX_BODY_LENGTH)),
    pinned: z.boolean(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .transform((note) => ({ ...note, title: summarizeBody(note.body).title }));

const quickTodoSchema = z
  .object({
    id: idSchema,
    text: textSchema.pipe(z.string().min(1).max(MAX_QUICK_TODO_LENGTH)),
    done: z.boolean(),
    createdAt: timestampSchema,
    completedAt: timestampSchema.nullable(),
    updatedAt: timestampSchema.optional(),
  })
  .transform((todo) => ({ ...todo, updatedAt: todo.updatedAt ?? todo.completedAt ?? todo.createdAt }));

function checkUniqueIds(records: { id: string }[], context: z.RefinementCtx): void {
  const seenIds = new Set<string>();
  records.forEach(({ id }, index) => {
    if (seenIds.has(id))
      context.addIssue({ code: 'custom', path: [index, 'id'], message: `duplicate id ${id}` });
    seenIds.add(id);
  });
}

/** Keys are validated in this order, so a wrong format or version is always the first issue. */
export const backupSchema: z.ZodType<Backup, z.ZodTypeDef, unknown> = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  exportedAt: timestampSchema,
  notes: z.array(noteSchema).superRefine(checkUniqueIds),
  quickTodos: z.array(quickTodoSchema).superRefine(checkUniqueIds),
  settings: z.object({
    theme: z.string().toLowerCase().pipe(z.enum(THEME_PREFERENCES)),
    inboxFilter: z.string().toLowerCase().pipe(z.enum(INBOX_FILTERS)),
  }),
});
