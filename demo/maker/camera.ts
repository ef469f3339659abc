import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { chromium } from 'playwright-core';
import type { Browser } from 'playwright-core';

export type Size = { width: number; height: number };
export type Shot = Size & { file: string; svg: string; crop?: Size & { x: number; y: number } };
export type Camera = { shoot: (shot: Shot) => Promise<void>; close: () => Promise<void> };

const INTER = new URL('../../apps/mobile/node_modules/@expo-google-fonts/inter/', import.meta.url);

async function fontFace(style: string): Promise<string> {
  const font = await readFile(new URL(`${style}/Inter_${style}.ttf`, INTER), 'base64');
  return `@font-face { font-family: Inter; font-weight: ${parseInt(style)}; src: url(data:font/ttf;base64,${font}) }`;
}

function launch(): Promise<Browser> {
  const program = process.env.CHROMIUM ?? 'chromium';
  const executablePath = execFileSync('which', [program], { encoding: 'utf8' }).trim();
  return chromium.launch({ executablePath, args: ['--disable-lcd-text'] });
}

/** Turns SVG markup into PNG files, with Inter loaded and a transparent ground. */
export async function openCamera(): Promise<Camera> {
  const faces = await Promise.all(['400Regular', '600SemiBold', '700Bold'].map(fontFace));
  const browser = await launch();
  const page = await browser.newPage();
  await page.setContent(
    `<style>${faces.join('')} body { margin: 0 } svg { display: block }</style>`,
  );
  await page.evaluate(() => Promise.all([...document.fonts].map((font) => font.load())));
  return {
    async shoot({ file, svg, width, height, crop }) {
      await page.setViewportSize({ width, height });
      await page.evaluate((markup) => {
        document.body.innerHTML = markup;
      }, `<svg width="${width}" height="${height}">${svg}</svg>`);
      await page.screenshot({ path: file, clip: crop, omitBackground: true });
    },
    close: () => browser.close(),
  };
}
