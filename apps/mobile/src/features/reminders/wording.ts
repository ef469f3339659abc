import type { Notice } from '@lectern/domain/reminders';
import type { Engine } from '@lectern/offline';
import type { ActionOutcome } from '@lectern/offline/reminders';
import { formatDay, formatTime } from '@/ui';

const dayAndTime = (moment: number): string => `${formatDay(moment)} at ${formatTime(moment)}`;

/** `Due since 19:00`, `Due since yesterday` or `None due`. The reminders come oldest first. */
export function describeDue([oldest]: Notice[]): string {
  if (!oldest) return 'None due';
  const day = formatDay(oldest.at);
  return `Due since ${day === 'today' ? formatTime(oldest.at) : day}`;
}

export function explainNothingDue({ progress, reminders }: Engine): string {
  const step = progress.nextStep;
  if (step.kind === 'enrolment-ended') return 'Study reminders stopped when your enrolment ended.';
  if (!reminders.prefs.studyReminders) return 'Study reminders are switched off.';
  return 'target' in step
    ? 'Nothing is due. You get a reminder on each day that you have not watched a class.'
    : 'You have no class left to watch. Reminders start again when one is added.';
}

/** What to tell the student after an action, if anything. */
export function describeOutcome(outcome: ActionOutcome): string | null {
  switch (outcome.kind) {
    case 'snoozed':
      // Android snoozes without opening the app, which may be opened much later.
      return outcome.until > Date.now() ? `We'll remind you ${dayAndTime(outcome.until)}` : null;
    case 'added':
      return `Added to your calendar for ${dayAndTime(outcome.start)}`;
    case 'already-added':
      return `Already in your calendar for ${dayAndTime(outcome.start)}`;
    case 'offered':
      return `Open the downloaded file to add it for ${dayAndTime(outcome.start)}`;
    case 'failed':
      return outcome.action === 'calendar'
        ? "Couldn't add the event. Check that this phone has a calendar, then try again."
        : "Couldn't save the reminder. Free some space, then try again.";
    case 'calendar-denied':
      return 'Not added, since calendar access is off';
    case 'open':
      return null;
  }
}
