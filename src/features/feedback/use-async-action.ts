import { useState } from 'react';

import { useApplication } from '../../application/react/hooks';
import { getStorageFault, type StorageFault } from '../../domain/storage/storage-fault';

const STORAGE_FAULT_ADVICE: Record<StorageFault, string> = {
  'disk-full': 'Free up some storage and try again.',
  corrupt: 'Your data needs a repair first.',
  'newer-version': 'Update the app and try again.',
};

/** `summary` says what failed. `advice` says what to do, unless `error` is a storage fault. */
export function describeFailure(summary: string, error: unknown, advice = 'Try again.'): string {
  const fault = getStorageFault(error);
  return `${summary} ${fault ? STORAGE_FAULT_ADVICE[fault] : advice}`;
}

const SAVE_FAILED_SUMMARY = 'That could not be saved.';

interface AsyncAction {
  /** Resolves to whether `task` succeeded. It never rejects. */
  runAction: (task: () => Promise<unknown>) => Promise<boolean>;
  isBusy: boolean;
  /** Set from a failure until the next success or `clearError`. */
  errorMessage: string | undefined;
  clearError: () => void;
}

/** `source` names the feature in the error report. The texts are those of `describeFailure`. */
export function useAsyncAction(
  source: string,
  failureSummary = SAVE_FAILED_SUMMARY,
  advice?: string,
): AsyncAction {
  const { errorReporter } = useApplication();
  const [pendingCount, setPendingCount] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function runAction(task: () => Promise<unknown>): Promise<boolean> {
    setPendingCount((count) => count + 1);
    try {
      await task();
      setErrorMessage(undefined);
      return true;
    } catch (error) {
      errorReporter.reportError(source, error);
      setErrorMessage(describeFailure(failureSummary, error, advice));
      return false;
    } finally {
      setPendingCount((count) => count - 1);
    }
  }

  return {
    runAction,
    isBusy: pendingCount > 0,
    errorMessage,
    clearError: () => setErrorMessage(undefined),
  };
}
