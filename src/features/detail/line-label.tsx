import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/ui/txt';
import { KIND_ICONS } from '@/constants/icons';
import { SPACING } from '@/constants/theme';
import { useKindLook } from '@/features/preferences/use-appearance';
import { METRICS, type MetricId } from '@/metrics/catalogue';

import { lineName } from './wording';

/** Names one of two mirrored lines, in its colour. */
export function LineLabel({ metric }: { metric: MetricId }) {
  const { kind } = METRICS[metric];
  const { tones } = useKindLook(kind);
  const Icon = KIND_ICONS[kind];
  return (
    <View style={styles.row}>
      <Icon size={14} color={tones.fill} />
      <Txt variant="caps" tone="quiet">
        {lineName(metric)}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs } });
