import { statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import pMap from 'p-map';
import type { AdminContext } from '../../admin/context';
import type { College } from '../../college';
import { COPIES_AT_ONCE } from '../../durable-files';
import { FileProblem, Findings } from '../../input/findings';
import { progressPrinter } from '../../input/progress';
import { onFile } from '../../input/read-file';
import { count, quote } from '../../input/text';
import { type PreparedCourse, storeCourses } from '../content';
import { Catalogue } from './catalogue-file';
import { type DraftCourse, readCourse } from './read-course';
import { openReadingCache, type ReadingCache } from './reading-cache';
import { describeCatalogue, describeCourse } from './report';
import type { PreparedVideo } from './video/known-videos';
import { examineVideo, prepareVideo, type VideoJob } from './video/prepare-video';

const REFUSAL = 'Nothing was published:';

interface Run {
  findings: Findings;
  print(line: string): void;
  progress(describe: () => string): void;
}

/** The file to read for an argument: a folder stands for its course.yaml. */
function fileOf(path: string): string {
  if (onFile(() => statSync(path)).isDirectory()) return join(path, 'course.yaml');
  if (/\.(jsonl|ya?ml)$/i.test(path)) return path;
  throw new FileProblem('Give a folder with a course.yaml in it, or a .jsonl catalogue.');
}

async function readAll(
  paths: string[],
  cached: ReadingCache,
  { findings, progress }: Run,
): Promise<{ drafts: Map<string, DraftCourse>; catalogue: Catalogue }> {
  const drafts = new Map<string, DraftCourse>();
  const catalogue = new Catalogue();
  const seen = new Set<string>();
  const onClass = (title: string): void => progress(() => `Reading ${quote(title)}`);

  for (const path of paths) {
    const file = await findings.attempt({ file: path }, () => fileOf(path));
    if (file === undefined || seen.has(resolve(file))) continue;
    seen.add(resolve(file));
    if (/\.jsonl$/i.test(file)) {
      await findings.attempt({ file }, () => catalogue.read(file, findings));
      continue;
    }
    const draft = await findings.attempt({ file }, () =>
      readCourse(file, findings, cached, onClass),
    );
    if (!draft) continue;
    const other = drafts.get(draft.key)?.placeOf([]).file;
    if (!other) drafts.set(draft.key, draft);
    else findings.problem(draft.placeOf(['key']), `${other} also has the key ${quote(draft.key)}.`);
  }
  return { drafts, catalogue };
}

/** Checks every video before the long work on any of them starts. */
async function prepareVideos(
  college: College,
  drafts: DraftCourse[],
  { findings, print, progress }: Run,
): Promise<Map<string, PreparedVideo>> {
  const classes = drafts.flatMap((draft) => draft.disciplines.flatMap(({ classes }) => classes));
  const names = new Map(classes.map(({ source }) => [source.path, source.name]));
  const jobs = new Map<string, VideoJob>();
  for (const [path, file] of names) {
    progress(() => `Checking ${file}`);
    const job = await findings.attempt({ file }, () => examineVideo(college, path));
    if (job) jobs.set(file, job);
  }
  findings.stopIfAny(REFUSAL);

  const videos = new Map<string, PreparedVideo>();
  let begun = 0;
  async function prepare([file, job]: [string, VideoJob]): Promise<void> {
    if (job.kind === 'convert') {
      print(
        `${job.plan.picture.copy ? 'Repacking' : 'Converting'} ${file}, because ${job.reason}.`,
      );
    }
    const place = `Video ${(begun += 1)} of ${jobs.size}, ${file}`;
    const onProgress = (share: number): void =>
      progress(() => `${place}: ${Math.floor(Math.min(share, 1) * 100)}%`);
    const video = await findings.attempt({ file }, () => prepareVideo(college, job, onProgress));
    if (video) videos.set(job.path, video);
  }
  const { copies = [], conversions = [] } = Object.groupBy(jobs, ([, { kind }]) =>
    kind === 'convert' ? 'conversions' : 'copies',
  );
  await pMap(copies, prepare, { concurrency: COPIES_AT_ONCE });
  // One ffmpeg already uses every core.
  for (const conversion of conversions) await prepare(conversion);
  findings.stopIfAny(REFUSAL);

  const unchanged = [...jobs.values()].filter(({ kind }) => kind === 'stored').length;
  if (unchanged > 0) print(`Skipped ${count(unchanged, 'unchanged video')}.`);
  return videos;
}

function withVideos(draft: DraftCourse, videos: Map<string, PreparedVideo>): PreparedCourse {
  const { key, title, level, area, description } = draft;
  const disciplines = draft.disciplines.map((discipline) => ({
    ...discipline,
    classes: discipline.classes.map(({ source, ...rest }) => {
      const stored = videos.get(source.path);
      if (!stored) throw new Error(`${source.name} was not prepared.`);
      const { durationSec, ...video } = stored;
      return { ...rest, durationSec, video };
    }),
  }));
  return { key, title, level, area, description, disciplines };
}

/** Publishes course folders and catalogues. Students see all of them change at once, or none. */
export async function publish(admin: AdminContext, paths: string[]): Promise<void> {
  const print = (line: string): void => admin.print(line);
  const run: Run = { findings: new Findings(), print, progress: progressPrinter(print) };
  const college = await admin.open();
  const { drafts, catalogue } = await readAll(paths, openReadingCache(college.config.dataDir), run);
  const videos = await prepareVideos(college, [...drafts.values()], run);

  const courses = [...drafts.values()].map((draft) => withVideos(draft, videos));
  const rows = [...catalogue.rows.values()].filter(({ key }) => !drafts.has(key));
  const changes = await storeCourses(college, [...courses, ...rows]);

  run.findings.warnings.forEach(print);
  changes
    .filter(({ key }) => drafts.has(key))
    .map(describeCourse)
    .forEach(print);
  if (catalogue.rows.size > 0) {
    print(
      describeCatalogue(
        catalogue,
        changes.filter(({ key }) => !drafts.has(key)),
      ),
    );
  }
}
