import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Block } from '@/components/ui/block';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Txt } from '@/components/ui/txt';
import { useUnitChoices } from '@/features/preferences/use-appearance';
import { useLiveMetric, useLiveValue } from '@/features/sampling/live-store';
import { valueText } from '@/locales/format';
import type { Reading } from '@/metrics/reading';
import { LINK_TYPES, type Link } from '@/metrics/snapshot';

import { dotted } from './wording';

/** A container host has hundreds. */
const LISTED_AT_FIRST = 6;

type RowProps = Pick<Link, 'id' | 'type' | 'counted'> & { down: Reading; up: Reading };

// Most interfaces are idle, and their rows are not drawn again.
const InterfaceRow = memo(function InterfaceRow({ id, type, counted, down, up }: RowProps) {
  const { t } = useTranslation();
  const choices = useUnitChoices();
  const note = dotted(t(`metrics.links.${type}`), t(`detail.network.${counted ? 'counted' : 'notCounted'}`));
  return (
    <View accessible testID={`interface-${id}`}>
      <Row
        label={id}
        note={note}
        reading={
          <View style={styles.rates}>
            <Txt variant="caption">
              {t('detail.network.down', { value: valueText('linkDown', down, choices) })}
            </Txt>
            <Txt variant="caption">{t('detail.network.up', { value: valueText('linkUp', up, choices) })}</Txt>
          </View>
        }
      />
    </View>
  );
});

function useRates(metric: 'linkDown' | 'linkUp'): Map<string, Reading> {
  return new Map(useLiveMetric(metric).sources.map(({ id, reading }) => [id, reading]));
}

const rankOf = ({ counted, type }: Link) => LINK_TYPES.indexOf(type) + (counted ? 0 : LINK_TYPES.length);

export function InterfaceList() {
  const { t } = useTranslation();
  const links = useLiveValue(({ snapshots }) => snapshots.network?.network?.interfaces);
  const down = useRates('linkDown');
  const up = useRates('linkUp');
  const [showsAll, setShowsAll] = useState(false);
  if (!links?.length) return null;

  const count = links.length;
  const listed = [...links]
    .sort((a, b) => rankOf(a) - rankOf(b))
    .slice(0, showsAll ? count : LISTED_AT_FIRST);
  return (
    <Card>
      <Block
        label={t('detail.network.interfaces', { count })}
        note={links.some((link) => !link.counted) ? t('detail.network.note') : undefined}
      >
        {listed.map(({ id, type, counted }) => (
          <InterfaceRow
            key={id}
            {...{ id, type, counted }}
            down={down.get(id) ?? 'noValue'}
            up={up.get(id) ?? 'noValue'}
          />
        ))}
        {count > LISTED_AT_FIRST && (
          <Button
            label={showsAll ? t('detail.network.showFewer') : t('detail.network.showAll', { count })}
            onPress={() => setShowsAll(!showsAll)}
          />
        )}
      </Block>
    </Card>
  );
}

const styles = StyleSheet.create({ rates: { alignItems: 'flex-end' } });
