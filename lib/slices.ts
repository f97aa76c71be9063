// A phone runs the app's code and its screens on one thread. So long work is written as a generator
// that yields wherever it can pause, and is run a slice at a time.

import { stopwatch } from './clock';

/** Work that can pause at each yield. A yielded number, from 0 to 1, says how far it has come. */
export type Work<Result> = Generator<number | void, Result, void>;

/** What a function's work comes to. */
export type ResultOf<Start> = Start extends (...args: never[]) => Work<infer Result>
  ? Result
  : never;

export interface SliceOptions {
  /** Stops the work at its next pause. The promise then rejects. */
  signal?: AbortSignal;
  /** Called at each pause, so never for work that fits in one slice. */
  onProgress?(fraction: number): void;
  /** Awaited between slices. */
  pause?: () => Promise<void>;
  sliceMs?: number;
}

/** A phone's timers wait for the next frame, so much shorter slices would mostly wait. */
const SLICE_MS = 20;

/** Lets the phone draw and answer taps. */
export const nextTurn = () => new Promise<void>(done => setTimeout(done, 0));

/** Runs work a few milliseconds at a time, so that taps and drawing go on. */
export async function inSlices<Result>(
  work: Work<Result>,
  { signal, onProgress, pause = nextTurn, sliceMs = SLICE_MS }: SliceOptions = {}
): Promise<Result> {
  let fraction = 0;
  while (!signal?.aborted) {
    const deadline = stopwatch() + sliceMs;
    do {
      const step = work.next();
      if (step.done) return step.value;
      fraction = Math.max(fraction, step.value ?? 0);
    } while (stopwatch() < deadline);
    onProgress?.(fraction);
    await pause();
  }
  throw new Error('The work was stopped.');
}

/** Runs work without a pause, for where no screen waits. */
export function atOnce<Result>(work: Work<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

/** Work whose own progress, from 0 to 1, is only this part of the whole. */
export function* asPart<Result>(from: number, to: number, work: Work<Result>): Work<Result> {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    yield from + (to - from) * (step.value ?? 0);
  }
}

/** A yield costs as much as a light item does. */
const ITEMS_A_STEP = 16;

/** `map` for a long list whose items each take well under a millisecond. */
export function* mapInSteps<Item, Result>(
  items: Iterable<Item>,
  change: (item: Item, at: number) => Result
): Work<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    if (results.push(change(item, results.length)) % ITEMS_A_STEP === 0) yield;
  }
  return results;
}

/** The same for `flatMap`. */
export function* flatMapInSteps<Item, Result>(
  items: Iterable<Item>,
  change: (item: Item, at: number) => Result | Result[]
): Work<Result[]> {
  return (yield* mapInSteps(items, change)).flat() as Result[];
}

/** The same for `filter`. */
export function* filterInSteps<Item>(items: Item[], keeps: (item: Item) => unknown): Work<Item[]> {
  const kept = yield* mapInSteps(items, keeps);
  return items.filter((_, at) => kept[at]);
}

/** The same for `some`. */
export function* someInSteps<Item>(items: Item[], fits: (item: Item) => unknown): Work<boolean> {
  let count = 0;
  for (const item of items) {
    if (fits(item)) return true;
    if (++count % ITEMS_A_STEP === 0) yield;
  }
  return false;
}
