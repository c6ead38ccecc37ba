import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';
import { PIXELS_TO_DOUBLE } from '../rules/camera';
import type { WheelListener } from './useWheel';

const PIXELS_A_LINE = 20;
/** A browser reports a pinch on a trackpad as small turns of the wheel with Control held. */
const TRACKPAD_GAIN = 4;

export function useWheel(surface: RefObject<View | null>, onTurn: WheelListener): void {
  useEffect(() => {
    const element = surface.current as unknown as HTMLElement;
    const listener = (event: WheelEvent): void => {
      event.preventDefault();
      const gain = (event.deltaMode ? PIXELS_A_LINE : 1) * (event.ctrlKey ? TRACKPAD_GAIN : 1);
      const { left, top } = element.getBoundingClientRect();
      const pixel = { x: event.clientX - left, y: event.clientY - top };
      onTurn(2 ** ((-event.deltaY * gain) / PIXELS_TO_DOUBLE), pixel);
    };
    element.addEventListener('wheel', listener, { passive: false });
    return () => element.removeEventListener('wheel', listener);
  }, [surface, onTurn]);
}
