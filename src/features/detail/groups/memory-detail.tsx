import { useTranslation } from 'react-i18next';

import { SWATCHES } from '@/constants/theme';
import { useUnitChoices } from '@/features/preferences/use-appearance';
import { useLiveValue } from '@/features/sampling/live-store';
import { pressureText } from '@/locales/format';
import { PRESSURE_BANDS } from '@/metrics/pressure';
import { hasValue } from '@/metrics/reading';

import { DetailFrame } from '../detail-frame';
import { GatedSegments } from '../gated-segments';
import { HistoryPanel } from '../history-panel';
import { ReadingRows } from '../reading-rows';
import { useScope } from '../scope';
import { useGatedChoice } from '../use-gated-choice';
import { plotOf } from '../use-recording';
import { shareText } from '../wording';

const TABS = ['overview', 'swap', 'pressure'] as const;

const CONTENT = {
  overview: {
    metric: 'ram',
    rows: ['ramUsed', 'ramFree', 'ramApp', 'ramWired', 'ramCompressed', 'ramCached'],
  },
  swap: { metric: 'swap', rows: ['swap', 'swapTotal'] },
  pressure: { metric: 'pressure', rows: ['pressure', 'ramUsed', 'ramCompressed'] },
} as const;

const ZONES = [
  { band: 'normal', to: PRESSURE_BANDS.warn, color: SWATCHES.fern },
  { band: 'warn', to: PRESSURE_BANDS.critical, color: SWATCHES.ochre },
  { band: 'critical', to: 100, color: '#d0452c' },
] as const;

export function MemoryDetail() {
  const { t } = useTranslation();
  const scope = useScope();
  const choices = useUnitChoices();
  const tab = useGatedChoice('tab', TABS, (value) => `memory:${value}`);
  const { metric, rows } = CONTENT[tab.value];
  const caption = useLiveValue(({ metrics }) => {
    const { reading } = metrics.pressure;
    if (metric === 'pressure') return hasValue(reading) ? pressureText(reading) : undefined;
    return metric === 'ram'
      ? shareText('ramUsed', metrics.ramUsed.reading, metrics.ramTotal.reading, choices)
      : shareText('swap', metrics.swap.reading, metrics.swapTotal.reading, choices);
  });
  const zones = ZONES.map(({ band, to, color }) => ({
    from: PRESSURE_BANDS[band],
    to,
    color,
    label: t(`metrics.pressure.${band}`),
  }));

  return (
    <DetailFrame metric={metric}>
      <GatedSegments
        label={t('detail.view')}
        name="memory"
        values={TABS}
        labelOf={(value) => t(`detail.memory.${value}`)}
        choice={tab}
      />
      <HistoryPanel
        series={plotOf(metric)}
        scope={scope}
        caption={caption}
        zones={metric === 'pressure' ? zones : undefined}
      >
        <ReadingRows
          metrics={rows}
          note={metric === 'pressure' ? t('detail.memory.bands', PRESSURE_BANDS) : undefined}
        />
      </HistoryPanel>
    </DetailFrame>
  );
}
