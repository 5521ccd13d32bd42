import { buildFocusPreset, buildMeditatePreset, buildMix } from '../../builders/records';
import { flushPromises } from '../../fakes/flush-promises';
import { launchWithSound } from '../../harness/launch-with-sound';

const TWO_ROUNDS = buildFocusPreset({ workMin: 1, breakMin: 2, cycles: 2 });
const MEDITATION = buildMeditatePreset({ durationMin: 1 });
const DRONE = buildMix({ beat: { kind: 'binaural', band: 'alpha', carrierHz: 200, vol: 50 } });

describe('the audio device', () => {
  test('stays closed during focus without a soundscape', async () => {
    const app = await launchWithSound();
    await app.startSession(TWO_ROUNDS);

    await app.advanceToSecond(45);

    expect(app.device.contexts).toHaveLength(0);
  });

  test('is released after the fade of a pause', async () => {
    const app = await launchWithSound();
    await app.startSession(TWO_ROUNDS, DRONE);
    await app.advanceToSecond(10);

    await app.dispatchAction({ type: 'pause' });
    await app.advanceToSecond(13);

    expect(app.device.phone.isSessionActive).toBe(false);
  });

  test('is released within 250 ms when headphones disconnect during focus', async () => {
    const app = await launchWithSound();
    await app.startSession(TWO_ROUNDS, DRONE);
    await app.advanceToSecond(10);

    await app.device.emitEvent('headphonesDisconnected');
    await app.advanceToSecond(10.25);

    expect(app.device.phone.isSessionActive).toBe(false);
  });

  test('is released in an open-ended meditation whose only stem is at volume 0', async () => {
    const app = await launchWithSound();
    const preset = buildMeditatePreset({ kind: 'open', startBell: 'woodblock' });
    await app.startSession(preset, buildMix({ beat: { ...DRONE.beat, vol: 0 } }));

    await app.advanceToSecond(5);

    expect(app.device.phone.isSessionActive).toBe(false);
  });

  test('opens for a resume from the lock screen', async () => {
    const app = await launchWithSound();
    await app.startSession(TWO_ROUNDS, DRONE);
    await app.setForeground(false);
    await app.dispatchAction({ type: 'pause' });
    await app.advanceToSecond(30);

    await app.dispatchAction({ type: 'resume' });

    expect(app.device.phone.isSessionActive).toBe(true);
  });

  test.each([true, false])(
    'at a relaunch with isForeground %s follows the foreground',
    async (isForeground) => {
      const app = await launchWithSound();
      await app.startSession(TWO_ROUNDS, DRONE);
      await app.setForeground(isForeground);
      await app.advanceToSecond(30);

      const relaunchedApp = await launchWithSound(app.services);

      expect(relaunchedApp.device.phone.isSessionActive).toBe(isForeground);
    },
  );
});

test.each([
  ['in a silent break', TWO_ROUNDS, DRONE, 150, true],
  ['while the end bell rings out', MEDITATION, undefined, 70, true],
  ['after the end bell', MEDITATION, undefined, 130, false],
  ['for the foreground bell of silent focus', TWO_ROUNDS, undefined, 55, false],
])('isSessionUsingAudio %s', async (_description, preset, mix, second, expectedValue) => {
  const app = await launchWithSound();
  await app.startSession(preset, mix);

  await app.advanceToSecond(second);

  expect(app.application.sound.isSessionUsingAudio.get()).toBe(expectedValue);
});

test.each([
  ['focus with a soundscape', TWO_ROUNDS, DRONE, 'paused'],
  ['a meditation with bells', MEDITATION, undefined, 'paused'],
  ['focus without a soundscape', TWO_ROUNDS, undefined, 'running'],
])('a call during %s', async (_description, preset, mix, expectedStatus) => {
  const app = await launchWithSound();
  await app.startSession(preset, mix);
  await app.advanceToSecond(50);

  await app.device.emitEvent('interrupted');

  expect(app.application.storage.getValue('activeSession')?.status).toBe(expectedStatus);
});

test('the end bell rings after a call and a resume', async () => {
  const app = await launchWithSound();
  await app.startSession(MEDITATION);
  await app.advanceToSecond(20);
  await app.device.emitEvent('interrupted');
  await app.advanceToSecond(50);

  await app.dispatchAction({ type: 'resume' });
  await app.advanceToSecond(95);

  expect(app.listAlerts()).toEqual({ bells: [0, 90], notifications: [] });
});

test('a retry after a failed start rings only the bells that are still ahead', async () => {
  const app = await launchWithSound();
  app.device.phone.failsToResume = true;
  await app.startSession(MEDITATION);
  await app.advanceToSecond(1);
  app.device.phone.failsToResume = false;

  app.application.sound.retryPlayback();
  await flushPromises();
  await app.advanceToSecond(65);

  expect(app.listAlerts()).toEqual({ bells: [60], notifications: [] });
});

test('bells ring after headphones disconnect', async () => {
  const app = await launchWithSound();
  await app.startSession(MEDITATION, DRONE);
  await app.setForeground(false);
  await app.advanceToSecond(20);

  await app.device.emitEvent('headphonesDisconnected');
  await app.advanceToSecond(65);

  expect(app.listAlerts()).toEqual({ bells: [0, 60], notifications: [] });
});

test('interval bells ring on a locked phone after the stream has stopped', async () => {
  const app = await launchWithSound();
  await app.startSession(buildMeditatePreset({ kind: 'open', intervalMin: 1 }));
  await app.setForeground(false);
  await app.advanceToSecond(20);

  app.device.stopStream();
  await app.advanceToSecond(125);

  expect(app.listAlerts().bells).toEqual([0, 60, 120]);
});

test('an error while the player extends its schedule is shown as a failure', async () => {
  const app = await launchWithSound();
  await app.startSession(MEDITATION);
  for (const context of app.device.contexts) {
    context.createBufferSource = () => {
      throw new Error('std::bad_alloc');
    };
  }

  await app.advanceToSecond(15);

  expect(app.application.sound.hasFailed.get()).toBe(true);
});
