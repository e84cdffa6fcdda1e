import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { billingService } from '@/features/startup/services/billing';
import { DAY, SECOND } from '@/metrics/time';

import { openBilling } from './billing';
import { NEVER_VERIFIED, PRODUCT_TYPES, useEntitlement } from './entitlement';
import { isAllowed } from './gate';
import { createLocalStorefront, type LocalAccount } from './local-storefront';
import { createPlatformStorefront } from './platform-storefront';
import { completePurchase, nativeStore, quitApp, resetStore, store } from './testing/fake-store';

jest.mock('expo-iap/build/ExpoIapModule', () => require('./testing/fake-store').expoIapModule);

let localAccount: LocalAccount;

const RIGS = {
  'the local store': {
    storefront: () => createLocalStorefront(localAccount),
    set: (change: Omit<LocalAccount, 'bought'>) => Object.assign(localAccount, change),
    lapse: () => delete localAccount.bought,
  },
  'expo-iap': {
    storefront: createPlatformStorefront,
    set: (change: Omit<LocalAccount, 'bought'>) => Object.assign(store, change),
    lapse: () => (store.purchases = []),
  },
};

async function launch(storefront = createPlatformStorefront) {
  quitApp();
  useEntitlement.setState(NEVER_VERIFIED);
  return openBilling(storefront());
}

const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);
const isPro = () => useEntitlement.getState().isPro;

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 1) });
  localAccount = {};
  resetStore();
  await AsyncStorage.clear();
});

describe.each(Object.entries(RIGS))('Billing on %s', (_name, rig) => {
  const start = () => launch(rig.storefront);

  it('offers three plans with prices', async () => {
    const offers = await (await start()).getOffers();
    expect(offers).toEqual(
      PRODUCT_TYPES.map((productType) => ({ productType, price: expect.stringMatching(/\d/) })),
    );
  });

  it.each(PRODUCT_TYPES)('acceptance 9: Purchase (%s)', async (productType) => {
    const billing = await start();
    expect(isAllowed('range:30d')).toBe(false);
    expect(await billing.purchase(productType)).toMatchObject({
      isPro: true,
      productType,
      verifiedAt: Date.now(),
    });
    expect(isAllowed('range:30d')).toBe(true);
    expect((await start()).getEntitlement()).toMatchObject({ isPro: true, productType });
  });

  it('acceptance 10: Restore', async () => {
    await (await start()).purchase('yearly');
    await AsyncStorage.clear();
    const billing = await start();
    expect(isPro()).toBe(false);
    expect(await billing.restore()).toMatchObject({ isPro: true, productType: 'yearly' });
    expect(isPro()).toBe(true);
  });

  it('restores nothing for an account that bought nothing', async () => {
    expect(await (await start()).restore()).toBeNull();
    expect(isPro()).toBe(false);
  });

  it('acceptance 11: Offline entitlement', async () => {
    await (await start()).purchase('yearly');
    rig.set({ outcome: 'fail' });
    await pass(3 * DAY);
    await (await start()).verify();
    expect(isPro()).toBe(true);
  });

  it('holds Pro for exactly 7 days offline, and gives it back online', async () => {
    const billing = await start();
    await billing.purchase('yearly');
    rig.set({ outcome: 'fail' });
    // A real store still answers from the device's own cache, so that is emptied too.
    const { purchases } = store;
    store.purchases = [];
    await pass(7 * DAY);
    await billing.verify();
    expect(isPro()).toBe(true);

    await pass(1);
    await billing.verify();
    expect([isPro(), billing.getEntitlement().isPro]).toEqual([false, false]);

    store.purchases = purchases;
    rig.set({ outcome: 'succeed' });
    await billing.verify();
    expect(isPro()).toBe(true);
  });

  it.each([
    ['cancel', 'cancelled'],
    ['refuse', 'refused'],
    ['fail', 'unreachable'],
  ] as const)('changes nothing when set to %s', async (outcome, trouble) => {
    const billing = await start();
    rig.set({ outcome });
    await expect(billing.purchase('monthly')).rejects.toMatchObject({ trouble });
    expect(isPro()).toBe(false);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('unlocks when a slow purchase ends', async () => {
    const billing = await start();
    rig.set({ delayMs: 20 * SECOND });
    void billing.purchase('lifetime');
    await pass(19 * SECOND);
    expect(isPro()).toBe(false);
    await pass(SECOND);
    expect(isPro()).toBe(true);
  });

  it('ends Pro after a lapse or a refund, also across a relaunch', async () => {
    const billing = await start();
    await billing.purchase('monthly');
    rig.lapse();
    await billing.verify();
    expect(isPro()).toBe(false);
    expect((await start()).getEntitlement().isPro).toBe(false);
  });

  it('does not let an old "nothing" undo a purchase', async () => {
    const storefront = rig.storefront();
    let answer!: (receipt: null) => void;
    const billing = await launch(() => ({
      ...storefront,
      owned: () => new Promise((resolve) => (answer = resolve)),
    }));
    const verifying = billing.verify();
    await billing.purchase('yearly');
    answer(null);
    await verifying;
    expect(isPro()).toBe(true);
  });
});

it.each(['{', '{"format":1,"updatedAt":1,"value":{"isPro":"yes"}}'])(
  'is free with a damaged cache: %s',
  async (text) => {
    await AsyncStorage.setItem('entitlement', text);
    expect((await launch()).getEntitlement().isPro).toBe(false);
  },
);

describe('on expo-iap', () => {
  it('shows the store’s own regular prices', async () => {
    const offers = await (await launch()).getOffers();
    expect(offers.map(({ price }) => price)).toEqual(['1,99 €', '9,99 €', '24,99 €']);
  });

  it('launches without the store, and keeps Pro on background refreshes alone', async () => {
    await (await launch()).purchase('lifetime');
    quitApp();
    useEntitlement.setState(NEVER_VERIFIED);
    store.delayMs = 20 * SECOND;
    await billingService.launch();
    expect(isPro()).toBe(true);
    await pass(2 * DAY);
    billingService.flush();
    await pass(0);
    expect(useEntitlement.getState().verifiedAt).toBe(Date.now());
  });

  it('connects afresh after the store refused to', async () => {
    jest.spyOn(nativeStore, 'initConnection').mockRejectedValueOnce({ code: 'billing-unavailable' });
    const billing = await launch();
    await expect(billing.getOffers()).rejects.toMatchObject({ trouble: 'refused' });
    expect(await billing.getOffers()).toHaveLength(3);
  });

  it('finishes the transaction', async () => {
    await (await launch()).purchase('yearly');
    await pass(0);
    expect([store.purchases.length, store.unfinished.size]).toEqual([1, 0]);
  });

  it('grants nothing for a pending purchase, and unlocks once it is approved', async () => {
    const billing = await launch();
    store.outcome = 'pend';
    await expect(billing.purchase('yearly')).rejects.toMatchObject({ trouble: 'pending' });
    await billing.verify();
    expect(isPro()).toBe(false);
    completePurchase('pro_yearly');
    await pass(0);
    expect([isPro(), store.unfinished.size]).toEqual([true, 0]);
  });

  it('unlocks and finishes a purchase that went through while the app was closed', async () => {
    completePurchase('pro_lifetime');
    await (await launch()).verify();
    expect([isPro(), store.unfinished.size]).toEqual([true, 0]);
  });

  it('unlocks on buying what the account already owns', async () => {
    completePurchase('pro_lifetime');
    expect(await (await launch()).purchase('lifetime')).toMatchObject({ isPro: true });
  });

  it('prefers lifetime to a subscription', async () => {
    completePurchase('pro_monthly');
    completePurchase('pro_lifetime');
    expect(await (await launch()).restore()).toMatchObject({ productType: 'lifetime', expiresAt: null });
  });

  it('keeps Pro when a period ends while offline', async () => {
    const billing = await launch();
    await billing.purchase('monthly');
    await pass(29 * DAY);
    await billing.verify();
    store.outcome = 'fail';
    store.purchases = [];
    await pass(3 * DAY);
    await (await launch()).verify();
    expect(isPro()).toBe(true);
  });

  it('grants nothing for a revoked or suspended purchase', async () => {
    const mark = Platform.OS === 'ios' ? { revocationDateIOS: Date.now() } : { isSuspendedAndroid: true };
    Object.assign(completePurchase('pro_yearly'), mark);
    expect(await (await launch()).restore()).toBeNull();
  });

  if (Platform.OS === 'ios') {
    it('keeps Pro through billing grace, and no longer', async () => {
      const billing = await launch();
      await billing.purchase('yearly');
      await pass(366 * DAY);
      store.graceUntil = Date.now() + 15 * DAY;
      await billing.verify();
      expect(useEntitlement.getState()).toMatchObject({ isPro: true, productType: 'yearly' });
      await pass(16 * DAY);
      await billing.verify();
      expect(useEntitlement.getState()).toMatchObject({ isPro: false, productType: null });
    });
  }
});
