import type { ColorScheme } from '@/constants/color-scheme';
import { THEMES } from '@/constants/theme';

export const WIDGET_SIZES = ['small', 'medium', 'large'] as const;
export type WidgetSize = (typeof WIDGET_SIZES)[number];

/** As app.json declares them. */
export const WIDGET_NAMES = { small: 'SmallWidget', medium: 'MediumWidget', large: 'LargeWidget' } as const;

/** The system picks the scheme when it draws, so a face carries both. */
type Ink = Record<ColorScheme, string>;
export type Palette = Record<'card' | 'text' | 'quiet' | 'hairline', Ink>;

const ink = (name: keyof Palette): Ink => ({ light: THEMES.light[name], dark: THEMES.dark[name] });

export const PALETTE: Palette = {
  card: ink('card'),
  text: ink('text'),
  quiet: ink('quiet'),
  hairline: ink('hairline'),
};

export interface Figure {
  label: string;
  text: string;
}

export interface Tile extends Figure {
  key: string;
  color: Ink;
  /** The graph, oldest first: heights up to 1, and 0 only where nothing was recorded. */
  columns: number[];
}

/** All that one widget shows, ready to draw. iOS stores it as a property list, which cannot hold null. */
export interface Face {
  size: WidgetSize;
  /** Empty on a locked face. */
  tiles: Tile[];
  /** What a locked face says. */
  notice?: Figure;
  stats: Figure[];
  /** The time that the graphs cover, or '' on a face without graphs. */
  period: string;
  asOf: string;
  /** The whole face in words, for a screen reader. */
  spoken: string;
  url: string;
  palette: Palette;
}

export type WidgetSnapshot = Record<WidgetSize, Face>;

/** The status bar as the Live Activity shows it. */
export interface MirrorFace {
  items: Figure[];
  asOf: string;
}
