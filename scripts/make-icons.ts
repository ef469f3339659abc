// Draws the app's mark, an open book on a lectern, into apps/mobile/assets.
import { join } from 'node:path';
import { openCamera } from '../demo/maker/camera';

type Inks = { left: string; right: string; stand: string; ribbon?: string };

const ASSETS = join(import.meta.dirname, '../apps/mobile/assets');
const FULL: Inks = { left: '#FFFFFF', right: '#D1FAE5', stand: '#6EE7B7', ribbon: '#FBBF24' };
/** Android tints themed and notification icons itself, and reads only their outline. */
const OUTLINE: Inks = { left: '#FFFFFF', right: '#FFFFFF', stand: '#FFFFFF' };

/** The mark, centred on a canvas of 100 by 100, which it nearly fills at scale 1. */
function mark({ left, right, stand, ribbon }: Inks, scale: number): string {
  const page = 'M46 17 C37 9 24 7 10 9 V50 C24 48 37 50 46 57 Z';
  const solid = (ink: string): string => `fill="${ink}" stroke="${ink}"`;
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)" stroke-width="4" stroke-linejoin="round">
    <path d="${page}" ${solid(left)}/>
    <path d="${page}" ${solid(right)} transform="matrix(-1 0 0 1 100 0)"/>
    ${ribbon ? `<path d="M70 7.3 Q75 6.4 80 6.4 V31 L75 26.5 L70 31 Z" fill="${ribbon}"/>` : ''}
    <path ${solid(stand)} d="M10 59 C26 57 39 60 50 68 C61 60 74 57 90 59 V61
      C74 60 63 64 54 71 V87 H69 V91 H31 V87 H46 V71 C37 64 26 60 10 61 Z"/>
  </g>`;
}

const ground = (corner: number): string =>
  `<rect width="100" height="100" rx="${corner}" fill="#047857"/>`;

const icons: [name: string, size: number, drawing: string][] = [
  ['icon', 1024, ground(0) + mark(FULL, 0.7)],
  // Launchers may crop to a circle 61% as wide as the picture.
  ['adaptive-icon', 1024, mark(FULL, 0.48)],
  ['monochrome-icon', 1024, mark(OUTLINE, 0.48)],
  ['splash-icon', 512, ground(50) + mark(FULL, 0.6)],
  ['favicon', 192, ground(22) + mark(FULL, 0.78)],
  ['notification-icon', 96, mark(OUTLINE, 1)],
];

const camera = await openCamera();
try {
  for (const [name, size, drawing] of icons) {
    const svg = `<g transform="scale(${size / 100})">${drawing}</g>`;
    await camera.shoot({ file: join(ASSETS, `${name}.png`), width: size, height: size, svg });
  }
} finally {
  await camera.close();
}
