import { useLiveValue } from '@/features/sampling/live-store';

import { DetailFrame } from '../detail-frame';
import { HistoryPanel } from '../history-panel';
import { ReadingRows } from '../reading-rows';
import { useScope } from '../scope';
import { plotOf } from '../use-recording';

const LEVEL = plotOf('battery');
const ROWS = ['chargeState', 'batteryHealth', 'batteryCycles'] as const;

export function BatteryDetail() {
  const scope = useScope();
  const hasBattery = useLiveValue(({ metrics }) => metrics.battery.reading !== 'unavailable');
  const hasLowPower = useLiveValue(({ metrics }) => typeof metrics.lowPower.reading === 'number');
  return (
    <DetailFrame metric="battery">
      <HistoryPanel series={LEVEL} scope={scope}>
        {hasBattery && <ReadingRows metrics={hasLowPower ? [...ROWS, 'lowPower'] : ROWS} />}
      </HistoryPanel>
    </DetailFrame>
  );
}
