import { FREE_STATUS_ITEMS, isAllowed } from '@/features/entitlement/gate';
import { DEFAULTS, type StatusItem } from '@/features/preferences/definitions';
import { getPreferences } from '@/features/preferences/preferences';

import { componentOf, type StatusComponent } from './components';

export interface ChosenItem extends StatusItem {
  component: StatusComponent;
}

type Stored = readonly StatusItem[];

/** The stored items that this version knows, each once. */
export function chosenItems(stored: Stored): ChosenItem[] {
  return stored.flatMap((item, index) => {
    const component = componentOf(item.key);
    const isFirst = stored.findIndex(({ key }) => key === item.key) === index;
    return component && isFirst ? [{ ...item, component }] : [];
  });
}

/** What the strip, the widgets and the mirror show. Without Pro, the rest stay stored. */
export function visibleItems(
  stored: Stored = getPreferences().statusBar,
  isUnlimited = isAllowed('moreStatusItems'),
): ChosenItem[] {
  return chosenItems(stored).slice(0, isUnlimited ? undefined : FREE_STATUS_ITEMS);
}

export function withItem(stored: Stored, key: string): StatusItem[] {
  return [...withoutItem(stored, key), { key, display: 'iconValue' }];
}

export function withoutItem(stored: Stored, key: string): StatusItem[] {
  return stored.filter((item) => item.key !== key);
}

export function withDisplay(stored: Stored, key: string, display: StatusItem['display']): StatusItem[] {
  return stored.map((item) => (item.key === key ? { key, display } : item));
}

/** Puts `keys` in this order, in the places that they held. Other items do not move. */
export function withOrder(stored: Stored, keys: readonly string[]): StatusItem[] {
  const moved = keys.flatMap((key) => stored.find((item) => item.key === key) ?? []);
  let next = 0;
  return stored.map((item) => (moved.includes(item) ? moved[next++]! : item));
}

/** The defaults in place of what is showing. Hidden and unknown items follow them. */
export function withDefaults(stored: Stored, isUnlimited: boolean): StatusItem[] {
  const replaced = [...DEFAULTS.statusBar, ...visibleItems(stored, isUnlimited)].map(({ key }) => key);
  return [...DEFAULTS.statusBar, ...stored.filter(({ key }) => !replaced.includes(key))];
}
