import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Txt } from '@/components/ui/txt';
import { useColors } from '@/constants/theme';

interface Props {
  label: string;
  text: string;
  /** From 0 to 1. Without it the arc is empty. */
  share: number | undefined;
  color: string;
  testID?: string;
}

const RADIUS = 46;
const STROKE = 10;
const CENTRE = RADIUS + STROKE / 2;

function arcTo(share: number): string {
  const angle = Math.PI * Math.min(1, Math.max(0.001, share));
  const [x, y] = [CENTRE - RADIUS * Math.cos(angle), CENTRE - RADIUS * Math.sin(angle)];
  return `M${STROKE / 2} ${CENTRE}A${RADIUS} ${RADIUS} 0 0 1 ${x.toFixed(2)} ${y.toFixed(2)}`;
}

export function Gauge({ label, text, share, color, testID }: Props) {
  const { recessed } = useColors();
  const arc = { fill: 'none', strokeWidth: STROKE, strokeLinecap: 'round' } as const;
  return (
    <View accessible role="img" aria-label={`${label}: ${text}`}>
      <Svg width={2 * CENTRE} height={CENTRE + STROKE / 2}>
        <Path d={arcTo(1)} stroke={recessed} {...arc} />
        {share !== undefined && <Path d={arcTo(share)} stroke={color} {...arc} />}
      </Svg>
      <Txt variant="button" testID={testID} maxFontSizeMultiplier={1.1} style={styles.text}>
        {text}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { position: 'absolute', left: 0, right: 0, bottom: 0, textAlign: 'center' },
});
