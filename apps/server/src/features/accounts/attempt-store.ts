import type { ClientRateLimitInfo, Store } from 'express-rate-limit';
import { sql } from 'kysely';
import type { College } from '../../college';
import { insertOrLock, upsert } from '../../database';
import { sha256 } from '../../digest';

/** Counts attempts in the database, so that all servers share one count. */
export class AttemptStore implements Store {
  readonly prefix: string;
  readonly #college: College;
  readonly #windowMs: number;

  constructor(college: College, prefix: string, windowMs: number) {
    this.#college = college;
    this.prefix = prefix;
    this.#windowMs = windowMs;
  }

  increment(key: string): Promise<ClientRateLimitInfo> {
    const keyHash = sha256(this.prefix + key);
    const nowMs = Math.floor(this.#college.now());
    return this.#college.store.write(async (tx) => {
      await insertOrLock(tx, 'rateLimits', { keyHash, hits: 0, expiresMs: 0 });
      const held = await tx
        .selectFrom('rateLimits')
        .selectAll()
        .where('keyHash', '=', keyHash)
        .executeTakeFirstOrThrow();
      const { hits, expiresMs } =
        held.expiresMs > nowMs
          ? { hits: held.hits + 1, expiresMs: held.expiresMs }
          : { hits: 1, expiresMs: nowMs + this.#windowMs };
      await upsert(tx, 'rateLimits', [{ keyHash, hits, expiresMs }]);
      return { totalHits: hits, resetTime: new Date(expiresMs) };
    });
  }

  async decrement(key: string): Promise<void> {
    await this.#college.store.write((tx) =>
      tx
        .updateTable('rateLimits')
        .set({ hits: sql`hits - 1` })
        .where('keyHash', '=', sha256(this.prefix + key))
        .where('hits', '>', 0)
        .execute(),
    );
  }

  async resetKey(key: string): Promise<void> {
    await this.#college.store.write((tx) =>
      tx
        .deleteFrom('rateLimits')
        .where('keyHash', '=', sha256(this.prefix + key))
        .execute(),
    );
  }
}
