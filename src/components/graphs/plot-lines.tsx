import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { ValueAxis } from './axes';
import { linePaths } from './line-paths';
import type { Line } from './marks';
import { OVERHANG, plotY, usePlotHeight } from './plot-size';
import type { TimeWindow } from './time-window';

interface Props {
  lines: readonly Line[];
  view: TimeWindow;
  axis: ValueAxis;
  width: number;
}

export function PlotLines({ lines, view, axis, width }: Props) {
  const height = usePlotHeight();
  return (
    <Svg width={width + OVERHANG} height={height} style={styles.overGaps}>
      {lines.map((line, index) => {
        const yOf = (value: number) => plotY(axis.shareOf(value, index), height);
        const { band, fill, stroke, dots } = linePaths(line, {
          view,
          width,
          zeroY: plotY(axis.zero, height),
          yOf,
        });
        const color = line.tones.fill;
        return (
          <G key={index} fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Path d={band} fill={line.tones.tint} stroke={color} strokeOpacity={0.5} strokeWidth={0.75} />
            <Path d={fill} fill={color} fillOpacity={line.type === 'bar' ? 1 : 0.16} />
            <Path testID="graph-line" d={stroke} stroke={color} strokeWidth={2} />
            <Path testID="graph-dots" d={dots} stroke={color} strokeWidth={5} />
          </G>
        );
      })}
    </Svg>
  );
}

// A browser would paint an unpositioned picture under the gaps' shading.
const styles = StyleSheet.create({ overGaps: { position: 'relative' } });
