import { MINUTE, SECOND } from '@lectern/domain';
import { action, makeObservable, observable, observableRef, reaction, runInAction } from 'mobx';
import { failures } from '../api/outcome';
import type { Core } from '../core';
import { sharedTask } from '../tasks';
import { ClassFetcher, type AttemptEnd } from './class-fetcher';
import type { Library } from './library';
import { Meter } from './meter';
import type { DownloadOptions } from './options';
import { DiskFullError } from './ports';
import type { Job, Problem, QueuedRow } from './records';
import { networkWait, type NetworkWait } from './rules';

const FIRST_BACKOFF_MS = SECOND;
const LONGEST_BACKOFF_MS = MINUTE;
/** After this many attempts in a row that gain nothing, a class makes way for the next. */
const MOST_FRUITLESS_ATTEMPTS = 5;

interface Active {
  classId: string;
  meter: Meter;
  controller: AbortController;
}

interface Backoff {
  /** What went wrong last. */
  message: string;
  cancel(): void;
}

/** Works through the queue, one class at a time, and decides when to try again. */
export class Runner {
  active: Active | null = null;
  backoff: Backoff | null = null;
  /** Settles when nothing is left that can run just now. */
  readonly drain = sharedTask(async () => {
    for (let row = this.next; row; row = this.next) await this.run(row.classId);
  });

  private started = false;
  /** Problems that may pass. They are not stored: a full disk is among them. */
  private readonly setAside = observable.map<string, Problem>(undefined, { deep: false });
  private readonly fruitless = new Map<string, number>();
  private backoffMs = FIRST_BACKOFF_MS;
  private readonly fetcher: ClassFetcher;
  private disposers: (() => void)[] = [];

  constructor(
    private readonly core: Core,
    private readonly library: Library,
    private readonly options: DownloadOptions,
  ) {
    this.fetcher = new ClassFetcher(core, library);
    makeObservable<this, 'started' | 'conclude'>(this, {
      active: observableRef,
      backoff: observableRef,
      started: observable,
      start: action,
      retry: action,
      conclude: action,
    });
  }

  start(): void {
    const { device } = this.core;
    this.started = true;
    this.disposers = [
      reaction(
        () => this.next,
        (row) => row && void this.drain(),
        { fireImmediately: true },
      ),
      reaction(
        () => (this.active && !this.mayGoOn(this.active.classId) ? this.active : null),
        (active) => active?.controller.abort(),
      ),
      reaction(
        () => [device.network, device.foreground],
        () => this.retry(),
      ),
    ];
  }

  stop(): Promise<void> {
    runInAction(() => (this.started = false));
    for (const dispose of this.disposers) dispose();
    this.active?.controller.abort();
    this.backoff?.cancel();
    return this.drain();
  }

  /** Ends a backoff, and gives the classes that were set aside another chance. */
  retry(): void {
    this.backoff?.cancel();
    this.backoff = null;
    this.backoffMs = FIRST_BACKOFF_MS;
    this.setAside.clear();
  }

  problemOf({ classId, job }: QueuedRow): Problem | null {
    return job.problem ?? this.setAside.get(classId) ?? null;
  }

  /** Null also while the platform has not yet named the network. */
  networkWaitOf({ networks }: Pick<Job, 'networks'>): NetworkWait | null {
    const { network } = this.core.device;
    return network && networkWait(network, this.options.isOn('mobileData'), networks);
  }

  private get next(): QueuedRow | undefined {
    if (!this.started || this.backoff || this.core.device.network === null) return undefined;
    return this.library.queued.find((row) => this.mayRun(row));
  }

  private mayRun(row: QueuedRow): boolean {
    return !row.job.paused && !this.problemOf(row) && !this.networkWaitOf(row.job);
  }

  private mayGoOn(classId: string): boolean {
    const row = this.library.rows.get(classId);
    return Boolean(row?.job && this.mayRun({ ...row, job: row.job }));
  }

  private async run(classId: string): Promise<void> {
    const meter = new Meter(this.core.ports.clock);
    const controller = new AbortController();
    runInAction(() => (this.active = { classId, meter, controller }));
    const end = await this.fetcher
      .attempt(classId, {
        signal: controller.signal,
        unattended: () => this.mayUseAnyNetwork(classId),
        onProgress: (bytesDone) => meter.record(bytesDone),
      })
      .catch((error: unknown) => this.endFor(error));
    this.conclude(classId, controller.signal.aborted ? null : end);
  }

  private mayUseAnyNetwork(classId: string): boolean {
    const networks = this.library.rows.get(classId)?.job?.networks ?? [];
    return networkWait('cellular', this.options.isOn('mobileData'), networks) === null;
  }

  private endFor(error: unknown): AttemptEnd {
    if (error instanceof DiskFullError) return { kind: 'no-space' };
    this.core.report(error);
    return { kind: 'interrupted', message: failures.notStored.message, gainedBytes: false };
  }

  /** `end` is null when the attempt was called off. */
  private conclude(classId: string, end: AttemptEnd | null): void {
    this.active = null;
    if (end?.kind === 'unreachable') return this.backOff(end.message);

    const attempts = (this.fruitless.get(classId) ?? 0) + 1;
    this.fruitless.delete(classId);
    if (end?.kind === 'no-space') this.setAside.set(classId, end);
    if (end?.kind !== 'interrupted' || end.gainedBytes) {
      this.backoffMs = FIRST_BACKOFF_MS;
    } else if (attempts < MOST_FRUITLESS_ATTEMPTS) {
      this.fruitless.set(classId, attempts);
      this.backOff(end.message);
    } else {
      this.setAside.set(classId, { kind: 'interrupted', message: end.message });
    }
  }

  private backOff(message: string): void {
    const cancel = this.core.ports.clock.after(this.backoffMs, () =>
      runInAction(() => (this.backoff = null)),
    );
    this.backoff = { message, cancel };
    this.backoffMs = Math.min(this.backoffMs * 2, LONGEST_BACKOFF_MS);
  }
}
