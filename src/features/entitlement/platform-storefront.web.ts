import * as v from 'valibot';

import { DAY, SECOND } from '@/metrics/time';

import { PRODUCT_TYPES } from './entitlement';
import { createLocalStorefront } from './local-storefront';
import type { Storefront } from './storefront';

const COOKIE = 'sandbox-purchases';
const LONGEST_COOKIE_AGE = (400 * DAY) / SECOND;

function remembered(): string | undefined {
  return new URLSearchParams(document.cookie.replaceAll('; ', '&')).get(COOKIE) ?? undefined;
}

/** The purchase is kept in a cookie. Like a store account, that outlives the app's own storage. */
export function createPlatformStorefront(): Storefront {
  return createLocalStorefront({
    get bought() {
      return v.parse(v.fallback(v.optional(v.picklist(PRODUCT_TYPES)), undefined), remembered());
    },
    set bought(productType) {
      document.cookie = `${COOKIE}=${productType}; path=/; max-age=${LONGEST_COOKIE_AGE}; samesite=strict`;
    },
  });
}
