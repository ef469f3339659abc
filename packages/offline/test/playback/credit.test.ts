import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { SPEEDS } from '../../src/playback';
import { firstSkipped } from '../../src/playback/timeline';
import { SLACK_SEC } from '../../src/playback/watch-meter';
import { openClassroom } from './classroom';

const quarters = (max: number) => fc.integer({ min: 1, max: max * 4 }).map((count) => count / 4);
const action = fc.record({
  kind: fc.constantFrom(
    ...(['run', 'run', 'run', 'gap', 'seek', 'nudge', 'speed', 'pause', 'play'] as const),
    ...(['buffer', 'fail', 'outside-seek'] as const),
  ),
  seconds: quarters(12),
  targetSec: quarters(600),
  speed: fc.constantFrom(...SPEEDS),
});

it('credits exactly the seconds that were played, whatever the student does', async () => {
  const { watch, server, phone } = await openClassroom();
  const runs = 40;
  const course = await server.addCourse({ classes: runs * 4 });
  await phone.sync();
  const unwatched = course.disciplines[0]!.classes;

  const property = fc.asyncProperty(
    fc.array(action, { maxLength: 30, size: 'max' }),
    async (actions) => {
      const outline = unwatched.pop();
      const { video, transport, settled, leave } = await watch({ outline });
      for (const { kind, seconds, targetSec, speed } of actions) {
        if (kind === 'run') await video.run(seconds, 2);
        if (kind === 'gap') await video.run(seconds * 5, seconds * 5);
        if (kind === 'seek') transport.seekTo(targetSec);
        if (kind === 'nudge') transport.seekBy(seconds - 6);
        if (kind === 'speed') phone.engine.playback.preferences.setSpeed(speed);
        if (kind === 'pause') transport.pause();
        if (kind === 'play' && transport.phase !== 'failed') transport.play();
        if (kind === 'fail') video.fail();
        if (kind === 'buffer' && transport.phase === 'playing') {
          video.starve();
          await video.run(seconds, seconds);
          video.becomeReady();
        }
        if (kind === 'outside-seek' && transport.phase !== 'failed' && video.positionSec < 580) {
          // No player tells a jump within the slack from playing.
          video.emit({ kind: 'time', ...video.read() });
          video.seek(video.positionSec + SLACK_SEC + seconds);
          video.emit({ kind: 'time', ...video.read() });
        }
        await settled();
      }
      await leave();

      // Ranges are stored in whole seconds: one counts if its middle was played.
      const seconds = Array.from({ length: 600 }, (_, second) => second);
      const within = (ranges: [number, number][]) =>
        seconds.filter((second) =>
          ranges.some(([from, to]) => from <= second + 0.5 && second + 0.5 <= to),
        );
      const credited = within(phone.engine.progress.of(outline!.id)?.playedRanges ?? []);
      const played = within(video.played);
      const surelyPlayed = seconds.filter((second) =>
        video.played.some(([from, to]) => from < second + 0.5 && second + 0.5 < to),
      );
      expect(credited.filter((second) => !played.includes(second))).toEqual([]);
      expect(surelyPlayed.filter((second) => !credited.includes(second))).toEqual([]);
    },
  );
  await fc.assert(property, { seed: 4, numRuns: runs });
});

it('finds the first skipped part, passing over slivers while there is a real one', () => {
  const sliver: [number, number][] = [[1, 50]];
  expect(firstSkipped([], 60)).toEqual([0, 60]);
  expect(firstSkipped(sliver, 60)).toEqual([50, 60]);
  expect(firstSkipped(sliver, 50)).toEqual([0, 1]);
  expect(firstSkipped([[0, 60]], 60)).toBeUndefined();
});
