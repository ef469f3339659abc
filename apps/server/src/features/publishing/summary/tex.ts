import { type ChildNode, isTag, isText, Text } from 'domhandler';
import temml from 'temml';
import { quote } from '../../../input/text';
import { element, parseHtml, type SummaryContext } from './tree';

// A lone "$" is left alone: it is a price more often than a formula.
const OPENERS = /\\[([\\]|\$\$|\\begin\{((?:equation|align|gather|multline)\*?)\}/g;
const CLOSERS: Record<string, string> = { '\\(': '\\)', '\\[': '\\]', $$: '$$' };
const LINE_BREAK = '\u2028';

/** Shows a formula that cannot be read as its TeX, and says so. */
export function renderTex(
  tex: string,
  displayMode: boolean,
  warn: (message: string) => void,
): ChildNode[] {
  try {
    return parseHtml(temml.renderToString(tex, { displayMode, throwOnError: true })).children;
  } catch (error) {
    const cause = (error as Error).message.trim().split(/ at (?:position|end of input)|\n/)[0];
    warn(`The formula ${quote(tex.trim())} is shown as plain text: ${cause}.`);
    return [element('code', {}, tex)];
  }
}

function toNodes(text: string): ChildNode[] {
  return text
    .split(LINE_BREAK)
    .flatMap((line, index) =>
      index === 0 ? [new Text(line)] : [element('br', {}), new Text(line)],
    );
}

function renderRun(run: ChildNode[], context: SummaryContext): ChildNode[] {
  const [first] = run;
  if (!first) return run;
  const text = run.map((node) => (isText(node) ? node.data : LINE_BREAK)).join('');
  const warn = (message: string): void => context.warn(first, message);
  const neverClosed = new Set<string>();
  const parts: ChildNode[][] = [];
  let done = 0;

  for (const { 0: opener, 1: environment, index } of text.matchAll(OPENERS)) {
    const closer = environment ? `\\end{${environment}}` : CLOSERS[opener];
    if (!closer || index < done || neverClosed.has(closer)) continue;
    const end = text.indexOf(closer, index + opener.length);
    if (end === -1) {
      neverClosed.add(closer);
      continue;
    }
    const inner = text.slice(index + opener.length, end).replace(/[\u2028\u00A0]/g, ' ');
    const tex = environment ? opener + inner + closer : inner;
    parts.push(toNodes(text.slice(done, index)), renderTex(tex, opener !== '\\(', warn));
    done = end + closer.length;
  }
  return done === 0 ? run : [...parts.flat(), ...toNodes(text.slice(done))];
}

/** Turns the TeX among sibling nodes into MathML. Editors put `<br>` inside long formulas. */
export function renderFormulas(siblings: ChildNode[], context: SummaryContext): ChildNode[] {
  const parts: ChildNode[][] = [];
  let run: ChildNode[] = [];
  for (const node of siblings) {
    if (isText(node) || (isTag(node) && node.name === 'br')) {
      run.push(node);
      continue;
    }
    parts.push(renderRun(run, context), [node]);
    run = [];
  }
  parts.push(renderRun(run, context));
  return parts.flat();
}
