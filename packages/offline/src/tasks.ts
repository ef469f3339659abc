/** Runs tasks one at a time, in the order given. A failure reaches only its own caller. */
export class Lane {
  private tail: Promise<unknown> = Promise.resolve();

  run<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(task);
    this.tail = result.catch(() => undefined);
    return result;
  }
}

/**
 * Makes a task that never overlaps itself and never piles up. Each call is answered by a run
 * that starts after it, and calls that wait together share that run.
 */
export function sharedTask(task: () => Promise<void>, lane = new Lane()): () => Promise<void> {
  let waiting: Promise<void> | null = null;
  return () => {
    waiting ??= lane.run(() => {
      waiting = null;
      return task();
    });
    return waiting;
  };
}
