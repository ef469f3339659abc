import { setImmediate } from 'node:timers/promises';

interface Timer {
  at: number;
  task: () => void;
}

/** True time for a test's phones and server. It moves only when told to. */
export class TestClock {
  private readonly timers = new Set<Timer>();

  constructor(private ms = Date.parse('2027-03-01T09:00:00Z')) {}

  readonly now = (): number => this.ms;

  after(ms: number, task: () => void): () => void {
    const timer = { at: this.ms + ms, task };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  /** Moves on and fires the timers now due, once each, as a phone does when it wakes. */
  async advance(ms: number): Promise<void> {
    this.ms += ms;
    const due = [...this.timers].filter(({ at }) => at <= this.ms).sort((a, b) => a.at - b.at);
    for (const timer of due) if (this.timers.delete(timer)) timer.task();
    await setImmediate();
  }
}
