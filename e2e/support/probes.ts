import { setTimeout as pause } from 'node:timers/promises';
import type { Locator } from 'playwright-core';
import type { Phone } from './phone';

/** Slows the page's main thread to about that of a mid-range phone. A `kill` undoes it. */
export async function slowCpu(phone: Phone, rate = 4): Promise<void> {
  await phone.cdp.send('Emulation.setCPUThrottlingRate', { rate });
}

/** Runs in the page: gives the page's time once a frame that shows `text` has been painted. */
function paintedAt(text: string, startEvent?: string): Promise<number> {
  const isShown = (): boolean => {
    const texts = document.createTreeWalker(document, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const { nodeValue, parentElement } = texts.currentNode;
      if (!nodeValue?.includes(text) || !parentElement) continue;
      if (parentElement.closest('[aria-hidden="true"]')) continue;
      if (parentElement.checkVisibility({ opacityProperty: true, visibilityProperty: true }))
        return true;
    }
    return false;
  };
  if (isShown()) throw new Error(`"${text}" is already on the screen.`);

  const giveUpAt = performance.now() + 60_000;
  return new Promise((resolve, reject) => {
    const check = (): void => {
      if (performance.now() > giveUpAt) return reject(new Error(`"${text}" never appeared.`));
      if (!isShown()) return void requestAnimationFrame(check);
      // Posted from an animation frame, it runs once that is painted, ahead of the app's own tasks.
      resolve(scheduler.postTask(() => performance.now(), { priority: 'user-blocking' }));
    };
    const start = (): void => void requestAnimationFrame(check);
    // Looking at every frame before the tap would hold the tap itself up.
    if (startEvent) addEventListener(startEvent, start, { capture: true, once: true });
    else start();
  });
}

const watchFor = (...what: Parameters<typeof paintedAt>): string =>
  `void (globalThis.painted = (${paintedAt.toString()})(...${JSON.stringify(what)}))`;

/** How long a finger rests on the glass in an ordinary tap. */
const FINGER_DOWN_MS = 70;

/**
 * Taps as a finger does. A locator's own tap lifts at once and runs checks in the page, and both
 * would be timed as the app's work.
 */
async function touch({ cdp }: Phone, target: Locator): Promise<void> {
  const box = await target.boundingBox();
  if (!box) throw new Error(`${String(target)} is not on the screen.`);
  const touchPoints = [{ x: box.x + box.width / 2, y: box.y + box.height / 2 }];
  await cdp.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  await pause(FINGER_DOWN_MS);
  await cdp.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/**
 * The milliseconds from a finger leaving `target` until a frame is painted that shows `text`, which
 * must not be visible before. The page times itself, so the driver's delays do not count.
 */
export async function msToPaint(phone: Phone, target: Locator, text: string): Promise<number> {
  const { page } = phone;
  await target.scrollIntoViewIfNeeded();
  await page.evaluate(() => {
    const note = (event: Event) => Object.assign(globalThis, { inputAt: event.timeStamp });
    addEventListener('pointerup', note, { capture: true, once: true });
  });
  await page.evaluate(watchFor(text, 'pointerup'));
  await touch(phone, target);
  return page.evaluate('painted.then((at) => at - inputAt)');
}

/** Kills the app, then gives the milliseconds from a new launch on a slow CPU until `text` shows. */
export async function msToLaunch(phone: Phone, text: string): Promise<number> {
  await phone.kill();
  await slowCpu(phone);
  await phone.page.addInitScript(watchFor(text));
  await phone.page.goto('/');
  return phone.page.evaluate('painted');
}

/**
 * Scrolls the list that holds `row` at the speed of a firm swipe. Gives the longest task, which is
 * 0 when none took over 50 ms, and the most rows (elements matching `rows`) mounted at once.
 */
export function scrollThrough(
  row: Locator,
  { distance = 12_000, pixelsPerFrame = 40, rows = '[role="button"]' } = {},
): Promise<{ longestTaskMs: number; mostRows: number; scrolled: number }> {
  return row.evaluate(
    async (element, options) => {
      let list: Element | null = element;
      while (list && getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
      if (!list) throw new Error('The row is not in a list that scrolls.');

      const durations = [0];
      const note = (tasks: PerformanceEntry[]) => durations.push(...tasks.map((t) => t.duration));
      const observer = new PerformanceObserver((tasks) => note(tasks.getEntries()));
      observer.observe({ type: 'longtask' });
      let mostRows = 0;
      const start = list.scrollTop;
      for (let before = -1; list.scrollTop > before && list.scrollTop - start < options.distance;) {
        before = list.scrollTop;
        list.scrollTop += options.pixelsPerFrame;
        await new Promise(requestAnimationFrame);
        mostRows = Math.max(mostRows, list.querySelectorAll(options.rows).length);
      }
      note(observer.takeRecords());
      observer.disconnect();
      return { longestTaskMs: Math.max(...durations), mostRows, scrolled: list.scrollTop - start };
    },
    { distance, pixelsPerFrame, rows },
  );
}
