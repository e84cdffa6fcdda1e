import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { HistoryGraph } from '@/components/graphs/history-graph';
import { markAt } from '@/components/graphs/marks';
import type { Zone } from '@/components/graphs/plot-guides';
import { TIME_AXIS_HEIGHT, usePlotHeight } from '@/components/graphs/plot-size';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Note, Txt } from '@/components/ui/txt';
import { SPACING, useColors } from '@/constants/theme';
import { useUnitChoices } from '@/features/preferences/use-appearance';
import { useReading } from '@/features/sampling/live-store';
import { valueText } from '@/locales/format';
import { METRICS } from '@/metrics/catalogue';
import type { NumberUnit } from '@/metrics/units';

import { periodText } from './periods';
import { StatsTable } from './stats-table';
import type { Explorer } from './use-explorer';
import type { Plotted } from './use-recording';
import { dotted, lineName, recordedText, spokenSummary } from './wording';

interface Props {
  series: Plotted;
  explorer: Explorer;
  zones?: Zone[];
}

function EmptyPlot({ series, explorer }: Props) {
  const { t } = useTranslation();
  const { quiet } = useColors();
  const isWaiting = useReading(series[0].metric) === 'waiting' && explorer.isLive;
  const { recording, hasFailed } = explorer;
  if (!recording && !hasFailed) return <ActivityIndicator aria-hidden color={quiet} />;
  return (
    <>
      <Txt variant="button" style={styles.centred}>
        {t(`detail.empty.${hasFailed ? 'failed' : isWaiting ? 'waiting' : 'title'}`)}
      </Txt>
      <Txt variant="prose" tone="quiet" style={styles.centred}>
        {t(`detail.empty.${hasFailed ? 'failedBody' : 'body'}`)}
      </Txt>
    </>
  );
}

export function GraphCard({ series, explorer, zones }: Props) {
  const { t } = useTranslation();
  const choices = useUnitChoices();
  const { recording, drawing, view, cursor, isZoomed } = explorer;
  const { lines, gaps, stops, shortest } = drawing;
  const minHeight = usePlotHeight() + TIME_AXIS_HEIGHT;
  // Measured here, so that a new range is drawn in the frame that brings its data.
  const [fullWidth, setFullWidth] = useState(0);
  const isEmpty = stops.length === 0 && !isZoomed;

  const cursorValues = series.map(({ metric }, index) => {
    const mark = cursor && markAt(lines[index]?.marks ?? [], cursor);
    return mark && `${lineName(metric)} ${valueText(metric, mark.value, choices)}`;
  });
  // A narrow gap has no room for its note: the one under the cursor, or the latest, is written out here.
  const note = cursor?.note ?? gaps.findLast((gap) => gap.note)?.note;

  return (
    <Card>
      <View
        style={[{ minHeight }, isEmpty && styles.empty]}
        onLayout={({ nativeEvent }) => setFullWidth(nativeEvent.layout.width)}
      >
        {isEmpty && <EmptyPlot series={series} explorer={explorer} />}
        {!isEmpty && recording && view && (
          <HistoryGraph
            {...{ lines, gaps, stops, shortest, zones, choices, view, cursor, isZoomed, fullWidth }}
            unit={METRICS[series[0].metric].unit as NumberUnit}
            isLive={explorer.isLive}
            subject={explorer.subject}
            summary={spokenSummary(series, recording, choices)}
            cursorText={
              cursor &&
              dotted(periodText(cursor), ...cursorValues, !cursor.mark && (cursor.note ?? t('graphs.noData')))
            }
            onPick={explorer.pick}
            onHover={explorer.hover}
            onMove={explorer.move}
            onReset={explorer.reset}
          />
        )}
      </View>
      <StatsTable series={series} summaries={recording?.summaries} />
      <View style={styles.footer}>
        <View style={styles.notes}>
          <Note testID="recorded">
            {recording && dotted(isZoomed && periodText(recording.period), recordedText(recording))}
          </Note>
          {note && <Note testID="away">{note}</Note>}
        </View>
        {isZoomed && <Button label={t('detail.resetZoom')} onPress={explorer.reset} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  empty: { justifyContent: 'center', gap: SPACING.sm },
  centred: { textAlign: 'center' },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: 18 },
  notes: { flex: 1 },
});
