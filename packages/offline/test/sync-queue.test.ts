import { DAY, MINUTE, SECOND } from '@lectern/domain';
import { describe, expect, test } from 'vitest';
import { REQUEST_IDLE_MS } from '../src/api/client';
import { openCampus, watch } from './support/campus';

const writesOf = (phone) => phone.link.requests.filter(({ method }) => method === 'PUT');
const attemptsOf = (phone) => phone.engine.queue.unsent.map(({ attempts }) => attempts);

async function letTimePass(clock, phone, ms) {
  await clock.advance(ms);
  await phone.engine.sync.flush();
}

async function useUpAttempts(clock, phone) {
  await phone.engine.sync.flush();
  for (let wait = 0; wait < 4; wait += 1) await letTimePass(clock, phone, 2 * MINUTE);
}

describe('the write queue', () => {
  test('sends in order, with one write for all unsent progress in a class', async () => {
    const { addPhone, classes, onServer } = await openCampus();
    const phone = await addPhone();
    phone.link.setNetwork('none');
    for (let at = 0; at < 300; at += 10) await watch(phone, classes[2], at, at + 10);
    await watch(phone, classes[0], 0, 10);
    await watch(phone, classes[2], 300, 310);
    await phone.sync();

    phone.link.requests.length = 0;
    phone.link.setNetwork('wifi');
    await phone.sync();
    expect(writesOf(phone).map(({ path }) => path)).toEqual([
      `/progress/${classes[2].id}`,
      `/progress/${classes[0].id}`,
    ]);
    expect((await onServer()).progress).toContainEqual(
      expect.objectContaining({ playedRanges: [[0, 310]] }),
    );
  });

  test('keeps what was watched while the same class was on its way', async () => {
    const { addPhone, classes, onServer } = await openCampus();
    const phone = await addPhone();
    phone.link.fault = async () => {
      phone.link.fault = () => 'none';
      await watch(phone, classes[0], 10, 20);
      return 'none';
    };
    await watch(phone, classes[0], 0, 10);
    await phone.sync();
    expect((await onServer()).progress[0].playedRanges).toEqual([[0, 20]]);
  });

  test('uses no attempts in a month offline, or while the server is down', async () => {
    const { addPhone, classes, clock, server, onServer } = await openCampus();
    const phone = await addPhone();
    phone.link.setNetwork('none');
    await watch(phone, classes[0], 0, 10);
    for (let day = 0; day < 31; day += 1) await letTimePass(clock, phone, DAY);
    await server.stop();
    phone.link.setNetwork('wifi');
    for (let probe = 0; probe < 6; probe += 1) await letTimePass(clock, phone, MINUTE);
    await phone.engine.sync.run();
    expect(attemptsOf(phone)).toEqual([0]);
    expect(phone.engine.device.offline).toBe(true);

    await server.start();
    await clock.advance(MINUTE);
    await expect.poll(() => phone.engine.queue.unsent).toEqual([]);
    expect((await onServer()).progress).toHaveLength(1);
  });

  test.each(['server-error', 'gateway-error', 'portal-page', 'proxy-login'])(
    'backs off on a %s, shows "not synced" after five attempts, and sends on Retry',
    async (fault) => {
      const { addPhone, classes, clock, onServer } = await openCampus();
      const phone = await addPhone();
      phone.link.fault = () => fault;
      await watch(phone, classes[0], 0, 10);
      await phone.engine.sync.flush();
      for (const [index, waitSec] of [3, 9, 27, 81].entries()) {
        await letTimePass(clock, phone, waitSec * SECOND - 1);
        expect(attemptsOf(phone)).toEqual([index + 1]);
        await letTimePass(clock, phone, 1);
      }

      phone.link.fault = () => 'none';
      await phone.launch();
      await phone.sync();
      expect(writesOf(phone)).toHaveLength(5);
      const { queue } = phone.engine;
      expect(queue.notSynced.map((write) => queue.describe(write))).toEqual([
        'Your progress in Class 1.1',
      ]);

      await queue.retry();
      await phone.engine.sync.flush();
      expect(queue.unsent).toEqual([]);
      expect((await onServer()).progress).toHaveLength(1);
    },
  );

  test('counts a request that is never answered as an attempt', async () => {
    const { addPhone, classes, clock } = await openCampus();
    const phone = await addPhone();
    phone.link.fault = () => 'hangs';
    await watch(phone, classes[0], 0, 10);
    await expect.poll(() => writesOf(phone)).toHaveLength(1);
    await letTimePass(clock, phone, REQUEST_IDLE_MS);
    expect(attemptsOf(phone)).toEqual([1]);
  });

  test('a write that is not synced holds back only later writes to its own record', async () => {
    const { addPhone, classes, clock, onServer } = await openCampus();
    const phone = await addPhone();
    const item = { kind: 'class', refId: classes[0].id };
    phone.link.fault = ({ path }) => (path.includes(classes[0].id) ? 'gateway-error' : 'none');
    await phone.engine.review.addClass(classes[0].id, 0);
    await phone.engine.review.remove(item);
    await watch(phone, classes[1], 0, 10);
    await phone.engine.sync.flush();
    expect((await onServer()).progress).toEqual([]);

    await useUpAttempts(clock, phone);
    expect(attemptsOf(phone)).toEqual([5, 0]);
    expect((await onServer()).progress).toHaveLength(1);
  });

  test('rolls a refused write back, shows it across launches, and does not send it again', async () => {
    const { addPhone, classes, server, student } = await openCampus();
    const phone = await addPhone();
    await watch(phone, classes[0], 0, 10);
    await phone.sync();
    await server.unenrol(student.email);
    await watch(phone, classes[0], 10, 50);
    await phone.sync();
    await phone.launch();
    await phone.sync();

    const { progress, queue, account } = phone.engine;
    expect(account.enrolled).toBe(false);
    expect(progress.of(classes[0].id).positionSec).toBe(10);
    expect(writesOf(phone)).toHaveLength(2);
    expect(queue.refusals).toMatchObject([
      { subject: 'Your progress in Class 1.1', message: expect.stringMatching(/enrol/i) },
    ]);
    await queue.dismiss(queue.refusals[0]);
    expect(queue.refusals).toEqual([]);
  });

  test('shows nothing of a write that a full disk refused', async () => {
    const { addPhone, classes } = await openCampus();
    const phone = await addPhone();
    phone.databases.full = true;
    await expect(watch(phone, classes[0], 0, 10)).rejects.toThrow(/full/);
    expect(phone.engine.progress.of(classes[0].id)).toBeUndefined();
    expect(phone.engine.queue.unsent).toEqual([]);
  });

  test('runs on returning to the foreground', async () => {
    const { addPhone, classes } = await openCampus();
    const phone = await addPhone();
    phone.link.fault = () => 'dropped';
    await watch(phone, classes[0], 0, 10);
    await phone.engine.sync.flush();
    phone.session.setForeground(false);
    phone.link.fault = () => 'none';
    phone.session.setForeground(true);
    await expect.poll(() => phone.engine.queue.unsent).toEqual([]);
  });

  test('runs in the background task of an app that was killed', async () => {
    const { addPhone, classes, onServer } = await openCampus();
    const phone = await addPhone();
    phone.link.setNetwork('none');
    await watch(phone, classes[0], 0, 10);
    phone.kill();
    phone.link.setNetwork('cellular');
    await phone.launch({ foreground: false });
    await phone.session.syncInBackground();
    expect((await onServer()).progress).toHaveLength(1);
  });
});
