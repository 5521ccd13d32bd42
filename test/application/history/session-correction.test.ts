import type { Core } from '../../../src/application/core';
import { loadHistoryStats } from '../../../src/application/history/history-stats';
import { correctSession } from '../../../src/application/history/session-editing';
import {
  importSessions,
  previewImport,
} from '../../../src/application/transfer/import/import-sessions';
import { formatSessionCsv } from '../../harness/format-session-csv';
import { buildSessionAt, parseDay } from '../../builders/history';
import { GOODTIME_HEADER } from '../../builders/transfer';
import { flushPromises } from '../../fakes/flush-promises';
import { launchApplication } from '../../harness/launch-application';
import { createSeededServices, launchWithData } from '../../harness/launch-with-data';

const SESSION = buildSessionAt('2026-06-10T08:00-04:00', { actualSec: 1500 });
const CORRECTION = {
  startedAt: '2026-06-15T11:00:00.000Z',
  actualSec: 3600,
  mode: 'meditate',
} as const;
const JUNE_15 = parseDay('2026-06-15');

describe('a new date, length and mode', () => {
  async function launchAndCorrect() {
    const services = await createSeededServices({ sessions: [SESSION] });
    services.watchLink.isWatchAppInstalled = true;
    const application = await launchApplication(services);
    await correctSession(application, SESSION.id, CORRECTION);
    await flushPromises();
    return { services, stats: await loadHistoryStats(application) };
  }

  test('move the daily total', async () => {
    const { stats } = await launchAndCorrect();

    expect([...stats.dailySeconds]).toEqual([[JUNE_15, 3600]]);
  });

  test('unlock the first badge of the new mode', async () => {
    const { stats } = await launchAndCorrect();

    const badge = stats.badges.find(({ metric }) => metric === 'meditate');
    expect(badge?.unlockedDay).toBe(JUNE_15);
  });

  test('reach the widgets', async () => {
    const { services } = await launchAndCorrect();

    expect(services.widgets.snapshot.streakHistory?.streaks).toEqual([
      { firstDay: JUNE_15, lastDay: JUNE_15 },
    ]);
  });

  test('reach the watch', async () => {
    const { services } = await launchAndCorrect();

    expect(services.watchLink.sentContexts.at(-1)).toMatchObject({
      streaks: [{ firstDay: JUNE_15, lastDay: JUNE_15 }],
    });
  });
});

describe('a corrected session is not imported again', () => {
  // Goodtime states the end of a session.
  const GOODTIME_CSV = `${GOODTIME_HEADER}\n2026-06-10T08:25,25,0,,,false,false`;

  async function importText(core: Core, csvText: string) {
    return importSessions(core, (await previewImport(core, csvText)).sessions);
  }

  test.each([
    ['this app', formatSessionCsv([SESSION])],
    ['another app', GOODTIME_CSV],
  ])('from a file of %s', async (_appName, csvText) => {
    const application = await launchWithData({ sessions: [SESSION] });
    await correctSession(application, SESSION.id, CORRECTION);

    await importText(application, csvText);

    expect(application.storage.getRecords('sessions')).toHaveLength(1);
  });

  test('from the file that it came from', async () => {
    const application = await launchWithData();
    await importText(application, GOODTIME_CSV);
    await correctSession(
      application,
      application.storage.getRecords('sessions')[0]!.id,
      CORRECTION,
    );

    await importText(application, GOODTIME_CSV);

    expect(application.storage.getRecords('sessions')).toHaveLength(1);
  });
});
