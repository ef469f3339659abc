import type { ClassContent } from '@lectern/domain';
import { makeObservable, observableRef, runInAction } from 'mobx';
import type { Outcome } from '../api/outcome';
import type { Core } from '../core';
import { sharedTask } from '../tasks';

const UNREADABLE = {
  kind: 'transient',
  message: "This class's text could not be read from the phone. Try again.",
} as const;

/** A class's summary, captions and exercises. The video never waits for them. */
export class ClassMaterial {
  /** Null while they load. */
  outcome: Outcome<ClassContent> | null;
  /** Reads them afresh. A failure never replaces what is already shown. */
  readonly load = sharedTask(() => this.read());

  constructor(
    private readonly core: Core,
    private readonly classId: string,
    known?: ClassContent | null,
  ) {
    this.outcome = known ? { kind: 'ok', value: known } : null;
    makeObservable(this, { outcome: observableRef });
  }

  get content(): ClassContent | null {
    return this.outcome?.kind === 'ok' ? this.outcome.value : null;
  }

  private async read(): Promise<void> {
    if (!this.content) runInAction(() => (this.outcome = null));
    const outcome = await this.core.content.read(this.classId).catch((error: unknown) => {
      this.core.report(error);
      return UNREADABLE;
    });
    if (outcome.kind === 'ok' || !this.content) runInAction(() => (this.outcome = outcome));
  }
}
