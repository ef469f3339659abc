import { SECOND, type ClassOutline } from '@lectern/domain';
import type { OpenClass, OpenOptions, Playback } from '@lectern/offline/playback';
import { createVideo, type Video } from '@/platform/video';

/** A class that no screen has claimed by then is stopped. */
const UNCLAIMED_MS = 10 * SECOND;

type Start = Omit<OpenOptions, 'video'> & { video?: Video };

/** An open class with the video that plays it. */
export interface Showing {
  opened: OpenClass;
  video: Video;
}

let ahead: { playback: Playback; showing: Showing; timer: ReturnType<typeof setTimeout> } | null =
  null;

function begin(playback: Playback, outline: ClassOutline, start: Start): Showing {
  const video = start.video ?? createVideo();
  return { video, opened: playback.open(outline, { ...start, video }) };
}

function takeAhead(): typeof ahead {
  const taken = ahead;
  ahead = null;
  if (taken) clearTimeout(taken.timer);
  return taken;
}

function dropAhead(): void {
  const taken = takeAhead();
  if (taken) endShowing(taken.showing);
}

/** Starts a class before its screen exists, so that the video loads while the screen is drawn. */
export function beginAhead(playback: Playback, outline: ClassOutline, start: Start): Showing {
  dropAhead();
  const showing = begin(playback, outline, start);
  ahead = { playback, showing, timer: setTimeout(dropAhead, UNCLAIMED_MS) };
  return showing;
}

/** The class that was started ahead for this screen, or else a fresh start. */
export function beginShowing(playback: Playback, outline: ClassOutline, start: Start): Showing {
  const fits = ahead?.playback === playback && ahead.showing.opened.outline.id === outline.id;
  const taken = fits && start.atSec === undefined && takeAhead();
  if (taken) return taken.showing;
  dropAhead();
  return begin(playback, outline, start);
}

export function endShowing({ opened, video }: Showing): void {
  opened.close();
  video.release();
}
