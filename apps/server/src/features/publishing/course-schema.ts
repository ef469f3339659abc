import { limits } from '@lectern/domain';
import { z } from 'zod';
import { quote } from '../../input/text';
import {
  fieldSet,
  fileField,
  filledTextField,
  keyField,
  levelField,
  textField,
  titleField,
} from './fields';

/** A field written with no value counts as left out. */
function blankAsMissing(value: unknown): unknown {
  return value === '' || value === null ? undefined : value;
}

function keyedList<Item extends z.ZodType<{ key: string }>>(item: Item): z.ZodArray<Item> {
  return z.array(item).superRefine((items, context) => {
    const seen = new Set<string>();
    items.forEach(({ key }, index) => {
      if (seen.has(key)) {
        const message = `repeats ${quote(key)}. Each key in a list must differ.`;
        context.addIssue({ code: 'custom', path: [index, 'key'], message });
      }
      seen.add(key);
    });
  });
}

const { questionMinOptions, questionMaxOptions } = limits;
const OPTION_COUNT = `must have ${questionMinOptions} to ${questionMaxOptions} items.`;

const questionSchema = fieldSet({
  key: keyField,
  stem: filledTextField,
  options: z
    .array(filledTextField)
    .min(questionMinOptions, OPTION_COUNT)
    .max(questionMaxOptions, OPTION_COUNT),
  correctIndex: z
    .string()
    .trim()
    .regex(/^\d+(\.0+)?$/, 'must be a whole number: 0 for the first option.')
    .transform(Number),
  explanation: filledTextField,
}).superRefine(({ options, correctIndex }, context) => {
  if (correctIndex < options.length) return;
  const message = `is ${correctIndex}, but the options count from 0 to ${options.length - 1}.`;
  context.addIssue({ code: 'custom', path: ['correctIndex'], message });
});

const essaySchema = fieldSet({ key: keyField, prompt: filledTextField });

const classSchema = fieldSet({
  key: keyField,
  title: titleField,
  video: fileField,
  summary: z.preprocess(blankAsMissing, fileField.optional()),
  captions: z.preprocess(blankAsMissing, fileField.optional()),
  questions: z.preprocess(blankAsMissing, keyedList(questionSchema).default([])),
  essays: z.preprocess(blankAsMissing, keyedList(essaySchema).default([])),
});
export type ClassEntry = z.infer<typeof classSchema>;

const disciplineSchema = fieldSet({
  key: keyField,
  title: titleField,
  classes: keyedList(classSchema),
});

/** `course.yaml`, read with every value as text. */
export const courseSchema = fieldSet({
  key: keyField,
  title: titleField,
  level: levelField,
  area: titleField,
  description: z.preprocess(blankAsMissing, textField.trim().default('')),
  disciplines: keyedList(disciplineSchema),
});
export type CourseEntry = z.infer<typeof courseSchema>;
