import { router, useIsFocused } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { leaveScreen, Screen } from '@/components/ui/screen';
import { Note, Txt } from '@/components/ui/txt';
import { useColors } from '@/constants/theme';
import { useBilling, type Billing } from '@/features/entitlement/billing';
import { useEntitlement, type ProductType } from '@/features/entitlement/entitlement';
import type { Offer } from '@/features/entitlement/storefront';

import { Benefits } from './benefits';
import { OfferList } from './offer-list';
import { useStoreCall } from './use-store-call';

export function ProScreen() {
  const { t } = useTranslation();
  const billing = useBilling((state) => state.billing);
  return (
    <Screen title={t('pro.title')} maxWidth={560}>
      <Benefits />
      {billing && <Checkout billing={billing} />}
      <Button look="plain" label={t('pro.privacy')} onPress={() => router.push('/privacy')} />
    </Screen>
  );
}

const SUBSCRIPTION_PAGES = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  play: 'https://play.google.com/store/account/subscriptions',
};

function Checkout({ billing }: { billing: Billing }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { isPro, productType } = useEntitlement();
  const [cameAsPro] = useState(isPro);
  const [isRestored, setRestored] = useState(false);
  const [offers, setOffers] = useState<Offer[]>();
  const [picked, setPicked] = useState<ProductType>('yearly');
  const prices = useStoreCall<'offers'>();
  const call = useStoreCall<'purchase' | 'restore'>();

  const { store } = billing;
  const chosen = (offers?.find((offer) => offer.productType === picked) ?? offers?.[0])?.productType;
  const trouble = call.trouble ?? (prices.trouble && !isPro ? 'unreachable' : undefined);

  const loadOffers = () => prices.run('offers', async () => setOffers(await billing.getOffers()));
  const onShown = useEffectEvent(loadOffers);
  useEffect(() => void onShown(), []);

  // Watching the Entitlement, not the call, also covers a purchase that is approved later.
  const isFocused = useIsFocused();
  const isDone = isFocused && isPro && (!cameAsPro || isRestored);
  useEffect(() => {
    if (isDone) leaveScreen();
  }, [isDone]);

  const purchase = () => chosen && call.run('purchase', async () => void (await billing.purchase(chosen)));
  const restore = () =>
    call.run('restore', async () => ((await billing.restore()) ? setRestored(true) : 'nothingToRestore'));

  return (
    <>
      {isPro && (
        <Card>
          <Row
            icon={BadgeCheck}
            iconColor={colors.good}
            label={t('pro.active')}
            note={productType ? t(`pro.offers.${productType}.owned`) : undefined}
          />
          {store !== 'sandbox' && productType !== 'lifetime' && (
            <Button label={t('pro.manage')} onPress={() => void Linking.openURL(SUBSCRIPTION_PAGES[store])} />
          )}
        </Card>
      )}
      {!isPro && offers && <OfferList offers={offers} chosen={chosen} onChoose={setPicked} />}
      {!isPro && prices.busy && <ActivityIndicator aria-label={t('pro.loading')} color={colors.quiet} />}
      {store === 'sandbox' && (
        <Txt variant="strong" style={styles.centred}>
          {t('pro.sandbox')}
        </Txt>
      )}
      {trouble && (
        <Txt
          variant="prose"
          tone={trouble === 'pending' || trouble === 'cancelled' ? 'text' : 'danger'}
          role="alert"
        >
          {t(`pro.troubles.${trouble}`)}
        </Txt>
      )}
      {!isPro && prices.trouble && <Button label={t('pro.retry')} onPress={loadOffers} />}
      {!isPro && (
        <Button
          look="solid"
          label={t('pro.purchase')}
          testID="purchase"
          busy={call.busy === 'purchase'}
          disabled={!chosen || call.busy !== undefined}
          onPress={purchase}
        />
      )}
      <Button
        label={t('pro.restore')}
        testID="restore"
        busy={call.busy === 'restore'}
        disabled={call.busy !== undefined}
        onPress={restore}
      />
      <Note>{t(`pro.terms.${store}`)}</Note>
    </>
  );
}

const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
