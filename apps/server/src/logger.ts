import type { Writable } from 'node:stream';
import winston from 'winston';

export type Logger = winston.Logger;

/** One JSON object a line. Callers never pass a request's address, headers or body. */
export function createLogger(level: string, stream: Writable): Logger {
  return winston.createLogger({
    level,
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    transports: new winston.transports.Stream({ stream }),
  });
}

/** Only the stack: a database error's other fields hold the query's values. */
export function describeError(error: unknown): { error: string } {
  return { error: error instanceof Error ? (error.stack ?? error.message) : String(error) };
}
