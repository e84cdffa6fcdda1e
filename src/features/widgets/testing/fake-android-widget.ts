/** Stands in for react-native-android-widget's native half, with one widget of each size on the home screen. */
export const launcher = { drawn: {}, draws: 0, handler: undefined };

export function FlexWidget() {}
export function SvgWidget() {}
export function TextWidget() {}

export const registerWidgetTaskHandler = (handler) => void (launcher.handler = handler);

export async function requestWidgetUpdate({ widgetName, renderWidget }) {
  launcher.drawn[widgetName] = renderWidget({ width: 320, height: 320 });
  launcher.draws++;
}
