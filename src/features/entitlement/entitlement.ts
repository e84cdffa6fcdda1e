import * as v from 'valibot';
import { create } from 'zustand';

import { readRecord, writeRecord } from '@/features/preferences/stored-record';
import { DAY } from '@/metrics/time';

export const PRODUCT_TYPES = ['monthly', 'yearly', 'lifetime'] as const;
export type ProductType = (typeof PRODUCT_TYPES)[number];

const STORAGE_KEY = 'entitlement';
const HOLDS_FOR = 7 * DAY;

const entitlementSchema = v.object({
  isPro: v.boolean(),
  productType: v.nullable(v.picklist(PRODUCT_TYPES)),
  expiresAt: v.nullable(v.number()),
  verifiedAt: v.number(),
});
export type Entitlement = v.InferOutput<typeof entitlementSchema>;

export const NEVER_VERIFIED: Entitlement = {
  isPro: false,
  productType: null,
  expiresAt: null,
  verifiedAt: 0,
};

/** What applies now. Ask gate.ts what it allows. */
export const useEntitlement = create<Entitlement>(() => NEVER_VERIFIED);

/** `expiresAt` plays no part: a subscription may have renewed while the store was out of reach. */
export function asOf(entitlement: Entitlement, now: number): Entitlement {
  return now - entitlement.verifiedAt > HOLDS_FOR ? { ...entitlement, isPro: false } : entitlement;
}

export async function readEntitlement(): Promise<Entitlement | undefined> {
  const parsed = v.safeParse(entitlementSchema, (await readRecord(STORAGE_KEY))?.value);
  return parsed.success ? parsed.output : undefined;
}

export function writeEntitlement(entitlement: Entitlement): Promise<void> {
  return writeRecord(STORAGE_KEY, { updatedAt: entitlement.verifiedAt, value: entitlement });
}
