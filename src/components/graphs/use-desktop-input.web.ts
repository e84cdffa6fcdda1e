import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { View } from 'react-native';

import type { GraphControls } from './graph-controls';

const KEYS: Record<string, (controls: GraphControls) => void> = {
  ArrowLeft: (controls) => controls.step(-1),
  ArrowRight: (controls) => controls.step(1),
  ArrowDown: (controls) => controls.step(-1),
  ArrowUp: (controls) => controls.step(1),
  PageDown: (controls) => controls.step(-10),
  PageUp: (controls) => controls.step(10),
  Home: (controls) => controls.step(-Infinity),
  End: (controls) => controls.step(Infinity),
  '+': (controls) => controls.zoom(2),
  '=': (controls) => controls.zoom(2),
  '-': (controls) => controls.zoom(0.5),
  Escape: (controls) => controls.reset(),
};

/** Wheel pixels that double the zoom. A trackpad's pinch arrives as small steps with the control key. */
const DOUBLING = { wheel: 240, pinch: 60 };

export function useDesktopInput(surface: RefObject<View | null>, controls: GraphControls): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const action = KEYS[event.key];
    if (!action || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    action(controls);
  });
  const onWheel = useEffectEvent((event: WheelEvent, x: number) => {
    const isSideways = Math.abs(event.deltaX) > Math.abs(event.deltaY);
    // With nothing to pan or zoom out of, the wheel scrolls the page as usual.
    if (!controls.isZoomed && !event.ctrlKey && (isSideways || event.deltaY > 0)) return;
    event.preventDefault();
    if (isSideways) controls.pan(event.deltaX);
    else controls.zoom(2 ** (-event.deltaY / DOUBLING[event.ctrlKey ? 'pinch' : 'wheel']), x);
  });
  const onHover = useEffectEvent((x: number | null) => controls.hover(x));

  useEffect(() => {
    const element = surface.current as unknown as HTMLElement;
    const xOf = (event: MouseEvent) => event.clientX - element.getBoundingClientRect().left;
    const listening = new AbortController();
    const options = { signal: listening.signal, passive: false };
    element.addEventListener('keydown', (event) => onKey(event), options);
    element.addEventListener('wheel', (event) => onWheel(event, xOf(event)), options);
    element.addEventListener('pointermove', (event) => onHover(event.buttons ? null : xOf(event)), options);
    element.addEventListener('pointerleave', () => onHover(null), options);
    return () => listening.abort();
  }, [surface]);
}
