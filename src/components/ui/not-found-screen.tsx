import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { Screen } from './screen';
import { Txt } from './txt';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.notFound.title')}>
      <Txt variant="prose">{t('common.notFound.body')}</Txt>
      <Button look="solid" label={t('common.notFound.action')} onPress={() => router.dismissTo('/')} />
    </Screen>
  );
}
