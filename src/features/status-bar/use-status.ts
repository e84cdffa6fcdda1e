import type { StoreApi } from 'zustand';

import { useUsage } from '@/features/data-usage/usage-store';
import { useUnitChoices } from '@/features/preferences/use-appearance';
import { useLive } from '@/features/sampling/live-store';
import { useFocusedStore } from '@/hooks/use-focused-store';

import type { StatusComponent } from './components';
import { textOf } from './status-view';

const STORES: Record<'live' | 'usage', StoreApi<unknown>> = { live: useLive, usage: useUsage };

/** Follows one aspect of a component, such as `labelOf`, and redraws only when that changes. */
export function useStatus<Value>(
  component: StatusComponent,
  read: (component: StatusComponent) => Value,
): Value {
  return useFocusedStore(component.metric ? STORES.live : STORES.usage, () => read(component));
}

export function useStatusText(component: StatusComponent): string {
  const units = useUnitChoices();
  return useStatus(component, () => textOf(component, units));
}
