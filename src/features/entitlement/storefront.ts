import type { ProductType } from './entitlement';

export interface Offer {
  productType: ProductType;
  /** As the store formats it. */
  price: string;
}

export interface Receipt {
  productType: ProductType;
  expiresAt: number | null;
}

export type BillingTrouble = 'cancelled' | 'pending' | 'refused' | 'unreachable';

export class BillingError extends Error {
  constructor(readonly trouble: BillingTrouble) {
    super(`Billing: ${trouble}`);
  }
}

/** What differs from store to store. Every call rejects with a `BillingError`. */
export interface Storefront {
  name: 'appStore' | 'play' | 'sandbox';
  offers(): Promise<Offer[]>;
  buy(productType: ProductType): Promise<Receipt>;
  /** The best purchase in force that this device knows of. It never prompts. */
  owned(): Promise<Receipt | null>;
  /** Fetches the account's purchases afresh. It may ask the owner to sign in. */
  reload(): Promise<void>;
  /** Tells of purchases that finish outside `buy`, such as an approved Ask to Buy. */
  watch?(onChange: () => void): void;
}
