import { DAY, HOUR } from '@lectern/domain';
import { describe, expect, it, vi } from 'vitest';
import { Standby } from '../../src/playback';
import { RESUME_WITHIN_MS, STALL_MS } from '../../src/playback/transport';
import { openClassroom } from './classroom';
import { FakeVideo } from './fake-video';

async function statusOfSource(video: FakeVideo, place: number): Promise<number> {
  const answer = await fetch(video.sources.at(place)!.uri);
  await answer.arrayBuffer();
  return answer.status;
}

describe('a stream', () => {
  it('starts on a prepared link without a request, and passes over an expired one', async () => {
    const { watch, phone, classes, clock } = await openClassroom();
    const outcome = await phone.engine.api.call('videoLink', { params: { id: classes[0].id } });
    const link = outcome.kind === 'ok' ? outcome.value : undefined;
    const asked = () => phone.link.requests.filter(({ path }) => path.endsWith('/video')).length;
    const first = await watch({ link });
    expect([asked(), await statusOfSource(first.video, 0)]).toEqual([1, 200]);
    await first.leave();

    await clock.advance(7 * HOUR);
    const second = await watch({ link });
    expect([asked(), await statusOfSource(second.video, 0)]).toEqual([2, 200]);
  });

  it.each(['fail', 'starve'] as const)('renews an expired link unnoticed (%s)', async (fault) => {
    const { watch, clock, stored } = await openClassroom();
    const { video, transport, settled, leave } = await watch();
    await video.run(100, 10);
    transport.pause();
    await clock.advance(7 * HOUR);
    transport.play();
    await video.run(20);
    video[fault]();
    expect(transport.phase).toBe('loading');
    await settled();

    expect([await statusOfSource(video, 0), await statusOfSource(video, 1)]).toEqual([403, 200]);
    expect(video).toMatchObject({ positionSec: 120, playing: true });
    await video.run(10);
    await leave();
    expect(stored()?.playedRanges).toEqual([[0, 130]]);
  });

  it('tells the student when a new link fails too, and Retry plays from the same second', async () => {
    const { watch } = await openClassroom();
    const { video, transport, settled } = await watch();
    await video.run(42);
    video.fail();
    await settled();
    video.fail();
    expect(transport.feed.state).toEqual({ kind: 'failed', trouble: { kind: 'stream-broken' } });

    transport.retry('stream');
    await settled();
    expect(video).toMatchObject({ positionSec: 42, playing: true });
  });

  it('gives each later fault its own silent try', async () => {
    const { watch } = await openClassroom();
    const { video, transport, settled } = await watch();
    for (let fault = 0; fault < 3; fault += 1) {
      await video.run(10);
      video.fail();
      await settled();
    }
    expect([transport.phase, video.positionSec]).toEqual(['playing', 30]);
  });

  it('reloads a stall at the same second, and gives up on a second one', async () => {
    const { watch, clock } = await openClassroom();
    const { video, transport, settled } = await watch();
    await video.run(42);
    video.stuck = true;
    video.starve();
    await clock.advance(STALL_MS.first);
    await settled();
    expect([video.sources.length, transport.phase]).toEqual([2, 'loading']);
    await clock.advance(STALL_MS.second);
    expect([transport.phase, transport.positionSec]).toEqual(['failed', 42]);
  });

  it.each([
    ['playing after a short break', 5_000, true],
    ['paused after a long one', RESUME_WITHIN_MS + 1, false],
  ])('comes back by itself after a dropped link, %s', async (_, awayMs, playing) => {
    const { watch, phone, clock, stored } = await openClassroom();
    const { video, transport, settled } = await watch();
    await video.run(47);
    phone.link.setNetwork('none');
    video.fail();
    await settled();
    expect(transport.feed.state).toMatchObject({ trouble: { kind: 'offline' } });
    await vi.waitFor(() => expect(stored()?.positionSec).toBe(47));

    await clock.advance(awayMs);
    phone.link.setNetwork('wifi');
    await vi.waitFor(() => expect(video.sources).toHaveLength(2));
    expect(video).toMatchObject({ positionSec: 47, playing });
  });

  it.each(['dropped', 'gateway-error'] as const)(
    'comes back when only the server was away (%s)',
    async (fault) => {
      const { watch, phone, clock } = await openClassroom();
      phone.link.fault = () => fault;
      const { transport, opened } = await watch();
      await phone.sync();
      expect(transport.phase).toBe('failed');
      phone.link.fault = () => 'none';
      await clock.advance(60_000);
      await vi.waitFor(() => expect(transport.phase).toBe('playing'));
      await vi.waitFor(() => expect(opened.material.content).not.toBeNull());
    },
  );

  it("shows the server's refusal when enrolment has ended", async () => {
    const { watch, server, student } = await openClassroom();
    await server.unenrol(student.email);
    const { transport } = await watch();
    expect(transport.feed.state).toMatchObject({ trouble: { code: 'not_enrolled' } });
  });

  it('loads nothing into a video that was left while its link was on the way', async () => {
    const { watch, phone } = await openClassroom();
    const { video, leave } = await watch();
    video.fail();
    await leave();
    await Promise.all([phone.sync(), ...phone.link.onTheWire]);
    expect(video.sources).toHaveLength(1);
  });
});

describe('a download on standby', () => {
  async function standBy() {
    const room = await openClassroom();
    const { playback, progress } = room.phone.engine;
    const [outline] = room.classes;
    await room.download();
    await progress.save(outline, 252, []);
    const video = new FakeVideo((ms) => room.clock.advance(ms));
    const standby = new Standby(playback, outline, video);
    await vi.waitFor(() => expect(video.positionSec).toBe(252));
    const open = () => playback.open(outline, { video, file: standby.take() });
    return { ...room, outline, video, standby, open };
  }

  it('is silent, and then plays without loading again from the latest position', async () => {
    const { video, open, phone, outline, stored } = await standBy();
    expect(video.playing).toBe(false);
    await phone.engine.progress.save(outline, 300, []);
    const opened = open();
    await video.run(5);
    opened.close();
    expect(video.sources).toHaveLength(1);
    await vi.waitFor(() => expect(stored()?.playedRanges).toEqual([[300, 305]]));
  });

  it('is loaded afresh if it failed meanwhile', async () => {
    const { video, open } = await standBy();
    video.fail();
    open();
    await vi.waitFor(() => expect(video).toMatchObject({ positionSec: 252, playing: true }));
  });

  it('lets go of its file when it is not used', async () => {
    const { standby, phone, outline } = await standBy();
    standby.close();
    await phone.engine.downloads.remove([outline.id]);
    await vi.waitFor(() => expect(phone.downloadFakes.usedBytes).toBe(0));
  });
});

describe('a download', () => {
  it('plays with its text while the server accepts connections and never answers', async () => {
    const { watch, phone, download } = await openClassroom();
    await download();
    phone.link.fault = () => 'hangs';
    await phone.launch();
    const { video, transport, opened } = await watch();
    await video.run(2);
    expect([transport.feed.state.kind, transport.phase]).toEqual(['file', 'playing']);
    await vi.waitFor(() => expect(opened.material.content?.captions).toHaveLength(2));
  });

  it('takes over from a failed stream at the same second', async () => {
    const { watch, phone, download } = await openClassroom();
    const { video, transport, settled } = await watch();
    await video.run(30);
    await download();
    phone.link.setNetwork('none');
    video.fail();
    await settled();
    expect(transport.phase).toBe('failed');
    transport.retry('download');
    await settled();
    expect(transport.feed.state.kind).toBe('file');
    expect(video).toMatchObject({ positionSec: 30, playing: true });
  });

  it('gives way to the stream when the file will not play', async () => {
    const { watch, download } = await openClassroom();
    await download();
    const { video, transport, settled } = await watch({ atSec: 60 });
    video.fail();
    await settled();
    expect([transport.feed.state.kind, video.positionSec]).toEqual(['stream', 60]);
  });

  it('does not play offline once expired, and the class plays again online', async () => {
    const { watch, phone, download, clock } = await openClassroom();
    await download();
    phone.link.setNetwork('none');
    await clock.advance(31 * DAY);
    const { video, transport } = await watch();
    expect(transport.feed.state).toMatchObject({ trouble: { kind: 'download-expired' } });
    expect(video.sources).toEqual([]);
    phone.link.setNetwork('wifi');
    await vi.waitFor(() => expect(transport.phase).toBe('playing'));
  });
});
