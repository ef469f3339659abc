import { stableId } from '@lectern/domain';

export function courseIdOf(key: string): string {
  return stableId('course', key);
}

/** Ids follow from keys, so publishing again keeps students' records. */
export function childIdOf(
  kind: 'discipline' | 'class' | 'question' | 'exercise',
  parentId: string,
  key: string,
): string {
  return stableId(kind, parentId, key);
}
