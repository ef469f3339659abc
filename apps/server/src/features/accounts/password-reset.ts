import { HOUR } from '@lectern/domain';
import type { College } from '../../college';
import { locking, type Db } from '../../database';
import { sha256 } from '../../digest';
import { ApiError } from '../../http/errors';
import { sendMail } from '../../mail';
import { writeForStudent } from '../records';
import { RESET_PAGE_PATH } from './reset-page';
import { newToken } from './sessions';

const LINK_LIFE_MS = HOUR;

/** A stranger cannot flood a mailbox, and the links already in it keep working. */
const LIVE_LINKS = 5;

function mailText(name: string, link: string): string {
  return [
    `Hello ${name},`,
    'Open this link to choose your Lectern password. It works once, within an hour.',
    link,
    'If you did not ask for it, ignore this message: your password stays as it is.',
  ].join('\n\n');
}

/** Does nothing for an unknown address. */
export async function sendResetLink(
  college: College,
  email: string,
  publicUrl: string,
): Promise<void> {
  const { store, config, now } = college;
  const { token, tokenHash } = newToken();
  const student = await store.write(async (tx) => {
    const found = await locking(
      tx,
      tx.selectFrom('students').select(['id', 'name']).where('email', '=', email),
    ).executeTakeFirst();
    if (!found) return undefined;
    const live = await tx
      .selectFrom('resetLinks')
      .select('tokenHash')
      .where('studentId', '=', found.id)
      .where('expiresMs', '>', now())
      .execute();
    if (live.length >= LIVE_LINKS) return undefined;
    const expiresMs = Math.floor(now() + LINK_LIFE_MS);
    await tx
      .insertInto('resetLinks')
      .values({ tokenHash, studentId: found.id, expiresMs })
      .execute();
    return found;
  });
  if (!student) return;

  try {
    await sendMail(college, student.id, {
      from: config.mailFrom ?? {
        name: 'Lectern',
        address: `no-reply@${new URL(publicUrl).hostname}`,
      },
      to: { name: student.name, address: email },
      subject: 'Choose your Lectern password',
      // A browser never sends the fragment, so the token reaches no access log.
      text: mailText(student.name, `${publicUrl}${RESET_PAGE_PATH}#${token}`),
    });
  } catch (error) {
    // A link that never left must not use up the student's allowance.
    await store.write((tx) =>
      tx.deleteFrom('resetLinks').where('tokenHash', '=', tokenHash).execute(),
    );
    throw error;
  }
}

/** Sets the password, and ends the student's sign-ins and other links. */
export async function resetPassword(
  college: College,
  token: string,
  password: string,
): Promise<void> {
  async function ownerOfLink(db: Db): Promise<string> {
    const link = await db
      .selectFrom('resetLinks')
      .select('studentId')
      .where('tokenHash', '=', sha256(token))
      .where('expiresMs', '>', college.now())
      .executeTakeFirst();
    if (link) return link.studentId;
    throw new ApiError(
      'link_invalid',
      'This link has expired or was already used. Ask for a new one in the app.',
    );
  }

  const studentId = await ownerOfLink(college.store.db);
  const passwordHash = await college.passwords.hash(password);
  await writeForStudent(college, studentId, async ({ tx }) => {
    // Again under the lock: of two uses at once, only one may pass.
    await ownerOfLink(tx);
    await tx
      .updateTable('students')
      .set({ passwordHash, passwordChosen: 1 })
      .where('id', '=', studentId)
      .execute();
    await tx.deleteFrom('resetLinks').where('studentId', '=', studentId).execute();
    await tx.deleteFrom('sessions').where('studentId', '=', studentId).execute();
  });
}
