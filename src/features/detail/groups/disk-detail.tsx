import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Segments } from '@/components/ui/segments';

import { DetailFrame } from '../detail-frame';
import { HistoryPanel } from '../history-panel';
import { ReadingRows } from '../reading-rows';
import { useScope } from '../scope';
import { plotOf } from '../use-recording';

const PLOTS = {
  used: plotOf('diskUsed'),
  free: plotOf('diskFree'),
  activity: plotOf('diskRead', 'diskWrite'),
};
const VIEWS = ['used', 'free', 'activity'] as const;
const ROWS = ['diskUsed', 'diskFree', 'diskTotal', 'diskRead', 'diskWrite'] as const;

export function DiskDetail() {
  const { t } = useTranslation();
  const scope = useScope();
  const [view, setView] = useState<(typeof VIEWS)[number]>('used');
  const options = VIEWS.map((value) => ({
    value,
    label: t(`detail.disk.${value}`),
    testID: `disk-${value}`,
  }));
  return (
    <DetailFrame metric={PLOTS[view][0].metric}>
      <Segments label={t('detail.view')} options={options} value={view} onChange={setView} />
      <HistoryPanel series={PLOTS[view]} scope={scope}>
        <ReadingRows metrics={ROWS} />
      </HistoryPanel>
    </DetailFrame>
  );
}
