import { readFileSync } from 'node:fs';
import path from 'node:path';

import { setUpPrebuild } from './prebuild';
import { PROJECT_DIRECTORY } from './run-command';

const ANDROID_PLAYER_PATH =
  'node_modules/react-native-audio-api/android/src/main/cpp/audioapi/android/core/AudioPlayer.cpp';
const CONTEXT_HEADER_PATH =
  'node_modules/react-native-audio-api/common/cpp/audioapi/core/BaseAudioContext.h';
const CONTEXT_SOURCE_PATH = 'node_modules/react-native-audio-api/src/core/AudioContext.ts';

function readText(directory: string, relativePath: string) {
  return readFileSync(path.join(directory, relativePath), 'utf8');
}

test('the engine queues as many commands as the simulated context allows', () => {
  expect(readText(PROJECT_DIRECTORY, CONTEXT_HEADER_PATH)).toContain(
    'AUDIO_SCHEDULER_CAPACITY = 8192;',
  );
});

test('an audio context creates no worklet runtime', () => {
  expect(readText(PROJECT_DIRECTORY, CONTEXT_SOURCE_PATH)).toContain('const audioRuntime = null;');
});

describe('iOS', () => {
  const directory = setUpPrebuild('ios');
  const readInfoPlist = () => readText(directory, 'ios/FocusTimer/Info.plist');

  test('may play audio in the background', () => {
    expect(readInfoPlist()).toMatch(/UIBackgroundModes<\/key>\s*<array>\s*<string>audio</);
  });

  test('has a purpose string for the microphone API that the audio library links', () => {
    expect(readInfoPlist()).toMatch(/NSMicrophoneUsageDescription<\/key>\s*<string>Focus Timer/);
  });

  test.each(['FFMPEG', 'STATIC_EXTERNAL_LIBS'])('builds without %s', (libraryName) => {
    expect(readText(directory, 'ios/Podfile')).toContain(
      `ENV['DISABLE_AUDIOAPI_${libraryName}'] = '1'`,
    );
  });
});

describe('Android', () => {
  const directory = setUpPrebuild('android');

  test.each(['RECORD_AUDIO', 'CentralizedForegroundService'])('declares no %s', (name) => {
    expect(readText(directory, 'android/app/src/main/AndroidManifest.xml')).not.toContain(name);
  });

  test.each(['FFmpeg', 'StaticExternalLibs'])('builds without %s', (libraryName) => {
    expect(readText(directory, 'android/gradle.properties')).toContain(
      `disableAudioapi${libraryName}=true`,
    );
  });

  test('opens its audio stream in power-saving mode', () => {
    expect(readText(PROJECT_DIRECTORY, ANDROID_PLAYER_PATH)).toContain(
      'PerformanceMode::PowerSaving',
    );
  });
});
