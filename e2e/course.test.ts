import type { ClassOutline } from '@lectern/domain';
import type { TestServer, TestStudent } from '@lectern/server/testing';
import { expect, test } from 'vitest';
import { seedList } from './review-support';
import { videoOf } from './support';
import { expectAccessible, testCollege, testPhone } from './support/fixtures';

const titled = (...titles: string[]) => titles.map((title) => ({ title }));

async function watch(server: TestServer, student: TestStudent, item: ClassOutline, to: number) {
  const api = await server.signIn(student);
  const updatedAt = new Date().toISOString();
  await api('PUT', `/progress/${item.id}`, { positionSec: to, playedRanges: [[0, to]], updatedAt });
}

/** A student who finished two classes and left the third at 4:12, on another device. */
async function studyingStudent() {
  const server = await testCollege();
  const course = await server.addCourse({
    everyClass: { video: await videoOf(600), questions: 3 },
    disciplines: [
      {
        title: 'Data Structures',
        classes: titled('Arrays and lists', 'Hash tables', 'Binary search trees', 'Heaps'),
      },
      { title: 'Administração', classes: titled('Decision trees', 'C++ in business') },
      { title: 'Thesis', classes: 0 },
    ],
  });
  const student = await server.addStudent();
  const [arrays, hashes, trees] = course.disciplines[0].classes;
  await watch(server, student, arrays, 600);
  await watch(server, student, hashes, 600);
  await watch(server, student, trees, 252);
  return { server, course, student };
}

test('Home, Course and Discipline show where the student is', async () => {
  const { server, course, student } = await studyingStudent();
  const phone = await testPhone(server);
  const page = await phone.signIn(student);
  const card = await page.getByRole('button', { name: /^Continue/ }).textContent();
  expect(card).toContain('Binary search treesData Structures · 4:12 of 10:00');
  await page.getByRole('button', { name: 'Progress: 33%, 2 of 6 classes' }).waitFor();

  await phone.openTab('Course');
  await page.getByRole('button', { name: /^Data Structures 2 of 4 classes · 50%/ }).click();
  await page.getByRole('button', { name: 'Hash tables, 10 min, 3 exercises, watched' }).waitFor();
  await page.getByRole('button', { name: /^3, Binary search trees.*42% played/ }).waitFor();

  await phone.openTab('Course');
  await page.getByRole('button', { name: /^Thesis/ }).click();
  await page.getByText('They will appear here').waitFor();

  await phone.openTab('Home');
  await page.getByRole('button', { name: /^Progress:/ }).click();
  await page.getByRole('button', { name: /^Administração/ }).click();
  await page.getByRole('button', { name: /^1, Decision trees/ }).waitFor();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('heading', { name: 'Progress' }).waitFor();

  await phone.open('/discipline/gone');
  await page.getByRole('button', { name: 'See your course' }).click();
  await page.getByRole('searchbox').waitFor();

  await seedList(server, student, [{ kind: 'class', refId: course.disciplines[0].classes[0].id }]);
  await server.unenrol(student.email);
  await phone.open('/');
  await page.getByText('Your enrolment has ended').waitFor();
  expect(await page.getByRole('button', { name: /^Continue/ }).count()).toBe(0);
  await page.getByRole('button', { name: /^0 reminders/ }).click();
  await page.getByText('Study reminders stopped').waitFor();
  await phone.open(`/discipline/${course.disciplines[0].id}`);
  await page.getByText('Only downloaded classes still play').waitFor();
  expect(await page.getByRole('button', { name: /^Download all/ }).count()).toBe(0);
  await phone.open('/review-round');
  await phone.shown('Your enrolment has ended');
  await phone.button('Back to your list').click();
  await phone.button('Arrays and lists For enrolled students').waitFor();
});

test('the course is searched and filtered offline, and going back keeps both', async () => {
  const { server, course, student } = await studyingStudent();
  const phone = await testPhone(server);
  const page = await phone.signIn(student);
  await phone.open(`/discipline/${course.disciplines[1].id}`);
  await page.getByRole('button', { name: /^Download all/ }).click();
  await page.getByRole('button', { name: 'All downloaded' }).waitFor();
  await phone.setOffline(true);
  await phone.openTab('Course');

  const shownClasses = async () => {
    const rows = await page.getByRole('button', { name: /, 10 min/ }).all();
    const names = await Promise.all(rows.map((row) => row.getAttribute('aria-label')));
    return names.map((name) => name?.replace(/^\d+, /, '').split(',')[0] ?? '').sort();
  };
  const expectClasses = (titles: string[]) =>
    expect.poll(shownClasses, { timeout: 30_000 }).toEqual(titles);
  const search = page.getByRole('searchbox');

  await search.fill('tres');
  await expectClasses(['Binary search trees', 'Decision trees']);
  await page.getByRole('checkbox', { name: 'Downloaded' }).click();
  await expectClasses(['Decision trees']);
  await search.fill('hash');
  await page.getByRole('button', { name: 'Show the whole course' }).click();
  await expectClasses([]);

  await page.getByRole('checkbox', { name: 'Unfinished' }).click();
  await expectClasses(['Binary search trees', 'C++ in business', 'Decision trees', 'Heaps']);
  await search.fill('administracao');
  await expectClasses(['C++ in business', 'Decision trees']);
  await page.getByRole('button', { name: /^Administração 0 of 2/ }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  expect(await search.inputValue()).toBe('administracao');
  expect(await page.getByRole('checkbox', { name: 'Unfinished' }).isChecked()).toBe(true);
});

test('Home tells of a failed first sync, then of a write that waits, sticks and is refused', async () => {
  const { server, course, student } = await studyingStudent();
  const phone = await testPhone(server);
  await phone.context.route('**/api/sync*', (route) => route.abort());
  const signedIn = phone.signIn(student);
  await phone.page.getByText('Connect once, and your course').waitFor();
  await phone.context.unrouteAll();
  const page = await signedIn;

  await phone.open(`/discipline/${course.disciplines[0].id}`);
  await page.getByRole('button', { name: /^Download all/ }).click();
  await page.getByRole('button', { name: 'All downloaded' }).waitFor();
  await phone.setOffline(true);
  await phone.openTab('Home');
  await page.getByRole('button', { name: /^Continue/ }).click();
  await page.waitForFunction(() => (document.querySelector('video')?.currentTime ?? 0) > 253.5);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByText('1 change saved on this phone').waitFor();

  await page.route('**/api/progress/*', (route) => route.fulfill({ status: 503 }));
  await phone.setOffline(false);
  // Each change of connection ends the wait between two attempts.
  await expect
    .poll(
      async () => {
        await phone.setConnection('cellular');
        await phone.setConnection('wifi');
        return page.getByText('1 change not synced').count();
      },
      { timeout: 60_000 },
    )
    .toBe(1);

  await page.unrouteAll();
  await server.unenrol(student.email);
  await page.getByRole('button', { name: 'Retry' }).click();
  const refusal = page.getByText('Not saved: Your progress in Binary search trees');
  await refusal.waitFor();
  await page.getByRole('button', { name: 'Dismiss' }).click();
  await refusal.waitFor({ state: 'detached' });
  expect(await page.getByText("You're offline").count()).toBe(0);
});

const LOOKS = [
  { name: 'usual' },
  { name: 'large', width: 320, height: 640, textScale: 2 },
] as const;

test.each(LOOKS)('the screens are accessible and nothing is clipped: $name', async (look) => {
  const { server, student } = await studyingStudent();
  const phone = await testPhone(server, look);
  async function check(name: string, landmark: string) {
    await phone.shown(landmark);
    await expectAccessible(phone, `${name}-${look.name}`);
  }

  const page = await phone.open('/forgot-password');
  await check('forgot-password', 'Send link');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await check('sign-in', 'Enter your password.');
  await phone.signIn(student);
  await check('home', 'Up next');
  await phone.openTab('Course');
  await check('course', '2 of 4 classes');
  await page.getByRole('button', { name: /^Data Structures 2 of 4/ }).click();
  await check('discipline', 'Arrays and lists');
  await phone.openTab('Profile');
  await check('profile', 'Ana Souza');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out', disabled: false })
    .waitFor();
  await check('sign-out', 'Sign out?');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Request data deletion' }).click();
  await check('deletion', 'Send request');
  await phone.open('/nowhere');
  await check('not-found', 'Page not found');
});
