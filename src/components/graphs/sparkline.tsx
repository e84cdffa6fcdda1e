import Svg, { Path } from 'react-native-svg';

import type { Tones } from '@/constants/theme';
import type { GraphType } from '@/metrics/kinds';
import type { Point } from '@/metrics/reading';

import { SPARK_HEIGHT, SPARK_WIDTH, sparkPaths } from './spark-paths';

interface Props {
  points: readonly Point[];
  type: GraphType;
  tones: Tones;
  /** The top of the scale. Without it, the highest point reaches the top. */
  ceiling?: number;
  height: number;
  /** Without it, the sparkline fills its parent's width. */
  width?: number;
}

const VIEW_BOX = `0 0 ${SPARK_WIDTH} ${SPARK_HEIGHT}`;

/** Decoration beside a number, so screen readers skip it. */
export function Sparkline({ points, type, tones, ceiling, height, width }: Props) {
  const { stroke, fill } = sparkPaths(points, type, ceiling);
  return (
    <Svg aria-hidden width={width ?? '100%'} height={height} viewBox={VIEW_BOX} preserveAspectRatio="none">
      {type !== 'line' && <Path d={fill} fill={type === 'bar' ? tones.fill : tones.tint} />}
      {type !== 'bar' && (
        <Path
          d={stroke}
          fill="none"
          stroke={tones.fill}
          strokeWidth={1.75}
          strokeLinecap="round"
          strokeLinejoin="round"
          vectorEffect="non-scaling-stroke"
        />
      )}
    </Svg>
  );
}
