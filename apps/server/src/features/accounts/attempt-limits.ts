import { emailSchema, MINUTE, SECOND } from '@lectern/domain';
import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit, type AugmentedRequest, type Options } from 'express-rate-limit';
import type { College } from '../../college';
import { ApiError } from '../../http/errors';
import { AttemptStore } from './attempt-store';

const WINDOW_MS = 15 * MINUTE;

/** Attempts in a window by one address at one account: the only count that ever refuses. */
const PAIR_LIMIT = { login: 10, forgot: 5 };

/**
 * An address or an account with more attempts than this is under suspicion, which tightens the
 * pair limit. Refusing outright would let a stranger lock out a campus or a student.
 */
const SUSPECT_AFTER = { address: 200, account: 30 };
const SUSPECT_PAIR_LIMIT = 3;

const addressOf = (req: Request): string => ipKeyGenerator(req.ip ?? '');
const accountOf = (req: Request): string =>
  emailSchema.safeParse((req.body as { email?: unknown } | undefined)?.email).data ?? '';
const keys = {
  address: addressOf,
  account: accountOf,
  pair: (req: Request): string => `${addressOf(req)} ${accountOf(req)}`,
};

interface AttemptLimit {
  guards: RequestHandler[];
  /** Takes back the attempt of a request that proved to be the student's own. */
  forgive(req: Request): Promise<void>;
}

export function limitAttempts(college: College, action: keyof typeof PAIR_LIMIT): AttemptLimit {
  const storeOf = (scope: string) => new AttemptStore(college, `${action} ${scope} `, WINDOW_MS);
  const stores = {
    address: storeOf('address'),
    account: storeOf('account'),
    pair: storeOf('pair'),
  };

  const count = (scope: keyof typeof keys, options: Partial<Options>): RequestHandler =>
    rateLimit({
      store: stores[scope],
      keyGenerator: keys[scope],
      // A request without an address is refused as malformed, and changes nothing.
      skip: (req) => !accountOf(req),
      legacyHeaders: false,
      validate: false,
      ...options,
    });

  const watch = (scope: keyof typeof SUSPECT_AFTER): RequestHandler =>
    count(scope, {
      limit: SUSPECT_AFTER[scope],
      handler(_req, res, next) {
        res.locals.suspect = true;
        next();
      },
    });

  const refuse = count('pair', {
    limit: (_req, res) => (res.locals.suspect ? SUSPECT_PAIR_LIMIT : PAIR_LIMIT[action]),
    handler(req, res, next) {
      const waitMs = Number((req as AugmentedRequest).rateLimit?.resetTime) - college.now();
      const minutes = Math.ceil(waitMs / MINUTE);
      res.setHeader('Retry-After', Math.ceil(waitMs / SECOND));
      next(new ApiError('rate_limited', `Too many attempts. Try again in ${minutes} min.`));
    },
  });

  return {
    guards: [watch('address'), watch('account'), refuse],
    async forgive(req) {
      await Promise.all([
        stores.address.decrement(keys.address(req)),
        stores.account.decrement(keys.account(req)),
        stores.pair.resetKey(keys.pair(req)),
      ]);
    },
  };
}
