import { create } from 'zustand';

import {
  asOf,
  NEVER_VERIFIED,
  readEntitlement,
  useEntitlement,
  writeEntitlement,
  type Entitlement,
  type ProductType,
} from './entitlement';
import type { Offer, Receipt, Storefront } from './storefront';

export interface Billing {
  store: Storefront['name'];
  getOffers(): Promise<Offer[]>;
  purchase(productType: ProductType): Promise<Entitlement>;
  restore(): Promise<Entitlement | null>;
  /** The cached value, which holds for 7 days. */
  getEntitlement(): Entitlement;
  /** Asks the store without a prompt, to learn of renewals, lapses and refunds. It never rejects. */
  verify(): Promise<void>;
}

/** Null until launch. */
export const useBilling = create<{ billing: Billing | null }>(() => ({ billing: null }));

/** Loads the cached Entitlement, without waiting for the store, and keeps `useEntitlement` up to date. */
export async function openBilling(store: Storefront, now = () => Date.now()): Promise<Billing> {
  let cached = (await readEntitlement()) ?? NEVER_VERIFIED;
  let purchases = 0;

  const getEntitlement = () => asOf(cached, now());
  const publish = () => useEntitlement.setState(getEntitlement());

  async function accept(receipt: Receipt | null): Promise<void> {
    if (!receipt && !cached.isPro) return;
    cached = { ...NEVER_VERIFIED, ...receipt, isPro: receipt !== null, verifiedAt: now() };
    publish();
    await writeEntitlement(cached);
  }

  async function ask(): Promise<void> {
    const purchasesBefore = purchases;
    const receipt = await store.owned();
    // An offline device knows nothing of a renewal, so "nothing" counts only from a store that can be reached.
    if (!receipt && cached.isPro) await store.offers();
    if (purchases === purchasesBefore) await accept(receipt);
  }

  async function verify(): Promise<void> {
    if (cached.isPro) publish();
    await ask().catch(() => undefined);
  }

  if (cached !== NEVER_VERIFIED) publish();
  store.watch?.(verify);

  return {
    store: store.name,
    getOffers: () => store.offers(),
    getEntitlement,
    verify,
    async purchase(productType) {
      const receipt = await store.buy(productType);
      purchases += 1;
      await accept(receipt);
      return cached;
    },
    async restore() {
      await store.reload();
      await ask();
      return cached.isPro ? cached : null;
    },
  };
}
