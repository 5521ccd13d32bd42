import type { FileChooser, Page } from '@playwright/test';

import { expect, holdButton, test } from './fixtures';

const PASSWORD = 'quiet mind';
const CSV_TEXT =
  'Started At,Duration,Activity\n07/24/2023 05:45:00,0:9:0,Yoga\n07/25/2023 06:00:00,0:20:0,Meditation';

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function pickFile(
  page: Page,
  buttonName: string,
  file: Parameters<FileChooser['setFiles']>[0],
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButton(page, buttonName),
  ]);
  await chooser.setFiles(file);
}

async function downloadBackup(page: Page) {
  await clickButton(page, 'Back up');
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByLabel('Confirm password').fill(PASSWORD);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Save to device'),
  ]);
  await clickButton(page, 'Back');
  return download.path();
}

async function unlockBackup(page: Page, backupPath: string) {
  await clickButton(page, 'Restore a backup');
  await pickFile(page, 'Choose a backup file', backupPath);
  await page.getByLabel('Backup password').fill(PASSWORD);
  await clickButton(page, 'Unlock');
}

async function deleteAllData(page: Page) {
  await clickButton(page, 'Delete all data');
  await holdButton(page, 'Hold to delete');
  await clickButton(page, 'Done');
}

test.beforeEach('import two sessions', async ({ page }) => {
  await page.goto('/settings');
  await clickButton(page, 'Import');
  await pickFile(page, 'Choose a CSV file', {
    name: 'log.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(CSV_TEXT),
  });
  await clickButton(page, 'Import 2 sessions');
  await clickButton(page, 'Done');
});

test('imported sessions persist across a reload', async ({ page }) => {
  await page.goto('/export');

  await expect(page.getByText('2 sessions')).toBeVisible();
});

test.describe('a backup that is unlocked after Delete all data', () => {
  test.beforeEach(async ({ page }) => {
    const backupPath = await downloadBackup(page);
    await deleteAllData(page);
    await unlockBackup(page, backupPath);
  });

  test('previews its sessions as added', async ({ page }) => {
    await expect(page.getByText('2 added')).toBeVisible();
  });

  test('restores its sessions on Merge', async ({ page }) => {
    await clickButton(page, 'Merge backup');
    await expect(page.getByText('Backup restored')).toBeVisible();

    await page.goto('/export');

    await expect(page.getByText('2 sessions')).toBeVisible();
  });
});

test("the Replace dialog's buttons are in view at 640 × 360", async ({ page }) => {
  await unlockBackup(page, await downloadBackup(page));
  await page.setViewportSize({ width: 640, height: 360 });
  await page.getByRole('radio', { name: 'Replace' }).click();

  await clickButton(page, 'Replace with backup');

  for (const name of ['Back up first', 'Hold to replace', 'Cancel']) {
    await expect(page.getByRole('button', { name })).toBeInViewport({ ratio: 1 });
  }
});
