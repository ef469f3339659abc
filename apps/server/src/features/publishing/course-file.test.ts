import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { courseYaml, fileOf, uncached } from '../../../test/support/teacher-files';
import { Findings } from '../../input/findings';
import { readCourseFile } from './course-file';

const COURSE = `key: 1.10
title: Physics
level: Undergraduate
area: Science
description:
disciplines:
  - key: 007
    title: Motion
    classes:
      - key: 1.1
        title: 1984
        video: a.mp4
        captions:
        questions:
          - key: no
            stem: Which?
            options: [1.10, no, null, 0x1F, 1e3]
            correctIndex: 4
            explanation: true
`;

async function read(text) {
  const file = await fileOf('course.yaml', text);
  const findings = new Findings();
  const result = await findings.attempt({ file }, () => readCourseFile(file, findings, uncached));
  findings.stopIfAny('Refused:');
  return { course: result.course, warnings: findings.warnings };
}

test('keeps numbers, booleans and null as the text that was written', async () => {
  const { course } = await read(COURSE);
  expect(course).toMatchObject({ key: '1.10', level: 'undergraduate', description: '' });
  expect(course.disciplines[0].key).toBe('007');
  expect(course.disciplines[0].classes[0]).toEqual({
    key: '1.1',
    title: '1984',
    video: 'a.mp4',
    essays: [],
    questions: [
      {
        key: 'no',
        stem: 'Which?',
        options: ['1.10', 'no', 'null', '0x1F', '1e3'],
        correctIndex: 4,
        explanation: 'true',
      },
    ],
  });
});

test('keeps any question text exactly', async () => {
  const pieces = ['<b>', '&amp;', '\n', '  ', '`', ': ', ' #', 'é', 'e\u0301', '1.0', '"', '\\'];
  const text = fc.array(fc.constantFrom(...pieces)).map((parts) => `x${parts.join('')}`);
  const questions = (await fc.sample(text, { seed: 7, numRuns: 200 })).map((stem, index) => ({
    key: `q${index}`,
    stem,
    options: [stem, 'other'],
    correctIndex: 1,
    explanation: stem,
  }));
  const { course } = await read(courseYaml([{ key: 'a', questions }]));
  expect(course.disciplines[0].classes[0].questions).toEqual(questions);
});

test('reads a file saved on Windows like any other', async () => {
  expect(await read(`\uFEFF${COURSE.replaceAll('\n', '\r\n')}`)).toEqual(await read(COURSE));
});

test('follows anchors and merges', async () => {
  const text = `${COURSE.replace('- key: 1.1', '- &first\n        key: 1.1')}      - { <<: *first, key: b }\n`;
  const [first, second] = (await read(text)).course.disciplines[0].classes;
  expect(second).toEqual({ ...first, key: 'b' });
});

test('tells every fault at once, each with its line', async () => {
  const broken = COURSE.replace('Undergraduate', 'masters')
    .replace('video:', 'vidoe:')
    .replace('correctIndex: 4', 'correctIndex: 5');
  const { message } = await read(broken).catch((error) => error);
  expect(message).toContain(':3: "level" must be undergraduate or postgraduate, not "masters".');
  expect(message).toContain(':10: "video" is missing.');
  expect(message).toContain(
    ':12: "vidoe" is not a known field. The fields here are key, title, video',
  );
  expect(message).toContain(':18: "correctIndex" is 5, but the options count from 0 to 4.');
});

test.each([
  ['stem: Which?', 'stem: Note: which?', /:16: This is not valid YAML.*needs quotes/],
  ['stem: Which?', 'stem: !important wins?', /:16: This is not valid YAML.*needs quotes/],
  ['stem: Which?', 'stem: &x + 1', /:16: "&x" is an unused YAML anchor/],
  ['stem: Which?', 'stem: *pointer', /alias.*pointer.*in quotes/],
  ['[1.10,', '[[1, 2],', /:17: Item 1 of "options" must be text/],
  ['1e3]', '1e3, 6]', /:17: "options" must have 2 to 5 items/],
  ['correctIndex: 4', 'correctIndex: B', /:18: "correctIndex" must be a whole number/],
  ['area: Science', 'title: Again', /:4: .*unique/],
  [
    'disciplines:\n',
    'disciplines:\n  - { key: "007", title: T, classes: [] }\n',
    /:8: "key" repeats "007"/,
  ],
])('refuses %j written as %j', async (from, to, message) => {
  await expect(read(COURSE.replace(from, to))).rejects.toThrow(message);
});

test('warns when a comment cuts a question short', async () => {
  const { warnings } = await read(COURSE.replace('Which?', 'What does #include do?'));
  expect(warnings).toEqual([expect.stringContaining(':16: "#include do?" is a comment.')]);
});

test.each([
  ['[10, 100, About 1,000, More]', ['About 1']],
  ['[“Yes, always”, No, Never, ‘Maybe’]', ['“Yes']],
  ['[1,2,3,4,5]', []],
  ['[1, 2, 3, "1,000", “Yes”]', []],
])('warns when a comma cuts one of the options %s', async (options, cut) => {
  const { warnings } = await read(COURSE.replace(/\[.*\]/, options));
  expect(warnings).toEqual(
    cut.map((text) => expect.stringContaining(`:17: A comma ends the option "${text}".`)),
  );
});
