import type { ReactNode } from 'react';

import type { Zone } from '@/components/graphs/plot-guides';
import { AbsenceNotice } from '@/features/sampling/absence-notice';
import { useLiveValue } from '@/features/sampling/live-store';
import { useDevices } from '@/features/sync/use-devices';
import type { MetricId } from '@/metrics/catalogue';
import { hasValue } from '@/metrics/reading';

import { GraphCard } from './graph-card';
import { Headline } from './headline';
import { MomentCard } from './moment-card';
import { PeakList } from './peak-list';
import { ScopeControls, type Scope } from './scope';
import { useExplorer } from './use-explorer';
import type { Plotted } from './use-recording';

interface Props {
  series: Plotted;
  scope: Scope;
  caption?: string;
  /** Stands beside the big number. */
  aside?: ReactNode;
  zones?: Zone[];
  /** The group's own readings. */
  children?: ReactNode;
}

/** The high points of these slowed nothing. */
const WITHOUT_PEAKS: readonly MetricId[] = ['battery', 'diskUsed', 'diskFree'];

/** The reading, the ranges, the graph and what explains it. */
export function HistoryPanel({ series, scope, caption, aside, zones, children }: Props) {
  const { metric } = series[0];
  const explorer = useExplorer(series, scope);
  const { recording, drawing, cursor, peak, instant, pick } = explorer;
  const absence = useLiveValue(({ metrics }) => {
    const { reading } = metrics[metric];
    return hasValue(reading) ? undefined : reading;
  });
  const hasTrail = useLiveValue(({ metrics }) => metrics[metric].points.length > 0);
  const hasOtherDevices = useDevices().length > 0;
  const hasGraph = absence !== 'unavailable' || hasTrail || hasOtherDevices || series[0].sourceId !== '';
  const peaks = recording && !WITHOUT_PEAKS.includes(metric) && (
    <PeakList series={series} summaries={recording.summaries} onPick={pick} />
  );

  return (
    <>
      {hasGraph && (
        <Headline
          {...{ series, cursor, peak, caption, aside }}
          lines={drawing.lines}
          isOtherDevice={scope.deviceId !== undefined}
        />
      )}
      {absence && <AbsenceNotice reading={absence} />}
      {hasGraph && <ScopeControls scope={scope} />}
      {hasGraph && <GraphCard series={series} explorer={explorer} zones={zones} />}
      {instant !== undefined && (
        <MomentCard at={instant} series={series} deviceId={scope.deviceId} onClose={() => pick(null)} />
      )}
      {!explorer.isLive && peaks}
      {children}
      {/* Live peaks come and go, and would push the readings about. */}
      {explorer.isLive && peaks}
    </>
  );
}
