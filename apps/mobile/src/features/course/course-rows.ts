import type { ClassOutline, CourseOutline, Discipline } from '@lectern/domain';
import type { Engine } from '@lectern/offline';
import type { Searchable } from '@/features/search';

export type CourseRow =
  | { kind: 'discipline' | 'heading'; discipline: Discipline }
  | { kind: 'class'; discipline: Discipline; outline: ClassOutline };

export interface Filters {
  unfinished: boolean;
  downloaded: boolean;
}

export const NO_FILTERS: Filters = { unfinished: false, downloaded: false };

export const COURSE_ROWS: Searchable<CourseRow> = {
  keyOf: (row) => (row.kind === 'class' ? row.outline.id : `${row.kind}/${row.discipline.id}`),
  fieldsOf: (row) =>
    row.kind === 'class' ? [row.outline.title, row.discipline.title] : [row.discipline.title, ''],
};

/** Each discipline, followed by its classes. */
export function rowsOf(course: CourseOutline | null): CourseRow[] {
  return (course?.disciplines ?? []).flatMap((discipline): CourseRow[] => [
    { kind: 'discipline', discipline },
    ...discipline.classes.map((outline) => ({ kind: 'class' as const, discipline, outline })),
  ]);
}

/**
 * What the list shows of the rows found: the best matches for a search, the classes under their
 * disciplines for a filter alone, and otherwise only the disciplines.
 */
export function rowsToShow(
  found: readonly CourseRow[],
  { searching, unfinished, downloaded }: Filters & { searching: boolean },
  { progress, downloads }: Engine,
): readonly CourseRow[] {
  if (!unfinished && !downloaded) {
    return searching ? found : found.filter(({ kind }) => kind === 'discipline');
  }
  const passes = ({ id }: ClassOutline): boolean =>
    !(unfinished && progress.isCompleted(id)) && (!downloaded || downloads.isDownloaded(id));
  const kept = found.filter((row) =>
    row.kind === 'class' ? passes(row.outline) : row.discipline.classes.some(passes),
  );
  if (searching) return kept;
  return kept.map((row) => (row.kind === 'class' ? row : { ...row, kind: 'heading' }));
}
