import { expect, test } from './fixtures';

test.beforeEach(async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Store', exact: true }).click();
});

test('a video earns a pass', async ({ page }) => {
  await page.getByRole('button', { name: 'Watch video for 24h ad-free' }).click();

  await expect(page.getByText(/^Ad-free until/)).toBeVisible();
});

test('a purchase is kept after a reload', async ({ page }) => {
  const heading = page.getByRole('heading', { name: 'Lifetime unlocked' });
  await page.getByRole('button', { name: 'Buy lifetime for $14.99' }).click();
  await heading.waitFor();

  await page.reload();

  await expect(heading).toBeVisible();
});
