import { type ChildNode, type Element, isTag } from 'domhandler';
import { textContent } from 'domutils';
import { element } from './tree';

const ANNOTATIONS = new Set(['annotation', 'annotation-xml']);
const SHORT_CHARACTERS = 12;

/** Android's web view has only MathML Core, which dropped `mfenced`. */
function spellOutFence(fenced: Element): Element {
  const { open = '(', close = ')', separators = ',' } = fenced.attribs;
  const marks = separators.match(/\S/gu) ?? [];
  const items = fenced.children.filter(isTag).flatMap((item, index) => {
    const mark = index === 0 ? undefined : (marks[index - 1] ?? marks.at(-1));
    return mark ? [element('mo', {}, mark), item] : [item];
  });
  return element('mrow', {}, element('mo', {}, open), ...items, element('mo', {}, close));
}

function simplify(node: ChildNode): ChildNode[] {
  if (!isTag(node)) return [node];
  node.name = node.name.replace(/^\w+:/, '');
  if (ANNOTATIONS.has(node.name)) return [];
  node.children = node.children.flatMap(simplify);
  if (node.name === 'semantics') node.name = 'mrow';
  return [node.name === 'mfenced' ? spellOutFence(node) : node];
}

export function isMath({ name }: Element): boolean {
  return name === 'math' || name.endsWith(':math');
}

/** MathML that both phones draw, in a box that scrolls when the formula is wider than the page. */
export function prepareMath(math: Element): ChildNode {
  const formula = simplify(math);
  // A box that scrolls loses the baseline of its line, so a short formula gets none.
  const isLong = textContent(formula).replace(/\s/g, '').length > SHORT_CHARACTERS;
  const layout = math.attribs.display === 'block' ? ' display' : isLong ? ' long' : '';
  return element('span', { class: `formula${layout}`, dir: 'ltr' }, ...formula);
}
