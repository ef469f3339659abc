import axe from 'axe-core';
import type { Page } from 'playwright-core';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** What axe-core finds against WCAG 2.2 AA on the screen, in both themes: a line for each element. */
export async function accessibilityViolations(page: Page): Promise<string[]> {
  const dark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  const found: string[] = [];
  // The theme that the test chose comes last, so it stays.
  for (const theme of dark ? (['light', 'dark'] as const) : (['dark', 'light'] as const)) {
    await switchTheme(page, theme);
    found.push(...(await violationsAsShown(page)).map((violation) => `${theme}: ${violation}`));
  }
  return found;
}

async function switchTheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.waitForFunction((dark) => {
    const [red, , , alpha] = getComputedStyle(document.body).backgroundColor.match(/\d+/g)!;
    // The app paints the body once it has followed. A plain page does not, and follows at once.
    return alpha === '0' || Number(red) < 128 === dark;
  }, colorScheme === 'dark');
}

/** The same, in the present theme only. */
export async function violationsAsShown(page: Page): Promise<string[]> {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async (tags) => {
    const inPage = (window as unknown as { axe: typeof axe }).axe;
    // A summary's frame runs no scripts, so axe would wait on it in vain.
    const { violations } = await inPage.run({ runOnly: tags, iframes: false });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
    );
  }, WCAG_22_AA);
}

/** Visible text that runs off the side of the screen, outside a row that scrolls sideways. */
export function clippedText(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const scrollsSideways = (element: Element | null): boolean =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    return [...document.querySelectorAll('[dir="auto"]')]
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        return (left < -1 || right > innerWidth + 1) && !scrollsSideways(text);
      })
      .map((text) => text.textContent);
  });
}
