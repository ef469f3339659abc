import { once } from 'node:events';
import type { Credentials } from '@lectern/domain';
import type { Engine } from '../../src';
import { TestPhone, type Fault, type TestClock } from '../support';
import type { TransferFault } from '../support/download-fakes';
import type { Dice } from './dice';
import { LastWord, type Verdict } from './ledger';

export const PIECE_BYTES = 1_024;

const REQUEST_FAULTS: Fault[] = [
  'dropped',
  'reply-lost',
  'reply-lost',
  'hangs',
  'server-error',
  'gateway-error',
  'portal-page',
  'proxy-login',
];

/** A phone with bad luck. */
export class Traveller extends TestPhone {
  /** The share of requests that go wrong, in percent. */
  badLuck = 0;
  /** Whether the student wants each class on this phone. */
  readonly wanted = new LastWord<boolean>();
  /** The step at which each id was made, which tells what the student did to make it. */
  readonly stepOfId = new Map<string, number>();
  private readonly delayed: (() => void)[] = [];

  constructor(serverUrl: string, clock: TestClock, dice: Dice, step: () => number) {
    super(serverUrl, clock);
    const [ids, requests, transfers] = [
      dice.fork('ids'),
      dice.fork('requests'),
      dice.fork('transfers'),
    ];
    this.randomId = () => {
      const id = ids.uuid();
      this.stepOfId.set(id, step());
      return id;
    };
    this.link.fault = () => this.requestFault(requests);
    this.downloadFakes.fault = () => this.transferFault(transfers);
    this.downloadFakes.largestPieceBytes = PIECE_BYTES;
    this.downloadFakes.keepsPartialBodies = dice.chance(50);
  }

  get onTheWire(): Promise<unknown>[] {
    return [...this.link.onTheWire, ...this.downloadFakes.onTheWire];
  }

  /** The engine of a running app in which someone is signed in. */
  get usable(): Engine | null {
    return this.life.alive ? this.session.engine : null;
  }

  /** Lets delayed requests arrive, those of a process since killed included. */
  deliverDelayed(): void {
    for (const deliver of this.delayed.splice(0)) deliver();
  }

  /** Says whether a local change was stored. Only a full disk may refuse one. */
  async verdictOn(change: Promise<unknown>): Promise<Verdict> {
    const killed = this.life.alive ? once(this.life.signal, 'abort') : Promise.resolve();
    return Promise.race([
      killed.then((): Verdict => 'unsure'),
      change.then(
        (): Verdict => 'accepted',
        (error: unknown): Verdict => {
          if (!/disk is full|signed out/.test(String(error))) throw error;
          return 'rejected';
        },
      ),
    ]);
  }

  /** Does not wait, since the request may hang until time passes. */
  beginSignIn({ email, password }: Credentials): void {
    void this.session.signIn({ email, password });
  }

  private async requestFault(dice: Dice): Promise<Fault> {
    if (!dice.chance(this.badLuck)) return 'none';
    if (dice.chance(80)) return dice.pick(REQUEST_FAULTS);
    await new Promise<void>((deliver) => this.delayed.push(deliver));
    return 'none';
  }

  private transferFault(dice: Dice): TransferFault {
    if (!dice.chance(this.badLuck)) return { kind: 'none' };
    const afterBytes = dice.between(0, PIECE_BYTES);
    return dice.pick<TransferFault>([
      { kind: 'cut', afterBytes },
      { kind: 'short', afterBytes },
      { kind: 'stall', afterBytes },
      { kind: 'corrupt', atByte: afterBytes },
      { kind: 'portal-page' },
      { kind: 'ignore-range' },
      { kind: 'ignore-range', cutAfterBytes: afterBytes * 2 },
    ]);
  }
}
