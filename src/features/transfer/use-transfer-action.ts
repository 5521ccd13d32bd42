import { useEffect, useRef, useState } from 'react';
import { Alert } from 'react-native';

import { useClock } from '../../application/react/system';
import { TransferError } from '../../domain/transfer/transfer-error';
import { i18n } from '../../i18n/i18n';
import { describeTransferError } from '../../text/transfer/describe-transfer-error';
import { describeFailure, useAsyncAction } from '../feedback/use-async-action';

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

/** A native alert can cover any screen, also one that has an open `Overlay`. */
function showFailureAlert(error: unknown, failureMessage: string): void {
  const message =
    error instanceof TransferError
      ? describeTransferError(error)
      : describeFailure(failureMessage, error);
  Alert.alert(i18n.t('Your data'), message);
}

/**
 * A `TransferError` shows its own message. Any other error is reported, and shows `failureMessage`.
 * A task continues after the user leaves its screen, and then shows its error in an alert.
 */
export function useTransferAction(source: string, failureMessage: string): TransferAction {
  const clock = useClock();
  const action = useAsyncAction(source, failureMessage);
  const [transferErrorMessage, setTransferErrorMessage] = useState<string>();
  const [progressFraction, setProgressFraction] = useState<number>();
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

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
        if (!isMountedRef.current) showFailureAlert(error, failureMessage);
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
