import { stableId } from '@lectern/domain';
import { studySessionAfter, type NoticeText } from '@lectern/domain/reminders';
import { action, makeObservable, observable, runInAction, when } from 'mobx';
import type { Core } from '../core';
import { Lane } from '../tasks';
import { DoneList } from './done-list';
import type { Permission } from './ports';

const EXPLAINED_KEY = 'calendar-denial-explained';

export type CalendarOutcome =
  | { kind: 'added' | 'offered' | 'already-added'; start: number }
  | { kind: 'calendar-denied' };

/** "Add to calendar", and whether it may be offered. */
export class StudyCalendar {
  private permission: Permission = 'askable';
  private explained: boolean;
  // With write-only access the calendar cannot be searched for an earlier event.
  private readonly added: DoneList;
  private readonly lane = new Lane();

  constructor(private readonly core: Pick<Core, 'database' | 'device' | 'ports'>) {
    this.added = new DoneList(core, 'calendar-events');
    this.explained = core.ports.settings.get(EXPLAINED_KEY) !== undefined;
    makeObservable<this, 'permission' | 'explained'>(this, {
      permission: observable,
      explained: observable,
      markExplained: action,
    });
  }

  get offered(): boolean {
    return this.permission !== 'denied';
  }

  /** True from a denial until the student has been told, once, why the action is gone. */
  get needsExplaining(): boolean {
    return !this.offered && !this.explained;
  }

  markExplained(): void {
    this.explained = true;
    this.core.ports.settings.set(EXPLAINED_KEY, 'yes');
  }

  async readPermission(): Promise<void> {
    this.note(await this.core.ports.calendar.permission());
  }

  add({ classId, className }: NoticeText, reminderTime: string): Promise<CalendarOutcome> {
    const { calendar, clock } = this.core.ports;
    return this.lane.run(async () => {
      await this.readPermission();
      if (this.permission === 'askable') {
        // Android answers "denied" without asking while the app is still coming to the front.
        await when(() => this.core.device.foreground);
        this.note(await calendar.requestPermission());
      }
      if (this.permission !== 'granted') return { kind: 'calendar-denied' };

      const session = studySessionAfter(clock.now(), reminderTime);
      const id = stableId('study-session', classId, String(session.start));
      if (await this.added.has(id)) return { kind: 'already-added', start: session.start };
      const kind = await calendar.add({ ...session, id, title: className });
      if (kind === 'added') await this.added.add(id);
      return { kind, start: session.start };
    });
  }

  private note(permission: Permission): void {
    runInAction(() => (this.permission = permission));
  }
}
