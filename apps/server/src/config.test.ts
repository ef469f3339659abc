import { resolve } from 'node:path';
import { expect, test } from 'vitest';
import { readConfig } from './config';

test('unset and empty settings take the safe defaults', () => {
  expect(readConfig({ DATABASE_URL: '', PORT: '' })).toMatchObject({
    port: 4000,
    host: '127.0.0.1',
    dataDir: resolve('.data/college'),
    databaseUrl: undefined,
    corsOrigins: [],
  });
});

test.each([
  ['PORT', 'eighty'],
  ['DATABASE_URL', 'postgres://lectern:secret@db/lectern'],
  ['PUBLIC_URL', 'college.test'],
  ['PUBLIC_URL', 'https://college.test/lectern'],
  ['SMTP_URL', 'mail.college.test'],
  ['CORS_ORIGINS', '*'],
])('a bad %s is named, and its value is not repeated', (name, value) => {
  expect(() => readConfig({ [name]: value })).toThrow(`${name}: `);
  expect(() => readConfig({ [name]: value })).not.toThrow(value);
});
