/** Every size limit that phone and server both apply. */
export const limits = {
  /** Bytes in a JSON request body. */
  bodyBytes: 256 * 1024,
  /** A class lasts at most a day. */
  classSeconds: 24 * 60 * 60,
  /** Separate stretches of one class in one progress write. */
  playedRanges: 10_000,
  /** Reviews of one item in one write. */
  reviewsPerWrite: 500,
  questionMinOptions: 2,
  questionMaxOptions: 5,
  noteCharacters: 280,
  essayMinCharacters: 20,
  essayMaxCharacters: 5_000,
  essayPhotos: 3,
  photoBytes: 1_000_000,
  photoPixels: 1_600,
  passwordMinCharacters: 8,
  passwordMaxCharacters: 200,
} as const;
