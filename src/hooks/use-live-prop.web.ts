import { use, useLayoutEffect, useRef } from 'react';
import type { StoreApi } from 'zustand';

import { IsShowing } from './use-focused-store';

/** Writes to the element directly, so that a tick which only changes text and paths runs no React at all. */
export function useLiveProp<State>(
  name: 'd' | 'aria-label' | 'children',
  store: StoreApi<State>,
  select: (state: State) => string,
): object {
  const isShowing = use(IsShowing);
  const ref = useRef<Element>(null);
  useLayoutEffect(() => {
    const element = ref.current!;
    const text = name === 'children' ? (element.firstChild ?? element.appendChild(new Text())) : undefined;
    let written: string | undefined;
    const write = (state: State) => {
      const value = select(state);
      if (value === written) return;
      written = value;
      if (text) text.nodeValue = value;
      else element.setAttribute(name, value);
    };
    write(store.getState());
    return isShowing ? store.subscribe(write) : undefined;
  }, [name, store, select, isShowing]);
  return { ref };
}
