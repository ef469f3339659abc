import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import type { Answer, TestServer, TestStudent } from '../../../server/test/support';

const METHODS = [
  'addCourse',
  'addCatalogue',
  'addStudent',
  'classContent',
  'unenrol',
  'revokeTokens',
  'admin',
  'outbox',
  'stop',
  'start',
  'callAs',
] as const;

type Methods = TestServer & {
  /** Calls the API as that student, from another device. */
  callAs(student: TestStudent, method: string, path: string, body?: unknown): Promise<Answer>;
};

export type College = Pick<Methods, (typeof METHODS)[number] | 'url' | 'dispose'>;

/** The real server in a child process. Arguments travel as JSON, so give a video as a path. */
export async function startCollege(): Promise<College> {
  const child = fork(join(__dirname, 'server-process.ts'), { execArgv: ['--import', 'tsx'] });
  const exited = once(child, 'exit');
  const waiting = new Map<number, (reply: { value?: unknown; error?: string }) => void>();
  child.on('message', (reply: { id: number }) => waiting.get(reply.id)?.(reply as object));

  const replyTo = (id: number): Promise<unknown> =>
    new Promise((resolve, reject) => {
      waiting.set(id, ({ value, error }) => (error ? reject(new Error(error)) : resolve(value)));
      void exited.then(() => reject(new Error('The test server has exited.')));
    });

  const remote = (name: string) => {
    return (...args: unknown[]) => {
      const id = waiting.size;
      child.send({ id, name, args });
      return replyTo(id);
    };
  };

  return {
    ...Object.fromEntries(METHODS.map((name) => [name, remote(name)])),
    url: await replyTo(0),
    async dispose() {
      child.disconnect();
      await exited;
    },
  } as College;
}
