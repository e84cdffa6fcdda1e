import { useTranslation } from 'react-i18next';

import { Block } from '@/components/ui/block';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Txt } from '@/components/ui/txt';

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('faq.privacy.title')}>
      <Notice look="highlighted" title={t('faq.privacy.promise')} body={t('faq.privacy.summary')} />
      {Object.values(t('faq.privacy.sections', { returnObjects: true })).map(({ heading, body }) => (
        <Block key={heading} label={heading}>
          <Txt variant="prose" selectable>
            {body}
          </Txt>
        </Block>
      ))}
    </Screen>
  );
}
