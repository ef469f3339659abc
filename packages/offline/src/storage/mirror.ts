import { observable, runInAction } from 'mobx';
import { Collection, type Entry } from './collection';
import type { Batch } from './database';

/** A collection also held in observable memory, which changes only after each commit. */
export class Mirror<Value> extends Collection<Value> {
  private readonly held = observable.map<string, Value>(undefined, { deep: false });

  async load(): Promise<void> {
    const entries = await this.readAll();
    runInAction(() => entries.forEach(([key, value]) => this.held.set(key, value)));
  }

  get size(): number {
    return this.held.size;
  }

  get(key: string): Value | undefined {
    return this.held.get(key);
  }

  values(): Value[] {
    return [...this.held.values()];
  }

  override putAll(batch: Batch, entries: readonly Entry<Value>[]): void {
    super.putAll(batch, entries);
    batch.afterCommit(() => entries.forEach(([key, value]) => this.held.set(key, value)));
  }

  override remove(batch: Batch, key: string): void {
    super.remove(batch, key);
    batch.afterCommit(() => this.held.delete(key));
  }

  override clear(batch: Batch): void {
    super.clear(batch);
    batch.afterCommit(() => this.held.clear());
  }
}
