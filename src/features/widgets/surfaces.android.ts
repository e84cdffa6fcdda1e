import { requestWidgetUpdate } from 'react-native-android-widget';

import { androidWidget } from '@/widgets/android-widget';
import { WIDGET_NAMES, WIDGET_SIZES } from '@/widgets/face';

import { askToNotify, createOngoingNotifier } from './ongoing-notifier';
import type { Surfaces } from './surfaces';

export function createSurfaces(): Surfaces {
  return {
    notifier: createOngoingNotifier(),
    askToNotify,
    async draw(snapshot) {
      for (const size of WIDGET_SIZES) {
        await requestWidgetUpdate({
          widgetName: WIDGET_NAMES[size],
          renderWidget: (box) => ({
            light: androidWidget(snapshot[size], 'light', box),
            dark: androidWidget(snapshot[size], 'dark', box),
          }),
        });
      }
    },
  };
}
