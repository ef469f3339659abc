import {
  type Document,
  isMap,
  isNode,
  isScalar,
  isSeq,
  LineCounter,
  parseDocument,
  visit,
  type YAMLError,
} from 'yaml';
import { FileProblem, type Findings, type Place } from '../../input/findings';
import { readText } from '../../input/read-file';
import { quote } from '../../input/text';
import { type CourseEntry, courseSchema } from './course-schema';
import { checkFields } from './fields';
import { publishLimits } from './limits';

export interface CourseFile {
  course: CourseEntry;
  /** Where the field at `path` is written. */
  placeOf(path: readonly PropertyKey[]): Place;
}

const QUOTE_HINT = 'If it is part of the text, put the text in quotes.';
const PROSE_FIELDS = new Set<unknown>(['title', 'description', 'stem', 'explanation', 'prompt']);

/** The start of the deepest part of `path` that is in the document. */
function offsetOf(document: Document, path: readonly PropertyKey[]): number {
  let node: unknown = document.contents;
  let offset = document.contents?.range?.[0] ?? 0;
  for (const step of path) {
    const pair = isMap(node)
      ? node.items.find(({ key }) => isScalar(key) && key.value === step)
      : undefined;
    const start: unknown = isSeq(node) ? node.items[Number(step)] : pair?.key;
    if (!isNode(start)) break;
    offset = start.range?.[0] ?? offset;
    node = pair ? pair.value : start;
  }
  return offset;
}

/** YAML drops `&word` and ` # words` from unquoted text without an error. */
function findSwallowedText(
  document: Document,
  placeAt: (offset: number) => Place,
  findings: Findings,
): void {
  const aliases = new Set<string>();
  const anchors = new Map<string, Place>();
  visit(document, {
    Alias: (_key, alias) => void aliases.add(alias.source),
    Scalar(_key, { anchor, range }) {
      if (anchor) anchors.set(anchor, placeAt(range?.[0] ?? 0));
    },
    Pair(_key, { key, value }) {
      if (!isScalar(key)) return;
      const texts = key.value === 'options' && isSeq(value) ? value.items : [];
      for (const text of PROSE_FIELDS.has(key.value) ? [value] : texts) {
        if (!isScalar(text) || text.type !== 'PLAIN' || !text.comment) continue;
        const comment = quote(`#${text.comment}`);
        findings.warn(placeAt(text.range?.[0] ?? 0), `${comment} is a comment. ${QUOTE_HINT}`);
      }
    },
  });
  for (const [anchor, place] of anchors) {
    if (aliases.has(anchor)) continue;
    findings.problem(place, `${quote(`&${anchor}`)} is an unused YAML anchor. ${QUOTE_HINT}`);
  }
}

function explainSyntax({ code, message, pos }: YAMLError, text: string): string {
  if (code === 'MULTIPLE_DOCS') return 'The file holds more than one YAML document.';
  const cause = `This is not valid YAML. ${message}.`;
  if (/INDENT|DUPLICATE/.test(code)) return cause;
  return text.slice(...pos).includes('\u00A0')
    ? `${cause} Retype the no-break spaces here as ordinary spaces.`
    : `${cause} Text that holds ": " or starts with a symbol needs quotes.`;
}

function toData(document: Document): unknown {
  try {
    return document.toJS({ maxAliasCount: publishLimits.aliasUses });
  } catch (error) {
    throw new FileProblem(`${(error as Error).message}. ${QUOTE_HINT}`);
  }
}

/** Reads `course.yaml`. Gives undefined once `findings` has the reasons why it cannot be used. */
export function readCourseFile(file: string, findings: Findings): CourseFile | undefined {
  const text = readText(file, publishLimits.courseFileBytes);
  const lineCounter = new LineCounter();
  // The failsafe schema keeps every value as text, so that 1.10, 007 and "no" stay as written.
  const document = parseDocument(text, {
    schema: 'failsafe',
    merge: true,
    prettyErrors: false,
    logLevel: 'error',
    lineCounter,
  });
  const placeAt = (offset: number): Place => ({ file, line: lineCounter.linePos(offset).line });
  const placeOf = (path: readonly PropertyKey[]): Place => placeAt(offsetOf(document, path));

  // Later syntax errors mostly follow from the first, and would only bury it.
  const faults = document.errors.length > 0 ? document.errors.slice(0, 1) : document.warnings;
  for (const fault of faults) {
    findings.problem(placeAt(fault.pos[0]), explainSyntax(fault, text));
  }
  if (faults.length > 0) return undefined;

  findSwallowedText(document, placeAt, findings);
  const checked = checkFields(courseSchema, toData(document));
  if (checked.kind === 'valid') return { course: checked.value, placeOf };
  for (const { path, message } of checked.problems) findings.problem(placeOf(path), message);
  return undefined;
}
