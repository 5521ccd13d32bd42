import { useState } from 'react';

import { useApplication } from '../../application/react/application-context';

const SAVE_FAILED_MESSAGE = 'That could not be saved. Free up some storage and try again.';

interface AsyncAction {
  /** Resolves to whether `task` succeeded. It never rejects. */
  runAction: (task: () => Promise<unknown>) => Promise<boolean>;
  isBusy: boolean;
  /** Set from a failure until the next success or `clearError`. */
  errorMessage: string | undefined;
  clearError: () => void;
}

/** `source` names the feature in the error report. `failureMessage` is shown to the user. */
export function useAsyncAction(source: string, failureMessage = SAVE_FAILED_MESSAGE): AsyncAction {
  const { errorReporter } = useApplication();
  const [pendingCount, setPendingCount] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  async function runAction(task: () => Promise<unknown>): Promise<boolean> {
    setPendingCount((count) => count + 1);
    try {
      await task();
      setHasFailed(false);
      return true;
    } catch (error) {
      errorReporter.reportError(source, error);
      setHasFailed(true);
      return false;
    } finally {
      setPendingCount((count) => count - 1);
    }
  }

  return {
    runAction,
    isBusy: pendingCount > 0,
    errorMessage: hasFailed ? failureMessage : undefined,
    clearError: () => setHasFailed(false),
  };
}
