import { expect, test } from 'vitest';
import { hang, type Phone } from './support';
import { expectAccessible, testCollege, testPhone } from './support/fixtures';

async function setUp() {
  const server = await testCollege();
  const course = await server.addCourse({ title: 'Computer Science' });
  const student = await server.addStudent();
  return { server, course, student, phone: await testPhone(server) };
}

async function submit({ page }: Phone, email: string, password: string) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

test('acceptance check 1: a new student sees "Start your first class" and 0%', async () => {
  const { student, phone } = await setUp();
  const page = await phone.signIn(student);
  expect(await page.getByRole('heading', { level: 1 }).textContent()).toBe('Computer Science');
  const start = page.getByRole('button', { name: /^Start your first class/ });
  expect(await start.textContent()).toContain('Class 1.1');
  expect(await page.getByText('0%', { exact: true }).isVisible()).toBe(true);
});

test('bad input, a wrong password and no connection each say so and keep what was typed', async () => {
  const { student, phone } = await setUp();
  const page = await phone.open('/course');
  await submit(phone, 'ana', '');
  expect(await page.getByRole('alert').allTextContents()).toEqual([
    'Enter an e-mail address such as name@college.edu.',
    'Enter your password.',
  ]);

  await submit(phone, student.email, 'not my password');
  expect(await page.getByRole('alert').textContent()).toMatch(/e-mail.*password/i);
  const password = page.getByLabel('Password', { exact: true });
  expect(await password.getAttribute('type')).toBe('password');
  await page.getByRole('button', { name: 'Show password' }).click();
  expect(await password.getAttribute('type')).not.toBe('password');
  expect(await password.inputValue()).toBe('not my password');

  await phone.setOffline(true);
  await submit(phone, student.email, student.password);
  await page.getByText("You're offline").waitFor();
  expect(page.url()).toMatch(/\/sign-in$/);
  await expectAccessible(phone, 'sign-in-offline');

  await phone.setOffline(false);
  await phone.signIn(student);
});

test('a forgotten password is reset through the link, which the service worker leaves alone', async () => {
  const { server, student, phone } = await setUp();
  const page = await phone.open();
  await phone.installed();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(student.email);
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('button', { name: 'Send link' }).click();
  await page.getByText('Check your e-mail').waitFor();
  await expectAccessible(phone, 'forgot-password-sent');

  const [mail] = await server.outbox();
  const answer = await page.goto(mail.link);
  expect(answer?.fromServiceWorker()).toBe(false);
  expect(await page.locator('input[type=password]').count()).toBeGreaterThan(0);
});

test('a 401 returns to Sign-in, and the same student carries on', async () => {
  const { server, student, phone } = await setUp();
  await phone.signIn(student);
  // Killed first, or the running app could meet the 401 before the launch does.
  await phone.kill();
  await server.revokeTokens(student.email);
  const page = await phone.open('/course');
  await page.getByText('Your sign-in has ended').waitFor();
  expect(await page.getByRole('textbox', { name: 'E-mail' }).inputValue()).toBe(student.email);
  await phone.signIn(student);
});

test('the app opens while the server hangs, and offline at any address', async () => {
  const { server, course, student, phone } = await setUp();
  await phone.signIn(student);
  await phone.kill();

  const hanging = await hang(server);
  try {
    const page = await phone.open();
    await page.getByText('Start your first class').waitFor();
    // The first request is still waiting: Home did not wait for it to time out.
    expect(await page.getByText("You're offline").count()).toBe(0);
    await page.getByRole('button', { name: /^Downloads/ }).click();
    await page.getByRole('heading', { name: 'Downloads' }).waitFor();
  } finally {
    await hanging.resume();
  }

  await server.stop();
  await phone.setOffline(true);
  const page = await phone.relaunch(`/discipline/${course.disciplines[0].id}`);
  await page.getByRole('button', { name: /^3, Class 1\.3/ }).waitFor();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('searchbox').waitFor();
  await phone.openTab('Home');
  await page.getByText("You're offline").waitFor();
  await page.reload();
  await page.getByText('Start your first class').waitFor();

  await phone.open('/no/such/page');
  await page.getByRole('button', { name: 'Go to Home' }).click();
  await page.getByText('Start your first class').waitFor();
});
