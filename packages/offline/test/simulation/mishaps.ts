import { DAY, HOUR, MINUTE, SECOND } from '@lectern/domain';
import { PIECE_BYTES, type Traveller } from './traveller';
import type { World } from './world';

type Mishap = (world: World, phone: Traveller) => unknown;

const timePasses: Mishap = async ({ dice, clock }) => {
  await clock.advance(dice.pick([20 * SECOND, 2 * MINUTE, 2 * MINUTE, 7 * HOUR, 2 * DAY]));
};

const networkChanges: Mishap = ({ dice }, phone) =>
  phone.link.setNetwork(dice.pick(['wifi', 'wifi', 'wifi', 'none', 'none', 'cellular', 'unknown']));

const luckChanges: Mishap = ({ dice }, phone) => (phone.badLuck = dice.pick([0, 20, 50, 100]));

const delayedRequestsArrive: Mishap = (_, phone) => phone.deliverDelayed();

/** The kill comes between any two calls to storage or the network, now or some steps on. */
const phoneIsKilled: Mishap = ({ dice }, phone) => (phone.life.callsLeft = dice.between(1, 25));

const appIsLeftOrReopened: Mishap = (_, { session }) =>
  session.setForeground(!session.device.foreground);

const serverIsKilled: Mishap = async ({ dice, server }) => {
  await server.stop();
  if (dice.chance(60)) await server.start();
};

const serverReturns: Mishap = ({ server }) => server.start();

const diskFillsOrClears: Mishap = ({ dice }, { databases, downloadFakes }) => {
  const fills = downloadFakes.capacityBytes === Infinity;
  downloadFakes.capacityBytes = fills
    ? downloadFakes.usedBytes + dice.between(0, 2 * PIECE_BYTES)
    : Infinity;
  databases.full = fills && dice.chance(50);
};

const clockIsChanged: Mishap = (world, phone) => {
  if (world.dice.chance(70)) return;
  world.clocksJumped = true;
  phone.skewMs = world.dice.between(-400 * DAY, 400 * DAY);
};

const videoIsReplaced: Mishap = async (world) => {
  world.recordVideo(world.dice.between(0, world.classes.length - 1));
  await world.publish();
};

const signInEnds: Mishap = async ({ dice, server, student }, phone) => {
  if (dice.chance(40)) await server.revokeTokens(student.email);
  else void phone.session.signOut({ keepDownloads: true });
};

/** What happens around the student. Repeats make a thing more likely. */
export const mishaps = [
  timePasses,
  timePasses,
  timePasses,
  networkChanges,
  networkChanges,
  luckChanges,
  luckChanges,
  delayedRequestsArrive,
  phoneIsKilled,
  phoneIsKilled,
  appIsLeftOrReopened,
  serverIsKilled,
  serverReturns,
  diskFillsOrClears,
  clockIsChanged,
  videoIsReplaced,
  signInEnds,
];
