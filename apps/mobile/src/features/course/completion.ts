import type { Completion } from '@lectern/offline';
import { formatCount, plural } from '@/ui';

/** `2 of 6 classes` */
export function describeCount({ completed, total }: Completion): string {
  return `${formatCount(completed)} of ${plural(total, 'class')}`;
}

/** `2 of 6 classes · 33%` */
export function describeCompletion(completion: Completion): string {
  if (completion.total === 0) return 'No classes yet';
  return `${describeCount(completion)} · ${completion.percent}%`;
}
