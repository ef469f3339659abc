import { blocksOf, previewOf } from './text-blocks';

/** Writes inline code as «code», and a block of it as [code]. */
const drawn = (text: string) =>
  blocksOf(text).map((block) =>
    block.kind === 'code'
      ? `[${block.text}]`
      : block.spans.map((span) => (span.code ? `«${span.text}»` : span.text)).join(''),
  );

describe('question text', () => {
  test.each([
    ['a < b && **c** &amp; <i>d</i>\n\n  e', ['a < b && **c** &amp; <i>d</i>\n\n  e']],
    ['Call `f(x)` or `g`.', ['Call «f(x)» or «g».']],
    ['`` a `b` c `` and ```d```', ['«a `b` c» and «d»']],
    ['it`s one\nand it`s two', ['it`s one\nand it`s two']],
    [
      'Why?\r\n\r\n```js\r\n  a(`b`);\r\n\r\nc\r\n```\r\nSay.',
      ['Why?', '[  a(`b`);\n\nc]', 'Say.'],
    ],
    ['````\n```\n````', ['[```]']],
    ['Open:\n```\nnever closed', ['Open:', '[never closed]']],
    [' \n', []],
  ])('%j', (text, blocks) => {
    expect(drawn(text)).toEqual(blocks);
  });

  test('a preview puts prose and code each on one line', () => {
    expect(previewOf('What does\n`f` give?\n```js\nf(\n  1\n)\n```')).toEqual({
      title: 'What does f give?',
      code: 'f( 1 )',
    });
    expect(previewOf('```\nonly(code)\n```')).toEqual({ title: 'only(code)', code: '' });
  });
});
