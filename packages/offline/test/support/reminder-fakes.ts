import type {
  CalendarEvent,
  Permission,
  PushAction,
  PushMessage,
  PushReceiver,
  ReminderPorts,
} from '../../src/reminders';
import type { Life } from './life';
import type { PhoneHardware } from './phone-hardware';

/** A permission as the system keeps it, and what the student answers to its prompt. */
class FakePermission {
  state: Permission = 'granted';
  answer: Permission = 'granted';
  prompts = 0;

  request(): Permission {
    if (this.state !== 'askable') return this.state;
    this.prompts += 1;
    return (this.state = this.answer);
  }
}

/**
 * Stands in for the phone's notifications and calendar, which outlive the app. It records what
 * is scheduled, shows each message when the clock reaches it, and emits taps.
 */
export class ReminderFakes {
  readonly pushPermission = new FakePermission();
  readonly calendarPermission = new FakePermission();
  /** Every message that has been shown, oldest first. */
  readonly delivered: PushMessage[] = [];
  readonly events: CalendarEvent[] = [];
  /** How often a message was scheduled or withdrawn. */
  changes = 0;
  lateByMs = 0;
  /** Makes scheduling and adding an event throw. */
  broken = false;
  private readonly pending = new Map<string, PushMessage>();
  private readonly tray = new Map<string, PushMessage>();
  private listening?: { receiver: PushReceiver; life: Life };
  private launchTap?: [PushMessage, PushAction];

  constructor(private readonly hardware: PhoneHardware) {}

  /** Soonest first. */
  get waiting(): PushMessage[] {
    this.deliverDue();
    return [...this.pending.values()].sort((a, b) => a.at - b.at);
  }

  get shown(): PushMessage[] {
    this.deliverDue();
    return [...this.tray.values()];
  }

  /** Makes a notification arrive now, scheduled or not. */
  emit(message: PushMessage): void {
    if (this.pushPermission.state !== 'granted') return;
    if (this.receiver && !this.receiver.mayShow(message)) return;
    this.show(message);
  }

  /** Taps a notification or one of its buttons. A closed app hears of it when it launches. */
  async tap(message: PushMessage, action: PushAction = 'open'): Promise<void> {
    if (this.receiver) await this.receiver.respond(message, action);
    else this.launchTap = [message, action];
  }

  ports(life: Life): ReminderPorts {
    const change = (work: () => void) =>
      life.guard(() => {
        this.deliverDue();
        this.changes += 1;
        work();
      });
    return {
      push: {
        lateByMs: this.lateByMs,
        permission: () => life.guard(() => this.pushPermission.state),
        register: () => life.guard(() => this.pushPermission.request()),
        onReceive: (receiver) => this.listen(receiver, life),
        schedule: (message) =>
          change(() => {
            if (this.broken) throw new Error('Failed to schedule the notification.');
            this.pending.set(message.text.id, message);
          }),
        list: () => life.guard(() => ({ waiting: this.waiting, shown: this.shown })),
        withdraw: (id) =>
          change(() => [this.pending, this.tray].forEach((held) => held.delete(id))),
        withdrawAll: () => change(() => [this.pending, this.tray].forEach((held) => held.clear())),
      },
      calendar: {
        permission: () => life.guard(() => this.calendarPermission.state),
        requestPermission: () => life.guard(() => this.calendarPermission.request()),
        add: (event) =>
          life.guard(() => {
            if (this.broken) throw new Error('Could not find the default calendar.');
            this.events.push(event);
            return 'added' as const;
          }),
      },
    };
  }

  private get receiver(): PushReceiver | undefined {
    return this.listening?.life.alive ? this.listening.receiver : undefined;
  }

  private listen(receiver: PushReceiver, life: Life): () => void {
    const { launchTap } = this;
    this.listening = { receiver, life };
    this.launchTap = undefined;
    if (launchTap) void receiver.respond(...launchTap);
    return () => {
      if (this.listening?.receiver === receiver) this.listening = undefined;
    };
  }

  private deliverDue(): void {
    const due = [...this.pending.values()].filter(({ at }) => at <= this.hardware.now());
    for (const message of due.sort((a, b) => a.at - b.at)) {
      this.pending.delete(message.text.id);
      if (this.pushPermission.state === 'granted') this.show(message);
    }
  }

  private show(message: PushMessage): void {
    this.tray.set(message.text.id, message);
    this.delivered.push(message);
  }
}
