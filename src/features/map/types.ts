import type { ReactNode, Ref } from 'react';
import type { Region, StartPoint, Summit } from '@region';
import type { GlyphName } from '@shared/components';
import type { GridBounds, GridLine, GridPoint } from '@shared/geo';
import type { Camera } from './rules/camera';

export interface MapLine {
  /** `track` is where the walker has been; `straight` is a dashed line that follows no path. */
  look: 'route' | 'done' | 'track' | 'straight';
  line: GridLine;
}

export interface MapMarker extends GridPoint {
  id: string;
  /** A `waypoint` is a solid disc that shows `text`; a `suggestion` is a white one with `icon`. */
  look: 'waypoint' | 'suggestion';
  /** What a screen reader says. */
  label: string;
  text?: string;
  icon?: GlyphName;
}

export interface FellMapHandle {
  /** Centres a point in the uncovered part of the map. The zoom stays unless one is given. */
  showPoint(point: GridPoint, metresPerPixel?: number): void;
  showBounds(bounds: GridBounds): void;
}

export interface FellMapProps {
  ref?: Ref<FellMapHandle>;
  region: Region;
  /** Where to open. Without it, the map opens where the home map was left. */
  initialBounds?: GridBounds;
  /** How much of each edge, in pixels, the screen's own panels cover. */
  covered?: { top: number; bottom: number };
  /** Drawn in order, the last on top. */
  lines?: readonly MapLine[];
  /** Where two would overlap, a waypoint or else the earlier one is drawn. */
  markers?: readonly MapMarker[];
  /** Keeps the walker's position centred. A pan calls `onFollowChange(false)`, and "Locate me" `(true)`. */
  follow?: boolean;
  onFollowChange?: (follow: boolean) => void;
  onMarkerPress?: (id: string) => void;
  /** Start pins are drawn only where this is given. */
  onStartPress?: (start: StartPoint) => void;
  onSummitPress?: (summit: Summit) => void;
  onLongPress?: (point: GridPoint) => void;
  /** More buttons for the right-hand stack, which always has zoom and "Locate me". */
  buttons?: ReactNode;
  /** A main button for the bottom left corner, above the scale bar. */
  corner?: ReactNode;
  /** Tints a point, such as a search result. */
  highlight?: GridPoint | null;
  /** Called with the camera each time that the map comes to rest. */
  onRest?: (camera: Camera) => void;
}
