import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { createTextFile, test } from '../app-driver';

test.beforeEach(async ({ app }) => {
  await app.importBackup();
  await app.pressButtons('Notes menu', 'Settings');
});

test('Replace restores an exported backup', async ({ app, page }) => {
  const backup = await app.downloadFile('Export backup');
  await app.pressButtons('Back', /^Budget/);
  await app.noteInput.fill('Overwritten');
  await app.pressButtons('Back', 'Notes menu', 'Settings');

  await app.pickFiles('Import backup', await backup.path());
  await app.pressButtons('Replace all');
  await page.getByText('Imported 7 notes, 3 quick to-dos').waitFor();
  await app.pressButtons('Back');

  await expect(app.getButton(/^Budget, .*0 of 4 open/)).toBeVisible();
});

test('a file that is not JSON is rejected', async ({ app, page }) => {
  await app.pickFiles('Import backup', createTextFile('essay.txt', 'Not a backup'));

  await expect(page.getByText('This file isn’t JSON.')).toBeVisible();
});

test('importing a Markdown export into the same app skips every note', async ({ app, page }) => {
  const archive = await app.downloadFile('Export as Markdown');

  await app.pickFiles(
    'Import Markdown files',
    createTextFile(archive.suggestedFilename(), readFileSync(await archive.path())),
  );

  await expect(page.getByText('Already in your notes')).toHaveCount(7);
});
