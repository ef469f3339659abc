import { setImmediate } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { batched } from './batched';

test('calls made together share a run, in batches of bounded size', async () => {
  const run = vi.fn(async (items: number[]) => items.map((item) => item * 2));
  const items = Array.from({ length: 150 }, (_, index) => index);
  const double = batched(run);
  expect(await Promise.all(items.map((item) => double(item)))).toEqual(items.map((n) => n * 2));
  expect(run.mock.calls.map(([batch]) => batch.length)).toEqual([100, 50]);
});

test('beside a run under way, calls wait until they are as many, or it has ended', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const disk = Promise.withResolvers();
  const runs: string[] = [];
  const save = batched(async (items: string[]) => {
    runs.push(items.join(''));
    await disk.promise;
    return items;
  });
  const saved = [];
  for (const arrivals of ['abc', 'd', 'e', 'f', 'g']) {
    saved.push(...arrivals.split('').map((item) => save(item)));
    await setImmediate();
  }
  expect(runs).toEqual(['abc', 'def']);
  disk.resolve(undefined);
  expect((await Promise.all(saved)).join('')).toBe('abcdefg');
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
  for (const runs of [1, 2, 3, 4, 5]) {
    slow.push(read('slow'));
    await vi.waitUntil(() => begun === runs, { timeout: 20_000 });
  }
  state = 'revoked';
  expect(await read('quick')).toBe('revoked');
  stuck.resolve(undefined);
  expect(await Promise.all(slow)).toEqual(Array(5).fill('signed in'));
});
