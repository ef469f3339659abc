import { expect, test } from 'vitest';
import { fileOf, serverForTest } from '../../../test/support/teacher-files';
import { Findings } from '../../input/findings';
import { readRoster } from './roster-file';

const CLEAN =
  'email,name,course,password\nana@college.test,Ana Conceição,law,correct horse\nbo@college.test,"Li, Bo",law,\n';

async function read(content) {
  const file = await fileOf('roster.csv', content);
  const findings = new Findings();
  const rows = await findings.attempt({ file }, () => readRoster(file, findings));
  findings.stopIfAny('Refused:');
  return rows.map(({ line: _line, ...row }) => row);
}

test.each([
  ['clean', CLEAN],
  ['with a byte-order mark and CRLF', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
  [
    'with semicolons and a separator line',
    `sep=;\n${CLEAN.replace(/,(?! )/g, ';').replaceAll('"', '')}`,
  ],
  ['with tabs', CLEAN.replace(/,(?! )/g, '\t')],
  [
    'with headings as people write them',
    CLEAN.replace(/^.*/, ' E-mail Address ,Full name,COURSE,Password'),
  ],
  [
    'with title rows and blank rows',
    `Intake of "2027; names, by course\n,,,\n${CLEAN.replaceAll('\n', '\n\n,,,\n')}`,
  ],
  [
    'with spaces and capitals in an address',
    CLEAN.replace('ana@college.test', ' Ana@College.test\u00A0'),
  ],
  ['with a leading column of its own', CLEAN.replace(/^(?=.)/gm, 'x,')],
  ['with decomposed accents and a NUL', CLEAN.replace('ão', 'ão\0').normalize('NFD')],
  ['pasted twice', CLEAN + CLEAN],
])('reads a roster %s', async (_name, content) => {
  expect(await read(content)).toEqual([
    {
      email: 'ana@college.test',
      name: 'Ana Conceição',
      courseKey: 'law',
      password: 'correct horse',
    },
    { email: 'bo@college.test', name: 'Li, Bo', courseKey: 'law' },
  ]);
});

test.each([
  [CLEAN.replace('course', 'class'), /:1: The heading row has no "course" column/],
  [CLEAN.replace('password', 'E-mail'), /:1: Two columns are headed "email"/],
  [CLEAN.replaceAll('"', '').replace(/law,\n/, 'law,long enough\n'), /:3: The row has more cells/],
  [CLEAN.replace('Bo"', 'Bo'), /:3: A quotation mark/],
  [`${CLEAN}ANA@college.test,Ana,art,`, /:4: ana@college.test is also on line 2/],
  [
    `Title\n${CLEAN}\n"c@college.test","Two\nlines",law\nnobody,,law`,
    /:8: "name" is empty.*\n.*:8: "nobody" is not an e-mail/,
  ],
  ['email,name,course\n', /lists no students/],
  [Buffer.from(CLEAN, 'latin1'), /not UTF-8/],
])('refuses a bad roster with the line and cause (%#)', async (content, cause) => {
  await expect(read(content)).rejects.toThrow(cause);
});

test('never prints a password that it refuses', async () => {
  const { message } = await read(CLEAN.replace('correct horse', 'abc12')).catch((error) => error);
  expect(message).toMatch(/:2: "password" cannot be used. Use at least 8/);
  expect(message).not.toContain('abc12');
});

test('enrols everyone or nobody, and can be repeated', async () => {
  const server = await serverForTest();
  await server.addCourse({ key: 'law' });
  const enrol = async (content) => server.admin('enrol', await fileOf('roster.csv', content));
  const ana = { email: 'ana@college.test', password: 'correct horse' };

  await expect(enrol(`${CLEAN}c@college.test,C,art\nd@college.test,D,art`)).rejects.toThrow(
    /:4: No published course has the key "art" \(also in 1 later row\)/,
  );
  expect((await server.api('POST', '/auth/login', ana)).status).toBe(401);

  expect(await enrol(CLEAN)).toContain('Enrolled 2 students: 2 new.');
  expect((await server.api('POST', '/auth/login', ana)).body.student.name).toBe('Ana Conceição');
  expect(await enrol(CLEAN.replace('Bo"', 'Bao"'))).toMatch(/1 changed, 1 unchanged/);
});
