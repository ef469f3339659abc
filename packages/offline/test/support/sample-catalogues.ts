import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Level } from '@lectern/domain';

export interface CourseRow {
  title: string;
  level: Level;
  area: string;
  description: string;
}

const { SAMPLES_DIR } = process.env;

/** Two real catalogues, of about 5,000 courses together. Empty when SAMPLES_DIR is unset. */
export const sampleCatalogueFiles = SAMPLES_DIR
  ? ['mit-ocw', 'brazil-mec-capes'].map((name) => join(SAMPLES_DIR, 'catalogue', `${name}.jsonl`))
  : [];

/** Their distinct courses, read with none of the product's code, so that counts can be checked. */
export function readSampleCourses(): CourseRow[] {
  const tidy = (text: string): string => text.replace(/\s+/g, ' ').trim();
  const distinct = new Map<string, CourseRow>();
  for (const file of sampleCatalogueFiles) {
    for (const line of readFileSync(file, 'utf8').trim().split('\n')) {
      const row = JSON.parse(line) as CourseRow;
      const course = { ...row, title: tidy(row.title), area: tidy(row.area) };
      distinct.set(`${course.level}|${course.area}|${course.title}`, course);
    }
  }
  return [...distinct.values()];
}

export function withoutAccents(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

/** Whole numbers below a bound, the same for the same seed. */
export function seededDraw(seed: number): (below: number) => number {
  let state = seed;
  return (below) => {
    state = (state * 48_271) % 2_147_483_647;
    return Math.floor((state / 2_147_483_647) * below);
  };
}
