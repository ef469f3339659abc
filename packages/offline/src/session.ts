import { SECOND, type Credentials, type Student } from '@lectern/domain';
import { makeObservable, observableRef, runInAction } from 'mobx';
import { SignInStore } from './account/sign-in-store';
import { Api } from './api/client';
import type { Outcome } from './api/outcome';
import type { SignOutChoice } from './core';
import { Device } from './device';
import { Engine } from './engine';
import type { Ports } from './ports';
import { Lane } from './tasks';

/** How long signing out waits for a server that does not answer. */
const LAST_FLUSH_MS = 4 * SECOND;

export type SessionState =
  | { kind: 'starting' }
  /** `expired` is true when the server ended the sign-in; `email` is then the student's. */
  | { kind: 'signed-out'; expired: boolean; email: string }
  | { kind: 'signed-in'; engine: Engine }
  /** The student's database would not open. `start` tries again. */
  | { kind: 'failed'; error: unknown };

const SIGNED_OUT: SessionState = { kind: 'signed-out', expired: false, email: '' };

/** The root of the app's state: who is signed in, and their engine. Make one per process. */
export class Session {
  state: SessionState = { kind: 'starting' };
  readonly device: Device;
  private readonly signIns: SignInStore;
  private readonly openApi: Api;
  private readonly lane = new Lane();
  private readonly stopWatching: () => void;

  constructor(private readonly ports: Ports) {
    this.device = new Device(ports);
    this.signIns = new SignInStore(ports);
    this.openApi = new Api(ports, this.device);
    this.stopWatching = this.device.watchNetwork();
    makeObservable(this, { state: observableRef });
  }

  get engine(): Engine | null {
    return this.state.kind === 'signed-in' ? this.state.engine : null;
  }

  /** Opens the remembered student's engine, if any. It never waits for the network or rejects. */
  start(): Promise<void> {
    return this.lane.run(async () => {
      if (this.state.kind === 'signed-in' || this.state.kind === 'signed-out') return;
      const { student } = this.signIns;
      if (student) return this.open(student);
      this.show(SIGNED_OUT);
      // iOS keeps the keychain when the app is removed.
      await this.signIns.clear().catch(this.ports.reportError);
    });
  }

  signIn(credentials: Credentials): Promise<Outcome<Student>> {
    return this.lane.run(async () => {
      if (this.engine) return { kind: 'ok', value: this.engine.account.student };
      const outcome = await this.openApi.call('login', { body: credentials });
      if (outcome.kind !== 'ok') return outcome;
      const { student, token } = outcome.value;
      await this.signIns.save(student, token);
      await this.open(student);
      return { kind: 'ok', value: student };
    });
  }

  requestPasswordReset(email: string): Promise<Outcome<unknown>> {
    return this.openApi.call('forgotPassword', { body: { email } });
  }

  /** Tries briefly to send the queue, and answers how many writes would stay on this phone. */
  async flushBeforeSignOut(): Promise<number> {
    const { engine } = this;
    if (!engine) return 0;
    await this.briefly(
      engine.queue
        .retry()
        .catch(engine.report)
        .then(() => engine.sync.flush()),
    );
    return engine.queue.unsent.length;
  }

  /** Unsent writes and drafts stay in the student's own database until they sign in again. */
  signOut(choice: SignOutChoice): Promise<void> {
    return this.lane.run(async () => {
      const { engine } = this;
      if (!engine) return;
      engine.sync.stop();
      await this.briefly(engine.api.call('logout', {}));
      await this.leave(engine, choice, SIGNED_OUT);
    });
  }

  /** Call it at launch and whenever the app enters or leaves the foreground. */
  setForeground(foreground: boolean): void {
    this.device.setForeground(foreground);
    if (foreground) void this.device.readNetwork();
  }

  /** The whole of the background task: the same sync as the screens run. */
  async syncInBackground(): Promise<void> {
    await Promise.all([this.start(), this.device.readNetwork()]);
    await this.engine?.sync.runNow();
  }

  /** Ends all work without signing anyone out. */
  close(): Promise<void> {
    this.stopWatching();
    this.openApi.close();
    return this.lane.run(async () => {
      const { engine } = this;
      this.show({ kind: 'starting' });
      await engine?.close();
    });
  }

  private async open(student: Student): Promise<void> {
    let token: string | null = null;
    try {
      const engine: Engine = await Engine.open({
        ports: this.ports,
        device: this.device,
        student,
        bearer: {
          token: async () => (token ??= await this.signIns.tokenOf(student)),
          onRejected: () =>
            void this.lane.run(() => this.expire(engine)).catch(this.ports.reportError),
        },
      });
      this.show({ kind: 'signed-in', engine });
    } catch (error) {
      this.show({ kind: 'failed', error });
    }
  }

  /** A rejection of an earlier engine's token signs nobody out. */
  private async expire(engine: Engine): Promise<void> {
    if (engine !== this.engine) return;
    const { email } = engine.account.student;
    await this.leave(engine, { keepDownloads: true }, { kind: 'signed-out', expired: true, email });
  }

  private async leave(engine: Engine, choice: SignOutChoice, next: SessionState): Promise<void> {
    // Closing comes first: a kill midway leaves the student signed in, never their files behind.
    await engine.close(choice).catch(this.ports.reportError);
    await this.signIns.clear().catch(this.ports.reportError);
    this.show(next);
  }

  private briefly(work: Promise<unknown>): Promise<void> {
    return new Promise((resolve) => {
      const cancel = this.ports.clock.after(LAST_FLUSH_MS, resolve);
      void work.finally(() => {
        cancel();
        resolve();
      });
    });
  }

  private show(state: SessionState): void {
    runInAction(() => (this.state = state));
  }
}
