import type { DeviceCalendar, Permission } from '@lectern/offline/reminders';
import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

const WRITE_ONLY = true;
const OWN_NAME = 'Lectern';
const OWN_COLOUR = '#047857';

/** One refusal counts as denied, although Android would ask a second time. */
function permissionOf({ granted, status }: Calendar.PermissionResponse): Permission {
  if (granted) return 'granted';
  return status === 'undetermined' ? 'askable' : 'denied';
}

/** Android has no default calendar, and a phone without an account may have none at all. */
async function chooseCalendar(): Promise<Calendar.ExpoCalendar> {
  if (Platform.OS === 'ios') return Calendar.getDefaultCalendarSync();
  const calendars = await Calendar.getCalendars(Calendar.EntityTypes.EVENT);
  const usable = calendars.filter((each) => each.isVisible && each.allowsModifications);
  return (
    usable.find((each) => each.isPrimary) ??
    usable[0] ??
    Calendar.createCalendar({
      title: OWN_NAME,
      name: OWN_NAME,
      color: OWN_COLOUR,
      ownerAccount: OWN_NAME,
      accessLevel: Calendar.CalendarAccessLevel.OWNER,
      source: { name: OWN_NAME, type: Calendar.SourceType.LOCAL, isLocalAccount: true },
    })
  );
}

export const calendar: DeviceCalendar = {
  permission: async () => permissionOf(await Calendar.getCalendarPermissions(WRITE_ONLY)),
  requestPermission: async () =>
    permissionOf(await Calendar.requestCalendarPermissions(WRITE_ONLY)),
  async add({ title, start, end }) {
    const chosen = await chooseCalendar();
    await chosen.createEvent({ title, startDate: new Date(start), endDate: new Date(end) });
    return 'added';
  },
};
