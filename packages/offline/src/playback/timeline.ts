import type { Cue, PlayedRange } from '@lectern/domain';

/** A shorter gap is a nudge of the seek bar, offered only when there is no real one. */
const WORTH_OFFERING_SEC = 3;

/** The caption at a moment. Cues that overlap are shown one under the other. */
export function captionAt(cues: readonly Cue[], positionSec: number): string {
  return cues
    .filter(({ startSec, endSec }) => startSec <= positionSec && positionSec < endSec)
    .map(({ text }) => text)
    .join('\n');
}

/** The first part of a class that the united ranges leave out. */
export function firstSkipped(
  watched: readonly PlayedRange[],
  durationSec: number,
): PlayedRange | undefined {
  const gaps = [0, ...watched.map(([, to]) => to)]
    .map((from, index): PlayedRange => [from, watched[index]?.[0] ?? durationSec])
    .filter(([from, to]) => from < to);
  return gaps.find(([from, to]) => to - from >= WORTH_OFFERING_SEC) ?? gaps[0];
}
