import type { Changes } from '@lectern/domain';
import { createAtom, observable, runInAction } from 'mobx';
import type { z } from 'zod';
import type { Outcome } from '../api/outcome';
import { Collection } from '../storage/collection';
import type { Batch, Database } from '../storage/database';
import type { PendingWrite, PendingWrites } from './pending-writes';

/** How one kind of the student's records is changed, sent and received. */
export interface RecordKind<Row, Write> {
  /** Part of the stored format. */
  table: string;
  /** Part of the stored format: a queued write must still parse after an update of the app. */
  writeSchema: z.ZodType<Write>;
  keyOf(row: Row): string;
  pulled(changes: Changes): Row[];
  /** The row as the server is expected to answer. Applying a write twice must change nothing. */
  apply(row: Row | undefined, write: Write): Row;
  send(write: Write): Promise<Outcome<Row>>;
  /** One write with the effect of both. With it, a record never queues more than one. */
  combine?(older: Write, newer: Write): Write;
  /** What the student would call the write, such as "Your progress in Heaps". */
  describe(write: Write): string;
}

/** What the queue needs of a record set, whatever its rows. */
export interface SyncedTable {
  load(): Promise<void>;
  absorb(batch: Batch, changes: Changes): void;
  /** On success, gives the step that stores the server's answer. */
  send(write: PendingWrite): Promise<Outcome<(batch: Batch) => void>>;
  describe(write: PendingWrite): string;
  refresh(key: string): void;
}

/**
 * One kind of record as the student sees it: the server's last word with the unsent writes
 * applied on top. Dropping a refused write is therefore its whole rollback, and a phone with
 * an empty queue shows exactly what the server holds.
 */
export class RecordSet<Row, Write> implements SyncedTable {
  private readonly stored: Collection<Row>;
  private readonly confirmed = new Map<string, Row>();
  private readonly shown = new Map<string, Row>();
  // Only rows that changed since the launch are observed singly: thousands would slow it.
  private readonly changed = observable.map<string, Row | undefined>(undefined, { deep: false });
  private readonly anyRow = createAtom('records');

  constructor(
    private readonly kind: RecordKind<Row, Write>,
    database: Database,
    private readonly pending: PendingWrites,
    private readonly onQueued: () => void,
  ) {
    this.stored = new Collection(database, kind.table);
  }

  get(key: string): Row | undefined {
    return this.changed.get(key) ?? this.shown.get(key);
  }

  values(): Row[] {
    this.anyRow.reportObserved();
    return [...this.shown.values()];
  }

  /** Stores the write with the batch, then shows and sends it. One per record in a batch. */
  write(batch: Batch, key: string, write: Write): void {
    const { table, writeSchema } = this.kind;
    const checked = writeSchema.parse(write);
    const older = this.pending.of(table, key).at(-1);
    if (older && this.kind.combine) {
      this.pending.replacePayload(batch, older, this.kind.combine(this.payloadOf(older), checked));
    } else {
      this.pending.add(batch, table, key, checked);
    }
    batch.afterCommit(() => {
      this.refresh(key);
      this.onQueued();
    });
  }

  /** Stores rows that the server answered. Outside the queue, call it within `Sync.exclusively`. */
  confirm(batch: Batch, rows: Row[]): void {
    const entries = rows.map((row) => [this.kind.keyOf(row), row] as const);
    this.stored.putAll(batch, entries);
    batch.afterCommit(() => entries.forEach(([key, row]) => this.hold(key, row)));
  }

  /** Call it once, before anything observes the rows. */
  async load(): Promise<void> {
    for (const [key, row] of await this.stored.readAll()) {
      this.confirmed.set(key, row);
      this.shown.set(key, row);
    }
    runInAction(() => {
      for (const { table, key } of this.pending.all) {
        if (table === this.kind.table) this.refresh(key);
      }
    });
  }

  absorb(batch: Batch, changes: Changes): void {
    this.confirm(batch, this.kind.pulled(changes));
  }

  async send(write: PendingWrite): Promise<Outcome<(batch: Batch) => void>> {
    const outcome = await this.kind.send(this.payloadOf(write));
    if (outcome.kind !== 'ok') return outcome;
    return { kind: 'ok', value: (batch) => this.confirm(batch, [outcome.value]) };
  }

  describe(write: PendingWrite): string {
    return this.kind.describe(this.payloadOf(write));
  }

  refresh(key: string): void {
    let row = this.confirmed.get(key);
    for (const write of this.pending.of(this.kind.table, key)) {
      row = this.kind.apply(row, this.payloadOf(write));
    }
    if (row === this.shown.get(key)) return;
    if (row === undefined) this.shown.delete(key);
    else this.shown.set(key, row);
    this.changed.set(key, row);
    this.anyRow.reportChanged();
  }

  private hold(key: string, row: Row): void {
    this.confirmed.set(key, row);
    this.refresh(key);
  }

  private payloadOf(write: PendingWrite): Write {
    return this.kind.writeSchema.parse(write.payload);
  }
}
