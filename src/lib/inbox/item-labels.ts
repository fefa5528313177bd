import { removeDueDate } from '@/lib/actions/due-date';
import { removeInlineMarks } from '@/lib/markdown/plain-text';

import type { InboxItem } from './inbox-item';

/** The text of an action or quick to-do as a toast or a screen reader presents it. */
export function formatItemText(text: string): string {
  return removeInlineMarks(removeDueDate(text));
}

export function formatSourceLabel(item: InboxItem): string {
  if (item.kind === 'quick') return 'Quick to-do';
  return item.heading === null ? item.noteTitle : `${item.noteTitle} › ${item.heading}`;
}
