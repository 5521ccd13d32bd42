/** Long work that pauses between batches, and yields the finished fraction from 0 to 1. */
export type BatchedTask<Result> = Generator<number, Result, void>;

/** Runs `task` as the part of an operation from `startFraction` to `endFraction`. */
export type StepRunner = <Result>(
  startFraction: number,
  endFraction: number,
  task: BatchedTask<Result>,
) => Promise<Result>;

const BATCH_ITEM_COUNT = 1000;

/** Returns the result of `mapBatch` for each batch. A single batch runs without a pause. */
export function* mapBatches<Item, Result>(
  items: readonly Item[],
  mapBatch: (batch: Item[]) => Result,
): BatchedTask<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index += BATCH_ITEM_COUNT) {
    if (index > 0) yield index / items.length;
    results.push(mapBatch(items.slice(index, index + BATCH_ITEM_COUNT)));
  }
  return results;
}

export function* visitItems<Item>(
  items: readonly Item[],
  visitItem: (item: Item) => void,
): BatchedTask<void> {
  yield* mapBatches(items, (batch) => batch.forEach(visitItem));
}

export function* mapItems<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): BatchedTask<Result[]> {
  const results: Result[] = [];
  yield* mapBatches(items, (batch) => results.push(...batch.map(mapItem)));
  return results;
}

export function* filterItems<Item>(
  items: readonly Item[],
  isIncluded: (item: Item) => boolean,
): BatchedTask<Item[]> {
  const results: Item[] = [];
  yield* mapBatches(items, (batch) => results.push(...batch.filter(isIncluded)));
  return results;
}

/** Makes `task` the part of a longer task from `startFraction` to `endFraction`. */
export function* scaleProgress<Result>(
  startFraction: number,
  endFraction: number,
  task: BatchedTask<Result>,
): BatchedTask<Result> {
  let step = task.next();
  for (; !step.done; step = task.next()) {
    yield startFraction + step.value * (endFraction - startFraction);
  }
  return step.value;
}

export function runSynchronously<Result>(task: BatchedTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
