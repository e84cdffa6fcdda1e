import { Platform } from 'react-native';

import { DAY } from '@/metrics/time';

const PRICES = { pro_monthly: '1,99 €', pro_yearly: '9,99 €', pro_lifetime: '24,99 €' };
type Sku = keyof typeof PRICES;
type Outcome = 'succeed' | 'cancel' | 'refuse' | 'fail' | 'pend';
type Purchase = ReturnType<typeof purchaseOf>;

const isApple = () => Platform.OS === 'ios';
const failure = (code: string) => Object.assign(new Error(code), { code });

// Never reset: expo-iap drops a transaction whose id it has seen.
let sold = 0;

function purchaseOf(productId: Sku, purchaseState: string) {
  const id = String((sold += 1));
  const days = { pro_monthly: 30, pro_yearly: 365, pro_lifetime: 0 }[productId];
  return {
    id,
    transactionId: id,
    purchaseToken: id,
    productId,
    purchaseState,
    quantity: 1,
    isAutoRenewing: days > 0,
    transactionDate: Date.now(),
    ...(isApple()
      ? { store: 'apple', expirationDateIOS: days ? Date.now() + days * DAY : null }
      : { store: 'google', isAcknowledgedAndroid: false }),
  };
}

const fresh = () => ({
  outcome: 'succeed' as Outcome,
  delayMs: 0,
  purchases: [] as Purchase[],
  unfinished: new Set<string>(),
  graceUntil: null as number | null,
});

/** The store's side. With the outcome `fail` it is offline: only what the device has cached answers. */
export const store = fresh();
let listeners: Record<string, ((event: unknown) => void)[]> = {};
let isConnected = false;

/** The app's process ends. The account stays. */
export function quitApp() {
  listeners = {};
  isConnected = false;
}

export function resetStore() {
  quitApp();
  Object.assign(store, fresh());
}

const emit = (name: string, event: unknown) => listeners[name]?.forEach((listener) => listener(event));

/** A payment goes through, whether or not the app is asking for it or even running. */
export function completePurchase(sku: Sku) {
  const purchase = purchaseOf(sku, 'purchased');
  store.purchases = [...store.purchases.filter(({ productId }) => productId !== sku), purchase];
  store.unfinished.add(purchase.id);
  if (isConnected) emit('purchase-updated', purchase);
  return purchase;
}

async function local() {
  if (!isConnected) throw failure('not-prepared');
}

async function online() {
  await local();
  if (store.delayMs) await new Promise((resolve) => setTimeout(resolve, store.delayMs));
  if (store.outcome === 'fail') throw failure('network-error');
}

function productOf(id: Sku) {
  const offer = (displayPrice: string, phases: number) => ({
    displayPrice,
    offerTokenAndroid: `${id}/${phases}`,
    pricingPhasesAndroid: { pricingPhaseList: Array(phases).fill({}) },
  });
  const product = { id, platform: Platform.OS, displayPrice: PRICES[id], type: 'in-app' };
  if (id === 'pro_lifetime') return product;
  const subscriptionOffers = isApple() ? [] : [offer('Free', 2), offer(PRICES[id], 1)];
  return { ...product, type: 'subs', subscriptionOffers };
}

interface Request {
  type: string;
  request?: { apple: { sku: Sku } };
  skus?: Sku[];
  subscriptionOffers?: { offerToken: string }[];
}

/** Stands in for expo-iap's native module, so that the library's own JavaScript runs and checks our calls. */
export const nativeStore = {
  addListener(name: string, listener: (event: unknown) => void) {
    (listeners[name] ??= []).push(listener);
    return { remove() {} };
  },
  initConnection: async () => (isConnected = true),
  async fetchProducts(request: { skus: Sku[] }, skus = request.skus) {
    await online();
    return skus.filter((sku) => sku in PRICES).map(productOf);
  },
  async requestPurchase({ type, request, skus, subscriptionOffers }: Request) {
    await online();
    const sku = request?.apple.sku ?? skus![0];
    const isWellFormed =
      type === productOf(sku).type &&
      (isApple() || type !== 'subs' || subscriptionOffers?.[0]?.offerToken === `${sku}/1`);
    const isOwned = !isApple() && store.purchases.some(({ productId }) => productId === sku);
    const code =
      (!isWellFormed && 'developer-error') ||
      (isOwned && 'already-owned') ||
      (store.outcome === 'cancel' && 'user-cancelled') ||
      (store.outcome === 'refuse' && 'billing-unavailable') ||
      (store.outcome === 'pend' && isApple() && 'deferred-payment');
    if (code) {
      emit('purchase-error', failure(code));
      if (isApple()) throw failure(code);
    } else if (store.outcome === 'pend') {
      store.purchases.push(purchaseOf(sku, 'pending'));
      emit('purchase-updated', store.purchases.at(-1));
    } else {
      const purchase = completePurchase(sku);
      if (isApple()) return purchase;
    }
    return [];
  },
  async getAvailableItems() {
    await local();
    return store.purchases.filter(
      (purchase) =>
        !('expirationDateIOS' in purchase) || (purchase.expirationDateIOS ?? Infinity) > Date.now(),
    );
  },
  getPendingTransactionsIOS: async () => store.purchases.filter(({ id }) => store.unfinished.has(id)),
  async subscriptionStatusIOS() {
    await online();
    const renewalInfo = {
      gracePeriodExpirationDate: store.graceUntil,
      autoRenewPreference: store.purchases[0]?.productId,
    };
    return store.graceUntil ? [{ state: 'inGracePeriod', renewalInfo }] : [];
  },
  syncIOS: () => online().then(() => true),
  finishTransaction: async ({ id }: Purchase) => store.unfinished.delete(id),
  async acknowledgePurchaseAndroid(token: string) {
    await online();
    store.unfinished.delete(token);
    Object.assign(
      store.purchases.find(({ id }) => id === token)!,
      { isAcknowledgedAndroid: true },
    );
  },
};

/** For `jest.mock('expo-iap/build/ExpoIapModule', …)`. */
export const expoIapModule = { __esModule: true, default: nativeStore, getNativeModule: () => nativeStore };
