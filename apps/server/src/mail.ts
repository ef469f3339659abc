import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { SECOND, toTime } from '@lectern/domain';
import type { SendMailOptions } from 'nodemailer';
import type { College } from './college';
import { namesIn, writeDurably } from './durable-files';

const SMTP_WAIT_MS = 20 * SECOND;

const outboxOf = (dataDir: string): string => join(dataDir, 'outbox');

/** Sends by SMTP, or, with none set, writes a message file to the outbox folder. */
export async function sendMail(
  { config, now }: College,
  studentId: string,
  mail: SendMailOptions,
): Promise<void> {
  // Loaded on use: it is slow to load, and the admin command never sends mail.
  const { createTransport } = await import('nodemailer');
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
  const name = `${toTime(now()).replaceAll(':', '')}_${studentId}_${randomUUID().slice(0, 8)}.eml`;
  await writeDurably(outboxOf(config.dataDir), [composed.message as Buffer], () => name);
}

export async function deleteMailTo(dataDir: string, studentId: string): Promise<void> {
  const outbox = outboxOf(dataDir);
  for (const name of await namesIn(outbox)) {
    if (name.includes(studentId)) await rm(join(outbox, name), { force: true });
  }
}
