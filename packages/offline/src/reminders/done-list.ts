import { DAY } from '@lectern/domain';
import type { Core } from '../core';
import { Collection } from '../storage/collection';
import type { Batch } from '../storage/database';

const REMEMBERED_MS = 60 * DAY;

/** Things that must not be done again, even by a later run of the app. */
export class DoneList {
  private readonly doneAt: Collection<number>;

  constructor(
    private readonly core: Pick<Core, 'database' | 'ports'>,
    name: string,
  ) {
    this.doneAt = new Collection(core.database, name);
  }

  async has(key: string): Promise<boolean> {
    return (await this.doneAt.read(key)) !== undefined;
  }

  /** Notes the key in one commit with `effect`, and forgets keys too old to come up again. */
  async add(key: string, effect?: (batch: Batch) => void): Promise<void> {
    const now = this.core.ports.clock.now();
    const entries = await this.doneAt.readAll();
    await this.core.database.commit((batch) => {
      for (const [old, at] of entries) if (at < now - REMEMBERED_MS) this.doneAt.remove(batch, old);
      this.doneAt.put(batch, key, now);
      effect?.(batch);
    });
  }
}
