import type { ClassContent } from '@lectern/domain';
import type { Outcome } from '@lectern/offline';
import { useEffect, useState } from 'react';
import { useEngine } from '@/shell';

interface Reading {
  /** Null while it is being read. */
  outcome: Outcome<ClassContent> | null;
  retry: () => void;
}

/** A class's text, from its download or the server. Call it from an `observer` keyed by the class. */
export function useClassContent(classId: string): Reading {
  const { playback } = useEngine();
  const [material] = useState(() => playback.materialOf(classId));
  useEffect(() => {
    if (!material.content) void material.load();
  }, [material]);
  return { outcome: material.outcome, retry: () => void material.load() };
}
