import { MINUTE } from '@lectern/domain';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { outcome, collegeForFile } from '../../../test/fixture';
import { startTestServer } from '../../../test/support';

const { server, clock, enter } = await collegeForFile({ rateLimits: true });
const second = await startTestServer({
  env: server.env,
  rateLimits: true,
  now: server.college.now,
});
afterAll(() => second.dispose());
const { student } = await enter();
beforeEach(() => clock.advance(15 * MINUTE));

/** The loopback proxy is trusted to name the client's address. */
const from =
  (address: string, to = server) =>
  (path: string, body: object) =>
    to.api('POST', `/auth/${path}`, body, { 'x-forwarded-for': address });
const guess = { email: student.email, password: 'a guess' };

async function tally(count: number, attempt: (index: number) => Promise<unknown>) {
  const outcomes = await Promise.all(
    Array.from({ length: count }, (_, index) => outcome(attempt(index))),
  );
  return Object.fromEntries(
    [...Map.groupBy(outcomes, String)].map(([result, list]) => [result, list.length]),
  );
}

test('guesses are counted across servers, until the window ends', async () => {
  const attempts = await tally(14, (index) =>
    from('192.0.2.1', index % 2 ? server : second)('login', guess),
  );
  expect(attempts).toEqual({ '401 wrong_credentials': 10, '429 rate_limited': 4 });

  clock.advance(10 * MINUTE);
  const { status, headers, body } = await from('192.0.2.1')('login', student);
  expect([status, headers.get('retry-after'), body.error.message]).toEqual([
    429,
    '300',
    'Too many attempts. Try again in 5 min.',
  ]);
  clock.advance(5 * MINUTE);
  expect(await outcome(from('192.0.2.1')('login', student))).toBe('200');
});

test('strangers cannot lock a student out, and get fewer guesses the more they make', async () => {
  await tally(31, (index) => from(`198.51.100.${index}`)('login', guess));
  expect(await tally(5, () => from('192.0.2.2')('login', guess))).toEqual({
    '401 wrong_credentials': 3,
    '429 rate_limited': 2,
  });
  expect(await outcome(from('192.0.2.3')('login', student))).toBe('200');
});

test('a campus behind one address is never locked out', async () => {
  const campus = from('192.0.2.4');
  await tally(201, (index) => campus('login', { ...guess, email: `typo${index}@college.test` }));
  expect(
    await tally(4, () => campus('login', { ...guess, email: 'target@college.test' })),
  ).toMatchObject({ '429 rate_limited': 1 });
  for (let times = 0; times < 12; times++)
    expect(await outcome(campus('login', student))).toBe('200');
});

test('one IPv6 network counts as one address', async () => {
  expect(await tally(11, (index) => from(`2001:db8::${index + 1}`)('login', guess))).toMatchObject({
    '429 rate_limited': 1,
  });
});

test.each([student.email, 'nobody@college.test'])(
  'reset links for %s are limited alike',
  async (email) => {
    expect(await tally(7, () => from('192.0.2.5')('forgot', { email }))).toEqual({
      200: 5,
      '429 rate_limited': 2,
    });
  },
);
