import { createContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';

/** The room that a tab's screen leaves at its foot for the floating capsule. */
export const TAB_BAR_ROOM = 108;

/** True while the capsule should be out of the way. Screens outside the tabs get no value. */
export const TabBarHidden = createContext<SharedValue<boolean> | null>(null);
