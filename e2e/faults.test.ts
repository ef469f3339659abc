import { expect, test } from 'vitest';
import { BREAK_DATABASE, PLANTED_FAULT } from './support/faults';
import { expectAccessible, testCollege, testPhone } from './support/fixtures';

async function signedIn(textScale = 2) {
  const server = await testCollege();
  await server.addCourse();
  const phone = await testPhone(server, { width: 320, height: 568, textScale });
  await phone.signIn(await server.addStudent({ name: 'Ana Souza' }));
  return phone;
}

test('a second tab says so, and opens once the first has closed', async () => {
  const phone = await signedIn();
  const first = phone.page;
  await phone.attach();
  const second = await phone.open();
  await phone.shown('Lectern is open in another tab');
  await expectAccessible(phone, 'fault-other-tab');
  await first.close();
  await phone.shown('Start your first class');
  expect(await second.getByText('another tab').count()).toBe(0);
});

test('a screen that throws says so, and can be tried again', async () => {
  const phone = await signedIn(1);
  // Profile trims the name to find its initials, and is drawn soon after a launch.
  await phone.context.addInitScript((message) => {
    const { trim } = String.prototype;
    String.prototype.trim = function () {
      if (String(this) === 'Ana Souza') throw new Error(message);
      return trim.call(this);
    };
    Object.assign(globalThis, { mend: () => void (String.prototype.trim = trim) });
  }, PLANTED_FAULT);
  await phone.open();
  await phone.openTab('Profile');
  await phone.shown('Something went wrong');
  await expectAccessible(phone, 'fault-crash');

  await phone.page.evaluate('mend()');
  await phone.button('Try again').click();
  await phone.shown('Ana Souza');
});

test('a launch that cannot open its storage says why, and deletes nothing', async () => {
  const phone = await signedIn();
  await phone.page.addInitScript(BREAK_DATABASE);
  await phone.open();
  await phone.shown("Couldn't open your saved work");
  await expectAccessible(phone, 'fault-database');

  await phone.page.addInitScript(
    'Object.defineProperty(window, "isSecureContext", { value: false })',
  );
  await phone.open();
  await phone.shown('only at an https:// address');
  await expectAccessible(phone, 'fault-address');

  await phone.setOffline(true);
  await phone.relaunch();
  await phone.shown('Start your first class');
});
