import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { GraphControls } from './graph-controls';

/** A phone has gestures alone. The browser's twin adds hovering and the wheel. */
export function useMouse(_surface: RefObject<View | null>, _controls: GraphControls): void {}
