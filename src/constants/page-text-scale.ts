/** A phone scales text itself. */
export const PAGE_TEXT_SCALE: number = 1;
