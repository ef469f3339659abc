import { failures } from '@lectern/offline';
import { useRef, useState } from 'react';
import { useEngine } from '@/shell';

interface Save {
  /** What to tell the student if the last try failed. */
  failure: string | null;
  /** Ignored while an earlier call is under way, so that a double tap saves once. */
  save: (work: () => Promise<void>) => void;
}

export function useSave(): Save {
  const { report } = useEngine();
  const [failure, setFailure] = useState<string | null>(null);
  const busy = useRef(false);
  const run = async (work: () => Promise<void>): Promise<void> => {
    if (busy.current) return;
    busy.current = true;
    try {
      await work();
      setFailure(null);
    } catch (error) {
      report(error);
      setFailure(failures.notStored.message);
    } finally {
      busy.current = false;
    }
  };
  return { failure, save: (work) => void run(work) };
}
