import { fireEvent, screen } from '@testing-library/react-native';
import { setUpApp } from './support/app';

const app = setUpApp();

test('a student signs in through the form and reaches Home', async () => {
  await app.college.addCourse();
  const student = await app.college.addStudent();
  await app.open();
  await fireEvent.changeText(await screen.findByLabelText('E-mail'), student.email);
  await fireEvent.changeText(screen.getByLabelText('Password'), student.password);
  await fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  expect(await screen.findByText('Start your first class')).toBeVisible();
});

test('discipline', async () => {
  const course = await app.college.addCourse();
  await app.signIn(await app.college.addStudent());
  await app.open(`/discipline/${course.disciplines[0].id}`);
  expect(await screen.findByText('Class 1.3')).toBeVisible();
});
