import { limits } from '@lectern/domain';
import type { Photos } from './ports';

// The encoder has no byte cap, so these are tried in turn. Handwriting needs pixels most.
const ATTEMPTS = [
  { maxPixels: limits.photoPixels, quality: 0.8 },
  { maxPixels: limits.photoPixels, quality: 0.55 },
  { maxPixels: limits.photoPixels, quality: 0.3 },
  { maxPixels: limits.photoPixels / 2, quality: 0.5 },
];

/** The photo as a base64 JPEG within the limits. Rejects if it cannot be read. */
export async function compressPhoto(photos: Photos, uri: string): Promise<string> {
  for (const attempt of ATTEMPTS) {
    const jpegBase64 = await photos.encode(uri, attempt);
    if ((jpegBase64.length / 4) * 3 <= limits.photoBytes) return jpegBase64;
  }
  throw new Error('The photo stays too large.');
}
