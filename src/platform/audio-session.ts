import type { AppStateStatic } from 'react-native';
import type { AudioManager } from 'react-native-audio-api';

import type { AudioStateModule } from '../../modules/audio-state/audio-state-module';

/** After `enteredBackground`, a `deactivate` that was skipped in the foreground must be repeated. */
export type AudioSessionEvent = 'interrupted' | 'headphonesDisconnected' | 'enteredBackground';

/** The operating system's side of playback: other apps' audio, calls, routes and volume. */
export interface AudioSession {
  activate: () => Promise<void>;
  deactivate: () => Promise<void>;
  isMediaMuted: () => boolean;
  setEventListener: (listener: (event: AudioSessionEvent) => void) => void;
}

export type IosAudioManager = Pick<
  typeof AudioManager,
  'observeAudioInterruptions' | 'setAudioSessionActivity' | 'setAudioSessionOptions'
> & {
  addSystemEventListener: <Name extends 'interruption' | 'routeChange'>(
    ...parameters: Parameters<typeof AudioManager.addSystemEventListener<Name>>
  ) => unknown;
};

export function createIosAudioSession(
  audioManager: IosAudioManager,
  audioState: Pick<AudioStateModule, 'isMediaMuted'>,
  appState: Pick<AppStateStatic, 'currentState' | 'addEventListener'>,
): AudioSession {
  return {
    activate: () => {
      // The playback category ignores the silent switch and continues while the phone is locked.
      audioManager.setAudioSessionOptions({
        iosCategory: 'playback',
        iosMode: 'default',
        iosOptions: ['mixWithOthers'],
      });
      return audioManager.setAudioSessionActivity(true);
    },
    // Deactivation pauses every video of the app, such as an ad that outlasts the end bell.
    // An active session that mixes with others and has no stream holds no device.
    deactivate: async () => {
      if (appState.currentState === 'background') await audioManager.setAudioSessionActivity(false);
    },
    isMediaMuted: () => audioState.isMediaMuted(),
    setEventListener: (listener) => {
      audioManager.observeAudioInterruptions(true);
      audioManager.addSystemEventListener('interruption', ({ type }) => {
        if (type === 'began') listener('interrupted');
      });
      audioManager.addSystemEventListener('routeChange', ({ reason }) => {
        if (reason === 'OldDeviceUnavailable') listener('headphonesDisconnected');
      });
      appState.addEventListener('change', (state) => {
        if (state === 'background') listener('enteredBackground');
      });
    },
  };
}

/**
 * The library's `observeAudioInterruptions` would take audio focus from the user's music,
 * and its `routeChange` never fires on Android, so the app's own module reports both events.
 */
export function createAndroidAudioSession(audioState: AudioStateModule): AudioSession {
  let listener: ((event: AudioSessionEvent) => void) | undefined;
  let subscriptions: { remove: () => void }[] = [];

  return {
    // The module polls for calls while it has a listener, so it has one only during playback.
    activate: async () => {
      if (subscriptions.length > 0) return;
      subscriptions = [
        audioState.addListener('onCallStart', () => listener?.('interrupted')),
        audioState.addListener('onBecomingNoisy', () => listener?.('headphonesDisconnected')),
      ];
    },
    deactivate: async () => {
      for (const subscription of subscriptions) subscription.remove();
      subscriptions = [];
    },
    isMediaMuted: () => audioState.isMediaMuted(),
    setEventListener: (newListener) => {
      listener = newListener;
    },
  };
}
