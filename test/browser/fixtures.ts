import { test as baseTest, expect } from '@playwright/test';

export { expect };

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
