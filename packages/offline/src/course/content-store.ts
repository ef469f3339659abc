import type { ClassContent } from '@lectern/domain';
import type { Api } from '../api/client';
import type { Outcome } from '../api/outcome';
import { Collection } from '../storage/collection';
import type { Batch, Database } from '../storage/database';
import type { CourseStore } from './course-store';

const RECENT_CLASSES = 3;

/** All of a class but its video: stored with a download, and otherwise fetched when opened. */
export class ContentStore {
  private readonly kept: Collection<ClassContent>;
  private recent: ClassContent[] = [];

  constructor(
    database: Database,
    private readonly api: Api,
    private readonly course: CourseStore,
  ) {
    this.kept = new Collection(database, 'class-content');
  }

  /** A downloaded class answers at once, with the text that belongs to its video. */
  async read(classId: string): Promise<Outcome<ClassContent>> {
    const kept = await this.kept.read(classId);
    if (kept) return { kind: 'ok', value: kept };

    const recent = this.recent.find(({ id }) => id === classId);
    const current = recent && recent.updatedAt >= (this.course.classById(classId)?.updatedAt ?? '');
    return current ? { kind: 'ok', value: recent } : this.fetch(classId);
  }

  /** The class as the server has it now. */
  async fetch(classId: string): Promise<Outcome<ClassContent>> {
    const outcome = await this.api.call('classContent', { params: { id: classId } });
    if (outcome.kind === 'ok') {
      const others = this.recent.filter(({ id }) => id !== classId);
      this.recent = [outcome.value, ...others].slice(0, RECENT_CLASSES);
    }
    return outcome;
  }

  /** Stores a class for use offline, until `release`. */
  keep(batch: Batch, content: ClassContent): void {
    this.kept.put(batch, content.id, content);
  }

  release(batch: Batch, classId: string): void {
    this.kept.remove(batch, classId);
  }
}
