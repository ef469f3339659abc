import type { Changes, Student } from '@lectern/domain';
import { compareStructural, computed, makeObservable } from 'mobx';
import type { Api } from '../api/client';
import type { Outcome } from '../api/outcome';
import type { Batch, Database } from '../storage/database';
import { Mirror } from '../storage/mirror';

interface Standing {
  student: Student;
  enrolled: boolean;
  deletionRequestedAt: string | null;
  cursor?: string;
}

const KEY = 'standing';

/** Who is signed in, how they stand with the college, and how far their records are synced. */
export class Account {
  private readonly stored: Mirror<Standing>;

  constructor(
    private readonly signedInAs: Student,
    private readonly database: Database,
    private readonly api: Api,
  ) {
    this.stored = new Mirror(database, 'account');
    // Its readers must not be drawn again each time that a sync moves the cursor.
    makeObservable(this, { enrolled: computed });
  }

  get student(): Student {
    return this.standing.student;
  }

  /** False only once the API has said that enrolment ended. */
  get enrolled(): boolean {
    return this.standing.enrolled;
  }

  get deletionRequestedAt(): string | null {
    return this.standing.deletionRequestedAt;
  }

  /** Undefined until the first sync on this phone. */
  get cursor(): string | undefined {
    return this.standing.cursor;
  }

  load(): Promise<void> {
    return this.stored.load();
  }

  absorb(batch: Batch, { student, enrolled, deletionRequestedAt, cursor }: Changes): void {
    const standing = { student, enrolled, deletionRequestedAt, cursor };
    if (!compareStructural(standing, this.standing)) this.stored.put(batch, KEY, standing);
  }

  /** Needs a connection: the student is told only of a request that the college has recorded. */
  async requestDeletion(): Promise<Outcome<{ requestedAt: string }>> {
    const outcome = await this.api.call('requestDeletion', {});
    if (outcome.kind !== 'ok') return outcome;
    const deletionRequestedAt = outcome.value.requestedAt;
    await this.database.commit((batch) =>
      this.stored.put(batch, KEY, { ...this.standing, deletionRequestedAt }),
    );
    return outcome;
  }

  private get standing(): Standing {
    return (
      this.stored.get(KEY) ?? {
        student: this.signedInAs,
        enrolled: true,
        deletionRequestedAt: null,
      }
    );
  }
}
