import { emailSchema, newPasswordSchema } from '@lectern/domain';
import { CsvError, parse } from 'csv-parse/sync';
import { FileProblem, type Findings, type Place } from '../../input/findings';
import { MB, readText } from '../../input/read-file';
import { quote, tidyLine } from '../../input/text';
import type { RosterEntry } from '../enrolment';

type RosterRow = RosterEntry & { line: number };

type Column = 'email' | 'name' | 'course' | 'password';

interface Header {
  delimiter: string;
  /** Counts from 1. */
  line: number;
  cells: string[];
  columns: (Column | undefined)[];
}

const MAX_BYTES = 50 * MB;
const MAX_NAME_CHARACTERS = 200;
const HEADER_WITHIN_LINES = 20;
const DELIMITERS = [',', ';', '\t', '|'];
const REQUIRED: Column[] = ['email', 'name', 'course'];
const HEADINGS: [Column, RegExp][] = [
  ['email', /^(student)?email(address)?$/],
  ['name', /^(student|full)?name$/],
  ['course', /^course(key)?$/],
  ['password', /^password$/],
];
const CSV_OPTIONS = { relax_column_count: true, relax_quotes: true, trim: true } as const;

function columnOf(heading: string): Column | undefined {
  const letters = heading.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
  return HEADINGS.find(([, pattern]) => pattern.test(letters))?.[0];
}

function missingColumns({ columns }: Header): Column[] {
  return REQUIRED.filter((column) => !columns.includes(column));
}

/** The heading row, below any title rows. The separator that splits it is the file's. */
function findHeader(lines: string[]): Header {
  const candidates = lines.slice(0, HEADER_WITHIN_LINES).flatMap((text, index) =>
    DELIMITERS.map((delimiter): Header => {
      const [cells = []] = parse(text, {
        ...CSV_OPTIONS,
        delimiter,
        skip_records_with_error: true,
      });
      return { delimiter, line: index + 1, cells, columns: cells.map(columnOf) };
    }),
  );
  const header = candidates.reduce((best, next) =>
    missingColumns(next).length < missingColumns(best).length ? next : best,
  );
  const missing = missingColumns(header).map(quote);
  if (missing.length > 0) {
    throw new FileProblem(
      `The heading row has no ${missing.join(' or ')} column. It needs email, name and course.`,
      header.line,
    );
  }
  const twice = header.columns.find((column, at) => column && header.columns.indexOf(column) < at);
  if (twice) throw new FileProblem(`Two columns are headed "${twice}".`, header.line);
  return header;
}

/** The rows below the header, each with the line on which it starts. */
function readRecords(lines: string[], header: Header): { cells: string[]; line: number }[] {
  const records: { cells: string[]; line: number }[] = [];
  let line = header.line + 1;
  try {
    parse(lines.slice(header.line).join('\n'), {
      ...CSV_OPTIONS,
      delimiter: header.delimiter,
      on_record(cells: string[], context) {
        records.push({ cells, line });
        line = header.line + context.lines + 1;
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    // The parser's own message may quote a password.
    throw new FileProblem(
      'A quotation mark in this row is not closed at the end of its cell.',
      line,
    );
  }
  return records;
}

function passwordFault(password: string): string | undefined {
  if (/\p{Cc}/u.test(password)) return 'It holds a character that cannot be typed.';
  return newPasswordSchema.safeParse(password).error?.issues[0]?.message;
}

function readRow(
  cells: string[],
  header: Header,
  report: (message: string) => void,
): RosterEntry | undefined {
  if (cells.slice(header.cells.length).some(Boolean)) {
    report(
      `The row has more cells than there are headings. Quote any that holds "${header.delimiter}".`,
    );
    return undefined;
  }
  const cell = (column: Column): string => cells[header.columns.indexOf(column)] ?? '';
  const address = tidyLine(cell('email'));
  const email = emailSchema.safeParse(address);
  const name = tidyLine(cell('name'));
  const courseKey = tidyLine(cell('course'));
  const password = cell('password');

  const faults: string[] = [];
  for (const column of REQUIRED) {
    if (tidyLine(cell(column)) === '') faults.push(`"${column}" is empty.`);
  }
  if (address !== '' && !email.success) faults.push(`${quote(address)} is not an e-mail address.`);
  if (name.length > MAX_NAME_CHARACTERS) {
    faults.push(`"name" is over ${MAX_NAME_CHARACTERS} characters long.`);
  }
  const weakness = password === '' ? undefined : passwordFault(password);
  if (weakness) faults.push(`"password" cannot be used. ${weakness}`);
  faults.forEach(report);
  if (!email.success || faults.length > 0) return undefined;
  return { email: email.data, name, courseKey, ...(password && { password }) };
}

/** Reads a roster as spreadsheets save it: one row a student, with exact repeats merged. */
export function readRoster(file: string, findings: Findings): RosterRow[] {
  const lines = readText(file, MAX_BYTES).split('\n');
  if (lines.every((line) => line.trim() === '')) throw new FileProblem('It lists no students.');
  const header = findHeader(lines);
  const unused = header.cells.filter((cell, at) => cell !== '' && !header.columns[at]);
  if (unused.length > 0) {
    findings.warn(
      { file, line: header.line },
      `Columns not used: ${unused.map(quote).join(', ')}.`,
    );
  }

  const isHeading = (cells: string[]): boolean =>
    columnOf(cells[header.columns.indexOf('email')] ?? '') === 'email' &&
    columnOf(cells[header.columns.indexOf('name')] ?? '') === 'name';
  const records = readRecords(lines, header).filter(
    ({ cells }) => cells.some((cell) => cell.trim() !== '') && !isHeading(cells),
  );
  if (records.length === 0) throw new FileProblem('It lists no students.');

  const rows = new Map<string, RosterRow>();
  for (const { cells, line } of records) {
    const place: Place = { file, line };
    const row = readRow(cells, header, (message) => findings.problem(place, message));
    if (!row) continue;
    const first = rows.get(row.email);
    if (!first) rows.set(row.email, { ...row, line });
    else if (
      first.name !== row.name ||
      first.courseKey !== row.courseKey ||
      first.password !== row.password
    ) {
      findings.problem(place, `${row.email} is also on line ${first.line}, with other details.`);
    }
  }
  return [...rows.values()];
}
