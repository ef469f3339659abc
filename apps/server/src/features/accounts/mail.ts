import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { SECOND, toTime } from '@lectern/domain';
import { createTransport, type SendMailOptions } from 'nodemailer';
import type { College } from '../../college';

const SMTP_WAIT_MS = 20 * SECOND;

/** Sends by SMTP, or, with none set, writes a message file to the outbox folder. */
export async function sendMail({ config, now }: College, mail: SendMailOptions): Promise<void> {
  const message = { ...mail, date: new Date(now()) };
  if (config.smtpUrl) {
    const transport = createTransport({
      url: config.smtpUrl,
      connectionTimeout: SMTP_WAIT_MS,
      socketTimeout: SMTP_WAIT_MS,
    });
    await transport.sendMail(message);
    return;
  }
  const composed = await createTransport({ streamTransport: true, buffer: true }).sendMail(message);
  const outbox = join(config.dataDir, 'outbox');
  const name = `${toTime(now()).replaceAll(':', '')}-${randomUUID()}`;
  // The links in it set passwords.
  await mkdir(outbox, { recursive: true, mode: 0o700 });
  await writeFile(join(outbox, `.${name}`), composed.message);
  await rename(join(outbox, `.${name}`), join(outbox, `${name}.eml`));
}
