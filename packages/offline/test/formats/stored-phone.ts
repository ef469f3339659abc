import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import type { CourseSpec } from '@lectern/server/testing';
import { onTestFinished } from 'vitest';

/** The course that the stored phones studied. Its keys give the same ids on every server. */
export const COURSE: CourseSpec = {
  everyClass: { video: Buffer.from('a short video'), questions: 2, essays: 1 },
};

/** All that a phone holds besides its database. */
export interface StoredPhone {
  serverUrl: string;
  storageKey: string;
  secret: string;
  settings: [string, string][];
  /** In base64. */
  files: [string, string][];
}

export const fixturePath = (format: number, ending: string): string =>
  join(import.meta.dirname, 'fixtures', `format-${format}.${ending}`);

export function readStoredPhone(format: number): StoredPhone & { database: DatabaseSync } {
  const folder = mkdtempSync(join(tmpdir(), 'lectern-format-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const copy = join(folder, 'phone.sqlite');
  copyFileSync(fixturePath(format, 'sqlite'), copy);
  const stored = JSON.parse(readFileSync(fixturePath(format, 'json'), 'utf8')) as StoredPhone;
  return { ...stored, database: new DatabaseSync(copy) };
}
