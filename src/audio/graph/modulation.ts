import { createSeededRandom, type Random } from '../random';
import type { SynthesisParam } from '../synthesis-context';
import { getEarliestStartSec } from './audio-clock';
import type { Voice } from './voice';

const CURVE_DURATION_SEC = 40;
// Engines reject curves that overlap, even by a rounding error.
const CURVE_GAP_SEC = 0.001;
const SEED_COUNT = 1_000_000;

/** Returns a parameter's value. It is called with increasing times, starting at 0. */
export type Signal = (elapsedSec: number) => number;

/** Makes `param` follow `signal` for the life of `voice`, as a sequence of value curves. */
export function modulateParam(
  voice: Voice,
  param: SynthesisParam,
  pointsPerSec: number,
  signal: Signal,
): void {
  const { audioContext } = voice;
  const stepCount = CURVE_DURATION_SEC * pointsPerSec;
  let elapsedSec = 0;
  let lastValue = signal(0);
  let nextStartSec = 0;

  function sampleNextCurve(): Float32Array {
    const curve = new Float32Array(stepCount + 1);
    curve[0] = lastValue;
    for (let index = 1; index <= stepCount; index++) {
      lastValue = signal(elapsedSec + index / pointsPerSec);
      curve[index] = lastValue;
    }
    elapsedSec += CURVE_DURATION_SEC;
    return curve;
  }

  voice.addScheduler((untilSec) => {
    while (nextStartSec < untilSec) {
      const curve = sampleNextCurve();
      const startSec = Math.max(nextStartSec, getEarliestStartSec(audioContext));
      param.setValueCurveAtTime(curve, startSec, CURVE_DURATION_SEC);
      // The engine delays a curve whose start time passed during the call.
      const latestStartSec = Math.max(startSec, audioContext.currentTime);
      nextStartSec = latestStartSec + CURVE_DURATION_SEC + CURVE_GAP_SEC;
    }
  });
}

interface EventSequence<Event> {
  /** `getValue` receives the event in progress and the time since its start. */
  createSignal(getValue: (event: Event, eventSec: number) => number): Signal;
}

/**
 * An endless series of consecutive events, such as waves, that several signals can follow. Each
 * signal generates the same series from one seed, so no event is stored. `createEvent` must depend
 * only on its arguments.
 */
export function createEventSequence<Event extends { durationSec: number }>(
  createEvent: (random: Random, previousEvent?: Event) => Event,
  random: Random,
): EventSequence<Event> {
  const seed = 1 + Math.floor(random() * SEED_COUNT);
  return {
    createSignal(getValue) {
      const eventRandom = createSeededRandom(seed);
      let event = createEvent(eventRandom);
      let startSec = 0;
      return (elapsedSec) => {
        while (elapsedSec >= startSec + event.durationSec) {
          startSec += event.durationSec;
          event = createEvent(eventRandom, event);
        }
        return getValue(event, elapsedSec - startSec);
      };
    },
  };
}
