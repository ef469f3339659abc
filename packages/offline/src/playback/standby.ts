import type { ClassOutline } from '@lectern/domain';
import type { Playback } from './playback';
import type { VideoPort } from './video-port';

/** A downloaded file that is already loaded into a video, paused at `atSec`. */
export interface LoadedFile {
  uri: string;
  atSec: number;
  release: () => void;
}

/** Loads a downloaded class, silently, before it is asked for. It stores and fetches nothing. */
export class Standby {
  private file?: LoadedFile;
  private over = false;
  private readonly unsubscribe: () => void;

  constructor(playback: Playback, outline: ClassOutline, video: VideoPort) {
    // After a failure the class opens the usual way, which knows how to recover.
    this.unsubscribe = video.subscribe(({ kind }) => kind === 'failed' && this.close());
    void playback.downloads.open(outline.id).then((local) => {
      if (local.kind !== 'ready') return;
      if (this.over) return local.release();
      this.file = { ...local, atSec: playback.resumeAt(outline) };
      video.load(playback.sourceOf(outline, local.uri), this.file.atSec);
    });
  }

  /** Ends the standby and hands over its file, if that is loaded by now. */
  take(): LoadedFile | undefined {
    const { file } = this;
    if (!this.over) this.unsubscribe();
    this.over = true;
    this.file = undefined;
    return file;
  }

  close(): void {
    this.take()?.release();
  }
}
