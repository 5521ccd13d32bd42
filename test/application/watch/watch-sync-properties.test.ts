import * as fc from 'fast-check';

import { SYNC_EVENT_TYPES, WatchSyncSimulation } from './sync-simulation';

const RUN_PARAMETERS = { seed: 8, numRuns: 60 };

const eventsArbitrary = fc.array(
  fc.record({ type: fc.constantFrom(...SYNC_EVENT_TYPES), index: fc.nat(7) }),
  { maxLength: 120, size: 'max' },
);

test('every session is stored exactly once', async () => {
  const property = fc.asyncProperty(eventsArbitrary, async (events) => {
    const simulation = new WatchSyncSimulation();
    for (const event of events) await simulation.runEvent(event);

    await simulation.deliverAllMessages();

    expect([...simulation.writtenIds].sort()).toEqual(simulation.finishedIds);
  });

  await fc.assert(property, RUN_PARAMETERS);
});

test('no message stays queued on either device', async () => {
  const property = fc.asyncProperty(eventsArbitrary, async (events) => {
    const simulation = new WatchSyncSimulation();
    for (const event of events) await simulation.runEvent(event);

    await simulation.deliverAllMessages();

    expect(simulation.outbox).toEqual([]);
    expect(simulation.services.watchLink.inbox.size).toBe(0);
  });

  await fc.assert(property, RUN_PARAMETERS);
});

test('no session leaves the outbox before the phone has stored it', async () => {
  const property = fc.asyncProperty(eventsArbitrary, async (events) => {
    const simulation = new WatchSyncSimulation();

    for (const event of events) {
      await simulation.runEvent(event);

      const storedIds = [...simulation.writtenIds, ...simulation.outbox.map(({ id }) => id)];
      expect(storedIds).toEqual(expect.arrayContaining(simulation.finishedIds));
    }
  });

  await fc.assert(property, RUN_PARAMETERS);
});
