import { enqueueEvent, removeEvents } from './event-queue';

test('a queue of 1,000 events drops its oldest for a new one', () => {
  const fullQueue = Array.from({ length: 1000 }, (_, index) => index);

  const queue = enqueueEvent(fullQueue, 1000);

  expect([queue.length, queue[0], queue[999]]).toEqual([1000, 1, 1000]);
});

test('removing a batch keeps the events that were added while it was in flight', () => {
  const sentEvents = [{ id: 'dropped' }, { id: 'sent' }];

  expect(removeEvents([{ id: 'sent' }, { id: 'new' }], sentEvents)).toEqual([{ id: 'new' }]);
});
