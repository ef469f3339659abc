import type { Writable } from 'node:stream';
import winston from 'winston';

export type Logger = winston.Logger;

/**
 * One JSON object a line, or plain text on a terminal. Callers never pass a request's address,
 * headers or body.
 */
export function createLogger(level: string, stream: Writable): Logger {
  const { combine, json, simple, timestamp } = winston.format;
  const terminal = 'isTTY' in stream && stream.isTTY === true;
  return winston.createLogger({
    level,
    defaultMeta: terminal ? {} : { pid: process.pid },
    format: terminal ? simple() : combine(timestamp(), json()),
    transports: new winston.transports.Stream({ stream }),
  });
}

/** Only the stack: a database error's other fields hold the query's values. */
export function describeError(error: unknown): { error: string } {
  return { error: error instanceof Error ? (error.stack ?? error.message) : String(error) };
}
