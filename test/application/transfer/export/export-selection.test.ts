import { exportSessions } from '../../../../src/application/transfer/export/export-sessions';
import type { Session } from '../../../../src/domain/session/session';
import { buildSessionAt } from '../../../builders/history';
import { buildSession } from '../../../builders/records';
import { launchWithData } from '../../../harness/launch-with-data';

type Selection = Pick<Parameters<typeof exportSessions>[1], 'range' | 'filter'>;

const NINE_COLUMNS = 'id,mode,startedAt,endedAt,actualSec,status,preClarity,postClarity,note';
const SESSIONS = [
  buildSessionAt('2026-06-08T08:00-04:00', { label: 'Piano', actualSec: 600 }),
  buildSessionAt('2026-06-14T08:00-04:00', { label: 'Thesis', actualSec: 3600 }),
  buildSessionAt('2026-06-15T08:00-04:00', { mode: 'meditate', actualSec: 300 }),
];

async function exportCsv(sessions: Session[], selection?: Selection) {
  const application = await launchWithData({ sessions });
  await exportSessions(application, { format: 'csv', ...selection });
  const { name, bytes } = application.services.files.getLastSharedFile();
  const [header, ...rows] = new TextDecoder().decode(bytes).trimEnd().split('\r\n');
  return { name, header, rows };
}

async function exportReportText(sessions: Session[], selection?: Selection) {
  const application = await launchWithData({ sessions });
  await exportSessions(application, { format: 'pdf', ...selection });
  return application.services.files.sharedPdfs[0]?.html.replace(/(?:<[^>]*>|\s)+/g, ' ');
}

test.each([
  ['this-week', 'focus-timer-2026-06-15-to-2026-06-15.csv'],
  ['last-week', 'focus-timer-2026-06-08-to-2026-06-14.csv'],
] as const)('the range %s starts on Monday, the locale’s first day', async (range, expected) => {
  expect((await exportCsv(SESSIONS, { range })).name).toBe(expected);
});

test('a CSV has a tenth column when a session has a label', async () => {
  expect((await exportCsv(SESSIONS)).header).toBe(`${NINE_COLUMNS},label`);
});

test('a CSV keeps nine columns when no selected session has a label', async () => {
  expect((await exportCsv(SESSIONS, { filter: { mode: 'meditate' } })).header).toBe(NINE_COLUMNS);
});

test('a CSV holds only the sessions of the selected label', async () => {
  const { rows } = await exportCsv(SESSIONS, { filter: { mode: 'all', label: 'piano' } });

  expect(rows).toEqual([expect.stringMatching(/,Piano$/)]);
});

test('a CSV guards a label that a spreadsheet would run as a formula', async () => {
  const { rows } = await exportCsv([buildSession({ label: '=SUM(1,2)' })]);

  expect(rows[0]).toContain(`,"'=SUM(1,2)"`);
});

test.each(['By label Thesis 1 h Piano 10 min No label 5 min', 'Focus 10 min Completed Piano'])(
  'a report with labels contains: %s',
  async (text) => {
    expect(await exportReportText(SESSIONS)).toContain(text);
  },
);

test('a report without labels has neither their totals nor their column', async () => {
  expect(await exportReportText([buildSession()])).not.toMatch(/By label|Label/);
});

test('a report names its filter', async () => {
  const text = await exportReportText(SESSIONS, { filter: { mode: 'focus', label: 'Thesis' } });

  expect(text).toContain('Jun 14, 2026 · Focus · Thesis');
});

test('a report sums the labels that do not fit its summary', async () => {
  const sessions = Array.from({ length: 16 }, (_, index) => buildSession({ label: `${index}` }));

  expect(await exportReportText(sessions)).toContain('2 other labels 50 min');
});
