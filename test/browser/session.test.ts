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
