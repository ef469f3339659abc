import { rm, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import {
  courseYaml,
  fileOf,
  folderOf,
  makeVideo,
  serverForTest,
  viewCourse,
} from '../../../test/support/teacher-files';

const question = {
  key: 'q',
  stem: 'Is `a < b`?',
  options: ['Yes', 'No'],
  correctIndex: 0,
  explanation: 'It is.',
};
const CLASSES = [
  { key: 'a', captions: 'a.srt', questions: [question], essays: [{ key: 'e', prompt: 'Why?' }] },
  { key: 'b', summary: 'b.html' },
];

async function publishedCourse() {
  const folder = await folderOf({
    'course.yaml': courseYaml(CLASSES),
    'summary.html': '<p>First<script>x()</script></p>',
    'b.html': '<p>Second</p>',
    'a.srt': '1\n00:00:00,000 --> 00:00:01,000\nHello\n',
  });
  await makeVideo(join(folder, 'video.mp4'));
  const server = await serverForTest();
  const report = await server.admin('publish', folder);
  const write = (name, content) => writeFile(join(folder, name), content);
  return { folder, server, report, write, ...(await viewCourse(server)) };
}

const jsonl = (...rows) => rows.map((row) => JSON.stringify(row)).join('\n');
const law = { title: 'Law', level: 'undergraduate', area: 'Law' };

test('a course folder reaches its students whole', async () => {
  const { report, classes } = await publishedCourse();
  expect(report).toContain('Course "Physics" (physics) added, with 2 classes: 2 new.');
  expect((await classes())[0]).toMatchObject({
    title: 'a',
    durationSec: 2,
    summaryHtml: '<p dir="auto">First</p>',
    captions: [{ startSec: 0, endSec: 1, text: 'Hello' }],
    questions: [{ stem: 'Is `a < b`?', options: ['Yes', 'No'], correctIndex: 0 }],
    exercises: [{ prompt: 'Why?' }],
  });
});

test('publishing again updates the changed class alone, and keeps progress', async () => {
  const { folder, server, write, api, classes } = await publishedCourse();
  const before = await classes();
  const watched = { positionSec: 2, playedRanges: [[0, 2]], updatedAt: new Date().toISOString() };
  for (const { id } of before) await api('PUT', `/progress/${id}`, watched);
  const { progress } = (await api('GET', '/sync')).body;
  expect(progress).toMatchObject([{ completed: true }, { completed: true }]);

  expect(await server.admin('publish', folder)).toMatch(/unchanged, with 2 classes: 2 unchanged/);
  expect(await classes()).toEqual(before);

  await write('b.html', '<p>Second, corrected</p>');
  expect(await server.admin('publish', folder)).toMatch(/1 changed, 1 unchanged/);
  const after = await classes();
  expect(after[0]).toEqual(before[0]);
  expect(after[1].id).toBe(before[1].id);
  expect(after[1].updatedAt > before[1].updatedAt).toBe(true);

  await write('course.yaml', courseYaml([CLASSES[0]]));
  expect(await server.admin('publish', folder)).toMatch(/1 removed and now hidden/);
  await write('course.yaml', courseYaml(CLASSES));
  await server.admin('publish', folder);
  expect((await api('GET', '/sync')).body.progress).toEqual(progress);
});

test('publishing again sees an image come, change and go, and repeats every warning', async () => {
  const { folder, server, write, classes } = await publishedCourse();
  const publish = () => server.admin('publish', folder);
  const warnings = async () => (await publish()).match(/^Warning.*/gm);
  await write('b.html', '<img src="b.svg">');
  await write(
    'course.yaml',
    courseYaml([...CLASSES, { key: 'c', summary: '' }]).replace('Why?', 'Why #not?'),
  );
  const first = await warnings();
  expect(first).toHaveLength(3);
  expect(await warnings()).toEqual(first);

  for (const drawing of ['<svg id="1"/>', '<svg id="2"/>']) {
    await write('b.svg', drawing);
    expect(await publish()).toMatch(/1 changed, 2 unchanged/);
    expect((await classes())[1].summaryHtml).toContain(btoa(drawing));
  }
  await rm(join(folder, 'b.svg'));
  expect(await warnings()).toEqual(first);
});

test('faults in any file are all told, and nothing is published', async () => {
  const { folder, server, write, api, classes } = await publishedCourse();
  const before = [await classes(), (await api('GET', '/courses')).body];
  const outside = await fileOf('secret.html', '<p>Secret</p>');
  await symlink(outside, join(folder, 'link.html'));
  await write('b.html', '<p>A good change</p>');
  await write('a.srt', 'Not captions');
  await write(
    'course.yaml',
    courseYaml([
      ...CLASSES,
      { key: 'c', video: 'gone.mp4', summary: outside },
      { key: 'd', summary: 'link.html', captions: '../a.srt' },
    ]),
  );
  const catalogue = await fileOf(
    'list.jsonl',
    `${jsonl(law, { ...law, level: 'PhD', extra: 1 })}\n{`,
  );

  const { message } = await server
    .admin('publish', folder, catalogue, join(folder, 'none'))
    .catch((error) => error);
  expect(message.split('\n')).toEqual(
    [
      /^Nothing was published/,
      /a\.srt: It is neither WebVTT nor SRT/,
      /course\.yaml:\d+: "video" names "gone.mp4"\. There is no such file/,
      /course\.yaml:\d+: "summary" names .*secret.*outside the course folder/,
      /course\.yaml:\d+: "summary" names "link.html".*outside the course folder/,
      /course\.yaml:\d+: "captions" names "..\/a.srt".*outside the course folder/,
      /list\.jsonl:2: "level" must be undergraduate or postgraduate/,
      /list\.jsonl:2: "extra" is not a known field/,
      /list\.jsonl:3: Each line must be one JSON object/,
      /none: There is no such file/,
    ].map((line) => expect.stringMatching(line)),
  );
  expect([await classes(), (await api('GET', '/courses')).body]).toEqual(before);
});

test('two folders cannot share a key, but one may be named twice', async () => {
  const { folder, server } = await publishedCourse();
  expect(await server.admin('publish', folder, join(folder, 'course.yaml'))).toMatch(/unchanged/);
  const twin = await folderOf({ 'course.yaml': courseYaml([]) });
  await expect(server.admin('publish', folder, twin)).rejects.toThrow(/also has the key "physics"/);
});

describe('a catalogue', () => {
  test('has its entities decoded and its repeats merged and counted', async () => {
    const { server, api } = await publishedCourse();
    const file = await fileOf(
      'list.jsonl',
      `\uFEFF${jsonl(
        { ...law, title: 'Law &amp; R&D' },
        {
          ...law,
          title: ' Law & R&D',
          level: 'Undergraduate',
          description: 'A&nbsp;b&amp;nbsp;c\n\nd',
        },
        { ...law, level: 'postgraduate', description: null },
      )}\r\n\r\n`,
    );
    expect(await server.admin('publish', file)).toBe(
      'Catalogue of 2 courses: 2 new. Merged 1 repeated row.',
    );
    expect((await api('GET', '/courses')).body.courses).toContainEqual(
      expect.objectContaining({ title: 'Law & R&D', description: 'A b c\n\nd' }),
    );
    expect(await server.admin('publish', file)).toMatch(/2 unchanged/);
  });

  test('never touches a course with classes, in the same run or a later one', async () => {
    const { folder, server, api, classes } = await publishedCourse();
    const before = [await classes(), (await api('GET', '/courses')).body];
    const file = await fileOf('list.jsonl', jsonl({ ...law, key: 'physics' }));
    expect(await server.admin('publish', file)).toMatch(/1 skipped/);
    expect(await server.admin('publish', file, folder)).toMatch(/1 skipped/);
    expect([await classes(), (await api('GET', '/courses')).body]).toEqual(before);
  });

  test.each([
    [
      jsonl({ ...law, key: 'k' }, { ...law, key: 'k', title: 'Art' }),
      /:2: .*key "k" to another course/,
    ],
    [JSON.stringify([law], null, 2), /JSON array/],
    ['\n', /lists no courses/],
  ])('is refused with the cause (%#)', async (content, cause) => {
    const server = await serverForTest();
    await expect(server.admin('publish', await fileOf('a.jsonl', content))).rejects.toThrow(cause);
  });
});
