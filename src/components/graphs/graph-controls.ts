import { Gesture } from 'react-native-gesture-handler';

import { selectionHaptic } from '@/components/ui/haptics';

/** What a finger, a mouse or a key can do to a graph. Positions are pixels from its left edge. */
export interface GraphControls {
  isZoomed: boolean;
  pick(x: number): void;
  /** Shows a position without keeping it. Null when the pointer leaves. */
  hover(x: number | null): void;
  /** Moves the cursor by a number of stops. */
  step(count: number): void;
  /** Without a position, it zooms around the cursor. */
  zoom(factor: number, x?: number): void;
  pan(pixels: number): void;
  reset(): void;
}

/** The keys besides the arrows. */
export function graphKeys(controls: GraphControls) {
  return {
    PageDown: () => controls.step(-10),
    PageUp: () => controls.step(10),
    Home: () => controls.step(-Infinity),
    End: () => controls.step(Infinity),
    '+': () => controls.zoom(2),
    '=': () => controls.zoom(2),
    '-': () => controls.zoom(0.5),
    Escape: () => controls.reset(),
  };
}

const SLOP = 6;
const HOLD_MS = 220;

/** A sideways drag scrubs, or pans once zoomed in; holding first always scrubs. Upright drags scroll the page. */
export function graphGesture(controls: GraphControls) {
  const drag = Gesture.Pan()
    .withTestId('graph-drag')
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-2 * SLOP, 2 * SLOP])
    .onChange(({ x, changeX }) => (controls.isZoomed ? controls.pan(-changeX) : controls.pick(x)));
  const hold = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activateAfterLongPress(HOLD_MS)
    .onStart(({ x }) => {
      selectionHaptic();
      controls.pick(x);
    })
    .onChange(({ x }) => controls.pick(x));
  const pinch = Gesture.Pinch()
    .withTestId('graph-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange, focalX }) => controls.zoom(scaleChange, focalX));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SLOP)
    .onStart(({ x }) => controls.pick(x));
  return Gesture.Simultaneous(pinch, Gesture.Race(drag, hold, tap));
}
