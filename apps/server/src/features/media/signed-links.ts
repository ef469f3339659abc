import { createHmac, timingSafeEqual } from 'node:crypto';
import { HOUR, toTime, type VideoLink } from '@lectern/domain';
import type { College } from '../../college';
import type { StoredVideo } from './video-files';

const LINK_LIFE_MS = 6 * HOUR;

export interface VideoLinks {
  issue(video: StoredVideo): VideoLink;
  /** Whether this server, or another on the same database, issued a link that still holds. */
  accepts(sha256: string, expires: string, signature: string): boolean;
}

export async function openVideoLinks({ store, config, now }: College): Promise<VideoLinks> {
  const { signingSecret } = await store.db
    .selectFrom('college')
    .select('signingSecret')
    .executeTakeFirstOrThrow();
  const sign = (sha256: string, expires: string): string =>
    createHmac('sha256', signingSecret).update(`${sha256}\n${expires}`).digest('hex');

  return {
    issue({ sha256, sizeBytes }) {
      const expiresMs = Math.floor(now() + LINK_LIFE_MS);
      const query = `expires=${expiresMs}&signature=${sign(sha256, String(expiresMs))}`;
      const url = `${config.publicUrl ?? ''}/api/media/${sha256}?${query}`;
      return { url, sizeBytes, sha256, expiresAt: toTime(expiresMs) };
    },
    accepts(sha256, expires, signature) {
      const expected = Buffer.from(sign(sha256, expires));
      const given = Buffer.from(signature);
      const signed = given.length === expected.length && timingSafeEqual(given, expected);
      return signed && Number(expires) > now();
    },
  };
}
