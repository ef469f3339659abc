import { readFile } from 'node:fs/promises';
import { DAY, HOUR, MINUTE } from '@lectern/domain';
import type { CourseSpec } from '@lectern/server/testing';
import { expect, test } from 'vitest';
import { type PhoneOptions, videoOf } from './support';
import { eventually, expectAccessible, testCollege, testPhone } from './support/fixtures';

/** A student who signed in at 18:00 in São Paulo, an hour before the first reminder. */
async function evening(spec: CourseSpec = {}, options: PhoneOptions = {}) {
  const server = await testCollege();
  const course = await server.addCourse(spec);
  const student = await server.addStudent();
  const phone = await testPhone(server, { timezone: 'America/Sao_Paulo', ...options });
  await phone.context.clock.install({ time: new Date('2027-02-01T18:00:00-03:00') });
  await phone.signIn(student);
  const planned = () => phone.page.evaluate(() => JSON.stringify(localStorage));
  await eventually(planned).toContain('Time to study');
  return {
    server,
    course,
    student,
    phone,
    pass: (ms: number) => phone.context.clock.fastForward(ms),
    notification: () => phone.page.getByRole('alert', { name: 'Notification' }),
    button: (name: string | RegExp) => phone.page.getByRole('button', { name }),
  };
}

test('acceptance check 9: "Remind me later" brings the same reminder back an hour later', async () => {
  const { phone, course, pass, notification, button } = await evening({
    everyClass: { video: await videoOf(600) },
  });
  await pass(HOUR);
  await button(/1 reminder.*Due since 19:00/).waitFor();
  const words = await notification().innerText();
  await expectAccessible(phone, 'reminder-in-page');

  await button('Remind me later').click();
  await phone.page.getByText(/^We'll remind you today at 20:0\d$/).waitFor();
  await phone.relaunch();
  await pass(55 * MINUTE);
  await button(/None due/).waitFor();
  expect(await notification().count()).toBe(0);
  await pass(6 * MINUTE);
  expect(await notification().innerText()).toBe(words);

  await button('Open class').click();
  await phone.page.waitForURL(`**/class/${course.disciplines[0]!.classes[0]!.id}`);
  await notification().waitFor({ state: 'detached' });
});

test('acceptance check 10: "Add to calendar" gives a 1-hour event, offline, whose title stays text', async () => {
  const title = 'Sets; maps, and C:\\trees\nEND:VEVENT';
  const { phone, pass, button } = await evening({ disciplines: [{ classes: [{ title }] }] });
  await phone.setOffline(true);
  await pass(HOUR);
  await button('Dismiss').click();
  await button(/1 reminder/).click();
  await phone.page.getByRole('dialog').getByText('Time to study').waitFor();
  await expectAccessible(phone, 'reminders-due');

  const download = phone.page.waitForEvent('download');
  await button('Add to calendar').click();
  const lines = (await readFile(await (await download).path(), 'utf8')).split('\r\n');
  expect(lines.filter((line) => /^(DTSTART|DTEND|SUMMARY|END)/.test(line))).toEqual([
    'DTSTART:20270202T220000Z',
    'DTEND:20270202T230000Z',
    'SUMMARY:Sets\\; maps\\, and C:\\\\trees\\nEND:VEVENT',
    'END:VEVENT',
    'END:VCALENDAR',
  ]);
  await button(/None due/).click();
  await phone.shown('Nothing is due.');
  await expectAccessible(phone, 'reminders-none');
});

test('after days away, one Dismiss clears the reminders', async () => {
  const { phone, notification, button } = await evening();
  await phone.kill();
  await phone.context.clock.setSystemTime(Date.parse('2027-02-01T20:00:00-03:00') + 3 * DAY);
  await phone.open();
  await button(/4 reminders/).waitFor();
  await button('Dismiss').click();
  await notification().waitFor({ state: 'detached' });
});

test('settings changed offline are kept and synced, and quiet hours hold the reminder', async () => {
  const { server, student, phone, pass, notification } = await evening();
  await phone.setOffline(true);
  let page = await phone.open('/notifications');
  await page.getByRole('switch', { name: 'Essay feedback' }).click();
  // In this order the warning shows only once the last change is stored.
  await page.getByLabel('Quiet from').fill('19:30');
  await page.getByLabel('Quiet until').fill('20:00');
  await page.getByLabel('Quiet from').fill('18:30');
  const warning = 'This time is in your quiet hours, so the reminder will wait until they end.';
  await page.getByText(warning).waitFor();
  await expectAccessible(phone, 'notification-settings');

  page = await phone.relaunch('/notifications');
  await page.getByText(warning).waitFor();
  await phone.setOffline(false);
  const api = await server.signIn(student);
  await eventually(async () => (await api('GET', '/sync')).body.prefs).toMatchObject({
    feedback: false,
    quietStart: '18:30',
    quietEnd: '20:00',
  });

  await pass(110 * MINUTE);
  expect(await notification().count()).toBe(0);
  await pass(10 * MINUTE);
  await notification().getByText('Time to study').waitFor();
});

test('essay feedback is announced after a sync, and opens the essay', async () => {
  const { server, course, student, phone, pass, button } = await evening({
    everyClass: { essays: 1 },
  });
  const { exercises } = await server.classContent(course.disciplines[0]!.classes[0]!.id);
  const api = await server.signIn(student);
  const essay = { exerciseId: exercises[0]!.id, text: 'An essay of more than twenty characters.' };
  const { id } = (await api('PUT', `/essays/${crypto.randomUUID()}`, essay)).body;
  await api('POST', `/essays/${id}/submit`);
  await server.admin('feedback', id, 'Well argued.');

  await pass(6 * MINUTE);
  await button('Open essay').click();
  await phone.page.getByText('Well argued.').waitFor();
  expect(new URL(phone.page.url()).pathname).toBe(`/essay/${essay.exerciseId}`);
});

test('a new class is announced, and all fits a small phone at 200% text', async () => {
  const small = { width: 320, height: 640, textScale: 2, theme: 'dark' } as const;
  const { server, phone, notification, button } = await evening({ key: 'growing' }, small);
  await server.addCourse({ key: 'growing', classes: 4 });
  const page = await phone.open('/notifications');
  await notification().getByText('Class 1.4').waitFor();
  await expectAccessible(phone, 'reminder-large');
  await button('Dismiss').click();
  await page.getByLabel('Reminder time').scrollIntoViewIfNeeded();
  await expectAccessible(phone, 'notification-settings-large');
});
