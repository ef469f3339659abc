import { expect, test } from 'vitest';
import { openShelf, PIECE, SIZE } from './shelf';

test('on switching to mobile data at 30% it waits, says why, and goes on with Wi-Fi', async () => {
  const { phone, disk, ...shelf } = await openShelf();
  await shelf.hangAt(3 * PIECE);
  phone.link.setNetwork('cellular');
  await shelf.keepTrying();
  expect(shelf.of()).toMatchObject({ state: 'queued', wait: { kind: 'wifi' }, bytesDone: 3_000 });

  phone.link.setNetwork('wifi');
  await shelf.settled();
  await shelf.expectDone();
  expect(disk.fetchedBytes).toBe(SIZE);
  expect(disk.transfers.filter((sent) => sent.network !== 'wifi' || sent.unattended)).toEqual([]);
});

test('on a VPN it explains, and going ahead covers neither other classes nor mobile data', async () => {
  const { phone, ids, first, ...shelf } = await openShelf();
  phone.link.setNetwork('unknown');
  const outcome = await shelf.download(...ids.slice(0, 2));
  expect(outcome).toEqual({ kind: 'queued', count: 2, wait: 'unknown-network' });

  await shelf.downloads().pause([first]);
  await shelf.downloads().goAhead([first]);
  phone.link.setNetwork('cellular');
  await shelf.downloads().resume([first]);
  await shelf.settled();
  expect(shelf.of()).toMatchObject({ wait: { kind: 'wifi' }, bytesDone: 0 });

  phone.link.setNetwork('unknown');
  await shelf.settled();
  await shelf.expectDone();
  expect(shelf.of(ids[1])).toMatchObject({ wait: { kind: 'unknown-network' } });
});

test('allowing mobile data starts the queue and outlasts a kill; forbidding it stops at once', async () => {
  const { phone, disk, ids, ...shelf } = await openShelf();
  phone.link.setNetwork('cellular');
  await shelf.download(shelf.first);
  await shelf.downloads().setOption('mobileData', true);
  await shelf.settled();
  await shelf.expectDone();
  expect(disk.transfers.every(({ unattended }) => unattended)).toBe(true);

  await phone.launch();
  await shelf.hangAt(2 * PIECE, [ids[1]!]);
  await shelf.downloads().setOption('mobileData', false);
  await shelf.settled();
  expect(shelf.of(ids[1])).toMatchObject({ wait: { kind: 'wifi' }, bytesDone: 2 * PIECE });
});

test('in the background, a change of network that nobody announces still stops it', async () => {
  const { phone, disk, ...shelf } = await openShelf();
  phone.session.setForeground(false);
  disk.fault = (sent) => {
    // This request still gets through.
    if (sent.from === 3 * PIECE) phone.link.network = sent.network = 'cellular';
    return { kind: 'none' };
  };
  await shelf.download(shelf.first);
  expect(shelf.of()).toMatchObject({ wait: { kind: 'wifi' } });
  expect(disk.transfers).toHaveLength(4);
});

test('a class asked for offline waits for a connection', async () => {
  const { phone, ...shelf } = await openShelf();
  phone.link.setNetwork('none');
  expect(await shelf.download(shelf.first)).toMatchObject({ wait: 'no-connection' });
  phone.link.setNetwork('wifi');
  await shelf.settled();
  await shelf.expectDone();
});
