import { SECOND, type Changes } from '@lectern/domain';
import type { Failure } from '../api/outcome';
import type { Device } from '../device';
import type { Ports } from '../ports';
import type { Batch, Database } from '../storage/database';
import { Mirror } from '../storage/mirror';
import { MAX_ATTEMPTS, PendingWrites, type PendingWrite } from './pending-writes';
import { RecordSet, type RecordKind, type SyncedTable } from './record-set';

/** A write that the API refused. It is kept until the student has seen it. */
export interface Refusal {
  id: string;
  subject: string;
  message: string;
}

/** The wait after a write's nth failed attempt: 3, 9, 27 and 81 seconds. */
function backoffMs(attempts: number): number {
  return 3 ** attempts * SECOND;
}

/** Sends the student's writes in order, and alone decides when to try one again. */
export class WriteQueue {
  /** Called when a write has become ready to send. */
  onReady: () => void = () => undefined;
  private readonly pending: PendingWrites;
  private readonly tables = new Map<string, SyncedTable>();
  private readonly refused: Mirror<Refusal>;
  private cancelBackoff: (() => void) | null = null;

  constructor(
    private readonly database: Database,
    private readonly ports: Ports,
    device: Device,
  ) {
    this.pending = new PendingWrites(database, ports, device);
    this.refused = new Mirror(database, 'refusals');
  }

  /** Every write that the server has not acknowledged, oldest first. */
  get unsent(): PendingWrite[] {
    return this.pending.all;
  }

  get notSynced(): PendingWrite[] {
    return this.pending.notSynced;
  }

  get refusals(): Refusal[] {
    return this.refused.values();
  }

  /** Adds a kind of record to the queue and to sync. Call it before `load`. */
  register<Row, Write>(kind: RecordKind<Row, Write>): RecordSet<Row, Write> {
    const records = new RecordSet(kind, this.database, this.pending, () => this.onReady());
    this.tables.set(kind.table, records);
    return records;
  }

  async load(): Promise<void> {
    await this.pending.load();
    await Promise.all([this.refused, ...this.tables.values()].map((table) => table.load()));
  }

  describe(write: PendingWrite): string {
    return this.tableOf(write).describe(write);
  }

  /** Gives every write that is not synced five more attempts. */
  async retry(): Promise<void> {
    await this.database.commit((batch) => {
      for (const write of this.pending.notSynced) this.pending.setAttempts(batch, write, 0);
    });
    this.endBackoff();
    this.onReady();
  }

  dismiss(refusal: Refusal): Promise<void> {
    return this.database.commit((batch) => this.refused.remove(batch, refusal.id));
  }

  absorb(batch: Batch, changes: Changes): void {
    for (const table of this.tables.values()) table.absorb(batch, changes);
  }

  endBackoff(): void {
    this.cancelBackoff?.();
    this.cancelBackoff = null;
  }

  /** Sends until the queue is empty or must wait. Answers why the server is out of reach, if so. */
  async flush(): Promise<Failure | null> {
    for (
      let write = this.pending.next();
      write && !this.cancelBackoff;
      write = this.pending.next()
    ) {
      const outcome = await this.tableOf(write).send(write);
      if (outcome.kind === 'offline' || outcome.kind === 'signed-out') return outcome;
      if (outcome.kind === 'transient') await this.countAttempt(write);
      else if (outcome.kind === 'ok') await this.settle(write, outcome.value);
      else await this.settle(write, (batch) => this.recordRefusal(batch, write, outcome.message));
    }
    return null;
  }

  private settle(sent: PendingWrite, storeAnswer: (batch: Batch) => void): Promise<void> {
    return this.database.commit((batch) => {
      const current = this.pending.at(sent.position);
      // A write that grew while it was on its way stays, to be sent again.
      if (current?.id === sent.id) this.pending.remove(batch, sent);
      else if (current) this.pending.setAttempts(batch, current, 0);
      storeAnswer(batch);
      batch.afterCommit(() => this.tableOf(sent).refresh(sent.key));
    });
  }

  private recordRefusal(batch: Batch, write: PendingWrite, message: string): void {
    // One notice per record: a class that plays on is refused every ten seconds.
    const id = `${write.table}/${write.key}`;
    this.refused.put(batch, id, { id, subject: this.describe(write), message });
  }

  private async countAttempt(sent: PendingWrite): Promise<void> {
    const attempts = sent.attempts + 1;
    await this.database.commit((batch) => {
      const current = this.pending.at(sent.position);
      if (current) this.pending.setAttempts(batch, current, attempts);
    });
    if (attempts >= MAX_ATTEMPTS) return;
    this.cancelBackoff = this.ports.clock.after(backoffMs(attempts), () => {
      this.cancelBackoff = null;
      this.onReady();
    });
  }

  private tableOf(write: PendingWrite): SyncedTable {
    const table = this.tables.get(write.table);
    if (!table) throw new Error(`A queued write names the unknown table "${write.table}".`);
    return table;
  }
}
