import { Platform } from 'react-native';

export const EntityTypes = { EVENT: 'event' };
export const CalendarAccessLevel = { OWNER: 'owner' };
export const SourceType = { LOCAL: 'local' };

export interface FakeCalendar {
  title: string;
  isVisible?: boolean;
  allowsModifications: boolean;
  isPrimary?: boolean;
  /** iOS only. */
  isDefault?: boolean;
}
interface NewEvent {
  title: string;
  startDate: Date;
  endDate: Date;
}
interface NewCalendar {
  title: string;
  accessLevel?: string;
  source?: { name?: string; isLocalAccount?: boolean };
}

const ios = Platform.OS === 'ios';

/** What the operating system keeps. */
export const device = {
  status: 'undetermined' as 'undetermined' | 'granted' | 'denied',
  answerPrompt: true,
  prompts: 0,
  calendars: [] as FakeCalendar[],
  events: [] as (NewEvent & { calendar: string })[],
};

export async function getCalendarPermissions(writeOnly?: boolean) {
  if (ios && !writeOnly) throw new Error('NSCalendarsFullAccessUsageDescription is missing.');
  const { status } = device;
  return { status, granted: status === 'granted', canAskAgain: !ios || status !== 'denied' };
}

export async function requestCalendarPermissions(writeOnly?: boolean) {
  const { granted, canAskAgain } = await getCalendarPermissions(writeOnly);
  if (!granted && canAskAgain) {
    device.prompts += 1;
    device.status = device.answerPrompt ? 'granted' : 'denied';
  }
  return getCalendarPermissions(writeOnly);
}

function requirePermission(): void {
  if (device.status !== 'granted') throw new Error('Calendar permission not found');
}

const shared = (calendar: FakeCalendar) => ({
  ...calendar,
  async createEvent(event: NewEvent) {
    requirePermission();
    if (!calendar.allowsModifications) throw new Error('The calendar is read-only.');
    device.events.push({ ...event, calendar: calendar.title });
  },
});

export function getDefaultCalendarSync() {
  if (!ios) throw new Error('Calendar.getDefaultCalendar is not available on android');
  requirePermission();
  const found = device.calendars.find(({ isDefault }) => isDefault);
  if (!found) throw new Error('Could not find the default calendar');
  return shared(found);
}

export async function getCalendars(entityType?: string) {
  requirePermission();
  if (ios && !entityType) throw new Error('Reminders permission not found');
  return device.calendars.map(shared);
}

export async function createCalendar({ title, accessLevel, source }: NewCalendar) {
  requirePermission();
  if (ios) throw new Error('Full calendar access is required.');
  if (!source?.name || !source.isLocalAccount) throw new Error('The calendar needs an account.');
  const calendar = { title, isVisible: true, allowsModifications: accessLevel === 'owner' };
  device.calendars.push(calendar);
  return shared(calendar);
}
