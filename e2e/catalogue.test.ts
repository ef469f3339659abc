import type { Page } from 'playwright-core';
import { describe, expect, test } from 'vitest';
import {
  readSampleCourses,
  sampleCatalogueFiles,
} from '../packages/offline/test/support/sample-catalogues';
import type { PhoneOptions } from './support';
import { eventually, expectAccessible, testCollege, testPhone } from './support/fixtures';

const ODD_AREA = 'R&D, 100%25 + "more"';
const COURSES = [
  { title: 'ADMINISTRAÇÃO', area: 'Negócios' },
  { title: 'ADMINISTRAÇÃO PÚBLICA', area: 'Negócios', level: 'postgraduate' as const },
  { title: 'Programming in C++', description: 'Pointers, templates and "zero-cost" abstraction.' },
  { title: 'Invention <b>Studio</b>', area: ODD_AREA },
  ...Array.from({ length: 60 }, (_, at) => ({
    title: `Seminar ${at + 1}`,
    area: `Field ${(at % 12) + 1}`,
    level: at < 48 ? ('postgraduate' as const) : ('undergraduate' as const),
  })),
];

const search = (page: Page) => page.getByRole('searchbox', { name: 'Search courses' });
const count = (page: Page) => eventually(() => page.getByTestId('course-count').textContent());
const row = (page: Page, name: string) =>
  page.getByRole('button', { name: new RegExp(`^${name} (Under|Post)graduate`) });
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const scrollTop = (page: Page) =>
  page.getByTestId('course-count').evaluate((element) => {
    while (getComputedStyle(element).overflowY !== 'auto') element = element.parentElement!;
    return element.scrollTop;
  });

async function signedIn(options?: PhoneOptions) {
  const server = await testCollege();
  const own = await server.addCourse({ disciplines: [{ title: 'Compilers' }] });
  const student = await server.addStudent();
  const other = await server.addCourse({
    key: 'other',
    title: 'Data Science',
    level: 'postgraduate',
    disciplines: [
      { title: 'Inference', classes: [{ title: 'Standard error' }] },
      { title: 'Ethics' },
    ],
  });
  await server.addCatalogue(COURSES);
  const phone = await testPhone(server, options);
  return { server, own, other, phone, page: await phone.signIn(student) };
}

async function chooseArea(page: Page, typed: string, name: string) {
  await page.getByRole('button', { name: /^(All areas|Areas)/ }).click();
  await page.getByRole('searchbox', { name: 'Search areas' }).fill(typed);
  await page.getByRole('dialog').getByRole('checkbox', { name }).first().click();
  await button(page, /^Show \d/).click();
}

test.each(['online', 'offline'])('search and filters, %s', async (connection) => {
  const { phone } = await signedIn();
  await phone.openTab('Catalogue');
  await count(phone.page).toBe('66 courses');
  if (connection === 'offline') {
    await phone.setOffline(true);
    await phone.relaunch('/catalogue');
    await phone.page.getByText('Offline. Showing the saved catalogue.').waitFor();
  }
  const { page } = phone;

  // Case, accents, slips and signs.
  await search(page).pressSequentially('administracao');
  await count(page).toBe('2 courses');
  expect(await row(page, 'ADMINISTRAÇÃO').getByTestId('match').allTextContents()).toEqual([
    'ADMINISTRAÇÃO',
  ]);
  for (const [query, shown] of [
    ['pubilca admin', 'ADMINISTRAÇÃO PÚBLICA'],
    ['C++', 'Programming in C++'],
    ['"zero', 'and "zero-cost" abstraction'],
    ['inference', 'Discipline: Inference'],
    ['studio', 'Invention <b>Studio</b>'],
  ]) {
    await search(page).fill(query);
    await eventually(() => page.getByTestId('course').allTextContents()).toEqual([
      expect.stringContaining(shown),
    ]);
  }

  // Going back, by the app's button and by the browser's.
  await search(page).fill('seminar');
  await page.getByRole('radio', { name: 'Postgraduate 48' }).click();
  for (const area of [1, 2, 3, 4])
    await page.getByRole('checkbox', { name: `Field ${area}, 4 courses` }).click();
  await count(page).toBe('16 courses');
  await row(page, 'Seminar 16').waitFor();
  await page.mouse.move(200, 600);
  await page.mouse.wheel(0, 700);
  await eventually(() => scrollTop(page)).toBe(700);
  for (const goBack of [
    () => button(page, 'Back').click(),
    () => page.goBack(),
    () => phone.openTab('Catalogue'),
  ]) {
    await row(page, 'Seminar 27').click();
    await page.getByRole('heading', { name: 'Seminar 27' }).waitFor();
    await goBack();
    await search(page).waitFor();
    expect(await search(page).inputValue()).toBe('seminar');
    await count(page).toBe('16 courses');
    await eventually(() => scrollTop(page)).toBe(700);
    await eventually(() => new URL(page.url()).searchParams.getAll('area')).toHaveLength(4);
  }

  // A new search starts at the top.
  await search(page).fill('semina');
  await eventually(() => scrollTop(page)).toBe(0);

  // Filters that match nothing.
  await search(page).fill('c++');
  await page.getByText('No courses match').waitFor();
  expect(await page.getByRole('checkbox', { checked: true }).count()).toBe(4);
  await expectAccessible(phone, 'catalogue-no-match');
  await button(page, 'Search everywhere').click();
  await count(page).toBe('1 course');
  await button(page, 'Clear filters').click();
  await count(page).toBe('66 courses');
});

test('a filtered view has a link, whatever its text holds', async () => {
  const { phone, page } = await signedIn();
  await phone.context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await phone.openTab('Catalogue');
  await chooseArea(page, 'more', ODD_AREA);
  await chooseArea(page, 'negocios', 'Negócios');
  await count(page).toBe('3 courses');
  await button(page, 'Sort by title').click();
  await search(page).fill('100%25 +');
  await count(page).toBe('1 course');
  await button(page, 'Share this view').click();
  await page.getByText('Link copied').waitFor();
  await eventually(() => page.url()).toContain('q=');

  for (const link of [page.url(), await page.evaluate(() => navigator.clipboard.readText())]) {
    await phone.open(link);
    await count(page).toBe('1 course');
    expect(await search(page).inputValue()).toBe('100%25 +');
    await button(page, 'Sorted by title').waitFor();
    await button(page, 'Areas, 2 chosen').waitFor();
  }

  // A query typed a moment before leaving is still there after the browser's own Back.
  await search(page).fill('invention');
  await page.getByTestId('course').getByRole('button').dispatchEvent('click');
  await page.getByRole('heading', { name: 'Invention' }).waitFor();
  await page.goBack();
  await eventually(() => page.url()).toContain('q=invention');
  expect(await search(page).inputValue()).toBe('invention');

  await phone.open('/catalogue?level=doctoral&area=Gone&sort=up');
  await page.getByRole('checkbox', { name: 'Gone, 0 courses' }).click();
  await count(page).toBe('66 courses');
});

test('course pages, and what stays of them offline', async () => {
  const { phone, page, own, other } = await signedIn();
  await phone.openTab('Catalogue');
  await button(page, /^Computer Science.*Your course/).click();
  await button(page, 'Compilers 0 of 3 classes').click();
  await button(page, /^2, Class 1.2/).click();
  await page.waitForURL(`**/class/${own.disciplines[0].classes[1].id}`);

  await phone.open(`/catalogue/${own.id}`);
  await row(page, 'Data Science').click();
  const shown = page.getByTestId('course-page').last();
  await shown.getByText('Classes come with enrolment').waitFor();
  await button(page, 'Inference 1 class').click();
  await shown.getByText('Standard error').waitFor();
  expect(await shown.textContent()).toMatch(/2disciplines4classes40\sminof video/);
  expect(await button(page, 'Standard error').count()).toBe(0);
  await button(page, 'See all 3 courses in this area').click();
  await count(page).toBe('3 courses');

  await phone.open(`/catalogue/${own.disciplines[0].id}`);
  await page.getByText('Course not found').waitFor();

  await phone.setOffline(true);
  const offline = await phone.relaunch(`/catalogue/${other.id}`);
  await button(offline, 'Inference 1 class').click();
  await offline.getByText('Standard error').waitFor();
  await button(offline, 'Back').click();
  await count(offline).toBe('66 courses');
});

test('with nothing stored it says so, and fills itself once the connection is back', async () => {
  const server = await testCollege();
  await server.addCourse();
  const phone = await testPhone(server);
  const page = await phone.open();
  await phone.context.route('**/api/courses', (route) => route.abort());
  await phone.signIn(await server.addStudent());
  await phone.setOffline(true);
  await phone.openTab('Catalogue');
  await page.getByText('Connect once, and the catalogue will stay on this phone.').waitFor();
  await expectAccessible(phone, 'catalogue-not-reached');
  await phone.context.unrouteAll();
  await phone.setOffline(false);
  await count(page).toBe('1 course');
});

test.each<[string, PhoneOptions]>([
  ['light', {}],
  ['dark, narrow and at 200% text', { theme: 'dark', width: 320, textScale: 2 }],
])('is accessible: %s', async (name, options) => {
  const { phone, page, own, other } = await signedIn(options);
  const check = (screen: string) =>
    expectAccessible(phone, `catalogue-${screen}-${name.split(',')[0]}`);
  await phone.openTab('Catalogue');
  await count(page).toBe('66 courses');
  await check('all');
  await phone.open('/catalogue?q=comp&area=Computing');
  await count(page).toBe('3 courses');
  await check('results');
  await button(page, 'Areas, 1 chosen').click();
  await page.getByRole('dialog').getByRole('checkbox', { checked: true }).waitFor();
  await check('areas');
  for (const { id, title } of [own, other]) {
    await phone.open(`/catalogue/${id}`);
    await page.getByRole('heading', { name: title }).waitFor();
    await check(title);
  }
});

describe.skipIf(sampleCatalogueFiles.length === 0)('two real catalogues', () => {
  test('come compressed and once, and the counts on screen equal those of the files', async () => {
    const server = await testCollege();
    await server.addCourse();
    await server.admin('publish', ...sampleCatalogueFiles);
    const rows = [...readSampleCourses(), { level: 'undergraduate', area: 'Computing' }];
    const counted = (level?: string, areas?: string[]) =>
      rows
        .filter((each) => (!level || each.level === level) && (!areas || areas.includes(each.area)))
        .length.toLocaleString('en');
    const phone = await testPhone(server);
    const answers: string[] = [];
    phone.page.on('response', (answer) => {
      if (!answer.url().endsWith('/api/courses')) return;
      answers.push(`${answer.status()} ${answer.headers()['content-encoding'] ?? ''}`);
    });
    const page = await phone.signIn(await server.addStudent());
    await phone.openTab('Catalogue');

    await count(page).toBe(`${counted()} courses`);
    await page.getByRole('radio', { name: `Undergraduate ${counted('undergraduate')}` }).waitFor();
    await page.getByRole('radio', { name: `Postgraduate ${counted('postgraduate')}` }).click();
    const areas = ['Mathematics', 'LINGÜÍSTICA, LETRAS E ARTES'];
    await chooseArea(page, 'mathem', `${areas[0]}, ${counted('postgraduate', [areas[0]])} courses`);
    await chooseArea(
      page,
      'artes linguistica',
      `${areas[1]}, ${counted('postgraduate', [areas[1]])} courses`,
    );
    await count(page).toBe(`${counted('postgraduate', areas)} courses`);
    await page.getByRole('radio', { name: `All ${counted(undefined, areas)}` }).waitFor();

    await phone.open('/catalogue?q=administracao');
    await row(page, 'ADMINISTRAÇÃO').first().waitFor();
    expect(await page.getByTestId('course').count()).toBeLessThan(30);
    await eventually(() => answers.length).toBeGreaterThan(1);
    expect(answers.filter((answer) => !answer.startsWith('304'))).toEqual([
      expect.stringMatching(/^200 (gzip|br)$/),
    ]);
  });
});
