import { z } from 'zod';
import { countSchema, idSchema, timeSchema } from './fields';
import { limits } from './limits';

export const levelSchema = z.enum(['undergraduate', 'postgraduate']);
export type Level = z.infer<typeof levelSchema>;

const courseSchema = z.object({
  id: idSchema,
  title: z.string(),
  level: levelSchema,
  area: z.string(),
  /** Plain text; empty when the course has none. */
  description: z.string(),
});

export const catalogueCourseSchema = courseSchema.extend({
  disciplineTitles: z.array(z.string()),
  classCount: countSchema,
  durationSec: countSchema,
});
export type CatalogueCourse = z.infer<typeof catalogueCourseSchema>;

const classOutlineSchema = z.object({
  id: idSchema,
  disciplineId: idSchema,
  title: z.string(),
  /** Counts from 1 within the discipline. */
  order: countSchema,
  durationSec: countSchema,
  videoSizeBytes: countSchema,
  questionCount: countSchema,
  essayCount: countSchema,
  updatedAt: timeSchema,
});
export type ClassOutline = z.infer<typeof classOutlineSchema>;

const disciplineSchema = z.object({
  id: idSchema,
  courseId: idSchema,
  title: z.string(),
  order: countSchema,
  classes: z.array(classOutlineSchema),
});
export type Discipline = z.infer<typeof disciplineSchema>;

export const courseOutlineSchema = courseSchema.extend({
  disciplineIds: z.array(idSchema),
  disciplines: z.array(disciplineSchema),
});
export type CourseOutline = z.infer<typeof courseOutlineSchema>;

export const questionSchema = z.object({
  id: idSchema,
  classId: idSchema,
  stem: z.string(),
  options: z.array(z.string()).min(limits.questionMinOptions).max(limits.questionMaxOptions),
  correctIndex: countSchema,
  explanation: z.string(),
});
export type ObjectiveQuestion = z.infer<typeof questionSchema>;

const exerciseSchema = z.object({ id: idSchema, classId: idSchema, prompt: z.string() });
export type DiscursiveExercise = z.infer<typeof exerciseSchema>;

/** One caption, as plain text. A class's cues are sorted by start and may overlap. */
const cueSchema = z.object({ startSec: z.number(), endSec: z.number(), text: z.string() });
export type Cue = z.infer<typeof cueSchema>;

export const classContentSchema = classOutlineSchema.extend({
  /** The SHA-256 of the stored video, in hex. */
  videoKey: z.string(),
  /** Sanitised, with the class's own images inlined, so that it needs nothing else offline. */
  summaryHtml: z.string(),
  captions: z.array(cueSchema),
  questions: z.array(questionSchema),
  exercises: z.array(exerciseSchema),
});
export type ClassContent = z.infer<typeof classContentSchema>;

export const videoLinkSchema = z.object({
  url: z.string(),
  sizeBytes: countSchema,
  sha256: z.string(),
  expiresAt: timeSchema,
});
export type VideoLink = z.infer<typeof videoLinkSchema>;
