import { getRunningBreathePreset } from '../../domain/breath/running-breathe-preset';
import type { Core } from '../core';

/** Keeps the screen awake during breathwork, because a locked phone plays no haptics. */
export function addDisplayOutput({ services, store, outputs, isForeground }: Core): void {
  const { clock, display } = services;

  outputs.addOutput('display', async () => {
    const preset = isForeground.get()
      ? getRunningBreathePreset(store.getValue('activeSession'), clock.getNowMs())
      : undefined;
    await Promise.all([
      display.setDimmed(preset?.guidance === 'haptic'),
      display.setKeepAwake(preset !== undefined),
    ]);
  });
}
