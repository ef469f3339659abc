import { execFileSync } from 'node:child_process';
import { limits } from '@lectern/domain';
import { expect, test } from 'vitest';
import { eventually, expectAccessible, testCollege, testPhone } from './support/fixtures';

const TEXT = 'A heap keeps its <b>smallest</b> key at the root.\nSo finding it takes one step.';
const LOCATION = 'GPS 51.5007N 0.1246W';

async function openEssay() {
  const server = await testCollege();
  const course = await server.addCourse({ everyClass: { essays: 1, questions: 2 } });
  const content = await server.classContent(course.disciplines[0].classes[0].id);
  const student = await server.addStudent();
  const phone = await testPhone(server);
  const path = `/essay/${content.exercises[0].id}?classId=${content.id}`;
  await phone.signIn(student);
  await phone.open(path);
  const api = await server.signIn(student);
  return {
    server,
    phone,
    path,
    api,
    content,
    stored: async () => (await api('GET', '/sync')).body.essays,
    answer: () => phone.page.getByRole('textbox', { name: 'Your answer' }),
    tap: (name) => phone.button(name).click(),
  };
}

/** Three megapixels of noise, which no encoder makes small, with a location in its metadata. */
function cameraShot() {
  const noise = 'color=s=2000x1500:c=teal,noise=alls=100:allf=u';
  const args = `-v error -f lavfi -i ${noise} -frames:v 1 -q:v 2 -f mjpeg -`.split(' ');
  const jpeg = execFileSync('ffmpeg', args, { maxBuffer: 1e8 });
  const exif = Buffer.from(`Exif\0\0${LOCATION}`);
  const marker = Buffer.from([0xff, 0xe1, 0, exif.length + 2]);
  return Buffer.concat([jpeg.subarray(0, 2), marker, exif, jpeg.subarray(2)]);
}

test('acceptance check 7: an essay of 10 characters is blocked with a minimum-length message', async () => {
  const { phone, stored, answer, tap } = await openEssay();
  await answer().fill('Ten chars.');
  await tap('Submit');
  await phone.page.getByText('Write at least 20 characters. You have 10.').waitFor();
  await eventually(() => answer().evaluate((field) => field === document.activeElement)).toBe(true);
  expect(await stored()).toEqual([]);
  await expectAccessible(phone, 'essay-short');
});

test('acceptance check 8: a submitted essay reopens read-only with status "submitted"', async () => {
  const { server, phone, path, api, stored, answer, tap } = await openEssay();
  await answer().fill(TEXT);
  const chooser = phone.page.waitForEvent('filechooser');
  await tap('From gallery');
  await (
    await chooser
  ).setFiles([
    { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: cameraShot() },
    { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a picture') },
  ]);
  await phone.page.getByText(/A photo couldn't be read/).waitFor();
  await expectAccessible(phone, 'essay-draft');
  await phone.page.setViewportSize({ width: 320, height: 568 });
  await tap('Submit');
  await phone.shown('Submit this essay?');
  await expectAccessible(phone, 'essay-submit');
  await tap('Submit essay');
  const status = await phone.page.getByText('Submitted', { exact: true }).boundingBox();
  expect(status.y).toBeGreaterThan(100);

  const page = await phone.relaunch(path);
  await page.getByText('Submitted', { exact: true }).waitFor();
  await page.getByRole('img', { name: 'Photo 1' }).waitFor({ state: 'attached' });
  expect(await page.getByText('A heap keeps').textContent()).toBe(TEXT);
  expect(await answer().count()).toBe(0);

  const [essay] = await stored();
  const { body: photo } = await api('GET', `/essays/${essay.id}/photos/${essay.photoKeys[0]}`);
  expect(photo.length).toBeLessThanOrEqual(limits.photoBytes);
  expect(photo.includes(LOCATION)).toBe(false);

  await server.admin('feedback', essay.id, 'Clear, and <right>.');
  await phone.open(path);
  await page.getByText('Clear, and <right>.').waitFor();
  await phone.shown('Your essay has feedback');
  await expectAccessible(phone, 'essay-reviewed');
});

test('offline, a draft saves itself, survives a kill, and waits for a connection', async () => {
  const { phone, path, stored, answer, tap } = await openEssay();
  await answer().waitFor();
  await phone.setOffline(true);
  await answer().fill(TEXT);
  await phone.page.getByText(/· Draft saved/).waitFor();
  const page = await phone.relaunch(path);
  expect(await answer().inputValue()).toBe(TEXT);
  await page.getByText('Essay 1 of Class 1.1.').waitFor();

  await tap('Submit');
  await tap('Submit essay');
  await page
    .getByRole('dialog')
    .getByText(/Your draft is kept/)
    .waitFor();
  await phone.setOffline(false);
  await tap('Submit essay');
  await page.getByText('Submitted', { exact: true }).waitFor();
  expect(await stored()).toMatchObject([{ text: TEXT, status: 'submitted' }]);
});

test('Progress counts classes, latest attempts and essays, and opens them', async () => {
  const { phone, api, content, answer, tap } = await openEssay();
  const at = (second) => `2020-01-01T00:00:0${second}Z`;
  await api('PUT', `/progress/${content.id}`, {
    positionSec: 600,
    playedRanges: [[0, 600]],
    updatedAt: at(0),
  });
  for (const [second, [place, chosenIndex]] of [
    [0, 1],
    [0, 0],
    [1, 2],
  ].entries()) {
    const body = { questionId: content.questions[place].id, chosenIndex, answeredAt: at(second) };
    await api('PUT', `/answers/${crypto.randomUUID()}`, body);
  }
  await answer().fill(TEXT);
  await tap('Submit');
  await tap('Submit essay');
  await phone.page.getByText('Submitted', { exact: true }).waitFor();

  const page = await phone.open('/progress');
  await page.getByText('50% accuracy').waitFor();
  const shown = await page.locator('body').innerText();
  for (const words of [
    '1 of 3 classes watched',
    '33%',
    'All answers synced',
    '1 essay submitted',
    '0 reviewed',
  ]) {
    expect(shown).toContain(words);
  }
  await expectAccessible(phone, 'progress');

  await page.getByRole('button', { name: /Discipline 1/ }).click();
  await page.getByText('Class 1.3').waitFor();
  await tap('Back');
  await page.getByRole('button', { name: /Class 1\.1.*Submitted/ }).click();
  await page.getByText('A heap keeps').waitFor();
});
