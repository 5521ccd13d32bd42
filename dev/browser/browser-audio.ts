import { createAudio } from '../../src/platform/audio/audio';
import type { Audio } from '../../src/services/audio';
import type { Clock } from '../../src/services/clock';

/** The phone's audio service on the browser's engine. It has no calls or route changes. */
export function createBrowserAudio(clock: Clock): Audio {
  return createAudio({
    createContext: () => new AudioContext(),
    audioSession: {
      activate: async () => {
        // Without this check, `resume` would stay pending on a page that has just been reloaded.
        if (!navigator.userActivation.hasBeenActive) {
          throw new Error('the browser plays no audio before a user gesture');
        }
      },
      deactivate: async () => undefined,
      isMediaMuted: () => false,
      setEventListener: () => undefined,
    },
    clock,
  });
}
