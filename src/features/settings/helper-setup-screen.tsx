import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Block } from '@/components/ui/block';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Txt } from '@/components/ui/txt';
import { SPACING, useColors } from '@/constants/theme';

import { useHelperStatus } from './helper-status';

export function HelperSetupScreen() {
  const { t } = useTranslation();
  const command = [styles.command, { backgroundColor: useColors().recessed }];
  return (
    <Screen title={t('helper.title')}>
      <Notice
        look="highlighted"
        title={useHelperStatus()}
        body={t(Platform.OS === 'web' ? 'helper.about' : 'helper.onPhone')}
      />
      <Block label={t('helper.steps')}>
        <Txt variant="prose">{t('helper.step.node')}</Txt>
        <Txt variant="prose">{t('helper.step.fetch')}</Txt>
        <Txt variant="prose" selectable style={command}>
          {t('helper.commands.fetch')}
        </Txt>
        <Txt variant="prose">{t('helper.step.start')}</Txt>
        <Txt variant="prose" selectable style={command}>
          {t('helper.commands.start')}
        </Txt>
        <Txt variant="prose">{t('helper.step.done')}</Txt>
      </Block>
    </Screen>
  );
}

const styles = StyleSheet.create({
  command: {
    fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace',
    padding: SPACING.md,
    borderRadius: SPACING.md,
  },
});
