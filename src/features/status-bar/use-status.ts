import type { StoreApi } from 'zustand';

import { useUsage } from '@/features/data-usage/usage-store';
import { useUnitChoices } from '@/features/preferences/use-appearance';
import { liveStore } from '@/features/sampling/live-store';
import { useFocusedStore } from '@/hooks/use-focused-store';
import { useLastResult } from '@/hooks/use-last-result';

import type { StatusComponent } from './components';
import { textOf } from './status-view';

/** The store whose changes can change a component. */
export function storeOf(component: StatusComponent): StoreApi<unknown> {
  return component.metric ? liveStore : useUsage;
}

/** Follows one aspect of a component, such as `labelOf`, and redraws only when that changes. */
export function useStatus<Value>(
  component: StatusComponent,
  read: (component: StatusComponent) => Value,
): Value {
  return useFocusedStore(storeOf(component), () => read(component));
}

/** A component's text, made once for each state of its store. */
export function useTextOf(component: StatusComponent): (state: unknown) => string {
  const units = useUnitChoices();
  return useLastResult(() => textOf(component, units));
}
