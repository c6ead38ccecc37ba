import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { palette, radius } from '@shared/design';

/** On a screen shorter than this, the picture would push the Download button out of sight. */
const LEAST_SCREEN_HEIGHT = 760;

/** A picture of fells, with a route up one. */
export const Skyline = memo(function Skyline() {
  if (useWindowDimensions().height < LEAST_SCREEN_HEIGHT) return null;
  return (
    <View aria-hidden style={styles.sky}>
      <Svg width="100%" height="100%" viewBox="0 0 360 150" preserveAspectRatio="xMidYMid slice">
        <Path
          d="M0 84 38 58l26 12 40-32 38 30 60 14 70-30 30 10 26-14 32 22v80H0z"
          fill={palette.greenBright}
          opacity={0.4}
        />
        <Path d="M40 150l82-62 30 6 54-56 22 18 14-4 50 46 68 14v38z" fill={palette.green} />
        <Path d="M0 96l40 8 70 30 90 10 90-22 70-6v34H0z" fill={palette.greenDark} />
        <Path
          d="M150 134l42-16-20-14 42-18-18-16 10-22"
          fill="none"
          stroke={palette.onColour}
          strokeWidth={3}
          strokeDasharray="1 7"
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  sky: {
    height: 150,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: palette.blueTint,
  },
});
