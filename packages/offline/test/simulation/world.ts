import { createHash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { DAY, type ClassContent } from '@lectern/domain';
import { startTestServer, type TestServer, type TestStudent } from '@lectern/server/testing';
import { TestClock } from '../support';
import { Dice } from './dice';
import { Ledger } from './ledger';
import { PIECE_BYTES, Traveller } from './traveller';

const CLASSES = 3;
export const CLASS_SECONDS = 120;

/** One student with two phones, the real server, and a record of what really happened. */
export class World {
  readonly ledger = new Ledger();
  /** Every video ever published, by its SHA-256. */
  readonly sources = new Map<string, Buffer>();
  readonly phones: Traveller[];
  /** What happened at each step, for the report of a failure. */
  readonly story: string[] = [];
  classes: ClassContent[] = [];
  student!: TestStudent;
  /** Signs in on the same phones, and does nothing. */
  bystander!: TestStudent;
  /** Once a clock was changed behind the engine's back, nobody can know which change was last. */
  clocksJumped = false;
  private readonly videos: Buffer[] = [];

  private constructor(
    readonly dice: Dice,
    readonly clock: TestClock,
    readonly server: TestServer,
  ) {
    this.phones = ['a', 'b'].map(
      (name) => new Traveller(server.url, clock, dice.fork(name), () => this.step),
    );
  }

  static async open(seed: number): Promise<World> {
    const clock = new TestClock();
    const world = new World(
      new Dice(String(seed)),
      clock,
      await startTestServer({ now: clock.now }),
    );
    for (let place = 0; place < CLASSES; place += 1) world.recordVideo(place);
    await world.publish();
    world.student = await world.server.addStudent();
    world.bystander = await world.server.addStudent();
    for (const phone of world.phones) {
      phone.skewMs = world.dice.between(-3 * DAY, 3 * DAY);
      await phone.signIn(world.student);
    }
    return world;
  }

  get step(): number {
    return this.story.length;
  }

  recordVideo(place: number): void {
    const video = this.dice.bytes(this.dice.between(PIECE_BYTES / 2, 4 * PIECE_BYTES));
    this.videos[place] = video;
    this.sources.set(createHash('sha256').update(video).digest('hex'), video);
  }

  async publish(): Promise<void> {
    const { disciplines } = await this.server.addCourse({
      classes: this.videos.map((video) => ({ video, durationSec: CLASS_SECONDS, questions: 1 })),
    });
    const outlines = disciplines.flatMap(({ classes }) => classes);
    this.classes = await Promise.all(
      outlines.map(async ({ id }) => (await this.server.classContent(id))!),
    );
  }

  /** Waits until nothing more happens without time passing. */
  async settle(): Promise<void> {
    for (;;) {
      await setImmediate();
      const requests = this.phones.flatMap((phone) => phone.onTheWire);
      if (requests.length === 0) return;
      await Promise.allSettled(requests);
    }
  }

  async dispose(): Promise<void> {
    for (const phone of this.phones) phone.dispose();
    await this.settle();
    await this.server.dispose();
  }
}
