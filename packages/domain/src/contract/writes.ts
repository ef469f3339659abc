import { z } from 'zod';
import {
  countSchema,
  emailSchema,
  idSchema,
  secondsSchema,
  sentTimeSchema,
  textSchema,
} from './fields';
import { limits } from './limits';
import { prefsSchema, reviewSchema } from './records';

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z
    .string()
    .min(1, 'Enter your password.')
    .max(limits.passwordMaxCharacters, 'That password is too long.'),
});
export type Credentials = z.infer<typeof credentialsSchema>;

const playedRangeSchema = z
  .tuple([secondsSchema, secondsSchema])
  .refine(([from, to]) => from <= to, 'A range cannot end before it starts.');

export const progressWriteSchema = z.object({
  positionSec: secondsSchema,
  playedRanges: z.array(playedRangeSchema).max(limits.playedRanges),
  updatedAt: sentTimeSchema,
});
export type ProgressWrite = z.infer<typeof progressWriteSchema>;

export const answerWriteSchema = z.object({
  questionId: idSchema,
  chosenIndex: countSchema.max(limits.questionMaxOptions - 1),
  answeredAt: sentTimeSchema,
});

/** Each field is one thing that happened to the item. A new item needs `addedAt`. */
export const reviewWriteSchema = z.object({
  addedAt: sentTimeSchema.optional(),
  positionSec: secondsSchema.optional(),
  /** Undoes a removal without making the item new again. */
  restoredAt: sentTimeSchema.optional(),
  reviews: z
    .array(reviewSchema.extend({ at: sentTimeSchema }))
    .max(limits.reviewsPerWrite)
    .optional(),
  note: z.object({ text: textSchema(limits.noteCharacters), at: sentTimeSchema }).optional(),
});
export type ReviewWrite = z.infer<typeof reviewWriteSchema>;

export const photoKeySchema = z.string().regex(/^[0-9a-f]{64}$/, 'Not a photo key.');

export const essayWriteSchema = z.object({
  exerciseId: idSchema,
  text: textSchema(limits.essayMaxCharacters),
  /** Which of the photos already sent to keep. All of them, when left out. */
  photoKeys: z.array(photoKeySchema).max(limits.essayPhotos).optional(),
});
export type EssayWrite = z.infer<typeof essayWriteSchema>;

/** Fields left out keep their value. */
export const prefsWriteSchema = prefsSchema.omit({ studentId: true }).partial();
export type PrefsWrite = z.infer<typeof prefsWriteSchema>;
