import { useRef, useState } from 'react';

import { BillingError, type BillingTrouble } from '@/features/entitlement/storefront';
import { SECOND } from '@/metrics/time';

const PATIENCE = 15 * SECOND;

type Trouble = BillingTrouble | 'slow' | 'nothingToRestore';

/**
 * Runs one call to the store at a time. After 15 s the controls are free again, but the call goes on:
 * a payment sheet may still be open.
 */
export function useStoreCall<Name extends string>() {
  const [state, setState] = useState<{ busy?: Name; trouble?: Trouble }>({});
  const latest = useRef(0);

  async function run(name: Name, call: () => Promise<Trouble | void>): Promise<void> {
    const turn = (latest.current += 1);
    const end = (trouble?: Trouble) => turn === latest.current && setState({ trouble });
    setState({ busy: name });
    const timer = setTimeout(end, PATIENCE, 'slow');
    const trouble = await call().catch((error) =>
      error instanceof BillingError ? error.trouble : 'unreachable',
    );
    clearTimeout(timer);
    end(trouble ?? undefined);
  }

  return { ...state, run };
}
