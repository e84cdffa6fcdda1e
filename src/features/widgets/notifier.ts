import { formatTime } from '@/locales/format';
import { i18n } from '@/locales/i18n';
import type { Figure } from '@/widgets/face';

/** Mirrors the status bar outside the app. A call that the OS refuses shows nothing, and may reject. */
export interface Notifier {
  /** Starts the mirror, or updates the one that is there. */
  show(statusItems: readonly Figure[]): Promise<void>;
  /** Does nothing unless the mirror is there, so one that the owner swiped away stays away. */
  update(items: readonly Figure[]): Promise<void>;
  clear(): Promise<void>;
}

/** With the day, because the OS can leave a widget or the mirror as it is overnight. */
export function asOf(at: number): string {
  return i18n.t('widgets.asOf', { time: formatTime(at, 'dayAndTime') });
}
