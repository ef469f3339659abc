import { readdirSync } from 'node:fs';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { picker } from './fakes/expo-image-picker';
import { CONTAINER, disk } from './fakes/file-system/disk';
import { press, setUpApp } from './support/app';

const app = setUpApp();

async function prepareEssay() {
  const course = await app.college.addCourse({ everyClass: { essays: 1 } });
  const { exercises } = await app.college.classContent(course.disciplines[0].classes[0].id);
  const student = await app.college.addStudent();
  const engine = await app.signIn(student);
  const [exercise] = exercises;
  const open = () => app.open(`/essay/${exercise.id}?classId=${exercise.classId}`);
  async function submit() {
    await fireEvent.changeText(
      screen.getByLabelText('Your answer'),
      'Twenty characters and a few more.',
    );
    await press('Submit');
    await press('Submit essay');
    await screen.findByText('Submitted');
    return (await app.college.callAs(student, 'GET', '/sync')).body.essays[0];
  }
  return { engine, exercise, open, submit };
}

test('camera and gallery photos reach the server within its limits, and leave no files behind', async () => {
  const { open, submit } = await prepareEssay();
  await open();
  Object.assign(picker, { allowsCamera: true, uris: ['file:///shot.heic'] });
  await press(/Take photo/);
  await screen.findByText('Photos (1 of 3)');
  picker.uris = ['file:///a.jpg', 'file:///b.jpg', 'file:///c.jpg'];
  await press(/From gallery/);
  await screen.findByText('Photos (3 of 3)');
  expect(screen.queryByRole('button', { name: /From gallery/ })).toBeNull();

  expect((await submit()).photoKeys).toHaveLength(3);
  expect((await screen.findByLabelText('Photo 1')).props.source.headers.Authorization).toMatch(
    /^Bearer /,
  );
  expect([readdirSync(`${CONTAINER}/Caches`), disk.inUse.size]).toEqual([[], 0]);
});

test('a denied camera leaves a text-only essay', async () => {
  const { open, submit } = await prepareEssay();
  await open();
  Object.assign(picker, { allowsCamera: false, cameraGranted: false });
  await press(/Take photo/);
  await screen.findByText(/may not use the camera/);
  expect(await submit()).toMatchObject({ status: 'submitted', photoKeys: [] });
});

test('a photo taken while Android destroyed the app is attached when the essay reopens', async () => {
  const { engine, exercise, open } = await prepareEssay();
  engine.essays.drafts.type(exercise, 'Begun');
  await engine.essays.drafts.beginPicking(exercise.id);
  picker.pending = ['file:///late.jpg'];
  await open();
  expect(
    await screen.findByText(`Photos (${Platform.OS === 'android' ? 1 : 0} of 3)`),
  ).toBeVisible();
  expect(screen.getByLabelText('Your answer').props.value).toBe('Begun');
});
