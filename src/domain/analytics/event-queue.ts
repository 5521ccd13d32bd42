const MAX_QUEUED_EVENT_COUNT = 1000;

/** A full queue drops its oldest event. */
export function enqueueEvent<Event>(events: readonly Event[], event: Event): Event[] {
  return [...events, event].slice(-MAX_QUEUED_EVENT_COUNT);
}

/** Matches by id, because the queue can change while a batch is in flight. */
export function removeEvents<Event extends { id: string }>(
  events: readonly Event[],
  sentEvents: readonly Event[],
): Event[] {
  const sentIds = new Set(sentEvents.map(({ id }) => id));
  return events.filter(({ id }) => !sentIds.has(id));
}
