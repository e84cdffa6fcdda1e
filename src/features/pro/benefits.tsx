import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartArea from 'lucide-react-native/icons/chart-area';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import PanelTop from 'lucide-react-native/icons/panel-top';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Txt } from '@/components/ui/txt';
import { GROUP_ICONS } from '@/constants/icons';
import { SPACING, useColors } from '@/constants/theme';

const BENEFITS = [
  ['history', ChartArea],
  ['usage', CalendarDays],
  ['memory', GROUP_ICONS.memory],
  ['statusBar', PanelTop],
  ['widgets', LayoutGrid],
] as const;

export function Benefits() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Card look="highlighted" role="list">
      {BENEFITS.map(([name, Icon]) => (
        <View key={name} role="listitem" style={styles.benefit}>
          <Icon size={20} color={colors.accent} />
          <Txt style={styles.words}>{t(`pro.benefits.${name}`)}</Txt>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  words: { flex: 1 },
});
