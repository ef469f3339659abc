import { MINUTE } from '@lectern/domain';
import type { DeviceCalendar } from '@lectern/offline/reminders';

/** A page cannot reach the calendar, so it hands the student a file that any calendar opens. */
export const calendar: DeviceCalendar = {
  permission: async () => 'granted',
  requestPermission: async () => 'granted',
  async add({ id, title, start, end }) {
    const { ICalCalendar } = await import('ical-generator');
    const file = new ICalCalendar({ prodId: { company: 'Lectern', product: 'Lectern' } });
    file.createEvent({ id, summary: title, start: new Date(start), end: new Date(end) });

    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([file.toString()], { type: 'text/calendar' }));
    link.download = 'study-session.ics';
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
    return 'offered';
  },
};
