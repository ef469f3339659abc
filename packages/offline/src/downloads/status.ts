import type { Copy, Problem } from './records';
import type { NetworkWait, Validity } from './rules';

/** Why a queued class is not being fetched right now. */
export type Wait = { kind: NetworkWait | 'turn' } | { kind: 'retry'; message: string };

export type DownloadState =
  | { state: 'queued'; wait: Wait }
  /** `secondsLeft` is null until the speed is known. */
  | { state: 'downloading'; secondsLeft: number | null }
  | { state: 'paused' }
  | { state: 'failed'; problem: Problem }
  | { state: 'done' };

export interface CopyStatus extends Copy {
  validity: Validity;
  /** False once enrolment has ended, or the class has left the course. */
  renewable: boolean;
  updateAvailable: boolean;
}

/** A download as screens show it. */
export type Download = DownloadState & {
  classId: string;
  title: string;
  bytesDone: number;
  sizeBytes: number;
  /** What is on the phone and verified. It stays there while an update is fetched. */
  copy: CopyStatus | null;
};

/** A downloaded video, or why there is none to play. */
export type LocalVideo =
  /** The file stays in place until `release`, whatever is deleted or updated meanwhile. */
  { kind: 'ready'; uri: string; release(): void } | { kind: 'expired' } | { kind: 'none' };
