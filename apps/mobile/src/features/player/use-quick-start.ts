import type { ClassOutline } from '@lectern/domain';
import { Standby } from '@lectern/offline/playback';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { openClass } from '@/features/course';
import { createVideo, type Video } from '@/platform/video';
import { useEngine } from '@/shell';
import { beginAhead } from './showing';
import { usePreparedStream } from './stream-link';

/** The screen that offers the class is drawn first. */
const STANDBY_AFTER_MS = 300;

/** Keeps a downloaded class loaded while the screen is in view, and gives the way to take it. */
function useStandby(outline: ClassOutline) {
  const { playback, downloads, device } = useEngine();
  const wanted = device.foreground && downloads.playsOffline(outline.id);
  const version = wanted ? downloads.of(outline.id)?.copy?.updatedAt : undefined;
  const held = useRef<{ standby: Standby; video: Video }>(null);

  useFocusEffect(
    useCallback(() => {
      if (version === undefined) return;
      const timer = setTimeout(() => {
        const video = createVideo();
        held.current = { video, standby: new Standby(playback, outline, video) };
      }, STANDBY_AFTER_MS);
      return () => {
        clearTimeout(timer);
        held.current?.video.release();
        held.current?.standby.close();
        held.current = null;
      };
    }, [playback, outline, version]),
  );

  return () => {
    const taken = held.current;
    held.current = null;
    return { video: taken?.video, file: taken?.standby.take() };
  };
}

/**
 * Gives the function that opens a class in the least time: its link or its file is made ready
 * before the tap, and its video starts with the tap. Call it from an `observer`.
 */
export function useQuickStart(outline: ClassOutline): () => void {
  const { playback } = useEngine();
  const link = usePreparedStream(outline.id);
  const takeStandby = useStandby(outline);
  const starting = useRef(false);
  return () => {
    if (starting.current) return;
    starting.current = true;
    beginAhead(playback, outline, { link, ...takeStandby() });
    // Drawing the screen holds the thread, so the video's request goes out first.
    setTimeout(() => {
      starting.current = false;
      openClass(outline.id);
    });
  };
}
