import type { BreathLoop, BreathStep } from '../../domain/breath/breath-steps';

function findStep(
  loop: BreathLoop,
  elapsedMs: number,
): (BreathStep & { fraction: number }) | undefined {
  'worklet';
  const offsetMs = elapsedMs % loop.durationMs;
  const step = loop.steps.find(({ endMs }) => endMs > offsetMs);
  return step && { ...step, fraction: (offsetMs - step.startMs) / (step.endMs - step.startMs) };
}

/** Returns the lung volume from 0 to 1. It eases in and out of each step, as a breath does. */
export function getBloomFullness(loop: BreathLoop, elapsedMs: number): number {
  'worklet';
  const step = findStep(loop, elapsedMs);
  if (!step) return 0;
  const easedFraction = (1 - Math.cos(Math.PI * step.fraction)) / 2;
  return step.startFullness + (step.endFullness - step.startFullness) * easedFraction;
}

/** Returns the elapsed part of the current step, from 0 to 1. */
export function getStepFraction(loop: BreathLoop, elapsedMs: number): number {
  'worklet';
  return findStep(loop, elapsedMs)?.fraction ?? 0;
}
