import type { ReviewRef } from '@lectern/offline/review';
import { attempt } from '@/features/saving';
import { useEngine } from '@/shell';
import { formatClock, showToast } from '@/ui';
import { describeDue } from './wording';

interface ReviewActions {
  addClass: (classId: string, positionSec: number) => void;
  markReviewed: (ref: ReviewRef) => void;
  remove: (ref: ReviewRef) => void;
}

/** Changes to the list that report their outcome in a toast, once they are stored. */
export function useReviewActions(): ReviewActions {
  const engine = useEngine();
  const { account, review } = engine;

  const addClass = async (classId: string, positionSec: number): Promise<void> => {
    const added = await review.addClass(classId, positionSec);
    const moment = positionSec >= 1 ? `, from ${formatClock(positionSec)}` : '';
    showToast(added ? `Added to your review list${moment}` : 'Already on your review list');
  };

  const markReviewed = async (ref: ReviewRef): Promise<void> => {
    await review.markReviewed(ref);
    const entry = review.entryOf(ref);
    if (entry) showToast(`Reviewed. ${describeDue(entry.dueDay, review.today)}.`);
  };

  const remove = async (ref: ReviewRef): Promise<void> => {
    await review.remove(ref);
    const undo = { label: 'Undo', onPress: () => attempt(engine, review.restore(ref)) };
    showToast('Removed from your review list', { action: account.enrolled ? undo : undefined });
  };

  return {
    addClass: (classId, positionSec) => attempt(engine, addClass(classId, positionSec)),
    markReviewed: (ref) => attempt(engine, markReviewed(ref)),
    remove: (ref) => attempt(engine, remove(ref)),
  };
}
