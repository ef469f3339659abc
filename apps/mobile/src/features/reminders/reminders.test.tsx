import { DAY, HOUR, MINUTE } from '@lectern/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState, Linking, Platform } from 'react-native';
import { snoozeWhenClosed } from '@/platform/push';
import { dialog } from '../../../test/fakes/@react-native-community+datetimepicker';
import { device } from '../../../test/fakes/expo-calendar';
import { buttonsOf, fireAlarms, system, tap } from '../../../test/fakes/expo-notifications';
import { setUpApp } from '../../../test/support/app';

const app = setUpApp();
const android = Platform.OS === 'android';
const realNow = Date.now;
const NOON = new Date(2027, 1, 1, 12).getTime();
const REMINDER_TIME = NOON + 7 * HOUR;

const shown = () => [...system.tray.values()];
const waitingTimes = () => [...system.waiting.values()].map(({ trigger }) => trigger.date!);

/** Sets the phone's clock, which then runs on. */
async function travelTo(moment: number) {
  const offset = moment - realNow();
  Date.now = () => realNow() + offset;
  await fireAlarms();
}

async function signIn() {
  await app.college.addCourse();
  const student = await app.college.addStudent();
  return { student, engine: await app.signIn(student) };
}

async function reminded() {
  const { engine } = await signIn();
  await travelTo(REMINDER_TIME);
  const [reminder] = shown();
  expect(reminder?.request.content.title).toBe('Time to study');
  return { engine, reminder: reminder! };
}

beforeEach(async () => {
  Object.assign(AppState, { currentState: 'active' });
  Object.assign(system, {
    allowed: true,
    refusals: 0,
    switchedOff: false,
    answerPrompt: true,
    prompts: 0,
  });
  Object.assign(device, { status: 'granted', answerPrompt: true, prompts: 0, events: [] });
  device.calendars = [
    { title: 'Hidden', isVisible: false, allowsModifications: true, isPrimary: true },
    { title: 'Holidays', isVisible: true, allowsModifications: false },
    { title: 'Shared', isVisible: true, allowsModifications: true },
    { title: 'Mine', isVisible: true, allowsModifications: true, isPrimary: true, isDefault: true },
  ];
  await travelTo(NOON);
});

afterAll(() => {
  Date.now = realNow;
});

test('acceptance check 9: "Remind me later" brings the same reminder back an hour later', async () => {
  const { reminder } = await reminded();
  await app.open();
  await tap(reminder, 'Remind me later');
  expect(await screen.findByText("We'll remind you today at 20:00")).toBeTruthy();
  await waitFor(() => expect(system.lastResponse).toBeNull());

  await travelTo(REMINDER_TIME + 59 * MINUTE);
  expect(shown()).toEqual([]);
  await travelTo(REMINDER_TIME + 61 * MINUTE);
  const { title, body } = reminder.request.content;
  expect(shown()).toMatchObject([{ request: { content: { title, body } } }]);
});

test('"Remind me later" is carried out when it is what starts the engine', async () => {
  const { engine, reminder } = await reminded();
  const launch = async () => engine.reminders.start();
  await engine.reminders.stop();
  await snoozeWhenClosed(launch);
  Object.assign(AppState, { currentState: 'background' });
  const [later, calendar] = buttonsOf(reminder.request).map(({ options }) => options);
  expect([later?.opensAppToForeground, calendar?.opensAppToForeground]).toEqual([!android, true]);

  await tap(reminder, 'Remind me later');
  const snoozes = () => waitingTimes().filter((at) => at < REMINDER_TIME + 2 * HOUR);
  // Android may end the process as soon as its task has ended.
  if (android) expect(snoozes()).toHaveLength(1);
  else await launch();
  await waitFor(() => expect(snoozes()).toHaveLength(1));
  expect(shown()).toEqual([]);
});

test('acceptance check 10: "Add to calendar", tapped twice, makes one 1-hour event in the visible writable calendar', async () => {
  const { reminder } = await reminded();
  await app.open();
  await tap(reminder, 'Add to calendar');
  await tap(reminder, 'Add to calendar');
  expect(await screen.findByText('Added to your calendar for tomorrow at 19:00')).toBeTruthy();
  await waitFor(() => expect(system.lastResponse).toBeNull());
  expect(device.events).toEqual([
    {
      calendar: 'Mine',
      title: 'Class 1.1',
      startDate: new Date(REMINDER_TIME + DAY),
      endDate: new Date(REMINDER_TIME + DAY + HOUR),
    },
  ]);
  expect(shown()).toEqual([]);
});

test('on a phone with no calendar, Android makes one and iOS says so', async () => {
  Object.assign(device, { status: 'undetermined', calendars: [] });
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { reminder } = await reminded();
  await app.open();
  await tap(reminder, 'Add to calendar');
  expect(await screen.findByText(android ? /^Added to/ : /^Couldn't add the event/)).toBeTruthy();
  expect(device.events.map(({ calendar }) => calendar)).toEqual(android ? ['Lectern'] : []);
  logged.mockRestore();
});

test('denying the calendar is explained, and takes its button off the reminders', async () => {
  Object.assign(device, { status: 'undetermined', answerPrompt: false });
  const { reminder } = await reminded();
  await app.open();
  await tap(reminder, 'Add to calendar');
  expect(await screen.findByText('Calendar access is off')).toBeTruthy();
  await fireEvent.press(screen.getByRole('button', { name: 'Not now' }));
  await waitFor(() => expect(screen.queryByText('Calendar access is off')).toBeNull());
  await waitFor(() => expect(system.lastResponse).toBeNull());
  const buttons = [...system.waiting.values()].flatMap(buttonsOf);
  expect(buttons.map(({ buttonTitle }) => buttonTitle)).toEqual(Array(14).fill('Remind me later'));
  expect(device.prompts).toBe(1);
});

test('a tap that launches the app opens the class, and leaving a class asks for permission', async () => {
  const { engine, reminder } = await reminded();
  await engine.reminders.stop();
  await tap(reminder);
  system.allowed = false;
  engine.reminders.start();
  await waitFor(() => expect(system.lastResponse).toBeNull());
  await app.open();
  expect(await screen.findByText(/Class 1 of 3/)).toBeTruthy();
  expect(system.prompts).toBe(0);
  router.back();
  await waitFor(() => expect(system.prompts).toBe(1));
});

test('an alarm that goes off late, in quiet hours, shows nothing in the open app', async () => {
  await signIn();
  await travelTo(REMINDER_TIME + 4 * HOUR);
  expect(waitingTimes()).toHaveLength(13);
  expect(shown()).toEqual([]);
});

test.each([
  ['refused at the prompt', { allowed: false, refusals: 2 }],
  ['switched off afterwards', android ? { switchedOff: true } : { allowed: false, refusals: 1 }],
])(
  'acceptance check 12: with notifications %s, the settings offer "Open settings"',
  async (_, state) => {
    Object.assign(system, state);
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    openSettings.mockClear();
    await signIn();
    await app.open('/notifications');
    await fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
    expect(openSettings).toHaveBeenCalledTimes(1);
    expect(screen.queryByRole('button', { name: 'Allow notifications' })).toBeNull();
    expect(waitingTimes()).toEqual([]);

    app.session.setForeground(false);
    Object.assign(system, { allowed: true, switchedOff: false });
    app.session.setForeground(true);
    await waitFor(() => expect(screen.queryByText('Notifications are off')).toBeNull());
    await waitFor(() => expect(waitingTimes()).toHaveLength(14));
  },
);

test('a student who was never asked allows notifications, and picks a time', async () => {
  system.allowed = false;
  const { student } = await signIn();
  await app.open('/notifications');
  await fireEvent.press(await screen.findByRole('button', { name: 'Allow notifications' }));
  await waitFor(() => expect(waitingTimes()).toHaveLength(14));

  const picked = new Date(2001, 0, 15, 21, 55);
  if (android) {
    await fireEvent.press(screen.getByRole('button', { name: 'Reminder time, 19:00' }));
    expect(dialog.current?.value.getHours()).toBe(19);
    dialog.current?.onValueChange({}, picked);
  } else await fireEvent(screen.getByLabelText('Reminder time'), 'valueChange', {}, picked);

  // Android's alarm may be late, so it keeps clear of the quiet hours at 22:00.
  const first = new Date(2027, 1, 1, 21, android ? 45 : 55).getTime();
  await waitFor(() => expect(Math.min(...waitingTimes())).toBe(first));
  await waitFor(async () => {
    const { body } = await app.college.callAs(student, 'GET', '/sync');
    expect(body.prefs).toMatchObject({ reminderTime: '21:55', deviceToken: null });
  });
});
