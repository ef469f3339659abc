import { readFile } from 'node:fs/promises';
import { parse } from 'yaml';
import { z } from 'zod';

const label = z.union([z.string(), z.number()]).transform(String);
const numbers = z.array(z.number());
const pair = z.tuple([z.number(), z.number()]);
/** What a figure draws in emerald, in amber and faded: keys of a tree, otherwise positions from 0. */
const emphasis = {
  mark: numbers.default([]),
  focus: numbers.default([]),
  fade: numbers.default([]),
};

const figureSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('cells'),
    /** An empty label leaves a gap. */
    rows: z.array(z.object({ cells: z.array(label), ...emphasis })),
    above: z.array(label).default([]),
  }),
  z.object({ kind: z.literal('search-tree'), insert: numbers, ...emphasis }),
  z.object({ kind: z.literal('heap'), keys: numbers, ...emphasis }),
  z.object({
    kind: z.literal('graph'),
    /** Label, then place as percentages of the figure's width and height. */
    nodes: z.array(z.tuple([label, z.number(), z.number()])),
    edges: z.array(pair),
    ...emphasis,
  }),
  z.object({ kind: z.literal('code'), text: z.string(), focus: emphasis.focus }),
  z.object({ kind: z.literal('table'), rows: z.array(z.array(label)), focus: emphasis.focus }),
  z.object({ kind: z.literal('steps'), items: z.array(z.string()) }),
  z.object({
    kind: z.literal('bars'),
    bars: z.array(z.tuple([label, z.number()])),
    focus: emphasis.focus,
  }),
  z.object({
    kind: z.literal('plot'),
    axes: z.tuple([z.string(), z.string()]),
    max: pair,
    dots: z.array(pair).default([]),
    lines: z.array(z.object({ name: z.string().default(''), points: z.array(pair) })).default([]),
  }),
]);

const slideSchema = z.object({
  heading: z.string(),
  figure: figureSchema,
  note: z.string().default(''),
  say: z.string(),
  /** Also saves the figure under this name, for the summary to show. */
  still: z.string().optional(),
});

const lectureSchema = z.object({
  /** Pauses are stretched to reach this length exactly. */
  seconds: z.number().int().optional(),
  tagline: z.string(),
  opening: z.string(),
  slides: z.array(slideSchema),
});

const courseSchema = z.object({
  disciplines: z.array(
    z.object({
      title: z.string(),
      classes: z.array(
        z.object({ key: z.string(), title: z.string(), video: z.string(), captions: z.string() }),
      ),
    }),
  ),
});

export type Figure = z.infer<typeof figureSchema>;
export type FigureOf<Kind extends Figure['kind']> = Extract<Figure, { kind: Kind }>;
export type Slide = z.infer<typeof slideSchema>;
export type Lecture = z.infer<typeof lectureSchema>;
export type Course = z.infer<typeof courseSchema>;

async function readYaml<T>(file: string, schema: z.ZodType<T>): Promise<T> {
  const result = schema.safeParse(parse(await readFile(file, 'utf8')));
  if (!result.success) throw new Error(`${file}\n${z.prettifyError(result.error)}`);
  return result.data;
}

export const readLecture = (file: string): Promise<Lecture> => readYaml(file, lectureSchema);
export const readCourse = (file: string): Promise<Course> => readYaml(file, courseSchema);
