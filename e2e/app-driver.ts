import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';

import { createBackup, createBackupNote } from '@test/fixtures';

/** The day of the sample backup, so that its due dates and times have known labels. */
const CURRENT_TIME = '2027-01-09T10:00:00Z';
const LONG_PRESS_MS = 700;

type PickedFiles = Parameters<Page['setInputFiles']>[1];

export function createTextFile(name: string, content: string | Buffer) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

export class AppDriver {
  constructor(readonly page: Page) {}

  get noteInput() {
    return this.page.getByRole('textbox', { name: 'Note text' });
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getCheckbox(name: string) {
    return this.page.getByRole('checkbox', { name, exact: true });
  }

  async pressButtons(...names: (string | RegExp)[]) {
    for (const name of names) await this.getButton(name).click();
  }

  pressDialogButton(dialogTitle: string, name: string) {
    return this.page.getByRole('dialog', { name: dialogTitle }).getByRole('button', { name }).click();
  }

  longPressButton(name: string | RegExp) {
    return this.getButton(name).click({ delay: LONG_PRESS_MS });
  }

  selectTab(name: string) {
    return this.page.getByRole('tab', { name }).click();
  }

  selectOption(name: string) {
    return this.page.getByRole('radio', { name }).click();
  }

  searchNotes(query: string) {
    return this.page.getByRole('searchbox').fill(query);
  }

  async addQuickTodo(text: string) {
    await this.page.getByRole('textbox', { name: 'Add a quick to-do' }).fill(text);
    await this.page.keyboard.press('Enter');
  }

  async dragLeft(target: Locator, distance: number) {
    const { right, top } = await target.evaluate((element) => element.getBoundingClientRect().toJSON());
    await this.page.mouse.move(right - 20, top + 20);
    await this.page.mouse.down();
    await this.page.mouse.move(right - 20 - distance, top + 20, { steps: 8 });
  }

  async pickFiles(buttonName: string, files: PickedFiles) {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButtons(buttonName),
    ]);
    await fileChooser.setFiles(files);
  }

  async downloadFile(buttonName: string) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.pressButtons(buttonName)]);
    return download;
  }

  async importBackup(file: PickedFiles = 'dev/sample-backup.json') {
    await this.pressButtons('Notes menu', 'Settings');
    await this.pickFiles('Import backup', file);
    await this.pressButtons('Merge');
    await expect(this.page.getByRole('alert')).toContainText('Merged');
    await this.page.goto('/');
  }

  importNotes(...bodies: string[]) {
    const notes = bodies.map((body, index) => createBackupNote({ id: `note-${index}`, body }));
    return this.importBackup(createTextFile('backup.json', JSON.stringify(createBackup({ notes }))));
  }

  /** Makes each statement that contains `sqlFragment` fail or never finish, now and after a reload. */
  async injectDatabaseFault(sqlFragment: string, fault: 'fail' | 'hang') {
    const script = `{
      const postMessage = Worker.prototype.postMessage;
      Worker.prototype.postMessage = function (message, transferables) {
        const sqlArgument = message.argumentList?.[0];
        if (sqlArgument?.value.includes(${JSON.stringify(sqlFragment)})) {
          if (${fault === 'hang'}) return;
          sqlArgument.value = 'INJECTED FAULT';
        }
        postMessage.call(this, message, transferables);
      };
    }`;
    await this.page.addInitScript(script);
    await this.page.evaluate(`${script}; undefined`);
  }
}

/** Opens an empty app. Every test also fails on a console warning or error, or a request to another origin. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on(
      'console',
      (message) => ['warning', 'error'].includes(message.type()) && problems.push(message.text()),
    );
    page.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (origin !== baseURL && protocol !== 'data:') problems.push(`request to ${request.url()}`);
    });
    await page.clock.setSystemTime(CURRENT_TIME);
    await page.goto('/');

    await runTest(new AppDriver(page));

    expect(problems).toEqual([]);
  },
});
