export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, pill: 999 } as const;

export const size = {
  /** The least width and height of anything that can be tapped. */
  target: 44,
  control: 48,
  /** The widest that a column of content grows on a tablet. */
  column: 680,
} as const;
