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
  /** Left out for a catalogue-only course, which never touches classes published earlier. */
  disciplines?: PreparedDiscipline[];
}

export interface CourseChange {
  id: string;
  key: string;
  title: string;
  outcome: 'added' | 'updated' | 'unchanged';
  classes: { added: number; updated: number; unchanged: number; hidden: number };
}
