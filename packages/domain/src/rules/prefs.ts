import type { NotificationPrefs } from '../contract/records';

export function defaultPrefs(studentId: string): NotificationPrefs {
  return {
    studentId,
    studyReminders: true,
    newContent: true,
    feedback: true,
    reminderTime: '19:00',
    quietStart: '22:00',
    quietEnd: '07:00',
    deviceToken: null,
  };
}
