import { readText } from './read-text';
import { PROJECT_DIRECTORY } from './run-command';

const ANDROID_PLAYER_PATH =
  'node_modules/react-native-audio-api/android/src/main/cpp/audioapi/android/core/AudioPlayer.cpp';
const CONTEXT_HEADER_PATH =
  'node_modules/react-native-audio-api/common/cpp/audioapi/core/BaseAudioContext.h';
const CONTEXT_SOURCE_PATH = 'node_modules/react-native-audio-api/src/core/AudioContext.ts';

test('the engine queues as many commands as the simulated context allows', () => {
  expect(readText(PROJECT_DIRECTORY, CONTEXT_HEADER_PATH)).toContain(
    'AUDIO_SCHEDULER_CAPACITY = 8192;',
  );
});

test('an audio context creates no worklet runtime', () => {
  expect(readText(PROJECT_DIRECTORY, CONTEXT_SOURCE_PATH)).toContain('const audioRuntime = null;');
});

test('Android opens its audio stream in power-saving mode', () => {
  expect(readText(PROJECT_DIRECTORY, ANDROID_PLAYER_PATH)).toContain(
    'PerformanceMode::PowerSaving',
  );
});
