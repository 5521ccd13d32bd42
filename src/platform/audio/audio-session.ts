import type { AppStateStatic } from 'react-native';
import type { AudioManager } from 'react-native-audio-api';

import type { AudioStateModule } from '../../../modules/audio-state/audio-state-module';

/** After `enteredBackground`, a `deactivate` that was skipped in the foreground must be repeated. */
export type AudioSessionEvent =
  'interrupted' | 'interruptionEnded' | 'headphonesDisconnected' | 'enteredBackground';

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
      audioManager.addSystemEventListener('interruption', ({ type, shouldResume }) => {
        if (type === 'began') listener('interrupted');
        else if (shouldResume) listener('interruptionEnded');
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
  let isActive = false;
  let isInCall = false;

  // The module polls while it has a listener, so it has one only for playback or a call's end.
  function removeUnusedSubscriptions(): void {
    if (isActive || isInCall) return;
    for (const subscription of subscriptions) subscription.remove();
    subscriptions = [];
  }

  function reportCall(hasStarted: boolean): void {
    isInCall = hasStarted;
    removeUnusedSubscriptions();
    listener?.(hasStarted ? 'interrupted' : 'interruptionEnded');
  }

  return {
    activate: async () => {
      isActive = true;
      if (subscriptions.length > 0) return;
      subscriptions = [
        audioState.addListener('onCallStart', () => reportCall(true)),
        audioState.addListener('onCallEnd', () => reportCall(false)),
        audioState.addListener('onBecomingNoisy', () => listener?.('headphonesDisconnected')),
      ];
    },
    deactivate: async () => {
      isActive = false;
      removeUnusedSubscriptions();
    },
    isMediaMuted: () => audioState.isMediaMuted(),
    setEventListener: (newListener) => {
      listener = newListener;
    },
  };
}
