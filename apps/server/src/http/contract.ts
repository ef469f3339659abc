import {
  routes,
  type Route,
  type RouteAnswer,
  type RouteInput,
  type RouteName,
} from '@lectern/domain';
import compression from 'compression';
import type { IRouter, Request, RequestHandler, Response } from 'express';
import type { z } from 'zod';
import { readJson, readPhoto } from './bodies';
import { ApiError } from './errors';
import { ReadyJson, sendJson } from './send-json';

/** Who holds the request's token. */
export interface Caller {
  studentId: string;
  tokenHash: string;
}

type Call<Name extends RouteName> = RouteInput<Name> & {
  req: Request;
  res: Response;
} & ((typeof routes)[Name] extends { open: true } ? unknown : Caller);

/** A route with no `answer` in the contract writes to `res` itself. */
type Reply<Name extends RouteName> = [RouteAnswer<Name>] extends [never]
  ? void
  : RouteAnswer<Name> | ReadyJson<RouteAnswer<Name>>;

export type Handlers<Names extends RouteName = RouteName> = {
  [Name in Names]: (call: Call<Name>) => Promise<Reply<Name>>;
};

export interface Contract {
  handlers: Handlers;
  /** Throws unless the header holds a live token. */
  authenticate(authorization: string | undefined): Promise<Caller>;
  /** Run once the body is read, before the handler. */
  guards: Partial<Record<RouteName, RequestHandler[]>>;
}

/** Answers that can be large and are not kept ready. */
const COMPRESSED = new Set<RouteName>(['classContent', 'changes', 'reviewQuestions']);

function parse(schema: z.ZodType | undefined, value: unknown, part: string): unknown {
  const parsed = schema?.safeParse(value);
  if (!parsed || parsed.success) return parsed?.data;
  const { path, message } = parsed.error.issues[0]!;
  throw new ApiError('invalid_request', `${path.join('.') || part}: ${message}`);
}

/** Serves every route of the contract: token first, then the body, then validation. */
export function registerContract(app: IRouter, { handlers, authenticate, guards }: Contract): void {
  const requireToken: RequestHandler = async (req, res, next) => {
    res.locals.caller = await authenticate(req.headers.authorization);
    next();
  };

  for (const [name, route] of Object.entries(routes) as [RouteName, Route][]) {
    const handle = handlers[name] as (call: object) => Promise<unknown>;
    const answer: RequestHandler = async (req, res) => {
      const reply = await handle({
        ...(res.locals.caller as Caller | undefined),
        params: parse(route.params, req.params, 'address'),
        query: route.query && parse(route.query, req.query, 'query'),
        body: parse(route.body, req.body, 'body'),
        req,
        res,
      });
      if (reply instanceof ReadyJson) reply.send(req, res);
      else if (route.answer) sendJson(res, reply);
    };
    const steps = [
      !route.open && requireToken,
      route.body && readJson,
      route.upload && readPhoto(route.upload),
      COMPRESSED.has(name) && compression(),
      ...(guards[name] ?? []),
    ].filter((step) => typeof step === 'function');
    const method = route.method.toLowerCase() as Lowercase<Route['method']>;
    app[method](`/api${route.path}`, ...steps, answer);
  }
}
