import { MINUTE_MS } from '../../../src/domain/time/units';
import { buildFocusPreset, buildMix } from '../../builders/records';
import { START_MS } from '../../fakes/fake-clock';
import { flushPromises } from '../../fakes/flush-promises';
import { launchWithSession } from '../../harness/launch-with-session';
import { launchWithSound } from '../../harness/launch-with-sound';

const PRESET = buildFocusPreset({ workMin: 1, breakMin: 1, cycles: 2, waitsBetweenPhases: true });
const DRONE = buildMix({ beat: { kind: 'binaural', band: 'alpha', carrierHz: 200, vol: 50 } });

test.each([
  ['with a soundscape on a locked phone', DRONE, false, [60, 260], []],
  ['without a soundscape on screen', undefined, true, [60, 260], []],
  ['without a soundscape on a locked phone', undefined, false, [], [60, 260]],
])('one alert precedes each wait %s', async (_name, mix, isForeground, bells, notifications) => {
  const app = await launchWithSound();
  await app.startSession(PRESET, mix);
  await app.setForeground(isForeground);
  await app.advanceToSecond(200);

  await app.dispatchAction({ type: 'resume' });
  await app.advanceToSecond(400);

  expect(app.listAlerts()).toEqual({ bells, notifications });
});

test('a wait releases the audio device', async () => {
  const app = await launchWithSound();
  await app.startSession(PRESET, DRONE);

  await app.advanceToSecond(200);

  expect(app.device.audio.isDeviceHeld()).toBe(false);
});

test('Keep working cancels the alerts of the break and of later rounds', async () => {
  const app = await launchWithSound();
  await app.startSession({ ...PRESET, waitsBetweenPhases: undefined }, DRONE);
  await app.advanceToSecond(115);

  await app.dispatchAction({ type: 'keepWorking' });
  await app.advanceToSecond(300);

  expect(app.listAlerts()).toEqual({ bells: [60], notifications: [] });
});

describe('the session notification', () => {
  async function waitAtBreak() {
    const { services, application } = await launchWithSession(PRESET);
    await services.clock.advanceTime(3 * MINUTE_MS);
    return { ...services, sessionController: application.sessionController };
  }

  test('offers to start or skip the break during a wait', async () => {
    const { sessionNotification } = await waitAtBreak();

    expect(sessionNotification.content).toMatchObject({
      title: 'Start break',
      clockStartsAtMs: undefined,
      actions: ['resume', 'skipBreak'],
    });
  });

  test('starts the whole break at Take break', async () => {
    const { sessionNotification, sessionController } = await waitAtBreak();
    await sessionController.dispatchAction({ type: 'keepWorking' });
    await flushPromises();

    await sessionNotification.pressAction('takeBreak');

    expect(sessionNotification.content).toMatchObject({
      title: 'Break',
      clockEndsAtMs: START_MS + 4 * MINUTE_MS,
    });
  });
});
