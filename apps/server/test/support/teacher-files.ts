import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, extname, join } from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { stringify } from 'yaml';
import type { ReadingCache } from '../../src/features/publishing/reading-cache';
import { startTestServer } from './test-server';

export const run = promisify(execFile);

export const uncached: ReadingCache = async ({ read }) => read();

/** A folder of these files, removed after the test. */
export async function folderOf(files: Record<string, string | Uint8Array> = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'lectern-files-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  for (const [name, content] of Object.entries(files)) {
    await mkdir(dirname(join(folder, name)), { recursive: true });
    await writeFile(join(folder, name), content);
  }
  return folder;
}

export async function fileOf(name: string, content: string | Uint8Array) {
  return join(await folderOf({ [name]: content }), name);
}

export async function serverForTest() {
  const server = await startTestServer();
  onTestFinished(() => server.dispose());
  return server;
}

const madeVideos = new Map<string, Buffer>();

/** Writes a test pattern with a tone, in a form that phones play unless `options` say otherwise. */
export async function makeVideo(path: string, options = '-movflags +faststart', seconds = 2) {
  const sources = `-f lavfi -i testsrc=d=${seconds}:s=64x48:r=10 -f lavfi -i sine=d=${seconds}`;
  const args = `-v error -y ${sources} -c:v libx264 -pix_fmt yuv420p -c:a aac ${options}`;
  const recipe = args + extname(path);
  const made = madeVideos.get(recipe);
  if (made) return writeFile(path, made);
  await run('ffmpeg', [...args.trim().split(' '), `file:${path}`]);
  madeVideos.set(recipe, await readFile(path));
}

/** A course.yaml of one discipline. Each class gets a title, `video.mp4` and `summary.html`. */
export function courseYaml(classes: ({ key: string } & Record<string, unknown>)[], fields = {}) {
  const defaults = { video: 'video.mp4', summary: 'summary.html' };
  return stringify({
    key: 'physics',
    title: 'Physics',
    level: 'undergraduate',
    area: 'Science',
    ...fields,
    disciplines: [
      {
        key: 'motion',
        title: 'Motion',
        classes: classes.map((entry) => ({ ...defaults, title: entry.key, ...entry })),
      },
    ],
  });
}

/** A new student's view of a published course, through the API. */
export async function viewCourse(
  server: Awaited<ReturnType<typeof serverForTest>>,
  key = 'physics',
) {
  const student = await server.addStudent({ course: key });
  const api = await server.signIn(student);
  async function classes() {
    const { body } = await api('GET', `/courses/${student.courseId}`);
    const outlines = body.disciplines.flatMap((discipline) => discipline.classes);
    return Promise.all(outlines.map(async ({ id }) => (await api('GET', `/classes/${id}`)).body));
  }
  return { api, classes };
}

export async function probe(path: string) {
  const options = ['-v', 'error', '-of', 'json', '-show_format', '-show_streams', path];
  return JSON.parse((await run('ffprobe', options)).stdout);
}
