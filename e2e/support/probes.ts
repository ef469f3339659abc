import type { Locator, Page } from 'playwright-core';
import type { Phone } from './phone';

/** Slows the page's main thread to about that of a mid-range phone. A `kill` undoes it. */
export async function slowCpu(phone: Phone, rate = 4): Promise<void> {
  await phone.cdp.send('Emulation.setCPUThrottlingRate', { rate });
}

/**
 * The milliseconds from the last tap or key of `act` until a frame is painted that shows `text`,
 * which must not be visible before. The page times itself, so the driver's delays do not count.
 */
export async function msToPaint(
  page: Page,
  text: string,
  act: () => Promise<unknown>,
): Promise<number> {
  const probe = await page.evaluateHandle((wanted) => {
    const isShown = (): boolean => {
      const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
      while (texts.nextNode()) {
        const { nodeValue, parentElement } = texts.currentNode;
        if (!nodeValue?.includes(wanted) || !parentElement) continue;
        const visible = parentElement.checkVisibility({ opacityProperty: true });
        if (visible && !parentElement.closest('[aria-hidden="true"]')) return true;
      }
      return false;
    };
    if (isShown()) throw new Error(`"${wanted}" is already on the screen.`);

    let inputAt = Number.NaN;
    const listening = new AbortController();
    for (const type of ['pointerup', 'keydown', 'beforeinput']) {
      const options = { capture: true, signal: listening.signal };
      addEventListener(type, (event) => (inputAt = event.timeStamp), options);
    }
    const painted = new Promise<number>((resolve, reject) => {
      const giveUpAt = performance.now() + 60_000;
      const check = (): void => {
        if (performance.now() > giveUpAt) return reject(new Error(`"${wanted}" never appeared.`));
        if (!isShown()) return void requestAnimationFrame(check);
        // A message posted from an animation frame arrives once that frame is painted.
        const { port1, port2 } = new MessageChannel();
        port1.onmessage = () => resolve(performance.now() - inputAt);
        port2.postMessage(null);
      };
      requestAnimationFrame(check);
    });
    return { painted: painted.finally(() => listening.abort()) };
  }, text);
  await act();
  return probe.evaluate(({ painted }) => painted);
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
