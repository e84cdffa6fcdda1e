import { memo, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Block } from '@/components/ui/block';
import { LiveText } from '@/components/ui/live-text';
import { Notice } from '@/components/ui/notice';
import { ProBadge } from '@/components/ui/pro-badge';
import { SearchField } from '@/components/ui/search-field';
import { SwitchRow } from '@/components/ui/switch-row';
import { Txt } from '@/components/ui/txt';
import { SPACING } from '@/constants/theme';
import { useGate } from '@/features/entitlement/gate';
import { usePreference } from '@/features/preferences/preferences';
import { useKindLook } from '@/features/preferences/use-appearance';
import { useLiveValue } from '@/features/sampling/live-store';
import { KINDS } from '@/metrics/kinds';

import { componentOf, COMPONENTS, PER_SOURCE, type StatusComponent } from './components';
import { visibleItems } from './items';
import { matches } from './library-search';
import { labelOf, lackText, lastingLackOf } from './status-view';
import { useToggle } from './use-editor';
import { storeOf, useStatus, useTextOf } from './use-status';

const GROUP_ORDER = [...new Set(COMPONENTS.map(({ kind }) => KINDS[kind].group))];

export function Library() {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  // The groups below the fold are drawn after the screen's first frame.
  const groups = useDeferredValue(GROUP_ORDER, GROUP_ORDER.slice(0, 1));
  const { toggle, refusedKey } = useToggle();
  const stored = usePreference('statusBar');
  const isUnlimited = useGate()('moreStatusItems');
  const chosen = stored.map(({ key }) => key);
  const visible = visibleItems(stored, isUnlimited).map(({ key }) => key);
  const attached = useLiveValue(
    useShallow(({ metrics }) =>
      PER_SOURCE.flatMap((name) => metrics[name].sources.map(({ id }) => `${name}:${id}`)),
    ),
  );
  // A chosen device stays listed while it is away, so that it can be switched off.
  const found = [...new Set([...COMPONENTS.map(({ key }) => key), ...attached, ...chosen])]
    .flatMap((key) => componentOf(key) ?? [])
    .filter((component) => matches(component, query));

  return (
    // While searching, the page keeps its length, so the field does not jump as results go.
    <View style={[styles.library, query !== '' && { minHeight: height }]}>
      <SearchField label={t('statusBar.search')} value={query} onChangeText={setQuery} />
      {found.length === 0 && (
        <Notice title={t('statusBar.noMatch.title')} body={t('statusBar.noMatch.body')} />
      )}
      {groups.map((group) => {
        const components = found.filter(({ kind }) => KINDS[kind].group === group);
        if (components.length === 0) return null;
        return (
          <Block key={group} label={t(`metrics.groups.${group}`)}>
            {components.map((component) => {
              const { key } = component;
              const isOn = chosen.includes(key);
              return (
                <LibraryRow
                  key={key}
                  component={component}
                  isOn={isOn}
                  needsPro={isOn ? !visible.includes(key) : key === refusedKey && !isUnlimited}
                  onToggle={toggle}
                />
              );
            })}
          </Block>
        );
      })}
    </View>
  );
}

interface RowProps {
  component: StatusComponent;
  isOn: boolean;
  needsPro: boolean;
  onToggle: (key: string, isOn: boolean) => void;
}

const LibraryRow = memo(function LibraryRow({ component, isOn, needsPro, onToggle }: RowProps) {
  const { t } = useTranslation();
  const { tones } = useKindLook(component.kind);
  const label = useStatus(component, labelOf);
  const lack = useStatus(component, lastingLackOf);
  const textOf = useTextOf(component);
  const reason = lack && lackText(lack);
  return (
    <View style={lack && styles.dimmed}>
      <SwitchRow
        label={label}
        note={isOn && needsPro ? t('statusBar.hidden') : reason}
        icon={component.icon}
        iconColor={lack ? undefined : tones.fill}
        value={isOn}
        onChange={(next) => onToggle(component.key, next)}
        testID={`library-${component.key}`}
        reading={
          needsPro ? (
            <ProBadge />
          ) : (
            !lack && (
              <Txt tone="quiet" style={styles.value}>
                <LiveText store={storeOf(component)} select={textOf} />
              </Txt>
            )
          )
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  library: { gap: SPACING.lg },
  // As faint as the small print can be and keep a contrast of 4.5.
  dimmed: { opacity: 0.8 },
  value: { fontVariant: ['tabular-nums'] },
});
