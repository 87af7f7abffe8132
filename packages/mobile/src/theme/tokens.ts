import type { TextStyle } from 'react-native';

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
};

export const radii = { option: 12, card: 16, sheet: 22, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

/** The text scale limit where space is fixed, as in a header or beside the ring. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

export const shadows = {
  card: '0 1px 3px rgba(0, 0, 0, 0.06)',
  floating: '0 2px 8px rgba(0, 0, 0, 0.16)',
  sheet: '0 -4px 16px rgba(0, 0, 0, 0.12)',
};

export const typography = {
  title: {
    fontSize: 32,
    lineHeight: 38,
    fontWeight: '700',
    letterSpacing: -0.6,
  },
  heading: {
    fontSize: 22,
    lineHeight: 28,
    fontWeight: '700',
    letterSpacing: -0.4,
  },
  subheading: {
    fontSize: 19,
    lineHeight: 24,
    fontWeight: '700',
    letterSpacing: -0.3,
  },
  rowTitle: {
    fontSize: 17,
    lineHeight: 22,
    fontWeight: '600',
    letterSpacing: -0.2,
  },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: {
    fontSize: 16,
    lineHeight: 22,
    fontWeight: '600',
    letterSpacing: -0.2,
  },
  callout: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  sectionHeader: {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: '600',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  chip: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
