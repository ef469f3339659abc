import { type ChildNode, type Document, type Element, isTag, isText, Text } from 'domhandler';
import { findAll, findOne, textContent } from 'domutils';
import { quote, tidyLine } from '../../../input/text';
import { prepareDrawing, prepareImage } from './images';
import { isMath, prepareMath } from './mathml';
import { renderFormulas, renderTex } from './tex';
import { element, outsideAddress, type SummaryContext } from './tree';

const DROPPED = new Set(['head', 'title', 'style', 'script', 'template', 'xml', 'select']);
const EMBEDS = new Set(['iframe', 'frame', 'embed', 'object', 'video', 'audio']);
const CODE = new Set(['pre', 'code', 'kbd', 'samp']);
const DIRECTED = /^(p|h[1-6]|ul|ol|dl|blockquote|figcaption|table)$/;
const RENAMED: Record<string, string> = { html: 'div', body: 'div', center: 'div', tt: 'code' };
const TOGGLE_LABEL = /^[\s+[(-]{0,9}(open|close|show|hide|expand)?[\s)\]]{0,9}$/i;
const PROSE_CHARACTERS = 60;

/** Icon fonts draw a word as a picture, and are not published. */
const ICON_WORDS = new Map([
  ['check', '✓'],
  ['done', '✓'],
  ['close', '✗'],
  ['clear', '✗'],
]);

interface Scope {
  inCode: boolean;
  hasDirection: boolean;
}

interface Job extends SummaryContext {
  /** Words in the page's scripts. A hidden block that one names was meant to be opened. */
  scriptWords: Set<string>;
}

function scriptWordsOf(document: Document): Set<string> {
  const code = findAll(() => true, document.children).flatMap((node) => [
    node.name === 'script' ? textContent(node) : '',
    ...Object.entries(node.attribs)
      .filter(([name, value]) => /^(on|aria-controls)/.test(name) || /^(javascript:|#)/.test(value))
      .map(([, value]) => value),
  ]);
  return new Set(code.join(' ').match(/[\w-]+/g));
}

function staysHidden({ attribs }: Element, job: Job): boolean {
  const isHidden = 'hidden' in attribs || /display\s*:\s*none/i.test(attribs.style ?? '');
  return isHidden && !job.scriptWords.has(attribs.id ?? '');
}

function embedAsLink(embed: Element, job: Job): ChildNode {
  const { src, data, title = '' } = embed.attribs;
  const source = findOne(({ name }) => name === 'source', embed.children);
  const address = src ?? data ?? source?.attribs.src ?? '';
  const href = outsideAddress(address);
  const name = tidyLine(title);
  if (href) return element('a', { class: 'embed', href }, `Open ${name || new URL(href).host}`);
  job.warn(embed, `The embedded ${quote(address)} needs a full https:// address to be a link.`);
  return element('span', { class: 'embed' }, `${name || 'Embedded content'} is not available here`);
}

function rewriteLink(link: Element, job: Job): ChildNode[] {
  const { href = '' } = link.attribs;
  const address = outsideAddress(href);
  if (address) return [element('a', { href: address }, ...link.children)];
  if (href.startsWith('javascript:'))
    return TOGGLE_LABEL.test(textContent(link)) ? [] : link.children;
  if (/^[^#]/.test(href)) job.warn(link, 'Links without a full https:// address are plain text.');
  return link.children;
}

/** Text with no stated direction takes it from its own first letters. */
function setDirection(node: Element, scope: Scope): Scope {
  const { attribs } = node;
  const stated = attribs.dir ?? /direction\s*:\s*(rtl|ltr)/i.exec(attribs.style ?? '')?.[1];
  if (stated) attribs.dir = stated;
  else if (CODE.has(node.name)) attribs.dir = 'ltr';
  else if (!scope.hasDirection && DIRECTED.test(node.name)) attribs.dir = 'auto';
  return {
    inCode: scope.inCode || CODE.has(node.name),
    hasDirection: scope.hasDirection || 'dir' in attribs,
  };
}

function isBlankParagraph({ name, children }: Element): boolean {
  return name === 'p' && children.every((child) => isText(child) && child.data.trim() === '');
}

async function rewriteElement(node: Element, scope: Scope, job: Job): Promise<ChildNode[]> {
  const { name, attribs } = node;
  if (name === 'script' && attribs.type?.startsWith('math/tex')) {
    const warn = (message: string): void => job.warn(node, message);
    const formula = renderTex(textContent(node), attribs.type.includes('display'), warn);
    return rewriteNodes(formula, scope, job);
  }
  if (DROPPED.has(name) || staysHidden(node, job)) return [];
  if (EMBEDS.has(name)) return [embedAsLink(node, job)];
  if (isMath(node)) return [prepareMath(node)];
  if (name === 'img') return [await prepareImage(node, job)];
  if (name === 'svg') return [prepareDrawing(node, job)];
  if (/\bmaterial-(icons|symbols)/.test(attribs.class ?? '')) {
    const symbol = ICON_WORDS.get(textContent(node).trim());
    if (symbol) return [new Text(symbol)];
  }

  if (Object.hasOwn(RENAMED, name)) node.name = RENAMED[name] ?? name;
  delete attribs.class;
  node.children = await rewriteNodes(node.children, setDirection(node, scope), job);
  if (name === 'a') return rewriteLink(node, job);
  // Sentences need a wide column, even if the table must then scroll.
  if (name === 'td' && tidyLine(textContent(node)).length > PROSE_CHARACTERS)
    attribs.class = 'prose';
  // A box that scrolls must be reachable by keyboard.
  if (name === 'pre') attribs.tabindex = '0';
  if (name === 'table') {
    const direction = attribs.dir ?? '';
    delete attribs.dir;
    return [element('div', { class: 'scroll', tabindex: '0', dir: direction }, node)];
  }
  return isBlankParagraph(node) ? [] : [node];
}

async function rewriteNodes(nodes: ChildNode[], scope: Scope, job: Job): Promise<ChildNode[]> {
  const rewritten: ChildNode[][] = [];
  for (const node of scope.inCode ? nodes : renderFormulas(nodes, job)) {
    if (isText(node)) rewritten.push([node]);
    else if (isTag(node)) rewritten.push(await rewriteElement(node, scope, job));
  }
  return rewritten.flat();
}

/** Recasts a web page for a narrow, offline view without scripts. The result is not yet safe. */
export function rewriteForPhones(
  document: Document,
  context: SummaryContext,
): Promise<ChildNode[]> {
  const job = { ...context, scriptWords: scriptWordsOf(document) };
  return rewriteNodes(document.children, { inCode: false, hasDirection: false }, job);
}
