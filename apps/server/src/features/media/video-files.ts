import { createHash } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { writeDurably, type ByteSource } from '../../durable-files';

export interface StoredVideo {
  sha256: string;
  sizeBytes: number;
}

export function videoFolder(dataDir: string): string {
  return join(dataDir, 'videos');
}

/** A video is named by its content, so its bytes never change under a download. */
export function videoName(sha256: string): string {
  return `${sha256}.mp4`;
}

export function videoPath(dataDir: string, sha256: string): string {
  return join(videoFolder(dataDir), videoName(sha256));
}

export async function hasVideo(dataDir: string, video: StoredVideo): Promise<boolean> {
  const file = await stat(videoPath(dataDir, video.sha256)).catch(() => undefined);
  return file?.size === video.sizeBytes;
}

/** Streams the bytes into the store. They are on the disk when it resolves. */
export async function storeVideo(dataDir: string, source: ByteSource): Promise<StoredVideo> {
  const video: StoredVideo = { sha256: '', sizeBytes: 0 };
  async function* measured(): AsyncGenerator<Uint8Array> {
    const hash = createHash('sha256');
    for await (const chunk of source) {
      hash.update(chunk);
      video.sizeBytes += chunk.length;
      yield chunk;
    }
    video.sha256 = hash.digest('hex');
  }
  // Readable by all, since nginx runs as another user.
  await writeDurably(videoFolder(dataDir), measured(), () => videoName(video.sha256), 0o644);
  return video;
}
