import { router } from 'expo-router';
import { useEffect } from 'react';
import { TABS } from './tab-list';

/** Long enough for the screen before to be drawn, and shorter than a student takes to read Home. */
const PAUSE_MS = 150;

/** While a tab's first screen is on top, draws the others one by one, ready for a tap. */
export function useTabsAhead(drawn: readonly { name: string }[], pathname: string): void {
  const next = TABS.find((tab) => tab.ahead && !drawn.some(({ name }) => name === tab.name));
  const resting = TABS.some(({ href }) => href === pathname);
  useEffect(() => {
    if (!next || !resting) return;
    const timer = setTimeout(() => router.prefetch(next.href), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [next, resting]);
}
