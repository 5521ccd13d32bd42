import { updateSettings } from '../../../src/application/settings/update-settings';
import { BELLS } from '../../../src/domain/sound/bell';
import { buildFocusPreset, buildMeditatePreset } from '../../builders/records';
import { flushPromises } from '../../fakes/flush-promises';
import { launchWithSound } from '../../harness/launch-with-sound';

const TWO_ROUNDS = buildFocusPreset({ workMin: 1, breakMin: 1, cycles: 2 });
const MEDITATION = buildMeditatePreset({ durationMin: 1, startBell: 'none' });

async function runLockedSessionUntil(second: number, preset = MEDITATION) {
  const app = await launchWithSound();
  await app.startSession(preset);
  await app.setForeground(false);
  await app.advanceToSecond(second);
  return app;
}

describe('the fallback sounds five seconds after the phase end', () => {
  test.each([48, 59.75, 60])('when the app is killed at second %d', async (second) => {
    const app = await runLockedSessionUntil(second);

    app.services.clock.jumpTime(60_000);

    expect(app.listAlerts().notifications).toEqual([65]);
  });

  test('when a killed app is launched just after the phase end', async () => {
    const { services } = await runLockedSessionUntil(55);
    services.clock.jumpTime(7000);

    const relaunchedApp = await launchWithSound(services);
    await relaunchedApp.advanceToSecond(70);

    expect(relaunchedApp.listAlerts()).toEqual({ bells: [], notifications: [65] });
  });

  test('when a call starts at the instant of the last bell', async () => {
    const app = await runLockedSessionUntil(60);

    await app.device.emitEvent('interrupted');
    await app.advanceToSecond(70);

    expect(app.listAlerts().notifications).toEqual([65]);
  });

  test('when a call leaves no time to restore the notification', async () => {
    const app = await launchWithSound();
    await app.startSession(TWO_ROUNDS);
    await app.advanceToSecond(59.75);

    await app.device.emitEvent('interrupted');
    await app.advanceToSecond(70);

    expect(app.listAlerts()).toEqual({ bells: [], notifications: [65] });
  });

  test('when the media volume falls to zero after its last reading', async () => {
    const app = await runLockedSessionUntil(59.5);

    app.device.phone.isMediaMuted = true;
    await app.advanceToSecond(70);

    expect(app.listAlerts().notifications).toEqual([65]);
  });
});

describe('the fallback is cancelled', () => {
  test.each(BELLS)('by a %s that ends the session', async (endBell) => {
    const app = await runLockedSessionUntil(70, { ...MEDITATION, endBell });

    expect(app.listAlerts()).toEqual({ bells: [60], notifications: [] });
  });

  test('by the last bell of a session that cannot be saved', async () => {
    const app = await runLockedSessionUntil(55);

    app.services.database.isDiskFull = true;
    await app.advanceToSecond(70);

    expect(app.listAlerts()).toEqual({ bells: [60], notifications: [] });
  });

  test('by a bell that rings while JavaScript timers are suspended', async () => {
    const app = await runLockedSessionUntil(58);

    app.services.clock.cancelTimers();
    await app.advanceToSecond(70);

    expect(app.listAlerts()).toEqual({ bells: [60], notifications: [] });
  });

  test.each(['pause', 'extend', 'end'] as const)('by "%s" just before the bell', async (type) => {
    const app = await runLockedSessionUntil(59.5);

    await app.dispatchAction({ type });
    await app.advanceToSecond(70);

    expect(app.listAlerts()).toEqual({ bells: [], notifications: [] });
  });

  test('when the notification is restored in time', async () => {
    const app = await runLockedSessionUntil(52);

    await updateSettings(app.application, { bellVolume: 0 });
    await flushPromises();
    await app.advanceToSecond(70);

    expect(app.listAlerts()).toEqual({ bells: [], notifications: [60] });
  });
});
