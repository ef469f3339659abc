import type { Request, RequestHandler } from 'express';
import type { Logger } from '../logger';

/** The route's pattern. The address itself is never logged: it may hold a signature. */
export function routeOf(req: Request): string {
  return (req.route as { path?: string } | undefined)?.path ?? 'other';
}

export function logRequests(log: Logger): RequestHandler {
  return (req, res, next) => {
    const started = performance.now();
    res.once('close', () => {
      const ms = Math.round(performance.now() - started);
      log.http('Request', { method: req.method, route: routeOf(req), status: res.statusCode, ms });
    });
    next();
  };
}
