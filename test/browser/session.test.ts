import { MINUTE_MS } from '../../src/domain/time/units';
import { expect, test } from './fixtures';

test('a session that is paused, reloaded, resumed and finished is in History', async ({ page }) => {
  await page.clock.install({ time: '2026-06-15T09:00:00-04:00' });
  await page.goto('/');
  await page.getByRole('button', { name: 'Start' }).click();
  await page.getByRole('button', { name: 'Skip' }).click();
  await page.getByRole('timer').waitFor();
  await page.clock.fastForward('15:00');
  await page.getByRole('button', { name: 'Pause' }).click();
  await page.getByRole('button', { name: 'Resume' }).waitFor();
  const pausedTime = await page.getByRole('timer').innerText();

  await page.clock.fastForward('02:00');
  await page.reload();
  await expect(page.getByRole('timer')).toHaveText(pausedTime);

  await page.getByRole('button', { name: 'Resume' }).click();
  await page.getByRole('button', { name: 'Pause' }).waitFor();
  await page.clock.fastForward('01:40:00');
  await page.getByRole('button', { name: 'Skip', exact: true }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('tab', { name: 'History' }).click();

  await expect(page.getByRole('button', { name: /^Focus.*1 h 40 min/ })).toBeVisible();
});

test('a phone in landscape shows the slider of the check-in', async ({ page }) => {
  await page.setViewportSize({ width: 780, height: 360 });

  await page.goto('/check-in');

  await expect(page.getByRole('slider', { name: 'Clarity' })).toBeInViewport({ ratio: 1 });
});

test('a phone in landscape shows the time of a breathing session', async ({ page }) => {
  await page.setViewportSize({ width: 780, height: 360 });
  await page.goto('/breathe');

  await page.getByRole('button', { name: 'Start' }).click();
  await page.getByRole('button', { name: 'Skip' }).click();

  await expect(page.getByRole('timer')).toBeInViewport({ ratio: 1 });
});

test('the ring follows a wall clock that was set forward', async ({ page }) => {
  await page.clock.install({ time: '2026-06-15T09:00:00-04:00' });
  await page.goto('/meditate');
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await page.getByRole('button', { name: 'Skip' }).click();
  await page.getByRole('timer').waitFor();
  const arc = page.locator('circle[stroke-dasharray]').last();
  const readLength = async (name: string) => parseFloat((await arc.getAttribute(name)) ?? '');

  // The installed clock also runs while the page loads, so the jump is relative to the page's time.
  const nowMs = await page.evaluate(() => Date.now());
  await page.clock.setSystemTime(nowMs + 5 * MINUTE_MS);
  await page.clock.fastForward('00:10');

  await expect
    .poll(
      async () => (await readLength('stroke-dashoffset')) / (await readLength('stroke-dasharray')),
    )
    .toBeCloseTo(0.5, 1);
});
