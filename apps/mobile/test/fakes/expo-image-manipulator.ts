import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { jpegOf } from '../../../../packages/offline/test/support/jpeg';
import { CONTAINER, disk } from './file-system/disk';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

const CAMERA_PIXELS = 4_032;

function held<Thing extends object>(thing: Thing) {
  disk.inUse.add(thing);
  return { ...thing, release: () => void disk.inUse.delete(thing) };
}

/** Every picture is a noisy camera shot: over a megabyte unless its quality is lowered. */
export const ImageManipulator = {
  manipulate(source: string, { maxWidth = Infinity, maxHeight = Infinity } = {}) {
    const side = Math.min(CAMERA_PIXELS, Math.max(maxWidth, maxHeight));
    async function saveAsync({ compress = 1, base64 = false }) {
      const bytes = jpegOf(source, side, Math.floor(side * side * compress * 0.6));
      const path = `${CONTAINER}/Caches/${randomUUID()}.jpg`;
      writeFileSync(path, bytes);
      return { uri: `file://${path}`, base64: base64 ? bytes.toString('base64') : undefined };
    }
    return held({ renderAsync: async () => held({ saveAsync }) });
  },
};
