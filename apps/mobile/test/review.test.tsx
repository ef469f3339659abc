import { fireEvent, screen } from '@testing-library/react-native';
import { press, setUpApp } from './support/app';

const app = setUpApp();

test('a round shows no grade until the answer is stored, and says when it was not', async () => {
  const course = await app.college.addCourse({ classes: 1, everyClass: { questions: 1 } });
  const engine = await app.signIn(await app.college.addStudent());
  const content = await app.college.classContent(course.disciplines[0].classes[0].id);
  await engine.review.addQuestions(content, [content.questions[0].id]);
  await engine.sync.run();

  await app.open('/review');
  expect(await screen.findByText('Question 1 of Class 1.1?')).toBeVisible();
  await press('Start review');
  await fireEvent.press(await screen.findByRole('radio', { name: 'A. Option A' }));

  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(engine.database, 'commit').mockRejectedValueOnce(new Error('disk is full'));
  await press('Submit answer');
  expect(await screen.findByText(/Couldn't save on this phone/)).toBeVisible();
  expect(screen.queryByTestId('explanation')).toBeNull();
  logged.mockRestore();

  await press('Submit answer');
  await press('Finish round');
  expect(await screen.findByText('1 of 1 remembered')).toBeVisible();
  expect(engine.answers.all).toHaveLength(1);
});
