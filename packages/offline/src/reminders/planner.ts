import { DAY, type EssaySubmission, type NotificationPrefs } from '@lectern/domain';
import { isAnswered, isDue, replan, type Notice, type PlanInputs } from '@lectern/domain/reminders';
import {
  compareStructural,
  computedStruct,
  makeObservable,
  observable,
  reaction,
  runInAction,
} from 'mobx';
import type { Core } from '../core';
import { Lane, sharedTask } from '../tasks';
import { News } from './news';
import { NoticeBook } from './notice-book';
import type { Notifier } from './notifier';
import type { StudyCalendar } from './study-calendar';
import { studyText } from './wording';

interface PlannerParts {
  readonly prefs: NotificationPrefs;
  readonly notifier: Notifier;
  readonly calendar: StudyCalendar;
}

/** Decides when the plan is made again, stores it, and hands it to the notifier. */
export class Planner {
  readonly book: NoticeBook;
  /** Orders every change of the book, so that a plan never overwrites a later action. */
  readonly lane = new Lane();
  /** Settles when a plan made after the call is stored and scheduled. It never rejects. */
  readonly update = sharedTask(() => this.updateOnce().catch(this.core.report), this.lane);
  private readonly news: News;
  /** The time of the last plan. A timer makes a new one whenever a notice comes due. */
  private plannedAt: number;
  private cancelTimer?: () => void;
  private stopWatching?: () => void;

  constructor(
    private readonly core: Core,
    private readonly parts: PlannerParts,
  ) {
    this.book = new NoticeBook(core.database, 'notices');
    this.news = new News(core);
    this.plannedAt = core.ports.clock.now();
    makeObservable<this, 'plannedAt'>(this, { plannedAt: observable, due: computedStruct });
  }

  get due(): Notice[] {
    const { watchedAt, plannedAt } = this;
    return this.book
      .values()
      .filter((notice) => isDue(notice, plannedAt) && !isAnswered(notice, watchedAt))
      .sort((a, b) => a.at - b.at);
  }

  /** By the phone's own clock, which is the one that the system's alarms follow. */
  get inputs(): PlanInputs {
    const { ports, progress } = this.core;
    const step = progress.nextStep;
    return {
      now: ports.clock.now(),
      lateByMs: ports.push.lateByMs,
      prefs: this.parts.prefs,
      watchedAt: this.watchedAt,
      daily: 'target' in step ? studyText(step.target) : null,
    };
  }

  start(): void {
    this.stopWatching = reaction(
      () => {
        const { prefs, daily, watchedAt } = this.inputs;
        // Progress is saved every ten seconds, but matters only when it answers a reminder.
        const answers = this.book
          .values()
          .some((notice) => notice.state !== 'closed' && isAnswered(notice, watchedAt));
        return [prefs, daily, answers, this.core.device.foreground];
      },
      () => void this.update(),
      { equals: compareStructural, fireImmediately: true },
    );
  }

  /** Settles when no plan is under way. */
  stop(): Promise<void> {
    this.stopWatching?.();
    this.stopWatching = undefined;
    return this.lane.run(async () => this.cancelTimer?.());
  }

  async announce(essays: readonly EssaySubmission[]): Promise<void> {
    await this.lane.run(async () => {
      if (!this.stopWatching) return;
      const now = this.core.ports.clock.now();
      await this.news.check(essays, (batch, text) =>
        this.book.enter(batch, { text, at: now, wantedAt: now, state: 'unsent' }),
      );
    });
    await this.update();
  }

  private get watchedAt(): number | null {
    const { device, ports, progress } = this.core;
    if (!progress.latest) return null;
    // Progress is stamped in the server's time.
    return Date.parse(progress.latest.updatedAt) - device.now() + ports.clock.now();
  }

  private async updateOnce(): Promise<void> {
    if (!this.stopWatching) return;
    const { book, inputs } = this;
    const { database, report } = this.core;
    const { notifier, calendar } = this.parts;
    const notices = replan(book.values(), inputs);
    runInAction(() => (this.plannedAt = inputs.now));
    this.wakeFor(notices, inputs.now);
    await database.commit((batch) => book.replaceAll(batch, notices));

    await Promise.all([notifier.readPermission(), calendar.readPermission().catch(report)]);
    await notifier.match(notices, inputs);
    // Marked only now: after a kill in between, the repeat replaces the first in the tray.
    await database.commit((batch) => {
      for (const notice of notices) {
        if (notice.state === 'unsent') book.enter(batch, { ...notice, state: 'open' });
      }
    });
  }

  private wakeFor(notices: Notice[], now: number): void {
    this.cancelTimer?.();
    const next = notices.find(({ at }) => at > now);
    if (!next) return;
    const waitMs = Math.min(next.at - now, DAY);
    this.cancelTimer = this.core.ports.clock.after(waitMs, () => void this.update());
  }
}
