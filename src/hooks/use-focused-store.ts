import { createContext, use, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

/** False inside a screen that is mounted but not showing. */
export const IsShowing = createContext(true);

const ignoreChanges = () => () => {};

/** Reads a store that changes every tick. A screen that is not showing is not redrawn until it shows again. */
export function useFocusedStore<State, Value>(
  store: StoreApi<State>,
  selector: (state: State) => Value,
): Value {
  return useSyncExternalStore(use(IsShowing) ? store.subscribe : ignoreChanges, () =>
    selector(store.getState()),
  );
}
