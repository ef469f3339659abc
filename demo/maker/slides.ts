import { box, colour, disc, HEIGHT, text, WIDTH } from './drawing';
import { drawFigure } from './figures';
import type { Slide } from './lecture';

/** Nothing to read is drawn below y = 432: the bottom fifth belongs to the captions. */
export const FRAME = { width: 960, height: 540 };
export const PANEL = { x: 56, y: 100, width: WIDTH + 48, height: HEIGHT + 32 };

export function titleSlide(kicker: string, title: string, tagline: string): string {
  const at = (y: number): { x: number; y: number } => ({ x: 72, y });
  return [
    disc({ x: 900, y: 40 }, 250, colour.panel),
    disc({ x: 900, y: 40 }, 150, colour.shape),
    disc({ x: 900, y: 40 }, 56, colour.accent),
    text(kicker, at(170), { anchor: 'start', fill: colour.accent }),
    text(title, at(244), { anchor: 'start', size: 64, weight: 700 }),
    box(at(300), 96, 8, colour.focus, 4),
    text(tagline, at(354), { anchor: 'start', size: 32, weight: 400, fill: colour.soft }),
  ].join('');
}

export function contentSlide({ heading, figure, note }: Slide, counter: string): string {
  return [
    text(heading, { x: PANEL.x, y: 58 }, { anchor: 'start', size: 40, weight: 700 }),
    text(
      counter,
      { x: PANEL.x + PANEL.width, y: 60 },
      { anchor: 'end', size: 22, fill: colour.line },
    ),
    box(PANEL, PANEL.width, PANEL.height, colour.panel, 24),
    `<g transform="translate(${PANEL.x + 24} ${PANEL.y + 16})">${drawFigure(figure)}</g>`,
    text(note, { x: FRAME.width / 2, y: 406 }, { fill: colour.soft }),
  ].join('');
}
