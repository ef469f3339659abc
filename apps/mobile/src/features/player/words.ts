import type { Ending, Trouble } from '@lectern/offline/playback';
import { formatClock } from '@/ui';

export const SAVE_FAILED = "Your progress isn't saved yet. Free some space on this phone.";

/** Why a class will not play, and what to do about it. */
export function explain(trouble: Trouble): string {
  switch (trouble.kind) {
    case 'offline':
      return "Can't reach your college. It will play when you are back online.";
    case 'download-expired':
      return 'This download has expired. Go online once to renew it.';
    case 'download-broken':
      return "The downloaded copy won't play. Go online to stream it or download it again.";
    case 'stream-broken':
      return "The video isn't arriving. Check your connection.";
    default:
      return trouble.message;
  }
}

export function describeEnding(
  { skipped, next }: Ending,
  enrolled: boolean,
): { title: string; message: string } {
  const unavailable =
    next?.available === false &&
    `The next class, ${next.outline.title}, isn't downloaded.${enrolled ? ' Go online to watch it.' : ''}`;
  if (skipped) {
    const gap = `You skipped ${formatClock(skipped[0])} to ${formatClock(skipped[1])}.`;
    return { title: 'Not complete yet', message: unavailable ? `${gap} ${unavailable}` : gap };
  }
  const ahead = next ? `Next: ${next.outline.title}` : 'That was the last class of the course.';
  // Without an enrolment nothing is recorded, so nothing is completed.
  return { title: enrolled ? 'Class complete' : 'End of the class', message: unavailable || ahead };
}

export function formatSpeed(speed: number): string {
  return `${speed}×`;
}
