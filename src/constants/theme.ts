import type { TextStyle } from 'react-native';

export const colors = {
  background: '#08090C',
  surface: '#13151B',
  raisedSurface: '#1C1F28',
  track: '#262A35',
  glass: 'rgba(255,255,255,0.055)',
  footer: 'rgba(14,16,21,0.88)',
  scrim: 'rgba(0,0,0,0.64)',
  border: 'rgba(255,255,255,0.07)',
  strongBorder: 'rgba(255,255,255,0.14)',
  text: '#F6F7FB',
  secondaryText: 'rgba(246,247,251,0.66)',
  placeholderText: 'rgba(246,247,251,0.52)',
  textOnAccent: '#06101C',
  success: '#67E8B6',
  warning: '#FFD166',
  danger: '#FF7A8E',
  transparent: 'transparent',
} as const;

export const accentColors = {
  blue: '#4DA3FF',
  mint: '#5EDDB0',
  orange: '#FFB067',
  violet: '#BE9BFF',
  pink: '#FF9AC8',
  cyan: '#5AD7EE',
} as const;

export type AccentName = keyof typeof accentColors;

/** Distinguishes the series of a chart and the routes of a map: one colour for each destination. */
export const seriesColors = [
  accentColors.blue,
  accentColors.violet,
  accentColors.mint,
  accentColors.orange,
  accentColors.pink,
  accentColors.cyan,
  '#BFE36B',
  colors.warning,
  colors.danger,
  colors.text,
] as const;

export interface Tint {
  color: string;
  fill: string;
  border: string;
}

/** `color` must be `#RRGGBB`. */
export function applyOpacity(color: string, opacity: number): string {
  return `${color}${Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0')}`;
}

export function createTint(color: string): Tint {
  return { color, fill: applyOpacity(color, 0.14), border: applyOpacity(color, 0.38) };
}

export const spacing = { page: 18, section: 18, card: 14, gap: 10, tightGap: 6 } as const;

export const radii = { card: 17, panel: 20, button: 15, tag: 8, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Large system text scales up to this factor; beyond it, rows of figures no longer fit a phone. */
export const MAX_FONT_SCALE = 1.5;

export const fonts = { text: 'Manrope', numeric: 'JetBrains Mono' } as const;

export const textVariants = {
  display: { fontSize: 30, lineHeight: 38, fontWeight: '800' },
  title: { fontSize: 26, lineHeight: 34, fontWeight: '800' },
  figure: { fontSize: 21, lineHeight: 27, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '500' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
