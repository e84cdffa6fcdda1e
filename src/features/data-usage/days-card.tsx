import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Block } from '@/components/ui/block';
import { Card } from '@/components/ui/card';
import { ProBadge } from '@/components/ui/pro-badge';
import { RoundButton } from '@/components/ui/round-button';
import { LinkRow } from '@/components/ui/row';
import { formatTime } from '@/locales/format';

import { dayBars, firstDay } from './bar-totals';
import { BarsPanel } from './bars-panel';
import { dayStart, monthOf } from './calendar';
import { MONTHS_KEPT } from './ledger';
import { TrafficTable } from './traffic-table';
import type { UsageSummary } from './usage-store';

export function DaysCard({ summary }: { summary: UsageSummary }) {
  const { t } = useTranslation();
  const [shift, setShift] = useState(0);
  const month = monthOf(summary.day, shift);
  const { bars, totals } = dayBars(summary, month);
  const startOf = (index: number) => dayStart(month.first + index);
  const pager = (
    <>
      <RoundButton
        icon={ChevronLeft}
        label={t('usage.earlierMonth')}
        disabled={shift <= -MONTHS_KEPT || firstDay(summary) >= month.first}
        onPress={() => setShift(shift - 1)}
      />
      <RoundButton
        icon={ChevronRight}
        label={t('usage.laterMonth')}
        disabled={shift === 0}
        onPress={() => setShift(shift + 1)}
      />
    </>
  );
  return (
    <Card testID="usage-days">
      <Block label={t('usage.byDay')} aside={pager} />
      <BarsPanel
        key={month.first}
        label={t('usage.byDay')}
        bars={bars}
        whole={{ name: formatTime(startOf(0), 'month'), totals }}
        nameOf={(index) => formatTime(startOf(index), 'date')}
        tickOf={(index) => formatTime(startOf(index), 'day')}
      />
    </Card>
  );
}

/** Without Pro: the month's split, and the way to its days. */
export function MonthCard({ summary }: { summary: UsageSummary }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Block label={t('usage.month')}>
        <TrafficTable totals={summary.month} />
      </Block>
      <LinkRow
        label={t('usage.byDay')}
        note={t('usage.byDayLocked')}
        onPress={() => router.push('/pro')}
        testID="usage-days-locked"
        reading={<ProBadge />}
      />
    </Card>
  );
}
