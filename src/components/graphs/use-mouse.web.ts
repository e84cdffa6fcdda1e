import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { View } from 'react-native';

import type { GraphControls } from './graph-controls';

/** Wheel pixels that double the zoom. A trackpad's pinch arrives as small steps with the control key. */
const DOUBLING = { wheel: 240, pinch: 60 };

export function useMouse(surface: RefObject<View | null>, controls: GraphControls): void {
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
    element.addEventListener('wheel', (event) => onWheel(event, xOf(event)), options);
    element.addEventListener('pointermove', (event) => onHover(event.buttons ? null : xOf(event)), options);
    element.addEventListener('pointerleave', () => onHover(null), options);
    return () => listening.abort();
  }, [surface]);
}
