import { AdminError } from '../admin/error';

export interface Place {
  file: string;
  line?: number | undefined;
}

/** Something to tell about a line of the file being read. */
export interface Remark {
  line: number;
  message: string;
}

const SHOWN = 50;

function describe({ file, line }: Place, message: string): string {
  return `${file}${line === undefined ? '' : `:${line}`}: ${message}`;
}

function shorten(lines: ReadonlySet<string>): string[] {
  const shown = [...lines].slice(0, SHOWN);
  return lines.size > SHOWN ? [...shown, `… and ${lines.size - SHOWN} more.`] : shown;
}

/** Why one file cannot be used. Whoever named the file adds the place. */
export class FileProblem extends Error {
  constructor(
    message: string,
    readonly line?: number,
  ) {
    super(message);
  }
}

/** Collects what is wrong with the files of one command, so that all of it is told at once. */
export class Findings {
  readonly #problems = new Set<string>();
  readonly #warnings = new Set<string>();

  problem(place: Place, message: string): void {
    this.#problems.add(describe(place, message));
  }

  warn(place: Place, message: string): void {
    this.#warnings.add(describe(place, message));
  }

  /** Runs a reader of the file at `place`. A `FileProblem` is recorded and gives undefined. */
  async attempt<Result>(
    place: Place,
    read: () => Result | Promise<Result>,
  ): Promise<Result | undefined> {
    try {
      return await read();
    } catch (error) {
      if (!(error instanceof FileProblem)) throw error;
      this.problem({ file: place.file, line: error.line ?? place.line }, error.message);
      return undefined;
    }
  }

  get warnings(): string[] {
    return shorten(this.#warnings).map((warning) => `Warning: ${warning}`);
  }

  /** Throws the problems found so far, if any, under `heading`. */
  stopIfAny(heading: string): void {
    if (this.#problems.size === 0) return;
    throw new AdminError([heading, ...shorten(this.#problems)].join('\n  '));
  }
}
