import { use, useEffect, useState } from 'react';

import { useUsage } from '@/features/data-usage/usage-store';
import { useEntitlement } from '@/features/entitlement/entitlement';
import { useHistory } from '@/features/history/history';
import { usePreferences } from '@/features/preferences/preferences';
import { useLive } from '@/features/sampling/live-store';
import { IsShowing } from '@/hooks/use-focused-store';
import { SECOND } from '@/metrics/time';
import { WIDGET_SIZES, type WidgetSnapshot } from '@/widgets/face';

import { composeSnapshot, readHistories, type Histories } from './snapshot';

const REREAD_MS = 10 * SECOND;

/** Publishes a snapshot on every change, until the function that it returns is called. */
function watch(publish: (snapshot: WidgetSnapshot) => void): () => void {
  let histories: Histories = new Map();
  let readAt = 0;
  let latestRead = 0;
  const compose = () => publish(composeSnapshot(histories, WIDGET_SIZES));

  async function reread() {
    const read = ++latestRead;
    readAt = performance.now();
    const result = await readHistories(WIDGET_SIZES);
    if (read !== latestRead) return;
    histories = result;
    compose();
  }
  const onReading = () => (performance.now() - readAt < REREAD_MS ? compose() : void reread());

  const subscriptions = [
    ...[useLive, useUsage].map((store) => store.subscribe(onReading)),
    ...[usePreferences, useEntitlement, useHistory].map((store) => store.subscribe(reread)),
  ];
  void reread();
  return () => {
    latestRead++;
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}

/** The home screen's snapshot with nothing locked, kept live while the screen is showing. */
export function usePreviews(): WidgetSnapshot {
  const isShowing = use(IsShowing);
  const [snapshot, setSnapshot] = useState(() => composeSnapshot(new Map(), WIDGET_SIZES));
  useEffect(() => (isShowing ? watch(setSnapshot) : undefined), [isShowing]);
  return snapshot;
}
