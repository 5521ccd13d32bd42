import { createObservable, type Observable } from './observable';

export type LoadStatus = 'loading' | 'loaded' | 'failed';

export interface Loader {
  status: Observable<LoadStatus>;
  /** The error of the latest failed run. */
  getError: () => unknown;
  /** All callers share one run of the task. After a failure, the next call runs it again. */
  load: () => Promise<void>;
}

export function createLoader(task: () => Promise<void>): Loader {
  const status = createObservable<LoadStatus>('loading');
  let currentRun: Promise<void> | undefined;
  let latestError: unknown;

  async function runTask(): Promise<void> {
    try {
      await task();
    } catch (error) {
      currentRun = undefined;
      latestError = error;
      status.set('failed');
      throw error;
    }
    status.set('loaded');
  }

  function load(): Promise<void> {
    if (!currentRun) {
      currentRun = runTask();
      status.set('loading');
    }
    return currentRun;
  }

  return { status, getError: () => latestError, load };
}
