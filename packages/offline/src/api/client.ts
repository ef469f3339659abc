import {
  errorAnswerSchema,
  routes,
  SECOND,
  SERVER_TIME_HEADER,
  type Route,
  type RouteAnswer,
  type RouteInput,
  type RouteName,
} from '@lectern/domain';
import axios, { type AxiosInstance, type AxiosResponse } from 'axios';
import type { z } from 'zod';
import type { Device } from '../device';
import type { Ports } from '../ports';
import { failures, type Failure, type Outcome, type Success } from './outcome';

/** A request is given up after this long without a byte, however long it has run. */
export const REQUEST_IDLE_MS = 15 * SECOND;

export interface Bearer {
  /** Null when there is no token. Throws when it cannot be read just now. */
  token(): Promise<string | null>;
  onRejected(): void;
}

type Tagged<Value> = Success<Value> & { etag: string | null };
export type Revalidated<Value> = Tagged<Value> | { kind: 'unchanged' } | Failure;

/** An HTTP answer from any transport. */
export interface RawAnswer {
  status: number;
  /** The value of `SERVER_TIME_HEADER`. */
  serverTime: string | undefined;
  text: string;
}

interface Parts {
  params?: Record<string, string>;
  query?: Record<string, string | undefined>;
  body?: unknown;
}

function parseJson<Value>(schema: z.ZodType<Value>, text: string): Value | undefined {
  try {
    return schema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}

function headerOf(response: AxiosResponse, name: string): string | undefined {
  const value: unknown = response.headers[name];
  return typeof value === 'string' ? value : undefined;
}

/** The API's client. It adds the token and sorts failures, and never retries or throws. */
export class Api {
  private readonly http: AxiosInstance;
  private readonly inFlight = new Set<AbortController>();
  private closed = false;

  constructor(
    private readonly ports: Ports,
    private readonly device: Device,
    private readonly bearer?: Bearer,
  ) {
    this.http = axios.create({
      ...(ports.transport && { adapter: ports.transport }),
      responseType: 'text',
      validateStatus: null,
    });
  }

  async call<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
  ): Promise<Outcome<RouteAnswer<Name>>> {
    const outcome = await this.callIfChanged(name, input, null);
    return outcome.kind === 'unchanged' ? failures.unreadable : outcome;
  }

  /** Like `call`, but answers `unchanged` with no body while the ETag still holds. */
  async callIfChanged<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
    etag: string | null,
  ): Promise<Revalidated<RouteAnswer<Name>>> {
    const outcome = await this.fetchText(name, input, etag);
    if (outcome.kind !== 'ok') return outcome;
    const parsed = this.parse(name, outcome.value);
    return parsed.kind === 'ok' ? { ...parsed, etag: outcome.etag } : parsed;
  }

  /** The answer's text, unparsed, for a caller that must spread the work of a large one. */
  async fetchText<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
    etag: string | null,
  ): Promise<Revalidated<string>> {
    const route: Route = routes[name];
    const { params, query, body } = input as Parts;
    const authorised = await this.authorise();
    if (authorised.kind !== 'ok') return authorised;
    if (this.closed) return failures.offline;

    const abort = new AbortController();
    let stopTimer = (): void => undefined;
    const restartTimer = (): void => {
      stopTimer();
      // axios may report progress once more after the answer.
      if (!this.inFlight.has(abort)) return;
      stopTimer = this.ports.clock.after(REQUEST_IDLE_MS, () => abort.abort());
    };
    this.inFlight.add(abort);
    restartTimer();
    const askedAt = this.ports.clock.now();
    const response = await this.http
      .request<string>({
        method: route.method,
        url: this.urlOf(name, params),
        params: query,
        data: body,
        headers: { ...authorised.value, ...(etag && { 'If-None-Match': etag }) },
        signal: abort.signal,
        onDownloadProgress: restartTimer,
      })
      .catch(() => null);
    this.inFlight.delete(abort);
    stopTimer();

    if (this.closed) return failures.offline;
    if (!response) {
      this.device.setReachable(false);
      const timedOut = abort.signal.aborted && this.device.network !== 'none';
      return timedOut ? failures.timeout : failures.offline;
    }
    const { status, data: text } = response;
    const serverTime = headerOf(response, SERVER_TIME_HEADER);
    const serverMs = Date.parse(serverTime ?? '');
    if (!Number.isNaN(serverMs)) this.device.noteServerTime(serverMs, askedAt);
    const failure = this.failureIn({ status, text, serverTime });
    if (failure) return failure;
    if (status === 304) return { kind: 'unchanged' };
    return { kind: 'ok', value: text, etag: headerOf(response, 'etag') ?? null };
  }

  urlOf(name: RouteName, params: Record<string, string> = {}): string {
    const path = routes[name].path.replace(/:(\w+)/g, (_, key: string) =>
      encodeURIComponent(params[key] ?? ''),
    );
    return `${this.ports.serverUrl}/api${path}`;
  }

  /** Makes an address from the API absolute: a server with no public address gives paths. */
  resolve(url: string): string {
    return url.startsWith('/') ? this.ports.serverUrl + url : url;
  }

  /** The headers that a request needs, also for one that the platform sends itself. */
  async authorise(): Promise<Outcome<Record<string, string>>> {
    if (!this.bearer) return { kind: 'ok', value: {} };
    // A locked keychain is no sign-out: wait, as if offline.
    const token = await this.bearer.token().catch(() => undefined);
    if (token === undefined) return failures.offline;
    if (token === null) return this.signedOut();
    return { kind: 'ok', value: { Authorization: `Bearer ${token}` } };
  }

  /** Sorts the answer to a request that the platform sent itself, such as an upload. */
  interpret<Name extends RouteName>(name: Name, answer: RawAnswer): Outcome<RouteAnswer<Name>> {
    return this.failureIn(answer) ?? this.parse(name, answer.text);
  }

  /** Ends every request under way. Later ones fail as offline. */
  close(): void {
    this.closed = true;
    for (const abort of this.inFlight) abort.abort();
  }

  private failureIn({ status, serverTime, text }: RawAnswer): Failure | null {
    if (!serverTime) return status >= 500 ? failures.down : failures.foreign;
    this.device.setReachable(true);
    if (status < 400) return null;

    const error = parseJson(errorAnswerSchema, text)?.error;
    if (!error) return failures.unreadable;
    if (error.code === 'signed_out') return this.signedOut();
    const passing = status >= 500 || status === 408 || status === 429;
    return passing ? { kind: 'transient', message: error.message } : { kind: 'refused', ...error };
  }

  private parse<Name extends RouteName>(name: Name, text: string): Outcome<RouteAnswer<Name>> {
    const { answer }: Route = routes[name];
    const value = answer && parseJson(answer, text);
    if (value === undefined) return failures.unreadable;
    return { kind: 'ok', value: value as RouteAnswer<Name> };
  }

  private signedOut(): Failure {
    if (!this.closed) this.bearer?.onRejected();
    return failures.signedOut;
  }
}
