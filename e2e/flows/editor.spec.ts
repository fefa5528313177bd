import { expect } from '@playwright/test';

import { createList } from '@test/fixtures';

import { test, type AppDriver } from '../app-driver';

const PARAGRAPH = 'This paragraph is long enough to wrap several times on a phone. '.repeat(6);
const LONG_NOTE = createList(60, (index) => `- [ ] Task ${index}\n\n${PARAGRAPH}\n`).join('\n');

/** Clicks the input, so that the browser itself says which line is at that height. */
async function getLineIndexAt(app: AppDriver, y: number) {
  await app.page.mouse.click(100, y);
  return app.noteInput.evaluate(
    (input: HTMLTextAreaElement) => input.value.slice(0, input.selectionStart).split('\n').length - 1,
  );
}

test('a five-item checklist takes one toolbar tap', async ({ app, page }) => {
  await app.pressButtons('New note', 'Checkbox');

  await page.keyboard.type('a\nb\nc\nd\ne\n\nEnd');

  await expect(app.noteInput).toHaveValue('- [ ] a\n- [ ] b\n- [ ] c\n- [ ] d\n- [ ] e\nEnd');
});

test('Enter continues a list in the middle of a note', async ({ app, page }) => {
  await app.importNotes('- a\n\nEnd');
  await app.pressButtons(/^a, /);
  await app.noteInput.click({ position: { x: 200, y: 10 } });

  await page.keyboard.type('\nbc');

  await expect(app.noteInput).toHaveValue('- a\n- bc\n\nEnd');
});

test('typing after Bold goes between the marks', async ({ app, page }) => {
  await app.pressButtons('New note', 'Bold');

  await page.keyboard.type('word');

  await expect(app.noteInput).toHaveValue('**word**');
});

test('a toolbar button scrolls to the line that it starts', async ({ app, page }) => {
  await app.importNotes(LONG_NOTE);
  await page.goto('/editor?noteId=note-0');

  await app.pressButtons('Checkbox');

  await expect
    .poll(() => app.noteInput.evaluate((input) => input.getBoundingClientRect().bottom))
    .toBeLessThan(790);
});

test('Preview loads no image', async ({ app, page }) => {
  await app.pressButtons('New note');
  await app.noteInput.fill('![Floor plan](/plan.png)\n<img src="/plan.png">\nTODO: Measure');

  await app.selectTab('Preview');

  await expect(app.getCheckbox('Measure')).toBeVisible();
  await expect(page.locator('img')).toHaveCount(0);
});

test.describe('after long wrapped paragraphs', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.importNotes(LONG_NOTE);
    await page.goto('/editor?noteId=note-0&line=160');
    await page.getByTestId('line-highlight').waitFor();
  });

  test('the highlight is on the target line', async ({ app, page }) => {
    const highlightBox = await page.getByTestId('line-highlight').boundingBox();

    expect(await getLineIndexAt(app, (highlightBox?.y ?? 0) + 12)).toBe(160);
  });

  test('Preview opens at the reading position', async ({ app }) => {
    await app.selectTab('Preview');

    await expect(app.getCheckbox('Task 40')).toBeInViewport();
  });

  test('Edit opens at the reading position of Preview', async ({ app }) => {
    await app.selectTab('Preview');
    await expect(app.getCheckbox('Task 40')).toBeInViewport();
    await app.page.waitForTimeout(500);
    await app.getCheckbox('Task 41').evaluate((checkbox) => checkbox.scrollIntoView());
    await expect(app.getCheckbox('Task 40')).not.toBeInViewport();

    await app.selectTab('Edit');
    await app.noteInput.waitFor();

    expect(Math.abs((await getLineIndexAt(app, 110)) - 164)).toBeLessThanOrEqual(2);
  });
});
