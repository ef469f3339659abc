import { crc32, deflateSync } from 'node:zlib';
import { toTime } from '@lectern/domain';
import { sql } from 'kysely';
import { afterAll, expect } from 'vitest';
import { startTestServer, type Answer, type CourseSpec, type TestServerOptions } from './support';

export const onMysql = Boolean(process.env.LECTERN_TEST_MYSQL);

const courseSpec = { everyClass: { questions: 2, essays: 2 } };

/** One server for a whole test file, with a clock that only tests move. */
export async function collegeForFile(options: TestServerOptions = {}) {
  let nowMs = Date.parse('2027-03-01T12:00:00Z');
  const clock = {
    advance: (ms: number) => void (nowMs += ms),
    at: (offsetMs = 0) => toTime(nowMs + offsetMs),
  };
  const server = await startTestServer({ now: () => nowMs, ...options });
  afterAll(() => server.dispose());
  let courses = 0;

  /** A signed-in student, on a course of their own unless one is named. */
  async function enter(spec: CourseSpec = {}) {
    const { key = `course-${++courses}` } = spec;
    const publish = (changes: CourseSpec = {}) =>
      server.addCourse({ ...courseSpec, ...spec, key, ...changes });
    const course = await publish();
    const student = await server.addStudent({ course });
    const lesson = await server.classContent(course.disciplines[0].classes[0].id);
    return { api: await server.signIn(student), student, course, key, lesson, publish };
  }

  /** Every row of the database, to show that nothing changed. */
  async function dump() {
    const tables = [
      'students',
      'sessions',
      'resetLinks',
      'progress',
      'answers',
      'reviewItems',
      'essays',
      'prefs',
      'courses',
      'classes',
    ];
    const rows = tables.map(async (table) => [
      table,
      (await sql`select * from ${sql.id(table)} order by 1, 2`.execute(server.db)).rows,
    ]);
    return Object.fromEntries(await Promise.all(rows));
  }

  return { server, clock, enter, dump };
}

/** The body of an answer that must be a success. */
export async function ok(request: Promise<Answer>) {
  const { status, body } = await request;
  expect({ status, error: body.error }).toEqual({ status: 200, error: undefined });
  return body;
}

/** Such as "404 not_found", or "200". */
export async function outcome(request: Promise<Answer>) {
  const { status, body } = await request;
  return [status, body.error?.code].join(' ').trim();
}

/** A real, black PNG. */
export function png(width: number, height = 1) {
  const uint32 = (value: number) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');
  const chunk = (type: string, data: Buffer) => {
    const body = Buffer.concat([Buffer.from(type), data]);
    return Buffer.concat([uint32(data.length), body, uint32(crc32(body))]);
  };
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    chunk('IHDR', Buffer.concat([uint32(width), uint32(height), Buffer.from([8, 0, 0, 0, 0])])),
    chunk('IDAT', deflateSync(Buffer.alloc((width + 1) * height))),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}

export function photoForm(bytes: Buffer, field = 'photo') {
  const form = new FormData();
  form.append(field, new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}
