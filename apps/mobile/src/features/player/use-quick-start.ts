import type { ClassOutline } from '@lectern/domain';
import { useRef } from 'react';
import { openClass } from '@/features/course';
import { useEngine } from '@/shell';
import { beginAhead } from './showing';
import { usePreparedStream } from './stream-link';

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
    beginAhead(playback, outline, { link });
    // Drawing the screen holds the thread, so the video's request goes out first.
    requestAnimationFrame(() => {
      starting.current = false;
      openClass(outline.id);
    });
  };
}
