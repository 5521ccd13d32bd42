import { MINUTE_MS } from '../../../src/domain/time/units';
import { buildFocusPreset, buildQueuedCommand } from '../../builders/records';
import { START_MS } from '../../fakes/fake-clock';
import { launchApplication } from '../../harness/launch-application';
import { launchWithSession } from '../../harness/launch-with-session';

test("keeps a widget's pause when the first read of the command queue fails", async () => {
  const { services, application } = await launchWithSession(
    buildFocusPreset({ workMin: 25, cycles: 1 }),
  );
  const sessionId = application.storage.getValue('activeSession')!.id;
  services.commandQueue.commands.push(buildQueuedCommand('pause', START_MS + MINUTE_MS, sessionId));
  services.clock.jumpTime(60 * MINUTE_MS);
  jest.spyOn(services.commandQueue, 'readCommands').mockRejectedValueOnce(new Error('I/O error'));

  const { storage } = await launchApplication(services);
  await services.clock.advanceTime(MINUTE_MS);

  expect(storage.getValue('activeSession')?.status).toBe('paused');
});

test('logs the session although the command queue stays unreadable', async () => {
  const { services, application } = await launchWithSession(
    buildFocusPreset({ workMin: 25, cycles: 1 }),
  );
  jest.spyOn(services.commandQueue, 'readCommands').mockRejectedValue(new Error('I/O error'));

  await services.clock.advanceTime(26 * MINUTE_MS);

  expect(application.storage.getRecords('sessions')).toMatchObject([{ actualSec: 1500 }]);
});

describe('an hour after a widget paused the session, with the command queue unreadable', () => {
  async function launchWithUnreadableQueue() {
    const { services, application } = await launchWithSession(
      buildFocusPreset({ workMin: 25, cycles: 1 }),
    );
    const { commandQueue, clock } = services;
    const sessionId = application.storage.getValue('activeSession')!.id;
    commandQueue.commands.push(buildQueuedCommand('pause', START_MS + MINUTE_MS, sessionId));
    clock.jumpTime(60 * MINUTE_MS);
    const failedRead = jest
      .spyOn(commandQueue, 'readCommands')
      .mockRejectedValue(new Error('I/O error'));
    return { ...(await launchApplication(services)), clock, failedRead };
  }

  test('the history loads', async () => {
    const { storage } = await launchWithUnreadableQueue();

    expect(storage.historyStatus.get()).toBe('loaded');
  });

  test('the pause survives any number of refreshes in one second', async () => {
    const { storage, sessionController, clock, failedRead } = await launchWithUnreadableQueue();

    await Promise.all(Array.from({ length: 20 }, sessionController.refreshSession));
    await clock.advanceTime(1000);
    failedRead.mockRestore();
    await clock.advanceTime(1000);

    expect(storage.getValue('activeSession')).toMatchObject({
      status: 'paused',
      anchorElapsedMs: MINUTE_MS,
    });
  });

  test('time in suspension does not count toward the deadline', async () => {
    const { storage, sessionController, clock } = await launchWithUnreadableQueue();
    clock.cancelTimers();
    await clock.advanceTime(10 * MINUTE_MS);

    await sessionController.refreshSession();

    expect(storage.getRecords('sessions')).toEqual([]);
  });

  test('an action does not log the session as completed', async () => {
    const { storage, sessionController } = await launchWithUnreadableQueue();

    await expect(sessionController.dispatchAction({ type: 'end' })).rejects.toThrow('I/O error');

    expect(storage.getRecords('sessions')).toEqual([]);
  });
});
