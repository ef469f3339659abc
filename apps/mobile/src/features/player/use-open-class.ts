import type { ClassOutline } from '@lectern/domain';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffectEvent, useLayoutEffect, useState } from 'react';
import { useEngine } from '@/shell';
import { showToast } from '@/ui';
import { beginShowing, endShowing, type Showing } from './showing';
import { usePreparedLink } from './stream-link';
import { SAVE_FAILED } from './words';

/** Plays a class while the component is mounted, and pauses it while another screen covers it. */
export function useOpenClass(outline: ClassOutline, atSec: number | undefined): Showing | null {
  const { playback } = useEngine();
  const link = usePreparedLink(outline.id);
  const [showing, setShowing] = useState<Showing | null>(null);
  const begin = useEffectEvent(() => beginShowing(playback, outline, { atSec, link }));

  useLayoutEffect(() => {
    const begun = begin();
    // oxlint-disable-next-line react/set-state-in-effect -- a player needs a matching release
    setShowing(begun);
    return () => {
      endShowing(begun);
      void playback.saver.flush().then(() => {
        if (playback.saver.failed) showToast(SAVE_FAILED, { error: true });
      });
    };
  }, [playback]);

  useFocusEffect(useCallback(() => () => showing?.opened.transport.pause(), [showing]));
  return showing;
}
