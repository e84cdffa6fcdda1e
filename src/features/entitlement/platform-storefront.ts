import * as iap from 'expo-iap';
import { Platform } from 'react-native';

import { PRODUCT_TYPES, useEntitlement, type ProductType } from './entitlement';
import { BillingError, type Receipt, type Storefront } from './storefront';
import { bestReceipt, PRODUCT_IDS, receiptOf, SUBSCRIPTION_TYPES, troubleOf } from './store-purchases';

/** The App Store or Google Play, through expo-iap. */
export function createPlatformStorefront(): Storefront {
  const isApple = Platform.OS === 'ios';
  let connection: Promise<void> | undefined;
  let isListening = false;
  let hasReloaded = false;
  let onChange: (() => void) | undefined;
  let awaited: { id: string; resolve(receipt: Receipt): void; reject(error: unknown): void } | undefined;

  function onPurchase(purchase: iap.Purchase): void {
    const receipt = receiptOf(purchase);
    void finish(purchase);
    if (awaited?.id !== purchase.productId) onChange?.();
    else if (receipt) awaited.resolve(receipt);
    else if (purchase.purchaseState === 'pending') awaited.reject(new BillingError('pending'));
  }

  async function connect(): Promise<void> {
    // Before connecting, which delivers the purchases that finished while the app was closed.
    if (!isListening) {
      iap.purchaseUpdatedListener(onPurchase);
      iap.purchaseErrorListener((error) => awaited?.reject(error));
      isListening = true;
    }
    if (!(await iap.initConnection())) throw new BillingError('unreachable');
  }

  async function connected<Result>(call: () => Promise<Result>): Promise<Result> {
    let isConnected = false;
    try {
      await (connection ??= connect());
      isConnected = true;
      return await call();
    } catch (error) {
      const trouble = troubleOf(error);
      if (!isConnected || trouble === 'unreachable') connection = undefined;
      throw new BillingError(trouble);
    }
  }

  async function owned(): Promise<Receipt | null> {
    const purchases = await iap.getAvailablePurchases();
    const unfinished = isApple ? await iap.getPendingTransactionsIOS() : purchases;
    await Promise.all(unfinished.map(finish));
    // Asking about grace uses the network, so someone who never bought anything is spared it.
    const mayBeInGrace = isApple && (hasReloaded || useEntitlement.getState().productType !== null);
    return bestReceipt(purchases) ?? (mayBeInGrace ? inBillingGrace() : null);
  }

  /** The answer arrives by listener, or on iOS also as the request's own result. */
  async function request(productType: ProductType): Promise<Receipt> {
    const args = await requestFor(productType);
    const id = PRODUCT_IDS[productType];
    return new Promise<Receipt>((resolve, reject) => {
      awaited = { id, resolve, reject };
      iap.requestPurchase(args).then((result) => {
        if (!isApple) return;
        // StoreKit answers with the running subscription when a change takes effect at its renewal.
        const purchases = [result ?? []].flat();
        const receipt = bestReceipt(purchases);
        purchases.forEach((purchase) => void finish(purchase));
        if (receipt) resolve(receipt);
        else if (purchases.length > 0) reject(new BillingError('refused'));
      }, reject);
    });
  }

  return {
    name: isApple ? 'appStore' : 'play',
    offers: () =>
      connected(async () => {
        const products = await fetchProducts();
        const offers = PRODUCT_TYPES.flatMap((productType) => {
          const product = products.find(({ id }) => id === PRODUCT_IDS[productType]);
          const price = product && (basePlanOf(product) ?? product).displayPrice;
          return price ? [{ productType, price }] : [];
        });
        // Out of reach, a store may answer with an empty list rather than an error.
        if (offers.length === 0) throw new BillingError('unreachable');
        return offers;
      }),
    buy: (productType) =>
      connected(async () => {
        try {
          return await request(productType);
        } catch (error) {
          const receipt = (error as Partial<iap.PurchaseError>).code === 'already-owned' && (await owned());
          if (receipt) return receipt;
          throw error;
        } finally {
          if (awaited?.id === PRODUCT_IDS[productType]) awaited = undefined;
        }
      }),
    owned: () => connected(owned),
    reload: () =>
      connected(async () => {
        await iap.restorePurchases();
        hasReloaded = true;
      }),
    watch(listener) {
      onChange = listener;
    },
  };
}

async function fetchProducts() {
  return (await iap.fetchProducts({ skus: Object.values(PRODUCT_IDS), type: 'all' })) ?? [];
}

/** Play lists a subscription's plain price beside its trials and discounts, which have several phases. */
function basePlanOf(product: iap.Product | iap.ProductSubscription): iap.SubscriptionOffer | undefined {
  if (product.platform !== 'android' || product.type !== 'subs') return undefined;
  const offers = product.subscriptionOffers;
  return offers.find((offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1) ?? offers[0];
}

async function requestFor(productType: ProductType): Promise<iap.MutationRequestPurchaseArgs> {
  const sku = PRODUCT_IDS[productType];
  const request = { apple: { sku }, google: { skus: [sku] } };
  if (productType === 'lifetime') return { type: 'in-app', request };
  if (Platform.OS === 'ios') return { type: 'subs', request };

  const product = (await fetchProducts()).find(({ id }) => id === sku);
  const offerToken = product && basePlanOf(product)?.offerTokenAndroid;
  if (!offerToken) throw new BillingError('unreachable');
  return { type: 'subs', request: { google: { skus: [sku], subscriptionOffers: [{ sku, offerToken }] } } };
}

/** Play refunds a purchase that is not finished in three days. A failure is tried again by the next `owned`. */
async function finish(purchase: iap.Purchase): Promise<void> {
  const isFinished = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
  if (purchase.purchaseState === 'pending' || isFinished) return;
  await iap.finishTransaction({ purchase, isConsumable: false }).catch(() => undefined);
}

/** expo-iap leaves out a subscriber whose renewal Apple is still trying to charge, and who keeps access. */
async function inBillingGrace(): Promise<Receipt | null> {
  for (const productType of SUBSCRIPTION_TYPES) {
    // This needs the network. Offline, the caller finds that out before it takes Pro away.
    const statuses = await iap.subscriptionStatusIOS(PRODUCT_IDS[productType]).catch(() => []);
    for (const { renewalInfo } of statuses) {
      const expiresAt = renewalInfo?.gracePeriodExpirationDate ?? 0;
      // A status covers the whole subscription group, so it has to say which plan it is for.
      const isThisPlan =
        (renewalInfo?.autoRenewPreference ?? PRODUCT_IDS[productType]) === PRODUCT_IDS[productType];
      if (isThisPlan && expiresAt > Date.now()) return { productType, expiresAt };
    }
  }
  return null;
}
