import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { blocksOf, type DirectFile } from './direct-file';

/**
 * Hashes a growing file as it is read back from the disk. Browsers have no streaming digest, and
 * a script that began only at the end would add many seconds to a long video.
 */
export class RunningHash {
  private readonly hash = sha256.create();
  private hashedBytes = 0;

  advance(file: DirectFile, mostBytes = Infinity): void {
    const to = Math.min(file.getSize(), this.hashedBytes + mostBytes);
    for (const block of blocksOf(file, this.hashedBytes, to)) {
      this.hash.update(block);
      this.hashedBytes += block.length;
    }
  }

  finish(file: DirectFile): string {
    this.advance(file);
    return bytesToHex(this.hash.digest());
  }
}
