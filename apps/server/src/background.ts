import { describeError, type Logger } from './logger';

/** Work that no request waits for, but that a shutdown does. */
export class Background {
  readonly #log: Logger;
  readonly #running = new Set<Promise<unknown>>();

  constructor(log: Logger) {
    this.#log = log;
  }

  run(name: string, work: () => Promise<unknown>): void {
    const task = work()
      .catch((error: unknown) => this.#log.error(`${name} failed`, describeError(error)))
      .finally(() => this.#running.delete(task));
    this.#running.add(task);
  }

  async idle(): Promise<void> {
    while (this.#running.size > 0) await Promise.all(this.#running);
  }
}
