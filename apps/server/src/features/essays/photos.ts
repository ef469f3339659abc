import { readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { limits } from '@lectern/domain';
import { imageSize } from 'image-size';
import { ApiError } from '../../http/errors';

const SIGNATURES = {
  'image/jpeg': Buffer.from('ffd8ff', 'hex'),
  'image/png': Buffer.from('89504e470d0a1a0a', 'hex'),
};

/** Every student's photos, or those of one student, or those of one of their essays. */
export function photoFolder(
  dataDir: string,
  ...owner: [studentId?: string, essayId?: string]
): string {
  return join(dataDir, 'photos', ...owner.filter((part) => part !== undefined));
}

function typeOf(bytes: Buffer): string | undefined {
  const starts = (signature: Buffer): boolean =>
    signature.equals(bytes.subarray(0, signature.length));
  return Object.entries(SIGNATURES).find(([, signature]) => starts(signature))?.[0];
}

function pixelsOf(bytes: Buffer): number[] {
  try {
    const { width, height } = imageSize(bytes);
    return [width, height];
  } catch {
    return [0];
  }
}

/** Judges the bytes themselves, whatever name or type the upload claims. */
export function checkPhoto(bytes: Buffer): void {
  if (!typeOf(bytes)) throw new ApiError('invalid_request', 'A photo must be a JPEG or a PNG.');
  const sides = pixelsOf(bytes);
  if (!sides.every((side) => side > 0))
    throw new ApiError('invalid_request', 'This photo is damaged.');
  if (Math.max(...sides) > limits.photoPixels) {
    throw new ApiError(
      'too_large',
      `A photo is at most ${limits.photoPixels} pixels on each side.`,
    );
  }
}

export async function readPhoto(
  folder: string,
  key: string,
): Promise<{ type: string; bytes: Buffer }> {
  const bytes = await readFile(join(folder, key));
  return { type: typeOf(bytes) ?? 'application/octet-stream', bytes };
}

export async function keepOnlyPhotos(folder: string, keys: string[]): Promise<void> {
  for (const name of await readdir(folder)) {
    if (!keys.includes(name)) await rm(join(folder, name), { force: true });
  }
}
