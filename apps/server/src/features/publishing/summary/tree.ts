import { type ChildNode, type Document, DomHandler, Element, Text } from 'domhandler';
import { Parser } from 'htmlparser2';
import { FileProblem } from '../../../input/findings';
import { publishLimits } from '../limits';

/** Stops at a depth that no document has, past which parsing and every walk would be slow. */
class ShallowHandler extends DomHandler {
  override onopentag(name: string, attributes: Record<string, string>): void {
    if (this.tagStack.length > publishLimits.summaryDepth) {
      throw new FileProblem(
        `It nests over ${publishLimits.summaryDepth} elements. Close its tags.`,
      );
    }
    super.onopentag(name, attributes);
  }
}

/** Parses HTML, or the XHTML of e-books. Each node knows its place in `html`. */
export function parseHtml(html: string): Document {
  const handler = new ShallowHandler(null, { withStartIndices: true, withEndIndices: true });
  new Parser(handler, { recognizeSelfClosing: true }).end(html);
  return handler.root;
}

export function element(
  name: string,
  attributes: Record<string, string>,
  ...children: (ChildNode | string)[]
): Element {
  const nodes = children.map((child) => (typeof child === 'string' ? new Text(child) : child));
  return new Element(name, attributes, nodes);
}

/** Whether a link opens in a browser or mail program, with no page to be relative to. */
export function outsideAddress(address: string): string | undefined {
  const url = URL.parse(address.trim().replace(/^\/\//, 'https://'));
  return url && ['https:', 'http:', 'mailto:'].includes(url.protocol) ? url.href : undefined;
}

/** What a summary's parts need from the file being prepared. */
export interface SummaryContext {
  source: string;
  warn(node: ChildNode, message: string): void;
  /** The bytes of a file named relative to the summary. Throws a `FileProblem`. */
  readImage(name: string): Buffer;
}
