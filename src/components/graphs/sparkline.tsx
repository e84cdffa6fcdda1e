import type { StoreApi } from 'zustand';

import type { Tones } from '@/constants/theme';
import { useLastResult } from '@/hooks/use-last-result';
import { useLiveProp } from '@/hooks/use-live-prop';
import type { GraphType } from '@/metrics/kinds';
import type { Point } from '@/metrics/reading';

import { Path, Svg } from './spark-elements';
import { SPARK_HEIGHT, SPARK_WIDTH, sparkPaths } from './spark-paths';

interface Props<State> {
  store: StoreApi<State>;
  select: (state: State) => readonly Point[];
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
export function Sparkline<State>({ store, select, type, tones, ceiling, height, width }: Props<State>) {
  const pathsOf = useLastResult((points: readonly Point[]) => sparkPaths(points, type, ceiling));
  const fill = useLiveProp('d', store, (state) => pathsOf(select(state)).fill);
  const stroke = useLiveProp('d', store, (state) => pathsOf(select(state)).stroke);
  return (
    <Svg aria-hidden width={width ?? '100%'} height={height} viewBox={VIEW_BOX} preserveAspectRatio="none">
      <Path {...fill} fill={type === 'bar' ? tones.fill : tones.tint} />
      <Path
        {...stroke}
        fill="none"
        stroke={tones.fill}
        strokeWidth={1.75}
        strokeLinecap="round"
        strokeLinejoin="round"
        vectorEffect="non-scaling-stroke"
      />
    </Svg>
  );
}
