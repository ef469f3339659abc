import type { Tables } from '../../database';
import { childIdOf } from './ids';

type Described = Pick<Tables['classes'], 'disciplineId' | 'key' | 'videoKey'>;
type Held = Described & Pick<Tables['classes'], 'id' | 'hidden' | 'updatedAt'>;

/**
 * What, besides its key, makes a class the same as one that is held, strongest first. A key alone
 * does not bring a hidden class back elsewhere: next year's "introduction" is not last year's.
 */
const CLUES: { hidden: Held['hidden']; same?: keyof Described }[] = [
  { hidden: 0, same: 'disciplineId' },
  { hidden: 0, same: 'videoKey' },
  { hidden: 0 },
  { hidden: 1, same: 'disciplineId' },
  { hidden: 1, same: 'videoKey' },
];

/** A class that moved away took the id of its first place with it. */
function unusedId({ disciplineId, key }: Described, taken: Set<string>): string {
  let id = childIdOf('class', disciplineId, key);
  while (taken.has(id)) id = childIdOf('class', id, key);
  return id;
}

/** The id of each wanted class: the one it had, wherever in the course that was, or a new one. */
export function identifyClasses(wanted: Described[], held: Held[]): string[] {
  const ids = new Map<Described, string>();
  const unclaimed = new Set(held.toSorted((a, b) => b.updatedAt.localeCompare(a.updatedAt)));

  for (const { hidden, same } of CLUES) {
    const clueOf = (row: Described): string => `${same ? row[same] : ''} ${row.key}`;
    const candidates = Map.groupBy(
      [...unclaimed].filter((row) => row.hidden === hidden),
      clueOf,
    );
    const nameless = wanted.filter((row) => !ids.has(row));
    for (const [clue, [row, rival]] of Map.groupBy(nameless, clueOf)) {
      const [found, another] = candidates.get(clue) ?? [];
      // Of several classes that have stood in the same place, the newest returns.
      if (!found || rival || (another && same !== 'disciplineId')) continue;
      ids.set(row!, found.id);
      unclaimed.delete(found);
    }
  }
  const taken = new Set(held.map(({ id }) => id));
  return wanted.map((row) => ids.get(row) ?? unusedId(row, taken));
}
