import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { LiveText } from '@/components/ui/live-text';
import { Tappable } from '@/components/ui/tappable';
import { Note, Txt } from '@/components/ui/txt';
import { GROUP_ICONS } from '@/constants/icons';
import { RADII, SPACING, TEXT_STYLES } from '@/constants/theme';
import { useKindLook, useUnitChoices } from '@/features/preferences/use-appearance';
import { HelperButton, needsHelper } from '@/features/sampling/absence-notice';
import { LiveAmount } from '@/features/sampling/live-amount';
import { liveStore, useLiveValue } from '@/features/sampling/live-store';
import { MetricSparkline } from '@/features/sampling/metric-sparkline';
import { METRICS } from '@/metrics/catalogue';
import type { Group } from '@/metrics/kinds';

import { blockerOf, headlineOf, noteOf } from './card-content';

/** The frame is drawn once. The number, the note and the sparkline each follow the live store alone. */
export function MetricCard({ group, graphHeight }: { group: Group; graphHeight: number }) {
  const { t } = useTranslation();
  const metric = useLiveValue(({ metrics }) => headlineOf(group, metrics));
  const blocker = useLiveValue(({ metrics }) => blockerOf(group, metrics));
  const { tones } = useKindLook(METRICS[metric].kind);
  const Icon = GROUP_ICONS[group];
  const choices = useUnitChoices();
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
          <Note>{t(`metrics.absence.${blocker}`)}</Note>
        ) : (
          <>
            <LiveAmount metric={metric} testID={`value-${group}`} />
            <Note numberOfLines={1} style={styles.note}>
              <LiveText store={liveStore} select={({ metrics }) => noteOf(group, metrics, choices)} />
            </Note>
            <View style={styles.graph}>
              <MetricSparkline metric={metric} height={graphHeight} />
            </View>
          </>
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

const styles = StyleSheet.create({
  card: { flex: 1, minWidth: 0, padding: 0, gap: 0 },
  face: { flexGrow: 1, padding: SPACING.lg, gap: 2, borderRadius: RADII.card },
  outlinedFace: { minHeight: 80, padding: SPACING.lg - 2 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: 2 },
  name: { flexShrink: 1 },
  note: { minHeight: TEXT_STYLES.caption.lineHeight },
  graph: { marginTop: 'auto', paddingTop: SPACING.sm },
  action: { padding: SPACING.sm, paddingTop: 0 },
});
