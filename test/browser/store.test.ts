import { expect, test } from './fixtures';

test('a video earns a pass, and a purchase outlasts a reload', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Store', exact: true }).click();

  await page.getByRole('button', { name: 'Watch video for 24h ad-free' }).click();
  await expect(page.getByText(/^Ad-free until/)).toBeVisible();
  await page.getByRole('button', { name: 'Buy lifetime for $14.99' }).click();
  await expect(page.getByRole('heading', { name: 'Lifetime unlocked' })).toBeVisible();
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Lifetime unlocked' })).toBeVisible();
});
