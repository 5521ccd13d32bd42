import type { QueuedCommand } from '../../../src/domain/session/command';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time/units';
import { buildFocusPreset, buildQueuedCommand, buildUuid } from '../../builders/records';
import { START_MS } from '../../fakes/fake-clock';
import { createFakeServices } from '../../harness/fake-services';
import { launchApplication, seedDatabase } from '../../harness/launch-application';

const FIRST_ID = buildUuid();
const SECOND_ID = buildUuid();

function buildCommandAt(type: QueuedCommand['type'], sessionId: string, minute: number) {
  return buildQueuedCommand(type, START_MS + minute * MINUTE_MS, sessionId);
}

const FIRST_SESSION_COMMANDS = [
  buildCommandAt('start', FIRST_ID, 0),
  buildCommandAt('pause', FIRST_ID, 10),
  buildCommandAt('resume', FIRST_ID, 17),
];

/** The last preset is one 25-minute block. */
async function createBackgroundServices(commands: QueuedCommand[], elapsedMs: number) {
  const services = createFakeServices();
  await seedDatabase(services, (transaction) => {
    transaction.setValue('lastPreset', buildFocusPreset({ workMin: 25, cycles: 1 }));
    transaction.setValue('hasRequestedNotifications', true);
  });
  services.notifications.access = 'granted';
  services.appState.setForeground(false);
  services.commandQueue.commands.push(...commands);
  services.clock.jumpTime(elapsedMs);
  return services;
}

describe('commands that were queued without JavaScript', () => {
  test('log a started, paused and resumed session without its pause', async () => {
    const services = await createBackgroundServices(FIRST_SESSION_COMMANDS, 3 * HOUR_MS);

    const { storage } = await launchApplication(services);

    expect(storage.getRecords('sessions')).toMatchObject([
      { id: FIRST_ID, status: 'completed', actualSec: 1500, endedAt: '2026-06-15T13:32:00.000Z' },
    ]);
  });

  test('log two sessions in a row', async () => {
    const commands = [
      ...FIRST_SESSION_COMMANDS,
      buildCommandAt('start', SECOND_ID, 40),
      buildCommandAt('pause', SECOND_ID, 41),
      buildCommandAt('resume', SECOND_ID, 44),
    ];

    const { storage } = await launchApplication(
      await createBackgroundServices(commands, 3 * HOUR_MS),
    );

    expect(storage.getRecords('sessions')).toMatchObject([
      { id: FIRST_ID, actualSec: 1500, endedAt: '2026-06-15T13:32:00.000Z' },
      { id: SECOND_ID, actualSec: 1500, endedAt: '2026-06-15T14:08:00.000Z' },
    ]);
  });

  test('log each session with the UTC offset at which it was started or continued', async () => {
    const commands = [
      { ...buildCommandAt('start', FIRST_ID, 0), utcOffsetMin: 540 },
      { ...buildCommandAt('pause', FIRST_ID, 10), utcOffsetMin: 540 },
      { ...buildCommandAt('resume', FIRST_ID, 15 * 60), utcOffsetMin: 120 },
    ];

    const { storage } = await launchApplication(
      await createBackgroundServices(commands, 30 * HOUR_MS),
    );

    expect(storage.getRecords('sessions')).toMatchObject([
      { actualSec: 600, utcOffsetMin: 540 },
      { actualSec: 900, utcOffsetMin: 120 },
    ]);
  });

  test('leave the queue once they are stored', async () => {
    const services = await createBackgroundServices(FIRST_SESSION_COMMANDS, 3 * HOUR_MS);

    await launchApplication(services);

    expect(services.commandQueue.commands).toEqual([]);
  });

  test('stay in the queue while they cannot be stored', async () => {
    const services = await createBackgroundServices(FIRST_SESSION_COMMANDS, 3 * HOUR_MS);
    services.database.isDiskFull = true;

    await launchApplication(services);

    expect(services.commandQueue.commands).toEqual(FIRST_SESSION_COMMANDS);
  });

  test('do not restore a deleted session when they are delivered again', async () => {
    const services = await createBackgroundServices(FIRST_SESSION_COMMANDS, 3 * HOUR_MS);
    await launchApplication(services);
    await seedDatabase(services, (transaction) =>
      transaction.deleteRecords('sessions', [FIRST_ID]),
    );
    services.commandQueue.commands.push(...FIRST_SESSION_COMMANDS);

    const { storage } = await launchApplication(services);

    expect(storage.getRecords('sessions')).toEqual([]);
  });
});

test.each([
  ['is older than the last command', buildCommandAt('pause', FIRST_ID, 16)],
  ['is for another session', buildCommandAt('pause', SECOND_ID, 20)],
  ['starts a second session', buildCommandAt('start', SECOND_ID, 20)],
  ['resumes a running session', buildCommandAt('resume', FIRST_ID, 20)],
])('a command that %s changes nothing', async (_description, command) => {
  const services = await createBackgroundServices(FIRST_SESSION_COMMANDS, 20 * MINUTE_MS);
  const { storage } = await launchApplication(services);
  const session = storage.getValue('activeSession');

  await services.commandQueue.sendCommand(command);

  expect(storage.getValue('activeSession')).toBe(session);
});

describe('the background task of a command', () => {
  test('has scheduled the alert of a start when it finishes', async () => {
    const services = await createBackgroundServices([], 0);
    await launchApplication(services);

    await services.commandQueue.sendCommand(buildCommandAt('start', FIRST_ID, 0));

    expect(services.notifications.pending).toMatchObject([
      { timestampMs: START_MS + 25 * MINUTE_MS },
    ]);
  });

  test('has cancelled the alert for a pause when it finishes', async () => {
    const services = await createBackgroundServices(
      [buildCommandAt('start', FIRST_ID, 0)],
      10 * MINUTE_MS,
    );
    await launchApplication(services);

    await services.commandQueue.sendCommand(buildCommandAt('pause', FIRST_ID, 10));

    expect(services.notifications.pending).toEqual([]);
  });
});

describe('on Android, where only the replay applies a command,', () => {
  async function launchOnAndroid(commands: QueuedCommand[] = [], elapsedMs = 0) {
    const services = await createBackgroundServices(commands, elapsedMs);
    services.commandQueue.isAppliedNatively = false;
    return { ...(await launchApplication(services)), services };
  }

  test('a start that could not be stored is not logged later', async () => {
    const { services } = await launchOnAndroid();
    services.database.isDiskFull = true;
    await services.commandQueue.sendCommand(buildCommandAt('start', FIRST_ID, 0));
    services.clock.jumpTime(HOUR_MS);
    services.database.isDiskFull = false;

    const { storage } = await launchApplication(services);

    await storage.loadHistory();
    expect(storage.getRecords('sessions')).toEqual([]);
  });

  test('a resume that JavaScript did not receive leaves the session paused', async () => {
    const { services } = await launchOnAndroid([
      buildCommandAt('start', FIRST_ID, 0),
      buildCommandAt('pause', FIRST_ID, 0),
    ]);
    services.commandQueue.commands.push(buildCommandAt('resume', FIRST_ID, 1));
    services.clock.jumpTime(HOUR_MS);

    const { storage } = await launchApplication(services);

    expect(storage.getValue('activeSession')?.status).toBe('paused');
  });

  test('a start applies after a launch of 25 seconds', async () => {
    const { storage } = await launchOnAndroid([buildCommandAt('start', FIRST_ID, 0)], 25_000);

    expect(storage.getValue('activeSession')?.startedAtMs).toBe(START_MS);
  });

  test('a start from before a clock setback starts nothing', async () => {
    const { storage } = await launchOnAndroid([buildCommandAt('start', FIRST_ID, 60)]);

    expect(storage.getValue('activeSession')).toBeUndefined();
  });

  test('an expired command leaves the queue', async () => {
    const { services } = await launchOnAndroid([buildCommandAt('start', FIRST_ID, 0)], HOUR_MS);

    expect(services.commandQueue.commands).toEqual([]);
  });

  test('a start that cannot be stored tells the user', async () => {
    const { services } = await launchOnAndroid();
    services.database.isDiskFull = true;

    await services.commandQueue.sendCommand(buildCommandAt('start', FIRST_ID, 0));

    expect(services.notifications.notices).toMatchObject([
      {
        title: 'The session did not start',
        body: 'The change could not be saved. Free up some storage and try again.',
      },
    ]);
  });

  test('a start that a retry stores removes that notice', async () => {
    const { services } = await launchOnAndroid();
    services.database.isDiskFull = true;
    await services.commandQueue.sendCommand(buildCommandAt('start', FIRST_ID, 0));
    services.database.isDiskFull = false;

    await services.clock.advanceTime(5000);

    expect(services.notifications.notices).toEqual([]);
  });
});

test('on iOS, a start that cannot be stored yet shows no notice', async () => {
  const services = await createBackgroundServices([], 0);
  await launchApplication(services);
  services.database.isDiskFull = true;

  await services.commandQueue.sendCommand(buildCommandAt('start', FIRST_ID, 0));

  expect(services.notifications.notices).toEqual([]);
});
