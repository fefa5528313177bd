import { describe, expect } from 'vitest';

import { it } from '@test/repository-test';
import { MINUTE_MS } from '@test/test-clock';

describe('a quick to-do', () => {
  it.for([0, 501])('cannot have %i characters', async (length, { repository }) => {
    await expect(repository.addQuickTodo('a'.repeat(length))).rejects.toThrow(`text.length ${length}`);
  });

  it('records when it was completed', async ({ repository, clock }) => {
    const { id } = await repository.addQuickTodo('Call plumber');
    clock.advanceTime(MINUTE_MS);

    await repository.updateQuickTodo(id, { done: true });

    expect((await repository.exportBackup()).quickTodos).toMatchObject([
      { completedAt: clock.getCurrentTime().toISOString() },
    ]);
  });

  it('has no completion time after it is reopened', async ({ repository }) => {
    const { id } = await repository.addQuickTodo('Call plumber');
    await repository.updateQuickTodo(id, { done: true });

    await repository.updateQuickTodo(id, { done: false });

    expect((await repository.exportBackup()).quickTodos).toMatchObject([{ done: false, completedAt: null }]);
  });

  it('is restored unchanged after it was deleted', async ({ repository, clock }) => {
    const todo = await repository.addQuickTodo('Call plumber');
    const { quickTodos } = await repository.exportBackup();
    await repository.deleteQuickTodo(todo.id);
    clock.advanceTime(MINUTE_MS);

    await repository.restoreQuickTodo(todo);

    expect((await repository.exportBackup()).quickTodos).toEqual(quickTodos);
  });

  it('is counted together with the actions of notes', async ({ repository }) => {
    await repository.saveNote({ id: 'note-1', body: 'TODO: a\nDONE: b' });

    await repository.addQuickTodo('Call plumber');

    expect(await repository.countInboxItems()).toEqual({ all: 3, active: 2, done: 1 });
  });
});
