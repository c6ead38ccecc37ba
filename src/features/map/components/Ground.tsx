import { memo } from 'react';
import { PixelRatio } from 'react-native';
import { G, Image, Path } from 'react-native-svg';
import type { Picture } from '@region';
import { gridPath, type GroundPlan } from '../rules/ground';
import { toPixel, type Frame, type Sheet } from '../rules/sheet';
import { GRID_STROKE, strokeAttributes, strokesFor } from '../rules/strokes';
import { SheetSvg } from './SheetSvg';

const Relief = memo(function Relief({ picture, frame }: { picture: Picture; frame: Frame }) {
  const { minX, minY, maxX, maxY } = picture.bounds;
  return (
    <Image
      href={picture.uri}
      {...toPixel(frame, { x: minX, y: maxY })}
      width={(maxX - minX) / frame.scale}
      height={(maxY - minY) / frame.scale}
      preserveAspectRatio="none"
    />
  );
});

/** Shading, land, water, roads, paths and the grid: one SVG path for each stroke of the style. */
export const Ground = memo(function Ground({ sheet, plan }: { sheet: Sheet; plan: GroundPlan }) {
  const { origin, unitPixels, paths, relief } = plan;
  return (
    <SheetSvg box={sheet.box} testID="map-ground">
      {relief.map((picture) => (
        <Relief key={picture.id} picture={picture} frame={sheet.frame} />
      ))}
      <G transform={[unitPixels, 0, 0, unitPixels, origin.x, origin.y]}>
        {strokesFor(sheet.frame.scale, PixelRatio.get()).map((stroke, i) => {
          const d = paths[stroke.layer];
          return d && <Path key={i} d={d} {...strokeAttributes(stroke, unitPixels)} />;
        })}
      </G>
      <Path d={gridPath(sheet)} {...strokeAttributes(GRID_STROKE)} />
    </SheetSvg>
  );
});
