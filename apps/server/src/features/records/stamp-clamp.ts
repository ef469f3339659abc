import { nextStamp, toTime } from '@lectern/domain';

/** A phone repeats only the write at the head of its queue, so few are worth keeping. */
const REMEMBERED = 32;

/**
 * Brings a record's stamps from the future back to the present, each after the one before.
 * It remembers what it gave, so a repeated write gets the same stamp however late it comes.
 */
export class StampClamp {
  readonly #given: Map<string, string>;
  readonly #nowMs: number;
  #latest: string | undefined;

  constructor(nowMs: number, latest: string | undefined, memory = '[]') {
    this.#given = new Map(JSON.parse(memory) as [string, string][]);
    this.#nowMs = nowMs;
    this.#latest = latest;
  }

  clamp(sent: string): string {
    const given = this.#given.get(sent);
    if (given) return given;
    if (sent <= toTime(this.#nowMs)) return sent;
    this.#latest = nextStamp(this.#nowMs, this.#latest);
    this.#given.set(sent, this.#latest);
    return this.#latest;
  }

  /** To be stored with the record. */
  get memory(): string {
    return JSON.stringify([...this.#given].slice(-REMEMBERED));
  }
}
