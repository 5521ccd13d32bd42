import type { Signal } from '../graph/modulation';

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
