export type Scheme = 'light' | 'dark';

/** What a tinted surface means: nothing special, done or chosen, due, or wrong. */
export type Tint = 'neutral' | 'brand' | 'due' | 'danger';

const lightColors = {
  ground: '#F8FAFC',
  card: '#FFFFFF',
  /** Tracks of bars and segmented controls. */
  sunken: '#E2E8F0',
  /** The chosen segment, which stands on `sunken`. */
  raised: '#FFFFFF',
  border: '#E2E8F0',
  /** The edge of a field or switch, which needs a contrast of 3. */
  outline: '#8492A6',
  text: '#1E293B',
  /** Readable on `ground` and `card` only; a tint has its own ink. */
  muted: '#64748B',
  brand: '#047857',
  due: '#92400E',
  danger: '#B91C1C',
  /** Progress and accents, never text or the ground of text. */
  accent: '#10B981',
  amber: '#FBBF24',
  onAmber: '#451A03',
  primary: '#047857',
  primaryTrack: '#065F46',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#D1FAE5',
  /** Behind video, in both themes. */
  stage: '#0F172A',
  scrim: 'rgba(15, 23, 42, 0.55)',
  toast: '#1E293B',
  onToast: '#F8FAFC',
  toastAction: '#6EE7B7',
};

type Colors = typeof lightColors;

export interface Theme {
  scheme: Scheme;
  colors: Colors;
  /** A soft fill, with the ink that is readable on it. */
  tints: Record<Tint, { fill: string; ink: string }>;
  /** Values for `boxShadow`. */
  shadows: { card: string; floating: string };
}

const light: Theme = {
  scheme: 'light',
  colors: lightColors,
  tints: {
    neutral: { fill: '#F1F5F9', ink: '#475569' },
    brand: { fill: '#D1FAE5', ink: '#065F46' },
    due: { fill: '#FEF3C7', ink: '#92400E' },
    danger: { fill: '#FEE2E2', ink: '#991B1B' },
  },
  shadows: {
    card: '0 1px 2px rgba(15, 23, 42, 0.04), 0 4px 12px rgba(15, 23, 42, 0.05)',
    floating: '0 8px 28px rgba(15, 23, 42, 0.22)',
  },
};

const dark: Theme = {
  scheme: 'dark',
  colors: {
    ...lightColors,
    ground: '#0B1220',
    card: '#172133',
    sunken: '#263349',
    raised: '#43536D',
    border: '#263349',
    outline: '#64748B',
    text: '#F1F5F9',
    muted: '#9AA9BF',
    brand: '#34D399',
    due: '#FBBF24',
    danger: '#FCA5A5',
    stage: '#020617',
    scrim: 'rgba(2, 6, 23, 0.72)',
    toast: '#334155',
  },
  tints: {
    neutral: { fill: '#222E44', ink: '#CBD5E1' },
    brand: { fill: '#0C3B32', ink: '#6EE7B7' },
    due: { fill: '#3D2F10', ink: '#FCD34D' },
    danger: { fill: '#451A20', ink: '#FCA5A5' },
  },
  shadows: { card: '0 1px 2px rgba(0, 0, 0, 0.3)', floating: '0 8px 28px rgba(0, 0, 0, 0.5)' },
};

export const themes: Record<Scheme, Theme> = { light, dark };
