export { DueRemindersSheet } from './due-reminders-sheet';
export { ReminderHost } from './reminder-host';
export { NotificationSettingsScreen } from './settings-screen';
export { describeDue } from './wording';
