import type { MeditatePreset } from '../../../src/domain/presets/preset';
import { buildMeditatePreset } from '../../builders/records';
import { START_MS } from '../../fakes/fake-clock';
import { launchWithSound } from '../../harness/launch-with-sound';

/** Returns a locked three-minute meditation that was interrupted at second 20. */
async function interruptMeditation(
  fields: Partial<MeditatePreset> = {},
  { isDiskFull = false } = {},
) {
  const app = await launchWithSound();
  await app.startSession(buildMeditatePreset({ durationMin: 3, endBell: 'gong', ...fields }));
  await app.setForeground(false);
  await app.advanceToSecond(20);
  app.services.database.isDiskFull = isDiskFull;
  await app.device.emitEvent('interrupted');
  return {
    ...app,
    getStatus: () => app.application.storage.getValue('activeSession')?.status,
    listPauseNotices: () =>
      app.services.notifications.delivered
        .filter(({ title }) => title === 'Timer paused')
        .map(({ sound, timestampMs }) => `${sound}@${(timestampMs - START_MS) / 1000}`),
  };
}

test('after an interruption of 5 seconds, the end bell rings 5 seconds later', async () => {
  const app = await interruptMeditation();
  await app.advanceToSecond(25);

  await app.device.emitEvent('interruptionEnded');
  await app.advanceToSecond(190);

  expect(app.listAlerts()).toEqual({ bells: [0, 185], notifications: [] });
});

test.each([
  [119, 'running'],
  [120, 'paused'],
])('an interruption of %i seconds leaves the session %s', async (durationSec, expectedStatus) => {
  const app = await interruptMeditation();
  await app.advanceToSecond(20 + durationSec);

  await app.device.emitEvent('interruptionEnded');

  expect(app.getStatus()).toBe(expectedStatus);
});

test('an interruption that ends before its pause is stored leaves the session running', async () => {
  const { application, device, startSession } = await launchWithSound();
  await startSession(buildMeditatePreset());

  await Promise.all([device.emitEvent('interrupted'), device.emitEvent('interruptionEnded')]);

  expect(application.storage.getValue('activeSession')?.status).toBe('running');
  expect(device.audio.isDeviceHeld()).toBe(true);
});

test('an extension does not lengthen the time in which a session resumes by itself', async () => {
  const app = await interruptMeditation();
  await app.advanceToSecond(130);
  await app.dispatchAction({ type: 'extend' });
  await app.advanceToSecond(150);

  await app.device.emitEvent('interruptionEnded');

  expect(app.getStatus()).toBe('paused');
});

describe("the user's pause is not resumed", () => {
  test('when it was made during the interruption', async () => {
    const app = await interruptMeditation();
    await app.dispatchAction({ type: 'pause' });

    await app.device.emitEvent('interruptionEnded');

    expect(app.getStatus()).toBe('paused');
  });

  test('when native code queued it during the interruption', async () => {
    const app = await interruptMeditation();
    app.services.commandQueue.commands.push({
      id: 'pause',
      type: 'pause',
      sessionId: app.application.storage.getValue('activeSession')!.id,
      timestampMs: app.services.clock.getNowMs(),
    });

    await app.device.emitEvent('interruptionEnded');

    expect(app.getStatus()).toBe('paused');
  });

  test('when the interruption cut its last bell short', async () => {
    const app = await launchWithSound();
    await app.startSession(buildMeditatePreset());
    await app.advanceToSecond(2);
    await app.dispatchAction({ type: 'pause' });

    await app.device.emitEvent('interrupted');
    await app.device.emitEvent('interruptionEnded');

    expect(app.application.storage.getValue('activeSession')?.status).toBe('paused');
  });
});

describe('"Timer paused"', () => {
  test('appears silently, and rings after two minutes, also with the app suspended', async () => {
    const app = await interruptMeditation();

    app.services.clock.jumpTime(3_600_000);

    expect(app.listPauseNotices()).toEqual(['silent@25', 'gong@140']);
  });

  test.each<[Partial<MeditatePreset>, string]>([
    [{ endBell: 'none' }, 'vibration@140'],
    [{ fadeSec: 60 }, 'silent@140'],
  ])('makes no sound in a meditation with %j', async (fields, expectedNotice) => {
    const app = await interruptMeditation({ intervalMin: 1, ...fields });

    await app.advanceToSecond(150);

    expect(app.listPauseNotices()).toEqual(['silent@25', expectedNotice]);
  });

  test('disappears when the session resumes', async () => {
    const app = await interruptMeditation();
    await app.advanceToSecond(50);

    await app.device.emitEvent('interruptionEnded');

    expect(app.services.notifications.displayed).toEqual([]);
  });

  test('outlasts a relaunch in the background', async () => {
    const app = await interruptMeditation();

    const relaunchedApp = await launchWithSound(app.services);
    await relaunchedApp.advanceToSecond(150);

    expect(app.listPauseNotices()).toEqual(['silent@25', 'gong@140']);
  });
});

describe('isSessionUsingAudio', () => {
  test('does not change from an interruption to the automatic resume', async () => {
    const app = await interruptMeditation();
    const { isSessionUsingAudio } = app.application.sound;
    const values = [isSessionUsingAudio.get()];
    isSessionUsingAudio.subscribe(() => values.push(isSessionUsingAudio.get()));
    await app.advanceToSecond(130);

    await app.device.emitEvent('interruptionEnded');
    await app.advanceToSecond(150);

    expect(values).toEqual([true]);
  });

  test('ends two minutes into an interruption', async () => {
    const app = await interruptMeditation();

    await app.advanceToSecond(140);

    expect(app.application.sound.isSessionUsingAudio.get()).toBe(false);
  });
});

describe('on a full disk, where the timer runs through an interruption,', () => {
  const interruptOnFullDisk = () => interruptMeditation({ intervalMin: 1 }, { isDiskFull: true });

  test('only the bells during the interruption are left out', async () => {
    const app = await interruptOnFullDisk();
    await app.advanceToSecond(70);

    await app.device.emitEvent('interruptionEnded');
    await app.advanceToSecond(190);

    expect(app.listAlerts()).toEqual({ bells: [0, 120, 180], notifications: [] });
  });

  test('the session keeps using audio during the interruption', async () => {
    const app = await interruptOnFullDisk();

    await app.advanceToSecond(30);

    expect(app.application.sound.isSessionUsingAudio.get()).toBe(true);
  });

  test('a notification replaces the end bell after an interruption of two minutes', async () => {
    const app = await interruptOnFullDisk();
    await app.advanceToSecond(140);

    await app.device.emitEvent('interruptionEnded');
    await app.advanceToSecond(190);

    expect(app.listAlerts()).toEqual({ bells: [0], notifications: [180] });
  });
});
