import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time/units';
import type { Core } from '../core';
import type { Unsubscribe } from '../runtime/emitter';
import { getToday } from './history-stats';

function getMsUntilTomorrow(core: Core): number {
  const { clock } = core.services;
  const nowMs = clock.getNowMs();
  const localNowMs = nowMs + clock.getUtcOffsetMin(nowMs) * MINUTE_MS;
  const { dayStartHour } = core.store.getValue('settings');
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
  const unsubscribeFromSettings = core.store.subscribeToValue('settings', handleChange);
  return () => {
    cancelTimer?.();
    unsubscribeFromAppState();
    unsubscribeFromSettings();
  };
}
