import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ProBadge } from '@/components/ui/pro-badge';
import { LinkRow } from '@/components/ui/row';
import { Segments } from '@/components/ui/segments';

import type { GatedChoice } from './use-gated-choice';

interface Props<Value> {
  label: string;
  /** Starts each segment's `testID`. */
  name: string;
  values: readonly Value[];
  labelOf(value: Value): string;
  choice: GatedChoice<Value>;
}

export function GatedSegments<Value extends string>({ label, name, values, labelOf, choice }: Props<Value>) {
  const { t } = useTranslation();
  const options = values.map((value) => ({
    value,
    label: labelOf(value),
    locked: choice.isLocked(value),
    testID: `${name}-${value}`,
  }));
  return (
    <>
      <Segments label={label} options={options} value={choice.value} onChange={choice.choose} />
      {choice.withheld && (
        <LinkRow
          label={t('detail.locked', { name: labelOf(choice.withheld) })}
          note={t('detail.lockedNote')}
          onPress={() => router.push('/pro')}
          reading={<ProBadge />}
        />
      )}
    </>
  );
}
