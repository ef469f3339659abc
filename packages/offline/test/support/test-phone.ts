import { randomUUID } from 'node:crypto';
import type { Credentials } from '@lectern/domain';
import { Session, type Engine, type Ports } from '../../src';
import { DownloadFakes } from './download-fakes';
import { EssayFakes } from './essay-fakes';
import { Life } from './life';
import { PhoneHardware } from './phone-hardware';
import { ReminderFakes } from './reminder-fakes';
import { TestClock } from './test-clock';

/** A phone that runs the real engine against a real server. */
export class TestPhone extends PhoneHardware {
  readonly downloadFakes = new DownloadFakes(this);
  readonly essayFakes = new EssayFakes(this);
  readonly reminderFakes = new ReminderFakes(this);
  /** What the engine has reported through `reportError`. */
  readonly errors: unknown[] = [];
  randomId: () => string = randomUUID;
  life = new Life();
  private running: Session | null = null;

  constructor(
    readonly serverUrl: string,
    clock = new TestClock(),
  ) {
    super(clock);
  }

  get session(): Session {
    if (!this.running) throw new Error('The app is not running.');
    return this.running;
  }

  get engine(): Engine {
    const { state } = this.session;
    if (state.kind === 'failed') throw state.error;
    if (state.kind !== 'signed-in') throw new Error(`The app is ${state.kind}.`);
    return state.engine;
  }

  /** Starts the app, killing it first if it runs. It does not wait for a sync. */
  async launch({ foreground = true } = {}): Promise<void> {
    this.kill();
    this.life = new Life();
    this.running = new Session(this.portsFor(this.life));
    this.running.setForeground(foreground);
    await this.running.start();
  }

  /** Signs in and waits for the first sync. */
  async signIn({ email, password }: Credentials): Promise<Engine> {
    if (!this.running) await this.launch();
    const outcome = await this.session.signIn({ email, password });
    if (outcome.kind !== 'ok') throw new Error(outcome.message);
    await this.sync();
    return this.engine;
  }

  sync(): Promise<void> {
    return this.engine.sync.runNow();
  }

  /** Ends the process with no chance to save anything. */
  kill(): void {
    this.life.end();
    this.running = null;
  }

  dispose(): void {
    this.kill();
    this.databases.dispose();
  }

  private portsFor(life: Life): Ports {
    const { keychain, settings } = this;
    return {
      serverUrl: this.serverUrl,
      openDatabase: (fileName) => life.guard(() => this.databases.open(fileName, life)),
      secrets: {
        read: () =>
          life.guard(() => {
            if (keychain.locked) throw new Error('User interaction is not allowed.');
            return keychain.secret;
          }),
        write: (secret) => life.guard(() => void (keychain.secret = secret)),
        clear: () => life.guard(() => void (keychain.secret = null)),
      },
      settings: {
        get: (key) => settings.get(key),
        set: (key, value) => life.alive && settings.set(key, value),
        remove: (key) => life.alive && settings.delete(key),
      },
      network: this.link.monitor(life),
      transport: this.link.transport(life),
      clock: {
        now: () => this.now(),
        after: (ms, task) => this.clock.after(ms, () => life.alive && task()),
      },
      randomId: () => this.randomId(),
      reportError: (error) => life.alive && this.errors.push(error),
      ...this.downloadFakes.ports(life),
      ...this.essayFakes.ports(life),
      ...this.reminderFakes.ports(life),
    };
  }
}
