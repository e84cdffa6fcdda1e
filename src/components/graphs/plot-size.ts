import { useWindowDimensions } from 'react-native';

/** Keeps a stroke at either end of the scale whole. */
export const PLOT_INSET = 8;
/** Keeps the newest dot whole. */
export const OVERHANG = 3;
export const TIME_AXIS_HEIGHT = 20;

/** Taller where the window has the room, as on a tablet or a desktop. */
export function usePlotHeight(): number {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) < 700 ? 196 : 300;
}

/** Where a share of the value axis lies in a plot of a height. */
export const plotY = (share: number, height: number): number =>
  PLOT_INSET + share * (height - 2 * PLOT_INSET);
