import type { Locator } from '@playwright/test';

import { expect, test } from './fixtures';

// 360 × 640, less a status bar and a gesture bar.
test.use({ locale: 'de-DE', viewport: { width: 360, height: 640 - 2 * 24 } });

function isTruncated(text: Locator) {
  return text.evaluate(
    (element) =>
      element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight,
  );
}

test('a German browser shows a 24-hour time', async ({ page }) => {
  await page.clock.setFixedTime('2026-06-15T14:00:00-04:00');

  await page.goto('/focus');

  await expect(page.getByText('4 Runden · bis 15:55')).toBeVisible();
});

test('the German options of a segmented row share one line', async ({ page }) => {
  await page.goto('/breathe');

  const first = await page.getByRole('radio', { name: 'Minuten' }).boundingBox();
  const second = await page.getByRole('radio', { name: 'Atemzüge' }).boundingBox();

  expect(second!.y).toBe(first!.y);
});

test('the longest German pattern name is shown whole once edited', async ({ page }) => {
  await page.goto('/breathe');
  await page.getByRole('button', { name: 'Atemmuster' }).click();
  await page.getByRole('radio', { name: 'Physiologischer Seufzer' }).click();

  await page.getByLabel('Dauer erhöhen').click();

  expect(await isTruncated(page.getByText('Physiologischer Seufzer (geändert)'))).toBe(false);
});

test("a mix's tile shows all three German stems", async ({ page }) => {
  await page.goto('/mixer?mode=focus');

  for (const name of ['Atmosphäre', 'Schwingung', 'Akzent']) {
    await page.getByRole('switch', { name }).click();
  }

  const stems = page.getByRole('radio', { name: 'Entwurf' }).getByText('Klangschale');
  expect(await isTruncated(stems)).toBe(false);
});

test('a summary shows a German length of over ten hours whole', async ({ page }) => {
  await page.clock.install({ time: '2026-06-15T09:00:00-04:00' });
  await page.goto('/focus');
  await page.getByRole('button', { name: 'Optionen' }).click();
  await page.getByRole('switch', { name: 'Offenes Ende' }).click();
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Starten' }).click();
  await page.getByRole('button', { name: 'Überspringen' }).click();
  await page.getByRole('timer').waitFor();
  await page.clock.fastForward('10:48:00');

  await page.getByRole('button', { name: 'Beenden' }).click();
  await page.getByRole('button', { name: 'Sitzung beenden' }).click();
  await page.getByRole('button', { name: 'Überspringen' }).click();

  const length = page.getByRole('button').getByText('10 Std. 48 Min.', { exact: true });
  expect(await isTruncated(length)).toBe(false);
});

test.describe('in Japanese', () => {
  test.use({ locale: 'ja-JP' });

  test("a year's chart labels every second month", async ({ page }) => {
    await page.goto('/history');
    await page.getByRole('button', { name: 'セッションを追加' }).click();
    await page.getByRole('button', { name: '保存' }).click();

    await page.getByRole('radio', { name: '年' }).click();

    const ticks = page.getByLabel(/^\d{4}年\d+月: /).getByText(/^\d+月$/);
    await expect(ticks).toHaveText(['1月', '3月', '5月', '7月', '9月', '11月']);
  });
});
