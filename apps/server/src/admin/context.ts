import type { College } from '../college';

export interface AdminContext {
  /** Opens the database on first use, so that `--help` and usage errors touch nothing. */
  open(): Promise<College>;
  print(line: string): void;
}
