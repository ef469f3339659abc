import { formatBytes, formatClock, formatDay, formatMinutes, plural } from './format';
import { themes } from './theme/themes';

test('clocks and durations round the way a student reads them', () => {
  expect([0, 252.9, 3852, -1, Number.NaN].map(formatClock)).toEqual([
    '0:00',
    '4:12',
    '1:04:12',
    '0:00',
    '0:00',
  ]);
  expect([0, 20, 600, 3590, 3900].map(formatMinutes)).toEqual([
    '0\u00A0min',
    '1\u00A0min',
    '10\u00A0min',
    '1\u00A0h',
    '1\u00A0h 5\u00A0min',
  ]);
});

test('a size never reads as 1000 of the smaller unit', () => {
  expect([0, 1, 999_499, 999_500, 4_240_000, 148e6, 999_600_000].map(formatBytes)).toEqual([
    '0\u00A0MB',
    '1\u00A0KB',
    '999\u00A0KB',
    '1\u00A0MB',
    '4.2\u00A0MB',
    '148\u00A0MB',
    '1\u00A0GB',
  ]);
});

test('plurals and days', () => {
  expect([plural(1, 'class'), plural(1200, 'class'), plural(0, 'exercise')]).toEqual([
    '1 class',
    '1,200 classes',
    '0 exercises',
  ]);
  const now = new Date(2027, 0, 1, 0, 5);
  const days = [new Date(2026, 11, 31, 23, 59), now, new Date(2027, 1, 5), new Date(2026, 1, 5)];
  expect(days.map((day) => formatDay(day, now))).toEqual([
    'yesterday',
    'today',
    '5\u00A0Feb',
    '5\u00A0Feb 2026',
  ]);
});

function luminance(hex: string): number {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const share = Number.parseInt(hex.slice(at, at + 2), 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair: string[]): number {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(Object.values(themes))('$scheme: each ink is readable on its grounds', (theme) => {
  const { colors, tints } = theme;
  const inks = [colors.text, colors.muted, colors.brand, colors.due, colors.danger];
  const pairs = [
    ...inks.flatMap((ink) => [colors.ground, colors.card].map((ground) => [ink, ground])),
    ...Object.values(tints).map(({ ink, fill }) => [ink, fill]),
    [colors.onPrimary, colors.primary],
    [colors.onPrimaryMuted, colors.primary],
    [colors.onAmber, colors.amber],
    [colors.onToast, colors.toast],
    [colors.toastAction, colors.toast],
    [colors.text, colors.raised],
    [tints.brand.ink, colors.raised],
    [tints.neutral.ink, colors.sunken],
    [tints.neutral.ink, tints.brand.fill],
  ];
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
  expect(contrast([colors.outline, colors.card])).toBeGreaterThanOrEqual(3);
});
