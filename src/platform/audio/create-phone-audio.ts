import { requireNativeModule } from 'expo';
import { AppState, Platform } from 'react-native';
import { AudioContext, AudioManager } from 'react-native-audio-api';

import type { AudioStateModule } from '../../../modules/audio-state/audio-state-module';
import type { Audio } from '../../services/audio';
import type { Services } from '../../services/services';
import { createAudio } from './audio';
import { createAndroidAudioSession, createIosAudioSession } from './audio-session';

// The default is the rate of the current route, which is 16 kHz on a Bluetooth headset after a call.
const SAMPLE_RATE_HZ = 48_000;

export function createPhoneAudio({ clock }: Pick<Services, 'clock'>): Audio {
  const audioState = requireNativeModule<AudioStateModule>('AudioState');
  return createAudio({
    createContext: () => new AudioContext({ sampleRate: SAMPLE_RATE_HZ }),
    audioSession:
      Platform.OS === 'ios'
        ? createIosAudioSession(AudioManager, audioState, AppState)
        : createAndroidAudioSession(audioState),
    clock,
  });
}
