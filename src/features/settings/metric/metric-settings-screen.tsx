import { router, useLocalSearchParams } from 'expo-router';
import ChartArea from 'lucide-react-native/icons/chart-area';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useTranslation } from 'react-i18next';

import { Block } from '@/components/ui/block';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chips } from '@/components/ui/chips';
import { NotFoundScreen } from '@/components/ui/not-found-screen';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { SwitchRow } from '@/components/ui/switch-row';
import { Note } from '@/components/ui/txt';
import { DEFAULTS } from '@/features/preferences/definitions';
import { setMetricSetting, usePreference } from '@/features/preferences/preferences';
import { LiveAmount } from '@/features/sampling/live-amount';
import { useReading } from '@/features/sampling/live-store';
import { MetricSparkline } from '@/features/sampling/metric-sparkline';
import { formatDuration } from '@/locales/format';
import { metricsOf } from '@/metrics/catalogue';
import { GRAPH_TYPES, KIND_IDS, KINDS, kindsOf, REFRESH_CHOICES, type Kind } from '@/metrics/kinds';
import { hasValue } from '@/metrics/reading';
import { SECOND } from '@/metrics/time';

import { EraseHistory } from '../erase-history';
import { ColorChoice } from './color-choice';

const GRAPH_ICONS = { line: ChartLine, bar: ChartColumn, area: ChartArea };

export function MetricSettingsScreen() {
  const params = useLocalSearchParams();
  const kind = KIND_IDS.find((id) => id === params.kind);
  return kind ? <KindSettings kind={kind} /> : <NotFoundScreen />;
}

function KindSettings({ kind }: { kind: Kind }) {
  const { t } = useTranslation();
  const setting = usePreference(`metric.${kind}`);
  const { group } = KINDS[kind];
  const related = kindsOf(group);

  return (
    <Screen title={t(`metrics.groups.${group}`)}>
      {related.length > 1 && (
        <Segments
          label={t('settings.metric.related')}
          options={related.map((value) => ({ value, label: t(`metrics.kinds.${value}`) }))}
          value={kind}
          onChange={(value) => router.setParams({ kind: value })}
        />
      )}
      <Preview kind={kind} />
      <SwitchRow
        label={t('settings.metric.enabled')}
        note={group === 'network' ? t('settings.metric.usageNote') : undefined}
        value={setting.enabled}
        onChange={(enabled) => setMetricSetting(kind, { enabled })}
      />
      <ColorChoice key={kind} color={setting.color} onChange={(color) => setMetricSetting(kind, { color })} />
      <Block label={t('settings.metric.graphType')}>
        <Chips
          label={t('settings.metric.graphType')}
          options={GRAPH_TYPES.map((value) => ({
            value,
            label: t(`settings.graphTypes.${value}`),
            icon: GRAPH_ICONS[value],
          }))}
          value={setting.graphType}
          onChange={(graphType) => setMetricSetting(kind, { graphType })}
        />
      </Block>
      <Block label={t('settings.metric.refresh')}>
        <Chips
          label={t('settings.metric.refresh')}
          options={REFRESH_CHOICES.map((value) => ({ value, label: formatDuration(value * SECOND) }))}
          value={setting.refreshSeconds}
          onChange={(refreshSeconds) => setMetricSetting(kind, { refreshSeconds })}
        />
      </Block>
      <Button
        label={t('settings.metric.reset')}
        onPress={() => setMetricSetting(kind, DEFAULTS[`metric.${kind}`])}
      />
      <EraseHistory kind={kind} />
    </Screen>
  );
}

function Preview({ kind }: { kind: Kind }) {
  const { t } = useTranslation();
  const metric = metricsOf(kind)[0]!;
  const reading = useReading(metric);
  return (
    <Card>
      <Block label={t('settings.metric.preview')}>
        <LiveAmount metric={metric} />
        {!hasValue(reading) && <Note>{t(`metrics.absence.${reading}`)}</Note>}
        <MetricSparkline metric={metric} height={72} />
      </Block>
    </Card>
  );
}
