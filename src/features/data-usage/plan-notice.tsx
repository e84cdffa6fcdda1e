import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { useFocusedStore } from '@/hooks/use-focused-store';
import { formatTime } from '@/locales/format';

import { WARNING_PERCENT } from './plan-status';
import { useUsage } from './usage-store';
import { formatBytes } from './usage-text';

/** Shows from 80 % of the allowance, and changes its words at 100 %. */
export function PlanNotice() {
  const { t } = useTranslation();
  const status = useFocusedStore(useUsage, ({ summary }) => {
    const plan = typeof summary === 'string' ? undefined : summary.plan;
    return plan && plan.percent >= WARNING_PERCENT ? plan : undefined;
  });
  if (!status) return null;
  const percent = Math.floor(status.percent);
  return (
    <View accessible testID="plan-notice">
      <Notice
        look="highlighted"
        title={percent >= 100 ? t('usage.plan.usedUp') : t('usage.plan.nearlyUsed', { percent })}
        body={t('usage.plan.noticeBody', {
          used: formatBytes(status.used, status.atLeast && 'atLeast'),
          allowance: formatBytes(status.allowanceBytes),
          date: formatTime(status.endsAt, 'day'),
        })}
      />
    </View>
  );
}
