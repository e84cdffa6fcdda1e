import { i18n } from '@/locales/i18n';
import { holdsEveryWord } from '@/locales/search';
import { KINDS } from '@/metrics/kinds';

import type { StatusComponent } from './components';
import { labelOf } from './status-view';

/** Whether each word of the query is in the component's name, its metric's or its group's. */
export function matches(component: StatusComponent, query: string): boolean {
  if (query === '') return true;
  const { kind, metric } = component;
  const names = [labelOf(component), i18n.t(`metrics.groups.${KINDS[kind].group}`)];
  if (metric) names.push(i18n.t(`metrics.names.${metric}`), i18n.t(`metrics.kinds.${kind}`));
  else names.push(i18n.t('statusBar.dataUsage'));
  return holdsEveryWord(names.join(' '), query);
}
