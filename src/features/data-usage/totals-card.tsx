import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/row';
import { Note, Txt } from '@/components/ui/txt';
import { SPACING } from '@/constants/theme';
import { usePreference } from '@/features/preferences/preferences';
import { formatTime } from '@/locales/format';

import type { Totals } from './buckets';
import { dayOf } from './calendar';
import { PlanMeter } from './plan-meter';
import { PlanSheet } from './plan-sheet';
import type { UsageSummary } from './usage-store';
import { showBytes } from './usage-text';

function Total({ period, totals }: { period: 'today' | 'month'; totals?: Totals }) {
  const { t } = useTranslation();
  const { number, unit } = showBytes(totals?.all.total ?? 'noValue');
  return (
    <View accessible style={styles.total}>
      <Txt variant="caps" tone="quiet">
        {t(`usage.${period}`)}
      </Txt>
      <Txt variant="number" testID={`usage-${period}`}>
        {totals?.all.atLeast && <Note>{t('usage.atLeastPrefix')}</Note>}
        {number}
        <Txt variant="strong" tone="quiet">
          {unit}
        </Txt>
      </Txt>
      {totals?.estimated && <Note>{t('usage.estimated')}</Note>}
    </View>
  );
}

/** Today, this month and the plan. Without a summary it holds their place. */
export function TotalsCard({ summary, note }: { summary?: UsageSummary; note?: string }) {
  const { t } = useTranslation();
  const plan = usePreference('plan');
  const [isEditing, setEditing] = useState(false);
  const notes = summary && [
    t('usage.since', {
      time: formatTime(summary.since, dayOf(summary.since) < summary.day ? 'date' : 'dayAndTime'),
    }),
    summary.month.all.atLeast && t('usage.whyShort'),
  ];
  return (
    <Card look="highlighted">
      <View style={styles.totals}>
        <Total period="today" totals={summary?.today} />
        <Total period="month" totals={summary?.month} />
      </View>
      <Note>{note ?? notes?.filter(Boolean).join(' ')}</Note>
      {summary?.plan && <PlanMeter status={summary.plan} since={summary.since} />}
      <LinkRow
        label={t(plan ? 'usage.plan.edit' : 'usage.plan.setUp')}
        onPress={() => setEditing(true)}
        testID="plan-open"
      />
      {isEditing && <PlanSheet onClose={() => setEditing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  total: { flexGrow: 1, minWidth: '45%' },
});
