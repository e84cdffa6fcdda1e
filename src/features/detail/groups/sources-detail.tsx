import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Block } from '@/components/ui/block';
import { Row } from '@/components/ui/row';
import { Tappable } from '@/components/ui/tappable';
import { Txt } from '@/components/ui/txt';
import { RADII, SPACING, useColors } from '@/constants/theme';
import { useHistory } from '@/features/history/history';
import { useUnitChoices } from '@/features/preferences/use-appearance';
import { useLiveMetric } from '@/features/sampling/live-store';
import { MetricSparkline } from '@/features/sampling/metric-sparkline';
import { sourceName, valueText } from '@/locales/format';

import { DetailFrame } from '../detail-frame';
import { HistoryPanel } from '../history-panel';
import { useScope } from '../scope';
import { useLatest } from '../use-latest';

type Metric = 'fan' | 'gpu';

/** Those that report now, then those that have only a history. */
function useSources(metric: Metric, deviceId: string | undefined) {
  const { history, revision } = useHistory();
  const { sources } = useLiveMetric(metric);
  const stored = useLatest(history && `${metric} ${deviceId} ${revision}`, () =>
    history!.seriesOf(metric, deviceId),
  );
  const live = deviceId ? [] : sources;
  const past = (stored.value ?? [])
    .filter(({ sourceId }) => !live.some(({ id }) => id === sourceId))
    .map(({ sourceId, label }) => ({ id: sourceId, label, reading: 'noValue' as const }));
  return [...live, ...past].map((source, index) => ({
    ...source,
    name: sourceName(metric, source.label, index),
  }));
}

/** A group with one series for each fan or graphics processor. The list chooses which one is graphed. */
export function SourcesDetail({ metric }: { metric: Metric }) {
  const { t } = useTranslation();
  const colors = useColors();
  const choices = useUnitChoices();
  const scope = useScope();
  const sources = useSources(metric, scope.deviceId);
  const [chosenId, choose] = useState<string>();
  // It opens on the one whose value the card shows, and stays there when another overtakes it.
  const leading = useLiveMetric(metric).reading;
  const lead = sources.find(({ reading }) => typeof reading === 'number' && reading === leading);
  if (chosenId === undefined && lead) choose(lead.id);
  const shown = sources.find(({ id }) => id === chosenId) ?? sources[0];
  const sourceId = shown?.id ?? '';
  const series = useMemo(() => [{ metric, sourceId }] as const, [metric, sourceId]);
  const label = t(`detail.sources.${metric}`);

  return (
    <DetailFrame metric={metric}>
      <HistoryPanel series={series} scope={scope} caption={shown?.name}>
        {sources.length > 1 && (
          <Block label={label}>
            <View role="radiogroup" aria-label={label}>
              {sources.map(({ id, name, reading }) => (
                <Tappable
                  key={id}
                  role="radio"
                  aria-checked={id === sourceId}
                  onPress={() => choose(id)}
                  style={[styles.source, id === sourceId && { backgroundColor: colors.chosen }]}
                >
                  <Row
                    label={name}
                    reading={
                      <View style={styles.reading}>
                        {!scope.deviceId && (
                          <MetricSparkline metric={metric} sourceId={id} width={56} height={24} />
                        )}
                        <Txt variant="strong" style={styles.value}>
                          {valueText(metric, reading, choices)}
                        </Txt>
                      </View>
                    }
                  />
                </Tappable>
              ))}
            </View>
          </Block>
        )}
      </HistoryPanel>
    </DetailFrame>
  );
}

const styles = StyleSheet.create({
  source: { paddingHorizontal: SPACING.md, borderRadius: RADII.control },
  reading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  value: { minWidth: 72, textAlign: 'right' },
});
