import { useCallback, useSyncExternalStore } from 'react';

import { useApplication } from '../../application/react/application-context';
import { useValue } from '../../application/react/storage-hooks';
import { formatDay, formatMinuteOfDay } from '../../domain/history/format-day';
import { getDayIndex, getMinuteOfDay } from '../../domain/history/local-day';
import { getPassExpiryMs } from '../../domain/purchases/entitlement';

/** Returns "Tue, Jun 16, 9:00 AM" while a pass is active, and undefined once it has expired. */
export function usePassExpiry(): string | undefined {
  const { services, isForeground } = useApplication();
  const { clock, device } = services;
  const entitlement = useValue('entitlement');

  const subscribe = useCallback(
    (listener: () => void) => {
      const nowMs = clock.getNowMs();
      const remainingMs = (getPassExpiryMs(entitlement, nowMs) ?? nowMs) - nowMs;
      const cancelTimer = clock.startTimer(remainingMs, listener);
      const unsubscribe = isForeground.subscribe(listener);
      return () => {
        cancelTimer();
        unsubscribe();
      };
    },
    [clock, entitlement, isForeground],
  );
  const expiryMs = useSyncExternalStore(subscribe, () =>
    getPassExpiryMs(entitlement, clock.getNowMs()),
  );
  if (expiryMs === undefined) return undefined;

  const utcOffsetMin = clock.getUtcOffsetMin(expiryMs);
  const date = formatDay(getDayIndex(expiryMs, utcOffsetMin, 0), 'withoutYear');
  const time = formatMinuteOfDay(getMinuteOfDay(expiryMs, utcOffsetMin), device.uses24HourClock());
  return `${date}, ${time}`;
}
