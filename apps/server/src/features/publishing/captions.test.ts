import { expect, test } from 'vitest';
import { fileOf, uncached } from '../../../test/support/teacher-files';
import { readCaptions } from './captions';

const read = async (content) => readCaptions(await fileOf('captions.srt', content), uncached);

const CUES = [
  { startSec: 1.5, endSec: 3, text: 'Olá\n世界' },
  { startSec: 3661.029, endSec: 3662, text: '42' },
];
const SRT = '1\n00:00:01,500 --> 00:00:03,000\nOlá\n世界\n\n2\n01:01:01,029 --> 01:01:02,000\n42\n';
const VTT = `WEBVTT - a lecture
lang: pt

STYLE
::cue { color: red }

NOTE not speech

second
01:01:01.029 --> 01:01:02.000
42

NOTE
nor is this

first
00:01.500 --> 00:03.000 line:10% align:start
<v Ana><b>Olá</b></v>
<c.loud>世<00:02.000>界</c>
`;

test.each([
  ['SRT', SRT],
  ['SRT with a byte-order mark and CRLF', `\uFEFF${SRT.replaceAll('\n', '\r\n')}`],
  ['SRT with no blank line between cues', SRT.replace('\n\n', '\n')],
  [
    'SRT with spaces on blank lines and none at the arrow',
    SRT.replace('\n\n', '\n \n').replaceAll(' --> ', '-->'),
  ],
  ['WebVTT whose cues open with a line of one space', VTT.replace('start\n', 'start\n \n')],
  ['SRT with a blank line after every line', SRT.replaceAll('\n', '\n\n')],
  ['SRT with a blank line inside a cue', SRT.replace('Olá\n', 'Olá\n\n')],
  ['SRT with styling', SRT.replace('Olá\n', '{\\an8}<font color="red"><i>Olá</i></font><br>')],
  ['WebVTT with a header, styles, notes, names and tags, whatever its extension', VTT],
])('reads %s', async (_name, content) => {
  expect(await read(content)).toEqual(CUES);
});

test('keeps speech that only looks like markup', async () => {
  const [cue] = await read(SRT.replace('Olá\n世界', 'List<String>, a < b &amp; R&D &lt;i&gt;'));
  expect(cue.text).toBe('List<String>, a < b & R&D <i>');
});

test('keeps speech that looks like a cue setting', async () => {
  const [cue] = await read('WEBVTT\n\n00:01.000 --> 00:02.000\nsize: the number of keys');
  expect(cue.text).toBe('size: the number of keys');
});

test.each([
  [SRT.replace('01:01:01', 'O1:01:01'), /is not like/, 7],
  ['0:00:05.440,0:00:09.360\nBonjour', /neither WebVTT nor SRT.*SBV/, undefined],
  ['WEBVTT\n', /no captions/, undefined],
  [SRT.replace('01:01:01', '01:61:01'), /is not like/, 7],
  [SRT.replace('029 -->', '029 ->'), /is not like/, 7],
  [SRT.replace('00:00:03', '00:00:01'), /ends before it starts/, 2],
  [Buffer.from(SRT, 'latin1'), /not UTF-8/, undefined],
])('refuses bad captions with the cause and line (%#)', async (content, message, line) => {
  await expect(read(content)).rejects.toMatchObject({
    message: expect.stringMatching(message),
    line,
  });
});
