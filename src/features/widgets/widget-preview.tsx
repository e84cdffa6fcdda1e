import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Card } from '@/components/ui/card';
import { Txt, type TextVariant } from '@/components/ui/txt';
import { SPACING, useColors } from '@/constants/theme';
import { columnPaths } from '@/widgets/column-paths';
import type { Face, Figure, Tile } from '@/widgets/face';

const GRAPH_HEIGHT = { small: 40, medium: 28, large: 150 };
const NUMBER = { small: 'title', medium: 'button', large: 'largeNumber' } as const;

/** A widget does not follow the app's text size, so neither does its likeness. */
function Words({ text, variant = 'caption' }: { text: string; variant?: TextVariant }) {
  return (
    <Txt
      variant={variant}
      tone={variant === 'caption' ? 'quiet' : 'text'}
      numberOfLines={1}
      maxFontSizeMultiplier={1}
    >
      {text}
    </Txt>
  );
}

function Labelled({ figure, variant }: { figure: Figure; variant: TextVariant }) {
  return (
    <View style={styles.figure}>
      <Words text={figure.label} />
      <Words text={figure.text} variant={variant} />
    </View>
  );
}

function Columns({ tile, height }: { tile: Tile; height: number }) {
  const colors = useColors();
  const { recorded, blank, viewBox } = columnPaths(tile.columns, height);
  return (
    <Svg width="100%" height={height} viewBox={viewBox} preserveAspectRatio="none">
      <Path d={recorded} fill={tile.color[colors.scheme]} />
      <Path d={blank} fill={colors.hairline} />
    </Svg>
  );
}

/** A face as the home screen shows it. */
export function WidgetPreview({ face }: { face: Face }) {
  const { size } = face;
  const isGrid = size === 'medium';
  return (
    <Card
      accessible
      role="img"
      aria-label={face.spoken}
      testID={`widget-${size}`}
      style={[styles.widget, !isGrid && styles[size]]}
    >
      <View style={[styles.body, isGrid && styles.grid]}>
        {face.tiles.map((tile) => (
          <View
            key={tile.key}
            testID={`widget-${size}-${tile.key}`}
            style={isGrid ? styles.cell : styles.single}
          >
            <Labelled figure={tile} variant={NUMBER[size]} />
            {tile.columns.length > 0 && (
              <View style={isGrid && styles.cellGraph}>
                <Columns tile={tile} height={GRAPH_HEIGHT[size]} />
              </View>
            )}
          </View>
        ))}
      </View>
      {face.stats.length > 0 && (
        <View style={styles.row}>
          {face.stats.map((stat) => (
            <Labelled key={stat.label} figure={stat} variant="button" />
          ))}
        </View>
      )}
      <View style={styles.row}>
        <Words text={face.asOf} />
        {size !== 'small' && <Words text={face.period} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  widget: { width: '100%', maxWidth: 360, minHeight: 170, gap: SPACING.sm },
  small: { maxWidth: 176 },
  large: { minHeight: 340 },
  body: { flexGrow: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACING.md },
  cell: { width: '46%', flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  cellGraph: { width: '30%', marginLeft: 'auto', paddingBottom: SPACING.xs },
  single: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.xs },
  figure: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
});
