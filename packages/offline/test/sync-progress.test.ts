import { DAY, HOUR } from '@lectern/domain';
import { describe, expect, test } from 'vitest';
import { openCampus, watch } from './support/campus';

describe('progress across kills and devices', () => {
  test('watching offline to 7:00 over a stored 2:00 survives a kill and reaches the server', async () => {
    const { addPhone, classes, onServer } = await openCampus();
    const phone = await addPhone();
    await watch(phone, classes[0], 0, 120);
    await phone.sync();

    phone.link.setNetwork('none');
    await watch(phone, classes[0], 120, 420);
    await phone.launch();
    expect(phone.engine.progress.of(classes[0].id).positionSec).toBe(420);

    phone.link.setNetwork('wifi');
    await expect.poll(() => phone.engine.queue.unsent).toEqual([]);
    const expected = { positionSec: 420, maxWatchedSec: 420 };
    expect(phone.engine.progress.of(classes[0].id)).toMatchObject(expected);
    expect((await onServer()).progress).toMatchObject([expected]);
  });

  test.each([
    ['right', 0, 0],
    ['days apart', 9 * DAY, -9 * DAY],
  ])(
    'the position watched last wins, not the last to arrive, with clocks %s',
    async (_, skewA, skewB) => {
      const { addPhone, classes, clock } = await openCampus();
      const [a, b] = [await addPhone(), await addPhone()];
      [a.skewMs, b.skewMs] = [skewA, skewB];
      await Promise.all([a.sync(), b.sync()]);

      a.link.setNetwork('none');
      await a.launch();
      await watch(a, classes[0], 0, 480);
      await clock.advance(DAY);
      await watch(b, classes[0], 0, 180);
      await b.sync();
      await clock.advance(DAY);
      a.link.setNetwork('wifi');
      await a.sync();
      await b.sync();

      for (const phone of [a, b]) {
        expect(phone.engine.progress.of(classes[0].id)).toMatchObject({
          positionSec: 180,
          maxWatchedSec: 480,
        });
      }
    },
  );

  test('a new device continues the class paused on another', async () => {
    const { addPhone, classes } = await openCampus();
    const a = await addPhone();
    await watch(a, classes[1], 0, 252);
    await a.sync();

    const b = await addPhone();
    expect(b.engine.progress.nextStep).toEqual({
      kind: 'continue',
      target: classes[1],
      positionSec: 252,
    });
  });

  test("a clock set back offline does not undo the phone's newer position", async () => {
    const { addPhone, classes, onServer } = await openCampus();
    const phone = await addPhone();
    phone.link.setNetwork('none');
    await watch(phone, classes[0], 0, 300);
    phone.skewMs = -5 * HOUR;
    await watch(phone, classes[0], 0, 40);
    phone.link.setNetwork('wifi');
    await phone.sync();
    expect((await onServer()).progress[0].positionSec).toBe(40);
  });

  test('an answer read hours late, by an app that was suspended, leaves the clock right', async () => {
    const { addPhone, clock } = await openCampus();
    const phone = await addPhone();
    const askedAt = phone.now();
    const serverMs = clock.now();
    await clock.advance(8 * HOUR);
    phone.engine.device.noteServerTime(serverMs, askedAt);
    expect(phone.engine.device.now()).toBe(clock.now());
  });

  test('an unchanged course opens with two requests', async () => {
    const { addPhone } = await openCampus();
    const phone = await addPhone();
    phone.link.requests.length = 0;
    await phone.sync();
    expect(phone.link.requests.map(({ path }) => path.split('/')[1])).toEqual(['sync', 'courses']);
  });
});

describe('what Home offers', () => {
  test('the first class, then the one left, then the next unfinished, then nothing', async () => {
    const { addPhone, classes, clock } = await openCampus();
    const phone = await addPhone();
    const { progress } = phone.engine;
    const step = async (target, from, to) => {
      await clock.advance(HOUR);
      await watch(phone, target, from, to);
      return progress.nextStep;
    };
    expect(progress.nextStep).toEqual({ kind: 'start', target: classes[0] });

    expect(await step(classes[1], 0, 545)).toMatchObject({ target: classes[1], positionSec: 545 });
    expect(progress.overall).toEqual({ completed: 1, total: 3, percent: 33 });
    expect(await step(classes[0], 0, 600)).toMatchObject({ target: classes[2], positionSec: 0 });
    expect(await step(classes[2], 590, 600)).toMatchObject({ target: classes[2], positionSec: 0 });
    expect(await step(classes[2], 0, 600)).toEqual({ kind: 'finished' });
  });

  test('a withdrawn class counts for nothing, and counts again when it returns', async () => {
    const { addPhone, classes, server } = await openCampus();
    const phone = await addPhone();
    await watch(phone, classes[2], 0, 600);
    await server.addCourse({ classes: 2 });
    await phone.sync();
    expect(phone.engine.progress.overall).toEqual({ completed: 0, total: 2, percent: 0 });
    expect(phone.engine.progress.nextStep.kind).toBe('start');

    await server.addCourse({ classes: 3 });
    await phone.sync();
    expect(phone.engine.progress.overall.completed).toBe(1);
  });
});
