import Constants from 'expo-constants';
import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Block } from '@/components/ui/block';
import { Card } from '@/components/ui/card';
import { Chips } from '@/components/ui/chips';
import { PickerRow } from '@/components/ui/picker-row';
import { LinkRow } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Note } from '@/components/ui/txt';
import { SCHEME_CHOICES } from '@/constants/color-scheme';
import { KIND_ICONS } from '@/constants/icons';
import { SPACING } from '@/constants/theme';
import { UsageSettings } from '@/features/data-usage/usage-settings';
import { useEntitlement } from '@/features/entitlement/entitlement';
import { setPreference, usePreference } from '@/features/preferences/preferences';
import { useKindLook, useUnitChoices } from '@/features/preferences/use-appearance';
import { SyncRow } from '@/features/sync/sync-row';
import { formatDuration } from '@/locales/format';
import { KIND_IDS, type Kind } from '@/metrics/kinds';
import { SECOND } from '@/metrics/time';

import { EraseHistory } from './erase-history';
import { useHelperStatus } from './helper-status';
import { RetentionRow } from './retention-row';

export function SettingsScreen() {
  const { t } = useTranslation();
  const isPro = useEntitlement((entitlement) => entitlement.isPro);
  const scheme = usePreference('scheme');
  const { tempUnit, netUnit } = useUnitChoices();

  return (
    <Screen title={t('settings.title')}>
      <Card look="highlighted">
        <LinkRow
          icon={Sparkles}
          label={t(isPro ? 'settings.proActive' : 'settings.becomePro')}
          note={isPro ? undefined : t('settings.proPitch')}
          onPress={() => router.push('/pro')}
        />
      </Card>

      <Block label={t('settings.appearance')}>
        <Chips
          label={t('settings.appearance')}
          options={SCHEME_CHOICES.map((value) => ({ value, label: t(`settings.schemes.${value}`) }))}
          value={scheme}
          onChange={(value) => setPreference('scheme', value)}
        />
        <LinkRow label={t('settings.cards.title')} onPress={() => router.push('/cards')} />
      </Block>

      <Block label={t('settings.metrics')}>
        <Card style={styles.list}>
          {KIND_IDS.map((kind) => (
            <KindRow key={kind} kind={kind} />
          ))}
        </Card>
      </Block>

      <Block label={t('settings.units')}>
        <PickerRow
          label={t('settings.temperature')}
          options={(['celsius', 'fahrenheit'] as const).map((value) => ({
            value,
            label: t(`settings.tempUnits.${value}`),
          }))}
          value={tempUnit}
          onChange={(value) => setPreference('tempUnit', value)}
        />
        <PickerRow
          label={t('settings.networkRates')}
          options={(['bytes', 'bits'] as const).map((value) => ({
            value,
            label: t(`settings.netUnits.${value}`),
          }))}
          value={netUnit}
          onChange={(value) => setPreference('netUnit', value)}
        />
      </Block>

      <Block label={t('settings.history')}>
        <RetentionRow />
        <SyncRow />
        <EraseHistory />
      </Block>

      <Block label={t('settings.usage')}>
        <UsageSettings />
      </Block>

      <Block
        label={t('settings.about')}
        note={t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      >
        <LinkRow
          label={t('settings.helper')}
          note={useHelperStatus()}
          onPress={() => router.push('/helper-setup')}
        />
        <LinkRow label={t('settings.sensors')} onPress={() => router.push('/sensors')} />
        <LinkRow label={t('settings.faq')} onPress={() => router.push('/faq')} />
        <LinkRow label={t('settings.privacy')} onPress={() => router.push('/privacy')} />
      </Block>
    </Screen>
  );
}

function KindRow({ kind }: { kind: Kind }) {
  const { t } = useTranslation();
  const { enabled, refreshSeconds } = usePreference(`metric.${kind}`);
  const { tones, graphType } = useKindLook(kind);
  const type = t(`settings.graphTypes.${graphType}`);
  return (
    <LinkRow
      icon={KIND_ICONS[kind]}
      iconColor={tones.fill}
      label={t(`metrics.kinds.${kind}`)}
      testID={`settings-${kind}`}
      onPress={() => router.push(`/metric-settings/${kind}`)}
      reading={
        <Note>
          {enabled
            ? t('settings.summary', { type, rate: formatDuration(refreshSeconds * SECOND) })
            : t('metrics.states.off')}
        </Note>
      }
    />
  );
}

const styles = StyleSheet.create({ list: { gap: 0, paddingVertical: SPACING.sm } });
