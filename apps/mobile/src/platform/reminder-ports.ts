import type { ReminderPorts } from '@lectern/offline/reminders';

export const reminderPorts: ReminderPorts = {};
