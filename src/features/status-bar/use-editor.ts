import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { create } from 'zustand';

import { FREE_STATUS_ITEMS, isAllowed } from '@/features/entitlement/gate';
import type { StatusItem } from '@/features/preferences/definitions';
import { getPreferences, setPreference, usePreference } from '@/features/preferences/preferences';

import { chosenItems, withItem, withoutItem } from './items';

const useLastEdit = create<{ before?: StatusItem[]; after?: StatusItem[] }>(() => ({}));

export function editItems(change: (stored: readonly StatusItem[]) => StatusItem[]): void {
  const before = getPreferences().statusBar;
  const next = change(before);
  // Choosing what is already chosen must not use up the undo.
  if (JSON.stringify(next) === JSON.stringify(before)) return;
  setPreference('statusBar', next);
  useLastEdit.setState({ before, after: getPreferences().statusBar });
}

/** Absent when there is nothing to undo, or another device has changed the bar since. */
export function useUndo(): (() => void) | undefined {
  const { before, after } = useLastEdit();
  const stored = usePreference('statusBar');
  return before && after === stored ? () => setPreference('statusBar', before) : undefined;
}

/** A component that needs Pro leads to Become Pro, and is added if the owner comes back with it. */
export function useToggle() {
  const [refusedKey, setRefusedKey] = useState<string>();
  const awaitingPro = useRef<string>(undefined);

  useFocusEffect(
    useCallback(() => {
      const key = awaitingPro.current;
      awaitingPro.current = undefined;
      if (key && isAllowed('moreStatusItems')) editItems((stored) => withItem(stored, key));
    }, []),
  );

  const toggle = (key: string, isOn: boolean) => {
    const isFull = chosenItems(getPreferences().statusBar).length >= FREE_STATUS_ITEMS;
    const isRefused = isOn && isFull && !isAllowed('moreStatusItems');
    setRefusedKey(isRefused ? key : undefined);
    if (!isRefused) return editItems((stored) => (isOn ? withItem : withoutItem)(stored, key));
    awaitingPro.current = key;
    router.push('/pro');
  };

  return { toggle, refusedKey };
}
