import { dirname } from 'node:path';
import { render } from 'dom-serializer';
import { FileProblem } from '../../../input/findings';
import { MB, readBytes, readText } from '../../../input/read-file';
import type { CourseFolder } from '../course-folder';
import { publishLimits } from '../limits';
import { rewriteForPhones } from './rewrite';
import { sanitise } from './sanitise';
import { parseHtml } from './tree';

export interface PreparedSummary {
  html: string;
  /** What could not be kept, each told once. */
  warnings: { line: number; message: string }[];
}

const { imageBytes, preparedSummaryBytes, summaryBytes } = publishLimits;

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

/** Turns a teacher's HTML file into safe HTML that needs nothing else to be shown. */
export async function prepareSummary(file: string, folder: CourseFolder): Promise<PreparedSummary> {
  const source = readText(file, summaryBytes);
  const offsets = new Map<string, number>();
  let inlinedBytes = 0;

  const nodes = await rewriteForPhones(parseHtml(source), {
    source,
    warn(node, message) {
      if (!offsets.has(message)) offsets.set(message, node.startIndex ?? 0);
    },
    readImage(name) {
      checkSize(inlinedBytes);
      const bytes = readBytes(folder.locate(name, dirname(file)), imageBytes);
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
