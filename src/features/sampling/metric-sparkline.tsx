import { Sparkline } from '@/components/graphs/sparkline';
import { useKindLook } from '@/features/preferences/use-appearance';
import { METRICS, type MetricId } from '@/metrics/catalogue';
import { hasValue } from '@/metrics/reading';

import { useLiveValue, type LiveMetric } from './live-store';

interface Props {
  metric: MetricId;
  /** One fan or device, in place of the one that leads. */
  sourceId?: string;
  height: number;
}

const CAPACITY: Partial<Record<MetricId, MetricId>> = { diskUsed: 'diskTotal', swap: 'swapTotal' };

function ceilingOf(metric: MetricId, metrics: Record<MetricId, LiveMetric>): number | undefined {
  const { unit } = METRICS[metric];
  if (unit === 'percent' || unit === 'celsius') return 100;
  const capacity = CAPACITY[metric] && metrics[CAPACITY[metric]].reading;
  return hasValue(capacity) ? capacity : undefined;
}

/** A metric's last samples, in the owner's colour and graph type. */
export function MetricSparkline({ metric, sourceId, height }: Props) {
  const { tones, graphType } = useKindLook(METRICS[metric].kind);
  const ceiling = useLiveValue(({ metrics }) => ceilingOf(metric, metrics));
  const points = useLiveValue(
    ({ metrics }) => (metrics[metric].sources.find(({ id }) => id === sourceId) ?? metrics[metric]).points,
  );
  return <Sparkline points={points} type={graphType} tones={tones} ceiling={ceiling} height={height} />;
}
