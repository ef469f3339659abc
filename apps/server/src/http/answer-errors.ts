import { STATUS_CODES } from 'node:http';
import type { ErrorAnswer } from '@lectern/domain';
import type { ErrorRequestHandler } from 'express';
import { DatabaseBusyError } from '../database';
import { describeError, type Logger } from '../logger';
import { ApiError } from './errors';
import { routeOf } from './request-log';
import { sendJson } from './send-json';

/** The error as a refusal, unless it is the server's own fault. */
function refusalOf(error: unknown): ApiError | undefined {
  if (error instanceof ApiError) return error;
  // Express marks a client's mistake, such as a badly encoded address, with a 4xx `status`.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status >= 500) return undefined;
  return new ApiError('invalid_request', `${STATUS_CODES[status]}.`, status);
}

export function answerErrors(log: Logger): ErrorRequestHandler {
  return (error: unknown, req, res, _next) => {
    const refusal = refusalOf(error);
    if (!refusal) {
      log.error('Request failed', {
        method: req.method,
        route: routeOf(req),
        ...describeError(error),
      });
    }
    if (res.headersSent) return void res.destroy();
    const fault = error instanceof DatabaseBusyError ? 'unavailable' : 'server_error';
    const { status, code, message } =
      refusal ?? new ApiError(fault, 'The server had a problem. Try again shortly.');
    res.removeHeader('ETag');
    res.setHeader('Cache-Control', 'no-store');
    sendJson(res.status(status), { error: { code, message } } satisfies ErrorAnswer);
  };
}
