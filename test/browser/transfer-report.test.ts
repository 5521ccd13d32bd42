import type { Page } from '@playwright/test';

import { normalizeLabel } from '../../src/domain/history/labels';
import { getPaperSize } from '../../src/domain/transfer/export/report';
import { getCoveredRange } from '../../src/domain/transfer/export/select-sessions';
import { renderReportHtml } from '../../src/text/transfer/export/render-report-html';
import { buildSession } from '../builders/records';
import { expect, test } from './fixtures';

const LONG_NOTES = [
  'word '.repeat(100),
  'W'.repeat(500),
  'line\n'.repeat(100),
  '静🙂'.repeat(160),
  'هدوء '.repeat(100),
  `Z${'\u0301\u0316'.repeat(200)}`,
];

function openReport(page: Page, notes: string[], regionCode = 'US') {
  const sessions = notes.map((note, index) =>
    buildSession({ note, label: normalizeLabel(`${index} ${note}`) }),
  );
  const range = getCoveredRange(sessions, 0);
  return page.setContent(
    renderReportHtml({
      sessions,
      range,
      today: range.lastDay,
      currentStreak: 1,
      hasSessionTable: true,
      dayStartHour: 0,
      firstWeekday: 1,
      uses24HourClock: false,
      paperSize: getPaperSize(regionCode),
    }),
  );
}

function buildLongNotes(length: number) {
  return Array.from({ length }, (_, index) => LONG_NOTES[index % LONG_NOTES.length]!);
}

for (const regionCode of ['US', 'DE']) {
  test(`71 sessions print as two overview pages and three table pages in ${regionCode}`, async ({
    page,
  }) => {
    await openReport(page, buildLongNotes(71), regionCode);

    const pdf = await page.pdf({ preferCSSPageSize: true });

    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(5);
  });
}

test('a table page holds 35 rows', async ({ page }) => {
  await openReport(page, buildLongNotes(71));

  const rowCounts = await page
    .locator('.sessions tbody')
    .evaluateAll((bodies) => bodies.map((body) => body.childElementCount));

  expect(rowCounts).toEqual([35, 35, 1]);
});

test('35 rows with long notes stay above the footer and within the margins', async ({ page }) => {
  await openReport(page, buildLongNotes(35));

  const table = (await page.locator('.sessions').boundingBox())!;
  const footer = (await page.locator('footer').last().boundingBox())!;

  expect(table.y + table.height).toBeLessThan(footer.y);
  expect(table.width).toBe(footer.width);
});

test('a note that holds HTML stays text', async ({ page }) => {
  const note = '</td><img src="x"><script>alert(1)</script> &amp;';

  await openReport(page, [note]);

  await expect(page.locator('.note')).toHaveText(note);
});

test('the summary of 35 long labels stays above the footer', async ({ page }) => {
  await openReport(page, buildLongNotes(35));

  const definitions = (await page.locator('.definitions').boundingBox())!;
  const footer = (await page.locator('footer').first().boundingBox())!;

  expect(definitions.y + definitions.height).toBeLessThan(footer.y);
});

test('a label that holds HTML stays text', async ({ page }) => {
  await openReport(page, ['<b>&amp;</b>']);

  await expect(page.locator('.label')).toHaveText(['0 <b>&amp;</b>', '0 <b>&amp;</b>']);
});
