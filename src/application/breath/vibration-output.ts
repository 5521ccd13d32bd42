import {
  findNextBellVibration,
  getEndVibration,
  type Vibration,
} from '../../domain/breath/vibrations';
import { SECOND_MS } from '../../domain/time/units';
import type { Core } from '../core';

// A later vibration would no longer mark its bell.
const MAX_LATENESS_MS = 2 * SECOND_MS;

/** Vibrates with the bells of a meditation, and at the end of haptic breathwork. */
export function addVibrationOutput(core: Core): void {
  const { services, storage, outputs, isForeground, sessionController, errorReporter } = core;
  const { clock, haptics } = services;
  const reportError = errorReporter.createHandler('vibration');
  let cancelBellTimer: (() => void) | undefined;
  let cancelPulseTimers: (() => void)[] = [];
  let lastBellId: string | undefined;

  function playPulse(): void {
    haptics.playPulse('strong', storage.getValue('settings').haptics).catch(reportError);
  }

  function stopVibration(): void {
    for (const cancelTimer of cancelPulseTimers) cancelTimer();
  }

  function startVibration(vibration: Vibration): void {
    stopVibration();
    cancelPulseTimers = vibration.map((offsetMs) => clock.startTimer(offsetMs, playPulse));
  }

  const requestRun = outputs.addOutput('vibration', () => {
    cancelBellTimer?.();
    const session = storage.getValue('activeSession');
    if (!isForeground.get() || session?.status === 'paused') return stopVibration();

    const nowMs = clock.getNowMs();
    const bell = findNextBellVibration(session, nowMs - MAX_LATENESS_MS);
    if (!bell) return;
    const isDue = bell.startMs <= nowMs;
    if (isDue && bell.id !== lastBellId) {
      lastBellId = bell.id;
      startVibration(bell.vibration);
    }
    const nextRunAtMs = isDue ? bell.startMs + MAX_LATENESS_MS : bell.startMs;
    cancelBellTimer = clock.startTimer(nextRunAtMs - nowMs, requestRun);
  });

  sessionController.subscribeToEvents((event) => {
    if (event.type === 'started' || !isForeground.get()) return;
    const isOnTime = clock.getNowMs() - event.result.endedAtMs < MAX_LATENESS_MS;
    if (isOnTime) startVibration(getEndVibration(event.result));
  });
}
