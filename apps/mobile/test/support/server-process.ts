import { startTestServer } from '../../../server/test/support';

// Runs outside Jest, whose module system cannot load the server. `college.ts` calls into it.

const server = await startTestServer();

const methods = {
  ...server,
  async callAs(student: { email: string; password: string }, ...request: [string, string]) {
    const { status, body } = await (await server.signIn(student))(...request);
    return { status, body };
  },
} as unknown as Record<string, (...args: unknown[]) => Promise<unknown>>;

process.on('message', ({ id, name, args }: { id: number; name: string; args: unknown[] }) => {
  methods[name]?.(...args).then(
    (value) => process.send?.({ id, value }),
    (error: unknown) => process.send?.({ id, error: String(error) }),
  );
});
process.on('disconnect', () => void server.dispose());
process.send?.({ id: 0, value: server.url });
