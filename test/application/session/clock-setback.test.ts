import type { Application } from '../../../src/application/create-application';
import { getProgress } from '../../../src/domain/session/progress';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time/units';
import { buildFocusPreset, buildQueuedCommand } from '../../builders/records';
import { flushPromises } from '../../fakes/flush-promises';
import { launchApplication } from '../../harness/launch-application';
import { launchWithSession } from '../../harness/launch-with-session';

/** Ten minutes into a 25-minute block that started at 13:00 UTC. */
async function launchAtTenMinutes() {
  const launch = await launchWithSession(buildFocusPreset({ workMin: 25, cycles: 1 }));
  await launch.services.clock.advanceTime(10 * MINUTE_MS);
  return launch;
}

function getRemainingMin({ storage, services }: Application) {
  const { remainingMs } = getProgress(
    storage.getValue('activeSession')!,
    services.clock.getNowMs(),
  );
  return remainingMs / MINUTE_MS;
}

function buildPauseCommand({ storage, services }: Application) {
  const sessionId = storage.getValue('activeSession')!.id;
  return buildQueuedCommand('pause', services.clock.getNowMs(), sessionId);
}

describe('after the wall clock is set back while the app runs', () => {
  test.each([3, 60])('by %i minutes, the time left is unchanged', async (setbackMin) => {
    const { services, application } = await launchAtTenMinutes();
    services.clock.jumpTime(-setbackMin * MINUTE_MS);

    await application.sessionController.refreshSession();

    expect(getRemainingMin(application)).toBe(15);
  });

  test('the notification moves with the clock', async () => {
    const { services } = await launchAtTenMinutes();
    services.clock.jumpTime(-HOUR_MS);

    services.appState.setForeground(false);
    await flushPromises();

    expect(services.notifications.pending).toMatchObject([
      { timestampMs: Date.parse('2026-06-15T12:25:00Z') },
    ]);
  });

  test('the session ends on time, and is logged by the new clock', async () => {
    const { services, application } = await launchAtTenMinutes();
    services.clock.jumpTime(-HOUR_MS);

    await services.clock.advanceTime(15 * MINUTE_MS);

    expect(application.storage.getRecords('sessions')).toMatchObject([
      {
        startedAt: '2026-06-15T12:00:00.000Z',
        endedAt: '2026-06-15T12:25:00.000Z',
        actualSec: 1500,
      },
    ]);
  });

  test("a widget's Pause applies", async () => {
    const { services, application } = await launchAtTenMinutes();
    services.clock.jumpTime(-HOUR_MS);

    await services.commandQueue.sendCommand(buildPauseCommand(application));
    await services.clock.advanceTime(HOUR_MS);

    expect(getRemainingMin(application)).toBe(15);
  });

  test('a failed write does not lose the correction', async () => {
    const { services, application } = await launchAtTenMinutes();
    services.database.isDiskFull = true;
    services.clock.jumpTime(-HOUR_MS);
    await application.sessionController.refreshSession();

    services.database.isDiskFull = false;
    await services.clock.advanceTime(MINUTE_MS);

    expect(getRemainingMin(application)).toBe(14);
  });
});

describe('a pause that was queued before the wall clock was set back keeps its time left', () => {
  test('at the next launch', async () => {
    const { services, application } = await launchAtTenMinutes();
    services.commandQueue.commands.push(buildPauseCommand(application));
    services.clock.jumpTime(-HOUR_MS);

    expect(getRemainingMin(await launchApplication(services))).toBe(15);
  });

  test('once it can be stored', async () => {
    const { services, application } = await launchAtTenMinutes();
    services.database.isDiskFull = true;
    await services.commandQueue.sendCommand(buildPauseCommand(application));
    services.clock.jumpTime(-HOUR_MS);

    services.database.isDiskFull = false;
    await services.clock.advanceTime(MINUTE_MS);

    expect(getRemainingMin(application)).toBe(15);
  });
});

test('drift of less than a second does not change the stored session', async () => {
  const { services, application } = await launchAtTenMinutes();
  const session = application.storage.getValue('activeSession');
  services.clock.jumpTime(-999);

  await application.sessionController.refreshSession();

  expect(application.storage.getValue('activeSession')).toBe(session);
});
