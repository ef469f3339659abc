import type { ClassContent } from '@lectern/domain';
import type { Failure, Outcome } from '@lectern/offline';
import { useEffect, useState } from 'react';
import { useEngine } from '@/shell';

const NOT_READ: Failure = { kind: 'transient', message: "Couldn't read it from this phone." };

interface Reading {
  /** Null while it is being read. */
  outcome: Outcome<ClassContent> | null;
  retry: () => void;
}

/** A class's text, from its download or the server. Key the component by the class. */
export function useClassContent(classId: string): Reading {
  const { content, report } = useEngine();
  const [outcome, setOutcome] = useState<Outcome<ClassContent> | null>(null);
  useEffect(() => {
    if (outcome) return;
    content.read(classId).then(setOutcome, (error: unknown) => {
      report(error);
      setOutcome(NOT_READ);
    });
  }, [content, report, classId, outcome]);
  return { outcome, retry: () => setOutcome(null) };
}
