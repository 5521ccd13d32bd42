import { updateSettings } from '../../../src/application/settings/update-settings';
import type { Settings } from '../../../src/domain/settings/settings';
import {
  buildActiveSession,
  buildFocusPreset,
  buildMeditatePreset,
  buildMix,
} from '../../builders/records';
import { START_MS } from '../../fakes/fake-clock';
import { createFakeServices } from '../../harness/fake-services';
import { seedDatabase } from '../../harness/launch-application';
import { launchWithSound } from '../../harness/launch-with-sound';

const TWO_ROUNDS = buildFocusPreset({ workMin: 1, breakMin: 1, cycles: 2 });
const MEDITATION = buildMeditatePreset({ settleSec: 20, durationMin: 2, intervalMin: 1 });
const OPEN_MEDITATION = buildMeditatePreset({ kind: 'open', startBell: 'woodblock' });
const DRONE = buildMix({ beat: { kind: 'binaural', band: 'alpha', carrierHz: 200, vol: 50 } });

describe('one alert marks each phase end', () => {
  test('a meditation rings every bell on a locked phone', async () => {
    const app = await launchWithSound();
    await app.startSession(MEDITATION);
    await app.setForeground(false);

    await app.advanceToSecond(150);

    expect(app.listAlerts()).toEqual({ bells: [20, 80, 140], notifications: [] });
  });

  test.each([
    ['with a soundscape on a locked phone', DRONE, false, [60, 120, 180], []],
    ['without a soundscape on screen', undefined, true, [60, 120, 180], []],
    ['without a soundscape on a locked phone', undefined, false, [], [60, 120, 180]],
  ])('focus %s', async (_description, mix, isForeground, bells, notifications) => {
    const app = await launchWithSound();
    await app.startSession(TWO_ROUNDS, mix);
    await app.setForeground(isForeground);

    await app.advanceToSecond(190);

    expect(app.listAlerts()).toEqual({ bells, notifications });
  });

  test.each([
    [52, [], [60]],
    [59, [60], []],
  ])('silent focus that is locked at second %i', async (second, bells, notifications) => {
    const app = await launchWithSound();
    await app.startSession(TWO_ROUNDS);
    await app.advanceToSecond(second);

    await app.setForeground(false);
    await app.advanceToSecond(65);

    expect(app.listAlerts()).toEqual({ bells, notifications });
  });

  test.each([
    [52, [60], []],
    [59, [], [60]],
    [61, [], [60]],
  ])('silent focus that is unlocked at second %i', async (second, bells, notifications) => {
    const app = await launchWithSound();
    await app.startSession(TWO_ROUNDS);
    await app.setForeground(false);
    await app.advanceToSecond(second);

    await app.setForeground(true);
    await app.advanceToSecond(65);

    expect(app.listAlerts()).toEqual({ bells, notifications });
  });

  test.each([
    [52, [], [60]],
    [59, [60], []],
  ])(
    'locked focus whose headphones disconnect at second %i',
    async (second, bells, notifications) => {
      const app = await launchWithSound();
      await app.startSession(TWO_ROUNDS, DRONE);
      await app.setForeground(false);
      await app.advanceToSecond(second);

      await app.device.emitEvent('headphonesDisconnected');
      await app.advanceToSecond(65);

      expect(app.listAlerts()).toEqual({ bells, notifications });
    },
  );
});

describe('the notification sounds', () => {
  test.each<Partial<Settings>>([{ phaseBell: 'none' }, { bellVolume: 0 }])(
    'with the setting %j',
    async (changes) => {
      const app = await launchWithSound();
      await updateSettings(app.application, changes);
      await app.startSession(TWO_ROUNDS, DRONE);

      await app.advanceToSecond(65);

      expect(app.listAlerts()).toEqual({ bells: [], notifications: [60] });
    },
  );

  test('when audio fails to start', async () => {
    const app = await launchWithSound();
    app.device.phone.failsToResume = true;
    await app.startSession(MEDITATION);

    await app.advanceToSecond(150);

    expect(app.listAlerts()).toEqual({ bells: [], notifications: [20, 140] });
  });

  test('when the media volume falls to zero just before the bell', async () => {
    const app = await launchWithSound();
    await app.startSession(TWO_ROUNDS, DRONE);
    await app.advanceToSecond(52);

    app.device.phone.isMediaMuted = true;
    await app.advanceToSecond(65);

    expect(app.listAlerts().notifications).toEqual([60]);
  });

  test('when a call interrupts the bell of silent focus', async () => {
    const app = await launchWithSound();
    await app.startSession(TWO_ROUNDS);
    await app.advanceToSecond(52);

    await app.device.emitEvent('interrupted');
    await app.advanceToSecond(65);

    expect(app.listAlerts()).toEqual({ bells: [], notifications: [60] });
  });

  test('when the app is killed 13 seconds before the bell', async () => {
    const app = await launchWithSound();
    await app.startSession(TWO_ROUNDS, DRONE);
    await app.advanceToSecond(47);

    app.services.clock.jumpTime(200_000);

    expect(app.listAlerts().notifications).toEqual([60, 120, 180]);
  });
});

test('nothing marks the end of a drift-off', async () => {
  const app = await launchWithSound();
  await app.startSession(buildMeditatePreset({ durationMin: 1, fadeSec: 30 }), DRONE);

  await app.advanceToSecond(70);

  expect(app.listAlerts()).toEqual({ bells: [0], notifications: [] });
});

test.each([
  ['an open-ended meditation rings its end bell', OPEN_MEDITATION, [0, 70]],
  ['a countdown rings no bell', buildMeditatePreset(), [0]],
  [
    'an open-ended meditation in its settle-in rings no bell',
    { ...OPEN_MEDITATION, settleSec: 100 },
    [],
  ],
])('ending %s', async (_description, preset, expectedBells) => {
  const app = await launchWithSound();
  await app.startSession(preset);
  await app.advanceToSecond(70);

  await app.dispatchAction({ type: 'end' });
  await app.advanceToSecond(110);

  expect(app.listAlerts().bells).toEqual(expectedBells);
});

test('a bell does not ring again after a pause one second later', async () => {
  const app = await launchWithSound();
  await app.startSession(MEDITATION);
  await app.advanceToSecond(81);
  await app.dispatchAction({ type: 'pause' });
  await app.advanceToSecond(181);

  await app.dispatchAction({ type: 'resume' });
  await app.advanceToSecond(250);

  expect(app.listAlerts().bells).toEqual([20, 80, 240]);
});

test('a bell at the instant of a pause does not ring again at the resume', async () => {
  const app = await launchWithSound();
  await app.startSession(MEDITATION);
  await app.advanceToSecond(20);
  await app.dispatchAction({ type: 'pause' });
  await app.advanceToSecond(90);

  await app.dispatchAction({ type: 'resume' });
  await app.advanceToSecond(95);

  expect(app.listAlerts().bells).toEqual([20]);
});

test('a short start bell does not ring again at the next update', async () => {
  const app = await launchWithSound();
  await app.startSession(OPEN_MEDITATION);
  await app.advanceToSecond(1.75);

  await app.application.sessionController.refreshSession();
  await app.advanceToSecond(5);

  expect(app.listAlerts().bells).toEqual([0]);
});

test.each([
  [4000, [0]],
  [11_000, []],
])(
  'a launch %i ms after a meditation has started rings the bells %j',
  async (delayMs, expectedBells) => {
    const services = createFakeServices();
    const startedAtMs = START_MS - delayMs;
    const session = {
      ...buildActiveSession(OPEN_MEDITATION),
      startedAtMs,
      anchorAtMs: startedAtMs,
    };
    await seedDatabase(services, (transaction) => transaction.setValue('activeSession', session));

    const app = await launchWithSound(services);
    await app.advanceToSecond(5);

    expect(app.listAlerts().bells).toEqual(expectedBells);
  },
);

test('a discarded open-ended meditation rings no end bell', async () => {
  const app = await launchWithSound();
  await app.startSession({ ...OPEN_MEDITATION, startBell: 'none' });
  await app.advanceToSecond(90);

  await app.dispatchAction({ type: 'discard' });
  await app.advanceToSecond(95);

  expect(app.listAlerts().bells).toEqual([]);
});
