import { useState } from 'react';

import { useApplication } from '../../application/react/hooks';
import { getStorageFault, type StorageFault } from '../../domain/storage/storage-fault';
import { joinSentences } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';

const STORAGE_FAULT_ADVICE: Record<StorageFault, () => string> = {
  'disk-full': () => i18n.t('Free up some storage and try again.'),
  corrupt: () => i18n.t('Your data needs a repair first.'),
  'newer-version': () => i18n.t('Update the app and try again.'),
};

/** `summary` says what failed. `advice` says what to do, unless `error` is a storage fault. */
export function describeFailure(
  summary: string,
  error: unknown,
  advice = i18n.t('Try again.'),
): string {
  const fault = getStorageFault(error);
  return joinSentences(summary, fault ? STORAGE_FAULT_ADVICE[fault]() : advice);
}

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
  failureSummary = i18n.t('That could not be saved.'),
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
