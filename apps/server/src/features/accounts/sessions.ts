import { randomBytes } from 'node:crypto';
import { DAY, type Credentials, type RouteAnswer } from '@lectern/domain';
import type { Background } from '../../background';
import type { College } from '../../college';
import { batched, locking, prepared, type Tables } from '../../database';
import { sha256 } from '../../digest';
import type { Caller } from '../../http/contract';
import { ApiError } from '../../http/errors';
import { presentStudent, readStudent } from '../records';

/** Counted from the last use, so a long holiday offline signs nobody out. */
const SESSION_LIFE_MS = 180 * DAY;

const selectSessions = prepared((db, ...tokenHashes: string[]) =>
  db.selectFrom('sessions').selectAll().where('tokenHash', 'in', tokenHashes),
);

/** Only the hash is stored, so a copy of the database signs nobody in. */
export function newToken(): { token: string; tokenHash: string } {
  const token = randomBytes(32).toString('base64url');
  return { token, tokenHash: sha256(token) };
}

/** Gives the check of an Authorization header, which asks the database every time. */
export function createAuthenticator(
  { store, now }: College,
  background: Background,
): (authorization?: string) => Promise<Caller> {
  const readSession = batched<string, Tables['sessions'] | undefined>(async (tokenHashes) => {
    const rows = await selectSessions(store.db, ...tokenHashes);
    const sessions = new Map(rows.map((row) => [row.tokenHash, row]));
    return tokenHashes.map((tokenHash) => sessions.get(tokenHash));
  });

  return async (authorization = '') => {
    const tokenHash = sha256(/^Bearer (\S+)$/i.exec(authorization)?.[1] ?? '');
    const session = await readSession(tokenHash);
    if (!session || session.expiresMs <= now()) {
      throw new ApiError('signed_out', 'Your session has ended. Sign in again.');
    }
    const expiresMs = Math.floor(now() + SESSION_LIFE_MS);
    if (expiresMs - session.expiresMs > DAY) {
      // Not awaited: a read must work while the database is busy or its disk is full.
      background.run('Extending a session', () =>
        store.write((tx) =>
          tx
            .updateTable('sessions')
            .set({ expiresMs })
            .where('tokenHash', '=', tokenHash)
            .execute(),
        ),
      );
    }
    return { studentId: session.studentId, tokenHash };
  };
}

export async function signIn(
  { store, passwords, now }: College,
  { email, password }: Credentials,
): Promise<RouteAnswer<'login'>> {
  const refusal = new ApiError('wrong_credentials', 'The e-mail address or password is wrong.');
  const account = await store.db
    .selectFrom('students')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (!(await passwords.matches(password, account?.passwordHash)) || !account) throw refusal;

  return store.write(async (tx) => {
    // A reset that came during the slow check has ended the old password's sign-ins.
    const latest = await locking(
      tx,
      tx.selectFrom('students').select('passwordHash').where('id', '=', account.id),
    ).executeTakeFirst();
    if (latest?.passwordHash !== account.passwordHash) throw refusal;
    const { token, tokenHash } = newToken();
    const expiresMs = Math.floor(now() + SESSION_LIFE_MS);
    await tx
      .insertInto('sessions')
      .values({ tokenHash, studentId: account.id, expiresMs })
      .execute();
    return { token, student: presentStudent(await readStudent(tx, account.id)) };
  });
}

export async function signOut({ store }: College, tokenHash: string): Promise<void> {
  await store.write((tx) => tx.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute());
}

export async function forgetExpired({ store, now }: College): Promise<void> {
  for (const table of ['sessions', 'resetLinks', 'rateLimits'] as const) {
    await store.write((tx) => tx.deleteFrom(table).where('expiresMs', '<=', now()).execute());
  }
}
