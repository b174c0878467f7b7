/**
 * Long work as a generator. Each `yield` is a point at which the runner may pause it, and can report the progress from
 * 0 to 1. The work between two yields should take a few milliseconds at most. Tasks compose with `yield*`.
 */
export type Task<Result = void> = Generator<number | undefined, Result, undefined>;

const ITEMS_PER_STEP = 25;

export function* mapInSteps<Item, Result>(items: readonly Item[], mapItem: (item: Item) => Result): Task<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(mapItem(item));
    if (results.length % ITEMS_PER_STEP === 0) yield results.length / items.length;
  }
  return results;
}

export function* flatMapInSteps<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => readonly Result[],
): Task<Result[]> {
  const results: Result[] = [];
  yield* mapInSteps(items, (item) => results.push(...mapItem(item)));
  return results;
}

export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** Makes `task` one phase of a larger task: its progress runs from `start` to `end`. */
export function* scaleProgress<Result>(task: Task<Result>, start: number, end: number): Task<Result> {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
    yield step.value === undefined ? undefined : start + step.value * (end - start);
  }
}

/** Runs `task` without pausing, for the server and for tests. The app uses `runSliced`. */
export function runToCompletion<Result>(task: Task<Result>): Result {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
  }
}
