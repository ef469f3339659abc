import { render } from 'dom-serializer';
import { FileProblem, type Remark } from '../../../input/findings';
import { MB } from '../../../input/read-file';
import { publishLimits } from '../limits';
import { rewriteForPhones } from './rewrite';
import { sanitise } from './sanitise';
import { parseHtml, type SummaryContext } from './tree';

export interface PreparedSummary {
  html: string;
  /** What could not be kept, each told once. */
  warnings: Remark[];
}

const { preparedSummaryBytes } = publishLimits;

function checkSize(bytes: number): void {
  if (bytes <= preparedSummaryBytes) return;
  throw new FileProblem(
    `With its images it is larger than the limit of ${preparedSummaryBytes / MB} MB. Use smaller images.`,
  );
}

/** Finds the lines of offsets, which must be asked for in rising order. */
function lineFinder(text: string): (offset: number) => number {
  let line = 1;
  let next = text.indexOf('\n');
  return (offset) => {
    for (; next !== -1 && next < offset; next = text.indexOf('\n', next + 1)) line += 1;
    return line;
  };
}

/** Turns a teacher's HTML into safe HTML that needs nothing else to be shown. */
export async function prepareSummary(
  source: string,
  readImage: SummaryContext['readImage'],
): Promise<PreparedSummary> {
  const offsets = new Map<string, number>();
  let inlinedBytes = 0;

  const nodes = await rewriteForPhones(parseHtml(source), {
    source,
    warn(node, message) {
      if (!offsets.has(message)) offsets.set(message, node.startIndex ?? 0);
    },
    readImage(name) {
      checkSize(inlinedBytes);
      const bytes = readImage(name);
      inlinedBytes += bytes.length;
      return bytes;
    },
  });
  checkSize(inlinedBytes);
  const html = sanitise(render(nodes, { encodeEntities: 'utf8' }));
  checkSize(Buffer.byteLength(html));

  const lineAt = lineFinder(source);
  const warnings = [...offsets]
    .sort((a, b) => a[1] - b[1])
    .map(([message, offset]) => ({ line: lineAt(offset), message }));
  return { html, warnings };
}
