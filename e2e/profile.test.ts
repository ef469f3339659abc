import { expect, test } from 'vitest';
import { type Phone, videoOf } from './support';
import { eventually, testCollege, testPhone } from './support/fixtures';

async function signOut(phone: Phone, choice = 'Sign out') {
  const { page } = phone;
  await phone.openTab('Profile');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: choice, exact: true }).click();
  await phone.button('Sign in').waitFor();
}

const downloadsTile = ({ page }: Phone) => page.getByRole('button', { name: /^Downloads/ });

test('signing out keeps unsynced work and chosen downloads for their owner alone', async () => {
  const server = await testCollege();
  const course = await server.addCourse({ classes: 1, everyClass: { video: await videoOf(600) } });
  const ana = await server.addStudent();
  const bruno = await server.addStudent({ name: 'Bruno Lima' });
  const phone = await testPhone(server);
  const page = await phone.signIn(ana);
  await phone.open(`/discipline/${course.disciplines[0].id}`);
  await page.getByRole('button', { name: /^Download all/ }).click();
  await page.getByRole('button', { name: 'All downloaded' }).waitFor();

  await phone.setOffline(true);
  await page.getByRole('button', { name: /^1, Class 1\.1/ }).click();
  await page.waitForFunction(() => (document.querySelector('video')?.currentTime ?? 0) > 1.5);
  await phone.button('Back').click();
  await phone.openTab('Profile');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByText('1 change not synced').waitFor();
  await page.getByRole('button', { name: 'Sign out and keep downloads' }).click();
  await phone.button('Sign in').waitFor();
  await phone.setOffline(false);

  await phone.signIn(bruno);
  expect(await downloadsTile(phone).textContent()).toContain('None yet');
  expect(await page.getByText('Start your first class').isVisible()).toBe(true);
  await signOut(phone);
  const progressOf = async (student: typeof ana) =>
    (await (await server.signIn(student))('GET', '/sync')).body.progress;
  expect([await progressOf(ana), await progressOf(bruno)]).toEqual([[], []]);

  await phone.signIn(ana);
  expect(await downloadsTile(phone).textContent()).toContain('1 class');
  await eventually(() => progressOf(ana)).toHaveLength(1);

  await signOut(phone, 'Sign out and delete downloads');
  await phone.signIn(ana);
  expect(await downloadsTile(phone).textContent()).toContain('None yet');
  expect(await page.getByRole('button', { name: /^Continue/ }).isVisible()).toBe(true);
});

test('seven students can share one browser', async () => {
  const server = await testCollege();
  await server.addCourse();
  const phone = await testPhone(server);
  for (let count = 1; count <= 7; count += 1) {
    await phone.signIn(await server.addStudent());
    await signOut(phone);
    // The browser's pool of database files grows at launch.
    if (count === 4) await phone.open();
  }
  expect(phone.errors).toEqual([]);
});

test('the theme is remembered, and a deletion request is confirmed only once recorded', async () => {
  const server = await testCollege();
  await server.addCourse({ title: 'Digital Law', level: 'postgraduate' });
  const student = await server.addStudent({ name: 'Ana Souza' });
  const phone = await testPhone(server);
  const page = await phone.signIn(student);
  await phone.openTab('Profile');
  await page.getByText('Ana Souza').waitFor();
  expect(await page.getByText('Postgraduate').isVisible()).toBe(true);

  const ground = () => page.evaluate(() => getComputedStyle(document.body).backgroundColor);
  const light = await ground();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await phone.open('/profile');
  await page.getByRole('radio', { name: 'Dark', checked: true }).waitFor();
  await eventually(ground).not.toBe(light);

  await phone.setOffline(true);
  await page.getByRole('button', { name: 'Request data deletion' }).click();
  await page.getByRole('button', { name: 'Send request' }).click();
  await page.getByRole('alert').getByText("Can't reach your college").waitFor();
  expect(await server.admin('deletions')).not.toContain(student.email);

  await phone.setOffline(false);
  await page.getByRole('button', { name: 'Send request' }).click();
  await page.getByText('Data deletion requested').waitFor();
  expect(await server.admin('deletions')).toContain(student.email);
});
