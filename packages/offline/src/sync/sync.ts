import { MINUTE, SECOND } from '@lectern/domain';
import { makeObservable, observable, observableRef, reaction, runInAction } from 'mobx';
import { failures, type Failure } from '../api/outcome';
import type { Core } from '../core';
import { Lane, sharedTask } from '../tasks';

const POLL_MS = 5 * MINUTE;
const FIRST_PROBE_MS = 2 * SECOND;
const LONGEST_PROBE_MS = MINUTE;

type SyncParts = Pick<
  Core,
  'ports' | 'device' | 'api' | 'database' | 'queue' | 'account' | 'course' | 'report'
>;

/** Decides when the phone talks to the server: it sends the queue, then fetches what changed. */
export class Sync {
  running = false;
  /** Why the last run fell short, or null if it did not. */
  failure: Failure | null = null;
  /** Runs after each complete sync. */
  onSynced: () => Promise<void> = () => Promise.resolve();

  // Sending and fetching share a lane, so an older copy of a record never lands on a newer one.
  private readonly lane = new Lane();
  private readonly sharedRun = sharedTask(() => this.runOnce());
  private readonly sharedFlush = sharedTask(() => this.flushOnce(), this.lane);
  private probeMs = FIRST_PROBE_MS;
  private cancelTimer?: () => void;
  private stopWatching?: () => void;

  constructor(private readonly parts: SyncParts) {
    makeObservable(this, { running: observable, failure: observableRef });
  }

  /** Syncs now, on every reconnection and return to the foreground, and now and then. */
  start(): void {
    const { device, queue } = this.parts;
    queue.onReady = () => void this.flush();
    this.stopWatching = reaction(
      () => ({ network: device.network, foreground: device.foreground }),
      (now, before) => {
        const reconnected =
          before.network !== null && now.network !== before.network && now.network !== 'none';
        const returned = now.foreground && !before.foreground;
        if (reconnected || returned) void this.runNow();
      },
    );
    void this.run();
  }

  stop(): void {
    this.stopWatching?.();
    this.stopWatching = undefined;
    this.cancelTimer?.();
    this.parts.queue.onReady = () => undefined;
    this.parts.queue.endBackoff();
  }

  /** Settles when a whole sync that began after the call has ended. It never rejects. */
  run(): Promise<void> {
    return this.sharedRun();
  }

  /** Like `run`, but does not wait out a backoff: something has changed, or the student asked. */
  runNow(): Promise<void> {
    this.parts.queue.endBackoff();
    this.probeMs = FIRST_PROBE_MS;
    return this.run();
  }

  /** Only sends the queue. It never rejects. */
  flush(): Promise<void> {
    return this.sharedFlush();
  }

  /** For a request outside the queue whose answer is stored: no sync overlaps it. */
  exclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.lane.run(task);
  }

  private async flushOnce(): Promise<void> {
    const failure = await this.attempt(() => this.parts.queue.flush());
    // After a failed run, a probe is already planned.
    if (failure && !this.failure) this.conclude(failure);
  }

  private async runOnce(): Promise<void> {
    if (!this.stopWatching) return;
    const { queue, course } = this.parts;
    runInAction(() => (this.running = true));
    const failure = await this.attempt(
      async () =>
        (await this.lane.run(async () => (await queue.flush()) ?? this.pull())) ?? course.refresh(),
    );
    this.conclude(failure);
    runInAction(() => (this.running = false));
    if (!failure) await this.onSynced();
  }

  private async pull(): Promise<Failure | null> {
    const { api, account, database, queue } = this.parts;
    const outcome = await api.call('changes', { query: { since: account.cursor } });
    if (outcome.kind !== 'ok') return outcome;
    await database.commit((batch) => {
      queue.absorb(batch, outcome.value);
      account.absorb(batch, outcome.value);
    });
    return null;
  }

  private async attempt(step: () => Promise<Failure | null>): Promise<Failure | null> {
    try {
      return await step();
    } catch (error) {
      this.parts.report(error);
      return failures.notStored;
    }
  }

  /** A server that comes back sends no signal, so a failure is followed by ever slower probes. */
  private conclude(failure: Failure | null): void {
    runInAction(() => (this.failure = failure));
    this.cancelTimer?.();
    if (!this.stopWatching) return;
    const waitMs = failure ? this.probeMs : POLL_MS;
    this.probeMs = failure ? Math.min(this.probeMs * 2, LONGEST_PROBE_MS) : FIRST_PROBE_MS;
    this.cancelTimer = this.parts.ports.clock.after(waitMs, () => void this.run());
  }
}
