import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useApplication } from '../../application/react/application-context';
import { useObservable } from '../../application/react/storage-hooks';
import { SECOND_MS } from '../../domain/time/units';

export const AUTO_SKIP_SEC = 10;

/** Calls `onSkip` unless there is input or a screen reader is on. Returns whether it is waiting. */
export function useAutoSkip(hasInput: boolean, onSkip: () => void): boolean {
  const application = useApplication();
  const { clock, device } = application.services;
  const { reportError } = application.errorReporter;
  const isForeground = useObservable(application.isForeground);
  // A session can end behind the mixer.
  const isFocused = useIsFocused();
  const [hasScreenReader, setHasScreenReader] = useState<boolean>();
  const skipCheckIn = useEffectEvent(onSkip);
  const isWaiting = isForeground && isFocused && !hasInput && hasScreenReader === false;

  useEffect(() => {
    device
      .isScreenReaderEnabled()
      .then(setHasScreenReader, (error: unknown) => reportError('session', error));
  }, [device, isForeground, reportError]);

  useEffect(() => {
    if (!isWaiting) return undefined;
    return clock.startTimer(AUTO_SKIP_SEC * SECOND_MS, () => skipCheckIn());
  }, [clock, isWaiting]);

  return isWaiting;
}
