import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say a text when it appears. The `alert` role does that only on the web. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
