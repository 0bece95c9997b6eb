export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 } as const;

export const radii = {
  tile: 12,
  input: 14,
  button: 16,
  card: 18,
  highlightCard: 26,
  sheet: 28,
  pill: 999,
} as const;

/** Heights are minimums wherever the element holds text that scales. */
export const sizes = {
  button: 54,
  input: 52,
  row: 58,
  iconTile: 38,
  touchTarget: 44,
  tabBar: 68,
} as const;

export const typography = {
  largeTitle: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.5 },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '600', letterSpacing: -0.3 },
  subheading: { fontSize: 19, lineHeight: 24, fontWeight: '600', letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  footnote: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const;

export const MAX_FONT_SCALE = 2;
export const DISABLED_OPACITY = 0.45;

export const motion = {
  pressedScale: 0.985,
  pressMs: 90,
  sheetMs: 220,
  pulseMs: 1800,
} as const;
