import { useTranslation } from 'react-i18next';

import { Block } from '@/components/ui/block';
import { Card } from '@/components/ui/card';
import { formatTime } from '@/locales/format';
import { HOUR } from '@/metrics/time';

import { BarsPanel } from './bars-panel';
import { dayStart } from './calendar';
import { hourBars } from './bar-totals';
import type { UsageSummary } from './usage-store';

export function HoursCard({ summary }: { summary: UsageSummary }) {
  const { t } = useTranslation();
  const start = dayStart(summary.day);
  const tickOf = (index: number) => formatTime(start + index * HOUR, 'hour');
  return (
    <Card testID="usage-hours">
      <Block label={t('usage.byHour')} />
      <BarsPanel
        key={summary.day}
        label={t('usage.byHour')}
        bars={hourBars(summary)}
        whole={{ name: t('usage.today'), totals: summary.today }}
        nameOf={(index) => t('usage.hourRange', { from: tickOf(index), to: tickOf(index + 1) })}
        tickOf={tickOf}
      />
    </Card>
  );
}
