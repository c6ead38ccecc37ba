import { currentRegion } from '@features/offline';
import { gpxFileName, routeAsGpx } from '../rules/gpx';
import { courseOfRoute } from './myRoutes.service';
import { shareFile } from './shareFile';

export async function shareRoute(id: string): Promise<void> {
  const route = await courseOfRoute(id);
  await shareFile({
    name: gpxFileName(route.name),
    text: routeAsGpx(route, route.course.line, currentRegion()?.about.credits ?? []),
    mimeType: 'application/gpx+xml',
    uti: 'com.topografix.gpx',
  });
}
