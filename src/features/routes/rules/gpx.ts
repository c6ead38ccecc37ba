import XMLBuilder from 'fast-xml-builder';
import { lineInDegrees, type GridLine, type LatLon } from '@shared/geo';
import type { Route } from '../types';

// XML has no way to write these, escaped or not.
const NOT_XML = /[^\t\n\r\x20-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;
// Leaves room for characters of four bytes within a file system's limit of 255.
const MAX_FILE_STEM = 50;

const position = ({ lat, lon }: LatLon) => ({ '@_lat': lat.toFixed(6), '@_lon': lon.toFixed(6) });

export function routeAsGpx(route: Route, line: GridLine, credits: readonly string[]): string {
  const name = route.name.replace(NOT_XML, '');
  const warning =
    route.scrambles.length > 0 && `Includes scrambling: ${route.scrambles.join(', ')}`;
  return new XMLBuilder({ ignoreAttributes: false, suppressEmptyNode: true }).build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_version': '1.1',
      '@_creator': 'Fellway',
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      metadata: { name, desc: credits.join('; ') },
      wpt: route.waypoints.map((waypoint) => ({ ...position(waypoint), name: waypoint.label })),
      trk: {
        name,
        ...(warning && { desc: warning }),
        trkseg: { trkpt: lineInDegrees(line).map(position) },
      },
    },
  });
}

/** Keeps letters and digits alone, so that no name can be read as a path or a URL's syntax. */
export function gpxFileName(routeName: string): string {
  const words = routeName.replace(/['’]/g, '').match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['route'];
  return `${[...words.join('-')].slice(0, MAX_FILE_STEM).join('')}.gpx`;
}
