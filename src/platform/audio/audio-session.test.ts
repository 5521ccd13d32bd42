import type { AppStateStatus } from 'react-native';

import { createFakeAudioLibraries } from '../../../test/fakes/fake-audio-libraries';
import {
  createAndroidAudioSession,
  createIosAudioSession,
  type AudioSession,
} from './audio-session';

function collectEvents(audioSession: AudioSession) {
  const events: string[] = [];
  audioSession.setEventListener((event) => events.push(event));
  return events;
}

describe('iOS', () => {
  function createSession(currentState: AppStateStatus = 'active') {
    const { system, audioManager, audioState, appState } = createFakeAudioLibraries(currentState);
    const audioSession = createIosAudioSession(audioManager, audioState, appState);
    return { system, audioManager, audioSession, events: collectEvents(audioSession) };
  }

  test("plays in the background beside the user's music", async () => {
    const { audioSession, audioManager } = createSession();

    await audioSession.activate();

    expect(audioManager.setAudioSessionOptions).toHaveBeenCalledWith({
      iosCategory: 'playback',
      iosMode: 'default',
      iosOptions: ['mixWithOthers'],
    });
  });

  test.each([
    ['active', []],
    ['background', [[false]]],
  ] as const)('deactivation in the %s state makes the calls %j', async (state, expectedCalls) => {
    const { audioSession, audioManager } = createSession(state);

    await audioSession.deactivate();

    expect(jest.mocked(audioManager.setAudioSessionActivity).mock.calls).toEqual(expectedCalls);
  });

  test('asks the library to report interruptions', () => {
    expect(createSession().audioManager.observeAudioInterruptions).toHaveBeenCalledWith(true);
  });

  test.each([
    ['interruption', { type: 'began' }, ['interrupted']],
    ['interruption', { type: 'ended', shouldResume: true }, ['interruptionEnded']],
    ['interruption', { type: 'ended', shouldResume: false }, []],
    ['routeChange', { reason: 'OldDeviceUnavailable' }, ['headphonesDisconnected']],
    ['routeChange', { reason: 'NewDeviceAvailable' }, []],
    ['change', 'background', ['enteredBackground']],
    ['change', 'inactive', []],
  ])('reports %s %j as %j', (name, payload, expectedEvents) => {
    const { system, events } = createSession();

    system.emit(name, payload);

    expect(events).toEqual(expectedEvents);
  });
});

describe('Android', () => {
  async function createActiveSession() {
    const { system, audioState } = createFakeAudioLibraries();
    const audioSession = createAndroidAudioSession(audioState);
    await audioSession.activate();
    return { system, audioSession, events: collectEvents(audioSession) };
  }

  test.each([
    ['onCallStart', 'interrupted'],
    ['onCallEnd', 'interruptionEnded'],
    ['onBecomingNoisy', 'headphonesDisconnected'],
  ])('reports %s as %s', async (name, expectedEvent) => {
    const { system, events } = await createActiveSession();

    system.emit(name);

    expect(events).toEqual([expectedEvent]);
  });

  test('reports the end of a call that has stopped the playback', async () => {
    const { system, audioSession, events } = await createActiveSession();
    system.emit('onCallStart');
    await audioSession.deactivate();

    system.emit('onCallEnd');

    expect(events).toEqual(['interrupted', 'interruptionEnded']);
  });

  test('leaves no native listener after the end of such a call', async () => {
    const { system, audioSession } = await createActiveSession();
    system.emit('onCallStart');
    await audioSession.deactivate();

    system.emit('onCallEnd');

    expect(system.eventNames()).toEqual([]);
  });

  test('leaves no native listener after two activations and a deactivation', async () => {
    const { system, audioSession } = await createActiveSession();
    await audioSession.activate();

    await audioSession.deactivate();

    expect(system.eventNames()).toEqual([]);
  });
});
