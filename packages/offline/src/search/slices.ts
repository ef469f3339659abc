/** Shorter than a frame. */
const SLICE_MS = 12;

export class AbandonedError extends Error {
  constructor() {
    super('The work is no longer wanted.');
  }
}

/** Lets the screen draw and answer taps. Throws `AbandonedError` once aborted. */
export async function nextSlice(signal?: AbortSignal): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, 0));
  if (signal?.aborted) throw new AbandonedError();
}

/** Visits every item, pausing between slices so that the screen stays alive. */
export async function forEachInSlices<Item>(
  items: Iterable<Item>,
  visit: (item: Item) => void,
  signal?: AbortSignal,
): Promise<void> {
  let began = performance.now();
  for (const item of items) {
    visit(item);
    if (performance.now() - began < SLICE_MS) continue;
    await nextSlice(signal);
    began = performance.now();
  }
}

/** One pass of a merge sort: the items in order within each run of twice the width. */
function* mergeRuns<Item>(
  items: readonly Item[],
  width: number,
  keyOf: (item: Item) => string,
): Generator<Item> {
  for (let start = 0; start < items.length; start += 2 * width) {
    const middle = Math.min(start + width, items.length);
    const end = Math.min(middle + width, items.length);
    for (let left = start, right = middle; left < middle || right < end;) {
      const fromLeft =
        right === end || (left < middle && keyOf(items[left]!) <= keyOf(items[right]!));
      yield items[fromLeft ? left++ : right++]!;
    }
  }
}

/** A stable sort by a text key, for lists that `Array.sort` would freeze the screen over. */
export async function sortInSlices<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string,
  signal?: AbortSignal,
): Promise<readonly Item[]> {
  let sorted = items;
  function* steps(): Generator<void> {
    for (let width = 1; width < items.length; width *= 2) {
      const merged: Item[] = [];
      for (const item of mergeRuns(sorted, width, keyOf)) {
        if (merged.push(item) % 1000 === 0) yield;
      }
      sorted = merged;
    }
  }
  await forEachInSlices(steps(), () => undefined, signal);
  return sorted;
}
