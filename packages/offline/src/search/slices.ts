/** Short enough to share a frame with the screen's own work. */
const SLICE_MS = 8;

/** Visits every item, pausing between slices so that the screen stays alive. Throws once aborted. */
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

export class AbandonedError extends Error {
  constructor() {
    super('The work is no longer wanted.');
  }
}

/** Lets the screen draw and answer taps. */
export async function nextSlice(signal?: AbortSignal): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, 0));
  if (signal?.aborted) throw new AbandonedError();
}
