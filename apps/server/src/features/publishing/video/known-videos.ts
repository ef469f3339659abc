import type { College } from '../../../college';
import { upsert } from '../../../database';
import { hasVideo, type StoredVideo } from '../../media';

export type PreparedVideo = StoredVideo & { durationSec: number };

/** The stored video once made from a source, known by a hash of its bytes or of its stamp. */
export async function recallVideo(
  { store, config }: College,
  sourceSha256: string,
): Promise<PreparedVideo | undefined> {
  const video = await store.db
    .selectFrom('videoSources')
    .select(['videoSha256 as sha256', 'sizeBytes', 'durationSec'])
    .where('sourceSha256', '=', sourceSha256)
    .executeTakeFirst();
  return video && (await hasVideo(config.dataDir, video)) ? video : undefined;
}

/** Kept even if the publish then fails, so that the next try repeats no long work. */
export async function rememberVideo(
  { store }: College,
  sourceHashes: string[],
  { sha256: videoSha256, sizeBytes, durationSec }: PreparedVideo,
): Promise<void> {
  const rows = sourceHashes.map((sourceSha256) => ({
    sourceSha256,
    videoSha256,
    sizeBytes,
    durationSec,
  }));
  await store.write((tx) => upsert(tx, 'videoSources', rows));
}
