import { useState } from 'react';

import { useClock } from '../../application/react/system';
import { TransferError } from '../../domain/transfer/transfer-error';
import { describeTransferError } from '../../text/transfer/describe-transfer-error';
import { useAsyncAction } from '../feedback/use-async-action';

interface TransferAction {
  /** It never rejects. */
  runAction: (task: () => Promise<unknown>) => Promise<void>;
  isBusy: boolean;
  /** Sets `progressFraction` until the task ends. */
  showProgress: (fraction: number) => void;
  progressFraction: number | undefined;
  errorMessage: string | undefined;
  clearError: () => void;
}

/** A `TransferError` shows its own message. Any other error is reported, and shows `failureMessage`. */
export function useTransferAction(source: string, failureMessage: string): TransferAction {
  const clock = useClock();
  const action = useAsyncAction(source, failureMessage);
  const [transferErrorMessage, setTransferErrorMessage] = useState<string>();
  const [progressFraction, setProgressFraction] = useState<number>();

  function waitForRender(): Promise<void> {
    return new Promise((resolve) => clock.startTimer(0, resolve));
  }

  function clearError(): void {
    action.clearError();
    setTransferErrorMessage(undefined);
  }

  async function runAction(task: () => Promise<unknown>): Promise<void> {
    clearError();
    await action.runAction(async () => {
      // The activity indicator must be on screen before `task` blocks the JavaScript thread.
      await waitForRender();
      try {
        await task();
      } catch (error) {
        if (!(error instanceof TransferError)) throw error;
        setTransferErrorMessage(describeTransferError(error));
      }
    });
    setProgressFraction(undefined);
  }

  return {
    runAction,
    isBusy: action.isBusy,
    showProgress: setProgressFraction,
    progressFraction,
    errorMessage: transferErrorMessage ?? action.errorMessage,
    clearError,
  };
}
