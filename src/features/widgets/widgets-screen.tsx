import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Block } from '@/components/ui/block';
import { Notice } from '@/components/ui/notice';
import { ProBadge } from '@/components/ui/pro-badge';
import { Screen } from '@/components/ui/screen';
import { RADII, SPACING, useColors } from '@/constants/theme';
import { useGate } from '@/features/entitlement/gate';
import { WIDGET_SIZES, type Face } from '@/widgets/face';

import { usePreviews } from './use-previews';
import { WidgetOptions } from './widget-options';
import { WidgetPreview } from './widget-preview';

function Exhibit({ face }: { face: Face }) {
  const { t } = useTranslation();
  const colors = useColors();
  const allows = useGate();
  const { size } = face;
  return (
    <Block
      label={t('widgets.heading', {
        size: t(`widgets.sizes.${size}`),
        contents: t(`widgets.contents.${size}`),
      })}
      aside={!allows(`widget:${size}`) && <ProBadge />}
    >
      <View style={[styles.wallpaper, { backgroundColor: colors.chosen }]}>
        <WidgetPreview face={face} />
      </View>
      <WidgetOptions size={size} />
    </Block>
  );
}

export function WidgetsScreen() {
  const { t } = useTranslation();
  const snapshot = usePreviews();
  const howTo =
    Platform.OS === 'ios' || Platform.OS === 'android'
      ? `${t(`widgets.howTo.${Platform.OS}`)} ${t('widgets.howTo.timing')}`
      : t('widgets.howTo.web');
  return (
    <Screen title={t('widgets.title')} maxWidth={560}>
      <View style={styles.exhibits}>
        {WIDGET_SIZES.map((size) => (
          <Exhibit key={size} face={snapshot[size]} />
        ))}
        <Notice look="highlighted" title={t('widgets.howTo.title')} body={howTo} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  exhibits: { gap: SPACING.xxl },
  wallpaper: { alignItems: 'center', padding: SPACING.md, borderRadius: RADII.card + SPACING.md },
});
