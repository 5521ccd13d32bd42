import type { BreathLoop } from '../../domain/breath/breath-steps';

/** Returns the lung volume from 0 to 1. It eases in and out of each step, as a breath does. */
export function getBloomFullness(loop: BreathLoop, elapsedMs: number): number {
  'worklet';
  const offsetMs = elapsedMs % loop.durationMs;
  const step = loop.steps.find(({ endMs }) => endMs > offsetMs);
  if (!step) return 0;
  const fraction = (offsetMs - step.startMs) / (step.endMs - step.startMs);
  const easedFraction = (1 - Math.cos(Math.PI * fraction)) / 2;
  return step.startFullness + (step.endFullness - step.startFullness) * easedFraction;
}
