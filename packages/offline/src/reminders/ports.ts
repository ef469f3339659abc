export interface ReminderPorts {}
