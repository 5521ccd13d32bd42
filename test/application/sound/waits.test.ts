import { startSession } from '../../../src/application/session/start-session';
import { RAIN_MIX } from '../../../src/domain/sound/built-in-mixes';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time/units';
import { buildFocusPreset } from '../../builders/records';
import { flushPromises } from '../../fakes/flush-promises';
import { launchWithData } from '../../harness/launch-with-data';

const PRESET = buildFocusPreset({ workMin: 25, cycles: 2, waitsBetweenPhases: true });

async function launchInWait({ playsInBreaks = true, isForeground = false } = {}) {
  const application = await launchWithData({ settings: { playsInBreaks } });
  const { services } = application;
  await startSession(application, { preset: PRESET, mix: RAIN_MIX });
  services.appState.setForeground(isForeground);
  await services.clock.advanceTime(26 * MINUTE_MS);
  return services;
}

test.each([
  [true, RAIN_MIX],
  [false, undefined],
])('a wait on a locked phone follows playsInBreaks %s', async (playsInBreaks, expectedMix) => {
  const { audio } = await launchInWait({ playsInBreaks });

  expect(audio.audibleMix).toEqual(expectedMix);
});

test('a wait with sound keeps the foreground service', async () => {
  const { sessionNotification } = await launchInWait();

  expect(sessionNotification.content?.isUsingAudio).toBe(true);
});

test('a wait becomes silent after an hour', async () => {
  const { audio, clock } = await launchInWait();

  await clock.advanceTime(HOUR_MS);

  expect(audio.audibleMix).toBeUndefined();
});

test.each(['receiveCall', 'disconnectHeadphones'] as const)('%s silences a wait', async (event) => {
  const { audio } = await launchInWait({ isForeground: true });

  audio[event]();
  await flushPromises();

  expect(audio.audibleMix).toBeUndefined();
});
