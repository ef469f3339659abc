import { symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { findAll } from 'domutils';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { folderOf, uncached } from '../../../../test/support/teacher-files';
import { CourseFolder } from '../course-folder';
import { readSummary } from './read-summary';
import { sanitise } from './sanitise';
import { parseHtml } from './tree';

const PIXEL =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==';
const PNG = Buffer.from(PIXEL, 'base64');

async function prepare(html, files = {}) {
  const root = await folderOf({ 'course/pages/a.html': html, 'private.png': PNG, ...files });
  await symlink(join(root, 'private.png'), join(root, 'course/pages/link.png'));
  const folder = new CourseFolder(join(root, 'course'));
  return readSummary(folder.locate('pages/a.html'), folder, uncached);
}

const htmlOf = async (html, files?) => (await prepare(html, files)).html;

describe('safety', () => {
  const active = [
    '<script>alert(1)</script>',
    '<img src=x onerror=alert(1)>',
    '<a href="javascript:alert(1)">go on</a>',
    '<a href=" JaVa\tScript:alert(1)">go on</a>',
    '<iframe src="javascript:alert(1)" srcdoc="<script>alert(1)</script>"></iframe>',
    '<math href="javascript:alert(1)"><mtext><table><mglyph><style><img src=x onerror=alert(1)>',
    '<form action="/x"><button formaction="javascript:alert(1)">go</button></form>',
    '<meta http-equiv="refresh" content="0;url=/x"><base href="/x"><link rel=stylesheet href=/x>',
    '<p style="background:url(/x);position:fixed" onclick="alert(1)">text</p>',
    '\\(\\href{javascript:alert(1)}{x}\\)',
    '<math><mtext><img src="/x"><a href="/x">x</a><a href="//x">x</a></mtext></math>',
    '<svg onload="alert(1)"><script>alert(1)</script></svg>',
  ];

  function expectInert(html) {
    for (const { name, attribs } of findAll(() => true, parseHtml(html).children)) {
      expect(name).not.toMatch(/^(script|style|iframe|form|button|meta|base|link|svg)$/);
      expect(Object.keys(attribs).join(' ')).not.toMatch(/\b(on|srcdoc|formaction)/);
      expect(attribs.href ?? 'https:').toMatch(/^https?:/);
      expect(attribs.src ?? 'data:image/').toMatch(/^data:image\//);
      expect(attribs.style ?? '').not.toMatch(/url|position/);
    }
  }

  test.each(active)('disarms %s', async (html) => expectInert(await htmlOf(html)));

  test('disarms shuffled pieces of them', async () => {
    const pieces = active.flatMap((html) => html.split(/(?=<)/));
    const page = fc.array(fc.constantFrom(...pieces), { minLength: 3 });
    for (const parts of await fc.sample(page, { seed: 4, numRuns: 40 })) {
      expectInert(await htmlOf(parts.join('')));
    }
  });

  test('the last step alone removes scripts and handlers', () => {
    expect(sanitise('<p onclick="x()">a<script>x()</script></p>')).toBe('<p>a</p>');
  });

  test('refuses endless nesting', async () => {
    await expect(prepare('<b>'.repeat(100_000))).rejects.toThrow(/nests over 400/);
  });
});

describe('images', () => {
  test('inlines one named relative to the summary', async () => {
    const { html, warnings } = await prepare('<img src="../img/a%20b.png?v=2" alt="Dot">', {
      'course/img/a b.png': PNG,
    });
    expect(html).toBe(`<img src="data:image/png;base64,${PIXEL}" alt="Dot" />`);
    expect(warnings).toEqual([]);
  });

  test('turns a drawing into an image, with its case kept', async () => {
    const html = await htmlOf('<svg viewBox="0 0 1 1"><title>Dot</title></svg> after');
    const [, base64] = /base64,([^"]+)" alt="Dot"/.exec(html);
    expect(atob(base64)).toMatch(/^<svg xmlns=.* viewBox="0 0 1 1"><title>Dot<\/title><\/svg>$/);
  });

  test.each([
    ['../../private.png', /outside the course folder/],
    ['..%2F..%2Fprivate.png', /outside the course folder/],
    ['link.png', /outside the course folder/],
    ['/private.png', /relative path/],
    ['gone.png', /no such file/],
    ['a.html', /not a PNG/],
    ['huge.png', /limit of 5 MB/],
  ])('reports %s and shows its description instead', async (src, cause) => {
    const { html, warnings } = await prepare(`<p>a</p>\n<img src="${src}" alt="A graph">`, {
      'course/pages/huge.png': Buffer.concat([PNG], 5_000_001),
    });
    expect(html).toContain('Image not available: A graph');
    expect(html).not.toContain('data:');
    expect(warnings).toEqual([{ line: 2, message: expect.stringMatching(cause) }]);
  });

  test('reports a remote one and links to it', async () => {
    const { html, warnings } = await prepare('<img src="https://college.test/a.png">');
    expect(html).toBe('<a class="embed" href="https://college.test/a.png">Open image</a>');
    expect(warnings[0].message).toMatch(/cannot go offline/);
  });

  test('refuses a summary that its images make too large', async () => {
    const files = { 'course/pages/big.png': Buffer.concat([PNG], 4_000_000) };
    await expect(prepare('<img src="big.png">'.repeat(2), files)).rejects.toThrow(/limit of 10 MB/);
  });
});

describe('formulas', () => {
  test.each([
    ['\\(x &lt; 2\\)', /<math><mrow><mi>x<\/mi><mo>&lt;<\/mo><mn>2/],
    ['\\[\\frac{1}{<br>2}\\]', /<math display="block".*<mfrac>/],
    ['$$x^2$$', /<math display="block".*<msup>/],
    ['\\begin{align}a&amp;=1\\\\b&amp;=2\\end{align}', /<mtable.*<mtr.*<mtr/],
    ['<script type="math/tex">\\sqrt2</script>', /<msqrt>/],
    [
      '<m:math><m:mfenced><m:mi>a</m:mi><m:mi>b</m:mi></m:mfenced></m:math>',
      /\(<\/mo><mi>a<\/mi><mo>,/,
    ],
  ])('renders %s', async (html, expected) => {
    expect(await htmlOf(html)).toMatch(expected);
  });

  test('keeps MathML, once', async () => {
    const html = await htmlOf(
      '<math><semantics><mi>x</mi><annotation-xml><mi>x</mi></annotation-xml></semantics></math>',
    );
    expect(html).toContain('<math><mrow><mi>x</mi></mrow></math>');
  });

  test('leaves prices, code and an unclosed delimiter alone', async () => {
    const html = await htmlOf('$5 or $6 <code>\\(x\\)</code> \\(y');
    expect(html).toBe('$5 or $6 <code dir="ltr">\\(x\\)</code> \\(y');
  });

  test('shows and reports TeX that cannot be read', async () => {
    const { html, warnings } = await prepare('\\(\\nosuch{x}\\)');
    expect(html).toContain('\\nosuch{x}</code>');
    expect(warnings[0].message).toMatch(/\\nosuch.*shown as plain text/);
  });
});

test.each([
  [
    'a frame becomes a link',
    '<iframe title="Lab" src="//college.test/lab">No</iframe>',
    '<a class="embed" href="https://college.test/lab">Open Lab</a>',
  ],
  ['a script link keeps its words', '<a href="javascript:go()">答案</a>', '答案'],
  ['a link to nowhere becomes text', '<a href="/next">Next</a>', 'Next'],
  [
    'a table scrolls',
    '<table><tr><td>1</td></tr></table>',
    '<div class="scroll" tabindex="0" dir="auto"><table><tr><td>1</td></tr></table></div>',
  ],
  [
    'code scrolls and runs left to right',
    '<div dir="rtl"><p>א</p><pre>a &lt; b</pre></div>',
    '<div dir="rtl"><p>א</p><pre dir="ltr" tabindex="0">a &lt; b</pre></div>',
  ],
  [
    "a page's direction stays",
    '<html dir="rtl"><head><title>T</title></head><body>א</body></html>',
    '<div dir="rtl"><div>א</div></div>',
  ],
  [
    'colours go and emphasis stays',
    '<span style="color:#000;font-weight:bold"><font color="red">a</font></span>',
    '<span style="font-weight:bold">a</span>',
  ],
  ['hidden notes stay out', '<div hidden>a</div><div style="display: none">b</div>c', 'c'],
  [
    'a block that a script would open is shown',
    `<a href="javascript:show('more')">+ open</a><div id="more" hidden>a</div>`,
    '<div>a</div>',
  ],
])('%s', async (_name, html, expected) => {
  expect(await htmlOf(html)).toBe(expected);
});
