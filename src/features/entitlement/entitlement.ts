import { create } from 'zustand';

export const PRODUCT_TYPES = ['monthly', 'yearly', 'lifetime'] as const;
export type ProductType = (typeof PRODUCT_TYPES)[number];

export interface Entitlement {
  isPro: boolean;
  productType: ProductType | null;
  expiresAt: number | null;
  verifiedAt: number;
}

export const useEntitlement = create(() => ({ isPro: false }));
