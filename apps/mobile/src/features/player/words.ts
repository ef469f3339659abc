import { failures } from '@lectern/offline';
import type { Trouble } from '@lectern/offline/playback';

export const SAVE_FAILED = `Your progress isn't saved yet. ${failures.notStored.message}`;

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

export function formatSpeed(speed: number): string {
  return `${speed}×`;
}
