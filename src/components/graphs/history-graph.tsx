import { max } from 'd3-array';
import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { sliderProps } from '@/components/ui/input-props';
import type { NumberUnit, UnitChoices } from '@/metrics/units';

import { valueAxis } from './axes';
import { graphGesture, graphKeys, type GraphControls } from './graph-controls';
import { markAt, middleOf, overlapOf, stopAt, type Gap, type Line, type Stop } from './marks';
import { CursorDot, CursorRule } from './plot-cursor';
import { GapShades, LineNames, TimeGuides, ValueGuides, type Zone } from './plot-guides';
import { PlotLines } from './plot-lines';
import { PlotMotion } from './plot-motion';
import { OVERHANG, plotY, TIME_AXIS_HEIGHT, usePlotHeight } from './plot-size';
import { lengthOf, panWindow, zoomWindow, type TimeWindow } from './time-window';
import { useMouse } from './use-mouse';

interface Props {
  /** One line, or two that mirror each other. */
  lines: readonly Line[];
  gaps: readonly Gap[];
  stops: readonly Stop[];
  zones?: Zone[];
  unit: NumberUnit;
  choices: UnitChoices;
  view: TimeWindow;
  /** With the value axis's labels. 0 until it is measured. */
  fullWidth: number;
  /** How far it zooms in, in milliseconds. */
  shortest: number;
  isZoomed: boolean;
  isLive: boolean;
  /** Changes when the graph shows something else. */
  subject: string;
  cursor: Stop | undefined;
  /** What a screen reader says of the whole, and of the cursor. */
  summary: string;
  cursorText: string | undefined;
  onPick(at: number): void;
  onHover(at: number | null): void;
  onMove(change: (view: TimeWindow) => TimeWindow): void;
  onReset(): void;
}

/** How many pixels from a lone dot still count as on it. */
const REACH = 3;

export function HistoryGraph(props: Props) {
  const { lines, gaps, stops, zones, unit, choices, view, shortest, isZoomed, isLive, cursor } = props;
  const { fullWidth, subject, summary, cursorText, onPick, onHover, onMove, onReset } = props;
  const height = usePlotHeight() + TIME_AXIS_HEIGHT;
  const surface = useRef<View>(null);
  const width = Math.max(1, fullWidth - (unit === 'percent' || unit === 'celsius' ? 38 : 60));
  const msPerPixel = lengthOf(view) / width;
  const index = cursor ? stops.indexOf(cursor) : -1;

  const shareAt = (x: number) => Math.min(1, Math.max(0, x / width));
  const timeAt = (x: number) => {
    const at = view.from + shareAt(x) * lengthOf(view);
    const stop = stopAt(stops, at, REACH * msPerPixel);
    // The time under the pointer, where it can be: the middle of a wide stop would leave the view on zooming in.
    return stop ? Math.min(stop.to, Math.max(stop.from + 1, at)) : at;
  };
  const cursorX = cursor && (middleOf(cursor, view) - view.from) / msPerPixel;

  const controls: GraphControls = {
    isZoomed,
    pick: (x) => onPick(timeAt(x)),
    hover: (x) => onHover(x === null ? null : timeAt(x)),
    zoom: (factor, x = cursorX ?? width) => onMove((now) => zoomWindow(now, factor, shareAt(x), shortest)),
    pan: (pixels) => onMove((now) => panWindow(now, pixels / width)),
    reset: onReset,
    step(count) {
      const wanted = (index < 0 ? stops.length : index) + count;
      const stop = stops[Math.min(stops.length - 1, Math.max(0, wanted))];
      if (stop) onPick(middleOf(stop, view));
      if (isZoomed && stop === cursor) onMove((now) => panWindow(now, Math.sign(count) / 4));
    },
  };
  useMouse(surface, controls);

  return (
    <GestureDetector gesture={graphGesture(controls)} touchAction="pan-y">
      <View
        ref={surface}
        testID="graph"
        {...sliderProps(controls.step, graphKeys(controls))}
        aria-label={summary}
        aria-valuemin={0}
        aria-valuemax={stops.length}
        aria-valuenow={index < 0 ? stops.length : index + 1}
        aria-valuetext={cursorText}
        style={{ height }}
      >
        {fullWidth > 0 && (
          <Plot
            {...{ lines, gaps, zones, unit, choices, view, subject, width, cursor, cursorX }}
            glides={isLive && !isZoomed}
          />
        )}
      </View>
    </GestureDetector>
  );
}

type Drawn = 'lines' | 'gaps' | 'zones' | 'unit' | 'choices' | 'view' | 'subject' | 'cursor';

interface PlotProps extends Pick<Props, Drawn> {
  width: number;
  cursorX: number | undefined;
  glides: boolean;
}

/** A hook of its own, so that a moving cursor keeps the same axis and redraws no line. */
function useValueAxis(lines: readonly Line[], unit: NumberUnit, choices: UnitChoices) {
  const [first = 0, second] = lines.map((line) => max(line.marks, (mark) => mark.max) ?? 0);
  return useMemo(
    () => valueAxis(second === undefined ? [first] : [first, second], unit, choices),
    [first, second, unit, choices],
  );
}

function Plot({
  lines,
  gaps,
  zones,
  unit,
  choices,
  view,
  subject,
  width,
  cursor,
  cursorX,
  glides,
}: PlotProps) {
  const axis = useValueAxis(lines, unit, choices);
  const height = usePlotHeight();
  return (
    <View aria-hidden style={styles.layers}>
      <ValueGuides axis={axis} zones={zones} width={width} />
      <View style={[styles.clip, { width: width + OVERHANG, height }]}>
        <PlotMotion subject={subject} liveView={glides ? view : undefined} width={width}>
          <GapShades gaps={gaps} view={view} width={width} />
          <PlotLines lines={lines} view={view} axis={axis} width={width} />
        </PlotMotion>
      </View>
      <LineNames lines={lines} />
      <TimeGuides view={view} width={width} />
      {cursor && cursorX !== undefined && overlapOf(cursor, view) > 0 && (
        <>
          <CursorRule x={cursorX} />
          {lines.map(({ marks, tones }, line) => {
            const mark = markAt(marks, cursor);
            const y = mark && plotY(axis.shareOf(mark.value, line), height);
            return y !== undefined && <CursorDot key={line} x={cursorX} y={y} color={tones.fill} />;
          })}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layers: { flex: 1, pointerEvents: 'none' },
  clip: { overflow: 'hidden' },
});
