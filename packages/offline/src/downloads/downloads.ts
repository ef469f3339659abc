import { compareText, type ClassOutline } from '@lectern/domain';
import { computed, computedStruct, makeObservable } from 'mobx';
import type { Failure } from '../api/outcome';
import type { Core, Feature, SignOutChoice } from '../core';
import { Automation } from './automation';
import { Expiry } from './expiry';
import { Library, sum, type Shortage } from './library';
import { DownloadOptions, type DownloadOption } from './options';
import { videoFileName, type QueuedRow } from './records';
import type { NetworkWait } from './rules';
import { Runner } from './runner';
import type { CopyStatus, Download, DownloadState, LocalVideo } from './status';

export type RequestOutcome =
  /** `wait` says why the network holds the classes back, if it does. */
  | { kind: 'queued'; count: number; wait: NetworkWait | null }
  | { kind: 'nothing-to-fetch' }
  | Shortage;

/** Classes kept on the phone. Every getter is observable; a change rejects if it was not stored. */
export class Downloads implements Feature {
  private readonly library: Library;
  private readonly options: DownloadOptions;
  private readonly runner: Runner;
  private readonly expiry: Expiry;
  private readonly automation: Automation;
  private started: Promise<void> = Promise.resolve();

  constructor(private readonly core: Core) {
    this.library = new Library(core);
    this.options = new DownloadOptions(core.ports.settings, core.storageKey);
    this.runner = new Runner(core, this.library, this.options);
    this.expiry = new Expiry(core, this.library);
    this.automation = new Automation(core, this.library, this.options);
    makeObservable(this, {
      queuedIds: computedStruct,
      doneIds: computedStruct,
      count: computed,
      totalBytes: computed,
    });
  }

  /** Unfinished downloads, in the order of the queue. */
  get queuedIds(): string[] {
    return this.library.queued.map(({ classId }) => classId);
  }

  /** Finished downloads, in the order of the course. */
  get doneIds(): string[] {
    const { course } = this.core;
    return this.library.rows
      .values()
      .filter(({ job }) => !job)
      .map(({ classId }) => classId)
      .sort((a, b) => course.placeOf(a) - course.placeOf(b) || compareText(a, b));
  }

  /** How many classes are on the phone, expired ones included. */
  get count(): number {
    return this.library.rows.values().filter(({ classId }) => this.isDownloaded(classId)).length;
  }

  /** What their videos take on the disk, with the fragments of unfinished ones. */
  get totalBytes(): number {
    return sum(this.library.rows.values().map((row) => this.library.storedBytes(row)));
  }

  /** The time that the queue still needs at the present speed, or null while that is unknown. */
  get secondsLeft(): number | null {
    const bytesLeft = this.queuedIds
      .flatMap((classId) => this.of(classId) ?? [])
      .filter(({ state }) => state === 'queued' || state === 'downloading')
      .map(({ sizeBytes, bytesDone }) => sizeBytes - bytesDone);
    return this.runner.active?.meter.secondsFor(sum(bytesLeft)) ?? null;
  }

  /** Set while "keep ahead" finds no room. */
  get shortageAhead(): Shortage | null {
    return this.automation.shortage;
  }

  /** What turning on "remove once watched" would delete at once. */
  get watchedIds(): string[] {
    return this.automation.watched;
  }

  /** True also for an expired copy, which is kept but does not play. */
  isDownloaded(classId: string): boolean {
    return this.library.copyOf(classId) !== null;
  }

  playsOffline(classId: string): boolean {
    return this.isDownloaded(classId) && !this.expiry.hasExpired(classId);
  }

  /** Whether the college would hand the class over: to stream, download, update or renew. */
  isOnOffer(classId: string): boolean {
    const { account, course } = this.core;
    return account.enrolled && course.classById(classId) !== undefined;
  }

  /** Whether the class would play right now, from its copy or as a stream. */
  canPlay(classId: string): boolean {
    return (!this.core.device.offline && this.isOnOffer(classId)) || this.playsOffline(classId);
  }

  of(classId: string): Download | undefined {
    const row = this.library.rows.get(classId);
    if (!row) return undefined;
    const copy = this.copyStatus(classId);
    const title = this.core.course.classById(classId)?.title ?? row.title;
    if (!row.job) {
      const sizeBytes = row.copy?.sizeBytes ?? 0;
      const state: DownloadState = copy
        ? { state: 'done' }
        : { state: 'queued', wait: { kind: 'turn' } };
      return { ...state, classId, title, copy, sizeBytes, bytesDone: copy ? sizeBytes : 0 };
    }
    const queued = { ...row, job: row.job };
    const { active } = this.runner;
    const metered = active?.classId === classId ? active.meter.bytesDone : 0;
    const bytesDone = Math.max(metered, this.library.savedBytes(queued));
    const { sizeBytes } = row.job;
    const state = this.stateOf(queued, sizeBytes - bytesDone);
    return { ...state, classId, title, copy, sizeBytes, bytesDone };
  }

  /** Those of the classes that are neither downloaded nor queued, and their size together. */
  missingOf(classes: ClassOutline[]): { classIds: string[]; sizeBytes: number } {
    const missing = classes.filter(({ id }) => !this.library.rows.get(id));
    return {
      classIds: missing.map(({ id }) => id),
      sizeBytes: sum(missing.map(({ videoSizeBytes }) => videoSizeBytes)),
    };
  }

  /** Queues the classes, or their updates: all of them if they fit, otherwise none. */
  async request(classIds: string[]): Promise<RequestOutcome> {
    await this.started;
    const classes = [...new Set(classIds)].flatMap((id) => this.core.course.classById(id) ?? []);
    const admitted = await this.library.admit(classes);
    if (!Array.isArray(admitted)) return admitted;
    if (admitted.length === 0) return { kind: 'nothing-to-fetch' };
    const wait = this.runner.networkWaitOf({ networks: [] });
    this.runner.retry();
    return { kind: 'queued', count: admitted.length, wait };
  }

  pause(classIds: string[]): Promise<void> {
    return this.library.changeJobs(classIds, () => ({ paused: true }));
  }

  /** Also tries a failed or waiting download again at once. */
  async resume(classIds: string[]): Promise<void> {
    await this.library.changeJobs(classIds, () => ({
      paused: false,
      problem: null,
      mismatches: 0,
    }));
    this.runner.retry();
  }

  /** Lets these downloads, and no others, use the kind of network that the phone is on now. */
  async goAhead(classIds: string[]): Promise<void> {
    const { network } = this.core.device;
    if (network !== 'cellular' && network !== 'unknown') return;
    await this.library.changeJobs(classIds, ({ networks }) => ({
      networks: [...new Set([...networks, network])],
    }));
  }

  /** Drops unfinished downloads. Cancelling an update leaves the earlier copy. */
  async cancel(classIds: string[]): Promise<void> {
    await this.automation.declining(classIds, () => this.library.cancel(classIds));
    this.runner.retry();
  }

  async remove(classIds: string[]): Promise<void> {
    await this.automation.declining(classIds, () => this.library.remove(classIds));
    this.runner.retry();
  }

  removeAll(): Promise<void> {
    return this.remove([...this.queuedIds, ...this.doneIds]);
  }

  /** Starts 30 new days without fetching a video. Null if every class was renewed. */
  renew(classIds: string[]): Promise<Failure | null> {
    return this.expiry.renew(classIds);
  }

  isOn(option: DownloadOption): boolean {
    return this.options.isOn(option);
  }

  async setOption(option: DownloadOption, on: boolean): Promise<void> {
    this.options.set(option, on);
    if (option === 'keepAhead' && !on) await this.automation.forgetDeclined();
  }

  /** Keeps "remove once watched" off a class, text included, until the function is called. */
  hold(classId: string): () => void {
    return this.automation.spare(classId);
  }

  /** Opens the class's video for playing. It never waits for the network, and never rejects. */
  async open(classId: string): Promise<LocalVideo> {
    const copy = this.library.copyOf(classId);
    if (!copy) return { kind: 'none' };
    if (this.expiry.hasExpired(classId)) {
      this.expiry.renewExpired().catch(this.core.report);
      return { kind: 'expired' };
    }
    const { media } = this.library;
    const name = videoFileName(classId, copy.sha256);
    const releases = [this.hold(classId)];
    const release = (): void => releases.splice(0).forEach((step) => step());
    try {
      const releaseFile = await media.hold(name);
      releases.push(() => void releaseFile().catch(this.core.report));
      if ((await media.measure(name)) === copy.sizeBytes) {
        const file = await media.folder.open(name);
        releases.unshift(() => file.close());
        return { kind: 'ready', uri: file.uri, release };
      }
      await this.library.requeueLost();
    } catch (error) {
      this.core.report(error);
    }
    release();
    return { kind: 'none' };
  }

  /** Settles when nothing more can be done without time passing or something changing. */
  async settled(): Promise<void> {
    await this.started;
    await this.automation.apply();
    await this.runner.drain();
    await this.library.media.tidy();
  }

  load(): Promise<void> {
    return this.library.rows.load();
  }

  start(): void {
    const { report } = this.core;
    this.expiry.start();
    this.started = this.library
      .reconcile()
      .catch(report)
      .then(() => {
        this.runner.start();
        return this.automation.start();
      })
      .catch(report);
  }

  async afterSync(): Promise<void> {
    this.runner.retry();
    await this.library.requeueLost();
    await this.expiry.renewExpired();
    await this.automation.apply();
  }

  async stop(): Promise<void> {
    this.expiry.stop();
    await this.started;
    this.automation.stop();
    await Promise.all([this.automation.apply(), this.runner.stop()]);
  }

  async signOut({ keepDownloads }: SignOutChoice): Promise<void> {
    if (keepDownloads) return;
    try {
      await this.library.remove([...this.queuedIds, ...this.doneIds]);
    } finally {
      await this.library.media.empty();
    }
  }

  private copyStatus(classId: string): CopyStatus | null {
    const copy = this.library.copyOf(classId);
    if (!copy) return null;
    const updatedAt = this.core.course.classById(classId)?.updatedAt ?? '';
    const validity = this.expiry.validityOf(copy);
    const renewable = this.isOnOffer(classId);
    const updateAvailable = renewable && updatedAt > copy.updatedAt;
    return { ...copy, validity, renewable, updateAvailable };
  }

  private stateOf(row: QueuedRow, bytesLeft: number): DownloadState {
    const { active, backoff } = this.runner;
    if (row.job.paused) return { state: 'paused' };
    const problem = this.runner.problemOf(row);
    if (problem) return { state: 'failed', problem };
    const kind = this.runner.networkWaitOf(row.job);
    if (kind) return { state: 'queued', wait: { kind } };
    if (active?.classId === row.classId) {
      return { state: 'downloading', secondsLeft: active.meter.secondsFor(bytesLeft) };
    }
    if (backoff) return { state: 'queued', wait: { kind: 'retry', message: backoff.message } };
    return { state: 'queued', wait: { kind: 'turn' } };
  }
}
