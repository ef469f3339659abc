import type { ClassOutline } from '@lectern/domain';
import type { OpenClass } from '@lectern/offline/playback';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffectEvent, useLayoutEffect, useState } from 'react';
import { createVideo, type Video } from '@/platform/video';
import { useEngine } from '@/shell';
import { showToast } from '@/ui';
import { usePreparedLink } from './stream-link';
import { SAVE_FAILED } from './words';

export interface Showing {
  opened: OpenClass;
  video: Video;
}

/** Plays a class while the component is mounted, and pauses it while another screen covers it. */
export function useOpenClass(outline: ClassOutline, atSec: number | undefined): Showing | null {
  const { playback } = useEngine();
  const link = usePreparedLink(outline.id);
  const [showing, setShowing] = useState<Showing | null>(null);
  const open = useEffectEvent((video: Video) => playback.open(outline, { video, atSec, link }));

  useLayoutEffect(() => {
    const video = createVideo();
    const opened = open(video);
    // oxlint-disable-next-line react/set-state-in-effect -- a player needs a matching release
    setShowing({ opened, video });
    return () => {
      opened.close();
      video.release();
      void playback.saver.flush().then(() => {
        if (playback.saver.failed) showToast(SAVE_FAILED, { error: true });
      });
    };
  }, [playback]);

  useFocusEffect(useCallback(() => () => showing?.opened.transport.pause(), [showing]));
  return showing;
}
