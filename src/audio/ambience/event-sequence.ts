import type { Signal } from '../graph/modulation';
import { interpolateLinear } from '../random';

interface EventSequence<Event> {
  /** `getValue` receives the event in progress and the time since its start. */
  createSignal(getValue: (event: Event, eventSec: number) => number): Signal;
}

/** An endless series of consecutive events, such as waves, that several signals can follow. */
export function createEventSequence<Event extends { durationSec: number }>(
  createEvent: (index: number) => Event,
): EventSequence<Event> {
  const events: Event[] = [];
  const getEvent = (index: number): Event => (events[index] ??= createEvent(index));
  return {
    createSignal(getValue) {
      let index = 0;
      let event = getEvent(index);
      let startSec = 0;
      return (elapsedSec) => {
        while (elapsedSec >= startSec + event.durationSec) {
          startSec += event.durationSec;
          index += 1;
          event = getEvent(index);
        }
        return getValue(event, elapsedSec - startSec);
      };
    },
  };
}

/** Interpolates in `contour`, whose values are evenly spaced over `fraction` from 0 to 1. */
export function getContourValue(contour: number[], fraction: number): number {
  const position = fraction * (contour.length - 1);
  const index = Math.floor(position);
  return interpolateLinear([contour[index] ?? 0, contour[index + 1] ?? 0], position - index);
}
