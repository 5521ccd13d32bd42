import { getRunningBreathePreset } from '../../domain/breath/running-breathe-preset';
import { createObservable, type WritableObservable } from '../../primitives/observable';
import type { Core } from '../core';

/**
 * Keeps the screen awake during breathwork, because a locked phone plays no haptics. Returns
 * `isSessionScreenFocused`, which that screen sets: haptic guidance dims no other screen.
 */
export function addDisplayOutput(core: Core): WritableObservable<boolean> {
  const { services, storage, outputs, isForeground } = core;
  const { appState, clock, display } = services;
  const isSessionScreenFocused = createObservable(false);

  const requestRun = outputs.addOutput('display', async () => {
    const preset = isForeground.get()
      ? getRunningBreathePreset(storage.getValue('activeSession'), clock.getNowMs())
      : undefined;
    // iOS ignores a brightness change from the background, so it is restored while inactive.
    const canDim = isSessionScreenFocused.get() && !appState.isInactive();
    await Promise.all([
      display.setDimmed(canDim && preset?.guidance === 'haptic'),
      display.setKeepAwake(preset !== undefined),
    ]);
  });

  isSessionScreenFocused.subscribe(requestRun);
  return isSessionScreenFocused;
}
