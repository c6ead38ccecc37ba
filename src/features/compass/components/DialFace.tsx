import { memo } from 'react';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import { font, palette } from '@shared/design';
import type { DialLayout, SpokeLabel } from '../rules/dial';
import type { Sighting } from '../rules/sightings';

const CARDINALS = ['N', 'E', 'S', 'W'];
const TICKS = Array.from({ length: 36 }, (_, i) => i * 10).filter((degrees) => degrees % 90 !== 0);

/** One path of strokes along the spokes, which costs one native view however many there are. */
function spokes(bearings: readonly number[], inner: number, outer: number): string {
  const at = (degrees: number, length: number): string => {
    const radians = (degrees * Math.PI) / 180;
    return `${(Math.sin(radians) * length).toFixed(1)} ${(-Math.cos(radians) * length).toFixed(1)}`;
  };
  return bearings.map((bearing) => `M${at(bearing, inner)}L${at(bearing, outer)}`).join('');
}

interface DialFaceProps {
  layout: DialLayout;
  marked: readonly Sighting[];
  named: readonly SpokeLabel[];
}

export const DialFace = memo(function DialFace({ layout, marked, named }: DialFaceProps) {
  const { radius, rim } = layout;
  const ring = rim + 12;
  return (
    <Svg width={radius * 2} height={radius * 2}>
      <G transform={`translate(${radius} ${radius})`}>
        <Circle r={radius} fill={palette.greenDark} />
        <Circle r={ring} fill={palette.surface} />
        <Path d={spokes(TICKS, radius - 15, radius - 7)} stroke={palette.onColour} />
        {CARDINALS.map((letter, i) => (
          <Text
            key={letter}
            transform={`rotate(${i * 90})`}
            y={17 - radius}
            textAnchor="middle"
            fontFamily={font.bold}
            fontSize={17}
            fill={i === 0 ? palette.orange : palette.onColour}
          >
            {letter}
          </Text>
        ))}
        <Path
          d={spokes(
            marked.map(({ bearing }) => bearing),
            ring - 6,
            ring,
          )}
          stroke={palette.outline}
        />
        <Path
          d={spokes(
            named.map(({ sighting }) => sighting.bearing),
            rim + 3,
            ring,
          )}
          stroke={palette.green}
          strokeWidth={3}
        />
        <Circle r={5} fill={palette.blue} />
      </G>
    </Svg>
  );
});
