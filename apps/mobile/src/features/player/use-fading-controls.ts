import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

const LINGER_MS = 3_000;

export interface FadingControls {
  shown: boolean;
  /** Shows the controls and starts their time afresh. */
  wake: () => void;
  hide: () => void;
}

/** Browsers do not tell. There, faded controls stay in reach and return when focused. */
function useScreenReader(): boolean {
  const [enabled, setEnabled] = useState(false);
  useEffect(() => {
    if (Platform.OS === 'web') return;
    void AccessibilityInfo.isScreenReaderEnabled().then(setEnabled);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setEnabled);
    return () => subscription.remove();
  }, []);
  return enabled;
}

/**
 * Controls that leave the picture a few seconds after their last use. While `held` they return and
 * stay, but `hide` still works, so that a paused slide can be read.
 */
export function useFadingControls(held: boolean): FadingControls {
  const pinned = useScreenReader();
  // Counts uses, so that each restarts the timer. Zero is hidden.
  const [uses, setUses] = useState(1);
  const wake = useCallback(() => setUses((count) => count + 1), []);
  const hide = useCallback(() => setUses(0), []);
  const [wasHeld, setWasHeld] = useState(held);
  if (held !== wasHeld) {
    setWasHeld(held);
    if (held) wake();
  }
  useEffect(() => {
    if (held || uses === 0) return;
    const timer = setTimeout(hide, LINGER_MS);
    return () => clearTimeout(timer);
  }, [held, uses, hide]);
  return { shown: pinned || uses > 0, wake, hide };
}
