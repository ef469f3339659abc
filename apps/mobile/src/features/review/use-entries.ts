import type { ReviewEntry } from '@lectern/offline/review';
import { autorun } from 'mobx';
import { useEffect, useState } from 'react';
import { useEngine } from '@/shell';
import { afterPaint } from '@/ui';

/** The list, a frame behind the store: it lies under a round, whose answers must not wait for it. */
export function useEntries(): ReviewEntry[] {
  const { review } = useEngine();
  const [entries, setEntries] = useState(() => review.entries);
  useEffect(() => autorun(() => setEntries(review.entries), { scheduler: afterPaint }), [review]);
  return entries;
}
