import { memo } from 'react';
import { G, Path, Text } from 'react-native-svg';
import { font } from '@shared/design';
import { INKS } from '../rules/inks';
import { summitMarkPath, type Label, type SummitMark } from '../rules/labels';
import { LETTERING } from '../rules/lettering';
import type { PixelBox } from '../rules/sheet';
import { SheetSvg } from './SheetSvg';

/** How far the baseline lies below the middle of a line, as a share of the type's size. */
const BASELINE = 0.33;

// A phone draws a stroke over its fill and has no `paint-order`, so a halo is a text of its own.
const Words = memo(function Words({ text, lettering, x, y, angle }: Label) {
  const { face, size, colour } = LETTERING[lettering];
  const setting = {
    x,
    y: y + size * BASELINE,
    fontFamily: font[face],
    fontSize: size,
    transform: angle === 0 ? undefined : `rotate(${angle} ${x} ${y})`,
  };
  return (
    <>
      <Text {...setting} fill={INKS.halo} stroke={INKS.halo}>
        {text}
      </Text>
      <Text {...setting} fill={colour}>
        {text}
      </Text>
    </>
  );
});

interface LabelsProps {
  box: PixelBox;
  labels: readonly Label[];
  marks: readonly SummitMark[];
}

export const Labels = memo(function Labels({ box, labels, marks }: LabelsProps) {
  return (
    <SheetSvg box={box} testID="map-labels">
      <G textAnchor="middle" strokeWidth={3} strokeOpacity={0.85} strokeLinejoin="round">
        {labels.map((label) => (
          <Words key={`${label.x} ${label.y}`} {...label} />
        ))}
      </G>
      {marks.length > 0 && (
        <Path d={marks.map(summitMarkPath).join('')} fill={INKS.fellName} stroke={INKS.halo} />
      )}
    </SheetSvg>
  );
});
