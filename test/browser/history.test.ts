import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';

async function addSession(page: Page) {
  await page.goto('/history');
  await page.getByRole('button', { name: 'Add a session' }).click();
  await page.getByRole('textbox', { name: 'Date' }).fill('2023-01-10');
  await page.getByRole('textbox', { name: 'Start time' }).fill('07:30');
  await page.getByRole('textbox', { name: 'Minutes' }).fill('45');
  await page.getByRole('button', { name: 'Save' }).click();
}

async function swipeSessionRow(page: Page) {
  const row = page.getByRole('button', { name: /^Focus, 45 min/ });
  await row.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + height / 2, { steps: 20 });
  await page.mouse.up();
}

test('a swipe deletes a session', async ({ page }) => {
  await addSession(page);

  await swipeSessionRow(page);

  await expect(page.getByText('No sessions yet')).toBeVisible();
});

test('a session that Undo restored is kept after a reload', async ({ page }) => {
  await addSession(page);
  await swipeSessionRow(page);
  await page.getByText('No sessions yet').waitFor();

  await page.getByRole('button', { name: 'Undo' }).click();
  await page.getByText('No sessions yet').waitFor({ state: 'hidden' });
  await page.reload();

  await expect(page.getByLabel('All time: 45 min')).toBeVisible();
});

test("a tap in an earlier year's heatmap shows the day under the finger", async ({ page }) => {
  await addSession(page);
  await page.getByRole('button', { name: 'Earlier year' }).click();
  const grid = page.getByTestId('week grid').first();
  const cellSize = (await grid.boundingBox())!.height / 7;

  await grid.click({ position: { x: 1.5 * cellSize, y: 2.5 * cellSize } });

  await expect(page.getByLabel('Tue, Jan 10, 2023: 45 minutes')).toBeVisible();
});

test('the header button scrolls past the heatmaps to the sessions', async ({ page }) => {
  await addSession(page);

  await page.getByRole('button', { name: 'Show latest sessions' }).click();

  await expect(page.getByRole('button', { name: /^Focus, 45 min/ })).toBeInViewport();
});
