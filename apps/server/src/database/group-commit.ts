import { setImmediate } from 'node:timers/promises';
import type Sqlite from 'better-sqlite3';
import { whenUnlocked } from './sqlite-lock';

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
    await whenUnlocked(() => this.#commands.begin.run());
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
}
