import type { ViewProps } from 'react-native';

/** Props that give keys their actions in a browser. A phone ignores them. */
export function keyProps(actions: Record<string, () => void>): object {
  if (process.env.EXPO_OS !== 'web') return {};
  return {
    onKeyDown(event: KeyboardEvent) {
      const action = actions[event.key];
      if (!action || event.ctrlKey || event.metaKey || event.altKey) return;
      event.preventDefault();
      action();
    },
  };
}

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Props for a slider that a screen reader's swipes, the arrow keys and `moreKeys` move. */
export function sliderProps(step: (by: 1 | -1) => void, moreKeys?: Record<string, () => void>): ViewProps {
  const [up, down] = [() => step(1), () => step(-1)];
  return {
    accessible: true,
    role: 'slider',
    tabIndex: 0,
    accessibilityActions: STEP_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1),
    ...keyProps({ ArrowUp: up, ArrowRight: up, ArrowDown: down, ArrowLeft: down, ...moreKeys }),
  };
}
