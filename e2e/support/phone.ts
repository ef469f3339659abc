import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  type BrowserContext,
  type CDPSession,
  chromium,
  type Locator,
  type Page,
} from 'playwright-core';
import { CHROMIUM_FLAGS, findChromium } from './chromium';
import { PLANTED_FAULT } from './faults';

export interface PhoneOptions {
  width?: number;
  height?: number;
  /** The system's theme, which the app follows by default. */
  theme?: 'light' | 'dark';
  /** The system's text size: 2 is 200%. */
  textScale?: number;
  timezone?: string;
}

type Connection = 'wifi' | 'cellular' | 'unknown';

export const PATIENCE_MS = 30_000;

/** Where it is now about noon, so that no run meets midnight, quiet hours or the daily reminder. */
function zoneAtNoon(): string {
  const hoursBehind = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
}

/** A phone with empty storage and the app not yet launched. */
export async function openPhone(server: { url: string }, options: PhoneOptions = {}) {
  const profile = await mkdtemp(join(tmpdir(), 'lectern-phone-'));
  const context = await chromium.launchPersistentContext(profile, {
    executablePath: findChromium(),
    args: CHROMIUM_FLAGS,
    baseURL: server.url,
    viewport: { width: options.width ?? 390, height: options.height ?? 844 },
    hasTouch: true,
    colorScheme: options.theme ?? 'light',
    timezoneId: options.timezone ?? zoneAtNoon(),
  });
  context.setDefaultTimeout(PATIENCE_MS);
  // tsx wraps named functions in this helper, also those that are sent to the page.
  await context.addInitScript('globalThis.__name = (target) => target');
  const phone = new Phone(context, profile, options.textScale ?? 1);
  await phone.attach(context.pages()[0]);
  return phone;
}

/** Chromium at phone size, with storage that outlives the page. */
export class Phone {
  /** Replaced by `kill` and `relaunch`, so do not keep it across them. */
  page!: Page;
  cdp!: CDPSession;
  /** Uncaught errors and what the app logged as a fault. */
  readonly errors: string[] = [];

  constructor(
    readonly context: BrowserContext,
    private readonly profile: string,
    private textScale: number,
  ) {}

  readonly button = (name: string | RegExp): Locator =>
    this.page.getByRole('button', { name, exact: true });

  /** Waits for a text, which may stand in several places. */
  readonly shown = (text: string | RegExp): Promise<void> =>
    this.page.getByText(text).first().waitFor();

  /** Launches the app at a path, and waits until it has drawn something. */
  async open(path = '/'): Promise<Page> {
    // A page that loads while the service worker takes over is left without it.
    await this.installed();
    await this.page.goto(path);
    await this.page.locator('#root [dir]').first().waitFor({ state: 'attached' });
    return this.page;
  }

  /** Signs in through the form, and waits until Home has the course. */
  async signIn({ email, password }: { email: string; password: string }): Promise<Page> {
    const { page } = this;
    if (page.url() === 'about:blank') await this.open();
    await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
    await page.getByLabel('Password', { exact: true }).fill(password);
    await this.button('Sign in').click();
    await this.button(/^Progress:/).waitFor();
    return page;
  }

  async openTab(name: 'Home' | 'Course' | 'Catalogue' | 'Review' | 'Profile'): Promise<void> {
    await this.page.getByRole('tablist', { name: 'Sections' }).getByRole('tab', { name }).click();
  }

  /** Ends the app at once, with no chance to save anything. Its storage stays. */
  async kill(): Promise<void> {
    const { page } = this;
    await this.installed();
    const crashed = page.waitForEvent('crash');
    this.cdp.send('Page.crash').catch(() => undefined);
    await crashed;
    await this.attach();
    await page.close();
  }

  async relaunch(path = '/'): Promise<Page> {
    await this.kill();
    return this.open(path);
  }

  /** Waits until the service worker holds the app, so that it can launch with no server. */
  async installed(): Promise<void> {
    if (this.page.url() === 'about:blank') return;
    await this.page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  }

  /** Airplane mode. It lasts across `kill` and `open`. */
  async setOffline(offline: boolean): Promise<void> {
    if (offline) await this.installed();
    await this.context.setOffline(offline);
    await this.page.waitForFunction((online) => navigator.onLine === online, !offline);
  }

  /** What kind of connection the browser reports. It lasts across `kill` and `open`. */
  async setConnection(type: Connection): Promise<void> {
    const report = (value: Connection) => {
      const { connection } = navigator as Navigator & { connection?: EventTarget };
      if (!connection) return;
      Object.defineProperty(connection, 'type', { value, configurable: true });
      connection.dispatchEvent(new Event('change'));
    };
    await this.context.addInitScript(report, type);
    await this.page.evaluate(report, type);
  }

  /** Changes the browser's text size, and reloads, since the app reads it at launch. */
  async setTextScale(textScale: number): Promise<void> {
    this.textScale = textScale;
    await this.applyTextScale();
    await this.open(this.page.url());
  }

  /** Saves a picture in SCREENSHOTS_DIR, and does nothing when that is unset. */
  async screenshot(name: string): Promise<void> {
    const folder = process.env.SCREENSHOTS_DIR;
    if (!folder) return;
    await this.page.screenshot({ path: join(folder, `${name}.png`), animations: 'disabled' });
  }

  /** Throws if the app raised an error, other than one that the test planted. */
  async close(): Promise<void> {
    const errors = this.errors.filter((error) => !error.includes(PLANTED_FAULT));
    await this.context.close();
    await rm(this.profile, { recursive: true, force: true, maxRetries: 3 });
    if (errors.length > 0) throw new Error(`The page raised errors:\n${errors.join('\n')}`);
  }

  async attach(page?: Page): Promise<void> {
    this.page = page ?? (await this.context.newPage());
    // Covered screens, and tabs that are drawn ahead, keep their text in the page.
    const anyText = this.page.getByText.bind(this.page);
    this.page.getByText = (...query) => anyText(...query).filter({ visible: true });
    this.cdp = await this.context.newCDPSession(this.page);
    this.page.on('pageerror', (error) => this.errors.push(error.stack ?? error.message));
    this.page.on('console', (message) => {
      // The browser's own notes, such as a failed request, carry no arguments.
      const logged = message.type() === 'error' && message.args().length > 0;
      if (logged) this.errors.push(message.text());
    });
    await this.applyTextScale();
  }

  private async applyTextScale(): Promise<void> {
    await this.cdp.send('Page.setFontSizes', { fontSizes: { standard: 16 * this.textScale } });
  }
}
