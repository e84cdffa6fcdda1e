import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { SPACING } from '@/constants/theme';
import { useCardOrder } from '@/features/preferences/card-order';
import { usePreference } from '@/features/preferences/preferences';
import { useTextRoom } from '@/hooks/use-text-scale';

import { MetricCard } from './metric-card';

function useColumnCount(): number {
  const room = useTextRoom();
  if (room < 290) return 1;
  return room < 600 ? 2 : room < 900 ? 3 : 4;
}

export function CardGrid() {
  const { t } = useTranslation();
  const hidden = usePreference('hiddenCards');
  const groups = useCardOrder().filter((group) => !hidden.includes(group));
  const columns = useColumnCount();
  const width = `${100 / columns}%` as const;

  if (groups.length === 0) {
    return (
      <Notice title={t('dashboard.allHidden.title')} body={t('dashboard.allHidden.body')}>
        <Button label={t('dashboard.allHidden.action')} onPress={() => router.push('/cards')} />
      </Notice>
    );
  }
  return (
    <View style={styles.grid}>
      {groups.map((group) => (
        <View key={group} style={[styles.cell, { width }]}>
          <MetricCard group={group} graphHeight={columns > 2 ? 128 : 40} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.md / 2 },
  cell: { flexDirection: 'row', padding: SPACING.md / 2 },
});
