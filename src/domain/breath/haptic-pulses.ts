import { getBreathStep, type BreathLoop, type BreathStep } from './breath-steps';

const HOLD_TICK_INTERVAL_MS = 1000;
const MEAN_PULSE_INTERVAL_MS = 400;
const MIN_PULSE_COUNT = 3;
// The pause that ends each train sets it apart from the next step's first pulse.
const TRAIN_TO_STEP_RATIO = 0.8;
// The longest interval of a train is about three times the shortest.
const SPACING_CURVATURE = 0.5;

export type PulseIntensity = 'weak' | 'medium' | 'strong';

interface Pulse {
  /** The offset from the first breath's start. */
  elapsedMs: number;
  intensity: PulseIntensity;
}

function getIntensity(level: number): PulseIntensity {
  if (level < 1 / 3) return 'weak';
  return level < 2 / 3 ? 'medium' : 'strong';
}

/** Inhale pulses get stronger and closer together. Exhale pulses get weaker and further apart. */
export function listPulses({ kind, startMs, endMs }: BreathStep): Pulse[] {
  const durationMs = endMs - startMs;
  if (kind === 'hold') {
    return Array.from({ length: Math.ceil(durationMs / HOLD_TICK_INTERVAL_MS) }, (_, index) => ({
      elapsedMs: startMs + index * HOLD_TICK_INTERVAL_MS,
      intensity: 'weak',
    }));
  }

  const isRising = kind !== 'exhale';
  const pulseCount = Math.max(MIN_PULSE_COUNT, Math.round(durationMs / MEAN_PULSE_INTERVAL_MS));
  return Array.from({ length: pulseCount }, (_, index) => {
    const fraction = index / (pulseCount - 1);
    const shift = SPACING_CURVATURE * fraction * (1 - fraction);
    const trainFraction = isRising ? fraction + shift : fraction - shift;
    return {
      elapsedMs: startMs + Math.round(trainFraction * TRAIN_TO_STEP_RATIO * durationMs),
      intensity: getIntensity(isRising ? fraction : 1 - fraction),
    };
  });
}

/** Returns the first pulse at or after `elapsedMs`. */
export function getNextPulse(loop: BreathLoop, elapsedMs: number): Pulse {
  const step = getBreathStep(loop, elapsedMs);
  const pulse = listPulses(step).find((candidate) => candidate.elapsedMs >= elapsedMs);
  return pulse ?? getNextPulse(loop, step.endMs);
}
