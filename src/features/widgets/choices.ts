import { isAllowed } from '@/features/entitlement/gate';
import type { WidgetConfig } from '@/features/preferences/definitions';
import { componentOf, type StatusComponent } from '@/features/status-bar/components';
import { visibleItems } from '@/features/status-bar/items';
import { METRICS } from '@/metrics/catalogue';
import type { WidgetSize } from '@/widgets/face';

export const TILE_COUNT = { small: 1, medium: 4, large: 1 } as const;

/** These fill a widget that the status bar has too few items for. */
const SPARE_KEYS = ['cpu', 'ram', 'netDown', 'diskFree'];

/** The large widget is a history graph, so it takes only what is stored. */
export function fits(size: WidgetSize, component: StatusComponent | undefined): boolean {
  if (!component || size !== 'large') return component !== undefined;
  return !!component.metric && METRICS[component.metric].keep === 'history' && !component.fromPoints;
}

function usable(size: WidgetSize, keys: readonly string[]): string[] {
  return [...new Set(keys)].filter((key) => fits(size, componentOf(key))).slice(0, TILE_COUNT[size]);
}

/** The owner's own picks. With none, the widget follows the status bar. */
export function pickedKeys(size: WidgetSize, config: WidgetConfig): string[] {
  return usable(size, config.keys);
}

export function shownKeys(size: WidgetSize, config: WidgetConfig): string[] {
  const picked = pickedKeys(size, config);
  return picked.length > 0 ? picked : usable(size, [...visibleItems().map(({ key }) => key), ...SPARE_KEYS]);
}

/** A range that needs Pro stays stored while Pro is off. */
export function shownRange({ range }: WidgetConfig, allows = isAllowed): WidgetConfig['range'] {
  return allows(`range:${range}`) ? range : '1h';
}
