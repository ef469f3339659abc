import { routes, SERVER_TIME_HEADER } from '@lectern/domain';
import { expect, test } from 'vitest';
import { ok, outcome, collegeForFile } from './fixture';
import { studentWithRequests } from './requests';

const college = await collegeForFile();
const { server, clock } = college;

const OK = '200';
const OUT = '401 signed_out';
const BARRED = '403 not_enrolled';
const NONE = '404 not_found';
const LINK = '403 link_invalid';

/** What each caller gets for the owner's request. `ended` is a classmate whose enrolment ended. */
// prettier-ignore
const table = {
  //                 nobody  classmate  outsider  ended   owner
  health:           [OK,     OK,        OK,       OK,     OK],
  login:            [OK,     OK,        OK,       OK,     OK],
  forgotPassword:   [OK,     OK,        OK,       OK,     OK],
  resetPassword:    [LINK,   LINK,      LINK,     LINK,   LINK],
  logout:           [OUT,    OK,        OK,       OK,     OK],
  catalogue:        [OUT,    OK,        OK,       OK,     OK],
  course:           [OUT,    OK,        OK,       OK,     OK],
  classContent:     [OUT,    OK,        BARRED,   BARRED, OK],
  videoLink:        [OUT,    OK,        BARRED,   BARRED, OK],
  changes:          [OUT,    OK,        OK,       OK,     OK],
  saveProgress:     [OUT,    OK,        BARRED,   BARRED, OK],
  saveAnswer:       [OUT,    OK,        BARRED,   BARRED, OK],
  reviewQuestions:  [OUT,    OK,        OK,       BARRED, OK],
  saveReviewItem:   [OUT,    OK,        BARRED,   BARRED, OK],
  removeReviewItem: [OUT,    OK,        BARRED,   BARRED, OK],
  saveEssay:        [OUT,    NONE,      NONE,     NONE,   OK],
  addEssayPhoto:    [OUT,    NONE,      NONE,     NONE,   OK],
  essayPhoto:       [OUT,    NONE,      NONE,     NONE,   OK],
  submitEssay:      [OUT,    NONE,      NONE,     NONE,   OK],
  savePrefs:        [OUT,    OK,        OK,       OK,     OK],
  requestDeletion:  [OUT,    OK,        OK,       OK,     OK],
};

test('every route of the contract has a row', () => {
  expect(Object.keys(table)).toEqual(Object.keys(routes));
});

test.each(Object.entries(table))('%s answers each caller as the table says', async (name, row) => {
  const owner = await studentWithRequests(college);
  const classmate = await server.signIn(await server.addStudent({ course: owner.course }));
  const former = await server.addStudent({ course: owner.course });
  const ended = await server.signIn(former);
  await server.unenrol(former.email);
  const outsider = (await college.enter()).api;
  const before = await ok(owner.api('GET', '/sync'));

  const outcomes = [];
  for (const api of [server.api, classmate, outsider, ended]) {
    const answer = api(...owner.requests[name]);
    outcomes.push(await outcome(answer));
    const { headers, body } = await answer;
    expect(headers.get(SERVER_TIME_HEADER)).toBe(clock.at());
    // The login request carries the owner's own password.
    if (name !== 'login') expect(JSON.stringify(body)).not.toContain(owner.student.id);
  }
  expect(await ok(owner.api('GET', '/sync'))).toEqual(before);

  const own = owner.api(...owner.requests[name]);
  expect([...outcomes, await outcome(own)]).toEqual(row);
  const { status, body } = await own;
  // Parsing drops unknown fields, so equality shows that the answer has none.
  if (status === 200 && routes[name].answer) expect(routes[name].answer.parse(body)).toEqual(body);
});

test('once enrolment ends, a student keeps their records but adds none', async () => {
  const { api, student, requests } = await studentWithRequests(college);
  await server.unenrol(student.email);

  for (const name of [
    'saveProgress',
    'saveReviewItem',
    'saveEssay',
    'addEssayPhoto',
    'submitEssay',
  ]) {
    expect([name, await outcome(api(...requests[name]))]).toEqual([name, BARRED]);
  }
  await ok(api(...requests.essayPhoto));
  await ok(api(...requests.removeReviewItem));
  const changes = await ok(api('GET', '/sync'));
  expect(changes).toMatchObject({ enrolled: false, progress: [{ positionSec: 30 }] });
});
