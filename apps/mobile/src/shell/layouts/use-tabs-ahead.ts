import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect } from 'react';
import { TABS } from './tabs';

/** Long enough for the screen before to be drawn, and shorter than a student takes to read Home. */
const PAUSE_MS = 150;

/** While Home is on screen, draws the daily tabs one by one, so that a tap only has to show them. */
export function useTabsAhead({ state, descriptors }: BottomTabBarProps, atHome: boolean): void {
  // A tab that was never opened is listed with a stand-in, whose own route has no key.
  const unopened = state.routes.filter(({ key }) => descriptors[key]?.route.key === undefined);
  const next = TABS.find((tab) => tab.ahead && unopened.some(({ name }) => name === tab.name));
  useEffect(() => {
    if (!next || !atHome) return;
    const timer = setTimeout(() => router.prefetch(next.href), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [next, atHome]);
}
