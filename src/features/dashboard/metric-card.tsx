import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Amount } from '@/components/ui/amount';
import { Card } from '@/components/ui/card';
import { Tappable } from '@/components/ui/tappable';
import { Txt } from '@/components/ui/txt';
import { GROUP_ICONS } from '@/constants/icons';
import { RADII, SPACING } from '@/constants/theme';
import { useKindLook, useUnitChoices } from '@/features/preferences/use-appearance';
import { HelperButton, needsHelper } from '@/features/sampling/absence-notice';
import { useLiveValue, useReading } from '@/features/sampling/live-store';
import { MetricSparkline } from '@/features/sampling/metric-sparkline';
import { showReading } from '@/locales/format';
import { METRICS, type MetricId } from '@/metrics/catalogue';
import type { Group } from '@/metrics/kinds';

import { blockerOf, headlineOf, noteOf } from './card-content';

const TEXT_HEIGHT = 66;

/** A browser lays out a box alone when its size does not depend on what it holds. */
const ownSize = (height: number) => process.env.EXPO_OS === 'web' && { height, contain: 'size layout' };

/** The frame is drawn once. The number, the note and the sparkline each follow the live store alone. */
export function MetricCard({ group, graphHeight }: { group: Group; graphHeight: number }) {
  const { t } = useTranslation();
  const metric = useLiveValue(({ metrics }) => headlineOf(group, metrics));
  const blocker = useLiveValue(({ metrics }) => blockerOf(group, metrics));
  const { tones } = useKindLook(METRICS[metric].kind);
  const Icon = GROUP_ICONS[group];

  return (
    <Card look={blocker ? 'empty' : 'raised'} style={styles.card}>
      <Tappable
        testID={`card-${group}`}
        style={[styles.face, blocker && styles.outlinedFace]}
        onPress={() => router.push(group === 'bluetooth' ? '/bluetooth' : `/metric/${group}`)}
      >
        <View style={styles.heading}>
          <Icon size={16} color={tones.fill} />
          <Txt variant="caps" tone="quiet" numberOfLines={1} style={styles.name}>
            {t(`metrics.groups.${group}`)}
          </Txt>
        </View>
        {blocker ? (
          <Txt variant="caption" tone="quiet">
            {t(`metrics.absence.${blocker}`)}
          </Txt>
        ) : (
          <View style={[styles.readout, ownSize(TEXT_HEIGHT + graphHeight)]}>
            <Value group={group} metric={metric} />
            <Note group={group} />
            <View style={styles.graph}>
              <MetricSparkline metric={metric} height={graphHeight} />
            </View>
          </View>
        )}
      </Tappable>
      {blocker && needsHelper(blocker) && (
        <View style={styles.action}>
          <HelperButton reason={blocker} />
        </View>
      )}
    </Card>
  );
}

function Value({ group, metric }: { group: Group; metric: MetricId }) {
  const choices = useUnitChoices();
  const shown = showReading(useReading(metric), METRICS[metric].unit, choices);
  return <Amount shown={shown} testID={`value-${group}`} />;
}

function Note({ group }: { group: Group }) {
  const choices = useUnitChoices();
  return (
    <Txt variant="caption" tone="quiet" numberOfLines={1}>
      {useLiveValue(({ metrics }) => noteOf(group, metrics, choices))}
    </Txt>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, minWidth: 0, padding: 0, gap: 0 },
  face: { flexGrow: 1, padding: SPACING.lg, gap: 2, borderRadius: RADII.card },
  outlinedFace: { minHeight: 80, padding: SPACING.lg - 2 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: 2 },
  readout: { flexGrow: 1, gap: 2 },
  name: { flexShrink: 1 },
  graph: { marginTop: 'auto', paddingTop: SPACING.sm },
  action: { padding: SPACING.sm, paddingTop: 0 },
});
