import { Sparkline } from '@/components/graphs/sparkline';
import { useKindLook } from '@/features/preferences/use-appearance';
import { METRICS, type MetricId } from '@/metrics/catalogue';

import { graphCeiling, liveSeries } from './live-series';
import { liveStore, useLiveValue } from './live-store';

interface Props {
  metric: MetricId;
  /** One fan or device, in place of the one that leads. */
  sourceId?: string;
  height: number;
  width?: number;
}

/** A metric's last samples, in the owner's colour and graph type. */
export function MetricSparkline({ metric, sourceId, height, width }: Props) {
  const { tones, graphType } = useKindLook(METRICS[metric].kind);
  const ceiling = useLiveValue(({ metrics }) => graphCeiling(metric, metrics));
  return (
    <Sparkline
      store={liveStore}
      select={({ metrics }) => liveSeries(metrics[metric], sourceId).points}
      type={graphType}
      {...{ tones, ceiling, height, width }}
    />
  );
}
