import { createEmitter, type Emitter } from '../primitives/observable';
import type { Device } from '../services/device';

interface ErrorReport {
  /** A constant that names the failed component, such as `notifications`. It is never user data. */
  source: string;
  error: unknown;
}

export interface ErrorReporter {
  reportError: (source: string, error: unknown) => void;
  subscribe: Emitter<ErrorReport>['subscribe'];
}

export function createErrorReporter(device: Device): ErrorReporter {
  const reports = createEmitter<ErrorReport>();
  return {
    subscribe: reports.subscribe,
    reportError: (source, error) => {
      device.logError(source, error);
      reports.emit({ source, error });
    },
  };
}
