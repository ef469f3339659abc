import { readdirSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { courseYaml, folderOf, makeVideo } from '../apps/server/test/support/teacher-files';
import { violationsAsShown } from './support/accessibility';
import { expectAccessible, testCollege, testPhone } from './support/fixtures';

const FRAME = 'iframe[title="Class summary"]';
const samples = process.env.SAMPLES_DIR && join(process.env.SAMPLES_DIR, 'summaries');

/** Publishes one class a summary, and signs a student in. */
async function phoneWith(folder, options) {
  await makeVideo(join(folder, 'video.mp4'));
  const server = await testCollege();
  await server.admin('publish', folder);
  const student = await server.addStudent({ course: 'physics' });
  const api = await server.signIn(student);
  const { classes } = (await api('GET', `/courses/${student.courseId}`)).body.disciplines[0];
  const phone = await testPhone(server, options);
  await phone.signIn(student);
  return { phone, classes };
}

async function openSummary(phone, classId) {
  await phone.open(`/class/${classId}`);
  const body = phone.page.frameLocator(FRAME).locator('body:not(:empty)');
  await body.waitFor();
  await body.evaluate(() => document.fonts.ready.then(() => undefined));
  return body;
}

const spillsSideways = (body) =>
  body.evaluate(() => document.documentElement.scrollWidth > document.documentElement.clientWidth);

test('a summary follows the theme and text size, scrolls what is wide, and opens links outside', async () => {
  const folder = await folderOf({
    'course.yaml': courseYaml([{ key: 'a' }]),
    'summary.html': `<p style="color: black"><a href="https://college.test/notes">Notes</a></p>
      <p>\\[\\left\\{\\begin{array}{l}a\\\\b\\\\c\\end{array}\\right.\\]</p>
      <pre>${'long '.repeat(40)}</pre>
      <table><tr>${'<td>Column</td>'.repeat(12)}</tr></table>`,
  });
  const { phone, classes } = await phoneWith(folder, { width: 320, theme: 'dark', textScale: 2 });
  const body = await openSummary(phone, classes[0].id);

  const look = await body
    .locator('p')
    .first()
    .evaluate((paragraph) => {
      const { color, fontSize } = getComputedStyle(paragraph);
      return { color, fontSize };
    });
  expect(look).toEqual({ color: 'rgb(241, 245, 249)', fontSize: '32px' });
  expect(await spillsSideways(body)).toBe(false);
  for (const wide of ['pre', '.scroll']) {
    expect(await body.locator(wide).evaluate((box) => box.scrollWidth > box.clientWidth)).toBe(
      true,
    );
  }
  const heightOf = async (selector) => (await body.locator(selector).first().boundingBox()).height;
  expect(await heightOf('mo')).toBeGreaterThan((await heightOf('mtable')) * 0.8);
  await expectAccessible(phone, 'summary-large-text');

  // axe-core cannot run in a frame without scripts, so it gets the same document as a page.
  const alone = await phone.context.newPage();
  await alone.setContent(await phone.page.locator(FRAME).getAttribute('srcdoc'));
  // The language is the app page's to declare.
  await alone.evaluate(() => (document.documentElement.lang = 'en'));
  expect(await violationsAsShown(alone)).toEqual([]);
  await alone.close();

  await phone.context.route('**/notes', (route) => route.fulfill({ body: 'Notes' }));
  const opened = phone.context.waitForEvent('page');
  await body.getByRole('link', { name: 'Notes' }).click();
  await (await opened).waitForURL('**/notes');
  expect(phone.page.url()).toContain('/class/');
});

test('a script that got past the server still does not run', async () => {
  const server = await testCollege();
  const summaryHtml = '<p>Safe</p><script>document.body.append("Ran")</script>';
  const folder = await folderOf();
  await makeVideo(join(folder, 'video.mp4'));
  const course = await server.addCourse({
    everyClass: { summaryHtml, video: join(folder, 'video.mp4') },
  });
  const phone = await testPhone(server);
  await phone.signIn(await server.addStudent());
  const body = await openSummary(phone, course.disciplines[0].classes[0].id);
  expect(await body.innerText()).toBe('Safe');
});

test.skipIf(!samples)('every real summary fits a narrow phone', async () => {
  const entries = readdirSync(samples).map((name) => ({ key: name, summary: name }));
  const folder = await folderOf({ 'course.yaml': courseYaml(entries) });
  await cp(samples, folder, { recursive: true });
  const { phone, classes } = await phoneWith(folder, { width: 320 });
  for (const { id, title } of classes) {
    const body = await openSummary(phone, id);
    expect(await body.innerText(), title).toMatch(/\S/);
    expect(await spillsSideways(body), title).toBe(false);
    await phone.screenshot(`summary-${title}`);
  }
});
