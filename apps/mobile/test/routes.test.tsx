import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { fireEvent, screen } from '@testing-library/react-native';
import { setUpApp } from './support/app';

const app = setUpApp();

/** Each route, and a text that it shows for the course below. */
const SIGNED_OUT = { '/sign-in': 'Forgot password?', '/forgot-password': 'Send link' };
const SIGNED_IN = {
  '/': 'Start your first class',
  '/course': 'Discipline 1',
  '/discipline/[id]': 'Class 1.3',
  '/catalogue': 'Your course',
  '/catalogue/[id]': 'Discipline 1',
  '/review': 'Add classes or missed questions to review them here.',
  '/review-round': 'Nothing due today',
  '/profile': 'Ana Souza',
  '/class/[id]': 'Exercises (3)',
  '/quiz/[classId]': 'Question 1 of Class 1.1?',
  '/essay/[id]': 'Essay 1 of Class 1.1.',
  '/downloads': 'No downloads yet',
  '/progress': 'Discipline 1',
  '/notifications': 'Study reminders',
  '/+not-found': 'Page not found',
};

test('every route file is listed here', () => {
  const routes = readdirSync(join(__dirname, '../src/app'), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file.replace(/\(\w+\)\/|(^|\/)?index\.tsx$|\.tsx$/g, '')}`);
  expect(routes.sort()).toEqual(Object.keys({ ...SIGNED_OUT, ...SIGNED_IN }).sort());
});

test.each(Object.entries(SIGNED_OUT))('%s renders', async (route, text) => {
  await app.open(route);
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test.each(Object.entries(SIGNED_IN))('%s renders for a student', async (route, text) => {
  const course = await app.college.addCourse({ everyClass: { questions: 2, essays: 1 } });
  const [discipline] = course.disciplines;
  const classId = discipline.classes[0].id;
  const content = await app.college.classContent(classId);
  const paths: Record<string, string> = {
    '/discipline/[id]': `/discipline/${discipline.id}`,
    '/catalogue/[id]': `/catalogue/${course.id}`,
    '/class/[id]': `/class/${classId}`,
    '/quiz/[classId]': `/quiz/${classId}`,
    '/essay/[id]': `/essay/${content?.exercises[0].id}?classId=${classId}`,
    '/+not-found': '/no/such/page',
  };
  await app.signIn(await app.college.addStudent());
  await app.open(paths[route] ?? route);
  expect(await screen.findAllByText(text)).not.toHaveLength(0);
});

test('a link leads to Sign-in, the form to Home, and signing out back again', async () => {
  await app.college.addCourse();
  const student = await app.college.addStudent();
  await app.open('/downloads');
  await fireEvent.changeText(await screen.findByLabelText('E-mail'), student.email);
  await fireEvent.changeText(screen.getByLabelText('Password'), student.password);
  await fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  expect(await screen.findByText('Start your first class')).toBeVisible();

  await fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));
  await fireEvent.press(await screen.findByRole('button', { name: /Sign out$/ }));
  await screen.findByText('Sign out?');
  await app.session.flushBeforeSignOut();
  await fireEvent.press(screen.getAllByRole('button', { name: /Sign out$/ }).at(-1)!);
  expect(await screen.findByLabelText('Password')).toHaveDisplayValue('');
});

test('a screen that throws says so, leaves the other tabs working, and can be tried again', async () => {
  await app.college.addCourse();
  const { progress } = await app.signIn(await app.college.addStudent());
  const log = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const fault = jest.spyOn(progress, 'unfinishedAfter').mockImplementation(() => {
    throw new Error('A planted fault');
  });
  await app.open('/');
  expect(await screen.findByText('A planted fault')).toBeVisible();
  await fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));
  expect(await screen.findByText('Ana Souza')).toBeVisible();

  fault.mockRestore();
  log.mockRestore();
  await fireEvent.press(screen.getByRole('tab', { name: 'Home' }));
  await fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('Up next')).toBeVisible();
});
