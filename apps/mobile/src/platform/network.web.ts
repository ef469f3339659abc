import type { NetworkKind, NetworkMonitor } from '@lectern/offline';

/** The Network Information API, whose `type` only browsers on phones fill in. */
const { connection } = navigator as { connection?: EventTarget & { type?: string } };

// expo-network calls every connection unknown here, which would hold back every download.
function readKind(): NetworkKind {
  if (!navigator.onLine) return 'none';
  const type = connection?.type ?? 'wifi';
  if (type === 'wifi' || type === 'ethernet') return 'wifi';
  return type === 'cellular' ? 'cellular' : 'unknown';
}

export const network: NetworkMonitor = {
  read: async () => readKind(),
  subscribe(listener) {
    const subscription = new AbortController();
    const { signal } = subscription;
    const report = (): void => listener(readKind());
    window.addEventListener('online', report, { signal });
    window.addEventListener('offline', report, { signal });
    connection?.addEventListener('change', report, { signal });
    return () => subscription.abort();
  },
};
