import { createEmitter, type Emitter } from '../primitives/observable';
import type { Device } from '../services/device';

interface ErrorReport {
  /** A constant that names the failed component, such as `notifications`. It is never user data. */
  source: string;
  error: unknown;
}

export interface ErrorReporter {
  reportError: (source: string, error: unknown) => void;
  /** Returns `reportError` bound to `source`, for a promise's `catch`. */
  createHandler: (source: string) => (error: unknown) => void;
  subscribe: Emitter<ErrorReport>['subscribe'];
}

export function createErrorReporter(device: Device): ErrorReporter {
  const reports = createEmitter<ErrorReport>();

  function reportError(source: string, error: unknown): void {
    device.logError(source, error);
    reports.emit({ source, error });
  }

  return {
    reportError,
    createHandler: (source) => (error) => reportError(source, error),
    subscribe: reports.subscribe,
  };
}
