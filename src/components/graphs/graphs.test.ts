import fc from 'fast-check';

import { DAY, HOUR, SECOND } from '@/metrics/time';

import { timeTicks, valueAxis } from './axes';
import { linePaths } from './line-paths';
import { findGaps, stopAt, stopsOf } from './marks';
import { fitWindow, lengthOf, panWindow, zoomWindow } from './time-window';

const METRIC = { tempUnit: 'celsius', netUnit: 'bytes' };
const mark = (at, value, more = {}) => ({
  at,
  span: SECOND,
  value,
  min: value,
  max: value,
  maxAt: at,
  ...more,
});
const labels = ({ ticks }) => ticks.map(({ label }) => label);
const view = { from: 0, to: 100 * SECOND };
const frame = { view, width: 100, zeroY: 100, yOf: (value) => 100 - value };

describe('axes', () => {
  test('values are round in the unit shown', () => {
    expect(labels(valueAxis([12], 'percent', METRIC))).toEqual(['100%', '75%', '50%', '25%', '0']);
    expect(labels(valueAxis([330_000], 'networkRate', { ...METRIC, netUnit: 'bits' }))).toEqual([
      '3 Mbit/s',
      '2 Mbit/s',
      '1 Mbit/s',
      '0',
    ]);
    expect(labels(valueAxis([80], 'celsius', { ...METRIC, tempUnit: 'fahrenheit' }))[0]).toBe('200 °F');
  });

  test('mirrored lines always fit, each on its own side and to one scale', () => {
    const rate = fc.double({ min: 0, max: 1e12, noNaN: true });
    fc.assert(
      fc.property(rate, rate, (down, up) => {
        const { shareOf, zero, ticks } = valueAxis([down, up], 'networkRate', METRIC);
        expect(shareOf(down, 0)).toBeGreaterThan(-1e-9);
        expect(shareOf(up, 1)).toBeLessThan(1 + 1e-9);
        expect(zero - shareOf(down, 0)).toBeCloseTo(shareOf(down, 1) - zero);
        expect(ticks.length).toBeLessThanOrEqual(8);
      }),
    );
  });

  test('times never crowd, and days begin at local midnight', () => {
    const start = fc.integer({ min: Date.UTC(2021, 0), max: Date.UTC(2031, 0) });
    fc.assert(
      fc.property(start, fc.integer({ min: 10 * SECOND, max: 30 * DAY }), (from, length) => {
        const ticks = timeTicks({ from, to: from + length }, 240);
        expect(ticks.length).toBeGreaterThan(0);
        ticks.slice(1).forEach(({ share }, index) => {
          expect((share - ticks[index].share) * 240).toBeGreaterThan(36);
          if (length > 3 * DAY) expect(new Date(Math.round(from + share * length)).getHours()).toBe(0);
        });
      }),
    );
  });
});

describe('lines', () => {
  const marks = [mark(1000, 10), mark(2000, 10), mark(3000, 10), mark(4000, 10), mark(50_000, 30)];

  test('break at a gap, and a lone sample is a dot', () => {
    const { stroke, dots, fill } = linePaths({ marks, type: 'area' }, frame);
    expect(stroke).toBe('M0.5 90L1.5 90L2.5 90L3.5 90');
    expect(fill).toBe(`${stroke}V100H0.5Z`);
    expect(dots).toBe('M49.5 70h0.01');
  });

  test.each(['line', 'bar', 'area'])('a %s keeps a spike that its average hides', (type) => {
    const hours = [1, 2, 3].map((hour) => mark(hour * HOUR, 5, { span: HOUR, max: hour === 2 ? 99 : 6 }));
    const { band } = linePaths({ marks: hours, type }, { ...frame, view: { from: 0, to: 3 * HOUR } });
    expect(band).toMatch(/[ V]1[Lh]/);
  });

  test('a gap is time that neither line recorded', () => {
    const other = { marks: [mark(20_000, 1)] };
    expect(findGaps([{ marks }, other], view, 3000)).toEqual([
      { from: 4000, to: 19_000 },
      { from: 20_000, to: 49_000 },
      { from: 50_000, to: 100_000 },
    ]);
    expect(findGaps([{ marks }], { from: 0, to: 52_000 }, 3000)).toHaveLength(1);
  });

  test('the cursor rests in a gap unless a dot is within reach', () => {
    const stops = stopsOf([{ marks }], findGaps([{ marks }], view, 3000));
    expect(stopAt(stops, 2000).mark.at).toBe(2000);
    expect(stopAt(stops, 30_000, 3000)).toEqual({ from: 4000, to: 49_000 });
    expect(stopAt(stops, 52_000, 3000).mark.value).toBe(30);
  });
});

test('zooming keeps the time under the pointer, and no move leaves the range', () => {
  const number = (min, max) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(number(1.01, 500), number(0, 1), number(-50, 50), (factor, focus, pan) => {
      const zoomed = zoomWindow(view, factor, focus, 10 * SECOND);
      expect(zoomed.from + focus * lengthOf(zoomed)).toBeCloseTo(focus * view.to);
      const { from, to } = fitWindow(panWindow(zoomed, pan), view);
      expect([from >= 0, to <= view.to, to - from >= 10 * SECOND]).toEqual([true, true, true]);
    }),
  );
  expect(fitWindow(zoomWindow(view, 0.5, 0.3, SECOND), view)).toBeNull();
});
