import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Gauge } from '@/components/graphs/gauge';
import { Row } from '@/components/ui/row';
import { Segments } from '@/components/ui/segments';
import { Txt } from '@/components/ui/txt';
import { useKindLook, useUnitChoices } from '@/features/preferences/use-appearance';
import { useLiveValue, useReading } from '@/features/sampling/live-store';
import { valueText } from '@/locales/format';
import type { MetricId } from '@/metrics/catalogue';
import { hasValue } from '@/metrics/reading';
import { THERMAL_STATES } from '@/metrics/snapshot';

import { CoreLoads } from '../core-loads';
import { DetailFrame } from '../detail-frame';
import { HistoryPanel } from '../history-panel';
import { useScope } from '../scope';
import { plotOf } from '../use-recording';

/** The gauge runs from room temperature to where processors throttle, in °C. */
const COOLEST = 20;
const HOTTEST = 100;

const VIEWS = { cpu: 'load', cpuClock: 'clock', cpuTemp: 'temperature' } as const;
type View = keyof typeof VIEWS;

/** Whether the device gives a metric, or gave it before the helper went away. */
function useIsGiven(metric: MetricId): boolean {
  return useLiveValue(
    ({ metrics }) => hasValue(metrics[metric].reading) || metrics[metric].points.length > 0,
  );
}

/** The temperature, or a phone's thermal state where it gives none. */
function HeatGauge({ metric }: { metric: 'cpuTemp' | 'thermal' }) {
  const { t } = useTranslation();
  const { tones } = useKindLook('cpuTemp');
  const choices = useUnitChoices();
  const reading = useReading(metric);
  const shareOf = (value: number) =>
    metric === 'thermal' ? (value + 1) / THERMAL_STATES.length : (value - COOLEST) / (HOTTEST - COOLEST);
  return (
    <Gauge
      testID="cpu-temp"
      label={t(`metrics.names.${metric}`)}
      text={valueText(metric, reading, choices)}
      share={hasValue(reading) ? shareOf(reading) : undefined}
      color={tones.fill}
    />
  );
}

export function ProcessorDetail() {
  const { t } = useTranslation();
  const scope = useScope();
  const [chosen, choose] = useState<View>();
  const hasClock = useIsGiven('cpuClock');
  const hasThermal = useIsGiven('thermal');
  const hasTemperature = useIsGiven('cpuTemp');
  const lacksLoad = useLiveValue(({ metrics }) => metrics.cpu.reading === 'unavailable');
  const lacksSensor = useLiveValue(({ metrics }) => metrics.cpuTemp.reading === 'unavailable');

  const given = { cpu: !(lacksLoad && hasClock), cpuClock: hasClock, cpuTemp: hasTemperature };
  const views = (Object.keys(VIEWS) as View[]).filter((view) => given[view]);
  const metric = views.find((view) => view === chosen) ?? views[0]!;
  const options = views.map((value) => ({ value, label: t(`detail.processor.${VIEWS[value]}`) }));
  const gauge = (hasThermal || !lacksSensor) && (
    <HeatGauge metric={hasThermal && !hasTemperature ? 'thermal' : 'cpuTemp'} />
  );
  // With nothing to graph there is no big number for the gauge to stand beside.
  const isGaugeApart = !gauge || (lacksLoad && metric === 'cpu');

  return (
    <DetailFrame metric={metric}>
      {views.length > 1 && (
        <Segments label={t('detail.view')} options={options} value={metric} onChange={choose} />
      )}
      <HistoryPanel series={plotOf(metric)} scope={scope} aside={!isGaugeApart && gauge}>
        {isGaugeApart && (
          <Row label={t('detail.processor.temperature')}>
            {gauge || (
              <Txt tone="quiet" testID="cpu-temp">
                {t('detail.processor.noTemperature')}
              </Txt>
            )}
          </Row>
        )}
        <CoreLoads />
      </HistoryPanel>
    </DetailFrame>
  );
}
