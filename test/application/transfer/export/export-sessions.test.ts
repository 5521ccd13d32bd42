import { createApplication } from '../../../../src/application/create-application';
import { exportSessions } from '../../../../src/application/transfer/export/export-sessions';
import type { DayRange } from '../../../../src/domain/history/local-day';
import { HOUR_MS } from '../../../../src/domain/time/units';
import { buildSessionAt, parseDay } from '../../../builders/history';
import { buildSession } from '../../../builders/records';
import { launchApplication } from '../../../harness/launch-application';
import {
  createSeededServices,
  launchWithData,
  type StoredData,
} from '../../../harness/launch-with-data';
import { describeRejection } from '../../../harness/transfer-text';

const RANGE = { firstDay: parseDay('2026-06-13'), lastDay: parseDay('2026-06-14') };
const SESSIONS = [
  buildSessionAt('2026-06-15T00:00-04:00', { note: 'after' }),
  buildSessionAt('2026-06-14T23:59-04:00', { note: 'last', preClarity: 4, postClarity: 8 }),
  buildSessionAt('2026-06-13T00:00-04:00', {
    note: 'first',
    mode: 'meditate',
    actualSec: 600,
    preClarity: 5,
    postClarity: 4,
  }),
  buildSessionAt('2026-06-12T23:59-04:00', { note: 'before' }),
];

/** Exports right after launch, while the history is still loading. */
async function runExport(
  options: Parameters<typeof exportSessions>[1],
  settings?: StoredData['settings'],
) {
  const services = await createSeededServices({ sessions: SESSIONS, settings });
  await exportSessions(createApplication(services), options);
  return services;
}

async function exportNotes(range?: DayRange, settings?: StoredData['settings']) {
  const { files } = await runExport({ format: 'csv', range }, settings);
  return new TextDecoder()
    .decode(files.getLastSharedFile().bytes)
    .match(/\w+(?=\r\n)/g)
    ?.slice(1);
}

async function exportReportText(settings?: StoredData['settings']) {
  const { files } = await runExport({ format: 'pdf', range: RANGE }, settings);
  return files.sharedPdfs[0]?.html.replace(/(?:<[^>]*>|\s)+/g, ' ');
}

test('exports the whole history, oldest first', async () => {
  expect(await exportNotes()).toEqual(['before', 'first', 'last', 'after']);
});

test('a range includes both of its days', async () => {
  expect(await exportNotes(RANGE)).toEqual(['first', 'last']);
});

test('a range follows the hour at which the user’s day starts', async () => {
  expect(await exportNotes(RANGE, { dayStartHour: 4 })).toEqual(['last', 'after']);
});

test('names the file after its dates', async () => {
  const { files } = await runExport({ format: 'csv' });

  expect(files.sharedFiles).toMatchObject([
    { name: 'focus-timer-2026-06-12-to-2026-06-15.csv', mimeType: 'text/csv' },
  ]);
});

test.each(['csv', 'pdf'] as const)('an empty range writes no %s file', async (format) => {
  const application = await launchWithData({ sessions: SESSIONS });

  expect(
    await describeRejection(
      exportSessions(application, { format, range: { firstDay: 0, lastDay: 1 } }),
    ),
  ).toContain('no sessions on these dates');

  expect(application.services.files.hasTemporaryFiles).toBe(false);
});

test('rejects a report of more than 300 pages', async () => {
  const application = await launchWithData({
    sessions: Array.from({ length: 10_431 }, () => buildSession()),
  });

  expect(await describeRejection(exportSessions(application, { format: 'pdf' }))).toContain(
    'at most 300 pages',
  );
});

test.each([
  [23, 'keeps', true],
  [24, 'deletes', false],
])('a launch after %i hours %s a shared file', async (hourCount, _verb, expected) => {
  const services = await runExport({ format: 'csv' });
  services.clock.jumpTime(hourCount * HOUR_MS);

  await launchApplication(services);

  expect(services.files.hasTemporaryFiles).toBe(expected);
});

test.each([
  'Jun 13, 2026 – Jun 14, 2026',
  '35 min Practice time',
  '+1.5 Average clarity shift',
  '2 days Longest streak in this period',
  '4 days Streak on Jun 15, 2026',
  'Focus 25 min 1 +4 Meditate 10 min 1 −1 Breathe 0 min 0 –',
  'Jun 13 10 min Jun 14 25 min',
  'Sun, Jun 14, 2026 11:59 PM Focus 25 min Completed 4 → 8 last',
  'The CSV export holds them whole.',
  'Page 3 of 3',
])('the report contains: %s', async (text) => {
  expect(await exportReportText()).toContain(text);
});

test('the report leaves out a hidden streak', async () => {
  expect(await exportReportText({ streakHidden: true })).not.toMatch(/streak/i);
});

test.each([
  ['csv', 'savedFiles'],
  ['pdf', 'savedPdfs'],
] as const)('saves a %s file to the device', async (format, listName) => {
  const { files } = await runExport({ format, destination: 'device' });

  expect(files[listName]).toMatchObject([
    { name: `focus-timer-2026-06-12-to-2026-06-15.${format}` },
  ]);
});
