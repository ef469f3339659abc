import { toTime } from '@lectern/domain';
import { computed, makeObservable, observable, runInAction } from 'mobx';
import type { Device } from '../device';
import type { Ports } from '../ports';
import type { Batch, Database } from '../storage/database';

export const MAX_ATTEMPTS = 5;

export interface PendingWrite {
  /** Its place in the queue. */
  position: number;
  /** Changes with the payload, so that an answer to an older payload settles nothing newer. */
  id: string;
  table: string;
  key: string;
  payload: unknown;
  createdAt: string;
  attempts: number;
}

const recordOf = ({ table, key }: Pick<PendingWrite, 'table' | 'key'>): string => `${table}/${key}`;

/** The stored queue of writes that the server has not yet acknowledged. */
export class PendingWrites {
  private readonly byPosition = observable.map<number, PendingWrite>(undefined, { deep: false });
  private readonly positionsByRecord = new Map<string, Set<number>>();
  private lastPosition = 0;

  constructor(
    private readonly database: Database,
    private readonly ports: Ports,
    private readonly device: Device,
  ) {
    makeObservable(this, { all: computed, notSynced: computed });
  }

  /** Oldest first. */
  get all(): PendingWrite[] {
    return [...this.byPosition.values()];
  }

  /** Writes that have used their attempts and wait for Retry. */
  get notSynced(): PendingWrite[] {
    return this.all.filter((write) => write.attempts >= MAX_ATTEMPTS);
  }

  async load(): Promise<void> {
    const rows = await this.database.read<PendingWrite & { payload: string }>(
      `SELECT position, id, table_name AS "table", record_key AS key, payload,
              created_at AS createdAt, attempts
       FROM pending_writes ORDER BY position`,
    );
    runInAction(() =>
      rows.forEach((row) => this.hold({ ...row, payload: JSON.parse(row.payload) })),
    );
    this.lastPosition = rows.at(-1)?.position ?? 0;
  }

  at(position: number): PendingWrite | undefined {
    return this.byPosition.get(position);
  }

  /** One record's writes, oldest first. */
  of(table: string, key: string): PendingWrite[] {
    const positions = this.positionsByRecord.get(recordOf({ table, key })) ?? [];
    return [...positions].flatMap((position) => this.at(position) ?? []);
  }

  /** The oldest write that may be sent. One that is not synced holds back only its own record. */
  next(): PendingWrite | undefined {
    const held = new Set<string>();
    for (const write of this.byPosition.values()) {
      if (write.attempts >= MAX_ATTEMPTS) held.add(recordOf(write));
      if (!held.has(recordOf(write))) return write;
    }
    return undefined;
  }

  add(batch: Batch, table: string, key: string, payload: unknown): void {
    this.lastPosition += 1;
    this.store(batch, {
      position: this.lastPosition,
      id: this.ports.randomId(),
      table,
      key,
      payload,
      createdAt: toTime(this.device.now()),
      attempts: 0,
    });
  }

  replacePayload(batch: Batch, write: PendingWrite, payload: unknown): void {
    this.store(batch, { ...write, id: this.ports.randomId(), payload });
  }

  setAttempts(batch: Batch, write: PendingWrite, attempts: number): void {
    this.store(batch, { ...write, attempts });
  }

  remove(batch: Batch, write: PendingWrite): void {
    batch.run('DELETE FROM pending_writes WHERE position = ?', [write.position]);
    batch.afterCommit(() => {
      this.byPosition.delete(write.position);
      const positions = this.positionsByRecord.get(recordOf(write));
      positions?.delete(write.position);
      if (positions?.size === 0) this.positionsByRecord.delete(recordOf(write));
    });
  }

  private store(batch: Batch, write: PendingWrite): void {
    const { position, id, table, key, payload, createdAt, attempts } = write;
    batch.run(
      `INSERT OR REPLACE INTO pending_writes
         (position, id, table_name, record_key, payload, created_at, attempts)
       VALUES (?, ?, ?, ?, ?, ?, ?)`,
      [position, id, table, key, JSON.stringify(payload), createdAt, attempts],
    );
    batch.afterCommit(() => this.hold(write));
  }

  private hold(write: PendingWrite): void {
    this.byPosition.set(write.position, write);
    const positions = this.positionsByRecord.get(recordOf(write)) ?? new Set<number>();
    this.positionsByRecord.set(recordOf(write), positions.add(write.position));
  }
}
