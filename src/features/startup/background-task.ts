import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { refreshInBackground } from './background-refresh';

const TASK = 'refresh-widgets';
/** The least that either OS accepts. They treat it as a lower bound. */
const INTERVAL_MINUTES = 15;

// The OS starts the app for these without mounting a screen, so they are set up as the bundle loads.
defineTask(TASK, async () => {
  try {
    await refreshInBackground();
    return BackgroundTaskResult.Success;
  } catch (error) {
    console.warn(error);
    return BackgroundTaskResult.Failed;
  }
});
registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }).catch(console.warn);

if (Platform.OS === 'android') {
  // The launcher asks for a picture when a widget is added or resized, and after a restart.
  registerWidgetTaskHandler(async ({ widgetAction }) => {
    if (widgetAction !== 'WIDGET_DELETED') await refreshInBackground();
  });
}
