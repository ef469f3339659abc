import { expect, test, vi } from 'vitest';
import { batched } from './batched';

test('calls made together share a run, in batches of bounded size', async () => {
  const run = vi.fn(async (items: number[]) => items.map((item) => item * 2));
  const items = Array.from({ length: 150 }, (_, index) => index);
  const double = batched(run);
  expect(await Promise.all(items.map((item) => double(item)))).toEqual(items.map((n) => n * 2));
  expect(run.mock.calls.map(([batch]) => batch.length)).toEqual([100, 50]);
});

test('a call never joins a run that has begun, and a stuck run does not stop it', async () => {
  const [begun, stuck] = [Promise.withResolvers(), Promise.withResolvers()];
  let state = 'signed in';
  const read = batched(async (items: string[]) => {
    const seen = state;
    begun.resolve(undefined);
    if (items.includes('first')) await stuck.promise;
    return items.map(() => seen);
  });
  const first = read('first');
  await begun.promise;
  state = 'revoked';
  expect(await read('second')).toBe('revoked');
  stuck.resolve(undefined);
  expect(await first).toBe('signed in');
});
