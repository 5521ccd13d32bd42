import { EventEmitter } from 'node:events';
import type { AppStateStatus } from 'react-native';

import type { AudioStateModule } from '../../modules/audio-state/audio-state-module';
import type { IosAudioManager } from '../../src/platform/audio/audio-session';

/** `system.emit` sends a native event to the listeners of all three libraries. */
export function createFakeAudioLibraries(currentState: AppStateStatus = 'active') {
  const system = new EventEmitter();

  function addListener(name: string, listener: Parameters<EventEmitter['on']>[1]) {
    system.on(name, listener);
    return { remove: () => system.off(name, listener) };
  }

  const audioManager: IosAudioManager = {
    observeAudioInterruptions: jest.fn(),
    setAudioSessionActivity: jest.fn(async () => {}),
    setAudioSessionOptions: jest.fn(),
    addSystemEventListener: addListener,
  };
  const audioState: AudioStateModule = { isMediaMuted: () => false, addListener };
  const appState = { currentState, addEventListener: addListener };
  return { system, audioManager, audioState, appState };
}
