import { toTime, type ClassContent, type VideoLink } from '@lectern/domain';
import { failures, type Failure, type Outcome } from '../api/outcome';
import type { Core } from '../core';
import type { Library } from './library';
import { videoFileName, type Problem } from './records';
import { expiryFrom, spaceNeededFor } from './rules';
import { Transfer, type TransferOrder } from './transfer';

/** A video that fails its check this often is wrong at its source, or on the way. */
const MOST_MISMATCHES = 3;

export type AttemptEnd =
  /** The row says all that there is to say: it is done, has failed, or is to be fetched anew. */
  | { kind: 'recorded' }
  /** The college cannot be reached, which is no fault of this class. */
  | { kind: 'unreachable'; message: string }
  | { kind: 'interrupted'; message: string; gainedBytes: boolean }
  | { kind: 'no-space' };

export type Attempt = Pick<TransferOrder, 'signal' | 'unattended' | 'onProgress'>;

interface FetchedText {
  content: ClassContent;
  atMs: number;
}

const RECORDED: AttemptEnd = { kind: 'recorded' };
const BROKEN = 'The download was cut off.';
const CHANGED: Failure = { kind: 'transient', message: 'The class has just changed.' };
const NOT_THIS_CLASS = new Set<Failure>([
  failures.offline,
  failures.timeout,
  failures.foreign,
  failures.down,
  failures.signedOut,
]);

/** A pause must not wait for a server that hangs. */
function unlessAborted<Value>(
  call: Promise<Outcome<Value>>,
  signal: AbortSignal,
): Promise<Outcome<Value>> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) resolve(failures.offline);
    signal.addEventListener('abort', () => resolve(failures.offline));
    call.then(resolve, reject);
  });
}

/** Makes one attempt at a queued class: a fresh link, the text, the rest of the video, the check. */
export class ClassFetcher {
  /** Spares the next attempt a summary with all its images. */
  private lastText: FetchedText | null = null;

  constructor(
    private readonly core: Core,
    private readonly library: Library,
  ) {}

  async attempt(classId: string, attempt: Attempt): Promise<AttemptEnd> {
    const { signal } = attempt;
    const link = await unlessAborted(
      this.core.api.call('videoLink', { params: { id: classId } }),
      signal,
    );
    if (link.kind !== 'ok') return this.endWith(classId, link);
    const text = await unlessAborted(this.textFor(classId, link.value), signal);
    if (text.kind !== 'ok') return this.endWith(classId, text);

    const { sha256, sizeBytes } = link.value;
    const name = videoFileName(classId, sha256);
    const release = await this.library.media.hold(name);
    try {
      if (this.library.copyOf(classId)?.sha256 !== sha256) {
        await this.aimAt(classId, link.value);
        const source = { url: this.core.api.resolve(link.value.url), sha256, sizeBytes };
        const shortfall = await this.fetchVideo(classId, { ...attempt, source, name });
        if (shortfall) return shortfall;
      }
      await this.finish(classId, link.value, text.value);
      return RECORDED;
    } finally {
      await release();
    }
  }

  private async textFor(classId: string, { sha256 }: VideoLink): Promise<Outcome<FetchedText>> {
    const { content, course, device } = this.core;
    const last = this.lastText;
    const current =
      last?.content.id === classId &&
      last.content.videoKey === sha256 &&
      last.content.updatedAt >= (course.classById(classId)?.updatedAt ?? '');
    if (current) return { kind: 'ok', value: last };

    const outcome = await content.fetch(classId);
    if (outcome.kind !== 'ok') return outcome;
    if (outcome.value.videoKey !== sha256) return CHANGED;
    this.lastText = { content: outcome.value, atMs: device.now() };
    return { kind: 'ok', value: this.lastText };
  }

  /** Names the file in the row before it exists, and lets go of an earlier version's fragment. */
  private async aimAt(classId: string, { sha256, sizeBytes }: VideoLink): Promise<void> {
    if (this.library.rows.get(classId)?.job?.sha256 === sha256) return;
    await this.library.changeJobs([classId], () => ({ sha256, sizeBytes, mismatches: 0 }));
    await this.library.media.tidy();
  }

  /** Null once the file is whole and verified. */
  private async fetchVideo(classId: string, order: TransferOrder): Promise<AttemptEnd | null> {
    const { media } = this.library;
    const { name, source } = order;
    const savedBytes = await media.measure(name);
    if (await this.lacksSpace(order)) return { kind: 'no-space' };

    const end = await new Transfer(this.core, media, order).run();
    if (end !== 'complete') {
      if (end === 'disk-full' || (await this.lacksSpace(order))) return { kind: 'no-space' };
      const message = end === 'foreign' ? failures.foreign.message : BROKEN;
      return { kind: 'interrupted', message, gainedBytes: media.sizeOf(name) > savedBytes };
    }
    const sized = media.sizeOf(name) === source.sizeBytes;
    if (sized && (await media.folder.sha256(name)) === source.sha256) return null;

    // The hash does not say which byte is wrong.
    await media.remove(name);
    await this.library.changeJobs([classId], ({ mismatches }) => ({
      mismatches: mismatches + 1,
      problem: mismatches + 1 >= MOST_MISMATCHES ? { kind: 'damaged' } : null,
    }));
    return RECORDED;
  }

  private async lacksSpace({ name, source }: TransferOrder): Promise<boolean> {
    const { media } = this.library;
    const freeBytes = await media.folder.freeBytes();
    return freeBytes !== null && freeBytes < spaceNeededFor(source.sizeBytes - media.sizeOf(name));
  }

  /** The text and the video become the class's copy in one commit. */
  private async finish(
    classId: string,
    { sha256, sizeBytes }: VideoLink,
    { content, atMs }: FetchedText,
  ): Promise<void> {
    const { rows, media } = this.library;
    await this.core.database.commit((batch) => {
      const row = rows.get(classId);
      if (!row?.job || !media.isWhole(videoFileName(classId, sha256), sizeBytes)) return;
      const copy = {
        sha256,
        sizeBytes,
        updatedAt: content.updatedAt,
        downloadedAt: toTime(atMs),
        expiresAt: expiryFrom(this.core.device.now()),
      };
      rows.put(batch, classId, { ...row, title: content.title, copy, job: null });
      this.core.content.keep(batch, content);
    });
    this.lastText = null;
  }

  private async endWith(classId: string, failure: Failure): Promise<AttemptEnd> {
    const { message } = failure;
    if (NOT_THIS_CLASS.has(failure)) return { kind: 'unreachable', message };
    if (failure.kind !== 'refused') return { kind: 'interrupted', message, gainedBytes: false };
    const problem: Problem = { kind: 'refused', message };
    await this.library.changeJobs([classId], () => ({ problem }));
    return RECORDED;
  }
}
