import type { ChildNode, Element } from 'domhandler';
import { findOne, textContent } from 'domutils';
import { FileProblem } from '../../../input/findings';
import { quote, tidyLine } from '../../../input/text';
import { element, outsideAddress, type SummaryContext } from './tree';

const RASTER_TYPES = ['image/png', 'image/jpeg', 'image/gif', 'image/webp'];
const SVG_TYPE = 'image/svg+xml';

export function isInlineImage(address: string): boolean {
  return [...RASTER_TYPES, SVG_TYPE].some((type) => address.startsWith(`data:${type}`));
}

function toDataUri(type: string, bytes: Buffer): string {
  return `data:${type};base64,${bytes.toString('base64')}`;
}

/** By content, so that no other file of the course is ever published under an image's name. */
async function imageType(bytes: Buffer, name: string): Promise<string> {
  if (/\.svg$/i.test(name) && bytes.includes('<svg')) return SVG_TYPE;
  const { fileTypeFromBuffer } = await import('file-type');
  const type = (await fileTypeFromBuffer(bytes))?.mime ?? '';
  if (RASTER_TYPES.includes(type)) return type;
  throw new FileProblem('It is not a PNG, JPEG, GIF, WebP or SVG image.');
}

function fileNameOf(address: string): string {
  const name = address.replace(/[?#].*/s, '');
  try {
    return decodeURIComponent(name);
  } catch {
    return name;
  }
}

async function inline(address: string, context: SummaryContext): Promise<string> {
  if (isInlineImage(address)) return address;
  if (address === '' || /^([a-z]+:|\/)/i.test(address)) {
    throw new FileProblem('Put it in the course folder and name it by a relative path.');
  }
  const name = fileNameOf(address);
  const bytes = context.readImage(name);
  return toDataUri(await imageType(bytes, name), bytes);
}

/** The image with its bytes inlined, or else a note in its place that links to it if it can. */
export async function prepareImage(image: Element, context: SummaryContext): Promise<ChildNode> {
  const { src = '', alt = '', width = '' } = image.attribs;
  try {
    return element('img', { src: await inline(src.trim(), context), alt, width });
  } catch (error) {
    if (!(error instanceof FileProblem)) throw error;
    context.warn(image, `The image ${quote(src)} cannot go offline. ${error.message}`);
  }
  const href = outsideAddress(src);
  const about = tidyLine(alt) && `: ${tidyLine(alt)}`;
  return href
    ? element('a', { class: 'embed', href }, `Open image${about}`)
    : element('span', { class: 'embed' }, `Image not available${about}`);
}

/** A drawing written in the page becomes an image, where it can run and fetch nothing. */
export function prepareDrawing(svg: Element, { source }: SummaryContext): ChildNode {
  const namespaces = Object.entries({
    xmlns: 'http://www.w3.org/2000/svg',
    'xmlns:xlink': 'http://www.w3.org/1999/xlink',
  })
    .filter(([name]) => !(name in svg.attribs))
    .map(([name, address]) => ` ${name}="${address}"`);
  const markup = source
    .slice(svg.startIndex ?? 0, (svg.endIndex ?? 0) + 1)
    .replace(/^<svg/i, `<svg${namespaces.join('')}`)
    .replaceAll('&nbsp;', '&#160;');
  const title = findOne(({ name }) => name === 'title', svg.children);
  const alt = svg.attribs['aria-label'] ?? (title ? textContent(title) : '');
  return element('img', { src: toDataUri(SVG_TYPE, Buffer.from(markup)), alt });
}
