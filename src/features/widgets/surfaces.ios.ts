import { createWidget } from 'expo-widgets';

import { WIDGET_NAMES, WIDGET_SIZES, type Face } from '@/widgets/face';
import { swiftWidget } from '@/widgets/swift-widget';

import { createLiveActivityNotifier } from './live-activity-notifier';
import type { Surfaces } from './surfaces';

/** Creating a widget stores its layout for the extension, which shows nothing until then. */
export function createSurfaces(): Surfaces {
  const widgets = WIDGET_SIZES.map((size) => ({
    size,
    widget: createWidget<Face>(WIDGET_NAMES[size], swiftWidget),
  }));
  return {
    notifier: createLiveActivityNotifier(),
    async draw(snapshot) {
      for (const { size, widget } of widgets) widget.updateSnapshot(snapshot[size]);
    },
  };
}
