import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Txt } from '@/components/ui/txt';
import { useGate } from '@/features/entitlement/gate';
import { setPreference } from '@/features/preferences/preferences';
import { useFocusedStore } from '@/hooks/use-focused-store';

import { DaysCard, MonthCard } from './days-card';
import { HoursCard } from './hours-card';
import { PlanNotice } from './plan-notice';
import { TotalsCard } from './totals-card';
import { useUsage } from './usage-store';

/** Data usage on the Network screen: a run of cards for a parent that spaces them. */
export function UsageSection() {
  const { t } = useTranslation();
  const allows = useGate();
  const { summary, saveFailed } = useFocusedStore(useUsage, (state) => state);
  // The bars start below the fold, so the screen's first frame does not wait for them.
  const showsBars = useDeferredValue(true, false);

  if (summary === 'off') {
    return (
      <Notice title={t('usage.title')} body={t('usage.absent.off')}>
        <Button label={t('usage.turnOn')} onPress={() => setPreference('countUsage', true)} />
      </Notice>
    );
  }
  const counted = typeof summary === 'string' ? undefined : summary;
  const Days = allows('usageByDay') ? DaysCard : MonthCard;
  return (
    <>
      <PlanNotice />
      <TotalsCard
        summary={counted}
        note={
          counted ? undefined : t(summary === 'waiting' ? 'usage.absent.waiting' : 'usage.absent.unreadable')
        }
      />
      {saveFailed && (
        <Txt tone="danger" role="alert">
          {t('usage.saveFailed')}
        </Txt>
      )}
      {counted && showsBars && <Days summary={counted} />}
      {counted && showsBars && <HoursCard summary={counted} />}
    </>
  );
}
