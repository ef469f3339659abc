/** The form of video that iPhones, Android phones and browsers all play. */

export interface Picture {
  /** H.264 in a profile of at most High, 8-bit 4:2:0 and not interlaced. */
  isPlainH264: boolean;
  width: number;
  height: number;
  isRotated: boolean;
}

/** Low-cost Android phones decode nothing larger than full HD. */
export const MAX_LONG_SIDE = 1920;
export const MAX_SHORT_SIDE = 1080;
const MAX_PIXELS = 1920 * 1088;

/** Progress counts whole seconds, so a shorter video could never be completed. */
export const MIN_SECONDS = 1;

/** Why the picture must be encoded again, or undefined when it can be kept. */
export function pictureFault(picture: Picture, seconds: number | undefined): string | undefined {
  const { width, height } = picture;
  if (!picture.isPlainH264) return 'its picture is not in a form of H.264 that every phone plays';
  if (Math.max(width, height) > MAX_LONG_SIDE || width * height > MAX_PIXELS) {
    return `it is larger than full HD (${width}×${height})`;
  }
  if (picture.isRotated) return 'it is stored rotated';
  if (seconds !== undefined && seconds < MIN_SECONDS) return 'it is shorter than a second';
  return undefined;
}

/**
 * Rounds down, so that every counted second can be played, except that a video
 * a frame or two short of ten minutes still lasts ten minutes.
 */
export function wholeSeconds(seconds: number): number {
  return Math.max(MIN_SECONDS, Math.floor(seconds + 0.1));
}
