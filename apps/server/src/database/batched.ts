import { setImmediate } from 'node:timers/promises';

const MOST_ITEMS = 100;
/** Some batches can work while others wait for the disk. */
const LANES = 4;
/** How long a batch that is stuck, as on a lock, keeps its lane. */
const PATIENCE_MS = 50;

interface Call<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Lets concurrent calls share their round trips to the database. A batch starts after all of its
 * calls were made, so none is answered from an older state.
 *
 * `run` gives a result for each item, or the error that refuses it. If it throws, each item is run
 * again alone, so it must be safe to repeat.
 */
export function batched<Item, Result>(
  run: (items: Item[]) => Promise<(Result | Error)[]>,
): (item: Item) => Promise<Result> {
  const waiting: Call<Item, Result>[] = [];
  const running = new Set<Call<Item, Result>[]>();
  let gathering = false;

  async function settle(calls: Call<Item, Result>[]): Promise<void> {
    try {
      const results = await run(calls.map(({ item }) => item));
      for (const [index, call] of calls.entries()) {
        const result = results[index] as Result | Error;
        if (result instanceof Error) call.reject(result);
        else call.resolve(result);
      }
    } catch (error) {
      if (calls.length === 1) calls[0]!.reject(error);
      else await Promise.all(calls.map((call) => settle([call])));
    }
  }

  /** A batch's cost is mostly its round trips, so a smaller one than any under way waits to grow. */
  function mayStart(): boolean {
    if (gathering || waiting.length === 0 || running.size === LANES) return false;
    return running.size === 0 || [...running].some(({ length }) => length <= waiting.length);
  }

  async function runNext(): Promise<void> {
    if (!mayStart()) return;
    // One turn of the event loop gathers the requests that have already arrived.
    gathering = true;
    await setImmediate();
    gathering = false;

    const calls = waiting.splice(0, MOST_ITEMS);
    running.add(calls);
    const settled = settle(calls);
    void runNext();
    const patience = Promise.withResolvers<void>();
    const timer = setTimeout(patience.resolve, PATIENCE_MS);
    await Promise.race([settled, patience.promise]);
    clearTimeout(timer);
    running.delete(calls);
    void runNext();
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      void runNext();
    });
}
