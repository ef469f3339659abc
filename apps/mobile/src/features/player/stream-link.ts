import { MINUTE, type VideoLink } from '@lectern/domain';
import type { Engine } from '@lectern/offline';
import useSWR from 'swr';
import { useEngine } from '@/shell';

const REFRESH_MS = 20 * MINUTE;

/** The key names the student and server, so a link never reaches another account. */
function keyOf(engine: Engine, classId: string): string[] {
  return ['video-link', engine.storageKey, classId];
}

async function fetchLink(engine: Engine, classId: string): Promise<VideoLink> {
  const outcome = await engine.api.call('videoLink', { params: { id: classId } });
  if (outcome.kind !== 'ok') throw new Error(outcome.message);
  return outcome.value;
}

/**
 * Gets a class's signed link ahead of the tap that plays it. A failure is not shown: the player
 * then asks for its own. Call it from an `observer`.
 */
export function usePreparedStream(classId: string | null | undefined): VideoLink | undefined {
  const engine = useEngine();
  const wanted = classId && !engine.device.offline && !engine.downloads.playsOffline(classId);
  return useSWR(wanted ? keyOf(engine, classId) : null, () => fetchLink(engine, classId ?? ''), {
    refreshInterval: REFRESH_MS,
    shouldRetryOnError: false,
  }).data;
}

/** The link that was prepared for a class, if any. It asks for none. */
export function usePreparedLink(classId: string): VideoLink | undefined {
  return useSWR<VideoLink>(keyOf(useEngine(), classId), null).data;
}
