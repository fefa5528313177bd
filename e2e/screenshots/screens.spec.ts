import { createList } from '@test/fixtures';

import { createTextFile, test as appTest } from '../app-driver';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 1024, height: 768 },
];
const ANIMATION_WAIT_MS = 700;

const LONG_TITLE_NOTE = `# ${'A very long title about the quarterly planning workshop '.repeat(3)}

## A section heading that is also much longer than a phone is wide
- [ ] ${'An action that wraps over several lines with `code` and **bold** text. '.repeat(2)}due:2028-11-30
  - [x] A nested action
1. [ ] A numbered action

| Module | Lecturer's room | Credits | Assessment | Deadline | Remarks |
| :-- | :-: | --: | -- | -- | -- |
| Mechanics | B 204 | 15 | Exam and two lab reports | 14 May | Bring a calculator and the formula sheet |

\`\`\`js
const totalCredits = modules.filter((module) => module.isPassed).reduce((sum, module) => sum + module.credits, 0);
\`\`\`

![Floor plan](https://example.com/plan.png) <b>HTML stays text</b>

---
${'Unbroken'.repeat(12)}`;

const RIGHT_TO_LEFT_NOTE =
  '# اجتماع المشروع\n\nموعد التسليم في **شهر مارس**.\n\n- [ ] إرسال العرض due:2027-01-10\n- [x] לקבוע פגישה';

const test = appTest.extend<{ captureScreen: (name: string) => Promise<void> }>({
  captureScreen: ({ page, colorScheme, viewport }, runTest) =>
    runTest(async (name) => {
      await page.waitForTimeout(ANIMATION_WAIT_MS);
      await page.screenshot({ path: `screenshots/${colorScheme}-${viewport?.width}/${name}.png` });
    }),
});

function defineCaptures() {
  test('empty states', async ({ app, page, captureScreen }) => {
    await page.getByText('No notes yet.').waitFor();
    await captureScreen('empty-notes');
    await app.selectTab('Inbox');
    await captureScreen('empty-inbox');
    await app.selectOption('Done');
    await captureScreen('empty-inbox-done');
    await app.pressButtons('New note');
    await captureScreen('empty-editor');
    for (const [name, url] of Object.entries({
      'empty-trash': '/trash',
      'empty-history': '/history',
      'missing-version': '/version?versionId=1',
      'missing-note': '/editor?noteId=missing',
      'missing-route': '/unknown',
    })) {
      await page.goto(url);
      await page.getByRole('button').first().waitFor();
      await captureScreen(name);
    }
  });

  test('notes and Trash', async ({ app, captureScreen }) => {
    await app.importBackup();
    await app.getButton(/^Budget/).waitFor();
    await captureScreen('notes');
    await app.searchNotes('phys');
    await captureScreen('notes-search');
    await app.searchNotes('zebra');
    await captureScreen('notes-search-empty');
    await app.pressButtons('Clear search');
    await app.longPressButton(/^Physics/);
    await captureScreen('notes-sheet');
    await app.pressButtons('Delete');
    await captureScreen('notes-delete-dialog');
    await app.pressButtons('Delete');
    await captureScreen('notes-toast');
    await app.pressButtons('Notes menu');
    await captureScreen('notes-menu');
    await app.pressButtons('Trash');
    await captureScreen('trash');
    await app.pressButtons(/^Physics/);
    await captureScreen('trash-sheet');
    await app.pressButtons('Delete forever');
    await captureScreen('trash-delete-dialog');
    await app.pressButtons('Cancel', 'Empty trash');
    await captureScreen('trash-empty-dialog');
  });

  test('Inbox', async ({ app, page, captureScreen }) => {
    await app.importBackup();
    await app.selectTab('Inbox');
    await captureScreen('inbox');
    await app.pressButtons(/^Call plumber/);
    await captureScreen('inbox-inline-edit');
    await page.keyboard.press('Enter');
    await app.dragLeft(app.getButton(/^Call plumber/), 150);
    await captureScreen('inbox-swipe');
    await page.mouse.up();
    await app.getCheckbox('Renew library books').click();
    await app.selectOption('All');
    await captureScreen('inbox-all-toast');
    await app.longPressButton(/^Send the revised/);
    await captureScreen('inbox-due-sheet');
    await app.pressButtons('Pick a date');
    await captureScreen('inbox-date-picker');
    await app.pressButtons('Cancel', 'Inbox menu');
    await captureScreen('inbox-menu');
    await app.selectOption('Group by due date');
    await app.pressButtons('Later group');
    await captureScreen('inbox-by-due-date');
  });

  test('editor and history', async ({ app, page, captureScreen }) => {
    await app.importBackup();
    await app.selectTab('Inbox');
    await app.pressButtons(/^Sketch the home page/);
    await captureScreen('editor');
    await app.pressButtons('Due date');
    await captureScreen('editor-due-sheet');
    await app.pressButtons('Today');
    if (await page.getByRole('tab', { name: 'Preview' }).isVisible()) await app.selectTab('Preview');
    await page.getByText('Saved').waitFor();
    await captureScreen('editor-preview');
    await app.pressButtons('Note menu');
    await captureScreen('editor-menu');
    await app.pressButtons('History');
    await captureScreen('history');
    await app.pressButtons(/^Today/);
    await captureScreen('history-version');
    await app.pressButtons('Restore this version');
    await captureScreen('history-toast');
  });

  test('long and right-to-left text', async ({ app, page, captureScreen }) => {
    await app.importNotes(LONG_TITLE_NOTE, RIGHT_TO_LEFT_NOTE);
    await app.getButton(/^A very long/).waitFor();
    await captureScreen('long-notes');
    for (const [name, title] of Object.entries({
      'long-preview': /^A very long/,
      'long-right-to-left': /^اجتماع/,
    })) {
      await app.pressButtons(title);
      await app.noteInput.waitFor();
      if (await page.getByRole('tab', { name: 'Preview' }).isVisible()) await app.selectTab('Preview');
      await captureScreen(name);
      await page.getByRole('checkbox').first().hover();
      await page.mouse.wheel(0, 560);
      await captureScreen(`${name}-scrolled`);
      await app.pressButtons('Back');
    }
    await app.selectTab('Inbox');
    await captureScreen('long-inbox');
  });

  test('settings and imports', async ({ app, page, captureScreen }) => {
    await app.importBackup();
    await app.pressButtons('Notes menu', 'Settings');
    await captureScreen('settings');
    await app.pickFiles('Import backup', createTextFile('essay.txt', 'Not a backup'));
    await captureScreen('settings-import-error');
    await app.pressButtons('OK');
    await app.pickFiles('Import backup', 'dev/sample-backup.json');
    await captureScreen('settings-import-dialog');
    await app.pressButtons('Replace all', 'Save to a folder');
    await captureScreen('settings-safety-copy');
    const photos = createList(5, (index) => createTextFile(`Whiteboard ${index + 1}.jpg`, ''));
    await app.pickFiles('Import Markdown files', [createTextFile('Reading.md', 'Two papers'), ...photos]);
    await captureScreen('settings-import-summary');
    await app.pressButtons('Done');
    await app.injectDatabaseFault('COMMIT', 'hang');
    await app.pickFiles('Import Markdown files', photos);
    await page.getByRole('progressbar').waitFor();
    await captureScreen('settings-progress');
  });

  test('failures', async ({ app, page, captureScreen }) => {
    await app.importBackup();
    await app.pressButtons(/^Website kickoff/);
    await app.injectDatabaseFault('BEGIN', 'fail');
    await app.pressButtons('Checkbox');
    await captureScreen('failed-save');
    await app.pressButtons('Back');
    await captureScreen('failed-save-notes');
    await app.selectTab('Inbox');
    await app.getCheckbox('Call plumber').click();
    await captureScreen('failed-toggle');
    await app.injectDatabaseFault('FROM notes', 'fail');
    await page.goto('/');
    await app.getButton('Retry').waitFor();
    await captureScreen('failed-list');
    await app.injectDatabaseFault('FROM notes', 'hang');
    await page.goto('/');
    await page.getByRole('progressbar').waitFor();
    await captureScreen('loading-list');
    await app.injectDatabaseFault('user_version', 'fail');
    await page.goto('/');
    await app.getButton('Retry').waitFor();
    await captureScreen('failed-database');
  });
}

for (const colorScheme of ['light', 'dark'] as const) {
  for (const viewport of VIEWPORTS) {
    test.describe(`${colorScheme} ${viewport.width}`, () => {
      test.use({ colorScheme, viewport });
      defineCaptures();
    });
  }
}
