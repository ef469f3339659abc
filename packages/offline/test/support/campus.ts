import type { ClassOutline } from '@lectern/domain';
import { startTestServer, type CourseSpec } from '@lectern/server/testing';
import { onTestFinished } from 'vitest';
import { TestClock } from './test-clock';
import { TestPhone } from './test-phone';

/** A real server with a course and a student, and phones for them. It ends with the test. */
export async function openCampus(spec: CourseSpec = {}) {
  const clock = new TestClock();
  const server = await startTestServer({ now: clock.now });
  const course = await server.addCourse(spec);
  const student = await server.addStudent();
  const phones: TestPhone[] = [];
  onTestFinished(async () => {
    for (const phone of phones) phone.dispose();
    await server.dispose();
  });

  return {
    clock,
    server,
    course,
    student,
    classes: course.disciplines.flatMap(({ classes }) => classes),
    /** A phone on which the student has signed in and synced. */
    async addPhone(signedIn = student) {
      const phone = new TestPhone(server.url, clock);
      phones.push(phone);
      await phone.signIn(signedIn);
      return phone;
    },
    /** All of a student's records, as the server holds them. */
    async onServer(owner = student) {
      const api = await server.signIn(owner);
      return (await api('GET', '/sync')).body;
    },
  };
}

/** Saves that the student played a class from one second to another and stopped there. */
export function watch(phone: TestPhone, target: ClassOutline, from: number, to: number) {
  return phone.engine.progress.save(target, to, [[from, to]]);
}
