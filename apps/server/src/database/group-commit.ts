import { setImmediate, setTimeout } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { DatabaseBusyError } from './store';

const LOCK_RETRY_MS = 5;
const LOCK_TRIES = 6_000;

interface Job {
  /** Does the work, and gives what tells its caller once the commit is through. */
  perform(): Promise<() => void>;
  reject(error: unknown): void;
}

type Command = 'begin' | 'commit' | 'rollback' | 'mark' | 'keep' | 'undo';

/**
 * Lets writes that arrive together share one transaction, and so one flush to disk.
 * Each has its own savepoint: a write that fails takes none of its neighbours with it.
 */
export class GroupCommit {
  readonly #connection: Sqlite.Database;
  readonly #commands: Record<Command, Sqlite.Statement>;
  #waiting: Job[] = [];
  #draining: Promise<void> | undefined;

  constructor(connection: Sqlite.Database) {
    this.#connection = connection;
    this.#commands = {
      begin: connection.prepare('begin immediate'),
      commit: connection.prepare('commit'),
      rollback: connection.prepare('rollback'),
      mark: connection.prepare('savepoint job'),
      keep: connection.prepare('release job'),
      undo: connection.prepare('rollback to job'),
    };
  }

  run<Result>(work: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const perform = async (): Promise<() => void> => {
        const result = await work();
        return () => resolve(result);
      };
      this.#waiting.push({ perform, reject });
      this.#draining ??= this.#drain();
    });
  }

  async idle(): Promise<void> {
    await this.#draining;
  }

  async #drain(): Promise<void> {
    while (this.#waiting.length > 0) {
      // One turn of the event loop gathers the requests that have already arrived.
      await setImmediate();
      const group = this.#waiting;
      this.#waiting = [];
      try {
        await this.#commit(group);
      } catch (error) {
        if (this.#connection.inTransaction) this.#commands.rollback.run();
        for (const job of group) job.reject(error);
      }
    }
    this.#draining = undefined;
  }

  async #commit(group: Job[]): Promise<void> {
    await this.#begin();
    const answers: (() => void)[] = [];
    for (const job of group) {
      this.#commands.mark.run();
      try {
        answers.push(await job.perform());
      } catch (error) {
        // A full disk ends the whole transaction.
        if (!this.#connection.inTransaction) throw error;
        this.#commands.undo.run();
        // A refusal may rest on a neighbour's write, so it too waits for the commit.
        answers.push(() => job.reject(error));
      }
      this.#commands.keep.run();
    }
    this.#commands.commit.run();
    for (const answer of answers) answer();
  }

  async #begin(): Promise<void> {
    for (let tries = 0; tries < LOCK_TRIES; tries++) {
      try {
        this.#commands.begin.run();
        return;
      } catch (error) {
        const busy = error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
        if (!busy) throw error;
        await setTimeout(LOCK_RETRY_MS);
      }
    }
    throw new DatabaseBusyError('Another process has been writing to the database for too long.');
  }
}
