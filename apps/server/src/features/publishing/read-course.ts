import { dirname, join, relative } from 'node:path';
import { FileProblem, type Findings, type Place } from '../../input/findings';
import { quote } from '../../input/text';
import type { PreparedClass } from '../content';
import { readCaptions } from './captions';
import { type CourseFile, readCourseFile } from './course-file';
import { CourseFolder } from './course-folder';
import type { ClassEntry, CourseEntry } from './course-schema';
import type { ReadingCache } from './reading-cache';
import { readSummary } from './summary/read-summary';

/** A video file, with the name by which messages know it. */
interface VideoSource {
  path: string;
  name: string;
}

type DraftClass = Omit<PreparedClass, 'video' | 'durationSec'> & { source: VideoSource };

/** A course with everything read and checked except its videos. */
export type DraftCourse = Omit<CourseEntry, 'disciplines'> & {
  placeOf: CourseFile['placeOf'];
  disciplines: { key: string; title: string; classes: DraftClass[] }[];
};

type FileField = 'video' | 'summary' | 'captions';

interface Reading {
  courseFile: string;
  folder: CourseFolder;
  findings: Findings;
  cached: ReadingCache;
}

async function readClass(
  entry: ClassEntry,
  placeOf: (field: FileField) => Place,
  { courseFile, folder, findings, cached }: Reading,
): Promise<DraftClass | undefined> {
  /** A file that is not there is a fault of course.yaml; what is wrong inside it is its own. */
  async function read<Result>(
    field: FileField,
    reader: (path: string, name: string) => Result | Promise<Result>,
  ): Promise<Result | undefined> {
    const written = entry[field];
    if (written === undefined) return undefined;
    let path: string;
    try {
      path = folder.locate(written);
    } catch (error) {
      if (!(error instanceof FileProblem)) throw error;
      findings.problem(placeOf(field), `"${field}" names ${quote(written)}. ${error.message}`);
      return undefined;
    }
    const name = join(dirname(courseFile), relative(folder.root, path));
    return findings.attempt({ file: name }, () => reader(path, name));
  }

  const source = await read('video', (path, name) => ({ path, name }));
  const summaryHtml = await read('summary', async (path, name) => {
    const { html, warnings } = await readSummary(path, folder, cached);
    for (const { line, message } of warnings) findings.warn({ file: name, line }, message);
    return html;
  });
  const captions = await read('captions', (path) => readCaptions(path, cached));
  if (entry.summary === undefined || summaryHtml === '') {
    findings.warn(placeOf('summary'), `The class ${quote(entry.title)} has no summary to show.`);
  }

  const { key, title, questions, essays } = entry;
  const texts = { summaryHtml: summaryHtml ?? '', captions: captions ?? [] };
  return source && { key, title, questions, essays, source, ...texts };
}

/** Reads `course.yaml` and the files it names. The draft is whole only if `findings` has no problem. */
export async function readCourse(
  courseFile: string,
  findings: Findings,
  cached: ReadingCache,
  onClass: (title: string) => void,
): Promise<DraftCourse | undefined> {
  const file = await readCourseFile(courseFile, findings, cached);
  if (!file) return undefined;
  const reading = { courseFile, findings, cached, folder: new CourseFolder(dirname(courseFile)) };

  const disciplines: DraftCourse['disciplines'] = [];
  for (const [disciplineIndex, discipline] of file.course.disciplines.entries()) {
    const classes: DraftClass[] = [];
    for (const [classIndex, entry] of discipline.classes.entries()) {
      onClass(entry.title);
      const placeOf = (field: FileField): Place =>
        file.placeOf(['disciplines', disciplineIndex, 'classes', classIndex, field]);
      const draft = await readClass(entry, placeOf, reading);
      if (draft) classes.push(draft);
    }
    disciplines.push({ ...discipline, classes });
  }
  return { ...file.course, disciplines, placeOf: file.placeOf };
}
