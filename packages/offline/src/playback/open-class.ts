import {
  isAtEnd,
  isComplete,
  countSeconds,
  SECOND,
  uniteRanges,
  type ClassOutline,
  type PlayedRange,
} from '@lectern/domain';
import { action, computed, computedStruct, makeObservable, observable, reaction, when } from 'mobx';
import { ClassMaterial } from './class-material';
import type { Playback } from './playback';
import { captionAt, firstSkipped } from './timeline';
import { Transport } from './transport';
import type { Prepared } from './video-feed';
import type { VideoPort } from './video-port';

/** The longest that the summary and the sync give way to the first picture. */
const HEAD_START_MS = 1.5 * SECOND;
/** Another device's position is offered only when it is further away than this. */
const SAME_PLACE_SEC = 10;

export interface OpenOptions extends Prepared {
  video: VideoPort;
  /** Opens here instead of where the class was left. */
  atSec?: number;
}

/** What is offered when a class has played to its end. */
export interface Ending {
  /** Set while watching it would help to complete the class. */
  skipped?: PlayedRange;
  /** Left out after the course's last class. */
  next?: { outline: ClassOutline; available: boolean };
}

/** One class on screen: its video, its text and what the player offers the student. */
export class OpenClass {
  readonly transport: Transport;
  readonly material: ClassMaterial;
  /** Where another device has left this class since it was opened here. */
  positionElsewhere: number | null = null;
  /** True for the first moments, in which other work gives way to the picture. */
  starting = true;
  private readonly cleanUps: (() => void)[];

  constructor(
    private readonly playback: Playback,
    private readonly openedAs: ClassOutline,
    { video, atSec, ...prepared }: OpenOptions,
  ) {
    const { core, downloads } = playback;
    const { id } = openedAs;
    const startSec = atSec ?? playback.resumeAt(openedAs);
    this.transport = new Transport(playback, video, () => this.outline, startSec, prepared);
    this.material = new ClassMaterial(core, id);
    makeObservable<this, 'noticePosition'>(this, {
      positionElsewhere: observable,
      starting: observable,
      caption: computed,
      watched: computedStruct,
      ending: computedStruct,
      answerOffer: action,
      noticePosition: action,
    });

    const reloadMaterial = (): void => void this.material.load();
    this.cleanUps = [
      downloads.hold(id),
      this.afterHeadStart(
        action(() => {
          this.starting = false;
          reloadMaterial();
          void core.sync.run();
        }),
      ),
      reaction(
        () => `${this.outline.updatedAt} ${downloads.of(id)?.copy?.updatedAt}`,
        reloadMaterial,
      ),
      reaction(
        () => this.transport.phase === 'failed' || core.device.network === 'none',
        (cutOff) => !cutOff && !this.material.content && reloadMaterial(),
      ),
      reaction(
        () => core.progress.of(id)?.positionSec,
        (positionSec) => this.noticePosition(positionSec),
      ),
      reaction(
        () => core.device.foreground,
        (foreground) => !foreground && this.transport.save(),
      ),
    ];
  }

  /** The last save of a class that was withdrawn while open uses the outline it opened with. */
  get outline(): ClassOutline {
    return this.playback.core.course.classById(this.openedAs.id) ?? this.openedAs;
  }

  /** The caption to show now, or nothing. */
  get caption(): string {
    const cues = this.playback.preferences.captions && this.material.content?.captions;
    return cues ? captionAt(cues, this.transport.positionSec) : '';
  }

  /** The parts watched on any device, with those not stored yet. */
  get watched(): PlayedRange[] {
    const { core, saver } = this.playback;
    const { id, durationSec } = this.outline;
    const stored = core.progress.of(id)?.playedRanges ?? [];
    return uniteRanges([...stored, ...(saver.heldFor(id)?.played ?? [])], durationSec);
  }

  get ending(): Ending | null {
    if (this.transport.phase !== 'ended') return null;
    const { account, course, progress } = this.playback.core;
    const { id, durationSec } = this.outline;
    const complete =
      progress.isCompleted(id) || isComplete(countSeconds(this.watched), durationSec);
    const next = course.classAfter(id);
    return {
      skipped: complete || !account.enrolled ? undefined : firstSkipped(this.watched, durationSec),
      next: next && { outline: next, available: this.playback.downloads.canPlay(next.id) },
    };
  }

  /** Takes or declines the other device's position. */
  answerOffer(accepted: boolean): void {
    if (accepted && this.positionElsewhere !== null) this.transport.seekTo(this.positionElsewhere);
    this.positionElsewhere = null;
  }

  /** Saves and stops. Call it while the video still exists; a second call does nothing. */
  close(): void {
    if (!this.playback.forget(this)) return;
    for (const cleanUp of this.cleanUps) cleanUp();
    this.transport.close();
  }

  private noticePosition(positionSec: number | undefined): void {
    const { id, durationSec } = this.outline;
    if (positionSec === undefined || this.playback.saver.isOwn(id, positionSec)) return;
    const near = Math.abs(positionSec - this.transport.positionSec) <= SAME_PLACE_SEC;
    this.positionElsewhere = near || isAtEnd(positionSec, durationSec) ? null : positionSec;
  }

  /** Runs the task once the picture moves or cannot, so that it takes nothing from the start. */
  private afterHeadStart(task: () => void): () => void {
    const { transport } = this;
    const startSec = transport.positionSec;
    const run = (): void => {
      cancel();
      task();
    };
    const cancelTimer = this.playback.core.ports.clock.after(HEAD_START_MS, run);
    const cancelWait = when(
      () => transport.positionSec !== startSec || !['loading', 'playing'].includes(transport.phase),
      run,
    );
    const cancel = (): void => {
      cancelTimer();
      cancelWait();
    };
    return cancel;
  }
}
