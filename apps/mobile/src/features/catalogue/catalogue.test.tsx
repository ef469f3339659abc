import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { setUpApp } from '../../../test/support/app';

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const built = { executionEnvironment: 'bare', expoConfig: { scheme: 'lectern' } };
  return { ...actual, __esModule: true, default: { ...actual.default, ...built } };
});

const app = setUpApp();

test('a link opens a filtered view, which can be shared and leads to a course page', async () => {
  await app.college.addCourse({ key: 'other', title: 'Ética Pública', area: 'Law & Order' });
  await app.college.addCourse({ title: 'Ética Digital' });
  await app.signIn(await app.college.addStudent());
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await app.open('/catalogue?q=etica&area=Law%20%26%20Order');

  expect(await screen.findByText('1 course')).toBeVisible();
  expect(screen.getByTestId('match')).toHaveTextContent('Ética');
  await fireEvent.press(screen.getByRole('button', { name: 'Share this view' }));
  expect(share).toHaveBeenCalledWith({
    message: 'lectern://catalogue?q=etica&area=Law%20%26%20Order',
  });

  await fireEvent.press(screen.getByText('Ética Pública'));
  expect(await screen.findByText('Classes come with enrolment')).toBeVisible();
  await fireEvent.press(await screen.findByText('3 classes · 30 min'));
  expect(await screen.findByText('Class 1.3')).toBeVisible();
});
