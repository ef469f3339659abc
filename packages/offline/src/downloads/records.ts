import type { NetworkKind } from '../ports';

/** A verified video on this phone, stored together with the class's text. */
export interface Copy {
  sha256: string;
  sizeBytes: number;
  /** The class's own stamp when its text was fetched. */
  updatedAt: string;
  downloadedAt: string;
  expiresAt: string;
}

/** Why a download has stopped. */
export type Problem =
  | { kind: 'no-space' }
  /** The file failed its check every time that it was fetched. */
  | { kind: 'damaged' }
  | { kind: 'refused'; message: string }
  /** The college answers, but attempt after attempt brought no bytes. */
  | { kind: 'interrupted'; message: string };

/** The wish for a class's current version. How far it has come is the size of its file. */
export interface Job {
  /** Its place in the queue. */
  position: number;
  /** Null until the server has named the video. */
  sha256: string | null;
  sizeBytes: number;
  paused: boolean;
  /** Networks besides Wi-Fi on which the student said to go ahead. */
  networks: NetworkKind[];
  /** How often this video has failed its check. */
  mismatches: number;
  /** Set for a problem that only the student's own retry clears. */
  problem: Problem | null;
}

/** A stored download. During an update it has both a copy, which still plays, and a job. */
export interface DownloadRow {
  classId: string;
  /** Kept, so that a class that has left the course can still be named and deleted. */
  title: string;
  /** Asked for when already watched, so "remove once watched" leaves it alone. */
  rewatch: boolean;
  copy: Copy | null;
  job: Job | null;
}

export type QueuedRow = DownloadRow & { job: Job };

export function newJob(position: number, sizeBytes: number, sha256: string | null = null): Job {
  return { position, sha256, sizeBytes, paused: false, networks: [], mismatches: 0, problem: null };
}

/** Each version of a video has its own file. Apple's player needs the extension. */
export function videoFileName(classId: string, sha256: string): string {
  return `${classId}-${sha256.replace(/\W/g, '')}.mp4`;
}
