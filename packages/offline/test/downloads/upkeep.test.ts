import { DAY, toTime } from '@lectern/domain';
import { autorun } from 'mobx';
import { describe, expect, test } from 'vitest';
import { watch } from '../support/campus';
import { courseOf, openShelf, PIECE, SIZE, videoBytes } from './shelf';

describe('expiry', () => {
  test('offline, a copy warns a week ahead, then is kept but does not play; online it is renewed', async () => {
    const { phone, disk, clock, first, ...shelf } = await openShelf();
    await shelf.download(first);
    expect(shelf.of()?.copy?.expiresAt).toBe(toTime(clock.now() + 30 * DAY));
    phone.link.setNetwork('none');
    const seen = new Set();
    const stop = autorun(() => seen.add(shelf.of()?.copy?.validity));
    await clock.advance(23 * DAY);
    await clock.advance(7 * DAY - 1);
    expect(shelf.downloads().playsOffline(first)).toBe(true);
    await clock.advance(1);
    stop();
    expect([...seen]).toEqual(['valid', 'expiring', 'expired']);
    expect(await shelf.played()).toBe('expired');
    expect(shelf.downloads().isDownloaded(first)).toBe(true);
    await shelf.expectDiskToAgree(SIZE);

    phone.link.setNetwork('wifi');
    await phone.sync();
    expect(shelf.of()?.copy?.expiresAt).toBe(toTime(clock.now() + 30 * DAY));
    await shelf.expectDone();
    expect(disk.fetchedBytes).toBe(SIZE);
  });

  test('a copy can be renewed before a trip, and a failure is reported', async () => {
    const { phone, clock, first, ...shelf } = await openShelf();
    await shelf.download(first);
    await clock.advance(25 * DAY);
    phone.link.setNetwork('none');
    expect(await shelf.downloads().renew([first])).toMatchObject({ kind: 'offline' });
    phone.link.setNetwork('cellular');
    expect(await shelf.downloads().renew([first])).toBeNull();
    expect(shelf.of()?.copy?.expiresAt).toBe(toTime(clock.now() + 30 * DAY));
  });

  test('after enrolment ends, a copy lasts its 30 days and is then deleted', async () => {
    const { phone, clock, first, ...shelf } = await openShelf();
    await shelf.download(first);
    await shelf.server.unenrol(shelf.student.email);
    await phone.sync();
    expect(shelf.of()?.copy?.renewable).toBe(false);
    expect(await shelf.downloads().renew([first])).toMatchObject({ code: 'not_enrolled' });
    await shelf.expectDone();
    await clock.advance(30 * DAY);
    await phone.sync();
    expect(shelf.of()).toBeUndefined();
    await shelf.expectDiskToAgree(0);
  });

  test('renewal is not offered for a class that has left the course, since it is refused', async () => {
    const { phone, first, ...shelf } = await openShelf();
    await shelf.download(first);
    expect(shelf.of()?.copy?.renewable).toBe(true);
    await shelf.server.addCourse({ classes: [{ key: 'another' }] });
    await phone.sync();
    expect(shelf.of()?.copy?.renewable).toBe(false);
    expect(await shelf.downloads().renew([first])).toMatchObject({ kind: 'refused' });
  });

  test.each(['gateway-error', 'portal-page', 'proxy-login', 'dropped'] as const)(
    'an expired copy is not deleted on %s',
    async (fault) => {
      const { phone, ...shelf } = await openShelf();
      await shelf.download(shelf.first);
      phone.link.fault = ({ path }) => (path.endsWith('/video') ? fault : 'none');
      await shelf.clock.advance(31 * DAY);
      await phone.sync();
      expect(shelf.of()?.copy?.validity).toBe('expired');
      await shelf.expectDiskToAgree(SIZE);
    },
  );

  test('a class that left the course keeps its name, and its refusal holds up no other renewal', async () => {
    const { phone, ids, videos, ...shelf } = await openShelf();
    await shelf.download(ids[4]!, ids[0]!);
    await shelf.republish(courseOf(videos.slice(0, 4)));
    await shelf.clock.advance(31 * DAY);
    await phone.sync();
    expect(shelf.of(ids[4])).toMatchObject({ title: 'Class 1.5', copy: { validity: 'expired' } });
    await shelf.expectDone(0);
  });

  test.each([-400 * DAY, 400 * DAY])('a clock wrong by %d ms changes no stamp', async (skewMs) => {
    const { phone, clock, ...shelf } = await openShelf();
    phone.skewMs = skewMs;
    await shelf.download(shelf.first);
    expect(shelf.of()?.copy).toMatchObject({
      downloadedAt: toTime(clock.now()),
      expiresAt: toTime(clock.now() + 30 * DAY),
      validity: 'valid',
      updateAvailable: false,
    });
  });
});

describe('updates', () => {
  test('changed text is fetched without the video, even on a full disk', async () => {
    const { phone, disk, first, videos, ...shelf } = await openShelf();
    await shelf.download(first);
    await shelf.republish(courseOf(videos, { summaryHtml: '<p>Corrected</p>' }));
    await phone.sync();
    expect(shelf.of()?.copy?.updateAvailable).toBe(true);

    disk.capacityBytes = SIZE;
    await shelf.download(first);
    expect(shelf.of()?.copy?.updateAvailable).toBe(false);
    expect(await phone.engine.content.read(first)).toMatchObject({
      value: { summaryHtml: '<p>Corrected</p>' },
    });
    expect(disk.fetchedBytes).toBe(SIZE);
  });

  test('the old video and text serve until the new ones are verified', async () => {
    const { phone, first, videos, ...shelf } = await openShelf();
    await shelf.download(first);
    const changed = videoBytes(9, 12 * PIECE);
    await shelf.republish(courseOf([changed], { summaryHtml: '<p>New</p>' }));
    await phone.sync();

    await shelf.hangAt(4 * PIECE);
    expect(await shelf.played()).toEqual(videos[0]);
    expect(await phone.engine.content.read(first)).not.toMatchObject({
      value: { summaryHtml: '<p>New</p>' },
    });
    await shelf.downloads().cancel([first]);
    await shelf.expectDone();
    await shelf.expectDiskToAgree(SIZE);

    await shelf.download(first);
    await shelf.expectDone(0, changed);
    await shelf.expectDiskToAgree(12 * PIECE);
  });

  test('a class that changes during its download is offered as an update', async () => {
    const { phone, disk, videos, ...shelf } = await openShelf();
    disk.fault = async ({ from }) => {
      if (from === 0) await shelf.server.addCourse(courseOf(videos, { questions: 1 }));
      return { kind: 'none' };
    };
    await shelf.clock.advance(1_000);
    await shelf.download(shelf.first);
    await phone.sync();
    expect(shelf.of()?.copy?.updateAvailable).toBe(true);
  });
});

describe('the two options', () => {
  test('both are off at first', async () => {
    const { phone, classes, first, ...shelf } = await openShelf();
    await shelf.download(first);
    await watch(phone, classes[0]!, 0, 600);
    await shelf.settled();
    expect(shelf.downloads().doneIds).toEqual([first]);
  });

  test('together they move a window of three along the course', async () => {
    const { phone, classes, ids, ...shelf } = await openShelf();
    await shelf.downloads().setOption('keepAhead', true);
    await shelf.downloads().setOption('removeWatched', true);
    await shelf.settled();
    expect(shelf.downloads().doneIds).toEqual(ids.slice(0, 3));
    await watch(phone, classes[0]!, 0, 600);
    await expect
      .poll(() => shelf.downloads().doneIds, { timeout: 20_000 })
      .toEqual(ids.slice(1, 4));
    await shelf.expectDiskToAgree(3 * SIZE);
  });

  test('keeping ahead obeys the Wi-Fi rule and the space rule', async () => {
    const { phone, disk, ids, ...shelf } = await openShelf();
    phone.link.setNetwork('cellular');
    disk.capacityBytes = 2.5 * SIZE;
    await shelf.downloads().setOption('keepAhead', true);
    await shelf.settled();
    expect(shelf.downloads()).toMatchObject({
      queuedIds: ids.slice(0, 2),
      shortageAhead: { availableBytes: SIZE / 2 },
    });
    expect(disk.transfers).toEqual([]);
  });

  test('a class that the student deletes is not fetched straight back', async () => {
    const { phone, ids, ...shelf } = await openShelf();
    await shelf.downloads().setOption('keepAhead', true);
    await shelf.settled();
    await shelf.downloads().remove([ids[1]!]);
    await shelf.settled();
    await phone.launch();
    await shelf.settled();
    expect(shelf.downloads().doneIds).toEqual([ids[0], ids[2]]);
  });

  test('a class is not removed while it is open, nor when downloaded to watch again', async () => {
    const { phone, classes, first, ...shelf } = await openShelf();
    await shelf.downloads().setOption('removeWatched', true);
    await shelf.download(first);
    const release = shelf.downloads().hold(first);
    await watch(phone, classes[0]!, 0, 600);
    await shelf.settled();
    await shelf.expectDone();
    release();
    await shelf.expectDiskToAgree(0);

    await shelf.download(first);
    await shelf.settled();
    await shelf.expectDone();
  });
});
