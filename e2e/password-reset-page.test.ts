import { startTestServer } from '@lectern/server/testing';
import { onTestFinished, test } from 'vitest';
import { expectAccessible, testPhone } from './support/fixtures';

test('a student with no password sets one through the mailed link', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.dispose());
  await server.addCourse();
  const { email } = await server.addStudent({ password: null });
  await server.api('POST', '/auth/forgot', { email });
  const [{ link }] = await server.outbox();
  const phone = await testPhone(server, { width: 320, height: 568 });
  const { page } = phone;
  await page.goto(link);

  async function save(password: string, outcome: string) {
    await page.getByLabel('New password').fill(password);
    await page.getByRole('button', { name: 'Save password' }).click();
    await page.getByText(outcome).waitFor();
  }

  await save('short', 'Use at least 8 characters.');
  await expectAccessible(phone, 'reset-page');

  await server.stop();
  await save('my first password', 'could not be reached');
  await server.start();
  await save('my first password', 'Your password is set');
  await server.signIn({ email, password: 'my first password' });

  await page.goto('about:blank');
  await page.goto(link);
  await save('another password', 'already used');
});
