import { createHash } from 'node:crypto';

/** A stream of chance that depends on its seed alone. */
export class Dice {
  private throws = 0;

  constructor(private readonly seed: string) {}

  /** An independent stream, so that one phone's luck does not shift the other's. */
  fork(name: string): Dice {
    return new Dice(`${this.seed}/${name}`);
  }

  bytes(length: number): Buffer {
    this.throws += 1;
    return createHash('shake128', { outputLength: length })
      .update(`${this.seed}:${this.throws}`)
      .digest();
  }

  /** A whole number from `least` to `most`, both included. */
  between(least: number, most: number): number {
    return least + (this.bytes(6).readUIntBE(0, 6) % (most - least + 1));
  }

  chance(percent: number): boolean {
    return this.between(1, 100) <= percent;
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.between(0, items.length - 1)]!;
  }

  uuid(): string {
    const hex = this.bytes(15).toString('hex');
    return hex.replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, '$1-$2-4$3-8$4-$5');
  }
}
