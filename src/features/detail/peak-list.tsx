import { useTranslation } from 'react-i18next';

import { Block } from '@/components/ui/block';
import { LinkRow } from '@/components/ui/row';
import { Txt } from '@/components/ui/txt';
import type { Summary } from '@/features/history/history';
import { useUnitChoices } from '@/features/preferences/use-appearance';
import { formatDuration, valueText } from '@/locales/format';

import { timeText } from './periods';
import type { Plotted } from './use-recording';
import { dotted, lineName } from './wording';

/** Shared between the lines. */
const MOST_PEAKS = 4;

interface Props {
  series: Plotted;
  summaries: Summary[];
  onPick(at: number): void;
}

export function PeakList({ series, summaries, onPick }: Props) {
  const { t } = useTranslation();
  const choices = useUnitChoices();
  const peaks = series.flatMap(({ metric }, index) =>
    (summaries[index]?.peaks ?? []).slice(0, MOST_PEAKS / series.length).map((peak) => ({ ...peak, metric })),
  );
  if (peaks.length === 0) return null;
  return (
    <Block label={t('detail.peaks.title')}>
      {peaks.map(({ metric, at, value, lasted }, index) => (
        <LinkRow
          key={index}
          testID="peak"
          label={timeText(at)}
          note={dotted(
            series.length > 1 && lineName(metric),
            lasted !== undefined && t('detail.peaks.lasted', { length: formatDuration(lasted) }),
          )}
          onPress={() => onPick(at)}
          reading={<Txt variant="strong">{valueText(metric, value, choices)}</Txt>}
        />
      ))}
    </Block>
  );
}
