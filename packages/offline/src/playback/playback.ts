import type { ClassOutline } from '@lectern/domain';
import type { Core, Feature } from '../core';
import type { Downloads } from '../downloads';
import { ClassMaterial } from './class-material';
import { OpenClass, type OpenOptions } from './open-class';
import { Preferences } from './preferences';
import { ProgressSaver } from './progress-saver';
import type { VideoSource } from './video-port';

/** Watching classes, streamed or downloaded. */
export class Playback implements Feature {
  readonly preferences: Preferences;
  readonly saver: ProgressSaver;
  private readonly opened = new Set<OpenClass>();

  constructor(
    readonly core: Core,
    readonly downloads: Downloads,
  ) {
    this.preferences = new Preferences(core.ports.settings, core.storageKey);
    this.saver = new ProgressSaver(core);
  }

  /** Starts playing a class, and pauses any other. Nothing is stored until the playhead moves. */
  open(outline: ClassOutline, options: OpenOptions): OpenClass {
    for (const other of this.opened) other.transport.pause();
    const opened = new OpenClass(this, outline, options);
    this.opened.add(opened);
    return opened;
  }

  /** A class's text for an exercise. It starts from what the player shows, and then stays as it is. */
  materialOf(classId: string): ClassMaterial {
    const opened = [...this.opened].find(({ outline }) => outline.id === classId);
    return new ClassMaterial(this.core, classId, opened?.material.content);
  }

  /** Where a class opens, counting what is not stored yet. */
  resumeAt(outline: ClassOutline): number {
    return this.saver.heldFor(outline.id)?.positionSec ?? this.core.progress.resumeAt(outline);
  }

  sourceOf({ title, disciplineId }: ClassOutline, uri: string): VideoSource {
    return { uri, title, subtitle: this.core.course.disciplineById(disciplineId)?.title ?? '' };
  }

  /** For `OpenClass.close`. Answers whether the class was still open. */
  forget(closed: OpenClass): boolean {
    return this.opened.delete(closed);
  }

  stop(): Promise<void> {
    for (const opened of this.opened) opened.close();
    return this.saver.stop();
  }
}
