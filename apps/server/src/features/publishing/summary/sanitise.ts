import sanitizeHtml from 'sanitize-html';
import { isInlineImage } from './images';
import { outsideAddress } from './tree';

const words = (list: string): string[] => list.trim().split(/\s+/);

const TEXT_TAGS = words(`
  h1 h2 h3 h4 h5 h6 p div section article aside header footer blockquote pre hr br wbr
  ul ol li dl dt dd figure figcaption details summary address
  table caption thead tbody tfoot tr th td
  a img span b strong i em u s del ins mark small sub sup code kbd samp var q cite abbr dfn
  bdi bdo ruby rt rp`);

const MATH_TAGS = words(`
  math mrow mi mn mo ms mtext mspace mfrac msqrt mroot mstyle merror mpadded mphantom menclose
  msub msup msubsup munder mover munderover mmultiscripts mprescripts none mtable mtr mtd`);

const MATH_ATTRIBUTES = words(`
  display displaystyle scriptlevel mathvariant mathsize form fence separator stretchy symmetric
  largeop movablelimits accent accentunder lspace rspace minsize maxsize linethickness notation
  width height depth voffset columnalign rowalign columnspan rowspan`);

/** The classes by which the app's style sheet adjusts what Temml writes. */
const MATH_CLASSES = [/^(?:tml|wbk)-/];

const LENGTHS = [/^(?:-?[\d.]+(?:em|ex|pt|px|%)?(?: |$)){1,4}$/];
const LINE = [/^[\d.]+(?:em|pt|px) (?:solid|dashed|double)$/];
const SIDES = ['', '-top', '-right', '-bottom', '-left'];
const MATH_STYLES = Object.fromEntries([
  ...SIDES.flatMap((side) => [
    [`padding${side}`, LENGTHS],
    [`border${side}`, LINE],
  ]),
  ['margin-left', LENGTHS],
  ['math-depth', LENGTHS],
  ['font-weight', [/^bold$/]],
]);

const forMath = <Rule>(rule: Rule): Record<string, Rule> =>
  Object.fromEntries(MATH_TAGS.map((tag) => [tag, rule]));

// No colours, fonts or sizes: the app's theme decides those.
const OPTIONS: sanitizeHtml.IOptions = {
  allowedTags: [...TEXT_TAGS, ...MATH_TAGS],
  allowedAttributes: {
    '*': ['dir', 'lang', 'style'],
    a: ['href'],
    abbr: ['title'],
    details: ['open'],
    div: [{ name: 'tabindex', values: ['0'] }],
    pre: [{ name: 'tabindex', values: ['0'] }],
    img: ['src', 'alt', 'width'],
    li: ['value'],
    ol: ['start', 'reversed', 'type'],
    td: ['colspan', 'rowspan'],
    th: ['colspan', 'rowspan', 'scope'],
    ...forMath(MATH_ATTRIBUTES),
  },
  allowedClasses: {
    a: ['embed'],
    span: ['embed', 'formula', 'long', 'display'],
    td: ['prose'],
    div: ['scroll'],
    ...forMath(MATH_CLASSES),
  },
  allowedStyles: {
    '*': {
      'font-weight': [/^(?:bold|[6-9]00)$/],
      'font-style': [/^italic$/],
      'text-align': [/^center$/],
      'text-decoration': [/^(?:underline|line-through)$/],
      'vertical-align': [/^(?:sub|super)$/],
    },
    ...forMath(MATH_STYLES),
  },
  allowedSchemes: ['https', 'http', 'mailto'],
  allowedSchemesByTag: { img: ['data'] },
  // The scheme lists let relative addresses through.
  exclusiveFilter({ tag, attribs: { src = '', href = '' } }) {
    if (tag === 'a' && outsideAddress(href) !== href) return 'excludeTag';
    return tag === 'img' && !isInlineImage(src);
  },
};

/** The last step, and the only one that safety rests on: whatever is not listed here goes. */
export function sanitise(html: string): string {
  return sanitizeHtml(html, OPTIONS).trim();
}
