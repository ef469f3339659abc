import { useRef, useState } from 'react';
import { useEngine } from '@/shell';

export const NOT_SAVED = "Couldn't save on this phone. Free some space, then try again.";

interface Save {
  /** Whether the last try failed. */
  failed: boolean;
  /** Ignored while an earlier call is under way, so that a double tap saves once. */
  save: (work: () => Promise<void>) => void;
}

export function useSave(): Save {
  const { report } = useEngine();
  const [failed, setFailed] = useState(false);
  const busy = useRef(false);
  const run = async (work: () => Promise<void>): Promise<void> => {
    if (busy.current) return;
    busy.current = true;
    try {
      await work();
      setFailed(false);
    } catch (error) {
      report(error);
      setFailed(true);
    } finally {
      busy.current = false;
    }
  };
  return { failed, save: (work) => void run(work) };
}
