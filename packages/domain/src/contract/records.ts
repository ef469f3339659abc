import { z } from 'zod';
import { levelSchema } from './content';
import { countSchema, idSchema, timeOfDaySchema, timeSchema } from './fields';

export const studentSchema = z.object({
  id: idSchema,
  email: z.string(),
  name: z.string(),
  courseId: idSchema,
  level: levelSchema,
  createdAt: timeSchema,
});
export type Student = z.infer<typeof studentSchema>;

export const progressSchema = z.object({
  studentId: idSchema,
  classId: idSchema,
  positionSec: countSchema,
  maxWatchedSec: countSchema,
  playedRanges: z.array(z.tuple([countSchema, countSchema])),
  completed: z.boolean(),
  /** When `positionSec` was watched. */
  updatedAt: timeSchema,
});
export type ClassProgress = z.infer<typeof progressSchema>;

export const answerSchema = z.object({
  id: idSchema,
  studentId: idSchema,
  questionId: idSchema,
  chosenIndex: countSchema,
  correct: z.boolean(),
  answeredAt: timeSchema,
  /** False only on a phone that has not sent the answer yet. */
  synced: z.boolean(),
});
export type ObjectiveAnswer = z.infer<typeof answerSchema>;

export const essaySchema = z.object({
  id: idSchema,
  studentId: idSchema,
  exerciseId: idSchema,
  classId: idSchema,
  text: z.string(),
  photoKeys: z.array(z.string()),
  status: z.enum(['draft', 'submitted', 'reviewed']),
  feedback: z.string().nullable(),
  submittedAt: timeSchema.nullable(),
});
export type EssaySubmission = z.infer<typeof essaySchema>;

export const reviewKindSchema = z.enum(['class', 'question']);
export type ReviewKind = z.infer<typeof reviewKindSchema>;

export const reviewSchema = z.object({ id: idSchema, at: timeSchema, recalled: z.boolean() });
export type Review = z.infer<typeof reviewSchema>;

export const reviewItemSchema = z.object({
  id: idSchema,
  studentId: idSchema,
  kind: reviewKindSchema,
  refId: idSchema,
  /** The class itself, or the class that holds the question. */
  classId: idSchema,
  /** The moment of a class at which it was added. */
  positionSec: countSchema,
  addedAt: timeSchema,
  /** The latest addition or undone removal. */
  listedAt: timeSchema,
  /** Set while the item is off the list. It is kept so that other devices learn of it. */
  removedAt: timeSchema.nullable(),
  reviewedAt: timeSchema.nullable(),
  /** Oldest first. */
  reviews: z.array(reviewSchema),
  note: z.string(),
  notedAt: timeSchema.nullable(),
});
export type ReviewItem = z.infer<typeof reviewItemSchema>;

export const prefsSchema = z.object({
  studentId: idSchema,
  studyReminders: z.boolean(),
  newContent: z.boolean(),
  feedback: z.boolean(),
  reminderTime: timeOfDaySchema,
  quietStart: timeOfDaySchema,
  quietEnd: timeOfDaySchema,
  deviceToken: z.string().max(512).nullable(),
});
export type NotificationPrefs = z.infer<typeof prefsSchema>;

export const changesSchema = z.object({
  student: studentSchema,
  enrolled: z.boolean(),
  deletionRequestedAt: timeSchema.nullable(),
  cursor: z.string(),
  progress: z.array(progressSchema),
  answers: z.array(answerSchema),
  essays: z.array(essaySchema),
  reviewItems: z.array(reviewItemSchema),
  /** Null when they have not changed since the cursor. */
  prefs: prefsSchema.nullable(),
});
export type Changes = z.infer<typeof changesSchema>;
