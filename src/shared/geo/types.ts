/** A WGS 84 position in degrees. */
export interface LatLon {
  lat: number;
  lon: number;
}

/** A National Grid (EPSG:27700) position in metres: x is the easting, y the northing. */
export interface GridPoint {
  x: number;
  y: number;
}

export interface GridBounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** A line on the National Grid as flat pairs: x0, y0, x1, y1, … */
export type GridLine = readonly number[];
