import type * as Native from './background';

/** A closed page cannot sync. What it can keep is the app itself, so that it opens offline. */
export const keepWorkingWhenClosed: typeof Native.keepWorkingWhenClosed = async () => {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // With no connection the check for a newer worker fails, and the installed one carries on.
  await navigator.serviceWorker.register('/service-worker.js').catch(() => undefined);
};
