import {
  createAndroidAudioSession,
  createIosAudioSession,
  type AudioSession,
} from '../../src/platform/audio/audio-session';
import { buildMeditatePreset } from '../builders/records';
import { createFakeAudioLibraries } from '../fakes/fake-audio-libraries';
import { flushPromises } from '../fakes/flush-promises';
import { createFakeServices } from '../harness/fake-services';
import { launchWithSound } from '../harness/launch-with-sound';

/** Runs a locked one-minute meditation, with a call from second 20 to second 25. */
async function listAlertsAroundCall(
  audioSession: AudioSession,
  { startCall, endCall }: Record<'startCall' | 'endCall', () => void>,
) {
  const app = await launchWithSound(createFakeServices(), audioSession);
  await app.startSession(buildMeditatePreset({ durationMin: 1, endBell: 'gong' }));
  await app.setForeground(false);
  await app.advanceToSecond(20);
  startCall();
  await app.advanceToSecond(25);
  endCall();
  await flushPromises();
  await app.advanceToSecond(70);
  return app.listAlerts();
}

test('on iOS, a call of 5 seconds delays the end bell by 5 seconds', async () => {
  const { system, audioManager, audioState, appState } = createFakeAudioLibraries('background');
  const audioSession = createIosAudioSession(audioManager, audioState, appState);

  const alerts = await listAlertsAroundCall(audioSession, {
    startCall: () => system.emit('interruption', { type: 'began', shouldResume: false }),
    endCall: () => system.emit('interruption', { type: 'ended', shouldResume: true }),
  });

  expect(alerts).toEqual({ bells: [0, 65], notifications: [] });
});

test('on Android, a call of 5 seconds delays the end bell by 5 seconds', async () => {
  const { system, audioState } = createFakeAudioLibraries();

  const alerts = await listAlertsAroundCall(createAndroidAudioSession(audioState), {
    startCall: () => system.emit('onCallStart'),
    endCall: () => system.emit('onCallEnd'),
  });

  expect(alerts).toEqual({ bells: [0, 65], notifications: [] });
});
