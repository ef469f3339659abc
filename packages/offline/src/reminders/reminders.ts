import { defaultPrefs, type NotificationPrefs, type PrefsWrite } from '@lectern/domain';
import { isQuiet, snoozed, type Notice, type NoticeText } from '@lectern/domain/reminders';
import { action, makeObservable, observableRef } from 'mobx';
import type { Core, Feature } from '../core';
import type { Essays } from '../essays';
import type { Batch } from '../storage/database';
import type { RecordSet } from '../sync/record-set';
import { DoneList } from './done-list';
import { Notifier } from './notifier';
import { Planner } from './planner';
import type { PushAction, PushButton, PushMessage } from './ports';
import { prefsRecords } from './prefs-records';
import { StudyCalendar, type CalendarOutcome } from './study-calendar';

export type ActionOutcome =
  | { kind: 'open'; text: NoticeText }
  | { kind: 'snoozed'; until: number }
  | { kind: 'failed'; action: PushAction }
  | CalendarOutcome;

/** Notification preferences, the reminders that follow from them, and acting on one. */
export class Reminders implements Feature {
  /** What came of the last action. It waits here, since a tap may come before any screen. */
  outcome: ActionOutcome | null = null;
  readonly notifier: Notifier;
  readonly calendar: StudyCalendar;
  private readonly planner: Planner;
  private readonly records: RecordSet<NotificationPrefs, PrefsWrite>;
  private readonly taps: DoneList;
  private stopReceiving?: () => void;

  constructor(
    private readonly core: Core,
    private readonly essays: Essays,
  ) {
    this.records = core.queue.register(prefsRecords(core.account.student.id, core.api));
    this.notifier = new Notifier(core, ({ text }) => this.buttonsFor(text));
    this.calendar = new StudyCalendar(core);
    this.planner = new Planner(core, this);
    this.taps = new DoneList(core, 'notification-taps');
    makeObservable(this, { outcome: observableRef, setOutcome: action });
  }

  get prefs(): NotificationPrefs {
    const { id } = this.core.account.student;
    return this.records.get(id) ?? defaultPrefs(id);
  }

  /** Study reminders whose time has come, neither acted on nor answered. Oldest first. */
  get due(): Notice[] {
    return this.planner.due;
  }

  buttonsFor({ kind }: NoticeText): PushButton[] {
    return kind !== 'feedback' && this.calendar.offered ? ['later', 'calendar'] : ['later'];
  }

  /** Stores the change and queues it for the server. Rejects if it could not be stored. */
  async savePrefs(change: PrefsWrite): Promise<void> {
    const { account, database } = this.core;
    await database.commit((batch) => this.records.write(batch, account.student.id, change));
    await this.planner.update();
  }

  /** Shows the system's prompt, if it still would. It never rejects. */
  async askPermission(): Promise<void> {
    await this.notifier.ask().catch(this.core.report);
    await this.planner.update();
  }

  /** Asks unprompted, but only once on this phone, and only for something that is switched on. */
  async offerNotifications(): Promise<void> {
    const { permission, asked } = this.notifier;
    const { studyReminders, newContent, feedback } = this.prefs;
    const wanted = studyReminders || newContent || feedback;
    if (wanted && permission === 'askable' && !asked) await this.askPermission();
  }

  /** Acts on a due reminder from inside the app. The result arrives in `outcome`. */
  act(text: NoticeText, action: PushAction): Promise<void> {
    return this.carryOut(text, action, async (effect) => {
      await this.core.database.commit(effect);
      return true;
    });
  }

  setOutcome(outcome: ActionOutcome | null): void {
    this.outcome = outcome;
  }

  load(): Promise<void> {
    return this.planner.book.load();
  }

  start(): void {
    const { clock, push } = this.core.ports;
    this.stopReceiving = push.onReceive({
      // iOS may deliver a moment early, when quiet hours have not quite ended.
      mayShow: ({ owner, at }) =>
        owner === this.core.storageKey && !isQuiet(Math.max(at, clock.now()), this.prefs),
      respond: (message, action) => this.respond(message, action),
    });
    this.planner.start();
  }

  afterSync(): Promise<void> {
    return this.planner.announce(this.essays.all);
  }

  stop(): Promise<void> {
    this.stopReceiving?.();
    return this.planner.stop();
  }

  async signOut(): Promise<void> {
    const { database, ports } = this.core;
    await Promise.all([
      ports.push.withdrawAll(),
      database.commit((batch) => this.planner.book.clear(batch)),
    ]);
  }

  private async respond({ text, at, owner }: PushMessage, action: PushAction): Promise<void> {
    const { ports, report, storageKey } = this.core;
    if (owner !== storageKey) return;
    const tap = `${text.id}/${at}/${action}`;
    await this.carryOut(text, action, async (effect) => {
      if (await this.taps.has(tap)) return false;
      await this.taps.add(tap, effect);
      // Android leaves a notification showing after a tap on one of its buttons.
      await ports.push.withdraw(text.id).catch(report);
      return true;
    });
  }

  /** `store` commits the action's effect, or answers false if that was done before. */
  private async carryOut(
    text: NoticeText,
    action: PushAction,
    store: (effect: (batch: Batch) => void) => Promise<boolean>,
  ): Promise<void> {
    const { lane, update } = this.planner;
    try {
      const fresh = await lane.run(() => store((batch) => this.apply(batch, text, action)));
      if (fresh && action === 'calendar') await this.addToCalendar(text);
    } catch (error) {
      this.core.report(error);
      // A full disk is no reason to keep the student from the class.
      this.setOutcome(action === 'open' ? { kind: 'open', text } : { kind: 'failed', action });
    }
    await update();
  }

  private apply(batch: Batch, text: NoticeText, action: PushAction): void {
    // A reminder stays due until its event exists.
    if (action === 'calendar') return;
    const { book, inputs } = this.planner;
    book.close(batch, text, inputs.now);
    if (action === 'open') return batch.afterCommit(() => this.setOutcome({ kind: 'open', text }));
    const again = snoozed(text, inputs);
    book.enter(batch, again);
    batch.afterCommit(() => this.setOutcome({ kind: 'snoozed', until: again.at }));
  }

  private async addToCalendar(text: NoticeText): Promise<void> {
    const { database, ports } = this.core;
    const { book, lane } = this.planner;
    const outcome = await this.calendar.add(text, this.prefs.reminderTime);
    this.setOutcome(outcome);
    if (outcome.kind === 'calendar-denied') return;
    await lane.run(() => database.commit((batch) => book.close(batch, text, ports.clock.now())));
  }
}
