export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

/** From the screen's sides to its content. */
export const GUTTER = space.lg;

export const radius = {
  control: 12,
  row: 14,
  card: 16,
  hero: 22,
  pill: 999,
} as const;

/** The least width and height of anything that can be tapped. */
export const TARGET = 44;

export const motionMs = { bar: 750, popUp: 200 } as const;
