import { createContext, use } from 'react';
import type { TextStyle } from 'react-native';

import { withAlpha, withContrast } from './color';
import type { ColorScheme } from './color-scheme';

const light = {
  scheme: 'light' as ColorScheme,
  page: '#ffffff',
  card: '#ffffff',
  highlight: '#fefae0',
  recessed: '#f1ede0',
  /** The chosen part of a recessed control. */
  thumb: '#ffffff',
  hairline: '#e7e1d0',
  /** A control that is off, at 3:1. */
  faint: '#949680',
  text: '#283618',
  quiet: '#4c562c',
  good: '#547133',
  danger: '#96561e',
  accent: '#606c38',
  chosen: '#e2e7d1',
  backdrop: '#28361866',
  cardShadow: '0 6px 20px #2836181a',
  floatShadow: '0 12px 28px #28361829',
};
export type Theme = typeof light;

const dark: Theme = {
  scheme: 'dark',
  page: '#000000',
  card: '#141414',
  highlight: '#1f1f1f',
  recessed: '#1f1f1f',
  thumb: '#3a3a3a',
  hairline: '#2b2b2b',
  faint: '#6b6b6b',
  text: '#f2f2f2',
  quiet: '#9c9c9c',
  good: '#aac987',
  danger: '#e3a570',
  accent: '#88994f',
  chosen: '#262b16',
  backdrop: '#000000b3',
  cardShadow: '',
  floatShadow: '',
};

export const THEMES: Record<ColorScheme, Theme> = { light, dark };
export const ThemeContext = createContext(light);

export function useColors(): Theme {
  return use(ThemeContext);
}

export const SWATCHES = {
  pine: '#283618',
  moss: '#606c38',
  fern: '#80ac4d',
  sand: '#dda15e',
  rust: '#bc6c25',
  blush: '#c17f86',
  lavender: '#9b8ec4',
  heather: '#7d5a6e',
  slate: '#6f92a8',
  lagoon: '#4e8c81',
  ochre: '#c9962f',
};

/** A colour made legible on a scheme: `fill` for lines and icons (3:1), `shade` for text (4.5:1). */
export interface Tones {
  fill: string;
  tint: string;
  shade: string;
}

const tonesByColor = new Map<string, Tones>();

export function tonesOf(color: string, scheme: ColorScheme): Tones {
  const key = scheme + color;
  let tones = tonesByColor.get(key);
  if (!tones) {
    const { card, recessed } = THEMES[scheme];
    const shade = withContrast(color, recessed, 4.5);
    // Thin lines fade on black, so there they take the text's shade.
    const fill = scheme === 'dark' ? shade : withContrast(color, card, 3);
    tones = { fill, tint: withAlpha(fill, 0.2), shade };
    tonesByColor.set(key, tones);
  }
  return tones;
}

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { control: 18, card: 24, round: 999 } as const;
export const TARGET = 44;
export const DURATION = { in: 220, out: 160 } as const;

export const FONTS = {
  serif: 'Fraunces_600SemiBold',
  heavy: 'Outfit_800ExtraBold',
  semibold: 'Outfit_600SemiBold',
  medium: 'Outfit_500Medium',
} as const;

const figures: TextStyle = { fontVariant: ['tabular-nums'] };

export const TEXT_STYLES = {
  masthead: { fontFamily: FONTS.serif, fontSize: 44, lineHeight: 52, letterSpacing: -0.5 },
  largeTitle: { fontFamily: FONTS.heavy, fontSize: 34, lineHeight: 42, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.heavy, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  heading: { fontFamily: FONTS.heavy, fontSize: 20, lineHeight: 26, letterSpacing: -0.2, ...figures },
  largeNumber: { fontFamily: FONTS.heavy, fontSize: 44, lineHeight: 50, letterSpacing: -1, ...figures },
  number: { fontFamily: FONTS.heavy, fontSize: 30, lineHeight: 36, letterSpacing: -0.4, ...figures },
  button: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20, letterSpacing: 0, ...figures },
  label: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18, ...figures },
  caps: {
    fontFamily: FONTS.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  prose: { fontSize: 15, lineHeight: 22 },
} satisfies Record<string, TextStyle>;
