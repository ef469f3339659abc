import { SERVER_TIME_HEADER, toTime } from '@lectern/domain';
import axios, {
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { NetworkKind, NetworkMonitor } from '../../src';
import type { Life } from './life';
import type { TestClock } from './test-clock';

/** What can happen to a request on its way. */
export type Fault =
  | 'none'
  /** Never reaches the server. */
  | 'dropped'
  /** The server acts on it, but the answer is lost. */
  | 'reply-lost'
  /** Accepted and never answered. */
  | 'hangs'
  /** The API itself answers 500. */
  | 'server-error'
  | 'gateway-error'
  /** A captive portal answers 200 with its own page. */
  | 'portal-page'
  /** A proxy answers 401 with its own page. */
  | 'proxy-login';

export interface SentRequest {
  method: string;
  /** Without the origin and `/api`. */
  path: string;
}

const FOREIGN_STATUS = { 'gateway-error': 502, 'portal-page': 200, 'proxy-login': 401 };
const realTransport = axios.getAdapter('http');

/** A phone's connection to the real server. */
export class TestLink {
  network: NetworkKind = 'wifi';
  /** Decides the fate of each API request. It may wait, which holds the request back. */
  fault: (request: SentRequest) => Fault | Promise<Fault> = () => 'none';
  /** Every API request tried so far, whatever became of it. */
  readonly requests: SentRequest[] = [];
  /** Requests that the server is working on right now. */
  readonly onTheWire = new Set<Promise<unknown>>();
  private readonly listeners = new Set<(network: NetworkKind) => void>();

  constructor(private readonly clock: TestClock) {}

  setNetwork(network: NetworkKind): void {
    this.network = network;
    for (const listener of this.listeners) listener(network);
  }

  monitor(life: Life): NetworkMonitor {
    return {
      read: () => life.guard(() => this.network),
      subscribe: (listener) => {
        const stop = (): void => void this.listeners.delete(listener);
        this.listeners.add(listener);
        life.signal.addEventListener('abort', stop);
        return stop;
      },
    };
  }

  transport(life: Life): AxiosAdapter {
    return (config) => life.guard(() => this.carry(config));
  }

  /** Records a request and decides its fate. */
  async faultOf(method: string, url: string): Promise<Fault> {
    const request = {
      method: method.toUpperCase(),
      path: new URL(url).pathname.replace(/^\/api/, ''),
    };
    this.requests.push(request);
    return this.network === 'none' ? 'dropped' : this.fault(request);
  }

  private async carry(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const fault = await this.faultOf(config.method ?? 'GET', config.url ?? '');
    if (fault === 'dropped') throw new Error('Network Error');
    if (fault === 'hangs') {
      return new Promise((_, reject) => {
        if (config.signal?.aborted) reject(new Error('Aborted'));
        config.signal?.addEventListener?.('abort', () => reject(new Error('Aborted')));
      });
    }
    if (fault === 'server-error') {
      const data = JSON.stringify({ error: { code: 'server_error', message: 'Something broke.' } });
      const headers = { [SERVER_TIME_HEADER]: toTime(this.clock.now()) };
      return { status: 500, statusText: '', headers, data, config };
    }
    if (fault !== 'none' && fault !== 'reply-lost') {
      const data = '<html><body>Welcome aboard</body></html>';
      return { status: FOREIGN_STATUS[fault], statusText: '', headers: {}, data, config };
    }
    const answer = realTransport({
      ...config,
      proxy: false,
      maxRedirects: 0,
      onDownloadProgress: undefined,
    });
    this.onTheWire.add(answer);
    const response = await answer.finally(() => this.onTheWire.delete(answer));
    if (fault === 'reply-lost') throw new Error('Network Error');
    return response;
  }
}
