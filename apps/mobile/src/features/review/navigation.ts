import type { ReviewEntry } from '@lectern/offline/review';
import { router } from 'expo-router';
import { goBack } from '@/ui';

/** A class plays from the moment at which it was added; a question is asked again. */
export function openEntry({ item }: ReviewEntry): void {
  if (item.kind === 'class') router.push(`/class/${item.refId}?at=${item.positionSec}`);
  else router.push(`/review-round?question=${item.refId}`);
}

export function startRound(): void {
  router.push('/review-round');
}

export function backToList(): void {
  goBack('/review');
}
