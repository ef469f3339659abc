import type { RawAnswer } from '../api/client';

export type PhotoSource = 'camera' | 'gallery';

/** Cancelling gives no URIs. */
export type Picked = { kind: 'picked'; uris: string[] } | { kind: 'denied' };

export interface PhotoUpload {
  url: string;
  headers: Record<string, string>;
  /** The multipart field that takes the photo. */
  field: string;
  jpegBase64: string;
  signal: AbortSignal;
}

export interface Photos {
  pick(source: PhotoSource, most: number): Promise<Picked>;
  /** What was picked while the system had destroyed the app, as Android may. */
  recoverPicked(): Promise<string[]>;
  /** Draws the pixels afresh as a base64 JPEG, which leaves location data behind. */
  encode(uri: string, options: { maxPixels: number; quality: number }): Promise<string>;
  /** Answers on any status, and rejects only when no answer came. */
  upload(upload: PhotoUpload): Promise<RawAnswer>;
}

export interface EssayPorts {
  photos: Photos;
}
