import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';

async function addSession(page: Page, date = '2023-01-10') {
  await page.goto('/history');
  await page.getByRole('button', { name: 'Add a session' }).click();
  await page.getByRole('textbox', { name: 'Date' }).fill(date);
  await page.getByRole('textbox', { name: 'Start time' }).fill('07:30');
  await page.getByRole('textbox', { name: 'Minutes' }).fill('45');
  await page.getByRole('button', { name: 'Save' }).click();
}

async function swipeSessionRow(page: Page) {
  await page.getByRole('button', { name: 'All sessions' }).click();
  const row = page.getByRole('button', { name: /^Focus, 45 min/ });
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + height / 2, { steps: 20 });
  await page.mouse.up();
}

test('a swipe deletes a session', async ({ page }) => {
  await addSession(page);

  await swipeSessionRow(page);

  await expect(page.getByText('Nothing found')).toBeVisible();
});

test('a session that Undo restored is kept after a reload', async ({ page }) => {
  await addSession(page);
  await swipeSessionRow(page);
  await page.getByText('Nothing found').waitFor();

  await page.getByRole('button', { name: 'Undo' }).click();
  await page.getByText('Nothing found').waitFor({ state: 'hidden' });
  await page.reload();

  await expect(page.getByRole('button', { name: /^Focus, 45 min/ })).toBeVisible();
});

test("a tap in an earlier year's heatmap shows the day next to the finger", async ({ page }) => {
  await addSession(page);
  await page.getByRole('button', { name: 'Earlier year' }).click();
  const grid = page.getByTestId('week-grid').first();
  const cellSize = (await grid.boundingBox())!.height / 7;

  await grid.click({ position: { x: 1.5 * cellSize, y: 2.5 * cellSize } });

  const callout = page.getByLabel('Close').filter({ hasText: '45 minutesTue, Jan 10, 2023' });
  await expect(callout).toBeInViewport({ ratio: 1 });
  const tapY = (await grid.boundingBox())!.y + 2.5 * cellSize;
  expect(Math.abs((await callout.boundingBox())!.y - tapY)).toBeLessThan(64);
});

test('a tapped day at the top of the scroll view shows its minutes in view', async ({ page }) => {
  await addSession(page);
  const cell = page.getByRole('button', { name: /: 0 minutes$/ }).first();
  await cell.hover();
  await cell.evaluate((element) => element.scrollIntoView());

  await cell.click();

  await expect(page.getByText('0 minutes')).toBeInViewport({ ratio: 1 });
});

test("a tap in one heatmap closes the other's callout", async ({ page }) => {
  await page.goto('/history');
  await page
    .getByRole('button', { name: /: 0 minutes$/ })
    .first()
    .click();

  await page.getByTestId('week-grid').last().click();

  await page.getByLabel('Previous day').waitFor();
  await expect(page.getByText('0 minutes')).toHaveCount(1);
});

test('a tap on the selected tab returns to the top', async ({ page }) => {
  await addSession(page);
  await page.getByText('What helps').scrollIntoViewIfNeeded();
  await expect(page.getByText('This week')).not.toBeInViewport();

  await page.getByRole('tab', { name: 'History' }).click();

  await expect(page.getByText('This week')).toBeInViewport();
});

test("this week and today's sessions are in view at 390 × 844", async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await page.clock.install({ time: '2026-06-15T20:00:00Z' });

  await addSession(page, '2026-06-15');

  await expect(page.getByLabel('This week: 45 min')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: /^Focus, 45 min/ })).toBeInViewport({ ratio: 1 });
});
