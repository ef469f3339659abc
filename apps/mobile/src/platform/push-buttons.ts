import type { PushButton } from '@lectern/offline/reminders';

/** The same words on a system notification and inside the app. */
export const BUTTON_LABELS: Record<PushButton, string> = {
  later: 'Remind me later',
  calendar: 'Add to calendar',
};
