import { expect } from '@playwright/test';

import { test } from '../app-driver';

test('a tick in the Inbox rewrites the note', async ({ app, page }) => {
  await app.pressButtons('New note');
  await app.noteInput.pressSequentially('Errands\nTODO: Email tutor\n- [ ] Buy milk');
  await app.pressButtons('Back');
  await app.selectTab('Inbox');

  await app.getCheckbox('Buy milk').click();
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await app.pressButtons(/^Email tutor/);

  await expect(app.noteInput).toHaveValue('Errands\nTODO: Email tutor\n- [x] Buy milk');
});

test('a saved note survives a reload', async ({ app, page }) => {
  await app.pressButtons('New note');
  await app.noteInput.fill('Lecture notes');
  await page.getByText('Saved', { exact: true }).waitFor();

  await page.reload();

  await expect(app.noteInput).toHaveValue('Lecture notes');
});

test('search finds a word inside a Chinese sentence', async ({ app }) => {
  await app.importNotes('Homework\n明天提交物理作业', 'Budget');

  await app.searchNotes('物理');

  await expect(app.getButton(/^Budget/)).toBeHidden();
  await expect(app.getButton(/^Homework/)).toBeVisible();
});

test('a pinned note moves to the top', async ({ app }) => {
  await app.importNotes('Note A', 'Note B');

  await app.longPressButton(/^Note A/);
  await app.pressButtons('Pin');

  await expect(async () => {
    const [pinnedBox, otherBox] = await Promise.all(
      [/^Note A, pinned/, /^Note B/].map((name) => app.getButton(name).boundingBox()),
    );
    expect(pinnedBox?.y).toBeLessThan(otherBox?.y ?? 0);
  }).toPass();
});

test('a deleted note can be recovered from Trash', async ({ app }) => {
  await app.importNotes('Physics');
  await app.longPressButton(/^Physics/);
  await app.pressButtons('Delete');
  await app.pressDialogButton('Delete this note?', 'Delete');

  await app.pressButtons('Notes menu', 'Trash', /^Physics, 30 days/, 'Restore', 'Back');

  await expect(app.getButton(/^Physics/)).toBeVisible();
});

test('a swiped quick to-do comes back with Undo', async ({ app, page }) => {
  await app.selectTab('Inbox');
  await app.addQuickTodo('Call plumber');
  await app.dragLeft(app.getButton(/^Call plumber/), 200);
  await page.mouse.up();
  await page.getByText('Nothing to do.').waitFor();

  await app.pressButtons('Undo');

  await expect(app.getButton(/^Call plumber/)).toBeVisible();
});

test('a toast leaves the tab bar usable', async ({ app, page }) => {
  await app.selectTab('Inbox');
  await app.addQuickTodo('Call plumber');
  await app.getCheckbox('Call plumber').click();
  await app.getButton('Undo').waitFor();

  await app.selectTab('Notes');

  await expect(page.getByRole('searchbox')).toBeVisible();
  await expect(app.getButton('Undo')).toBeVisible();
});

test('a second browser tab says that it is waiting', async ({ app, context }) => {
  await app.getButton('New note').waitFor();
  const secondPage = await context.newPage();

  await secondPage.goto('/');

  await expect(secondPage.getByText('Jotick is open in another tab')).toBeVisible();
});
