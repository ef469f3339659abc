import type { CatalogueCourse, Level } from '@lectern/domain';
import type { ListedCourse, Listing } from '@lectern/offline/catalogue';

const SHOWN_PER_LEVEL = 3;
/** What could follow a course comes first. */
const LEVELS: Level[] = ['postgraduate', 'undergraduate'];

export type RelatedLine =
  | { kind: 'heading'; text: string }
  | { kind: 'course'; course: ListedCourse }
  | { kind: 'whole-area'; area: string; count: number };

/** The closest courses of the same area at each level, and a way to the rest. */
export function relatedLines(course: CatalogueCourse, listing: Listing): RelatedLine[] {
  const lines = LEVELS.flatMap((level): RelatedLine[] => {
    const related = listing.relatedTo(course, level).slice(0, SHOWN_PER_LEVEL);
    if (related.length === 0) return [];
    return [
      { kind: 'heading', text: `Related ${level} courses` },
      ...related.map((other) => ({ kind: 'course' as const, course: other })),
    ];
  });
  if (lines.length === 0) return [];
  const count = listing.coursesIn(course.area).length;
  return [...lines, { kind: 'whole-area', area: course.area, count }];
}
