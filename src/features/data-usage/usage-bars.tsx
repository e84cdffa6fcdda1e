import { useState } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { tapHaptic } from '@/components/ui/haptics';
import { sliderProps } from '@/components/ui/input-props';
import { useColors } from '@/constants/theme';

import { CONNECTIONS, type Totals } from './buckets';
import { useConnectionColors } from './connection-colors';

interface Props {
  label: string;
  bars: readonly Totals[];
  /** The bytes at the top of the chart. */
  peak: number;
  chosen: number | undefined;
  /** The chosen bar in words. */
  valueText: string;
  onChoose: (index: number | undefined) => void;
}

const HEIGHT = 96;
const STUB = 2;
const CORNER = 1.5;

/** One path for each connection and one for the empty bars, however many bars there are. */
function barPaths(bars: readonly Totals[], peak: number, slot: number) {
  const paths = { wifi: '', cellular: '', wired: '', empty: '' };
  const width = Math.max(0, slot * 0.7 - 2 * CORNER).toFixed(1);
  bars.forEach((bar, index) => {
    const x = (slot * (index + 0.15) + CORNER).toFixed(1);
    // A round stroke gives the corners, and makes the least traffic visible.
    const box = (bottom: number, height: number) =>
      `M${x} ${(bottom - CORNER).toFixed(1)}v${-Math.max(0, height - 2 * CORNER).toFixed(1)}h${width}V${(bottom - CORNER).toFixed(1)}z`;
    if (bar.all.total === 0) paths.empty += box(HEIGHT, STUB);
    let bottom = HEIGHT;
    for (const connection of CONNECTIONS) {
      if (bar[connection].total === 0) continue;
      const height = Math.max(STUB, (bar[connection].total / peak) * (HEIGHT - 3 * STUB));
      paths[connection] += box(bottom, height);
      bottom -= height + 1;
    }
  });
  return paths;
}

/** Stacked bars. They are too thin to be targets, so the whole chart is one slider. */
export function UsageBars({ label, bars, peak, chosen, valueText, onChoose }: Props) {
  const colors = useColors();
  const fills = { ...useConnectionColors(), empty: colors.hairline };
  const [width, setWidth] = useState(0);
  const slot = width / bars.length;
  const paths = barPaths(bars, peak, slot);
  const within = (index: number) => Math.max(0, Math.min(bars.length - 1, index));
  const move = (step: number) => onChoose(chosen === undefined ? 0 : within(chosen + step));

  const onPress = ({ nativeEvent }: GestureResponderEvent) => {
    // A browser's click has no `locationX`, and a key press has no place at all.
    const x = nativeEvent.locationX ?? (nativeEvent as unknown as MouseEvent).offsetX;
    const index = x === undefined ? chosen : within(Math.floor(x / slot));
    tapHaptic();
    onChoose(index === chosen ? undefined : index);
  };
  return (
    <Pressable
      {...sliderProps(move)}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={bars.length}
      aria-valuenow={(chosen ?? -1) + 1}
      aria-valuetext={valueText}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onPress={onPress}
    >
      <View aria-hidden style={styles.picture}>
        <Svg width="100%" height={HEIGHT}>
          {chosen !== undefined && (
            <Rect x={chosen * slot} width={slot} height={HEIGHT} rx={3} fill={colors.chosen} />
          )}
          {width > 0 &&
            (['empty', ...CONNECTIONS] as const).map((name) => (
              <Path
                key={name}
                d={paths[name]}
                fill={fills[name]}
                stroke={fills[name]}
                strokeWidth={2 * CORNER}
                strokeLinejoin="round"
              />
            ))}
        </Svg>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
