import type { StoreApi } from 'zustand';

import { useFocusedStore } from './use-focused-store';

/** Props to spread on an element, so that one of them follows a store. */
export function useLiveProp<State>(
  name: 'd' | 'aria-label' | 'children',
  store: StoreApi<State>,
  select: (state: State) => string,
): object {
  return { [name]: useFocusedStore(store, select) };
}
