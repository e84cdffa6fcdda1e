const USUAL_FONT_SIZE = 16;

/** The browser's font size setting, which text sized in pixels would ignore. */
export const PAGE_TEXT_SCALE = Math.max(
  1,
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE,
);
