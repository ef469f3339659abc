import type { ReviewItem } from '@lectern/domain';
import { dueDayOf, localDayOf, startOfLocalDay, type LocalDay } from '@lectern/domain/schedule';
import { action, makeObservable, observable, observableRef, reaction } from 'mobx';
import type { Core } from '../core';

/** Today's date and each item's due day, kept current over midnight and a change of time zone. */
export class ReviewCalendar {
  today: LocalDay;
  private zoneOffset: number;
  // An item is replaced whenever it changes, so its history is replayed only once.
  private dueDays = new WeakMap<ReviewItem, LocalDay>();
  private cancelTimer?: () => void;
  private stopWatching?: () => void;

  constructor(private readonly core: Pick<Core, 'device' | 'ports'>) {
    const now = core.device.now();
    this.today = localDayOf(now);
    this.zoneOffset = new Date(now).getTimezoneOffset();
    makeObservable<this, 'dueDays'>(this, {
      today: observable,
      dueDays: observableRef,
      update: action,
    });
  }

  dueDayOf(item: ReviewItem): LocalDay {
    let day = this.dueDays.get(item);
    if (day === undefined) this.dueDays.set(item, (day = dueDayOf(item)));
    return day;
  }

  start(): void {
    // Timers stand still in a suspended app.
    this.stopWatching = reaction(
      () => this.core.device.foreground,
      () => this.update(),
    );
    this.update();
  }

  stop(): void {
    this.stopWatching?.();
    this.stopWatching = undefined;
    this.cancelTimer?.();
  }

  /** Reads the clock afresh and waits for the next midnight. */
  update(): void {
    const now = this.core.device.now();
    const zoneOffset = new Date(now).getTimezoneOffset();
    if (zoneOffset !== this.zoneOffset) this.dueDays = new WeakMap();
    this.zoneOffset = zoneOffset;
    this.today = localDayOf(now);

    this.cancelTimer?.();
    if (!this.stopWatching) return;
    const waitMs = startOfLocalDay(this.today + 1) - now;
    this.cancelTimer = this.core.ports.clock.after(waitMs, () => this.update());
  }
}
