import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { PixelBox } from '../rules/sheet';
import { layerStyles } from './layerStyles';

interface SheetSvgProps {
  box: PixelBox;
  testID: string;
  children: ReactNode;
}

/** A drawing that covers a sheet, in its frame's pixels. Touches pass through it. */
export function SheetSvg({ box, testID, children }: SheetSvgProps) {
  const { left, top, width, height } = box;
  return (
    <View
      aria-hidden
      testID={testID}
      style={[layerStyles.moving, styles.sheet, { left, top, width, height }]}
    >
      <Svg width={width} height={height} viewBox={`${left} ${top} ${width} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { pointerEvents: 'none' },
});
