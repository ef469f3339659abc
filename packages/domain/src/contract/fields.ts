import { z } from 'zod';
import { countCharacters } from '../rules/text';
import { limits } from './limits';

export const idSchema = z.uuid().toLowerCase();

/** A time as the API answers it: UTC with milliseconds, so that times sort as text. */
export const timeSchema = z.iso.datetime({ precision: 3 });

/** Any ISO 8601 time with a zone, brought to the form of `timeSchema`. */
export const sentTimeSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString())
  .pipe(timeSchema);

export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use the form HH:mm.');

export const countSchema = z.int().nonnegative();

export const secondsSchema = z.number().nonnegative().max(limits.classSeconds);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your e-mail address.')
  .max(254, 'An e-mail address has at most 254 characters.')
  .regex(z.regexes.unicodeEmail, 'Enter an e-mail address such as name@college.edu.');

export const newPasswordSchema = z
  .string()
  .min(limits.passwordMinCharacters, `Use at least ${limits.passwordMinCharacters} characters.`)
  .max(limits.passwordMaxCharacters, `Use at most ${limits.passwordMaxCharacters} characters.`);

/** Free text of at most `max` characters, counted as `countCharacters` does. */
export function textSchema(max: number): z.ZodString {
  return z
    .string()
    .refine((text) => countCharacters(text) <= max, `Use at most ${max} characters.`);
}
