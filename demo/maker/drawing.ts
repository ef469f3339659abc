export const colour = {
  ground: '#04281F',
  panel: '#0A3D30',
  shape: '#14654F',
  line: '#3E8F77',
  accent: '#34D399',
  focus: '#FBBF24',
  text: '#FFFFFF',
  soft: '#A7F3D0',
} as const;

/** The size of the area that every figure draws in. */
export const WIDTH = 800;
export const HEIGHT = 240;

export type Point = { x: number; y: number };
export type Paint = { fill: string; ink: string; opacity: number };
export type Emphasis = { mark?: number[]; focus?: number[]; fade?: number[] };
type TextStyle = {
  size?: number;
  weight?: 400 | 600 | 700;
  fill?: string;
  anchor?: 'start' | 'middle' | 'end';
  family?: string;
};

export function paintOf(id: number, { mark, focus, fade }: Emphasis): Paint {
  if (focus?.includes(id)) return { fill: colour.focus, ink: colour.ground, opacity: 1 };
  if (mark?.includes(id)) return { fill: colour.accent, ink: colour.ground, opacity: 1 };
  return { fill: colour.shape, ink: colour.text, opacity: fade?.includes(id) ? 0.3 : 1 };
}

export function text(words: string, { x, y }: Point, style: TextStyle = {}): string {
  const { size = 28, weight = 600, fill = colour.text, anchor = 'middle' } = style;
  const escaped = words.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<text x="${x}" y="${y}" font-family="${style.family ?? 'Inter'}" font-size="${size}"
    font-weight="${weight}" fill="${fill}" text-anchor="${anchor}" dominant-baseline="central"
    style="white-space: pre">${escaped}</text>`;
}

export function box(
  corner: Point,
  width: number,
  height: number,
  fill: string,
  round = 12,
): string {
  return `<rect x="${corner.x}" y="${corner.y}" width="${width}" height="${height}" rx="${round}" fill="${fill}"/>`;
}

export function line(points: Point[], stroke: string, width = 4): string {
  return `<polyline points="${points.map(({ x, y }) => `${x},${y}`).join(' ')}" fill="none"
    stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function disc({ x, y }: Point, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

/** A labelled shape centred on `at`. It hides the lines behind it, even when faded. */
export function tile(
  words: string,
  at: Point,
  width: number,
  height: number,
  paint: Paint,
): string {
  const corner = { x: at.x - width / 2, y: at.y - height / 2 };
  const round = width === height ? height / 2 : 12;
  const size = Math.min(30, height * 0.54);
  return `${box(corner, width, height, colour.panel, round)}<g opacity="${paint.opacity}">
    ${box(corner, width, height, paint.fill, round)}${text(words, at, { size, fill: paint.ink })}</g>`;
}
