import { usePathname, useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect, useRef } from 'react';
import { useEngine } from '@/shell';
import { ConfirmSheet, showToast } from '@/ui';
import { openSettings } from './open-settings';
import { PageNotification } from './page-notification';
import { describeOutcome } from './wording';

/** Mounted once, just above the signed-in screens: it shows what came of a notification. */
export const ReminderHost = observer(function ReminderHost(): ReactElement {
  const { reminders } = useEngine();
  const { outcome, calendar } = reminders;
  // The module's own `router` throws during the first render, when a tap that launched the app acts.
  const router = useRouter();
  const pathname = usePathname();
  useAskAfterClass(pathname.startsWith('/class/'));

  useEffect(() => {
    if (!outcome || outcome !== reminders.outcome) return;
    reminders.setOutcome(null);
    if (outcome.kind === 'open') {
      const { classId, exerciseId } = outcome.text;
      const path = exerciseId ? `/essay/${exerciseId}` : `/class/${classId}`;
      if (path !== pathname) router.push(exerciseId ? `${path}?classId=${classId}` : path);
      return;
    }
    if (outcome.kind === 'calendar-denied' && reminders.calendar.needsExplaining) return;
    const message = describeOutcome(outcome);
    if (message) showToast(message, { error: outcome.kind === 'failed' });
  }, [outcome, pathname, reminders, router]);

  return (
    <>
      <PageNotification />
      <ConfirmSheet
        visible={calendar.needsExplaining}
        title="Calendar access is off"
        message={`Lectern can't add study sessions without it, so reminders no longer offer "Add to calendar". Allow calendar access in your phone's settings to get it back.`}
        confirmLabel="Open settings"
        cancelLabel="Not now"
        onClose={() => calendar.markExplained()}
        onConfirm={() => {
          calendar.markExplained();
          openSettings();
        }}
      />
    </>
  );
});

/** Permission is asked for on leaving a class, when a reminder to come back means something. */
function useAskAfterClass(inClass: boolean): void {
  const { reminders } = useEngine();
  const wasInClass = useRef(false);
  useEffect(() => {
    if (wasInClass.current && !inClass) void reminders.offerNotifications();
    wasInClass.current = inClass;
  }, [inClass, reminders]);
}
