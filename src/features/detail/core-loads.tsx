import { greatest } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Block } from '@/components/ui/block';
import { Card } from '@/components/ui/card';
import { Note, Txt } from '@/components/ui/txt';
import { RADII, SPACING, useColors } from '@/constants/theme';
import { useKindLook, useUnitChoices } from '@/features/preferences/use-appearance';
import { useLiveMetric, type LiveSource } from '@/features/sampling/live-store';
import { valueText } from '@/locales/format';
import { hasValue } from '@/metrics/reading';

/** More cores than this are drawn as one picture, which costs the same whatever their number. */
const MOST_LISTED = 16;

const loadOf = ({ reading }: LiveSource) => (hasValue(reading) ? Math.round(reading) : 0);
const numberOf = ({ id }: LiveSource) => id.replace(/^cpu/, '');

export function CoreLoads() {
  const { t } = useTranslation();
  const { recessed } = useColors();
  const { tones } = useKindLook('cpu');
  const choices = useUnitChoices();
  const { sources: cores, estimated } = useLiveMetric('cpuCore');
  const busiest = greatest(cores, loadOf);
  if (!busiest) return null;

  const textOf = (core: LiveSource) => valueText('cpuCore', core.reading, choices);
  const columns = (heightOf: (core: LiveSource) => number) =>
    cores.map((core, index) => `M${index * 4} 100v${-heightOf(core)}h3V100`).join('');

  return (
    <Card testID="cores">
      <Block
        label={t('detail.processor.cores', { count: cores.length })}
        note={estimated ? t('detail.processor.estimated') : undefined}
      >
        {cores.length <= MOST_LISTED ? (
          <View style={styles.grid}>
            {cores.map((core) => (
              <View key={core.id} accessible style={styles.core}>
                <View style={styles.words}>
                  <Note>{t('detail.processor.core', { id: numberOf(core) })}</Note>
                  <Txt variant="strong">{textOf(core)}</Txt>
                </View>
                <View style={[styles.track, { backgroundColor: recessed }]}>
                  <View style={[styles.track, { width: `${loadOf(core)}%`, backgroundColor: tones.fill }]} />
                </View>
              </View>
            ))}
          </View>
        ) : (
          <>
            <Svg
              aria-hidden
              height={72}
              viewBox={`0 0 ${cores.length * 4 - 1} 100`}
              preserveAspectRatio="none"
            >
              <Path d={columns(() => 100)} fill={recessed} />
              <Path d={columns(loadOf)} fill={tones.fill} />
            </Svg>
            <Txt>{t('detail.processor.busiest', { id: numberOf(busiest), value: textOf(busiest) })}</Txt>
          </>
        )}
      </Block>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACING.md },
  core: { width: '47%', gap: SPACING.xs },
  words: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', alignItems: 'baseline' },
  track: { height: 6, borderRadius: RADII.round },
});
