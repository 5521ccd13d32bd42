import { expect, test } from './fixtures';

const SMALL_PHONE_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 568, height: 320 },
];
const TABLET_VIEWPORTS = [
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
];

for (const viewport of SMALL_PHONE_VIEWPORTS) {
  test.describe(`at ${viewport.width} × ${viewport.height}`, () => {
    test.use({ viewport });

    test('the whole dial is in view', async ({ page }) => {
      await page.goto('/focus');

      await expect(page.getByRole('slider', { name: 'Work dial' })).toBeInViewport({ ratio: 1 });
    });

    test('a stepper is on the line of its label', async ({ page }) => {
      await page.goto('/focus');

      const label = await page.getByText('Work', { exact: true }).boundingBox();
      const value = await page.getByText('25 min', { exact: true }).boundingBox();

      expect(value!.y).toBeCloseTo(label!.y, 0);
    });

    test('a running session shows its round', async ({ page }) => {
      await page.goto('/check-in');

      await page.getByRole('button', { name: 'Skip' }).click();

      await expect(page.getByText('Round 1 of 4')).toBeInViewport({ ratio: 1 });
    });
  });
}

for (const viewport of [...SMALL_PHONE_VIEWPORTS, { width: 640, height: 360 }]) {
  test(`a dialog's buttons are in view at ${viewport.width} × ${viewport.height}`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await page.goto('/settings');

    await page.getByRole('button', { name: 'Delete all data' }).click();

    for (const name of ['Back up first', 'Hold to delete', 'Cancel']) {
      await expect(page.getByRole('button', { name })).toBeInViewport({ ratio: 1 });
    }
  });
}

test.describe('at 360 × 640, less a status bar and a gesture bar', () => {
  test.use({ viewport: { width: 360, height: 640 - 2 * 24 } });

  const LAST_ROW_NAMES = { focus: 'Options', meditate: 'Options', breathe: 'Steps' };

  for (const [mode, name] of Object.entries(LAST_ROW_NAMES)) {
    test(`the last row of ${mode} is in view`, async ({ page }) => {
      await page.goto(`/${mode}`);

      const summary = page.getByRole('button', { name }).getByText(/./).last();

      await expect(summary).toBeInViewport({ ratio: 1 });
    });
  }

  test('the caution of a fast pattern leaves the last row in view', async ({ page }) => {
    await page.goto('/breathe');

    await page.getByRole('button', { name: 'Pattern', exact: true }).click();
    await page.getByRole('radio', { name: 'Cyclic Alertness' }).click();

    await expect(page.getByText('stop if you feel dizzy')).toBeInViewport({ ratio: 1 });
    await expect(page.getByText('In 2, out 1', { exact: true })).toBeInViewport({ ratio: 1 });
  });

  test('Save names an invalid field and scrolls to it', async ({ page }) => {
    await page.goto('/presets/new?mode=breathe');
    const field = page.getByRole('textbox', { name: 'Hold empty' });
    await field.fill('21');
    await page.getByRole('textbox', { name: 'Name' }).fill('Evening');
    await expect(field).not.toBeInViewport({ ratio: 1 });

    await page.getByRole('button', { name: 'Save', exact: true }).click();

    await expect(page.getByText('Check the field “Hold empty”.')).toBeVisible();
    await expect(field).toBeInViewport({ ratio: 1 });
  });
});

test.describe('at 640 × 360', () => {
  test.use({ viewport: { width: 640, height: 360 } });

  test('the four steps of Box are on one line', async ({ page }) => {
    await page.goto('/breathe');

    const firstStep = await page.getByLabel('Inhale 4 seconds').boundingBox();
    const lastStep = await page.getByLabel('Hold 4 seconds').last().boundingBox();

    expect(lastStep!.y).toBe(firstStep!.y);
  });

  test('the label chip is one touch target wide without a label', async ({ page }) => {
    await page.goto('/focus');

    const chip = await page.getByRole('button', { name: 'Label' }).boundingBox();

    expect(chip).toMatchObject({ width: 48, height: 48 });
  });
});

for (const viewport of TABLET_VIEWPORTS) {
  test(`the rows are near Start at ${viewport.width} × ${viewport.height}`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await page.goto('/focus');

    const lastRow = await page.getByRole('button', { name: 'Options' }).boundingBox();
    const startButton = await page.getByRole('button', { name: 'Start' }).boundingBox();

    expect(startButton!.y - (lastRow!.y + lastRow!.height)).toBeLessThan(200);
  });
}
