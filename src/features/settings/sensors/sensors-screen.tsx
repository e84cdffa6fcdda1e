import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Block } from '@/components/ui/block';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { Note, Txt } from '@/components/ui/txt';
import { SPACING } from '@/constants/theme';
import { useLiveValue } from '@/features/sampling/live-store';
import { sensors } from '@/locales/en/sensors';
import { METRIC_IDS, METRICS } from '@/metrics/catalogue';
import { absenceOf, type Part } from '@/metrics/snapshot';

import { rawLines } from './raw-lines';

const PARTS_IN_ORDER = Object.keys(sensors.parts) as Part[];
/** A server can have hundreds of cores and interfaces, all changing every second. */
const MOST_LINES = 24;

function Absent({ part }: { part: Part }) {
  const { t } = useTranslation();
  const detail = useLiveValue((live) => live.snapshots[part]?.missing?.[part]?.detail);
  const reason = useLiveValue(({ snapshots, metrics }) => {
    const snapshot = snapshots[part];
    if (snapshot) return absenceOf(snapshot, part);
    // No source claims the part, or none has answered yet.
    const isUnclaimed = METRIC_IDS.some(
      (id) => METRICS[id].part === part && metrics[id].reading === 'unavailable',
    );
    return isUnclaimed ? 'unavailable' : 'waiting';
  });
  return (
    <Card look="empty" style={styles.lines} testID={`sensor-${part}`}>
      <Txt>{reason === 'permissionNeeded' ? t('sensors.notAsked') : t(`metrics.absence.${reason}`)}</Txt>
      <Note selectable>{detail}</Note>
    </Card>
  );
}

function RawValues({ part }: { part: Part }) {
  const { t } = useTranslation();
  const snapshot = useLiveValue((live) => live.snapshots[part]);
  const lines = snapshot ? rawLines(snapshot, part) : [];
  if (lines.length === 0) return <Absent part={part} />;
  return (
    <Card style={styles.lines} testID={`sensor-${part}`}>
      {lines.slice(0, MOST_LINES).map(({ name, value, isLong }, index) => (
        <View key={index} accessible style={!isLong && styles.pair}>
          <Txt style={styles.name}>{name}</Txt>
          <Txt variant={isLong ? 'caption' : 'strong'} tone={isLong ? 'quiet' : 'text'}>
            {value}
          </Txt>
        </View>
      ))}
      {lines.length > MOST_LINES && <Note>{t('sensors.more', { count: lines.length - MOST_LINES })}</Note>}
    </Card>
  );
}

export function SensorsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('sensors.title')}>
      <Txt variant="prose" tone="quiet">
        {t('sensors.intro')}
      </Txt>
      {PARTS_IN_ORDER.map((part) => (
        <Block key={part} label={t(`sensors.parts.${part}`)}>
          <RawValues part={part} />
        </Block>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACING.sm },
  pair: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
  name: { flexShrink: 1 },
});
