import { i18n } from '@/locales/i18n';
import { KINDS } from '@/metrics/kinds';

import type { StatusComponent } from './components';
import { labelOf } from './status-view';

/** Case, accents and hyphens do not count: "wifi" finds "Wi-Fi". */
const plain = (text: string) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’-]/g, '');

/** Whether each word of the query is in the component's name, its metric's or its group's. */
export function matches(component: StatusComponent, query: string): boolean {
  const words = plain(query).match(/\S+/g);
  if (!words) return true;
  const { kind, metric } = component;
  const names = [labelOf(component), i18n.t(`metrics.groups.${KINDS[kind].group}`)];
  if (metric) names.push(i18n.t(`metrics.names.${metric}`), i18n.t(`metrics.kinds.${kind}`));
  else names.push(i18n.t('statusBar.dataUsage'));
  const text = plain(names.join(' '));
  return words.every((word) => text.includes(word));
}
