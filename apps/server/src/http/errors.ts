import { errorStatus, type ErrorAnswer, type ErrorCode } from '@lectern/domain';
import type { ErrorRequestHandler, Response } from 'express';
import { DatabaseBusyError } from '../database';
import { describeError, type Logger } from '../logger';
import { routeOf } from './request-log';
import { sendJson } from './send-json';

/** A refusal whose message the student may read. */
export class ApiError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

function sendError(res: Response, status: number, code: ErrorCode, message: string): void {
  res.removeHeader('ETag');
  res.setHeader('Cache-Control', 'no-store');
  sendJson(res.status(status), { error: { code, message } } satisfies ErrorAnswer);
}

/** Express and its file sender mark a client's mistake with a 4xx `status`. */
function clientStatusOf(error: unknown): number | undefined {
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  return status >= 400 && status < 500 ? status : undefined;
}

const clientMessages: Record<number, string> = {
  412: 'The file is not the one that the request expects.',
  416: 'That range lies outside the file.',
};

export function answerErrors(log: Logger): ErrorRequestHandler {
  return (error: unknown, req, res, _next) => {
    const clientStatus = clientStatusOf(error);
    if (!(error instanceof ApiError) && !clientStatus) {
      log.error('Request failed', {
        method: req.method,
        route: routeOf(req),
        ...describeError(error),
      });
    }
    if (res.headersSent) return void res.destroy();
    if (error instanceof ApiError) {
      return sendError(res, errorStatus[error.code], error.code, error.message);
    }
    if (clientStatus) {
      const message = clientMessages[clientStatus] ?? 'The address of the request is malformed.';
      return sendError(res, clientStatus, 'invalid_request', message);
    }
    const code = error instanceof DatabaseBusyError ? 'unavailable' : 'server_error';
    sendError(res, errorStatus[code], code, 'The server had a problem. Try again shortly.');
  };
}
