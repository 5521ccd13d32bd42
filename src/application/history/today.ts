import { getLocalDay, type DayIndex } from '../../domain/history/local-day';
import { DAY_MS, HOUR_MS } from '../../domain/time/units';
import { convertToLocalMs } from '../../domain/time/utc-offset';
import type { Unsubscribe } from '../../primitives/observable';
import type { Core } from '../core';

/** Returns the day that a session started now would belong to. */
export function getToday({ storage, services: { clock } }: Core): DayIndex {
  return getLocalDay(clock.getNowMs(), clock, storage.getValue('settings').dayStartHour);
}

function getMsUntilTomorrow(core: Core): number {
  const { clock } = core.services;
  const localNowMs = convertToLocalMs(clock.getNowMs(), clock);
  const { dayStartHour } = core.storage.getValue('settings');
  return (getToday(core) + 1) * DAY_MS + dayStartHour * HOUR_MS - localNowMs;
}

/** Calls `listener` whenever `getToday` may have changed. No timer runs in the background. */
export function subscribeToToday(core: Core, listener: () => void): Unsubscribe {
  let cancelTimer: (() => void) | undefined;

  function restartTimer(): void {
    cancelTimer?.();
    if (!core.isForeground.get()) return;
    // The UTC offset can change before tomorrow.
    const delayMs = Math.min(getMsUntilTomorrow(core), HOUR_MS);
    cancelTimer = core.services.clock.startTimer(delayMs, handleChange);
  }

  function handleChange(): void {
    restartTimer();
    if (core.isForeground.get()) listener();
  }

  restartTimer();
  const unsubscribeFromAppState = core.isForeground.subscribe(handleChange);
  const unsubscribeFromSettings = core.storage.subscribeToValue('settings', handleChange);
  return () => {
    cancelTimer?.();
    unsubscribeFromAppState();
    unsubscribeFromSettings();
  };
}
