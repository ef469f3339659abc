import { randomUUID } from 'node:crypto';
import { cp, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import {
  courseYaml,
  folderOf,
  makeVideo,
  probe,
  serverForTest,
  uncached,
  viewCourse,
} from '../../../test/support/teacher-files';
import { sha256 } from '../../digest';
import { videoPath } from '../media';
import { readCaptions } from './captions';

const samples = process.env.SAMPLES_DIR ?? '';

async function readRows(kind) {
  const names = await readdir(join(samples, kind));
  const paths = names.map((name) => join(samples, kind, name));
  const texts = await Promise.all(paths.map((path) => readFile(path, 'utf8')));
  return {
    paths,
    rows: texts.flatMap((text) => text.trim().split('\n')).map((line) => JSON.parse(line)),
  };
}

async function publishSamples(kind, classes) {
  const folder = await folderOf({ 'summary.html': '<p>Read</p>' });
  await cp(join(samples, kind), folder, { recursive: true });
  await makeVideo(join(folder, 'video.mp4'));
  await writeFile(join(folder, 'course.yaml'), courseYaml(classes));
  const server = await serverForTest();
  const report = await server.admin('publish', folder);
  return { server, report, ...(await viewCourse(server)) };
}

describe.skipIf(!samples)('real material', () => {
  test('every video is stored in a form that phones play', async () => {
    const expected = {
      'frog-vp8.webm': { durationSec: 8, size: [720, 480] },
      'iphone-rotated.mov': { durationSec: 1, size: [720, 1280] },
      'rabbit-faststart.mp4': { durationSec: 7, size: [320, 240] },
      'slide-moov-at-end.mp4': { durationSec: 40, size: [880, 400] },
      'slides-no-audio.mp4': { durationSec: 30, size: [320, 180] },
    };
    const entries = Object.keys(expected).map((name) => ({ key: name, video: name }));
    const { server, report, classes } = await publishSamples('videos', entries);
    expect(report).toMatch(/Repacking \S+slide-moov-at-end/);
    expect(report).not.toMatch(/rabbit.*because/);

    const found = {};
    for (const { title, durationSec, videoKey, videoSizeBytes } of await classes()) {
      const file = videoPath(server.dataDir, videoKey);
      const bytes = await readFile(file);
      const [picture, ...others] = (await probe(file)).streams;
      expect([sha256(bytes), bytes.length]).toEqual([videoKey, videoSizeBytes]);
      expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
      expect(bytes.includes('ISO6709')).toBe(false);
      expect(picture).toMatchObject({ codec_name: 'h264', pix_fmt: 'yuv420p' });
      expect(others.map((stream) => stream.codec_name)).toEqual(
        title.includes('no-audio') ? [] : ['aac'],
      );
      found[title] = { durationSec, size: [picture.width, picture.height] };
    }
    expect(found).toEqual(expected);
  });

  test.each([
    ['blocks4all.pt-br.vtt', 45],
    ['mit-portfolio-theory-lecture.en.srt', 1178],
    ['transfer-learning.en.srt', 90],
    ['web-accessibility.es.vtt', 15],
  ])('%s gives its %i cues as plain text', async (name, total) => {
    const cues = await readCaptions(join(samples, 'captions', name), uncached);
    expect(cues).toHaveLength(total);
    expect(cues.filter(({ text }) => /<|-->|\r|\uFEFF/.test(text))).toEqual([]);
  });

  test('captions that are really SBV are refused by name', async () => {
    const entry = { key: 'a', captions: 'transfer-learning-really-sbv.fr.srt' };
    await expect(publishSamples('captions', [entry])).rejects.toThrow(
      /really-sbv\.fr\.srt: It is neither WebVTT nor SRT.*SBV/,
    );
  });

  test('every summary publishes, safe and with what it teaches', async () => {
    const names = await readdir(join(samples, 'summaries'));
    const { report, classes } = await publishSamples(
      'summaries',
      names.map((name) => ({ key: name, summary: name })),
    );
    const html = Object.fromEntries(
      (await classes()).map((item) => [item.title.replace('.html', ''), item.summaryHtml]),
    );

    for (const page of Object.values(html)) {
      expect(page).toMatch(/\w/);
      expect(page).not.toMatch(/<(script|style|iframe|img|!--)|javascript:|style="[^"]*color|\\\(/);
    }
    expect(html['arabic-rtl-css-lists']).toContain('<p dir="rtl">');
    expect(html['chinese-module']).toContain('汉语基础教材');
    expect(html['mathml-calculus'].match(/<math/g)).toHaveLength(45);
    expect(html['mathml-calculus']).not.toContain('Edited by');
    expect(html['portuguese-files']).toContain('&lt;!DOCTYPE html&gt;');
    expect(html['roles-table']).toContain('✓');
    expect(html['tex-worked-example']).toContain('<mtable');
    expect(html['word-pasted-molecule-editor']).toContain('covalent bond formation');
    expect(report.match(/cannot go offline/g)).toHaveLength(8);
    expect(report).toMatch(/iframe-only\.html:2: The embedded/);
    expect(report).not.toContain('The formula');
  });

  test('both catalogues publish, with the counts that the files give', async () => {
    const { paths, rows } = await readRows('catalogue');
    const distinct = new Set(
      rows.map(({ level, area, title }) => [level, area, title].join('|').replace(/ +/g, ' ')),
    );
    const server = await serverForTest();
    await server.addCourse({ key: 'physics' });
    const report = await server.admin('publish', ...paths);
    const { api } = await viewCourse(server);
    const listed = (await api('GET', '/courses')).body.courses.filter(
      ({ classCount }) => classCount === 0,
    );

    expect(listed).toHaveLength(distinct.size);
    expect(report).toContain(`Merged ${rows.length - distinct.size} repeated rows`);
    expect(JSON.stringify(listed)).not.toMatch(/&(nbsp|amp);/);
  });

  test('every question arrives as written and is graded right', async () => {
    const { rows } = await readRows('questions');
    const questions = rows.map((row, index) => ({ key: `q${index}`, ...row }));
    const { api, classes } = await publishSamples('questions', [{ key: 'a', questions }]);
    const [published] = await classes();
    expect(published.questions).toMatchObject(rows);

    const grades = published.questions.map(async ({ id, options }, index) => {
      const chosenIndex = index % options.length;
      const answer = { questionId: id, chosenIndex, answeredAt: new Date().toISOString() };
      const { body } = await api('PUT', `/answers/${randomUUID()}`, answer);
      expect(body.correct).toBe(chosenIndex === rows[index].correctIndex);
    });
    await Promise.all(grades);
  });
});
