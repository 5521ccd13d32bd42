import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';

const TAP_INTERVAL_MS = 200;

test.use({ viewport: { width: 390, height: 844 } });

test.beforeEach(({ page }) => page.clock.install({ time: '2026-06-15T09:00:00-04:00' }));

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

/** Points at a button and stops the page's clock, so that a slow machine adds no time. */
async function pointAtButton(page: Page, name: string) {
  await getButton(page, name).hover();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
}

async function tapPointer(page: Page) {
  await page.mouse.down();
  await page.mouse.up();
}

/** The second tap follows once the button `nextName` has appeared. */
async function doubleTapButton(page: Page, name: string, nextName: string) {
  await pointAtButton(page, name);
  await tapPointer(page);
  await getButton(page, nextName).waitFor();
  await page.clock.runFor(TAP_INTERVAL_MS);
  await tapPointer(page);
  await page.clock.resume();
}

async function startFocusSession(page: Page) {
  await page.goto('/focus');
  await getButton(page, 'Start').click();
  await getButton(page, 'Skip').click();
  await page.getByRole('timer').waitFor();
}

/** Commands apply in order, so every earlier tap has had its effect once the session is paused. */
async function pauseSession(page: Page) {
  await getButton(page, 'Pause').click();
  await getButton(page, 'Resume').waitFor();
}

test('a double tap on "Delete all data" leaves its dialog open', async ({ page }) => {
  await page.goto('/settings');

  await doubleTapButton(page, 'Delete all data', 'Hold to delete');
  await getButton(page, 'Hold to delete').hover();

  await expect(page.getByText('Delete all data?')).toBeVisible();
});

test('a double tap on Continue leaves the session running', async ({ page }) => {
  await page.goto('/focus');
  await getButton(page, 'Start').click();
  await page.getByRole('slider', { name: 'Clarity' }).click();

  await doubleTapButton(page, 'Continue', 'Pause');

  await expect(page.getByRole('timer')).toHaveText(/^24:5[0-7]$/);
});

test('a double tap on "Skip break" adds no time', async ({ page }) => {
  await startFocusSession(page);
  await page.clock.fastForward('25:10');

  await doubleTapButton(page, 'Skip break', '+5 min');
  await pauseSession(page);

  await expect(page.getByRole('timer')).toHaveText(/^(25:00|24:\d\d)$/);
});

test('a tap on "+5 min" as the block ends does not skip the break', async ({ page }) => {
  await startFocusSession(page);
  await pointAtButton(page, '+5 min');
  await page.clock.fastForward('25:00');
  await getButton(page, 'Skip break').waitFor();

  await tapPointer(page);
  await page.clock.resume();
  await pauseSession(page);

  await expect(getButton(page, 'Skip break')).toBeVisible();
});

test('a double tap on the post check-in leaves the summary open', async ({ page }) => {
  await startFocusSession(page);
  await page.clock.fastForward('01:55:00');
  await page.getByRole('slider', { name: 'Clarity' }).click();

  await doubleTapButton(page, 'Continue', 'Done');
  await getButton(page, 'Done').hover();

  await expect(page.getByText('Session complete')).toBeVisible();
});

test('a double tap on Done does not press the tab under it', async ({ page }) => {
  await startFocusSession(page);
  await getButton(page, 'End').click();
  await getButton(page, 'End session').click();

  await doubleTapButton(page, 'Done', 'Start');
  await getButton(page, 'Start').hover();

  await expect(page.getByRole('tab', { selected: true })).toHaveText('Focus');
});

test('a double tap on a stepper takes two steps', async ({ page }) => {
  await page.goto('/focus');

  await page.getByLabel('Increase Work').dblclick({ delay: 50 });

  await expect(page.getByText('27 min', { exact: true })).toBeVisible();
});

test('a tap on the faded Pause brings it back without pressing it', async ({ page }) => {
  await page.goto('/check-in?mode=meditate');
  await getButton(page, 'Skip').click();
  await getButton(page, 'Pause').hover();
  const controls = page.getByTestId('fading-controls').last();
  await page.clock.fastForward('00:05');
  await expect(controls).toHaveCSS('opacity', '0');

  await tapPointer(page);

  await expect(controls).toHaveCSS('opacity', '1');
  await expect(getButton(page, 'Pause')).toBeVisible();
});
