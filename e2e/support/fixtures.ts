import type { TestServer, TestServerOptions } from '@lectern/server/testing';
import { onTestFinished } from 'vitest';
import { startCollege } from './college';
import { openPhone, type Phone, type PhoneOptions } from './phone';

// Kept out of the index, which the benchmarks import without vitest.

/** A server for the running test alone. */
export async function testCollege(options?: TestServerOptions): Promise<TestServer> {
  const server = await startCollege(options);
  onTestFinished(() => server.dispose());
  return server;
}

/** A phone for the running test alone. The test fails if the page raises an error. */
export async function testPhone(server: { url: string }, options?: PhoneOptions): Promise<Phone> {
  const phone = await openPhone(server, options);
  onTestFinished(async ({ task }) => {
    if (task.result?.state === 'fail') {
      const shown = await phone.page.locator('body').ariaSnapshot({ timeout: 2_000 }).catch(String);
      console.error(`The screen at ${phone.page.url()} when the test failed:\n${shown}`);
    }
    await phone.close();
  });
  return phone;
}
