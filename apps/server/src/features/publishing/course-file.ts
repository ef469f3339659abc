import type { Findings, Place } from '../../input/findings';
import { readText } from '../../input/read-file';
import type { CourseEntry } from './course-schema';
import { checkCourseYaml, lineOf, parseYaml, type ParsedYaml } from './course-yaml';
import { publishLimits } from './limits';
import type { ReadingCache } from './reading-cache';

export interface CourseFile {
  course: CourseEntry;
  /** Where the field at `path` is written. It may parse the file, so ask only for a message. */
  placeOf(path: readonly PropertyKey[]): Place;
}

/** Reads `course.yaml`. Gives undefined once `findings` has the reasons why it cannot be used. */
export async function readCourseFile(
  file: string,
  findings: Findings,
  cached: ReadingCache,
): Promise<CourseFile | undefined> {
  const text = readText(file, publishLimits.courseFileBytes);
  let yaml: ParsedYaml | undefined;
  const parsed = (): ParsedYaml => (yaml ??= parseYaml(text));

  const { course, problems, warnings } = await cached({
    as: 'course',
    file,
    text,
    read: () => checkCourseYaml(parsed()),
  });
  for (const { line, message } of problems) findings.problem({ file, line }, message);
  for (const { line, message } of warnings) findings.warn({ file, line }, message);
  return course && { course, placeOf: (path) => ({ file, line: lineOf(parsed(), path) }) };
}
