import type { ZodIssue } from 'zod/v3';

import { formatCount } from '@/lib/text/format-count';

import { BACKUP_VERSION } from './backup';

const RECORD_NAMES: Record<string, string> = { notes: 'Note', quickTodos: 'Quick to-do' };

const FIELD_NAMES: Record<string, string | undefined> = {
  exportedAt: 'export date',
  notes: 'list of notes',
  quickTodos: 'list of quick to-dos',
  settings: 'settings section',
  theme: 'theme',
  inboxFilter: 'Inbox filter',
  id: 'ID',
  body: 'text',
  text: 'text',
  pinned: 'pin state',
  done: 'done state',
  createdAt: 'creation date',
  updatedAt: 'edit date',
  completedAt: 'completion date',
};

function describeProblem(issue: ZodIssue): string {
  const fieldKey = String(issue.path.at(-1));
  const fieldName = FIELD_NAMES[fieldKey];
  if (fieldName === undefined) return 'is damaged';
  if (issue.code === 'too_big') return `is longer than ${formatCount(Number(issue.maximum), 'character')}`;
  if (issue.code === 'custom' && fieldKey === 'id') return 'has the same ID as an earlier one';
  const isAbsent = issue.code === 'invalid_type' && ['undefined', 'null'].includes(issue.received);
  return isAbsent || issue.code === 'too_small' ? `has no ${fieldName}` : `has an invalid ${fieldName}`;
}

/** Describes a schema issue and its location in the user's words: "Note 3 has no text." */
export function describeIssue(issue: ZodIssue): string {
  const [rootKey, recordIndex] = issue.path;
  if (rootKey === undefined || rootKey === 'format') return 'This file isn’t in Jotick’s backup format.';
  if (rootKey === 'version') {
    const isNewer =
      issue.code === 'invalid_literal' &&
      typeof issue.received === 'number' &&
      issue.received > BACKUP_VERSION;
    return isNewer
      ? 'This backup is from a newer version of Jotick. Update the app to import it.'
      : 'This backup has an unknown version.';
  }
  const subject =
    typeof recordIndex === 'number' ? `${RECORD_NAMES[rootKey]} ${recordIndex + 1}` : 'This backup';
  return `${subject} ${describeProblem(issue)}.`;
}
