import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/ui/txt';
import { RADII, SPACING } from '@/constants/theme';
import { useIsCramped } from '@/hooks/use-text-scale';

import { CONNECTIONS, type Coverage, type Totals } from './buckets';
import { useConnectionColors } from './connection-colors';
import { coverageName, formatBytes } from './usage-text';

const COLUMNS = ['down', 'up', 'total'] as const;

const MOST_CELL_SCALE = 1.4;

interface LineProps extends Record<(typeof COLUMNS)[number], string> {
  coverage: Coverage;
  /** The total in words, where the cell has room only for a sign. */
  spokenTotal: string;
}

function Line({ coverage, spokenTotal, ...cells }: LineProps) {
  const { t } = useTranslation();
  const colors = useConnectionColors();
  const name = coverageName(coverage);
  const isCramped = useIsCramped();
  return (
    <View
      accessible
      role="group"
      aria-label={t('usage.line', { name, ...cells, total: spokenTotal })}
      style={styles.line}
    >
      <View style={[styles.name, isCramped && styles.ownLine]}>
        {coverage !== 'all' && <View style={[styles.dot, { backgroundColor: colors[coverage] }]} />}
        <Txt variant="caption" style={styles.words}>
          {name}
        </Txt>
      </View>
      {COLUMNS.map((column) => (
        <Txt
          key={column}
          variant="caption"
          tone={column === 'total' ? 'text' : 'quiet'}
          maxFontSizeMultiplier={MOST_CELL_SCALE}
          style={styles.cell}
        >
          {cells[column]}
        </Txt>
      ))}
    </View>
  );
}

/** Down, up and total for each connection that carried anything. Its dots are the bars' legend. */
export function TrafficTable({ totals }: { totals: Totals }) {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const used = CONNECTIONS.filter((connection) => totals[connection].total > 0);
  const lines: Coverage[] = used.length === 1 ? used : [...used, 'all'];
  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.line}>
        {!isCramped && <View style={styles.name} />}
        {COLUMNS.map((column) => (
          <Txt
            key={column}
            variant="caps"
            tone="quiet"
            maxFontSizeMultiplier={MOST_CELL_SCALE}
            style={styles.cell}
          >
            {t(`usage.${column}`)}
          </Txt>
        ))}
      </View>
      {lines.map((coverage) => {
        const { down, up, total, atLeast } = totals[coverage];
        return (
          <Line
            key={coverage}
            coverage={coverage}
            down={formatBytes(down)}
            up={formatBytes(up)}
            total={formatBytes(total, atLeast && 'atLeastSign')}
            spokenTotal={formatBytes(total, atLeast && 'atLeast')}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACING.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  name: { flexGrow: 1.1, flexBasis: 0, flexDirection: 'row', alignItems: 'center', gap: 6 },
  ownLine: { flexBasis: '100%', flexShrink: 0 },
  words: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: RADII.round },
  cell: { flex: 1, textAlign: 'right' },
});
