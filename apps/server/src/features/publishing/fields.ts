import { levelSchema } from '@lectern/domain';
import { z } from 'zod';
import { quote, tidyLine } from '../../input/text';
import { publishLimits } from './limits';

const EMPTY = 'is empty.';

function lineField(max: number): z.ZodString {
  return z.string().overwrite(tidyLine).min(1, EMPTY).max(max, `is over ${max} characters long.`);
}

export const keyField = lineField(publishLimits.keyCharacters);

export const titleField = lineField(publishLimits.titleCharacters);

export const levelField = z.string().overwrite(tidyLine).toLowerCase().pipe(levelSchema);

/** Kept exactly as written. */
export const textField = z
  .string()
  .max(publishLimits.textCharacters, `is over ${publishLimits.textCharacters} characters long.`);

export const filledTextField = textField.regex(/\S/, EMPTY);

export const fileField = z.string().trim().min(1, EMPTY);

export interface FieldProblem {
  path: PropertyKey[];
  message: string;
}

function explain(issue: z.core.$ZodIssue): string {
  if (issue.code === 'invalid_value') {
    return `must be ${issue.values.join(' or ')}, not ${quote(String(issue.input))}.`;
  }
  if (issue.code !== 'invalid_type') return issue.message;
  if (issue.input === undefined) return 'is missing.';
  if (issue.input === null || issue.input === '') return EMPTY;
  if (issue.expected === 'array') return 'must be a list.';
  if (issue.expected === 'object') return 'must be a set of fields.';
  return 'must be text. Put it in quotes.';
}

function nameOf(path: readonly PropertyKey[]): string {
  const last = path.at(-1);
  if (last === undefined) return 'The course';
  if (typeof last === 'number') return `Item ${last + 1} of ${nameOf(path.slice(0, -1))}`;
  return `"${String(last)}"`;
}

/** Checks `data`, and words each fault for the person who wrote it. */
export function checkFields<Schema extends z.ZodType>(
  schema: Schema,
  data: unknown,
): { kind: 'valid'; value: z.output<Schema> } | { kind: 'invalid'; problems: FieldProblem[] } {
  const result = schema.safeParse(data, { reportInput: true });
  if (result.success) return { kind: 'valid', value: result.data };

  const problems = result.error.issues.flatMap((issue): FieldProblem[] => {
    if (issue.code !== 'unrecognized_keys') {
      return [{ path: issue.path, message: `${nameOf(issue.path)} ${explain(issue)}` }];
    }
    return issue.keys.map((key) => ({
      path: [...issue.path, key],
      message: `${quote(key)} is not a known field. ${issue.message}`,
    }));
  });
  return { kind: 'invalid', problems };
}

/** An object that refuses unknown fields, since one is usually a slip that would lose content. */
export function fieldSet<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodObject<Shape, z.core.$strict> {
  const known = `The fields here are ${Object.keys(shape).join(', ')}.`;
  return z.strictObject(shape, {
    error: (issue) => (issue.code === 'unrecognized_keys' ? known : undefined),
  });
}
