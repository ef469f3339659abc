import { count, quote, tally } from '../../input/text';
import type { CourseChange } from '../content';
import type { Catalogue } from './catalogue-file';

export function describeCourse({ title, key, outcome, classes }: CourseChange): string {
  const { added, updated, unchanged, hidden } = classes;
  const total = count(added + updated + unchanged, 'class', 'classes');
  const parts = tally({
    new: added,
    changed: updated,
    unchanged,
    'removed and now hidden': hidden,
  });
  return `Course ${quote(title)} (${key}) ${outcome}, with ${total}${parts && `: ${parts}`}.`;
}

/** `changes` are those of the rows that were handed to the store. */
export function describeCatalogue({ rows, repeats }: Catalogue, changes: CourseChange[]): string {
  const amount = (wanted: CourseChange['outcome']): number =>
    changes.filter(({ outcome }) => outcome === wanted).length;
  const parts = tally({
    new: amount('added'),
    changed: amount('updated'),
    unchanged: amount('unchanged'),
    'skipped because a course with classes has the key':
      amount('skipped') + rows.size - changes.length,
  });
  const merged = repeats > 0 ? ` Merged ${count(repeats, 'repeated row')}.` : '';
  return `Catalogue of ${count(rows.size, 'course')}: ${parts}.${merged}`;
}
