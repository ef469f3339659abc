import { expect, test } from 'vitest';
import { eventually, testCollege, testPhone } from './support/fixtures';

async function signedIn() {
  const server = await testCollege();
  await server.addCourse({ disciplines: 30, classes: 1 });
  const phone = await testPhone(server);
  const page = await phone.signIn(await server.addStudent());
  const tab = (name: string) => page.getByRole('tab', { name });
  return { phone, page, tab };
}

test('controls answer the keyboard once, and dim while pressed', async () => {
  const { phone, page, tab } = await signedIn();
  await tab('Course').press('Enter');
  const chip = page.getByRole('checkbox', { name: 'Unfinished' });
  await chip.press(' ');
  expect(await chip.isChecked()).toBe(true);
  await chip.press('Enter');
  expect(await chip.isChecked()).toBe(false);

  await chip.hover();
  await page.mouse.down();
  expect(await chip.evaluate((element) => getComputedStyle(element).opacity)).toBe('0.65');
  await page.mouse.up();
  expect(await chip.evaluate((element) => getComputedStyle(element).opacity)).toBe('1');

  await tab('Profile').press(' ');
  await phone
    .button(/^Downloads/)
    .first()
    .press('Enter');
  await page.waitForURL('**/downloads');
  await page.goBack();
  await page.waitForURL('**/profile');
});

test('tabs keep their place, leave a trail for Back, and settle on the last one tapped', async () => {
  const { page, tab } = await signedIn();
  await tab('Course').click();
  await page.waitForURL('**/course');
  const lastRow = page.getByRole('button', { name: /^Discipline 30 / });
  await page.mouse.move(200, 500);
  await eventually(async () => {
    await page.mouse.wheel(0, 1_000);
    return lastRow.isVisible();
  }).toBe(true);

  await tab('Review').click();
  await page.waitForURL('**/review');
  expect(await lastRow.count()).toBe(0);
  await page.goBack();
  await lastRow.waitFor();
  expect(await tab('Course').getAttribute('aria-selected')).toBe('true');

  // All three land before the router has followed the first.
  await page.getByRole('tab').evaluateAll((tabs: HTMLElement[]) => {
    for (const place of [4, 0, 3]) tabs[place].click();
  });
  await page.waitForURL('**/review');
  await eventually(() => page.getByRole('heading', { level: 1 }).allInnerTexts()).toEqual([
    'Review',
  ]);
});
