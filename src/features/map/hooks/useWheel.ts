import type { RefObject } from 'react';
import type { View } from 'react-native';

export type WheelListener = (factor: number, pixel: { x: number; y: number }) => void;

/** A phone has no wheel. */
export function useWheel(_surface: RefObject<View | null>, _onTurn: WheelListener): void {}
