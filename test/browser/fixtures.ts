import { test as baseTest, expect, type Page } from '@playwright/test';

export { expect };

/** Holds a confirmation button until its action has removed it. */
export async function holdButton(page: Page, name: string) {
  const button = page.getByRole('button', { name });
  await button.hover();
  await page.mouse.down();
  await button.waitFor({ state: 'hidden' });
  await page.mouse.up();
}

/** Fails a test whose page throws, and keeps a saved source file from reloading the page. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});
