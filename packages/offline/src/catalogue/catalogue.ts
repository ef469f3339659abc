import { DAY, SECOND } from '@lectern/domain';
import { makeObservable, observable, observableRef, runInAction } from 'mobx';
import { failures, type Failure } from '../api/outcome';
import type { Core, Feature } from '../core';
import { AbandonedError } from '../search';
import { Lane, sharedTask } from '../tasks';
import { Listing } from './listing';
import { readAnswer, type ListedCourse } from './read-answer';
import { StoredListing } from './stored-listing';
import { Syllabus } from './syllabus';

/** Long enough for the first screen to be drawn and used. */
const PREFETCH_DELAY_MS = 3 * SECOND;
/** About 10,000 courses. A longer list is too much to read for a tab that may stay closed. */
const AHEAD_CHARACTERS = 7_500_000;

/** Every course of the college. Launch reads none of it: its screens do. */
export class Catalogue implements Feature {
  /** Null until a list has been found, on the phone or the server. */
  listing: Listing | null = null;
  /** Why the last request fell short. `listing` may still hold the stored list. */
  failure: Failure | null = null;
  /** The newest list could not be stored, so it will not be there offline. */
  unsaved = false;

  private readonly stopped = new AbortController();
  private readonly stored: StoredListing;
  /** Orders reading and replacing the list. No request waits in it, so none delays the screen. */
  private readonly lane = new Lane();
  private readonly revalidate = sharedTask(() => this.askServer());
  /** Whether a screen has asked for the list. Until then it is not indexed. */
  private wanted = false;
  private cancelPrefetch?: () => void;

  constructor(private readonly core: Core) {
    this.stored = new StoredListing(core.database, this.stopped.signal);
    makeObservable(this, { listing: observableRef, failure: observableRef, unsaved: observable });
  }

  /** Keeps a list on the phone for a student who first opens the tab offline. */
  async afterSync(): Promise<void> {
    const { device, ports } = this.core;
    if (!device.foreground || this.cancelPrefetch || this.stopped.signal.aborted) return;
    this.cancelPrefetch = ports.clock.after(PREFETCH_DELAY_MS, () => {
      this.cancelPrefetch = undefined;
      this.prefetch().catch(this.report);
    });
  }

  async stop(): Promise<void> {
    this.cancelPrefetch?.();
    this.stopped.abort();
  }

  /** Shows the stored list, for a tab that is drawn before its first tap. It never rejects. */
  async readAhead(): Promise<void> {
    await this.lane.run(() => this.showStored(AHEAD_CHARACTERS)).catch(this.report);
  }

  /** Shows the stored list, then asks the server whether it has changed. It never rejects. */
  async refresh(): Promise<void> {
    this.wanted = true;
    runInAction(() => (this.failure = null));
    await this.lane.run(() => this.showStored()).catch(this.report);
    if (this.listing) void this.prepareSearch(this.listing);
    await this.revalidate().catch(this.report);
  }

  /** The outline of a course, for as long as its page is open. */
  syllabusOf(courseId: string): Syllabus {
    return new Syllabus(this.core, courseId);
  }

  private async prefetch(): Promise<void> {
    const edition = await this.stored.edition();
    const fresh = edition && Math.abs(this.core.device.now() - edition.checkedAt) < DAY;
    if (!fresh && !this.unsaved) await this.revalidate();
  }

  private async showStored(maxCharacters?: number): Promise<void> {
    const kept = this.listing ? null : await this.stored.read(maxCharacters);
    if (kept) await this.show(kept.courses, kept.etag);
  }

  private async askServer(): Promise<void> {
    const { api, device } = this.core;
    const held = await this.lane.run(async () =>
      this.wanted ? this.listing : this.stored.edition(),
    );
    const outcome = await api.fetchText('catalogue', {}, held?.etag ?? null);
    if (outcome.kind === 'unchanged') {
      this.setFailure(null);
      const { listing } = this;
      return this.lane.run(() =>
        this.unsaved && listing
          ? this.save(listing.courses, listing.etag)
          : this.stored.confirm(device.now()),
      );
    }
    if (outcome.kind !== 'ok') return this.setFailure(outcome);

    const courses = await readAnswer(outcome.value, this.stopped.signal);
    if (!courses) return this.setFailure(failures.unreadable);
    this.setFailure(null);
    await this.lane.run(async () => {
      await this.save(courses, outcome.etag);
      if (this.wanted || this.listing) await this.show(courses, outcome.etag);
    });
  }

  private async save(courses: readonly ListedCourse[], etag: string | null): Promise<void> {
    let unsaved = false;
    try {
      await this.stored.replace(courses, { etag, checkedAt: this.core.device.now() });
    } catch (error) {
      this.report(error);
      unsaved = true;
    }
    runInAction(() => (this.unsaved = unsaved));
  }

  private async show(courses: readonly ListedCourse[], etag: string | null): Promise<void> {
    const listing = await Listing.of(courses, etag, this.stopped.signal);
    const prepared = this.prepareSearch(listing);
    // A list already on screen gives way only to one that can answer the same query.
    if (this.listing) await prepared;
    runInAction(() => (this.listing = listing));
  }

  private async prepareSearch(listing: Listing): Promise<void> {
    if (this.wanted) await listing.prepareSearch(this.stopped.signal).catch(this.report);
  }

  private setFailure(failure: Failure | null): void {
    runInAction(() => (this.failure = failure));
  }

  private readonly report = (error: unknown): void => {
    if (!(error instanceof AbandonedError)) this.core.report(error);
  };
}
