import type { AxiosAdapter } from 'axios';
import type { DownloadPorts } from './downloads/ports';
import type { EssayPorts } from './essays/ports';
import type { ReminderPorts } from './reminders/ports';

export type SqlValue = string | number | null;

/** One SQLite connection. The engine never overlaps calls to it. */
export interface SqlConnection {
  /** Runs one or more statements without parameters. */
  exec(sql: string): Promise<void>;
  run(sql: string, params: SqlValue[]): Promise<void>;
  all<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** The one secret that the app holds. `read` may throw while the phone is locked. */
export interface SecretStore {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

/** Small values that belong to the device, read without waiting. */
export interface SettingsStore {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
}

/** `wifi` includes Ethernet; `unknown` is a connection of unknown cost, such as a VPN. */
export type NetworkKind = 'wifi' | 'cellular' | 'unknown' | 'none';

export interface NetworkMonitor {
  read(): Promise<NetworkKind>;
  /** Returns the function that ends the subscription. */
  subscribe(listener: (network: NetworkKind) => void): () => void;
}

export interface Clock {
  /** The device's own time in milliseconds, which may be wrong. */
  now(): number;
  /** Runs the task once after the delay. Returns the function that cancels it. */
  after(ms: number, task: () => void): () => void;
}

/** All that the engine needs from a platform. */
export interface Ports extends DownloadPorts, EssayPorts, ReminderPorts {
  /** The server's origin, without `/api`. */
  serverUrl: string;
  openDatabase(fileName: string): Promise<SqlConnection>;
  secrets: SecretStore;
  settings: SettingsStore;
  network: NetworkMonitor;
  clock: Clock;
  /** A random UUID. */
  randomId(): string;
  /** Told of a fault in work that nobody is waiting for. */
  reportError(error: unknown): void;
  /** Replaces axios's own transport. */
  transport?: AxiosAdapter;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, task) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
};
