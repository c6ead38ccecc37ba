import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import type { CanvasProps } from './Canvas';

/** A browser sets all its text again when a `viewBox` changes, so the drawing is moved instead. */
export function Canvas({ box: { left, top }, children }: CanvasProps) {
  return (
    <Svg width={1} height={1} style={[styles.canvas, { left: -left, top: -top }]}>
      {children}
    </Svg>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', overflow: 'visible' },
});
