import { expect, test, vi } from 'vitest';
import { batched } from './batched';

test('calls made together share a run, in batches of bounded size', async () => {
  const run = vi.fn(async (items: number[]) => items.map((item) => item * 2));
  const items = Array.from({ length: 150 }, (_, index) => index);
  const double = batched(run);
  expect(await Promise.all(items.map((item) => double(item)))).toEqual(items.map((n) => n * 2));
  expect(run.mock.calls.map(([batch]) => batch.length)).toEqual([100, 50]);
});

test('a call never joins a run that has begun, and stuck runs do not stop it', async () => {
  const stuck = Promise.withResolvers();
  let begun = 0;
  let state = 'signed in';
  const read = batched(async (items: string[]) => {
    const seen = state;
    begun++;
    if (items.includes('slow')) await stuck.promise;
    return items.map(() => seen);
  });
  const slow = [];
  for (const runs of [1, 2, 3]) {
    slow.push(read('slow'));
    await vi.waitUntil(() => begun === runs, { timeout: 20_000 });
  }
  state = 'revoked';
  expect(await read('quick')).toBe('revoked');
  stuck.resolve(undefined);
  expect(await Promise.all(slow)).toEqual(['signed in', 'signed in', 'signed in']);
});
