import { DAY, HOUR, MINUTE, SECOND } from '@lectern/domain';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import type { PushMessage } from '../src/reminders';
import type { TestPhone } from './support';
import { openCampus, watch } from './support/campus';

// The campus clock starts on 1 March at 09:00.
beforeEach(() => void vi.stubEnv('TZ', 'UTC'));
afterEach(() => void vi.unstubAllEnvs());

const timesOf = (messages: PushMessage[]) =>
  messages.map(({ at }) => new Date(at).toISOString().slice(5, 16));
const ofKind = (messages: PushMessage[], kind: string) =>
  messages.filter(({ text }) => text.kind === kind);
const eventually = (check: () => void) => vi.waitFor(check, { timeout: 20_000, interval: 5 });

async function relaunch(phone: TestPhone) {
  await phone.launch();
  await phone.sync();
}

async function signedIn() {
  const campus = await openCampus();
  const phone = await campus.addPhone();
  return { ...campus, phone, system: phone.reminderFakes };
}

/** The phone at 19:00, with that day's reminder in its tray. */
async function reminded() {
  const setting = await signedIn();
  await setting.clock.advance(10 * HOUR);
  await setting.phone.sync();
  return { ...setting, reminder: setting.system.shown[0]! };
}

describe('the daily reminder', () => {
  test('set to 21:00, comes once on each of three days that the app stays closed', async () => {
    const { phone, system, clock, classes } = await signedIn();
    await phone.engine.reminders.savePrefs({ reminderTime: '21:00' });
    phone.kill();
    await clock.advance(3 * DAY);
    expect(timesOf(system.shown)).toEqual(['03-01T21:00', '03-02T21:00', '03-03T21:00']);

    await relaunch(phone);
    expect(phone.engine.reminders.due).toHaveLength(3);
    expect(system.waiting).toHaveLength(14);
    await watch(phone, classes[0]!, 0, 30);
    expect(phone.engine.reminders.due).toEqual([]);
    await eventually(() => expect(system.shown).toEqual([]));
  });

  test("watching at 18:00 drops today's at 21:00 and keeps tomorrow's, on every phone", async () => {
    const { phone, system, clock, classes, addPhone } = await signedIn();
    await phone.engine.reminders.savePrefs({ reminderTime: '21:00' });
    await phone.sync();
    const tablet = await addPhone();
    expect(timesOf(tablet.reminderFakes.waiting)[0]).toBe('03-01T21:00');
    await clock.advance(9 * HOUR);
    await Promise.all([phone.sync(), tablet.sync()]);

    await watch(phone, classes[0]!, 0, 30);
    await eventually(() => expect(timesOf(system.waiting)[0]).toBe('03-02T21:00'));
    await phone.sync();
    await tablet.sync();
    expect(timesOf(tablet.reminderFakes.waiting)[0]).toBe('03-02T21:00');
  });

  test('keeps 21:00 through a daylight-saving change, and after a change of zone', async () => {
    vi.stubEnv('TZ', 'America/New_York');
    const { phone, system } = await signedIn();
    await phone.engine.reminders.savePrefs({ reminderTime: '21:00' });
    expect(timesOf(system.waiting).slice(-2)).toEqual(['03-14T02:00', '03-15T01:00']);

    phone.session.setForeground(false);
    vi.stubEnv('TZ', 'UTC');
    phone.session.setForeground(true);
    await eventually(() => expect(timesOf(system.waiting).at(-1)).toBe('03-14T21:00'));
    expect(system.waiting).toHaveLength(14);
  });

  test("follows the phone's own clock when that is days wrong", async () => {
    const { phone, system, classes } = await signedIn();
    phone.skewMs = -3 * DAY;
    await phone.sync();
    await watch(phone, classes[0]!, 0, 30);
    await phone.sync();
    expect(timesOf(system.waiting)[0]).toBe('02-27T19:00');
  });

  test('saving progress, syncing and relaunching reschedule nothing', async () => {
    const { phone, system, clock, classes } = await signedIn();
    await watch(phone, classes[0]!, 0, 10);
    await phone.sync();
    const { changes } = system;
    for (let second = 10; second < 100; second += 10) {
      await clock.advance(10 * SECOND);
      await watch(phone, classes[0]!, second, second + 10);
    }
    await relaunch(phone);
    expect(system.changes).toBe(changes);
  });

  test('names the next class, and ends with the enrolment', async () => {
    const { phone, system, classes, server, student } = await signedIn();
    await watch(phone, classes[0]!, 0, 600);
    await phone.sync();
    expect(new Set(system.waiting.map(({ text }) => text.className))).toEqual(
      new Set([classes[1]!.title]),
    );
    await server.unenrol(student.email);
    await phone.sync();
    expect(system.waiting).toEqual([]);
  });

  test('comes due offline, without permission, and is scheduled once that is given', async () => {
    const { addPhone, clock } = await openCampus();
    const phone = await addPhone();
    const system = phone.reminderFakes;
    system.pushPermission.state = 'denied';
    phone.link.setNetwork('none');
    await clock.advance(10 * HOUR);
    await eventually(() => expect(phone.engine.reminders.notifier.denied).toBe(true));
    expect(phone.engine.reminders.due).toHaveLength(1);
    expect(system.shown).toEqual([]);

    phone.session.setForeground(false);
    system.pushPermission.state = 'granted';
    phone.session.setForeground(true);
    await eventually(() => expect(system.waiting).toHaveLength(14));
  });

  test('that arrives late, in quiet hours, is not shown', async () => {
    const { phone, system, clock, reminder } = await reminded();
    await clock.advance(4 * HOUR);
    system.emit(reminder);
    expect(system.delivered).toHaveLength(1);
    expect(phone.engine.reminders.due).toHaveLength(1);
  });
});

describe('acting on a reminder', () => {
  test('"Remind me later" from a killed app brings it back in an hour, once', async () => {
    const { phone, system, clock, reminder } = await reminded();
    phone.kill();
    await system.tap(reminder, 'later');
    await relaunch(phone);
    expect(system.shown).toEqual([]);
    expect(phone.engine.reminders.due).toEqual([]);

    await clock.advance(30 * MINUTE);
    await relaunch(phone);
    await system.tap(reminder, 'later');
    await clock.advance(30 * MINUTE);
    expect(system.shown).toEqual([{ ...reminder, at: reminder.at + HOUR }]);
    await eventually(() => expect(phone.engine.reminders.due).toHaveLength(1));
  });

  test('a snooze into quiet hours waits for their end', async () => {
    const { system, clock, reminder } = await reminded();
    await clock.advance(2.5 * HOUR);
    await system.tap(reminder, 'later');
    expect(timesOf(system.waiting)[0]).toBe('03-02T07:00');
  });

  test('a tap opens the class once', async () => {
    const { phone, system, reminder, classes } = await reminded();
    const { reminders } = phone.engine;
    await system.tap(reminder);
    expect(reminders.outcome).toMatchObject({ kind: 'open', text: { classId: classes[0]!.id } });
    expect(reminders.due).toEqual([]);
    reminders.setOutcome(null);
    await system.tap(reminder);
    expect(reminders.outcome).toBeNull();
  });

  test('"Add to calendar" makes one event, however often it is tapped', async () => {
    const { phone, system, reminder, classes } = await reminded();
    await Promise.all([
      system.tap(reminder, 'calendar'),
      phone.engine.reminders.act(reminder.text, 'calendar'),
    ]);
    await relaunch(phone);
    await phone.engine.reminders.act(reminder.text, 'calendar');
    expect(phone.engine.reminders.outcome?.kind).toBe('already-added');
    const start = reminder.at + DAY;
    expect(system.events).toMatchObject([{ title: classes[0]!.title, start, end: start + HOUR }]);
  });

  test('an event that could not be added leaves the reminder due, to try again', async () => {
    const { phone, system, reminder } = await reminded();
    const { reminders } = phone.engine;
    system.broken = true;
    await system.tap(reminder, 'calendar');
    expect(reminders.outcome).toEqual({ kind: 'failed', action: 'calendar' });
    expect(reminders.due).toHaveLength(1);
    system.broken = false;
    await reminders.act(reminder.text, 'calendar');
    expect(system.events).toHaveLength(1);
    expect(reminders.due).toEqual([]);
  });

  test('denying the calendar hides its action until it is allowed, and is explained once', async () => {
    const { phone, system, reminder } = await reminded();
    const offering = () => system.waiting.filter(({ buttons }) => buttons.includes('calendar'));
    Object.assign(system.calendarPermission, { state: 'askable', answer: 'denied' });
    await system.tap(reminder, 'calendar');
    expect(offering()).toEqual([]);
    expect(phone.engine.reminders.calendar.needsExplaining).toBe(true);
    phone.engine.reminders.calendar.markExplained();
    await relaunch(phone);
    expect(phone.engine.reminders.calendar.needsExplaining).toBe(false);

    system.calendarPermission.state = 'granted';
    await relaunch(phone);
    expect(offering()).toHaveLength(14);
    expect(system.events).toEqual([]);
  });

  test("signing out cancels everything, and the next student ignores the first one's tap", async () => {
    const { phone, system, server, reminder } = await reminded();
    await phone.session.signOut({ keepDownloads: true });
    expect([...system.waiting, ...system.shown]).toEqual([]);
    await system.tap(reminder, 'calendar');
    const { reminders } = await phone.signIn(await server.addStudent());
    await system.tap(reminder, 'later');
    expect(reminders.outcome).toBeNull();
    expect(reminders.due).toEqual([]);
    expect(system.events).toEqual([]);
    expect(timesOf(system.waiting)[0]).toBe('03-02T19:00');
  });
});

describe('news', () => {
  const publish = (server: Awaited<ReturnType<typeof signedIn>>['server'], classes: number) =>
    server.addCourse({ key: 'growing', classes });

  async function growing() {
    const campus = await openCampus({ key: 'growing', classes: 3 });
    const phone = await campus.addPhone();
    const news = () => ofKind([...phone.reminderFakes.shown], 'newContent');
    return { ...campus, phone, news };
  }

  test('new classes are announced once, and not to a phone that signs in afterwards', async () => {
    const { server, phone, news, addPhone } = await growing();
    expect(news()).toEqual([]);
    await publish(server, 5);
    await phone.launch({ foreground: false });
    await phone.session.syncInBackground();
    await relaunch(phone);
    expect(news().map(({ text }) => text.title)).toEqual(['2 new classes']);
    expect(phone.reminderFakes.delivered).toHaveLength(1);
    expect((await addPhone()).reminderFakes.shown).toEqual([]);
  });

  test('waits for the end of quiet hours', async () => {
    const { server, phone, news, clock } = await growing();
    await clock.advance(14 * HOUR);
    await publish(server, 4);
    await phone.sync();
    expect(news()).toEqual([]);
    phone.kill();
    await clock.advance(8 * HOUR);
    expect(timesOf(news())).toEqual(['03-02T07:00']);
  });

  test('that came while switched off is never announced', async () => {
    const { server, phone, news } = await growing();
    await phone.engine.reminders.savePrefs({ newContent: false });
    await publish(server, 4);
    await phone.sync();
    await phone.engine.reminders.savePrefs({ newContent: true });
    await phone.sync();
    expect(news()).toEqual([]);
  });

  test('survives a kill at any point of its sync', async () => {
    const { server, phone, news } = await growing();
    for (let calls = 1; calls <= 25; calls += 1) {
      await publish(server, 3 + calls);
      phone.life.callsLeft = calls;
      const killed = new Promise((resolve) => phone.life.signal.addEventListener('abort', resolve));
      await Promise.race([phone.sync(), killed]);
      await relaunch(phone);
      expect(news()).toHaveLength(calls);
    }
  });

  test('essay feedback is announced once and leads to the essay', async () => {
    const { server, student, classes, addPhone } = await openCampus({ everyClass: { essays: 1 } });
    const phone = await addPhone();
    const api = await server.signIn(student);
    const exerciseId = (await server.classContent(classes[0]!.id)).exercises[0]!.id;
    const body = { exerciseId, text: 'An essay of more than twenty characters.' };
    const { id } = (await api('PUT', `/essays/${crypto.randomUUID()}`, body)).body;
    await api('POST', `/essays/${id}/submit`);
    await phone.sync();
    expect(phone.reminderFakes.shown).toEqual([]);

    await server.admin('feedback', id, 'Well argued.');
    await phone.sync();
    await relaunch(phone);
    expect(phone.reminderFakes.shown).toMatchObject([{ text: { kind: 'feedback', exerciseId } }]);
    expect(phone.reminderFakes.delivered).toHaveLength(1);
    expect((await addPhone()).reminderFakes.shown).toEqual([]);
  });
});

describe('settings', () => {
  test("changed offline survive a kill, and merge with another phone's", async () => {
    const { phone, system, addPhone, onServer } = await signedIn();
    const tablet = await addPhone();
    phone.link.setNetwork('none');
    await phone.engine.reminders.savePrefs({ reminderTime: '08:30' });
    await phone.engine.reminders.savePrefs({ feedback: false });
    expect(timesOf(system.waiting)[0]).toBe('03-02T08:30');
    await tablet.engine.reminders.savePrefs({ studyReminders: false });
    await tablet.sync();

    phone.kill();
    phone.link.setNetwork('wifi');
    await relaunch(phone);
    const merged = { reminderTime: '08:30', feedback: false, studyReminders: false };
    expect((await onServer()).prefs).toMatchObject(merged);
    expect(phone.engine.reminders.prefs).toMatchObject(merged);
    expect(system.waiting).toEqual([]);
  });

  test('a bad time is refused and changes nothing', async () => {
    const { reminders } = (await signedIn()).phone.engine;
    await expect(reminders.savePrefs({ reminderTime: '25:00' })).rejects.toThrow('HH:mm');
    expect(reminders.prefs.reminderTime).toBe('19:00');
  });

  test('permission is never asked for at launch, and offered only once', async () => {
    const { phone, system } = await signedIn();
    Object.assign(system.pushPermission, { state: 'askable', answer: 'askable' });
    await relaunch(phone);
    expect(system.pushPermission.prompts).toBe(0);
    await phone.engine.reminders.offerNotifications();
    await relaunch(phone);
    await phone.engine.reminders.offerNotifications();
    expect(system.pushPermission.prompts).toBe(1);
    expect(phone.engine.reminders.notifier.denied).toBe(true);
  });
});
