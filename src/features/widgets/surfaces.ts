import type { WidgetSnapshot } from '@/widgets/face';

import type { Notifier } from './notifier';

/** Where a phone shows readings outside the app. */
export interface Surfaces {
  notifier: Notifier;
  /** Asks for whatever permission the notifier needs. */
  askToNotify?(): Promise<unknown>;
  draw(snapshot: WidgetSnapshot): Promise<void>;
}

/** A browser has none. */
export function createSurfaces(): Surfaces | null {
  return null;
}
