import {
  type Document,
  isMap,
  isNode,
  isScalar,
  isSeq,
  LineCounter,
  parseDocument,
  type Scalar,
  visit,
  type YAMLError,
  type YAMLSeq,
} from 'yaml';
import { FileProblem, type Remark } from '../../input/findings';
import { quote } from '../../input/text';
import { type CourseEntry, courseSchema } from './course-schema';
import { checkFields } from './fields';
import { publishLimits } from './limits';

export interface ParsedYaml {
  text: string;
  document: Document;
  lineAt(offset?: number): number;
}

interface Remarks {
  problems: Remark[];
  warnings: Remark[];
}

const QUOTE_HINT = 'If it is part of the text, put the text in quotes.';
const PROSE_FIELDS = new Set<unknown>(['title', 'description', 'stem', 'explanation', 'prompt']);

/** The line of the deepest part of `path` that is in the document. */
export function lineOf({ document, lineAt }: ParsedYaml, path: readonly PropertyKey[]): number {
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
  return lineAt(offset);
}

/** The unquoted options of a `[ ]` list that a comma inside a number or curly quotes cuts short. */
function cutOptions({ flow, items, range }: YAMLSeq, source: string): Scalar[] {
  // In [1,2,3], no comma is part of a number.
  if (!flow || !source.slice(range?.[0], range?.[1]).includes(', ')) return [];
  return items.filter(isScalar).filter(({ type, range: at }) => {
    if (type !== 'PLAIN' || !at) return false;
    return /\d,\d$|^[“‘][^”’]*,.$/.test(source.slice(at[0], at[1] + 2));
  });
}

/** YAML drops `&word` and ` # words` from unquoted text, and splits it at commas, without an error. */
function findSwallowedText({ text: source, document, lineAt }: ParsedYaml): Remarks {
  const warnings: Remark[] = [];
  const aliases = new Set<string>();
  const anchors = new Map<string, number>();
  visit(document, {
    Alias: (_key, alias) => void aliases.add(alias.source),
    Scalar(_key, { anchor, range }) {
      if (anchor) anchors.set(anchor, lineAt(range?.[0]));
    },
    Pair(_key, { key, value }) {
      if (!isScalar(key)) return;
      const options = key.value === 'options' && isSeq(value) ? value : undefined;
      for (const option of options ? cutOptions(options, source) : []) {
        const message = `A comma ends the option ${quote(String(option.value))}. ${QUOTE_HINT}`;
        warnings.push({ line: lineAt(option.range?.[0]), message });
      }
      for (const text of PROSE_FIELDS.has(key.value) ? [value] : (options?.items ?? [])) {
        if (!isScalar(text) || text.type !== 'PLAIN' || !text.comment) continue;
        const message = `${quote(`#${text.comment}`)} is a comment. ${QUOTE_HINT}`;
        warnings.push({ line: lineAt(text.range?.[0]), message });
      }
    },
  });
  const problems = [...anchors]
    .filter(([anchor]) => !aliases.has(anchor))
    .map(([anchor, line]) => ({
      line,
      message: `${quote(`&${anchor}`)} is an unused YAML anchor. ${QUOTE_HINT}`,
    }));
  return { problems, warnings };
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

export function parseYaml(text: string): ParsedYaml {
  const lineCounter = new LineCounter();
  // The failsafe schema keeps every value as text, so that 1.10, 007 and "no" stay as written.
  const document = parseDocument(text, {
    schema: 'failsafe',
    merge: true,
    prettyErrors: false,
    logLevel: 'error',
    lineCounter,
  });
  return { text, document, lineAt: (offset = 0) => lineCounter.linePos(offset).line };
}

/** The course that the document describes. Without one, `problems` says why. */
export function checkCourseYaml(yaml: ParsedYaml): Remarks & { course?: CourseEntry } {
  const { text, document, lineAt } = yaml;
  // Later syntax errors mostly follow from the first, and would only bury it.
  const faults = document.errors.length > 0 ? document.errors.slice(0, 1) : document.warnings;
  if (faults.length > 0) {
    const problems = faults.map((fault) => ({
      line: lineAt(fault.pos[0]),
      message: explainSyntax(fault, text),
    }));
    return { problems, warnings: [] };
  }

  const remarks = findSwallowedText(yaml);
  const checked = checkFields(courseSchema, toData(document));
  if (checked.kind === 'valid') return { ...remarks, course: checked.value };
  for (const { path, message } of checked.problems) {
    remarks.problems.push({ line: lineOf(yaml, path), message });
  }
  return remarks;
}
