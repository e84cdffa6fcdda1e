import { sparkPaths } from './spark-paths';

const points = (...seconds) => seconds.map((second) => ({ at: second * 1000, span: 1000, value: 50 }));

it('breaks the line and the area at a gap, and draws a lone point as a dot', () => {
  const { stroke, fill } = sparkPaths(points(1, 2, 60), 'area', 100);
  expect(stroke).toBe('M5 100h0L300 100M595 100h0');
  expect(fill.match(/Z/g)).toHaveLength(2);
});

it('draws a flat line for values that are all 0', () => {
  expect(sparkPaths([{ at: 0, span: 1000, value: 0 }], 'line').stroke).toBe('M595 192h0');
});
