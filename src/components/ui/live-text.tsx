import { Fragment } from 'react';
import type { StoreApi } from 'zustand';

import { useLiveProp } from '@/hooks/use-live-prop';

const Words = process.env.EXPO_OS === 'web' ? 'span' : Fragment;

interface Props<State> {
  store: StoreApi<State>;
  select: (state: State) => string;
}

/** Words inside a `Txt` that follow a store. The `Txt` itself is not drawn again. */
export function LiveText<State>({ store, select }: Props<State>) {
  return <Words {...useLiveProp('children', store, select)} />;
}
