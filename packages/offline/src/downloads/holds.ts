import { observable, runInAction } from 'mobx';

/** Which things are in use, by any number of holders at once. */
export class Holds {
  private readonly counts = observable.map<string, number>();

  has(key: string): boolean {
    return this.counts.has(key);
  }

  /** Holds the keys until the returned function is first called. */
  take(keys: string[]): () => void {
    let held = keys;
    this.count(held, 1);
    return () => {
      this.count(held, -1);
      held = [];
    };
  }

  private count(keys: string[], change: number): void {
    runInAction(() => {
      for (const key of keys) {
        const count = (this.counts.get(key) ?? 0) + change;
        if (count > 0) this.counts.set(key, count);
        else this.counts.delete(key);
      }
    });
  }
}
