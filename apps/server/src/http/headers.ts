import { SERVER_TIME_HEADER, toTime } from '@lectern/domain';
import cors from 'cors';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Config } from '../config';

function isHttps({ publicUrl }: Config): boolean {
  return publicUrl?.startsWith('https:') ?? false;
}

/** The API's answers are never pages, so they need fewer and stricter headers. */
export function apiHeaders(config: Config, now: () => number): RequestHandler {
  const https = isHttps(config);
  return (_req, res, next) => {
    res.setHeader(SERVER_TIME_HEADER, toTime(now()));
    res.setHeader('Cache-Control', 'no-store');
    res.setHeader('X-Content-Type-Options', 'nosniff');
    res.setHeader('Content-Security-Policy', "default-src 'none'; frame-ancestors 'none'");
    if (https) res.setHeader('Strict-Transport-Security', 'max-age=31536000');
    next();
  };
}

export function allowOrigins(origins: string[]): RequestHandler {
  return cors({
    origin: origins,
    exposedHeaders: [SERVER_TIME_HEADER, 'ETag', 'Accept-Ranges', 'Content-Range', 'Retry-After'],
    maxAge: 7200,
  });
}

/** The summary's srcdoc frame inherits this policy, and adds a stricter one of its own. */
export function pageHeaders(config: Config): RequestHandler {
  // Video links carry PUBLIC_URL even when the page was opened under another name.
  const own = ["'self'", ...(config.publicUrl ? [config.publicUrl] : [])];
  return helmet({
    strictTransportSecurity: isHttps(config) && { includeSubDomains: false },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", 'blob:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        imgSrc: ["'self'", 'data:', 'blob:', 'https:'],
        mediaSrc: [...own, 'blob:'],
        connectSrc: [...own, 'data:', 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
      },
    },
  });
}
