export interface TimeWindow {
  from: number;
  to: number;
}

export const lengthOf = ({ from, to }: TimeWindow): number => to - from;

/** Moves a window inside `bounds`. One that fills them is no zoom at all, which is null. */
export function fitWindow(view: TimeWindow, bounds: TimeWindow): TimeWindow | null {
  const length = Math.round(lengthOf(view));
  if (length >= lengthOf(bounds)) return null;
  const from = Math.min(Math.max(Math.round(view.from), bounds.from), bounds.to - length);
  return { from, to: from + length };
}

/** Magnifies by `factor` around `focus`, a share of the width, down to a length of `shortest`. */
export function zoomWindow(view: TimeWindow, factor: number, focus: number, shortest: number): TimeWindow {
  const before = lengthOf(view);
  const length = Math.max(before / factor, Math.min(shortest, before));
  const from = view.from + (before - length) * focus;
  return { from, to: from + length };
}

/** Moves later by a share of the window's length. */
export function panWindow(view: TimeWindow, share: number): TimeWindow {
  const shift = lengthOf(view) * share;
  return { from: view.from + shift, to: view.to + shift };
}
