import { MINUTE, SECOND } from '@lectern/domain';
import { checkOutcome, checkPhone } from './checks';
import { mishaps } from './mishaps';
import { studies } from './study';
import type { Traveller } from './traveller';
import { World } from './world';

const STEPS = 70;

async function takeStep(world: World, phone: Traveller): Promise<void> {
  const { dice } = world;
  const tell = (what: string) => world.story.push(`${world.phones.indexOf(phone)}: ${what}`);
  const engine = phone.usable;

  if (!phone.life.alive) {
    tell('launch');
    await phone.launch();
  } else if (dice.chance(45)) {
    const mishap = dice.pick(mishaps);
    tell(mishap.name);
    await mishap(world, phone);
  } else if (!engine) {
    tell('sign in');
    phone.beginSignIn(dice.chance(75) ? world.student : world.bystander);
  } else if (engine.account.student.id !== world.student.id) {
    tell('bystander signs out');
    void phone.session.signOut({ keepDownloads: false });
  } else {
    const study = dice.pick(studies);
    const content = dice.pick(world.classes);
    tell(`${study.name} in ${content.title}`);
    await study({ world, phone, engine, content });
  }
}

/** Ends every fault, and does what the screens ask of a student: sign in, Retry, Resume. */
async function recover(world: World): Promise<void> {
  await world.server.start();
  for (const phone of world.phones) {
    phone.badLuck = 0;
    phone.life.callsLeft = Infinity;
    phone.databases.full = false;
    phone.downloadFakes.capacityBytes = Infinity;
    phone.link.setNetwork('wifi');
    phone.deliverDelayed();
    if (!phone.life.alive) await phone.launch();
    phone.session.setForeground(true);
  }
  await world.settle();
  await world.clock.advance(10 * MINUTE);
  await world.settle();

  for (const phone of world.phones) {
    // Only a request shows that a sign-in has ended.
    await phone.usable?.sync.runNow();
    await world.settle();
    if (phone.usable?.account.student.id !== world.student.id) {
      await phone.session.signOut({ keepDownloads: false });
      await phone.signIn(world.student);
    }
    await phone.engine.queue.retry();
    await phone.engine.downloads.resume(phone.engine.downloads.queuedIds);
    await phone.sync();
  }
  for (const phone of world.phones) {
    await phone.sync();
    await phone.engine.downloads.settled();
  }
}

/** Lives one seeded story, and rejects with it if a promise of the engine was broken. */
export async function simulate(seed: number): Promise<void> {
  const world = await World.open(seed);
  try {
    for (const phone of world.phones) phone.badLuck = world.dice.pick([5, 20, 40]);
    while (world.step < STEPS) {
      await takeStep(world, world.dice.pick(world.phones));
      // Now and then the next step comes while requests are still under way.
      if (world.dice.chance(75)) await world.settle();
      await world.clock.advance(3 * SECOND);
      for (const phone of world.phones) checkPhone(world, phone);
    }
    await recover(world);
    await checkOutcome(world);
  } catch (cause) {
    throw new Error(`Seed ${seed}: ${String(cause)}\n${world.story.join('\n')}`, { cause });
  } finally {
    await world.dispose();
  }
}
