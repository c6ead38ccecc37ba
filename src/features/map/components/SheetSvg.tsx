import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PixelBox } from '../rules/sheet';
import { Canvas } from './Canvas';
import { layerStyles } from './layerStyles';

interface SheetSvgProps {
  box: PixelBox;
  testID: string;
  children: ReactNode;
}

/** A drawing that covers a sheet, in its frame's pixels. Touches pass through it. */
export function SheetSvg({ box, testID, children }: SheetSvgProps) {
  return (
    <View aria-hidden testID={testID} style={[layerStyles.moving, styles.sheet, box]}>
      <Canvas box={box}>{children}</Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { overflow: 'hidden', pointerEvents: 'none' },
});
