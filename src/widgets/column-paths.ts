const STEP = 10;
const WIDTH = 7;
/** The height of the mark that stands for unrecorded time. */
const BLANK = 2;

/** A tile's graph as two SVG paths in a box that is stretched to fit. */
export function columnPaths(columns: readonly number[], height: number) {
  let recorded = '';
  let blank = '';
  columns.forEach((share, index) => {
    const top = height - Math.max(BLANK, Math.round(share * height));
    const column = `M${index * STEP} ${height}V${top}h${WIDTH}V${height}`;
    if (share > 0) recorded += column;
    else blank += column;
  });
  return { recorded, blank, viewBox: `0 0 ${(columns.length - 1) * STEP + WIDTH} ${height}` };
}
