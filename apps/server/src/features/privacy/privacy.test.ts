import { existsSync } from 'node:fs';
import { HOUR } from '@lectern/domain';
import { expect, test } from 'vitest';
import { ok, outcome, collegeForFile } from '../../../test/fixture';
import { studentWithRequests } from '../../../test/requests';
import { photoFolder } from '../essays';

const college = await collegeForFile();
const { server, clock } = college;

test('a deletion request is recorded once, synced and listed', async () => {
  const { api, student } = await college.enter();
  const requestedAt = clock.at();
  await ok(api('POST', '/me/deletion-request'));
  clock.advance(HOUR);
  expect(await ok(api('POST', '/me/deletion-request'))).toEqual({ requestedAt });
  expect((await ok(api('GET', '/sync'))).deletionRequestedAt).toBe(requestedAt);
  expect(await server.admin('deletions')).toContain(`${requestedAt}  ${student.email}`);
});

test("erasing removes all that is a student's, and nothing of another's", async () => {
  const [ana, ben] = [await studentWithRequests(college), await studentWithRequests(college)];
  await ok(server.api('POST', '/auth/forgot', { email: ana.student.email }));
  expect(await server.outbox()).toHaveLength(1);
  const others = await ok(ben.api('GET', '/sync'));

  await server.admin('erase', ana.student.email.toUpperCase());

  expect(JSON.stringify(await college.dump())).not.toContain(ana.student.id);
  expect(existsSync(photoFolder(server.dataDir, ana.student.id))).toBe(false);
  expect(await server.outbox()).toEqual([]);
  expect(await outcome(ana.api('GET', '/sync'))).toBe('401 signed_out');
  expect(await ok(ben.api('GET', '/sync'))).toEqual(others);
  await ok(ben.api(...ben.requests.essayPhoto));
});

test.each(['erase', 'unenrol'])('%s names an unknown address', async (command) => {
  await expect(server.admin(command, 'nobody@college.test')).rejects.toThrow(
    'No student has the address nobody@college.test.',
  );
});
