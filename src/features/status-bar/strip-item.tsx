import { router } from 'expo-router';
import { memo } from 'react';
import { Pressable, StyleSheet, View, type PressableStateCallbackType } from 'react-native';

import { LiveText } from '@/components/ui/live-text';
import { Txt } from '@/components/ui/txt';
import { SPACING, TARGET, useColors } from '@/constants/theme';
import type { StatusItem } from '@/features/preferences/definitions';
import { useKindLook, useUnitChoices } from '@/features/preferences/use-appearance';
import { MetricSparkline } from '@/features/sampling/metric-sparkline';
import { useLiveProp } from '@/hooks/use-live-prop';
import { KINDS } from '@/metrics/kinds';

import { hasGraph, type StatusComponent } from './components';
import { labelOf, lastingLackOf } from './status-view';
import { storeOf, useStatus, useTextOf } from './use-status';

/** Room for each unit's longest text, so that neighbours stay put as digits change. */
const TEXT_WIDTHS: Record<StatusComponent['unit'], number> = {
  percent: 41,
  celsius: 46,
  hertz: 66,
  memoryBytes: 64,
  diskBytes: 60,
  diskRate: 76,
  networkBytes: 60,
  networkRate: 76,
  rpm: 72,
  count: 38,
  thermalState: 54,
  pressureBand: 54,
  chargeState: 90,
  flag: 26,
};
const GRAPH = { width: 56, height: 24 };
const BITS_EXTRA = 10;
const MOST_TEXT_SCALE = 1.5;

interface Props {
  component: StatusComponent;
  display: StatusItem['display'];
  textScale: number;
}

export const StripItem = memo(function StripItem({ component, display, textScale }: Props) {
  const { key, kind, unit, icon: Icon } = component;
  const { tones } = useKindLook(kind);
  const isInBits = useUnitChoices().netUnit === 'bits' && unit === 'networkRate';
  const { card } = useColors();
  const store = storeOf(component);
  const textOf = useTextOf(component);
  const label = useLiveProp('aria-label', store, (state) => `${labelOf(component)}, ${textOf(state)}`);
  const minWidth = (TEXT_WIDTHS[unit] + (isInBits ? BITS_EXTRA : 0)) * Math.min(textScale, MOST_TEXT_SCALE);
  const lack = useStatus(component, lastingLackOf);
  const isGraph = display === 'graph' && !lack && hasGraph(component);
  const isBare = display === 'value';
  return (
    <Pressable
      role="button"
      {...label}
      testID={`strip-${key}`}
      onPress={() => router.push(`/metric/${KINDS[kind].group}`)}
      style={itemStyle}
    >
      {!isBare && !isGraph && <Icon size={16} color={tones.fill} />}
      {isGraph ? (
        <View style={[styles.well, { backgroundColor: card }]}>
          <MetricSparkline metric={component.metric} sourceId={component.sourceId} height={GRAPH.height} />
        </View>
      ) : (
        <Txt
          variant="strong"
          numberOfLines={1}
          maxFontSizeMultiplier={MOST_TEXT_SCALE}
          // With no icon, colour is what tells one number from the next.
          style={isBare ? { minWidth, color: tones.shade, textAlign: 'center' } : { minWidth }}
        >
          <LiveText store={store} select={textOf} />
        </Txt>
      )}
    </Pressable>
  );
});

const itemStyle = ({ pressed }: PressableStateCallbackType) => [styles.item, pressed && styles.pressed];

const styles = StyleSheet.create({
  item: {
    minWidth: TARGET,
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 6,
  },
  // Shows a graph's extent while it has few points.
  well: { ...GRAPH, borderRadius: SPACING.xs, overflow: 'hidden' },
  pressed: { opacity: 0.5 },
});
