import { Amount } from '@/components/ui/amount';
import { LiveText } from '@/components/ui/live-text';
import { useUnitChoices } from '@/features/preferences/use-appearance';
import { useLastResult } from '@/hooks/use-last-result';
import { showReading } from '@/locales/format';
import { METRICS, type MetricId } from '@/metrics/catalogue';
import type { Reading } from '@/metrics/reading';

import { liveStore } from './live-store';

/** A metric's reading as a big number. */
export function LiveAmount({ metric, testID }: { metric: MetricId; testID?: string }) {
  const choices = useUnitChoices();
  const show = useLastResult((reading: Reading) => showReading(reading, METRICS[metric].unit, choices));
  const live = (part: 'number' | 'unit') => (
    <LiveText store={liveStore} select={({ metrics }) => show(metrics[metric].reading)[part]} />
  );
  return <Amount shown={{ number: live('number'), unit: live('unit') }} testID={testID} />;
}
