import { greatest } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Note } from '@/components/ui/txt';
import { withAlpha } from '@/constants/color';
import { SPACING, useColors } from '@/constants/theme';
import { useTextScale } from '@/hooks/use-text-scale';

import { timeTicks, type ValueAxis } from './axes';
import { overlapOf, type Gap, type Line } from './marks';
import { PLOT_INSET, plotY, TIME_AXIS_HEIGHT, usePlotHeight } from './plot-size';
import { lengthOf, type TimeWindow } from './time-window';

/** A named stretch of the value axis. */
export interface Zone {
  from: number;
  to: number;
  label: string;
  color: string;
}

const LABEL_LINE = 16;
const MOST_LABEL_SCALE = 1.1;
const TIME_LABEL_WIDTH = 80;

function AxisLabel({ text, style }: { text: string; style: object }) {
  return (
    <Note maxFontSizeMultiplier={MOST_LABEL_SCALE} style={[styles.label, style]}>
      {text}
    </Note>
  );
}

export function ValueGuides({ axis, zones, width }: { axis: ValueAxis; zones?: Zone[]; width: number }) {
  const { hairline } = useColors();
  const plotHeight = usePlotHeight();
  return (
    <>
      {zones?.map(({ from, to, label, color }) => {
        const top = plotY(axis.shareOf(to, 0), plotHeight);
        const height = plotY(axis.shareOf(from, 0), plotHeight) - top;
        return (
          <View
            key={label}
            style={[styles.box, { top, height, width, backgroundColor: withAlpha(color, 0.16) }]}
          >
            <AxisLabel text={label} style={styles.zoneLabel} />
          </View>
        );
      })}
      {axis.ticks.map(({ share, label }, index) => (
        <View key={index} style={[styles.rule, { top: plotY(share, plotHeight) }]}>
          <View style={{ width, height: 1, backgroundColor: hairline }} />
          <AxisLabel text={label} style={styles.valueLabel} />
        </View>
      ))}
    </>
  );
}

/** Names each of two mirrored lines at its own side of the zero line. */
export function LineNames({ lines }: { lines: readonly Line[] }) {
  return lines.map(
    ({ name, tones }, index) =>
      name && (
        <AxisLabel
          key={index}
          text={name}
          style={[styles.box, { color: tones.shade }, index === 0 ? styles.above : styles.below]}
        />
      ),
  );
}

export function TimeGuides({ view, width }: { view: TimeWindow; width: number }) {
  const scale = Math.min(useTextScale(), MOST_LABEL_SCALE);
  // A label that would hang over the card's edge is left out.
  return timeTicks(view, width / scale)
    .filter(({ share, label }) => share * width + SPACING.md >= label.length * 3)
    .map(({ share, label }, index) => (
      <AxisLabel key={index} text={label} style={[styles.timeLabel, { left: share * width }]} />
    ));
}

/** The narrowest gap that is shaded, that is named, and that has room for its note. */
const ROOM = { shade: 3, name: 56, note: 104 };

export function GapShades({ gaps, view, width }: { gaps: readonly Gap[]; view: TimeWindow; width: number }) {
  const { t } = useTranslation();
  const { recessed } = useColors();
  const backgroundColor = withAlpha(recessed, 0.6);
  const pixelsPerMs = width / lengthOf(view);
  const widest = greatest(gaps, (gap) => overlapOf(gap, view));
  return gaps.map((gap, index) => {
    const size = overlapOf(gap, view) * pixelsPerMs;
    if (size < ROOM.shade) return null;
    const left = Math.max(0, gap.from - view.from) * pixelsPerMs;
    const isNamed = gap === widest && size >= ROOM.name;
    const text = (size >= ROOM.note && gap.note) || (isNamed && t('graphs.noData'));
    return (
      <View key={index} testID="graph-gap" style={[styles.gap, { left, width: size, backgroundColor }]}>
        {text && <AxisLabel text={text} style={styles.gapLabel} />}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  box: { position: 'absolute' },
  label: { fontSize: 11, lineHeight: LABEL_LINE },
  rule: { position: 'absolute', left: 0, right: 0 },
  valueLabel: { position: 'absolute', right: 0, top: -LABEL_LINE / 2 },
  above: { top: PLOT_INSET + 1 },
  below: { bottom: TIME_AXIS_HEIGHT + PLOT_INSET },
  zoneLabel: { paddingLeft: SPACING.xs, paddingTop: 1 },
  timeLabel: {
    position: 'absolute',
    bottom: TIME_AXIS_HEIGHT - LABEL_LINE,
    width: TIME_LABEL_WIDTH,
    marginLeft: -TIME_LABEL_WIDTH / 2,
    textAlign: 'center',
  },
  gap: { position: 'absolute', top: PLOT_INSET, bottom: PLOT_INSET, justifyContent: 'center' },
  gapLabel: { textAlign: 'center', paddingHorizontal: SPACING.xs },
});
