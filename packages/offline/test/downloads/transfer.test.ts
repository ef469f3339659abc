import { DAY, HOUR, SECOND } from '@lectern/domain';
import { describe, expect, test, vi } from 'vitest';
import { STALL_MS } from '../../src/downloads/piece';
import { courseOf, openShelf, PATIENT, PIECE, SIZE, videoBytes } from './shelf';

describe.each([
  { platform: 'Android and the web', keepsPartialBodies: true },
  { platform: 'iOS', keepsPartialBodies: false },
])('on $platform', ({ keepsPartialBodies }) => {
  async function open(...args: Parameters<typeof openShelf>) {
    const shelf = await openShelf(...args);
    shelf.disk.keepsPartialBodies = keepsPartialBodies;
    return shelf;
  }

  test('five queued, killed at 40%, link expired: the queue goes on from the saved byte', async () => {
    const { phone, disk, ids, clock, ...shelf } = await open();
    await shelf.hangAt(4 * PIECE, ids);
    phone.kill();
    await clock.advance(DAY);
    phone.link.setNetwork('none');
    await phone.launch();
    await shelf.settled();
    expect(shelf.downloads().queuedIds).toEqual(ids);
    expect(shelf.of()?.bytesDone).toBe(4 * PIECE);

    phone.link.setNetwork('wifi');
    await shelf.settled();
    for (const index of ids.keys()) await shelf.expectDone(index);
    expect(disk.fetchedBytes).toBe(5 * SIZE);
    await shelf.expectDiskToAgree(5 * SIZE);
  });

  test('a link cut three times costs at most two pieces each time', async () => {
    const shelf = await open();
    const cut = { kind: 'cut', afterBytes: 600 } as const;
    shelf.faultAt({ 1_000: cut, 4_500: cut, 8_200: cut });
    await shelf.download(shelf.first);
    await shelf.expectDone();
    expect(shelf.disk.fetchedBytes).toBeLessThanOrEqual(SIZE + 3 * 2 * PIECE);
    await shelf.expectDiskToAgree(SIZE);
  });

  test('a server that ignores Range, cut three times, still gives the right bytes', async () => {
    const shelf = await open();
    await shelf.hangAt(3 * PIECE);
    await shelf.downloads().pause([shelf.first]);
    const cuts = [500, 6_000, 9_999];
    shelf.disk.fault = () => ({ kind: 'ignore-range', cutAfterBytes: cuts.shift() });
    await shelf.downloads().resume([shelf.first]);
    await shelf.keepTrying();
    expect(cuts).toEqual([]);
    await shelf.expectDone();
    await shelf.expectDiskToAgree(SIZE);
  });

  test('a body that ends at 60% is never marked done, and is mended', async () => {
    const shelf = await open();
    shelf.disk.fault = ({ from }) =>
      from < 6 * PIECE ? { kind: 'none' } : { kind: 'short', afterBytes: 0 };
    await shelf.download(shelf.first);
    expect(shelf.of()).toMatchObject({ state: 'queued', bytesDone: 6 * PIECE, copy: null });
    expect(await shelf.played()).toBe('none');

    shelf.faultAt({ 7_000: { kind: 'short', afterBytes: 600 } });
    await shelf.keepTrying();
    await shelf.expectDone();
  });

  test('a kill at any step leaves a download that finishes with the right bytes', async () => {
    const { phone, first, ...shelf } = await open([videoBytes(1, 3 * PIECE)]);
    for (let step = 1, killed = true; killed; step += 1) {
      await shelf.downloads().request([first]);
      const { life } = phone;
      life.callsLeft = step;
      const ended = new Promise((resolve) => life.signal.addEventListener('abort', resolve));
      await Promise.race([ended, shelf.settled()]);
      killed = !life.alive;

      await phone.launch();
      await phone.sync();
      await shelf.expectDiskToAgree(3 * PIECE);
      await shelf.expectDone();
      await shelf.downloads().removeAll();
      await shelf.expectDiskToAgree(0);
    }
  });
});

test('at real piece sizes, a kill makes at most 8 MB come twice', async () => {
  const size = 30_000_000;
  const { phone, disk, ...shelf } = await openShelf([videoBytes(1, size)], { realPieces: true });
  disk.keepsPartialBodies = false;
  disk.fault = ({ from, to }) =>
    from > size / 2 ? { kind: 'stall', afterBytes: to - from } : { kind: 'none' };
  await shelf.downloads().request([shelf.first]);
  await vi.waitFor(() => {
    const stalled = disk.transfers.filter((sent) => sent.from > size / 2 && sent.receivedBytes > 0);
    expect(stalled).toHaveLength(2);
  }, PATIENT);

  shelf.faultAt({});
  await phone.launch();
  await shelf.settled();
  await shelf.expectDone();
  expect(disk.fetchedBytes - size).toBeGreaterThan(4_000_000);
  expect(disk.fetchedBytes - size).toBeLessThanOrEqual(8_000_000);
});

test('a pause keeps the bytes, outlasts a kill, and lets the next class go ahead', async () => {
  const { phone, ids, first, ...shelf } = await openShelf();
  await shelf.hangAt(4 * PIECE, ids.slice(0, 2));
  await shelf.downloads().pause([first]);
  await shelf.settled();
  await shelf.expectDone(1);

  await phone.launch();
  await shelf.expectDiskToAgree(SIZE + 4 * PIECE);
  expect(shelf.of()).toMatchObject({ state: 'paused', bytesDone: 4 * PIECE });
  await shelf.downloads().resume([first]);
  await shelf.settled();
  await shelf.expectDone();
  expect(shelf.disk.fetchedBytes).toBe(2 * SIZE);
});

test('a pause does not wait for a server that hangs', async () => {
  const { phone, ids, first, ...shelf } = await openShelf();
  phone.link.fault = ({ path }) => (path.includes(first) ? 'hangs' : 'none');
  await shelf.downloads().request(ids.slice(0, 2));
  await vi.waitFor(() => expect(phone.link.requests.at(-1)?.path).toContain(first), PATIENT);
  await shelf.downloads().pause([first]);
  await shelf.settled();
  await shelf.expectDone(1);
});

test('cancelling deletes the fragment, and asking again at once still works', async () => {
  const { first, ...shelf } = await openShelf();
  await shelf.hangAt(4 * PIECE);
  await shelf.downloads().cancel([first]);
  expect(shelf.of()).toBeUndefined();
  await shelf.expectDiskToAgree(0);

  await shelf.hangAt(4 * PIECE);
  await shelf.downloads().cancel([first]);
  await shelf.download(first);
  await shelf.expectDone();
  await shelf.expectDiskToAgree(SIZE);
});

test('a stalled request is given up and made again', async () => {
  const shelf = await openShelf();
  await shelf.hangAt(4 * PIECE);
  await shelf.clock.advance(STALL_MS);
  await shelf.settled();
  await shelf.expectDone();
  expect(shelf.disk.fetchedBytes).toBe(SIZE);
});

test('a link that expires while the app is suspended is replaced without a wait', async () => {
  const { disk, clock, phone, ...shelf } = await openShelf();
  await shelf.downloads().setOption('mobileData', true);
  phone.session.setForeground(false);
  disk.fault = async () => {
    if (disk.transfers.length === 7) await clock.advance(7 * HOUR);
    return { kind: 'none' };
  };
  await shelf.download(shelf.first);
  await shelf.expectDone();
  expect(phone.link.requests.filter(({ path }) => path.endsWith('/video'))).toHaveLength(2);
  expect(disk.fetchedBytes).toBe(SIZE);
});

test('one wrong byte is found and mended', async () => {
  const shelf = await openShelf();
  shelf.faultAt({ 5_000: { kind: 'corrupt', atByte: 17 } });
  await shelf.download(shelf.first);
  await shelf.expectDone();
});

test('a video that always arrives damaged is fetched three times, then waits for the student', async () => {
  const { phone, disk, first, ...shelf } = await openShelf();
  disk.fault = () => ({ kind: 'corrupt', atByte: 0 });
  await shelf.download(first);
  await phone.launch();
  await shelf.keepTrying();
  expect(shelf.of()).toMatchObject({ state: 'failed', problem: { kind: 'damaged' }, copy: null });
  expect(disk.fetchedBytes).toBe(3 * SIZE);
  await shelf.expectDiskToAgree(0);

  shelf.faultAt({});
  await shelf.downloads().resume([first]);
  await shelf.settled();
  await shelf.expectDone();
});

test("a captive portal's page is not stored, and is named as the reason", async () => {
  const shelf = await openShelf();
  shelf.disk.fault = ({ from }) => ({ kind: from < 2 * PIECE ? 'none' : 'portal-page' });
  await shelf.download(shelf.first);
  expect(shelf.of()).toMatchObject({
    wait: { kind: 'retry', message: expect.stringContaining('sign-in page') },
  });
  await shelf.expectDiskToAgree(2 * PIECE);
  shelf.faultAt({});
  await shelf.keepTrying(1);
  await shelf.expectDone();
});

test('a server that is down uses up no attempts, and is tried ever more slowly', async () => {
  const { server, phone, clock, ...shelf } = await openShelf();
  await server.stop();
  await shelf.download(shelf.first);
  for (let second = 0; second < 200; second += 1) {
    await clock.advance(SECOND);
    await shelf.settled();
  }
  expect(shelf.of()).toMatchObject({ state: 'queued', wait: { kind: 'retry' } });
  // At 0, 1, 3, 7, 15, 31, 63, 123 and 183 seconds.
  expect(phone.link.requests.filter(({ path }) => path.endsWith('/video'))).toHaveLength(9);
  await server.start();
  await shelf.keepTrying(1);
  await shelf.expectDone();
});

test('a class that gains nothing five times makes way, and is tried again after a sync', async () => {
  const { disk, ids, first, ...shelf } = await openShelf();
  const { videoKey } = (await shelf.server.classContent(first))!;
  disk.fault = ({ sha256 }) =>
    sha256 === videoKey ? { kind: 'cut', afterBytes: 0 } : { kind: 'none' };
  await shelf.downloads().request(ids.slice(0, 2));
  await shelf.keepTrying(4);
  expect(shelf.of()).toMatchObject({ state: 'failed', problem: { kind: 'interrupted' } });
  await shelf.expectDone(1);

  shelf.faultAt({});
  await shelf.phone.sync();
  await shelf.settled();
  await shelf.expectDone();
});

test('a video that changed meanwhile starts afresh, and never mixes with the old one', async () => {
  const { first, ...shelf } = await openShelf();
  await shelf.hangAt(4 * PIECE);
  await shelf.downloads().pause([first]);
  const changed = videoBytes(9);
  await shelf.republish(courseOf([changed]));
  await shelf.downloads().resume([first]);
  await shelf.settled();
  await shelf.expectDone(0, changed);
  expect(shelf.disk.fetchedBytes).toBe(SIZE + 4 * PIECE);
  await shelf.expectDiskToAgree(SIZE);
});

test('a refusal is shown, and is not retried', async () => {
  const { phone, ...shelf } = await openShelf();
  await shelf.server.unenrol(shelf.student.email);
  await shelf.download(shelf.first);
  await shelf.keepTrying();
  expect(shelf.of()).toMatchObject({ state: 'failed', problem: { kind: 'refused' } });
  expect(phone.link.requests.filter(({ path }) => path.endsWith('/video'))).toHaveLength(1);
});

test('the time left follows the measured speed', async () => {
  const { disk, clock, ids, ...shelf } = await openShelf();
  let release = () => {};
  disk.fault = async ({ from }) => {
    if (from === PIECE) await new Promise<void>((resolve) => (release = resolve));
    return from < 2 * PIECE ? { kind: 'none' } : { kind: 'stall', afterBytes: 0 };
  };
  await shelf.downloads().request(ids.slice(0, 2));
  await vi.waitFor(() => expect(disk.transfers).toHaveLength(2), PATIENT);
  expect(shelf.of()).toMatchObject({ state: 'downloading', secondsLeft: null });
  await clock.advance(2 * SECOND);
  release();
  await vi.waitFor(() => expect(shelf.of()).toMatchObject({ secondsLeft: 16 }), PATIENT);
  expect(shelf.downloads().secondsLeft).toBe(36);
});
