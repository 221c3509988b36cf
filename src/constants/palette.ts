/** Every colour of the app, named by role. */
export const palette = {
  page: '#F7FAF8',
  card: '#FFFFFF',
  hairline: '#E5EFE8',
  field: '#F8FAFC',
  fieldEdge: '#CBD5E1',
  backdrop: 'rgba(15, 23, 42, 0.45)',
  shadow: 'rgba(15, 23, 42, 0.06)',

  text: '#0F172A',
  secondary: '#475569',
  /** Placeholders, and the outline of an empty control. */
  faint: '#64748B',

  /** Green that is text, or that carries white text. */
  brand: '#047857',
  onBrand: '#FFFFFF',
  bar: '#43B05C',
  soft: '#DCFCE7',
  softEdge: '#86EFAC',
  pictureTile: '#ECFDF5',
  star: '#B45309',

  dark: '#1E293B',
  darkTile: '#334155',
  darkTrack: '#475569',
  darkText: '#F5FEF2',
  darkSecondary: '#CBD5E1',
  darkNumber: '#F59E0B',
  darkAccent: '#86EFAC',

  plan: '#0F766E',
  planSoft: '#CCFBF1',

  danger: '#B91C1C',
  notice: '#854D0E',
  noticeSoft: '#FEF3C7',
} as const;

export type ColourRole = keyof typeof palette;

export const bandColours = {
  high26: { text: '#065F46', fill: '#DCFCE7' },
  mid10: { text: '#0F766E', fill: '#CCFBF1' },
  low5: { text: '#854D0E', fill: '#FEF3C7' },
  veryLow: { text: '#475569', fill: '#F1F5F9' },
} as const;

export const bmiColours = {
  underweight: '#3B82F6',
  normal: palette.bar,
  overweight: '#F59E0B',
  obese: '#EF4444',
} as const;

/** The segments of a stacked bar on the dark card, in order. */
export const segmentColours = [
  '#86EFAC',
  '#7DD3FC',
  '#FDE68A',
  '#C4B5FD',
  '#2DD4BF',
  '#E2E8F0',
] as const;
