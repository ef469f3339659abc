import { HOUR } from '@lectern/domain';
import { createAtom, reaction } from 'mobx';
import type { Failure } from '../api/outcome';
import type { Core } from '../core';
import { sharedTask } from '../tasks';
import type { Library } from './library';
import type { Copy } from './records';
import { expiryFrom, validityOf, type Validity } from './rules';

/** Watches the copies' 30 days run out, and renews them. */
export class Expiry {
  /** Asks about each expired copy. A failure is left for the next sync. */
  readonly renewExpired = sharedTask(async () => {
    this.time.reportChanged();
    const expired = this.library.rows.values().filter(({ classId }) => this.hasExpired(classId));
    await this.renew(expired.map(({ classId }) => classId));
  });

  private readonly time = createAtom('time');
  private stopTimer?: () => void;
  private stopWatching?: () => void;

  constructor(
    private readonly core: Core,
    private readonly library: Library,
  ) {}

  validityOf(copy: Copy): Validity {
    this.time.reportObserved();
    return validityOf(copy, this.core.device.now());
  }

  hasExpired(classId: string): boolean {
    const copy = this.library.copyOf(classId);
    return copy !== null && this.validityOf(copy) === 'expired';
  }

  start(): void {
    this.stopWatching = reaction(
      () => [this.library.rows.values(), this.core.device.foreground],
      () => this.planTick(),
      { fireImmediately: true },
    );
  }

  stop(): void {
    this.stopWatching?.();
    this.stopTimer?.();
  }

  /**
   * A video link proves enrolment, so each one granted starts 30 new days. An expired copy is
   * deleted only when the API says that enrolment has ended. Answers with the last failure.
   */
  async renew(classIds: string[]): Promise<Failure | null> {
    let refusal: Failure | null = null;
    for (const classId of classIds) {
      const outcome = await this.core.api.call('videoLink', { params: { id: classId } });
      if (outcome.kind === 'ok') {
        await this.extend(classId);
        continue;
      }
      if (outcome.kind !== 'refused') return outcome;
      refusal = outcome;
      if (outcome.code === 'not_enrolled' && this.hasExpired(classId)) {
        await this.library.remove([classId]);
      }
    }
    return refusal;
  }

  private extend(classId: string): Promise<void> {
    const { rows } = this.library;
    return this.core.database.commit((batch) => {
      const row = rows.get(classId);
      if (!row?.copy) return;
      const expiresAt = expiryFrom(this.core.device.now());
      rows.put(batch, classId, { ...row, copy: { ...row.copy, expiresAt } });
    });
  }

  /** Wakes at the next expiry, and hourly for the warning before it. */
  private planTick(): void {
    const { device, ports, report } = this.core;
    const nowMs = device.now();
    const waitMs = this.library.rows
      .values()
      .map(({ copy }) => (copy ? Date.parse(copy.expiresAt) - nowMs : 0))
      .reduce((soonest, leftMs) => (leftMs > 0 ? Math.min(soonest, leftMs) : soonest), HOUR);
    this.time.reportChanged();
    this.stopTimer?.();
    this.stopTimer = ports.clock.after(waitMs, () => {
      this.planTick();
      this.renewExpired().catch(report);
    });
  }
}
