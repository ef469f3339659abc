import type { ClassOutline } from '@lectern/domain';
import { when } from 'mobx';
import { useRef } from 'react';
import { openClass } from '@/features/course';
import { useEngine } from '@/shell';
import { beginAhead } from './showing';
import { usePreparedStream } from './stream-link';

const LONGEST_WAIT_MS = 60;

/**
 * Gives the function that opens a class in the least time: its link is fetched before the tap, and
 * its video starts with the tap. Call it from an `observer`.
 */
export function useQuickStart(outline: ClassOutline): () => void {
  const { playback } = useEngine();
  const link = usePreparedStream(outline.id);
  const starting = useRef(false);
  return () => {
    if (starting.current) return;
    starting.current = true;
    const { feed } = beginAhead(playback, outline, { link }).opened.transport;
    const draw = (): void => {
      starting.current = false;
      openClass(outline.id);
    };
    // Drawing the screen holds the thread, so the video is sent on its way first.
    void when(() => feed.state.kind !== 'opening', { timeout: LONGEST_WAIT_MS })
      .catch(() => undefined)
      .then(() => setTimeout(draw));
  };
}
