import type { ErrorCode, Purchase } from 'expo-iap';

import { PRODUCT_TYPES, type ProductType } from './entitlement';
import { BillingError, type BillingTrouble, type Receipt } from './storefront';

/** The same in App Store Connect and in the Play Console. */
export const PRODUCT_IDS: Record<ProductType, string> = {
  monthly: 'pro_monthly',
  yearly: 'pro_yearly',
  lifetime: 'pro_lifetime',
};
export const SUBSCRIPTION_TYPES = ['monthly', 'yearly'] as const;

/** Null unless it is one of ours, paid for and in force. Play gives no expiry, and lists only what is in force. */
export function receiptOf(purchase: Purchase): Receipt | null {
  const productType = PRODUCT_TYPES.find((type) => PRODUCT_IDS[type] === purchase.productId);
  const expiresAt = ('expirationDateIOS' in purchase && purchase.expirationDateIOS) || null;
  const isVoid =
    ('revocationDateIOS' in purchase && purchase.revocationDateIOS) ||
    ('isSuspendedAndroid' in purchase && purchase.isSuspendedAndroid) ||
    (expiresAt !== null && expiresAt <= Date.now());
  return productType && purchase.purchaseState === 'purchased' && !isVoid ? { productType, expiresAt } : null;
}

export function bestReceipt(purchases: readonly Purchase[]): Receipt | null {
  const rank = (receipt: Receipt) => PRODUCT_TYPES.indexOf(receipt.productType);
  return (
    purchases.flatMap((purchase) => receiptOf(purchase) ?? []).sort((a, b) => rank(b) - rank(a))[0] ?? null
  );
}

const TROUBLES: Partial<Record<`${ErrorCode}`, BillingTrouble>> = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'pending',
  pending: 'pending',
  'already-owned': 'refused',
  'billing-unavailable': 'refused',
  'iap-not-available': 'refused',
  'item-unavailable': 'refused',
  'purchase-error': 'refused',
  'transaction-validation-failed': 'refused',
  'user-error': 'refused',
};

export function troubleOf(error: unknown): BillingTrouble {
  if (error instanceof BillingError) return error.trouble;
  return TROUBLES[(error as { code: ErrorCode } | undefined)?.code ?? 'unknown'] ?? 'unreachable';
}
