import { MINUTE_MS } from '../../../src/domain/time/units';
import { buildFocusPreset, buildMeditatePreset } from '../../builders/records';
import { START_MS } from '../../fakes/fake-clock';
import { flushPromises } from '../../fakes/flush-promises';
import { launchApplication } from '../../harness/launch-application';
import { launchWithSession } from '../../harness/launch-with-session';

const TWO_ROUNDS = buildFocusPreset({ workMin: 25, breakMin: 5, cycles: 2 });
const MEDITATION_WITH_BELLS = buildMeditatePreset({ durationMin: 10, intervalMin: 5 });

async function relaunchInBackground(elapsedMs: number) {
  const { services } = await launchWithSession(TWO_ROUNDS);
  services.appState.setForeground(false);
  await flushPromises();
  services.clock.jumpTime(elapsedMs);
  await launchApplication(services);
  return services;
}

describe('after the app was killed', () => {
  test('Pause cancels the alerts', async () => {
    const services = await relaunchInBackground(10 * MINUTE_MS);

    await services.sessionNotification.pressAction('pause');

    expect(services.notifications.pending).toEqual([]);
  });

  test('Resume schedules the next alert later by the length of the pause', async () => {
    const services = await relaunchInBackground(10 * MINUTE_MS);
    await services.sessionNotification.pressAction('pause');
    services.clock.jumpTime(7 * MINUTE_MS);

    await services.sessionNotification.pressAction('resume');

    expect(services.notifications.pending[0]?.timestampMs).toBe(START_MS + 32 * MINUTE_MS);
  });

  test('a pause that cannot be stored leaves the countdown running', async () => {
    const services = await relaunchInBackground(10 * MINUTE_MS);
    services.database.isDiskFull = true;

    await services.sessionNotification.pressAction('pause');

    expect(services.sessionNotification.content?.clockEndsAtMs).toBe(START_MS + 25 * MINUTE_MS);
  });

  test('a pause that cannot be stored tells the user', async () => {
    const services = await relaunchInBackground(10 * MINUTE_MS);
    services.database.isDiskFull = true;

    await services.sessionNotification.pressAction('pause');

    expect(services.notifications.notices).toMatchObject([
      {
        title: 'The timer is still running',
        body: 'The change could not be saved. Free up some storage and try again.',
      },
    ]);
  });

  test('a stored pause removes the notice of a failed one', async () => {
    const services = await relaunchInBackground(10 * MINUTE_MS);
    services.database.isDiskFull = true;
    await services.sessionNotification.pressAction('pause');
    services.database.isDiskFull = false;

    await services.sessionNotification.pressAction('pause');

    expect(services.notifications.notices).toEqual([]);
  });

  test('the alert at a phase end shows the next phase', async () => {
    const services = await relaunchInBackground(0);
    services.clock.jumpTime(25 * MINUTE_MS);

    await services.sessionNotification.reportPhaseEndDelivery();

    expect(services.sessionNotification.content?.title).toBe('Break');
  });

  test('the last alert removes the notification', async () => {
    const services = await relaunchInBackground(0);
    services.clock.jumpTime(55 * MINUTE_MS);

    await services.sessionNotification.reportPhaseEndDelivery();

    expect(services.sessionNotification.content).toBeUndefined();
  });
});

describe('the foreground service', () => {
  test('does not run for a silent session', async () => {
    const { services } = await launchWithSession(TWO_ROUNDS);

    expect(services.sessionNotification.content?.isUsingAudio).toBe(false);
  });

  test('runs for a session with audio', async () => {
    const { services } = await launchWithSession(MEDITATION_WITH_BELLS);

    expect(services.sessionNotification.content?.isUsingAudio).toBe(true);
  });

  test('continues while the end bell decays', async () => {
    const { services } = await launchWithSession(MEDITATION_WITH_BELLS);

    await services.clock.advanceTime(10 * MINUTE_MS);

    expect(services.sessionNotification.content).toMatchObject({
      title: 'Session ended',
      isUsingAudio: true,
    });
  });

  test('stops when the audio device is released', async () => {
    const { services } = await launchWithSession(MEDITATION_WITH_BELLS);
    await services.clock.advanceTime(10 * MINUTE_MS);

    services.audio.releaseDevice();
    await flushPromises();

    expect(services.sessionNotification.content).toBeUndefined();
  });
});
