import type { ClassOutline, CourseOutline, Discipline } from '@lectern/domain';
import { makeObservable, observableRef, runInAction } from 'mobx';
import type { Account } from '../account/account';
import type { Api } from '../api/client';
import type { Failure } from '../api/outcome';
import { Collection } from '../storage/collection';
import type { Database } from '../storage/database';

interface StoredOutline {
  outline: CourseOutline;
  etag: string | null;
}

interface IndexedOutline extends StoredOutline {
  classes: ClassOutline[];
  places: Map<string, number>;
  disciplines: Map<string, Discipline>;
}

const KEY = 'outline';

function indexOutline(stored: StoredOutline): IndexedOutline {
  const { disciplines } = stored.outline;
  const classes = disciplines.flatMap((discipline) => discipline.classes);
  return {
    ...stored,
    classes,
    places: new Map(classes.map(({ id }, place) => [id, place])),
    disciplines: new Map(disciplines.map((discipline) => [discipline.id, discipline])),
  };
}

/** The outline of the student's own course. */
export class CourseStore {
  private indexed: IndexedOutline | null = null;
  private readonly stored: Collection<StoredOutline>;

  constructor(
    private readonly database: Database,
    private readonly api: Api,
    private readonly account: Account,
  ) {
    this.stored = new Collection(database, 'course');
    makeObservable<this, 'indexed'>(this, { indexed: observableRef });
  }

  /** Null until the first sync, which fetches the student's records before it. */
  get outline(): CourseOutline | null {
    return this.indexed?.outline ?? null;
  }

  /** Every class, in the order of the course. */
  get classes(): ClassOutline[] {
    return this.indexed?.classes ?? [];
  }

  /** The class's index in `classes`, or -1. */
  placeOf(classId: string): number {
    return this.indexed?.places.get(classId) ?? -1;
  }

  classById(classId: string): ClassOutline | undefined {
    return this.classes[this.placeOf(classId)];
  }

  classAfter(classId: string): ClassOutline | undefined {
    const place = this.placeOf(classId);
    return place < 0 ? undefined : this.classes[place + 1];
  }

  disciplineById(disciplineId: string): Discipline | undefined {
    return this.indexed?.disciplines.get(disciplineId);
  }

  async load(): Promise<void> {
    const stored = await this.stored.read(KEY);
    if (stored) runInAction(() => (this.indexed = indexOutline(stored)));
  }

  async refresh(): Promise<Failure | null> {
    const id = this.account.student.courseId;
    const etag = this.indexed?.outline.id === id ? this.indexed.etag : null;
    const outcome = await this.api.callIfChanged('course', { params: { id } }, etag);
    if (outcome.kind === 'unchanged') return null;
    if (outcome.kind !== 'ok') return outcome;

    const stored = { outline: outcome.value, etag: outcome.etag };
    await this.database.commit((batch) => {
      this.stored.put(batch, KEY, stored);
      batch.afterCommit(() => (this.indexed = indexOutline(stored)));
    });
    return null;
  }
}
