import { MINUTE } from '@lectern/domain';
import { useEffect, useState } from 'react';
import { useEngine } from '@/shell';

function greetingNow(): string {
  const hour = new Date().getHours();
  if (hour >= 5 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}

/** Home stays mounted for days, so the greeting follows the clock. */
export function useGreeting(): string {
  const { foreground } = useEngine().device;
  const [, setLastSeen] = useState(greetingNow);
  useEffect(() => {
    if (!foreground) return undefined;
    const timer = setInterval(() => setLastSeen(greetingNow()), MINUTE);
    return () => clearInterval(timer);
  }, [foreground]);
  return greetingNow();
}
