export { Reminders } from './reminders';
export type { ReminderPorts } from './ports';
