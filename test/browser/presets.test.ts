import { expect, test } from './fixtures';

test('a length set by dragging the dial is saved as a preset', async ({ page }) => {
  await page.goto('/');
  const dial = (await page.getByRole('slider', { name: 'Work dial' }).boundingBox())!;

  // A quarter turn, from 12 to 3 o'clock.
  await page.mouse.move(dial.x + dial.width / 2, dial.y + 20);
  await page.mouse.down();
  await page.mouse.move(dial.x + dial.width - 20, dial.y + dial.height / 2, { steps: 20 });
  await page.mouse.up();
  await expect(page.getByText('40 min', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Save as preset' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Writing');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Preset', exact: true })).toHaveText('Writing');
  await page.goto('/presets');

  await expect(page.getByRole('button', { name: 'Writing' })).toContainText('4 × 40 min');
});
