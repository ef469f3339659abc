import { decodeHTMLStrict } from 'entities/decode';
import { z } from 'zod';
import { FileProblem, type Findings, type Place } from '../../input/findings';
import { readText } from '../../input/read-file';
import { tidyLine } from '../../input/text';
import type { PreparedCourse } from '../content';
import { checkFields, fieldSet, keyField, levelField, textField, titleField } from './fields';
import { publishLimits } from './limits';

type CatalogueRow = Omit<PreparedCourse, 'disciplines'>;

/** Strict, so that "R&D" and "?a=1&copy=2" are left alone. Exports often escape twice. */
function decodeEntities(text: string): string {
  return decodeHTMLStrict(text.replace(/&amp;(?=#?\w+;)/g, '&'));
}

function tidyParagraphs(text: string): string {
  return text
    .split(/\r\n?|\n/)
    .map(tidyLine)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

const nameField = z.string().overwrite(decodeEntities).pipe(titleField);

const rowSchema = fieldSet({
  key: z.preprocess(
    (key) => (Number.isSafeInteger(key) ? String(key) : key || undefined),
    keyField.optional(),
  ),
  title: nameField,
  level: levelField,
  area: nameField,
  description: textField.nullish().transform((text) => tidyParagraphs(decodeEntities(text ?? ''))),
});

function readRow(line: string, place: Place, findings: Findings): CatalogueRow | undefined {
  let data: unknown;
  try {
    data = JSON.parse(line);
  } catch (error) {
    findings.problem(place, `Each line must be one JSON object (${(error as Error).message}).`);
    return undefined;
  }
  const checked = checkFields(rowSchema, data);
  if (checked.kind === 'invalid') {
    for (const { message } of checked.problems) findings.problem(place, message);
    return undefined;
  }
  const { key, title, level, area, description } = checked.value;
  if (/<\/[a-z]+>/i.test(title + description)) {
    findings.warn(place, 'The row holds HTML tags. Students will see them as written.');
  }
  return { key: key ?? JSON.stringify([level, area, title]), title, level, area, description };
}

/** The catalogue-only courses of any number of `.jsonl` files, with repeats merged. */
export class Catalogue {
  readonly rows = new Map<string, CatalogueRow>();
  repeats = 0;

  read(file: string, findings: Findings): void {
    const text = readText(file, publishLimits.catalogueBytes);
    if (text.trim() === '') throw new FileProblem('It lists no courses.');
    if (text.trimStart().startsWith('[')) {
      throw new FileProblem('It is a JSON array. Write one object a line, with no commas between.');
    }
    text.split('\n').forEach((rawLine, index) => {
      const line = rawLine.trim();
      const place = { file, line: index + 1 };
      const row = line === '' ? undefined : readRow(line, place, findings);
      if (row) this.#add(row, place, findings);
    });
  }

  #add(row: CatalogueRow, place: Place, findings: Findings): void {
    const earlier = this.rows.get(row.key);
    if (!earlier) {
      this.rows.set(row.key, row);
      return;
    }
    if (earlier.title !== row.title || earlier.level !== row.level || earlier.area !== row.area) {
      findings.problem(place, `An earlier row gives the key "${row.key}" to another course.`);
      return;
    }
    this.repeats += 1;
    if (row.description.length > earlier.description.length) earlier.description = row.description;
  }
}
