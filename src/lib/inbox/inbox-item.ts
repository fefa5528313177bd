import type { ExtractedAction } from '@/lib/actions/extract-actions';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { Timestamp } from '@/lib/dates/timestamp';
import type { InboxFilter } from '@/lib/preferences';

export const MAX_QUICK_TODO_LENGTH = 500;
export const QUICK_TODO_FULL_MESSAGE = 'A quick to-do can hold 500 characters.';
export const INBOX_PAGE_SIZE = 50;

export interface DueFields {
  dueDate: CalendarDate | null;
  /** A unique key in the order of the due date grouping. */
  dueSortKey: string;
}

export interface Action extends ExtractedAction, DueFields {
  /** `noteId:lineIndex` */
  id: string;
  noteId: string;
  noteTitle: string;
  noteUpdatedAt: Timestamp;
  heading: string | null;
}

export interface QuickTodo {
  id: string;
  text: string;
  done: boolean;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  completedAt: Timestamp | null;
}

export interface QuickTodoItem extends QuickTodo, DueFields {
  kind: 'quick';
}

export type InboxItem = Action | QuickTodoItem;
export type InboxGrouping = 'source' | 'dueDate';
export type InboxCounts = Record<InboxFilter, number>;

export interface InboxView {
  filter: InboxFilter;
  grouping: InboxGrouping;
  today: CalendarDate;
}

/** The values of `done` that each filter lists, in display order. */
export const DONE_STATES_BY_FILTER: Record<InboxFilter, boolean[]> = {
  all: [false, true],
  active: [false],
  done: [true],
};

/** An imported quick to-do can have any id, so `id` alone is not unique across the two kinds of item. */
export function getItemKey(item: InboxItem): string {
  return `${item.kind}:${item.id}`;
}
