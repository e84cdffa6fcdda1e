import { getPreferences, usePreferences } from '@/features/preferences/preferences';
import { visibleItems } from '@/features/status-bar/items';
import { statusView } from '@/features/status-bar/status-view';

import { createMirror } from './mirror';
import { takeSnapshot } from './snapshot';
import type { Surfaces } from './surfaces';

function statusItems() {
  const views = visibleItems().flatMap(({ key }) => statusView(key) ?? []);
  return views.map(({ label, text }) => ({ label, text }));
}

/** Keeps the widgets and the mirror up to date. Preferences must be loaded. */
export function connectSurfaces(surfaces: Surfaces) {
  const mirror = createMirror(surfaces.notifier, statusItems);
  const follow = (step: 'show' | 'update') =>
    getPreferences().mirrorEnabled ? mirror.start(step) : mirror.stop();

  usePreferences.subscribe(async ({ mirrorEnabled, statusBar }, before) => {
    if (mirrorEnabled && !before.mirrorEnabled) await surfaces.askToNotify?.().catch(console.warn);
    if (mirrorEnabled !== before.mirrorEnabled || statusBar !== before.statusBar) await follow('show');
  });

  return {
    showMirror: () => follow('show'),
    async redraw() {
      await Promise.all([follow('update'), takeSnapshot().then(surfaces.draw)]);
    },
  };
}
