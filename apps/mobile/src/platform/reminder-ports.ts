import type { ReminderPorts } from '@lectern/offline/reminders';
import { calendar } from './calendar';
import { push } from './push';

export const reminderPorts: ReminderPorts = { push, calendar };
