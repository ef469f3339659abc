import { errorAnswerSchema, limits, routes, SERVER_TIME_HEADER, type Route } from '@lectern/domain';
import * as fc from 'fast-check';
import { afterEach, describe, expect, test } from 'vitest';
import { outcome, collegeForFile } from './fixture';
import { studentWithRequests } from './requests';

const college = await collegeForFile();
const { api, requests } = await studentWithRequests(college);
const untouched = await college.dump();
const changing = await collegeForFile();
const writer = await studentWithRequests(changing);
const runs = { seed: 20270301, numRuns: 30 };

afterEach(async () => {
  expect(await college.dump()).toEqual(untouched);
  expect(college.server.logs).toEqual([]);
});

async function send(method: string, path: string, body?: string | Uint8Array, headers = {}) {
  const answer = await fetch(`${college.server.url}/api${path}`, {
    method,
    body,
    headers: {
      authorization: `Bearer ${api.token}`,
      'content-type': 'application/json',
      ...headers,
    },
  });
  expect(answer.headers.has(SERVER_TIME_HEADER)).toBe(true);
  return { status: answer.status, ...errorAnswerSchema.parse(await answer.json()).error };
}

const awkward = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(
    null,
    -1,
    1e308,
    0.5,
    '',
    '\0',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59.999Z',
    "'; -- ? \\",
    0,
    86_400,
    '\ud800',
    '0000-00-00T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    'x'.repeat(6_000),
    [[9, 1]],
  ),
);

/** The good body with one value, at any depth, replaced. */
function damaged(good: unknown): fc.Arbitrary<unknown> {
  if (typeof good !== 'object' || good === null) return awkward;
  const replaced = Object.entries(good).map(([key, value]) =>
    damaged(value).map((bad) => Object.assign(structuredClone(good), { [key]: bad })),
  );
  return fc.oneof(awkward, ...replaced);
}

for (const [name, route] of Object.entries<Route>(routes)) {
  const [method, path, good] = requests[name];
  if (method === 'GET' && !route.params) continue;

  describe(name, () => {
    if (!route.body && !route.upload && method !== 'GET') {
      test('takes no body, and reads none from a stranger', async () => {
        const answer = await send(method, path, '{"broken', { authorization: 'Bearer forged' });
        expect(answer).toMatchObject({ status: 401, code: 'signed_out' });
      });
    }

    if (route.body) {
      test('refuses a body of the wrong shape, naming the place', async () => {
        const bodies = damaged(good).filter((body) => !route.body!.safeParse(body).success);
        const refused = fc.asyncProperty(bodies, async (body) => {
          const { status, message } = await send(method, path, JSON.stringify(body));
          expect(status).toBe(400);
          expect(message).toMatch(/^[\w.]+: |not valid JSON/);
        });
        await fc.assert(refused, runs);
      });

      test('never fails on a body that is odd but well formed', async () => {
        const [, ownPath, ownBody] = writer.requests[name];
        const odd = await fc.sample(damaged(ownBody), { ...runs, numRuns: 400 });
        const wellFormed = odd.filter((body) => route.body!.safeParse(body).success);
        for (const body of [ownBody, ...wellFormed.slice(0, runs.numRuns)]) {
          expect((await writer.api(method, ownPath, body)).status).toBeLessThan(500);
        }
        routes.changes.answer.parse((await writer.api('GET', '/sync')).body);
      });

      test('refuses a body past the limit', async () => {
        const body = JSON.stringify({ ...good, padding: 'x'.repeat(limits.bodyBytes) });
        expect(await send(method, path, body)).toMatchObject({ status: 413, code: 'too_large' });
      });
    }

    if (route.body || route.upload) {
      test('refuses bytes that are no body at all', async () => {
        const headers = fc.constantFrom(
          {},
          { 'content-encoding': 'gzip' },
          { 'content-type': 'application/json; charset=latin-9' },
          { 'content-type': 'text/plain' },
          { 'content-type': 'multipart/form-data' },
          { 'content-type': 'multipart/form-data; boundary=x' },
        );
        const refused = fc.asyncProperty(
          fc.uint8Array({ minLength: 3 }),
          headers,
          async (bytes, extra) => {
            expect((await send(method, path, bytes, extra)).status).toBe(400);
          },
        );
        await fc.assert(refused, runs);
      });
    }

    if (route.params) {
      test('refuses a malformed address', async () => {
        for (const part of ['nonsense', '%E0%A4%A', '%00', "'%20or%201=1", '..%2F..']) {
          const address = route.path.replace(/:\w+/g, part);
          expect(await outcome(api(method, address, good))).toBe('400 invalid_request');
        }
      });
    }
  });
}

test('a malformed query is refused', async () => {
  expect(await outcome(api('GET', '/sync?since=1&since=2'))).toBe('400 invalid_request');
  const [method, path] = requests.removeReviewItem;
  expect(await outcome(api(method, `${path}?removedAt=soon`))).toBe('400 invalid_request');
});

test('an unknown address or method gets an error of the API, never a page', async () => {
  expect(await send('GET', '/nothing')).toMatchObject({ status: 404, code: 'not_found' });
  expect(await send('PATCH', '/prefs')).toMatchObject({ status: 404, code: 'not_found' });
});
