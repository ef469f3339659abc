import { copyFile, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { HOUR, type CourseOutline, type PlayedRange } from '@lectern/domain';
import type { TestServer } from '@lectern/server/testing';
import { expect, onTestFinished, test } from 'vitest';
import { videoOf, type Phone } from './support';
import { BREAK_DATABASE, MEND_DATABASE } from './support/faults';
import { eventually, expectAccessible, testCollege, testPhone } from './support/fixtures';
import { startVideoLink } from './support/video-link';

const DEMO = join(import.meta.dirname, '../demo/courses/computer-science');
const { SAMPLES_DIR } = process.env;

/** Publishes a course folder, and enrols a student who can also be acted for through the API. */
async function enrolIn(server: TestServer, folder: string, key: string) {
  await server.admin('publish', folder);
  const student = await server.addStudent({ course: key });
  const api = await server.signIn(student);
  const course: CourseOutline = (await api('GET', `/courses/${student.courseId}`)).body;
  const discipline = course.disciplines[0]!;
  return {
    student,
    discipline,
    onServer: async () => (await api('GET', '/sync')).body.progress,
    watchElsewhere: (classId: string, [from, to]: PlayedRange) =>
      api('PUT', `/progress/${classId}`, {
        positionSec: to,
        playedRanges: [[from, to]],
        updatedAt: new Date().toISOString(),
      }),
  };
}

async function enrolInDemo(server: TestServer) {
  const enrolment = await enrolIn(server, DEMO, 'computer-science');
  const trees = enrolment.discipline.classes.find(({ durationSec }) => durationSec === 600)!;
  return { ...enrolment, trees };
}

async function playerOn(phone: Phone) {
  // Notes the second at which each source first played.
  await phone.context.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      this.onplaying = () => (this.dataset.from ??= String(this.currentTime));
      this.onemptied = () => delete this.dataset.from;
      return play.call(this);
    };
  });
  const { button, shown } = phone;
  const video = () =>
    phone.page.locator('video').evaluate((element: HTMLVideoElement) => {
      const { currentTime, paused, playbackRate, src, dataset } = element;
      return { currentTime, paused, playbackRate, src, from: Number(dataset.from) };
    });
  return {
    button,
    video,
    /** By keyboard, which also reaches the controls that have faded. */
    press: (name: string | RegExp) => button(name).press('Enter'),
    shown,
    async playsPast(second: number) {
      const reached = async () => {
        const { from, currentTime } = await video();
        return currentTime > Math.max(from, second);
      };
      await eventually(reached).toBe(true);
      return video();
    },
    /** Really plays to a second, as fast as the browser can, and gives the one it paused at. */
    hurryTo: (second: number) =>
      phone.page.locator('video').evaluate(async (element: HTMLVideoElement, target) => {
        while (element.currentTime < target) {
          element.playbackRate = target - element.currentTime > 8 ? 8 : 2;
          await new Promise((resolve) => setTimeout(resolve, 20));
        }
        element.pause();
        return Math.floor(element.currentTime);
      }, second),
  };
}

test('acceptance check 2: watching a 10-minute class to 9:05 ticks it and raises the discipline', async () => {
  const server = await testCollege();
  const { student, discipline, trees, watchElsewhere } = await enrolInDemo(server);
  await watchElsewhere(trees.id, [0, 525]);
  const phone = await testPhone(server);
  const { button, press, shown, playsPast, hurryTo } = await playerOn(phone);
  await phone.signIn(student);
  await phone.open(`/discipline/${discipline.id}`);
  await shown('0 of 4 classes · 0%');

  await button(/Binary search trees.*87% played/).click();
  await playsPast(525);
  await hurryTo(545);
  await press('Back');
  await button(/Binary search trees.*, watched/).waitFor();
  await shown('1 of 4 classes · 25%');
});

test('acceptance check 3: a class left at 4:12 continues there, on a new phone and offline too', async () => {
  const server = await testCollege();
  const { student, trees, watchElsewhere, onServer } = await enrolInDemo(server);
  await watchElsewhere(trees.id, [0, 245]);
  const continueAt = (second: number) =>
    new RegExp(`^Continue.*Binary search trees.*4:${second - 240} of 10:00`);
  const phone = await testPhone(server);
  const { button, press, shown, playsPast, hurryTo } = await playerOn(phone);
  await phone.signIn(student);
  await button(/^Continue/).click();
  await playsPast(245);
  const leftAt = await hurryTo(252);
  await press('Back');
  await button(continueAt(leftAt)).click();
  expect(Math.floor((await playsPast(0)).from)).toBe(leftAt);
  const pausedAt = await hurryTo(leftAt + 1);
  await button('Download').click();
  await shown('Downloaded');

  await eventually(async () => (await onServer())[0].positionSec).toBe(pausedAt);
  const other = await testPhone(server);
  await other.signIn(student);
  await other.button(continueAt(pausedAt)).waitFor();

  await phone.setOffline(true);
  await phone.relaunch();
  await button(/^Continue/).click();
  const { from, src } = await playsPast(0);
  expect(src).toMatch(/^blob:/);
  expect(Math.floor(from)).toBe(pausedAt);
});

test('acceptance check 4: a class downloaded and never opened works in airplane mode', async () => {
  const server = await testCollege();
  const { student, discipline, trees } = await enrolInDemo(server);
  const phone = await testPhone(server, { theme: 'dark' });
  const { button, press, shown, playsPast } = await playerOn(phone);
  await phone.signIn(student);
  await phone.open(`/discipline/${discipline.id}`);
  await button(/^Download Binary search trees/).click();
  await button(/^Downloaded/).waitFor();
  await phone.setOffline(true);
  const page = await phone.relaunch(`/discipline/${discipline.id}`);

  await button(/^3, Binary search trees/).click();
  await playsPast(0);
  await press('Show captions');
  await page.getByTestId('caption').waitFor();
  const summary = page.frameLocator('iframe[title="Class summary"]');
  await summary.getByText('The ordering rule').waitFor();
  const image = summary.locator('img').first();
  await eventually(async () => (await image.boundingBox())?.height).toBeGreaterThan(50);
  await press('Pause');
  await expectAccessible(phone, 'player-offline');

  await page.getByRole('tab', { name: /^Exercises/ }).click();
  await expectAccessible(phone, 'player-exercises');
  await button(/^Quiz/).click();
  await shown(/1 of 5/);
  await page.goBack();

  await press('Play');
  await page.getByRole('slider').press('End');
  await shown(/The next class, .*, isn't downloaded/);
  await expectAccessible(phone, 'player-ended');
  await button('All classes').click();
  await button(new RegExp(`^3, ${trees.title}`)).waitFor();
  expect(page.url()).toContain(`/discipline/${discipline.id}`);
});

test('a stream survives an expired link, and an error offers Retry and the download', async () => {
  let aheadMs = 0;
  const server = await testCollege({ now: () => Date.now() + aheadMs });
  const { student, trees } = await enrolInDemo(server);
  const link = await startVideoLink(server);
  onTestFinished(() => link.close());
  const phone = await testPhone(link);
  const { button, press, shown, playsPast, video } = await playerOn(phone);
  const page = await phone.signIn(student);
  const MEDIA = '**/api/media/**';

  await page.route(MEDIA, (route) => route.fulfill({ status: 500 }));
  await phone.open(`/class/${trees.id}?at=5`);
  await shown("Couldn't load the class");
  await expectAccessible(phone, 'player-error');
  await page.unroute(MEDIA);
  link.holdAtBytes = 1_000_000;
  await press('Retry');
  const first = await playsPast(5);

  aheadMs = 7 * HOUR;
  expect((await fetch(first.src)).status).toBe(403);
  // The player renews on the 403 or, if a save has told it the server's time, ahead of it.
  for (let minute = 0; minute < 6; minute += 1) await page.getByRole('slider').press('PageUp');
  await eventually(async () => (await video()).src).not.toBe(first.src);
  link.holdAtBytes = Infinity;
  const renewed = await playsPast(first.currentTime + 361);
  expect(renewed.from).toBeGreaterThanOrEqual(365);
  expect(await button('Retry').count()).toBe(0);

  await button('Download').click();
  await shown('Downloaded');
  await page.route(MEDIA, (route) => route.fulfill({ status: 500 }));
  // The whole stream is buffered by now, so its fault is staged. The next link really fails.
  aheadMs += HOUR;
  await page.locator('video').dispatchEvent('error');
  await button('Play downloaded copy').click();
  await eventually(async () => (await video()).src).toMatch(/^blob:/);
  expect((await playsPast(renewed.currentTime)).from).toBeGreaterThan(renewed.currentTime - 1);
});

test('the controls work by touch and keyboard on a small phone with large text', async () => {
  const server = await testCollege();
  const course = await server.addCourse({ everyClass: { video: await videoOf(600) } });
  const [first] = course.disciplines[0]!.classes;
  const student = await server.addStudent();
  const phone = await testPhone(server, { width: 320, height: 568, textScale: 2 });
  const { button, press, shown, playsPast, video } = await playerOn(phone);
  const page = await phone.signIn(student);
  const bar = page.getByRole('slider', { name: 'Position' });
  const second = async () => Number(await bar.getAttribute('aria-valuenow'));

  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = () => {
      HTMLMediaElement.prototype.play = play;
      return Promise.reject(new DOMException('Autoplay is barred.', 'NotAllowedError'));
    };
  });
  await phone.open(`/class/${first!.id}`);
  await button('Play').waitFor();
  await expectAccessible(phone, 'player-large-text');

  const box = (await bar.boundingBox())!;
  await page.mouse.move(box.x + 5, box.y + 20);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2, box.y + 20, { steps: 3 });
  expect((await video()).currentTime).toBe(0);
  await page.mouse.up();
  const middle = await second();
  expect(Math.abs(middle - 300)).toBeLessThan(10);
  await button('Back 10 seconds').tap();
  await button('Forward 10 seconds').tap();
  await bar.press('ArrowRight');
  await eventually(second).toBe(middle + 10);

  // The other device watches after this one's last seek has been saved.
  const api = await server.signIn(student);
  const saved = async () => (await api('GET', '/sync')).body.progress[0]?.positionSec;
  await eventually(saved).toBe(middle + 10);
  const updatedAt = new Date().toISOString();
  await api('PUT', `/progress/${first!.id}`, {
    positionSec: 90,
    playedRanges: [[0, 90]],
    updatedAt,
  });
  await phone.setConnection('cellular');
  await shown('You stopped at 1:30 on another device.');
  expect(await second()).toBe(middle + 10);
  await button('Go to 1:30').tap();
  await eventually(second).toBe(90);
  expect(await page.getByTestId('watched-part').count()).toBe(1);

  await button('Speed, 1×').tap();
  await shown('1× (normal)');
  await expectAccessible(phone, 'player-speed');
  await page.getByRole('radio', { name: '2×' }).tap();
  await button('Play').tap();
  expect((await playsPast(91)).playbackRate).toBe(2);
  const opacity = () =>
    bar.evaluate((element) => element.checkVisibility({ opacityProperty: true }));
  await eventually(opacity).toBe(false);
  await bar.focus();
  await eventually(opacity).toBe(true);

  await press('Fullscreen');
  await page.getByRole('tab', { name: 'Summary' }).waitFor({ state: 'hidden' });
  await page.waitForFunction(() => document.fullscreenElement);
  await page.evaluate(() => document.exitFullscreen());
  await page.getByRole('tab', { name: 'Summary' }).waitFor();
  expect((await video()).paused).toBe(false);

  await bar.press('End');
  await shown('Not complete yet');
  await expectAccessible(phone, 'player-large-text-ended');
  await button('Next class').tap();
  await page.getByRole('heading', { name: 'Class 1.2' }).waitFor();
  expect((await playsPast(0)).playbackRate).toBe(2);
});

test("fullscreen shows a failed save and another device's position", async () => {
  const server = await testCollege();
  const { student, trees, watchElsewhere, onServer } = await enrolInDemo(server);
  const phone = await testPhone(server);
  const { button, press, shown, playsPast, video } = await playerOn(phone);
  await phone.signIn(student);
  const page = await phone.open(`/class/${trees.id}`);
  await playsPast(1);
  await press('Pause');
  await press('Fullscreen');
  await page.getByRole('tab', { name: 'Summary' }).waitFor({ state: 'hidden' });

  await page.evaluate(BREAK_DATABASE);
  await page.getByRole('slider').press('PageUp');
  await shown("Your progress isn't saved yet");
  await expectAccessible(phone, 'player-fullscreen-unsaved');
  await page.evaluate(MEND_DATABASE);
  await page.getByRole('slider').press('PageUp');
  const pausedAt = Math.floor((await video()).currentTime);
  await eventually(async () => (await onServer())[0]?.positionSec).toBe(pausedAt);
  await page.getByText("Your progress isn't saved yet").waitFor({ state: 'detached' });

  await watchElsewhere(trees.id, [0, 500]);
  await phone.setConnection('cellular');
  await shown('You stopped at 8:20 on another device.');
  await expectAccessible(phone, 'player-fullscreen-elsewhere');
  await button('Go to 8:20').click();
  await eventually(async () => (await video()).currentTime).toBe(500);
  await button('Leave fullscreen').waitFor();
});

test('once enrolment has ended, a download plays and nothing is offered that would be refused', async () => {
  const server = await testCollege();
  const { student, discipline, trees } = await enrolInDemo(server);
  const phone = await testPhone(server);
  const { button, press, shown, playsPast } = await playerOn(phone);
  const refusedOffers = () =>
    button(
      /^(Download\b(?! settings)|Retry|Try again|Renew|Add to review|Next class|Submit)/,
    ).allTextContents();
  await phone.signIn(student);
  const page = await phone.open(`/discipline/${discipline.id}`);
  await button(/^Download Binary search trees/).click();
  await button(/^Downloaded/).waitFor();
  await server.unenrol(student.email);

  await phone.open(`/class/${discipline.classes[0]!.id}`);
  await shown('Contact your college to enrol again and get the summary.');
  await expectAccessible(phone, 'player-enrolment-ended');
  expect(await refusedOffers()).toEqual([]);
  await button('All classes').click();
  await button(/^Downloaded/).waitFor();
  expect(await refusedOffers()).toEqual([]);

  await button(new RegExp(`^3, ${trees.title}`)).click();
  await playsPast(1);
  await page.getByRole('slider').press('End');
  await shown('End of the class');
  await button('Downloaded').click();
  await button(/^Delete download/).waitFor();
  expect(await refusedOffers()).toEqual([]);
  await button('Close').click();
  await page.getByRole('tab', { name: /^Exercises/ }).click();
  await button(/Essay$/).click();
  await shown("You can't submit essays.");
  expect(await refusedOffers()).toEqual([]);
  await button('Back').click();
  await shown('End of the class');
  await press('All classes');
  await phone.openTab('Home');
  await button(/^Progress:/).waitFor();
  expect(await page.getByText('Not saved').count()).toBe(0);
});

test.skipIf(!SAMPLES_DIR)(
  'a course of real recordings plays, resumes, downloads and updates',
  async () => {
    const folder = await mkdtemp(join(tmpdir(), 'lectern-course-'));
    onTestFinished(() => rm(folder, { recursive: true }));
    const videos = { Slide: 'slide-moov-at-end.mp4', Rabbit: 'rabbit-faststart.mp4' };
    for (const [title, video] of Object.entries(videos)) {
      await copyFile(join(SAMPLES_DIR!, 'videos', video), join(folder, video));
      await writeFile(join(folder, `${title}.html`), `<p>About the ${title}.</p>`);
    }
    const classes = Object.entries(videos).map(([title, video]) => {
      return { key: title.toLowerCase(), title, video, summary: `${title}.html` };
    });
    const disciplines = [{ key: 'film', title: 'Film', classes }];
    const course = {
      key: 'real',
      title: 'Real',
      level: 'undergraduate',
      area: 'Arts',
      disciplines,
    };
    await writeFile(join(folder, 'course.yaml'), JSON.stringify(course));

    const server = await testCollege();
    const { student, discipline, onServer } = await enrolIn(server, folder, 'real');
    const phone = await testPhone(server);
    const { button, press, shown, playsPast, hurryTo } = await playerOn(phone);
    const row = (title: string) => button(new RegExp(`^\\d, ${title},`));
    await phone.signIn(student);
    await phone.open(`/discipline/${discipline.id}`);
    for (const title of Object.keys(videos)) {
      await row(title).click();
      expect((await playsPast(0)).src).toContain('/api/media/');
      await hurryTo(2);
      await button('Download').click();
      await shown('Downloaded');
      await press('Back');
    }
    await eventually(onServer).toHaveLength(2);
    const progress = await onServer();

    await writeFile(join(folder, 'Rabbit.html'), '<p>More about the Rabbit.</p>');
    await server.admin('publish', folder);
    await phone.open(`/discipline/${discipline.id}`);
    await row('Rabbit').getByText('Update available').waitFor();
    expect(await phone.page.getByText('Update available').count()).toBe(1);
    expect(await onServer()).toEqual(progress);

    await phone.installed();
    await server.stop();
    await phone.open(`/discipline/${discipline.id}`);
    for (const title of Object.keys(videos)) {
      await row(title).click();
      const { from, src } = await playsPast(0);
      expect(src).toMatch(/^blob:/);
      expect(from).toBeGreaterThanOrEqual(2);
      await press('Back');
    }
  },
);
