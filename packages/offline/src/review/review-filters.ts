import type { Discipline } from '@lectern/domain';
import { isReviewed } from '@lectern/domain/schedule';
import type { ReviewEntry } from './review-entry';

export const reviewFilters = {
  due: (entry) => entry.due,
  all: () => true,
  reviewed: ({ item }) => isReviewed(item),
  classes: ({ item }) => item.kind === 'class',
  questions: ({ item }) => item.kind === 'question',
} satisfies Record<string, (entry: ReviewEntry) => boolean>;

export type ReviewFilter = keyof typeof reviewFilters;

export interface ReviewGroup {
  /** Undefined for items whose class has left the course. */
  discipline?: Discipline;
  entries: ReviewEntry[];
}

/** Groups in the order of the course. Within one, entries keep the order given. */
export function groupByDiscipline(entries: readonly ReviewEntry[]): ReviewGroup[] {
  const groups = new Map<string | undefined, ReviewGroup>();
  for (const entry of entries) {
    const { discipline } = entry;
    const group = groups.get(discipline?.id);
    if (group) group.entries.push(entry);
    else groups.set(discipline?.id, { discipline, entries: [entry] });
  }
  const placeOf = ({ discipline }: ReviewGroup): number => discipline?.order ?? Infinity;
  return [...groups.values()].sort((a, b) => placeOf(a) - placeOf(b));
}
