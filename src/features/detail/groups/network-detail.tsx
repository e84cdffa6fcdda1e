import { UsageSection } from '@/features/data-usage/usage-section';

import { DetailFrame } from '../detail-frame';
import { HistoryPanel } from '../history-panel';
import { InterfaceList } from '../interface-list';
import { useScope } from '../scope';
import { plotOf } from '../use-recording';

const RATES = plotOf('netDown', 'netUp');

export function NetworkDetail() {
  const scope = useScope();
  return (
    <DetailFrame metric="netDown">
      <HistoryPanel series={RATES} scope={scope}>
        <UsageSection />
        <InterfaceList />
      </HistoryPanel>
    </DetailFrame>
  );
}
