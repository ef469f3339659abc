import type { TestServer, TestServerOptions } from '@lectern/server/testing';
import { expect, onTestFinished } from 'vitest';
import { accessibilityViolations, clippedText } from './accessibility';
import { startCollege } from './college';
import { openPhone, PATIENCE_MS, type Phone, type PhoneOptions } from './phone';

// Kept out of the index, which the benchmarks import without vitest.

/** `expect`, for a value that takes a while to come right. */
export function eventually<Value>(read: () => Value | Promise<Value>) {
  return expect.poll(read, { timeout: PATIENCE_MS });
}

/** Checks the screen with axe-core and for clipped text, and saves its picture under `name`. */
export async function expectAccessible(phone: Phone, name: string): Promise<void> {
  // A toast or a sheet that is still moving can cover a control for a moment.
  await eventually(() => accessibilityViolations(phone.page)).toEqual([]);
  await phone.screenshot(name);
  expect(await clippedText(phone.page), name).toEqual([]);
}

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
