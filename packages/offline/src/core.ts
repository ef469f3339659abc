import { stableId, type Student } from '@lectern/domain';
import { Account } from './account/account';
import { Api, type Bearer } from './api/client';
import { ContentStore } from './course/content-store';
import { CourseStore } from './course/course-store';
import { ProgressStore } from './course/progress-store';
import type { Device } from './device';
import type { Ports } from './ports';
import { DatabaseClosedError, type Database } from './storage/database';
import { Sync } from './sync/sync';
import { WriteQueue } from './sync/write-queue';

export interface SignOutChoice {
  keepDownloads: boolean;
}

/** A part of the engine that is built on the core. The engine calls these in this order. */
export interface Feature {
  /** Reads what the first screen needs. Launch waits for it, so it never uses the network. */
  load?(): Promise<void>;
  /** Begins its own work, once everything is loaded. */
  start?(): void;
  /** Runs after each complete sync. The background task waits for it. */
  afterSync?(): Promise<void>;
  /** Saves what is still in memory and ends its work. The database is still open. */
  stop?(): Promise<void>;
  /** Runs after `stop` when the student has signed out, or the server has ended the sign-in. */
  signOut?(choice: SignOutChoice): Promise<void>;
}

export interface CoreOptions {
  ports: Ports;
  device: Device;
  student: Student;
  bearer: Bearer;
}

/** Names one student's database and folders on one server. It is safe as a file name. */
export function storageKeyOf({ ports, student }: Pick<CoreOptions, 'ports' | 'student'>): string {
  return stableId('storage', ports.serverUrl, student.id);
}

/** What every feature builds on: storage, the API, the queue, the course and progress in it. */
export class Core {
  readonly ports: Ports;
  readonly device: Device;
  readonly storageKey: string;
  readonly api: Api;
  readonly account: Account;
  readonly queue: WriteQueue;
  readonly course: CourseStore;
  readonly content: ContentStore;
  readonly progress: ProgressStore;
  readonly sync: Sync;

  constructor(
    options: CoreOptions,
    readonly database: Database,
  ) {
    this.ports = options.ports;
    this.device = options.device;
    this.storageKey = storageKeyOf(options);
    this.api = new Api(this.ports, this.device, options.bearer);
    this.account = new Account(options.student, database, this.api);
    this.queue = new WriteQueue(database, this.ports, this.device);
    this.course = new CourseStore(database, this.api, this.account);
    this.content = new ContentStore(database, this.api, this.course);
    this.progress = new ProgressStore(this);
    this.sync = new Sync(this);
  }

  /** For work that nobody waits for: `work.catch(core.report)`. Work cut by a sign-out is no fault. */
  readonly report = (error: unknown): void => {
    if (!(error instanceof DatabaseClosedError)) this.ports.reportError(error);
  };
}
