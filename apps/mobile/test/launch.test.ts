import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { network } from '@/platform/network';
import { secrets } from '@/platform/secrets';
import { launch } from '@/shell/launch';
import { BackgroundTaskResult } from './fakes/expo-background-task';
import { setNetwork } from './fakes/expo-network';
import { keychain } from './fakes/expo-secure-store';
import { registeredTasks, runTask } from './fakes/expo-task-manager';
import { setUpApp } from './support/app';

const TASK = 'lectern-sync';

let moveApp: (state: string) => void;
jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
  moveApp ??= listener as typeof moveApp;
  return { remove() {} };
});

const app = setUpApp();

async function studentWithUnsentProgress() {
  const course = await app.college.addCourse();
  const student = await app.college.addStudent();
  const engine = await app.signIn(student);
  await app.college.stop();
  await engine.progress.save(course.disciplines[0].classes[0], 252, [[0, 252]]);
  await engine.sync.flush();
  expect(engine.queue.unsent).toHaveLength(1);
  await app.college.start();
  const stored = async () => (await app.college.callAs(student, 'GET', '/sync')).body.progress;
  return { engine, stored };
}

test('the background task replaces older options, and syncs with no screen mounted', async () => {
  registeredTasks.set(TASK, { minimumInterval: 720 });
  launch();
  await waitFor(() => expect(registeredTasks.get(TASK)).toEqual({ minimumInterval: 15 }));

  const { stored } = await studentWithUnsentProgress();
  expect(await runTask(TASK)).toBe(BackgroundTaskResult.Success);
  expect(await stored()).toMatchObject([{ positionSec: 252 }]);
});

test('returning to the foreground syncs at once', async () => {
  const { engine, stored } = await studentWithUnsentProgress();
  const runNow = jest.spyOn(engine.sync, 'runNow');
  moveApp('background');
  expect(engine.device.foreground).toBe(false);
  moveApp('active');
  expect(runNow).toHaveBeenCalled();
  await runNow.mock.results[0].value;
  expect(await stored()).toMatchObject([{ positionSec: 252 }]);
});

test('the token can be read while the phone is locked, and is gone after sign-out', async () => {
  await app.college.addCourse();
  const student = await app.college.addStudent();
  await app.signIn(student);
  keychain.locked = true;
  expect(await secrets.read()).toContain(student.id);
  keychain.locked = false;
  await app.session.signOut({ keepDownloads: true });
  expect(keychain.items.size).toBe(0);
});

test.each([
  ['NONE', {}, 'none'],
  ['CELLULAR', {}, 'cellular'],
  ['VPN', {}, 'unknown'],
  ['UNKNOWN', { isConnected: undefined }, 'unknown'],
  ['ETHERNET', {}, 'wifi'],
  ['WIFI', { isInternetReachable: false }, 'wifi'],
])('a %s network with %j counts as %s', async (type, more, kind) => {
  setNetwork(type, more);
  expect(app.session.device.network).toBe(kind);
  expect(await network.read()).toBe(kind);
});
