import { useSyncExternalStore } from 'react';
import type * as Native from './system-scheme';

const DARK = '(prefers-color-scheme: dark)';

// Chromium drops a query's change event if the query is read first, as `useColorScheme` does at
// every render. So one query is only listened to, and another only read.
const listened = matchMedia(DARK);
const read = matchMedia(DARK);

function subscribe(onChange: () => void): () => void {
  listened.addEventListener('change', onChange);
  return () => listened.removeEventListener('change', onChange);
}

export const useSystemScheme: typeof Native.useSystemScheme = () =>
  useSyncExternalStore(subscribe, () => (read.matches ? 'dark' : 'light'));
