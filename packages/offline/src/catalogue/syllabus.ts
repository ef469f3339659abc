import type { CourseOutline } from '@lectern/domain';
import { makeObservable, observableRef, runInAction } from 'mobx';
import type { Failure } from '../api/outcome';
import type { Core } from '../core';
import { Collection } from '../storage/collection';
import { sharedTask } from '../tasks';

interface StoredSyllabus {
  outline: CourseOutline;
  etag: string | null;
}

/** The outline of one course of the catalogue. Once fetched, it stays on the phone. */
export class Syllabus {
  /** Why the last refresh fell short. `outline` may still hold the stored copy. */
  failure: Failure | null = null;
  private held: StoredSyllabus | null = null;
  private readonly stored: Collection<StoredSyllabus>;

  /** Shows the stored copy, then asks the server whether it has changed. It never rejects. */
  readonly refresh = sharedTask(() => this.revalidate().catch(this.core.report));

  constructor(
    private readonly core: Pick<Core, 'api' | 'database' | 'report'>,
    private readonly courseId: string,
  ) {
    this.stored = new Collection(core.database, 'catalogue-syllabuses');
    makeObservable<this, 'held'>(this, { held: observableRef, failure: observableRef });
  }

  get outline(): CourseOutline | null {
    return this.held?.outline ?? null;
  }

  /** The college has said that it has no such course. */
  get unknown(): boolean {
    return this.failure?.kind === 'refused';
  }

  private async revalidate(): Promise<void> {
    const { courseId: id, stored } = this;
    const { api, database, report } = this.core;
    const held = this.held ?? (await stored.read(id).catch(report)) ?? null;
    this.show(held, null);

    const outcome = await api.callIfChanged('course', { params: { id } }, held?.etag ?? null);
    if (outcome.kind === 'unchanged') return;
    if (outcome.kind === 'ok') {
      const fresh = { outline: outcome.value, etag: outcome.etag };
      // A phone too full to keep it can still show it.
      await database.commit((batch) => stored.put(batch, id, fresh)).catch(report);
      return this.show(fresh, null);
    }
    if (outcome.kind !== 'refused') return this.show(held, outcome);
    this.show(null, outcome);
    if (held) await database.commit((batch) => stored.remove(batch, id));
  }

  private show(held: StoredSyllabus | null, failure: Failure | null): void {
    runInAction(() => {
      this.held = held;
      this.failure = failure;
    });
  }
}
