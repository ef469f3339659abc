import type { Level } from '@lectern/domain';
import { NO_MARKS, type Marks, type SearchResult } from '../search';
import type { Listing } from './listing';
import type { ListedCourse } from './read-answer';

export interface Filters {
  query: string;
  level: Level | null;
  /** A course in any of them is shown. None means every area. */
  areas: readonly string[];
  sort: 'match' | 'title';
}

export const NO_FILTERS: Filters = { query: '', level: null, areas: [], sort: 'match' };

export interface AreaCount {
  name: string;
  count: number;
}

/** What the Catalogue tab shows. Each count says how many courses that choice would give. */
export interface Browsed {
  courses: ListedCourse[];
  marks: Marks;
  /** Under the query and areas, whatever the level. */
  levels: Record<Level, number>;
  /** Every area in order of name, under the query and level, whatever the areas chosen. */
  areas: AreaCount[];
  /** How many courses the query finds with no level or area chosen. */
  found: number;
  /** The query cannot be answered yet, and nothing is listed. */
  preparing: boolean;
}

/** With no words to match, the best match is the student's own course, and then its area. */
function nearestFirst(listing: Listing, ownCourseId: string): readonly ListedCourse[] {
  const own = listing.courseById(ownCourseId);
  if (!own) return listing.courses;
  const neighbours = listing.coursesIn(own.area).filter((course) => course !== own);
  return [own].concat(
    neighbours,
    listing.courses.filter(({ area }) => area !== own.area),
  );
}

function find(
  listing: Listing,
  { query, sort }: Filters,
  ownCourseId: string,
): SearchResult<ListedCourse> | undefined {
  if (query.trim() !== '') return listing.index?.search(query, sort === 'title' ? 'given' : 'best');
  const documents = sort === 'title' ? listing.courses : nearestFirst(listing, ownCourseId);
  return { documents, marks: NO_MARKS };
}

export function browse(listing: Listing, filters: Filters, ownCourseId: string): Browsed {
  const result = find(listing, filters, ownCourseId);
  const chosen = new Set(filters.areas);
  const areas = listing.areas.map(({ name }) => ({ name, count: 0 }));
  const byName = new Map(areas.map((area) => [area.name, area]));
  const levels = { undergraduate: 0, postgraduate: 0 };
  const courses = (result?.documents ?? []).filter((course) => {
    const inLevel = filters.level === null || course.level === filters.level;
    const inAreas = chosen.size === 0 || chosen.has(course.area);
    if (inLevel) byName.get(course.area)!.count += 1;
    if (inAreas) levels[course.level] += 1;
    return inLevel && inAreas;
  });
  return {
    courses,
    marks: result?.marks ?? NO_MARKS,
    levels,
    areas,
    found: result?.documents.length ?? 0,
    preparing: !result,
  };
}

/** Whether anything narrows the list. The order does not. */
export function isFiltered({ query, level, areas }: Filters): boolean {
  return query.trim() !== '' || level !== null || areas.length > 0;
}
