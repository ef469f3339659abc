import { isQuiet, type Notice, type PlanInputs } from '@lectern/domain/reminders';
import { compareStructural, makeObservable, observable, runInAction } from 'mobx';
import type { Core } from '../core';
import type { Permission, PushButton, PushMessage } from './ports';

const ASKED_KEY = 'notification-permission-asked';
/** iOS keeps 64 waiting notifications and silently drops the rest. */
const MOST_WAITING = 48;

/** Keeps the system's notifications equal to the plan, as far as the student permits. */
export class Notifier {
  /** Null until the platform has answered. */
  permission: Permission | null = null;
  /** Whether the system's prompt was ever shown. Android may stay `askable` after a refusal. */
  asked: boolean;

  constructor(
    private readonly core: Pick<Core, 'ports' | 'storageKey'>,
    private readonly buttonsFor: (notice: Notice) => PushButton[],
  ) {
    this.asked = core.ports.settings.get(ASKED_KEY) !== undefined;
    makeObservable(this, { permission: observable, asked: observable });
  }

  get denied(): boolean {
    return this.permission === 'denied' || (this.permission === 'askable' && this.asked);
  }

  async readPermission(): Promise<void> {
    const permission = await this.core.ports.push.permission();
    runInAction(() => (this.permission = permission));
  }

  async ask(): Promise<void> {
    const { push, settings } = this.core.ports;
    const permission = await push.register();
    settings.set(ASKED_KEY, 'yes');
    runInAction(() => {
      this.permission = permission;
      this.asked = true;
    });
  }

  /** Changes only what differs. The notices come soonest first. */
  async match(notices: Notice[], { now, prefs }: PlanInputs): Promise<void> {
    const { ports, storageKey: owner } = this.core;
    const open = notices.filter(({ state }) => state !== 'closed');
    const times = new Map(open.map(({ text, at }) => [text.id, at]));
    const { waiting, shown } = await ports.push.list();

    const stale = (message: PushMessage): boolean =>
      message.owner !== owner || times.get(message.text.id) !== message.at;
    // An alarm that the system has put off must not go off in quiet hours.
    const tooLate = ({ at }: PushMessage): boolean => at <= now && isQuiet(now, prefs);
    const unwanted = [...waiting, ...shown].filter(stale).concat(waiting.filter(tooLate));
    for (const { text } of unwanted) await ports.push.withdraw(text.id);
    if (this.permission !== 'granted') return;

    const gone = new Set(unwanted.map(({ text }) => text.id));
    const held = new Map([...waiting, ...shown].map((message) => [message.text.id, message]));
    const unsent = open.filter(({ state }) => state === 'unsent');
    for (const notice of [...unsent, ...open.filter(({ at }) => at > now).slice(0, MOST_WAITING)]) {
      const { text, at } = notice;
      const message = { text, at, owner, buttons: this.buttonsFor(notice) };
      const inPlace = !gone.has(text.id) && compareStructural(held.get(text.id), message);
      if (!inPlace) await ports.push.schedule(message);
    }
  }
}
