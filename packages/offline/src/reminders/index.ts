export {
  pushMessageSchema,
  type CalendarEvent,
  type DeviceCalendar,
  type Permission,
  type PushAction,
  type PushButton,
  type PushChannel,
  type PushMessage,
  type PushReceiver,
  type ReminderPorts,
} from './ports';
export { Reminders, type ActionOutcome } from './reminders';
