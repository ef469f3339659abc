import { Answers } from './answers';
import { Catalogue } from './catalogue';
import { Core, storageKeyOf, type CoreOptions, type Feature, type SignOutChoice } from './core';
import { Downloads } from './downloads';
import { Essays } from './essays';
import { Playback } from './playback';
import { Reminders } from './reminders';
import { ReviewList } from './review';
import { Database } from './storage/database';

/** Everything of one student on one server. Screens read only from it. */
export class Engine extends Core {
  readonly downloads = new Downloads(this);
  readonly playback = new Playback(this, this.downloads);
  readonly catalogue = new Catalogue(this);
  readonly answers = new Answers(this);
  readonly review = new ReviewList(this, this.answers, this.downloads);
  readonly essays = new Essays(this);
  readonly reminders = new Reminders(this, this.essays);

  private readonly features: Feature[] = [
    this.playback,
    this.downloads,
    this.catalogue,
    this.review,
    this.essays,
    this.reminders,
  ];

  /** Opens from the phone's own storage, without waiting for the network. */
  static async open(options: CoreOptions): Promise<Engine> {
    const sql = await options.ports.openDatabase(`${storageKeyOf(options)}.db`);
    const engine = new Engine(options, await Database.open(sql));
    try {
      await Promise.all([engine.account.load(), engine.course.load(), engine.queue.load()]);
      await Promise.all(engine.features.map(async (feature) => feature.load?.()));
    } catch (error) {
      await engine.database.close();
      throw error;
    }
    engine.sync.onSynced = () => engine.forEachFeature((feature) => feature.afterSync?.());
    for (const feature of engine.features) feature.start?.();
    engine.sync.start();
    return engine;
  }

  /** Stops all work and closes the database. With a choice, the student is also signed out. */
  async close(signOut?: SignOutChoice): Promise<void> {
    this.sync.stop();
    this.api.close();
    await this.forEachFeature((feature) => feature.stop?.());
    if (signOut) await this.forEachFeature((feature) => feature.signOut?.(signOut));
    await this.database.close();
  }

  /** One feature's fault never holds up another. */
  private async forEachFeature(
    step: (feature: Feature) => Promise<void> | undefined,
  ): Promise<void> {
    await Promise.all(
      this.features.map(async (feature) => step(feature)).map((done) => done.catch(this.report)),
    );
  }
}
