import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';

extend([a11y]);

/** Moves a colour's lightness away from `ground`, keeping its hue, until their contrast is `ratio`. */
export function withContrast(color: string, ground: string, ratio: number): string {
  const step = colord(ground).isDark() ? 1 : -1;
  const { h, s, l } = colord(color).toHsl();
  let shade = colord(color);
  for (let lightness = l; shade.contrast(ground) < ratio && lightness >= 0 && lightness <= 100;) {
    lightness += step;
    shade = colord({ h, s, l: lightness });
  }
  return shade.toHex();
}

export function withAlpha(color: string, alpha: number): string {
  return colord(color).alpha(alpha).toHex();
}
