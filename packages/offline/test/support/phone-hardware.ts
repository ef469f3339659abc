import type { TestClock } from './test-clock';
import { TestDatabases } from './test-databases';
import { TestLink } from './test-link';

/** What a test phone keeps from one run of the app to the next. */
export class PhoneHardware {
  readonly link: TestLink;
  readonly databases = new TestDatabases();
  readonly settings = new Map<string, string>();
  readonly keychain = { secret: null as string | null, locked: false };
  /** How far the phone's own clock is from true time. */
  skewMs = 0;

  constructor(readonly clock: TestClock) {
    this.link = new TestLink(clock);
  }

  /** The time that the phone itself shows. */
  now(): number {
    return this.clock.now() + this.skewMs;
  }
}
