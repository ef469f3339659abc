import type { Cue, Level } from '@lectern/domain';

export interface PreparedQuestion {
  key: string;
  stem: string;
  options: string[];
  correctIndex: number;
  explanation: string;
}

export interface PreparedEssay {
  key: string;
  prompt: string;
}

export interface PreparedClass {
  /** Unique within its discipline. */
  key: string;
  title: string;
  /** Whole seconds. */
  durationSec: number;
  /** As `storeVideo` returned it. */
  video: { sha256: string; sizeBytes: number };
  /** Sanitised, with its images inlined. */
  summaryHtml: string;
  captions: Cue[];
  questions: PreparedQuestion[];
  essays: PreparedEssay[];
}

export interface PreparedDiscipline {
  key: string;
  title: string;
  classes: PreparedClass[];
}

/** A course that was read and checked, and whose videos are in the media store. */
export interface PreparedCourse {
  key: string;
  title: string;
  level: Level;
  area: string;
  description: string;
  /** Left out for a catalogue-only course, which never replaces a course that has classes. */
  disciplines?: PreparedDiscipline[];
}

export interface CourseChange {
  id: string;
  key: string;
  title: string;
  /** `skipped`: a catalogue-only course with the key of one that has classes. */
  outcome: 'added' | 'updated' | 'unchanged' | 'skipped';
  classes: { added: number; updated: number; unchanged: number; hidden: number };
}
