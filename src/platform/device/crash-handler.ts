import type { ErrorUtils } from 'react-native';

import type { Clock } from '../../services/clock';
import type { CrashHandler } from '../../services/device';

const LISTENER_TIMEOUT_MS = 1000;

export function createCrashHandler(errorUtils: ErrorUtils, clock: Clock): CrashHandler {
  return {
    setCrashListener: (listener) => {
      const defaultHandler = errorUtils.getGlobalHandler();
      // The default handler ends the process on a fatal error, so the listener's write goes first.
      errorUtils.setGlobalHandler((error: unknown, isFatal = false) => {
        const timeout = new Promise<void>((resolve) =>
          clock.startTimer(LISTENER_TIMEOUT_MS, resolve),
        );
        void Promise.race([listener(error, isFatal), timeout]).finally(() =>
          defaultHandler(error, isFatal),
        );
      });
    },
  };
}
