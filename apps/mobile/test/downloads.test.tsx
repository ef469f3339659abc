import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { setNetwork } from './fakes/expo-network';
import { disk, pathOf } from './fakes/file-system/disk';
import { setUpApp } from './support/app';

const VIDEO = join(__dirname, '../../../demo/courses/computer-science/trees.mp4');
const app = setUpApp();

test('a class waits for Wi-Fi, then comes in ranges through the native adapter', async () => {
  const course = await app.college.addCourse({ classes: [{ title: 'Trees', video: VIDEO }] });
  const classId = course.disciplines[0]!.classes[0]!.id;
  const { downloads } = await app.signIn(await app.college.addStudent());
  setNetwork('CELLULAR');
  await downloads.request([classId]);
  await app.open('/downloads');
  await screen.findByRole('button', { name: 'Use mobile data' });
  const note = Platform.OS === 'ios' ? /stop when you leave Lectern/ : /go on in the background/;
  await screen.findByText(note);
  expect(disk.downloads).toEqual([]);

  setNetwork('WIFI');
  const options = await screen.findByRole('button', { name: 'Options for Trees' });
  expect(disk.downloads.length).toBeGreaterThan(4);
  const video = await downloads.open(classId);
  if (video.kind !== 'ready') throw new Error(video.kind);
  expect(readFileSync(pathOf(video)).equals(readFileSync(VIDEO))).toBe(true);
  video.release();

  await fireEvent.press(options);
  await fireEvent.press(await screen.findByText('Delete download'));
  await screen.findByText('No downloads yet');
  await downloads.settled();
  expect(() => readFileSync(pathOf(video))).toThrow('ENOENT');
});
