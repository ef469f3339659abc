import { cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import * as Orientation from 'expo-screen-orientation';
import { AccessibilityInfo, BackHandler } from 'react-native';
import appConfig from '../../../app.config';
import { enterPictureInPicture, loading, players } from '../../../test/fakes/expo-video';
import { press, setUpApp } from '../../../test/support/app';

jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(async () => undefined),
}));

const app = setUpApp();
const realNow = Date.now;
let aheadMs = 0;

beforeEach(() => {
  aheadMs = 0;
  loading.outcome = 'ready';
  players.length = 0;
  Date.now = () => realNow() + aheadMs;
});
afterEach(() => {
  Date.now = realNow;
});

const settle = () => new Promise((resolve) => setImmediate(resolve));

/** The real screen, engine and adapter over the fake player, with a class left at 4:12. */
async function openClass({ downloaded = false } = {}) {
  const captions = [{ startSec: 250, endSec: 260, text: 'Smaller keys go left.' }];
  const course = await app.college.addCourse({ everyClass: { captions } });
  const outline = course.disciplines[0]!.classes[0]!;
  const engine = await app.signIn(await app.college.addStudent());
  await engine.progress.save(outline, 252, [[0, 252]]);
  if (downloaded) {
    await engine.downloads.request([outline.id]);
    await engine.downloads.settled();
  }
  await app.open(`/class/${outline.id}`);
  await waitFor(() => expect(players[0]?.log.seeks).toHaveLength(1));
  await settle();
  const player = players[0]!;
  return {
    engine,
    player,
    /** Lets time pass with no JavaScript timer firing, then sends one time update. */
    async pass(seconds: number) {
      await settle();
      aheadMs += seconds * 1000;
      player.advance(seconds);
      player.tick();
      await settle();
    },
    stored: () => engine.progress.of(outline.id),
    async saved() {
      await engine.playback.saver.flush();
      return engine.progress.of(outline.id);
    },
  };
}

test('time updates from before the resume seek has landed save no zero', async () => {
  loading.outcome = 'held';
  const { player, pass, saved } = await openClass();
  const before = await saved();
  await pass(11);
  expect(await saved()).toEqual(before);

  player.becomeReady();
  await pass(5);
  expect(await saved()).toMatchObject({ positionSec: 257, playedRanges: [[0, 257]] });
});

test('a seek that sends no event, and reaching the end by it, are not watching', async () => {
  const { player, pass, saved } = await openClass();
  player.currentTime = 598;
  await pass(1);
  await pass(1);
  player.end();
  expect(await screen.findByText('You skipped 4:12 to 9:59.')).toBeVisible();
  expect(await saved()).toMatchObject({ maxWatchedSec: 253, completed: false });

  // Android has ended in `idle`.
  await press('Watch skipped part');
  expect([player.currentTime, player.playing]).toEqual([252, true]);
});

test('in the background it plays on, saves from time updates and credits their gaps', async () => {
  const { player, pass, stored } = await openClass();
  app.session.setForeground(false);
  await pass(300);
  await waitFor(() => expect(stored()).toMatchObject({ positionSec: 552, completed: true }));
  expect(player.playing).toBe(true);
  app.session.setForeground(true);
});

test('it keeps the pitch, and asks for background play and picture in picture', async () => {
  const { player } = await openClass();
  expect(player).toMatchObject({
    preservesPitch: true,
    staysActiveInBackground: true,
    showNowPlayingNotification: true,
    keepScreenOnWhilePlaying: true,
  });
  await press('Picture in picture');
  expect(enterPictureInPicture).toHaveBeenCalled();
  expect(appConfig.plugins).toContainEqual([
    'expo-video',
    { supportsBackgroundPlayback: true, supportsPictureInPicture: true },
  ]);
});

test('a speed chosen while paused starts nothing, and holds for a lock-screen play', async () => {
  const { player, pass, saved } = await openClass();
  await press('Pause');
  await press(/^Speed/);
  await fireEvent.press(await screen.findByRole('radio', { name: '2×' }));
  await settle();
  expect(player.playing).toBe(false);

  player.play();
  await pass(10);
  expect(await saved()).toMatchObject({ playedRanges: [[0, 272]] });
});

test('buffering is no pause and repeats no seek, but a lock-screen pause is one', async () => {
  const { player, pass, stored } = await openClass();
  await pass(4);
  player.starve();
  expect(await screen.findByRole('button', { name: 'Pause', busy: true })).toBeVisible();
  player.becomeReady();
  await pass(2);
  expect(player.log.seeks).toEqual([252]);

  player.pause();
  expect(await screen.findByRole('button', { name: 'Play' })).toBeVisible();
  await waitFor(() => expect(stored()?.positionSec).toBe(258));
});

test('a source that is replaced and loaded can still fail, and Retry seeks after it', async () => {
  const { player, pass } = await openClass();
  await pass(8);
  loading.outcome = 'error';
  player.fail();
  expect(await screen.findByText("Couldn't load the class")).toBeVisible();

  loading.outcome = 'ready';
  await press(/Retry/);
  await waitFor(() => expect(player.playing).toBe(true));
  expect([players.length, player.log.sources.length, player.currentTime]).toEqual([1, 3, 260]);
});

test('leaving saves the last second, and never touches the released player', async () => {
  const { player, saved } = await openClass();
  aheadMs += 3_000;
  player.advance(3);
  await cleanup();
  expect(player.log.released).toBe(true);
  expect(await saved()).toMatchObject({ positionSec: 255, maxWatchedSec: 255 });
});

test('a screen that covers the class pauses it', async () => {
  const { player } = await openClass();
  router.push('/downloads');
  await waitFor(() => expect(player.playing).toBe(false));
});

test('captions are drawn by the app, and the source asks for no cache', async () => {
  const { player, pass } = await openClass();
  await pass(1);
  await press('Show captions');
  expect(await screen.findByText('Smaller keys go left.')).toBeVisible();
  expect(player.log.sources).toEqual([
    {
      uri: expect.stringContaining(`${app.college.url}/api/media/`),
      metadata: { title: 'Class 1.1', artist: 'Discipline 1' },
    },
  ]);
});

test("a download plays from a file with the extension that Apple's player needs", async () => {
  const { player } = await openClass({ downloaded: true });
  expect(player.log.sources[0]?.uri).toMatch(/^file:.*\.mp4$/);
});

test("Home's download waits without claiming the sound, and Continue plays that player", async () => {
  const course = await app.college.addCourse();
  const outline = course.disciplines[0]!.classes[0]!;
  const engine = await app.signIn(await app.college.addStudent());
  await engine.progress.save(outline, 252, []);
  await engine.downloads.request([outline.id]);
  await engine.downloads.settled();
  await app.open('/');
  await waitFor(() => expect(players.at(-1)?.currentTime).toBe(252));
  const player = players.at(-1)!;
  expect(player).toMatchObject({ playing: false, showNowPlayingNotification: false });

  await press(/Continue/);
  expect(await screen.findByRole('tab', { name: 'Summary' })).toBeVisible();
  expect(players.at(-1)).toBe(player);
  expect(player).toMatchObject({ playing: true, log: { seeks: [252], released: false } });
});

test('fullscreen turns the phone, and the back gesture only turns it back', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const { player } = await openClass();
  await press('Fullscreen');
  expect(Orientation.lockAsync).toHaveBeenLastCalledWith(Orientation.OrientationLock.LANDSCAPE);
  expect(screen.queryByRole('tab', { name: 'Summary' })).toBeNull();

  const onBack = listen.mock.lastCall![1] as () => boolean;
  expect(onBack()).toBe(true);
  expect(await screen.findByRole('tab', { name: 'Summary' })).toBeVisible();
  await waitFor(() =>
    expect(Orientation.lockAsync).toHaveBeenLastCalledWith(Orientation.OrientationLock.PORTRAIT_UP),
  );
  expect(player.playing).toBe(true);
});

test('under a screen reader the controls stay, and the bar is adjustable', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
  const { player } = await openClass();
  await fireEvent(screen.getByTestId('picture'), 'responderRelease');
  const bar = screen.getByRole('adjustable', { name: 'Position' });
  expect(bar).toBeVisible();
  await fireEvent(bar, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(player.currentTime).toBe(262);
  await waitFor(() => expect(bar).toHaveAccessibilityValue({ text: '4:22 of 10:00' }));
});
