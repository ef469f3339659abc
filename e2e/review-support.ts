import { DAY, toTime } from '@lectern/domain';
import type { TestServer, TestStudent } from '@lectern/server/testing';
import type { Locator, Page } from 'playwright-core';

interface Seed {
  kind: 'class' | 'question';
  refId: string;
  daysAgo?: number;
  positionSec?: number;
}

/** Puts items on the student's list, as another device would. */
export async function seedList(server: TestServer, student: TestStudent, seeds: Seed[]) {
  const api = await server.signIn(student);
  const start = Date.now() - seeds.length;
  for (const [index, { kind, refId, daysAgo = 0, positionSec }] of seeds.entries()) {
    const addedAt = toTime(start + index - daysAgo * DAY);
    const { status } = await api('PUT', `/review-items/${kind}/${refId}`, { addedAt, positionSec });
    if (status !== 200) throw new Error(`Could not add a ${kind}: ${status}`);
  }
}

/** The student's records as the server holds them. */
export async function recordsOf(server: TestServer, student: TestStudent) {
  const api = await server.signIn(student);
  return (await api('GET', '/sync')).body;
}

export const button = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true });

export const shown = (page: Page, text: string | RegExp): Locator => page.getByText(text).first();

export const rowsOf = (page: Page): Locator =>
  page.getByTestId('review-item').filter({ visible: true });

export async function answer(page: Page, letter: string): Promise<void> {
  await page.getByRole('radio', { name: new RegExp(`^${letter}\\b`) }).click();
  await button(page, 'Submit answer').click();
  await page.getByTestId('explanation').waitFor();
}
