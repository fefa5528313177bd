import { describe, expect } from 'vitest';

import { getItemKey, INBOX_PAGE_SIZE, type InboxItem, type InboxView } from '@/lib/inbox/inbox-item';
import { buildInboxRows } from '@/lib/inbox/inbox-rows';
import { INBOX_FILTERS } from '@/lib/preferences';
import { createBackup, createBackupNote, createList, createQuickTodo } from '@test/fixtures';
import { readAllPages } from '@test/read-all-pages';
import { it } from '@test/repository-test';

import type { NotesRepository } from '../notes-repository';

const today = '2027-01-09';
const DUE_TEXTS = [
  '',
  'due:2027-01-02',
  'due:2027-01-08',
  'due:2027-01-09',
  'due:2027-01-10',
  'due:2027-01-11',
  'due:2028-01-01',
];
const VIEWS = (['source', 'dueDate'] as const).flatMap((grouping) =>
  INBOX_FILTERS.map((filter) => ({ filter, grouping, today })),
);

const BACKUP = createBackup({
  notes: createList(60, (noteIndex) =>
    createBackupNote({
      id: `note-${noteIndex}`,
      body: DUE_TEXTS.map(
        (dueText, index) => `- [${(noteIndex + index) % 3 ? ' ' : 'x'}] Task ${dueText}`,
      ).join('\n'),
      updatedAt: `2027-01-0${1 + (noteIndex % 4)}T00:00:00.000Z`,
    }),
  ),
  quickTodos: createList(130, (index) =>
    createQuickTodo({ id: `todo-${index}`, text: `Call ${DUE_TEXTS[index % 7]}`, done: index % 2 === 0 }),
  ),
});

function readAllItems(repository: NotesRepository, view: InboxView) {
  return readAllPages<InboxItem>(INBOX_PAGE_SIZE, (after) => repository.listInboxItems(view, after));
}

function buildRows(items: InboxItem[], view: InboxView) {
  return buildInboxRows(items, { view, collapsedGroupKeys: new Set(), previousDoneByKey: new Map() });
}

describe('listInboxItems', () => {
  it.for(VIEWS)('lists each item once for $filter by $grouping', async (view, { repository }) => {
    await repository.importBackup(BACKUP, 'replace');
    const expectedCount = (await repository.countInboxItems())[view.filter];

    const itemKeys = (await readAllItems(repository, view)).map(getItemKey);

    expect(itemKeys).toHaveLength(expectedCount);
    expect(new Set(itemKeys).size).toBe(expectedCount);
  });

  it.for(VIEWS)('loads pages in display order for $filter by $grouping', async (view, { repository }) => {
    await repository.importBackup(BACKUP, 'replace');

    const items = await readAllItems(repository, view);

    const rowKeys = buildRows(items, view).flatMap((row) => (row.type === 'item' ? [row.key] : []));
    expect(items.map(getItemKey)).toEqual(rowKeys);
  });

  it('never splits the actions of a note across pages', async ({ repository }) => {
    await repository.saveNote({ id: 'note-1', body: 'TODO: Task\n'.repeat(120) });

    expect(await repository.listInboxItems({ filter: 'active', grouping: 'source', today })).toHaveLength(
      120,
    );
  });

  it('loads one item of a collapsed due group', async ({ repository }) => {
    await repository.importBackup(BACKUP, 'replace');
    await repository.setGroupCollapsed('due:today', true);

    const items = await readAllItems(repository, { filter: 'all', grouping: 'dueDate', today });

    expect(items.filter((item) => item.dueDate === today)).toHaveLength(1);
  });

  it('groups by due date around today', async ({ repository }) => {
    const view = { filter: 'active', grouping: 'dueDate', today } as const;
    await repository.saveNote({
      id: 'note-1',
      body: DUE_TEXTS.map((dueText) => `TODO: Task ${dueText}`).join('\n'),
    });

    const rows = buildRows(await repository.listInboxItems(view), view);

    expect(rows.map((row) => (row.type === 'header' ? row.title : row.item.dueDate))).toEqual(
      [
        ['Overdue', '2027-01-02', '2027-01-08'],
        ['Today', '2027-01-09'],
        ['Tomorrow', '2027-01-10'],
        ['Later', '2027-01-11', '2028-01-01'],
        ['No date', null],
      ].flat(),
    );
  });
});
