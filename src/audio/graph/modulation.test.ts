import { setImmediate } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { createSeededRandom, type Random } from '../random';
import { createEventSequence } from './modulation';

const TEN_HOURS_SEC = 36_000;

function createEvent(random: Random) {
  return { durationSec: 5 + random() };
}

async function collectGarbage() {
  // A WeakRef keeps its target until the task that created it has ended.
  await setImmediate();
  setFlagsFromString('--expose-gc');
  runInNewContext('gc()');
}

test('signals of one sequence follow the same events, also when one is sampled far ahead', () => {
  const sequence = createEventSequence(createEvent, createSeededRandom(1));

  const firstSec = sequence.createSignal((_event, eventSec) => eventSec)(TEN_HOURS_SEC);
  const secondSec = sequence.createSignal((_event, eventSec) => eventSec)(TEN_HOURS_SEC);

  expect(secondSec).toBe(firstSec);
});

test('a signal holds only the event in progress after ten hours', async () => {
  const references: WeakRef<{ durationSec: number }>[] = [];
  const sequence = createEventSequence((random) => {
    const event = createEvent(random);
    references.push(new WeakRef(event));
    return event;
  }, createSeededRandom(1));
  const getDurationSec = sequence.createSignal(({ durationSec }) => durationSec);

  getDurationSec(TEN_HOURS_SEC);
  await collectGarbage();

  const heldEvents = references.flatMap((reference) => reference.deref() ?? []);
  expect(heldEvents).toEqual([{ durationSec: getDurationSec(TEN_HOURS_SEC) }]);
});
