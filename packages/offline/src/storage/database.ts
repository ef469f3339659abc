import { runInAction } from 'mobx';
import type { SqlConnection, SqlValue } from '../ports';
import { Lane } from '../tasks';
import { migrations } from './migrations';

/** Statements that commit together, and what to show once they have. */
export interface Batch {
  run(sql: string, params: SqlValue[]): void;
  /** Runs after the commit, inside one MobX action. Never runs if the commit fails. */
  afterCommit(update: () => void): void;
}

export class DatabaseClosedError extends Error {
  constructor() {
    super('The student has signed out.');
  }
}

/** The phone's only truth. One lane orders all access, because expo-sqlite does not. */
export class Database {
  private readonly lane = new Lane();
  private closed = false;
  /** A rollback failed, so a transaction may be open, and would swallow a lone statement. */
  private inDoubt = false;

  private constructor(private readonly sql: SqlConnection) {}

  static async open(sql: SqlConnection): Promise<Database> {
    const database = new Database(sql);
    try {
      await database.migrate();
    } catch (error) {
      await sql.close();
      throw error;
    }
    return database;
  }

  read<Row>(sql: string, params: SqlValue[] = []): Promise<Row[]> {
    return this.whileOpen(() => this.sql.all<Row>(sql, params));
  }

  /**
   * Stores all of a batch or none. `build` runs when every earlier commit is already shown,
   * so what it reads from the stores cannot be stale.
   */
  commit<Result>(build: (batch: Batch) => Result): Promise<Result> {
    return this.whileOpen(async () => {
      const statements: [sql: string, params: SqlValue[]][] = [];
      const updates: (() => void)[] = [];
      const result = build({
        run: (sql, params) => void statements.push([sql, params]),
        afterCommit: (update) => void updates.push(update),
      });
      const runAll = async (): Promise<void> => {
        for (const [sql, params] of statements) await this.sql.run(sql, params);
      };
      const commitsItself = statements.length === 0 || (statements.length === 1 && !this.inDoubt);
      await (commitsItself ? runAll() : this.transaction(runAll));
      runInAction(() => updates.forEach((update) => update()));
      return result;
    });
  }

  /** Closes after the work already asked for. */
  close(): Promise<void> {
    return this.whileOpen(() => {
      this.closed = true;
      return this.sql.close();
    });
  }

  private whileOpen<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.lane.run(() => (this.closed ? Promise.reject(new DatabaseClosedError()) : task()));
  }

  private async transaction(work: () => Promise<void>): Promise<void> {
    if (this.inDoubt) await this.rollBack();
    await this.sql.exec('BEGIN IMMEDIATE');
    this.inDoubt = false;
    try {
      await work();
      await this.sql.exec('COMMIT');
    } catch (error) {
      await this.rollBack();
      throw error;
    }
  }

  /** It also fails where SQLite has already rolled back, as on a full disk. */
  private rollBack(): Promise<void> {
    return this.sql.exec('ROLLBACK').catch(() => void (this.inDoubt = true));
  }

  private async migrate(): Promise<void> {
    await this.sql.exec(
      'PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON',
    );
    const [row] = await this.sql.all<{ user_version: number }>('PRAGMA user_version', []);
    const format = row?.user_version ?? 0;
    if (format > migrations.length) {
      throw new Error('Your data was saved by a newer Lectern. Update the app to open it.');
    }
    if (format === migrations.length) return;
    const steps = migrations.slice(format).join('\n');
    await this.transaction(() =>
      this.sql.exec(`${steps}\nPRAGMA user_version = ${migrations.length}`),
    );
  }
}
