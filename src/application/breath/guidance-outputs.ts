import { getRunningBreathwork, usesHaptics } from '../../domain/breath/breath-guidance';
import { buildBreathLoop } from '../../domain/breath/breath-steps';
import { getNextPulse } from '../../domain/breath/haptic-pulses';
import { getProgress } from '../../domain/session/progress';
import { isTimerActive } from '../../domain/sound/playback';
import { createObservable, type WritableObservable } from '../../primitives/observable';
import type { Core } from '../core';

// The first pulse is due while the start is still being stored.
const MAX_PULSE_LATENESS_MS = 100;

/** Plays the pulse trains of breathwork in haptic mode. */
export function addHapticsOutput({ services, storage, outputs, isForeground }: Core): void {
  const { clock, haptics } = services;
  let cancelPulseTimer: (() => void) | undefined;
  let lastPulse: { sessionId: string; elapsedMs: number } | undefined;

  const requestRun = outputs.addOutput('haptics', async () => {
    cancelPulseTimer?.();
    const nowMs = clock.getNowMs();
    const breathwork = getRunningBreathwork(storage.getValue('activeSession'), nowMs);
    const strength = storage.getValue('settings').haptics;
    if (breathwork?.preset.guidance !== 'haptic' || strength === 0 || !isForeground.get()) return;

    const { sessionId, preset, startAtMs } = breathwork;
    const elapsedMs = nowMs - startAtMs;
    const unplayedFromMs = lastPulse?.sessionId === sessionId ? lastPulse.elapsedMs + 1 : 0;
    const earliestMs = Math.max(unplayedFromMs, elapsedMs - MAX_PULSE_LATENESS_MS);
    const pulse = getNextPulse(buildBreathLoop(preset), earliestMs);
    if (pulse.elapsedMs >= breathwork.durationMs) return;
    if (pulse.elapsedMs > elapsedMs) {
      cancelPulseTimer = clock.startTimer(pulse.elapsedMs - elapsedMs, requestRun);
      return;
    }

    lastPulse = { sessionId, elapsedMs: pulse.elapsedMs };
    requestRun();
    await haptics.playPulse(pulse.intensity, strength);
  });
}

/**
 * Keeps the screen awake during breathwork and vibrating bells, because a locked phone plays no
 * haptics. Returns `isSessionScreenFocused`, which that screen sets: no other screen is dimmed.
 */
export function addDisplayOutput(core: Core): WritableObservable<boolean> {
  const { services, storage, outputs, isForeground } = core;
  const { appState, clock, display } = services;
  const isSessionScreenFocused = createObservable(false);

  const requestRun = outputs.addOutput('display', async () => {
    const session = isForeground.get() ? storage.getValue('activeSession') : undefined;
    const isRunning =
      session?.status === 'running' && !getProgress(session, clock.getNowMs()).isOver;
    const isHaptic = isRunning && usesHaptics(session.preset);
    const isBreathwork = isRunning && session.preset.mode === 'breathe';
    const isKeptOnBySetting =
      storage.getValue('settings').keepsScreenOn === true &&
      isTimerActive(session) &&
      isSessionScreenFocused.get();
    // iOS ignores a brightness change from the background, so it is restored while inactive.
    const canDim = isSessionScreenFocused.get() && !appState.isInactive();
    await Promise.all([
      display.setDimmed(canDim && isHaptic),
      display.setKeepAwake(isKeptOnBySetting || isHaptic || isBreathwork),
    ]);
  });

  isSessionScreenFocused.subscribe(requestRun);
  return isSessionScreenFocused;
}
