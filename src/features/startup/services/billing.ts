import { openBilling, useBilling } from '@/features/entitlement/billing';
import { createPlatformStorefront } from '@/features/entitlement/platform-storefront';
import { DAY } from '@/metrics/time';

import type { Service } from '../service';

/** No step waits for the store. */
export const billingService: Service = {
  async launch() {
    useBilling.setState({ billing: await openBilling(createPlatformStorefront()) });
  },
  resume() {
    void useBilling.getState().billing?.verify();
  },
  // An owner who only looks at widgets is verified by background refreshes, and so keeps Pro past 7 days.
  flush() {
    const { billing } = useBilling.getState();
    const entitlement = billing?.getEntitlement();
    if (entitlement?.productType && Date.now() - entitlement.verifiedAt > DAY) void billing?.verify();
  },
};
