import type { CatalogueCourse, CourseOutline } from '@lectern/domain';

/** What the catalogue's list says of a course, worked out from its outline. */
export function factsOf(outline: CourseOutline): CatalogueCourse {
  const classes = outline.disciplines.flatMap((discipline) => discipline.classes);
  return {
    ...outline,
    disciplineTitles: outline.disciplines.map(({ title }) => title),
    classCount: classes.length,
    durationSec: classes.reduce((sum, { durationSec }) => sum + durationSec, 0),
  };
}
