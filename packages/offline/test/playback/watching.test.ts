import { setImmediate } from 'node:timers/promises';
import { describe, expect, it, vi } from 'vitest';
import { openClassroom } from './classroom';

describe('completion', () => {
  it('counts the first five minutes, played twice, as half', async () => {
    const { watch, phone, onServer } = await openClassroom();
    const { video, transport, leave } = await watch();
    await video.run(300, 5);
    transport.seekTo(0);
    await video.run(300, 5);
    await leave();
    await phone.sync();
    expect(await onServer()).toMatchObject({ maxWatchedSec: 300, completed: false });
  });

  it('completes a class watched at mixed speeds, with one break', async () => {
    const { watch, phone, onServer } = await openClassroom();
    const { preferences } = phone.engine.playback;
    const first = await watch();
    await first.video.run(100.4, 5);
    preferences.setSpeed(2);
    await first.video.run(100, 5);
    await first.leave();

    const second = await watch();
    expect(second.video).toMatchObject({ positionSec: 300, speed: 2 });
    preferences.setSpeed(0.75);
    await second.video.run(100, 5);
    preferences.setSpeed(1.5);
    await second.video.run(150, 5);
    await second.leave();
    await phone.sync();
    expect(await onServer()).toMatchObject({ playedRanges: [[0, 600]], completed: true });
  });

  it("credits neither the student's seeks nor the lock screen's", async () => {
    const { watch, stored } = await openClassroom();
    const { video, transport, leave } = await watch();
    await video.run(10);
    transport.seekBy(10);
    await video.run(10);
    video.seek(199);
    await video.run(11);
    await leave();
    expect(stored()?.playedRanges).toEqual([
      [0, 10],
      [20, 30],
      [200, 210],
    ]);
  });

  it('credits listening with the screen locked, when no time update arrives', async () => {
    const { watch, phone, stored } = await openClassroom();
    const { video, transport, leave } = await watch();
    await video.run(5);
    phone.session.setForeground(false);
    await video.run(540, 540);
    expect(transport.phase).toBe('playing');
    expect(video.sources).toHaveLength(1);
    await leave();
    expect(stored()).toMatchObject({ maxWatchedSec: 545, completed: true });
  });

  it('credits time updates that arrive late and all at once', async () => {
    const { watch, clock, stored } = await openClassroom();
    const { video, leave } = await watch();
    await clock.advance(8_000);
    for (video.positionSec = 0; video.positionSec < 8;) {
      video.positionSec += 0.25;
      video.emit({ kind: 'time', ...video.read() });
    }
    await leave();
    expect(stored()?.playedRanges).toEqual([[0, 8]]);
  });
});

describe('resuming', () => {
  it('follows a video whose start a busy phone reports late', async () => {
    const { watch, clock } = await openClassroom();
    const { video, transport } = await watch({ stuck: true, atSec: 200 });
    await clock.advance(4_000);
    Object.assign(video, { positionSec: 203, playing: true });
    video.emit({ kind: 'playing' });
    await video.run(2);
    expect(transport.positionSec).toBe(205);
  });

  it('stores nothing for a class that is opened and never plays', async () => {
    const { watch, stored, phone } = await openClassroom();
    const { video, leave } = await watch({ stuck: true, atSec: 200 });
    await video.run(12);
    await leave();
    expect(stored()).toBeUndefined();
    expect(phone.engine.progress.nextStep.kind).toBe('start');
  });

  it('streams to 4:12, downloads, and continues offline without saving a zero', async () => {
    const { watch, stored, phone, download } = await openClassroom();
    const streamed = await watch();
    await streamed.video.run(252, 6);
    await streamed.leave();
    await download();
    phone.link.setNetwork('none');
    await phone.launch();
    const before = stored();

    const { video, transport } = await watch({ stuck: true });
    video.emit({ kind: 'playing' });
    await video.run(12);
    await phone.engine.playback.saver.flush();
    expect(stored()).toEqual(before);
    video.becomeReady();
    expect(transport.feed.state.kind).toBe('file');
    expect(video).toMatchObject({ positionSec: 252, playing: true });
  });

  it('opens at a given second, kept within the class', async () => {
    const { watch } = await openClassroom();
    expect((await watch({ atSec: 200 })).video.positionSec).toBe(200);
    expect((await watch({ atSec: 9_999 })).video.positionSec).toBe(600);
  });

  it('starts a finished class again, and Continue moves to the next', async () => {
    const { watch, phone, classes } = await openClassroom();
    const { video, leave } = await watch();
    await video.run(600, 10);
    await leave();
    expect(phone.engine.progress.nextStep).toMatchObject({ target: classes[1], positionSec: 0 });
    expect((await watch()).video.positionSec).toBe(0);
  });

  it('remembers speed and captions', async () => {
    const { watch, phone } = await openClassroom();
    phone.engine.playback.preferences.setSpeed(1.25);
    phone.engine.playback.preferences.setCaptions(true);
    await phone.launch();
    const { video, opened } = await watch({ atSec: 4 });
    await opened.material.load();
    expect(video.speed).toBe(1.25);
    expect(opened.caption).toBe('First');
    await video.run(1);
    expect(opened.caption).toBe('First\nSecond');
    await video.run(3);
    expect(opened.caption).toBe('');
  });

  it("gives an exercise the open class's text at once", async () => {
    const { watch, phone } = await openClassroom();
    const { playback } = phone.engine;
    const { opened } = await watch();
    await opened.material.load();
    expect(playback.materialOf(opened.outline.id).content?.id).toBe(opened.outline.id);
    expect(playback.materialOf('another').outcome).toBeNull();
  });
});

describe('saving', () => {
  it.each([1, 2] as const)('is never ten seconds behind a kill at %d×', async (speed) => {
    const { watch, phone, stored } = await openClassroom();
    phone.engine.playback.preferences.setSpeed(speed);
    const { video } = await watch();
    await video.run(39 / speed, 0.5);
    await vi.waitFor(() => expect(stored()?.positionSec).toBe(30));
    await phone.launch();
    expect(stored()?.playedRanges).toEqual([[0, 30]]);
  });

  type Room = Awaited<ReturnType<typeof openClassroom>>;
  type Watching = Awaited<ReturnType<Room['watch']>>;
  it.each<[string, number, (watching: Watching, room: Room) => void]>([
    ['pause', 4, ({ transport }) => transport.pause()],
    ['a pause from the lock screen', 4, ({ video }) => video.pause()],
    ['a seek', 90, ({ transport }) => transport.seekTo(90)],
    ['exit', 4, ({ opened }) => opened.close()],
    ['going to the background', 4, (_, { phone }) => phone.session.setForeground(false)],
  ])('saves on %s', async (_, positionSec, act) => {
    const room = await openClassroom();
    const watching = await room.watch();
    await watching.video.run(4);
    act(watching, room);
    await vi.waitFor(() =>
      expect(room.stored()).toMatchObject({ positionSec, playedRanges: [[0, 4]] }),
    );
  });

  it('saves and stops when the student is signed out mid-class', async () => {
    const { watch, phone, student, onServer } = await openClassroom();
    const { video } = await watch();
    await video.run(7);
    await phone.session.signOut({ keepDownloads: true });
    expect(video.playing).toBe(false);
    await phone.signIn(student);
    expect(await onServer()).toMatchObject({ positionSec: 7, maxWatchedSec: 7 });
  });

  it('shows a failed save, keeps its ranges after the exit and tries again', async () => {
    const { watch, phone, clock, stored } = await openClassroom();
    const { saver } = phone.engine.playback;
    const full = vi.spyOn(phone.engine.progress, 'save').mockRejectedValue(new Error('Disk full'));
    const { video, transport, leave } = await watch();
    await video.run(25);
    transport.seekTo(100);
    await video.run(5);
    await leave();
    expect(saver.failed).toBe(true);
    expect((await watch({ stuck: true })).transport.positionSec).toBe(105);

    full.mockRestore();
    await clock.advance(10_000);
    await vi.waitFor(() => expect(saver.failed).toBe(false));
    expect(stored()).toMatchObject({ positionSec: 105, maxWatchedSec: 30 });
  });

  it('does not let a paused phone overwrite what was watched later elsewhere', async () => {
    const { watch, phone, addPhone, onServer } = await openClassroom();
    const here = await watch();
    await here.video.run(20);
    here.transport.pause();
    const other = await addPhone();
    const there = await watch({ on: other, atSec: 100 });
    await there.video.run(20);
    await there.leave();
    await other.sync();

    await here.video.run(30);
    await here.leave();
    await phone.sync();
    expect(await onServer()).toMatchObject({ positionSec: 120, maxWatchedSec: 40 });
  });
});

describe('offers', () => {
  it("offers another device's position and moves only when asked", async () => {
    const { watch, phone, addPhone } = await openClassroom();
    const other = await addPhone();
    const there = await watch({ on: other, atSec: 400 });
    await there.video.run(20);
    await there.leave();
    await other.sync();

    const { opened, video } = await watch();
    await video.run(2);
    await vi.waitFor(() => expect(opened.positionElsewhere).toBe(420));
    await video.run(12);
    await phone.sync();
    expect(video.positionSec).toBe(14);
    opened.answerOffer(true);
    expect(video.positionSec).toBe(420);
    expect(opened.positionElsewhere).toBeNull();
  });

  it("never takes this phone's own saves for another device's", async () => {
    const { watch, phone } = await openClassroom();
    const covered = await watch();
    const { opened, transport, video } = await watch();
    expect(covered.video.playing).toBe(false);
    for (const positionSec of [300, 50, 500]) {
      transport.seekTo(positionSec);
      await setImmediate();
    }
    await video.run(11);
    await phone.sync();
    expect([opened.positionElsewhere, covered.opened.positionElsewhere]).toEqual([null, null]);
  });

  it('offers the first skipped part until the class is complete, then only the next', async () => {
    const { watch, classes } = await openClassroom();
    const { opened, transport, video } = await watch();
    const next = { outline: classes[1], available: true };
    await video.run(100, 10);
    transport.seekTo(300);
    await video.run(300, 10);
    expect(opened.ending).toEqual({ skipped: [100, 300], next });

    transport.seekTo(100);
    transport.play();
    expect(opened.ending).toBeNull();
    await video.run(500, 10);
    expect(opened.ending).toEqual({ next });
  });

  it('says offline that the next class is not there, unless it is downloaded', async () => {
    const { watch, phone, classes, download } = await openClassroom();
    await download(classes[0]);
    await download(classes[1]);
    phone.link.setNetwork('none');
    for (const [place, available] of [true, false].entries()) {
      const { opened, video } = await watch({ outline: classes[place], atSec: 595 });
      await video.run(5);
      expect(opened.ending?.next).toEqual({ outline: classes[place + 1], available });
    }
  });

  it('plays a download without recording it once enrolment has ended, until it is restored', async () => {
    const { watch, phone, classes, download, server, student, stored } = await openClassroom();
    await download();
    await server.unenrol(student.email);
    await phone.sync();
    const { opened, video, leave } = await watch({ atSec: 580 });
    await video.run(20, 5);
    expect(opened.ending).toEqual({ next: { outline: classes[1], available: false } });
    await leave();
    await phone.sync();
    expect([stored(), phone.engine.queue.refusals]).toEqual([undefined, []]);

    await server.addStudent({ email: student.email });
    await phone.sync();
    const again = await watch();
    await again.video.run(20, 5);
    await again.leave();
    expect(stored()?.playedRanges).toEqual([[0, 20]]);
  });
});
