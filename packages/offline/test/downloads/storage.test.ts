import { describe, expect, test } from 'vitest';
import { openShelf, PIECE, SIZE } from './shelf';

describe('space', () => {
  test('acceptance check 6: one byte short of 1.2 × the size queues nothing', async () => {
    const { disk, first, ...shelf } = await openShelf();
    disk.capacityBytes = 11_999;
    const outcome = await shelf.download(first);
    expect(outcome).toEqual({ kind: 'no-space', neededBytes: 12_000, availableBytes: 11_999 });
    expect(shelf.downloads().queuedIds).toEqual([]);
    expect(disk.transfers).toEqual([]);

    disk.capacityBytes = 12_000;
    await shelf.download(first);
    await shelf.expectDone();
  });

  test('classes that fit singly but not together are refused, also when tapped at once', async () => {
    const { phone, disk, ids, ...shelf } = await openShelf();
    disk.capacityBytes = 2 * SIZE;
    phone.link.setNetwork('none');
    expect(await shelf.download(...ids.slice(0, 2))).toMatchObject({ kind: 'no-space' });
    expect(shelf.downloads().queuedIds).toEqual([]);

    const taps = [0, 0, 1].map((index) => shelf.downloads().request([ids[index]!]));
    expect(await Promise.all(taps)).toMatchObject([
      { kind: 'queued' },
      { kind: 'nothing-to-fetch' },
      { kind: 'no-space', availableBytes: SIZE },
    ]);
  });

  test('a disk that fills mid-transfer says so; the fragment is listed and can be deleted', async () => {
    const { disk, first, ...shelf } = await openShelf();
    disk.fault = ({ from }) => {
      if (from === 3 * PIECE) disk.capacityBytes = 6_500;
      return { kind: 'none' };
    };
    await shelf.download(first);
    expect(shelf.of()).toMatchObject({ state: 'failed', problem: { kind: 'no-space' } });
    expect(disk.usedBytes).toBeGreaterThanOrEqual(3 * PIECE);
    await shelf.expectDiskToAgree(shelf.of()!.bytesDone);
    await shelf.downloads().cancel([first]);
    await shelf.expectDiskToAgree(0);
  });

  test('deleting another class lets a download that ran out of space go on', async () => {
    const { disk, ids, first, ...shelf } = await openShelf();
    await shelf.download(ids[1]!);
    disk.fault = ({ from }) => {
      if (from === 3 * PIECE) disk.capacityBytes = SIZE + 6_500;
      return { kind: 'none' };
    };
    await shelf.download(first);
    expect(shelf.of()?.state).toBe('failed');
    await shelf.downloads().remove([ids[1]!]);
    await shelf.settled();
    await shelf.expectDone();
    expect(disk.fetchedBytes).toBeLessThanOrEqual(2 * SIZE + 2 * PIECE);
  });

  test('deleting works when the disk is too full for the database to write', async () => {
    const { phone, disk, ids, ...shelf } = await openShelf();
    await shelf.download(...ids.slice(0, 2));
    Object.defineProperty(phone.databases, 'full', { get: () => disk.usedBytes >= 2 * SIZE });
    await shelf.downloads().remove([ids[1]!]);
    expect(shelf.downloads().doneIds).toEqual([ids[0]]);
    await shelf.expectDiskToAgree(SIZE);
  });

  test('a request that cannot be stored rejects and queues nothing', async () => {
    const { phone, ...shelf } = await openShelf();
    phone.databases.full = true;
    await expect(shelf.download(shelf.first)).rejects.toThrow('full');
    expect(shelf.of()).toBeUndefined();
  });
});

describe('rows and files', () => {
  test('a discipline downloads in order, and only its rest is offered', async () => {
    const { classes, ids, ...shelf } = await openShelf();
    await shelf.download(ids[2]!);
    const rest = shelf.downloads().missingOf(classes);
    expect(rest).toEqual({ classIds: ids.toSpliced(2, 1), sizeBytes: 4 * SIZE });
    await shelf.download(...rest.classIds);
    expect(shelf.downloads()).toMatchObject({ doneIds: ids, count: 5, queuedIds: [] });
    await shelf.expectDiskToAgree(5 * SIZE);
    await shelf.downloads().removeAll();
    await shelf.expectDiskToAgree(0);
  });

  test('a launch deletes strays, and fetches again what is missing or cut short', async () => {
    const { phone, disk, ids, ...shelf } = await openShelf();
    await shelf.download(...ids.slice(0, 3));
    const [gone, cut] = [...disk.files.keys()];
    disk.files.delete(gone!);
    disk.files.set(cut!, disk.files.get(cut!)!.subarray(0, 2_500));
    disk.files.set(`${phone.engine.storageKey}/stray.mp4`, Buffer.alloc(77));
    phone.link.setNetwork('none');
    await phone.launch();
    await shelf.expectDiskToAgree(SIZE + 2_500);
    expect(shelf.downloads()).toMatchObject({ doneIds: [ids[2]], queuedIds: ids.slice(0, 2) });

    phone.link.setNetwork('wifi');
    await shelf.settled();
    for (const index of [0, 1, 2]) await shelf.expectDone(index);
    expect(disk.fetchedBytes).toBe(5 * SIZE - 2_500);
  });

  test('a file that vanishes while the app runs is not offered to the player', async () => {
    const shelf = await openShelf();
    await shelf.download(shelf.first);
    shelf.disk.files.clear();
    expect(await shelf.played()).toBe('none');
    await shelf.settled();
    await shelf.expectDone();
  });

  test('a playing file outlasts its deletion until the player lets go', async () => {
    const { disk, first, ...shelf } = await openShelf();
    await shelf.download(first);
    const video = await shelf.downloads().open(first);
    if (video.kind !== 'ready') throw new Error(video.kind);
    expect(video.uri).toMatch(/\.mp4$/);
    await shelf.downloads().remove([first]);
    expect(disk.read(video.uri)).toEqual(shelf.videos[0]);
    video.release();
    await shelf.expectDiskToAgree(0);
  });
});

describe('offline', () => {
  test('a class downloaded but never opened is whole after a kill with no connection', async () => {
    const everyClass = {
      summaryHtml: '<p>Trees</p><img src="data:image/png;base64,AAAA">',
      captions: [{ startSec: 0, endSec: 2, text: 'Welcome' }],
      questions: 3,
      essays: 1,
    };
    const { phone, first, ...shelf } = await openShelf(undefined, { everyClass });
    await shelf.download(first);
    phone.link.setNetwork('none');
    await phone.launch();
    await shelf.expectDone();
    const content = await phone.engine.content.read(first);
    expect(content).toEqual({ kind: 'ok', value: await shelf.server.classContent(first) });
    expect(content).toMatchObject({ value: { summaryHtml: everyClass.summaryHtml } });

    await shelf.downloads().remove([first]);
    expect(await phone.engine.content.read(first)).toMatchObject({ kind: 'offline' });
  });

  test('downloads open at launch while the server never answers', async () => {
    const { phone, ...shelf } = await openShelf();
    await shelf.download(shelf.first);
    phone.link.fault = () => 'hangs';
    await phone.launch();
    expect(shelf.downloads()).toMatchObject({ count: 1, totalBytes: SIZE });
    await shelf.expectDone();
  });
});

describe('accounts', () => {
  test("kept downloads are hidden from the next student, and go on at the owner's return", async () => {
    const { phone, disk, ids, student, ...shelf } = await openShelf();
    await shelf.download(shelf.first);
    await shelf.downloads().setOption('removeWatched', true);
    await shelf.hangAt(4 * PIECE, [ids[1]!]);
    await phone.session.signOut({ keepDownloads: true });

    await phone.signIn(await shelf.server.addStudent());
    expect(shelf.downloads()).toMatchObject({ count: 0, totalBytes: 0, queuedIds: [] });
    expect(shelf.downloads().isOn('removeWatched')).toBe(false);
    await shelf.download(shelf.first);
    await phone.session.signOut({ keepDownloads: false });
    expect(disk.usedBytes).toBe(SIZE + 4 * PIECE);

    await phone.signIn(student);
    await shelf.settled();
    await shelf.expectDone(0);
    await shelf.expectDone(1);
    expect(disk.fetchedBytes).toBe(3 * SIZE);
  });

  test('signing out without keeping them deletes videos, fragments and text', async () => {
    const { phone, ids, first, ...shelf } = await openShelf();
    await shelf.download(first);
    await shelf.downloads().open(first);
    await shelf.hangAt(4 * PIECE, [ids[1]!]);
    await phone.session.signOut({ keepDownloads: false });
    expect(shelf.disk.files.size).toBe(0);

    await phone.signIn(shelf.student);
    phone.link.setNetwork('none');
    expect(shelf.downloads()).toMatchObject({ doneIds: [], queuedIds: [] });
    expect(await phone.engine.content.read(first)).toMatchObject({ kind: 'offline' });
  });

  test('a 401 keeps the queue for the next sign-in', async () => {
    const { phone, student, ...shelf } = await openShelf();
    await shelf.server.revokeTokens(student.email);
    await shelf.downloads().request([shelf.first]);
    await expect.poll(() => phone.session.state.kind, { timeout: 20_000 }).toBe('signed-out');
    await phone.signIn(student);
    await shelf.settled();
    await shelf.expectDone();
  });
});
