import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Writable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { compareText, type CourseOutline, type Student } from '@lectern/domain';
import { runAdmin } from '../../src/admin/program';
import { openCollege } from '../../src/college';
import { readConfig } from '../../src/config';
import { readClassContent, readOutline, storeCourses } from '../../src/features/content';
import { enrolStudents, requireStudentId } from '../../src/features/enrolment';
import { presentStudent, readStudent } from '../../src/features/records';
import { createLogger } from '../../src/logger';
import { createPasswords } from '../../src/passwords';
import { startServer, type RunningServer } from '../../src/server';
import { createClient } from './client';
import { prepareCourse, prepareListing, type CatalogueSpec, type CourseSpec } from './courses';
import { createDatabase } from './mysql';

export interface TestServerOptions {
  now?: () => number;
  webDir?: string;
  rateLimits?: boolean;
  /** Hash passwords at their real cost. */
  slowPasswords?: boolean;
  /** Settings as the environment gives them, such as `PUBLIC_URL`. */
  env?: Record<string, string>;
  /** A MySQL server to make a database on. The `mysql` test project sets one for all. */
  mysql?: string;
}

export type TestStudent = Student & { password: string };

interface StudentSpec {
  /** An outline or a key; the course added last when left out. */
  course?: Pick<CourseOutline, 'id'> | string;
  email?: string;
  name?: string;
  /** Null for a student who has none yet. */
  password?: string | null;
}

/** The real app, in this process, on a free loopback port and with data of its own. */
export async function startTestServer(options: TestServerOptions = {}) {
  const { now, webDir, rateLimits = false, mysql = process.env.LECTERN_TEST_MYSQL } = options;
  const tempDir = await mkdtemp(join(tmpdir(), 'lectern-'));
  const database =
    mysql && options.env?.DATABASE_URL === undefined ? await createDatabase(mysql) : undefined;
  const env = {
    PORT: '0',
    DATA_DIR: tempDir,
    WEB_DIR: webDir,
    DATABASE_URL: database?.url ?? '',
    ...options.env,
  };
  const config = readConfig(env);
  const passwords = createPasswords(
    options.slowPasswords ? undefined : { memoryCost: 8, timeCost: 1 },
  );
  const college = await openCollege(config, { now, passwords });
  const { db } = college.store;

  const logs: string[] = [];
  const sink = new Writable({
    write(line: Buffer, _encoding, done) {
      logs.push(line.toString());
      done();
    },
  });
  const log = createLogger(config.logLevel, sink);

  const limiter = rateLimits ? undefined : () => ({ guards: [], forgive: async () => {} });
  let running: RunningServer | undefined = await startServer(college, { log, limiter });
  const { url } = running;
  config.port = Number(new URL(url).port);
  let lastCourseKey = '';
  let students = 0;

  async function keyOf(course: StudentSpec['course'] = lastCourseKey): Promise<string> {
    if (typeof course === 'string') return course;
    const row = await db
      .selectFrom('courses')
      .select('key')
      .where('id', '=', course.id)
      .executeTakeFirstOrThrow();
    return row.key;
  }

  /** Runs the real admin command. Gives what it printed, or rejects with its error. */
  async function admin(...args: string[]): Promise<string> {
    const lines: string[] = [];
    await runAdmin(args, { open: async () => college, print: (line) => lines.push(line) });
    return lines.join('\n');
  }

  /** Cuts open connections, as a crash would. The data, and the helpers here, stay. */
  async function stop(): Promise<void> {
    const stopping = running;
    running = undefined;
    await stopping?.stop(0);
    // Clients in this process need a few turns to drop their kept-alive connections.
    for (let turn = 0; turn < 3; turn++) await setImmediate();
  }

  return {
    url,
    dataDir: config.dataDir,
    /** The settings that let another process work on the same data. */
    env: { DATA_DIR: config.dataDir, DATABASE_URL: config.databaseUrl ?? '' },
    college,
    /** For reading; `college.store.write` changes things. */
    db,
    /** The lines logged so far. */
    logs,
    /** The API with no token. */
    api: createClient(url),
    admin,
    stop,

    /** Waits for the work that follows an answer, such as sending mail. */
    idle: async () => running?.idle(),

    /** Serves again on the same port. */
    async start(): Promise<void> {
      running ??= await startServer(college, { log, limiter });
    },

    async dispose(): Promise<void> {
      await stop();
      await college.store.close();
      await database?.drop();
      await rm(tempDir, { recursive: true, force: true });
    },

    /** Publishes a course; the same key (`course` by default) publishes it again. */
    async addCourse(spec: CourseSpec = {}): Promise<CourseOutline> {
      const [change] = await storeCourses(college, [await prepareCourse(config.dataDir, spec)]);
      lastCourseKey = change!.key;
      return (await readOutline(db, change!.id))!;
    },

    async addCatalogue(rows: CatalogueSpec[]): Promise<void> {
      await storeCourses(college, rows.map(prepareListing));
    },

    /** A class with the ids of its questions and exercises. */
    classContent: (classId: string) => readClassContent(db, classId),

    async addStudent(spec: StudentSpec = {}): Promise<TestStudent> {
      const { email = `student${++students}@college.test`, name = 'Ana Souza' } = spec;
      const password = spec.password === null ? '' : (spec.password ?? 'correct horse');
      const courseKey = await keyOf(spec.course);
      const outcome = await enrolStudents(college, [{ email, name, courseKey, password }]);
      if (outcome.kind !== 'enrolled') throw new Error(`No course has the key "${courseKey}".`);
      return {
        ...presentStudent(await readStudent(db, await requireStudentId(db, email))),
        password,
      };
    },

    unenrol: (email: string) => admin('unenrol', email),

    /** Signs in over HTTP, and gives the API as that student. */
    async signIn({ email, password }: { email: string; password: string }) {
      const { status, body } = await createClient(url)('POST', '/auth/login', { email, password });
      if (status !== 200) throw new Error(`Could not sign in as ${email}: ${status}`);
      const token: string = body.token;
      return Object.assign(createClient(url, token), { token });
    },

    /** Ends a student's sign-ins, so that their next request gets a 401. */
    async revokeTokens(email: string): Promise<void> {
      const id = await requireStudentId(db, email);
      await college.store.write((tx) =>
        tx.deleteFrom('sessions').where('studentId', '=', id).execute(),
      );
    },

    /** Waits for mail under way, then gives the outbox's messages, oldest first. */
    async outbox(): Promise<{ text: string; link: string }[]> {
      await running?.idle();
      const folder = join(config.dataDir, 'outbox');
      const names = await readdir(folder).catch(() => []);
      return Promise.all(
        names
          .sort(compareText)
          .map(async (name) => readMail(await readFile(join(folder, name), 'utf8'))),
      );
    },
  };
}

export function readMail(raw: string): { text: string; link: string } {
  // Quoted-printable breaks long lines with "=".
  const text = raw.replace(/=\r?\n/g, '');
  return { text, link: /https?:\/\/\S+/.exec(text)?.[0] ?? '' };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
