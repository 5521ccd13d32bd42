export type CrashListener = (error: unknown, isFatal: boolean) => Promise<void>;

export interface CrashHandler {
  /** The listener runs for each uncaught error. A fatal error ends the process after it settles. */
  setCrashListener: (listener: CrashListener) => void;
}
